import { z } from 'zod';

import { day, id, moment } from '../api';
import { area, factFields, propertyType } from '../catalogue';
import { latitude, longitude } from '../geo';
import { monthsAfter, type Day } from '../local';
import { backtestReport, estimate, notEnoughData } from './estimate';

export const valuationInput = z.object({
  type: propertyType,
  lat: latitude,
  lng: longitude,
  area_m2: area,
  ...factFields,
});
export type ValuationInput = z.infer<typeof valuationInput>;

/** What was valued. Facts are not checked again, so that a record outlives a change of the catalogue. */
export const valuedProperty = z.object({
  type: propertyType,
  lat: z.number(),
  lng: z.number(),
  area_m2: z.number(),
  facts: z.record(z.string(), z.union([z.number(), z.boolean(), z.string()])),
});
export type ValuedProperty = z.infer<typeof valuedProperty>;

const circumstances = {
  inputs: valuedProperty,
  place_name: z.string(),
  valued_on: day,
  model_version: z.number(),
  /** The day of the newest sale in the whole register; null while it is empty. */
  register_date: day.nullable(),
};

/** Context for a place with too few sales. It is no estimate. */
export const municipalityMedian = z.object({
  name: z.string(),
  per_m2: z.number(),
  count: z.number(),
});
export type MunicipalityMedian = z.infer<typeof municipalityMedian>;

const withEstimate = estimate.extend(circumstances);
const withoutEstimate = notEnoughData.extend({
  ...circumstances,
  municipality: municipalityMedian.nullable(),
});
export type EstimatedValuation = z.infer<typeof withEstimate>;
export type UnestimatedValuation = z.infer<typeof withoutEstimate>;

export const valuation = z.discriminatedUnion('status', [withEstimate, withoutEstimate]);
export type Valuation = z.infer<typeof valuation>;

const kept = {
  id,
  created_at: moment,
  /** It is in the list of the member who asks. */
  is_mine: z.boolean(),
  /** Anyone with its link can open it, as they can a guest's. */
  is_shared: z.boolean(),
};
export const valuationRecord = z.discriminatedUnion('status', [
  withEstimate.extend(kept),
  withoutEstimate.extend(kept),
]);
export type ValuationRecord = z.infer<typeof valuationRecord>;

const prices = { asking_price_bam: z.number(), sold_price_bam: z.number().nullable() };
export const listingValuation = z.discriminatedUnion('status', [
  withEstimate.extend(prices),
  withoutEstimate.extend(prices),
]);
export type ListingValuation = z.infer<typeof listingValuation>;

export const accuracy = z.object({
  model_version: z.number(),
  fitted_on: day,
  sale_count: z.number(),
  register_date: day.nullable(),
  uses_sample_data: z.boolean(),
  /** Null while too few sales could be tested for the figures to mean anything. */
  report: backtestReport.nullable(),
});
export type Accuracy = z.infer<typeof accuracy>;

/** An error or a hit rate over fewer sales would be mostly chance. */
export const LEAST_TESTED = 30;

export function isOldData(newest: Day, today: Day): boolean {
  return monthsAfter(newest, 3) <= today;
}
