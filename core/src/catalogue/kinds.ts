import { z } from 'zod';

import type { Localized } from '../local';

export const PROPERTY_TYPES = ['flat', 'house', 'commercial', 'land'] as const;
export const propertyType = z.enum(PROPERTY_TYPES);
export type PropertyType = z.infer<typeof propertyType>;

export const DEALS = ['sale', 'rent', 'short_stay'] as const;
export const deal = z.enum(DEALS);
export type Deal = z.infer<typeof deal>;

export const TYPE_LABELS: Record<PropertyType, Localized> = {
  flat: { bs: 'Stan', en: 'Flat' },
  house: { bs: 'Kuća', en: 'House' },
  commercial: { bs: 'Poslovni prostor', en: 'Premises' },
  land: { bs: 'Zemljište', en: 'Land' },
};

export const DEAL_LABELS: Record<Deal, Localized> = {
  sale: { bs: 'Prodaja', en: 'For sale' },
  rent: { bs: 'Najam', en: 'For rent' },
  short_stay: { bs: 'Na dan', en: 'Short stay' },
};

export const area = z.number().min(10).max(100_000);

/** Whole KM. The ceiling keeps it inside a 32-bit column. */
export const price = z.number().int().positive().max(2_000_000_000);
