import { z } from 'zod';

import { day, defineRoute, idParams } from '../api';
import { area, factFields, propertyType } from '../catalogue';
import { latitude, longitude } from '../geo';

export const valuationInput = z.object({
  type: propertyType,
  lat: latitude,
  lng: longitude,
  area_m2: area,
  ...factFields,
});
export type ValuationInput = z.infer<typeof valuationInput>;

export const comparable = z.object({
  id: z.string(),
  distance_m: z.number(),
  sale_date: day,
  area_m2: z.number(),
  price_bam: z.number(),
  per_m2: z.number(),
  adjusted_per_m2: z.number(),
});
export type Comparable = z.infer<typeof comparable>;

export const estimate = z.object({
  status: z.literal('ok'),
  per_m2: z.number(),
  total: z.number(),
  low: z.number(),
  high: z.number(),
  confidence: z.enum(['high', 'medium', 'low']),
  median_per_m2: z.number(),
  radius_km: z.number(),
  comparable_count: z.number(),
  adjustments: z.array(
    z.object({
      factor: z.string(),
      pct: z.number(),
      source: z.enum(['register', 'listings', 'assumed']),
    }),
  ),
  comparables: z.array(comparable),
  uses_sample_data: z.boolean(),
});
export type Estimate = z.infer<typeof estimate>;

const notEnoughData = z.object({
  status: z.literal('not_enough_data'),
  comparable_count: z.number(),
});

export const valuation = z.discriminatedUnion('status', [estimate, notEnoughData]);
export type Valuation = z.infer<typeof valuation>;

export const createValuation = defineRoute({
  method: 'POST',
  path: '/valuations',
  summary: 'Value a property from the register sales near it',
  access: 'guest',
  body: valuationInput,
  response: valuation,
});

const asking = { asking_price_bam: z.number() };

export const getListingValuation = defineRoute({
  method: 'GET',
  path: '/listings/:id/valuation',
  summary: 'The estimate beside the asking price of a listing for sale',
  access: 'guest',
  params: idParams,
  response: z.discriminatedUnion('status', [estimate.extend(asking), notEnoughData.extend(asking)]),
});
