import { movedBy } from '@kvadrat/core/geo';
import { daysAfter } from '@kvadrat/core/local';

import { seededRandom } from '../platform/random';
import { createValuer, fitModel, prepareValuer } from './index';

export { seededRandom };

export const TODAY = '2026-12-15';
export const CENTRE = { lat: 43.85, lng: 18.39 };
export const FLAT = { type: 'flat', ...CENTRE, area_m2: 60, facts: {} };

let serial = 0;

/** A flat sold a month ago, `north` and `east` metres from the centre. */
export function sale({ north = 0, east = 0, per_m2 = 3000, area_m2 = 60, ...rest } = {}) {
  return {
    ...FLAT,
    ...movedBy(CENTRE, north, east),
    id: `sale-${(serial += 1)}`,
    sale_date: '2026-11-15',
    area_m2,
    price_bam: Math.round(per_m2 * area_m2),
    is_approximate: false,
    is_sample: false,
    ...rest,
  };
}

export const several = (count, make) => Array.from({ length: count }, (_, i) => make(i));

/** A town whose prices rise 10% a year and 10% for each km northward. `worth` adds log price. */
export function town(
  count,
  { seed = 1, noise = 0.05, type = 'flat', facts = () => ({}), worth = () => 0 } = {},
) {
  const random = seededRandom(seed);
  return several(count, () => {
    const [north, east] = [random.between(-1000, 1000), random.between(-1000, 1000)];
    const age = random.whole(1, 700);
    const area_m2 = random.whole(30, 110);
    const known = facts(random, north);
    const level = north / 10_000 - (0.1 * age) / 365 + worth(known, area_m2);
    const per_m2 = 3000 * Math.exp(level + noise * random.normal());
    return sale({
      type,
      north,
      east,
      area_m2,
      per_m2,
      facts: known,
      sale_date: daysAfter(TODAY, -age),
    });
  });
}

/** Fits a model, passes it through JSON as the server does, and returns a function that values. */
export function valuerOf(sales, listings = []) {
  const model = JSON.parse(JSON.stringify(fitModel(sales, { today: TODAY, listings })));
  const valuer = createValuer(structuredClone(prepareValuer(model, sales)));
  return (subject = {}, options = {}) =>
    valuer.value({ ...FLAT, ...subject }, options.today ?? TODAY, options);
}

export const lineOf = (result, factor) => result.adjustments.find((line) => line.factor === factor);
