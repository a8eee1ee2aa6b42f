import { z } from 'zod';

import { day } from '../api';
import { propertyType } from '../catalogue';

export const nearbySale = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Placed by the name of its neighbourhood or street, not by coordinates. */
  is_approximate: z.boolean(),
  distance_m: z.number(),
  sale_date: day,
  area_m2: z.number(),
  price_bam: z.number(),
  per_m2: z.number(),
});
export type NearbySale = z.infer<typeof nearbySale>;

export const comparable = nearbySale.extend({
  /** What it would fetch today with the subject's place and facts. */
  adjusted_per_m2: z.number(),
});
export type Comparable = z.infer<typeof comparable>;

/**
 * The lines of an explanation that are not catalogue facts. `similar_sales` is what the most alike
 * sales show beyond the named factors, and `other` sums the effects too small for a line.
 */
export const GENERAL_FACTORS = ['market', 'location', 'area', 'similar_sales', 'other'] as const;
export type GeneralFactor = (typeof GENERAL_FACTORS)[number];

export const effectSource = z.enum(['register', 'listings', 'assumed']);
export type EffectSource = z.infer<typeof effectSource>;

export const adjustment = z.object({
  /** One of `GENERAL_FACTORS`, or a catalogue key. */
  factor: z.string(),
  pct: z.number(),
  source: effectSource,
});
export type Adjustment = z.infer<typeof adjustment>;

export const confidence = z.enum(['high', 'medium', 'low']);
export type Confidence = z.infer<typeof confidence>;

/** High, medium, and the two causes of low: under 5 sales, or 10 and more that spread over 20%. */
export const confidenceReason = z.enum([
  'many_sales_agree',
  'several_sales',
  'few_sales',
  'sales_disagree',
]);
export type ConfidenceReason = z.infer<typeof confidenceReason>;

export const estimate = z.object({
  status: z.literal('ok'),
  per_m2: z.number(),
  total: z.number(),
  low: z.number(),
  high: z.number(),
  confidence,
  confidence_reason: confidenceReason,
  /** `(high − low) / per_m2`. */
  spread_pct: z.number(),
  /** How such estimates did on the register's latest sales; null with too few to tell. */
  measured: z
    .object({ tested: z.number(), typical_error_pct: z.number(), range_hit_pct: z.number() })
    .nullable(),
  median_per_m2: z.number(),
  radius_km: z.number(),
  comparable_count: z.number(),
  adjustments: z.array(adjustment),
  comparables: z.array(comparable),
  /** Of the newest sale in the pool. */
  newest_sale_date: day,
  uses_sample_data: z.boolean(),
});
export type Estimate = z.infer<typeof estimate>;

export const notEnoughData = z.object({
  status: z.literal('not_enough_data'),
  comparable_count: z.number(),
  /** Context only: up to 5 sales of the type, from the last 24 months and within 50 km. */
  nearest_sales: z.array(nearbySale),
  uses_sample_data: z.boolean(),
});
export type NotEnoughData = z.infer<typeof notEnoughData>;

/** What the engine answers. */
export const engineResult = z.discriminatedUnion('status', [estimate, notEnoughData]);
export type EngineResult = z.infer<typeof engineResult>;

/** Each figure is null when no sale was valued. */
const errorFigures = z.object({
  /** The median absolute error. */
  mdape_pct: z.number().nullable(),
  within_10_pct: z.number().nullable(),
  within_20_pct: z.number().nullable(),
  /** The IAAO's coefficient of dispersion and price-related differential. */
  cod: z.number().nullable(),
  prd: z.number().nullable(),
});
export type ErrorFigures = z.infer<typeof errorFigures>;

const backtestGroup = z.object({
  valued: z.number(),
  mdape_pct: z.number(),
  range_hit_pct: z.number(),
  plain_median_mdape_pct: z.number(),
});
export type BacktestGroup = z.infer<typeof backtestGroup>;

const byConfidence = z.array(backtestGroup.extend({ confidence }));

export const POOL_SIZES = ['3-4', '5-9', '10-49', '50+'] as const;

/** The latest 15% of a register, valued from the sales before them. Empty groups are left out. */
export const backtestReport = errorFigures.extend({
  /** The first tested day; null for an empty register. */
  split_date: day.nullable(),
  trained: z.number(),
  tested: z.number(),
  valued: z.number(),
  coverage_pct: z.number(),
  range_hit_pct: z.number().nullable(),
  plain_median: errorFigures,
  by_type: z.array(backtestGroup.extend({ type: propertyType, by_confidence: byConfidence })),
  by_pool_size: z.array(backtestGroup.extend({ pool_size: z.enum(POOL_SIZES) })),
  by_confidence: byConfidence,
});
export type BacktestReport = z.infer<typeof backtestReport>;
