import type { PropertyType } from '@kvadrat/core/catalogue';
import { monthsAfter, type Day } from '@kvadrat/core/local';

import type { ListingModel } from '../listing-model';
import type { RegisterModel } from '../register-model';
import { byType, shuffled, type Offer, type Sale } from '../sale';
import { fitListings } from './fit-listings';
import { fitRegister } from './fit-register';

export interface Effects {
  register: Record<PropertyType, RegisterModel>;
  listings: Record<PropertyType, ListingModel>;
}

const MONTHS_LEARNED_FROM = 60;
/** Effects are learned from a sample of about this size; every sale is still a comparable. */
const MOST_SALES = 20_000;
const LEAST_SHARE_OF_A_TYPE = 0.1;

export function fitEffects(
  sales: readonly Sale[],
  today: Day,
  offers: readonly Offer[],
  sampleSize = MOST_SALES,
): Effects {
  const since = monthsAfter(today, -MONTHS_LEARNED_FROM);
  const recent = sales.filter(({ sale_date }) => sale_date >= since && sale_date <= today);
  return {
    register: byType(recent, (ofType, type) => {
      const size =
        sampleSize * Math.max(LEAST_SHARE_OF_A_TYPE, ofType.length / Math.max(1, recent.length));
      return fitRegister(type, shuffled(ofType, size));
    }),
    listings: byType(offers, (ofType, type) => fitListings(type, ofType)),
  };
}
