import { saying } from '@kvadrat/core/api';
import {
  applicableFacts,
  area,
  flatFacts,
  joinFacts,
  knownFacts,
  propertyType,
  splitFacts,
  type PropertyType,
} from '@kvadrat/core/catalogue';
import { isInCountry, OUTSIDE_COUNTRY, point, type Point } from '@kvadrat/core/geo';
import { valuationInput, type ValuationInput, type ValuedProperty } from '@kvadrat/core/valuation';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

/** Asked for at once; the other factors wait in folded groups. */
export const MAIN_FACTS: Record<PropertyType, string[]> = {
  flat: ['rooms', 'floor', 'year_built'],
  house: ['rooms', 'lot_m2', 'year_built', 'condition'],
  commercial: ['premises_use', 'floor', 'year_built'],
  land: ['land_use'],
};

export const valuationForm = z.object({
  pin: z
    .custom<Point>((pin) => point.safeParse(pin).success, {
      ...saying({
        bs: 'Odaberite mjesto ili dodirnite kartu.',
        en: 'Choose a place, or tap the map.',
      }),
      abort: true,
    })
    .refine(isInCountry, saying(OUTSIDE_COUNTRY)),
  type: propertyType,
  area_m2: area,
  facts: flatFacts,
});
export type FormValues = z.infer<typeof valuationForm>;

export function inputOf({ facts, ...property }: ValuedProperty): ValuationInput {
  const { attrs, ...main } = splitFacts(facts);
  return { ...property, ...knownFacts(main), attrs };
}

export function inputOfForm({ pin, type, area_m2, facts }: FormValues): ValuationInput {
  return inputOf({
    type,
    lat: pin.lat,
    lng: pin.lng,
    area_m2,
    facts: applicableFacts(facts, type, 'sale'),
  });
}

/** `prefill` comes from the address, so it may be anything. */
export function startingValues(prefill = ''): DefaultValues<FormValues> {
  try {
    const input = valuationInput.parse(JSON.parse(prefill));
    return {
      pin: { lat: input.lat, lng: input.lng },
      type: input.type,
      area_m2: input.area_m2,
      facts: joinFacts(input),
    };
  } catch {
    return { type: 'flat', facts: {} };
  }
}
