import { z } from 'zod';

import { defineRoute, idParams } from '../api';
import { area, factFields, propertyType } from '../catalogue';
import { latitude, longitude } from '../geo';
import { estimate, notEnoughData } from './estimate';

export * from './estimate';

export const valuationInput = z.object({
  type: propertyType,
  lat: latitude,
  lng: longitude,
  area_m2: area,
  ...factFields,
});
export type ValuationInput = z.infer<typeof valuationInput>;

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
