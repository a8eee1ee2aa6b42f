import {
  applicableFacts,
  splitFacts,
  type PropertyType,
  type SplitFacts,
} from '@kvadrat/core/catalogue';

import type { Random } from '#platform';

import type { SampleMarket } from './sample-markets';

const AREAS: Record<PropertyType, [number, number]> = {
  flat: [28, 105],
  house: [90, 260],
  commercial: [20, 160],
  land: [400, 2500],
};
const PRICE_BESIDE_FLATS: Record<PropertyType, number> = {
  flat: 1,
  house: 0.55,
  commercial: 1.1,
  land: 0.035,
};

/** A made-up property in a market, with what it would sell for today. */
export function sampleProperty(
  random: Random,
  market: SampleMarket,
  type: PropertyType,
): { area_m2: number; facts: SplitFacts; value: number } {
  const area_m2 = random.whole(...AREAS[type]);
  const floor = random.whole(0, 8);
  const condition = random.pick([2, 3, 3, 3, 4, 5]);
  const year_built = random.whole(1960, 2022);
  const lift = floor > 4 || random.chance(0.4);
  const facts = {
    rooms: Math.min(7, Math.round(area_m2 / 13) / 2),
    floor,
    condition,
    year_built,
    lift,
    heating: random.pick(['district', 'district', 'central_gas', 'electric']),
    balcony: random.chance(0.75),
    parking: random.chance(0.5),
    registered_title: true,
    lot_m2: random.whole(3, 12) * 100,
    land_use: 'building',
  };
  const premium =
    (condition - 3) * 0.035 +
    (year_built - 1990) * 0.0012 +
    (lift ? 0.01 : -0.01) -
    (floor === 0 ? 0.05 : 0);
  const perM2 =
    market.flatPerM2 *
    PRICE_BESIDE_FLATS[type] *
    Math.exp((type === 'land' ? 0 : premium) + random.normal() * 0.05);
  return {
    area_m2,
    facts: splitFacts(applicableFacts(facts, type, 'sale')),
    value: perM2 * area_m2,
  };
}
