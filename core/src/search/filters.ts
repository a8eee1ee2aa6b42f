import { z } from 'zod';

import { id, queryNumber, text } from '../api';
import {
  ATTRIBUTES,
  deal,
  factSchema,
  propertyType,
  type Attribute,
  type FactValue,
} from '../catalogue';
import { boundsQuery } from '../geo';

export const SORTS = ['newest', 'price_asc', 'price_desc', 'per_m2_asc', 'area_desc'] as const;
export type Sort = (typeof SORTS)[number];

export const FILTER_ATTRIBUTES = ATTRIBUTES.filter(({ filter }) => filter);

/** The filters that an attribute gives: a range for a number, and otherwise its own key. */
export function filterKeysOf({ kind, key }: Attribute): string[] {
  return kind === 'number' ? [`${key}_min`, `${key}_max`] : [key];
}

const LARGEST = 2_000_000_000;
const amount = z.number().min(0).max(LARGEST);
const signed = z.number().min(-LARGEST).max(LARGEST);
const yesNo = z.union([z.boolean(), z.stringbool()]);

function valueSchema(attribute: Attribute): z.ZodType {
  if (attribute.kind === 'number') return queryNumber(attribute.step === 1 ? signed.int() : signed);
  return attribute.kind === 'boolean' ? yesNo : factSchema(attribute);
}

const general = z.object({
  q: text(100),
  deal,
  type: propertyType,
  status: z.enum(['active', 'sold']),
  location_id: id,
  bbox: z
    .string()
    .max(120)
    .refine((edges) => boundsQuery.safeParse(edges).success),
  price_min: queryNumber(amount.int()),
  price_max: queryNumber(amount.int()),
  per_m2_min: queryNumber(amount),
  per_m2_max: queryNumber(amount),
  area_m2_min: queryNumber(amount),
  area_m2_max: queryNumber(amount),
  sort: z.enum(SORTS),
});

export type SearchFilters = Partial<z.infer<typeof general>> &
  Record<string, FactValue | undefined>;

const shape: Record<string, z.ZodType> = {
  ...general.shape,
  ...Object.fromEntries(
    FILTER_ATTRIBUTES.flatMap((attribute) =>
      filterKeysOf(attribute).map((key) => [key, valueSchema(attribute)]),
    ),
  ),
};

export const FILTER_KEYS = Object.keys(shape);

/** All filters, each optional and read from text or JSON alike, beside a route's `extra` fields. */
export function filtersWith<Extra extends z.ZodRawShape>(
  extra: Extra,
): z.ZodType<SearchFilters & z.output<z.ZodObject<Extra>>, SearchFilters> {
  // The catalogue's keys are known only at run time, so the type is stated rather than inferred.
  return z.strictObject(shape).partial().extend(extra) as never;
}

export const searchFilters = filtersWith({}) as z.ZodType<SearchFilters, SearchFilters>;

/** The filters of a page's address. What is unknown or malformed there is left out, and the rest holds. */
export function readableFilters(params: Record<string, unknown>): SearchFilters {
  const entries = FILTER_KEYS.filter((key) => params[key] !== undefined && params[key] !== '')
    .map((key) => [key, shape[key]?.safeParse(params[key]).data])
    .filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as SearchFilters;
}

/** The app's page for a search. */
export function searchLink(filters: SearchFilters): string {
  const pairs = Object.entries(filters).flatMap(([key, value]) =>
    value === undefined ? [] : [`${key}=${encodeURIComponent(value)}`],
  );
  return `/search?${pairs.join('&')}`;
}
