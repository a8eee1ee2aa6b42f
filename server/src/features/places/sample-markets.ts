import type { Place } from '@kvadrat/core/places';

import { seededRandom, type Context } from '#platform';

import { placeTree } from './tree';

/** A spot where the demo has sales and listings. */
export interface SampleMarket {
  place: Place;
  /** Today's price of an ordinary flat. */
  flatPerM2: number;
  /** Trades many times more than a small town does. */
  isBusy: boolean;
}

// Rounded from the official figures for 2026.
const CITY_PRICES = new Map([
  ['Centar Sarajevo', 5000],
  ['Stari Grad Sarajevo', 4890],
  ['Novo Sarajevo', 4850],
  ['Novi Grad Sarajevo', 4160],
  ['Ilidža', 3600],
  ['Banja Luka', 3900],
  ['Tuzla', 3090],
  ['Zenica', 3000],
  ['Mostar', 2900],
  ['Bijeljina', 2600],
  ['Bihać', 2400],
  ['Trebinje', 3100],
  ['Brčko', 2400],
  ['Prijedor', 2200],
  ['Doboj', 2400],
  ['Travnik', 2100],
  ['Neum', 3800],
]);

export async function sampleMarkets(ctx: Context): Promise<SampleMarket[]> {
  const tree = await placeTree.read(ctx);
  const random = seededRandom(1);
  const municipalities = tree
    .choices()
    .flatMap(({ id }) => tree.idsWithin(id))
    .map((id) => tree.get(id));
  return municipalities
    .filter(({ level }) => level === 'municipality')
    .flatMap((municipality): SampleMarket[] => {
      const cityPrice = CITY_PRICES.get(municipality.name);
      if (!cityPrice)
        return [{ place: municipality, flatPerM2: random.between(1200, 1900), isBusy: false }];
      return [municipality, ...tree.choices(municipality.id).slice(0, 12)].map((place) => ({
        place,
        flatPerM2: cityPrice * random.between(0.95, 1.05),
        isBusy: true,
      }));
    });
}
