import { z } from 'zod';

import { day, defineRoute, id, pageOf } from '../api';
import { propertyType } from '../catalogue';

/** The fewest sales behind an average of 12 months, and behind each side of a price index. */
export const LEAST_SALES = { average: 5, index: 10 };
export const MOST_COMPARED = 4;

const windowMonths = z.int().describe('How many months the figure covers: 1, 3 or 12');

/** The average against that of the same months a year earlier, which count as 100. */
const priceIndex = z.object({
  value: z.number(),
  window_months: windowMonths,
  count: z.int(),
  base_count: z.int(),
});
export type PriceIndex = z.infer<typeof priceIndex>;

const monthStat = z.object({
  month: day.describe('The first day of the last month covered'),
  window_months: windowMonths,
  avg_per_m2: z.number(),
  count: z.int(),
  change_pct: z.number().nullable().describe('Against a window as long, one month earlier'),
  price_index: priceIndex.nullable(),
  is_sample: z.boolean(),
});
export type MonthStat = z.infer<typeof monthStat>;

const named = z.object({ location_id: id, name: z.string() });
const placeStat = monthStat.extend(named.shape);
export type PlaceStat = z.infer<typeof placeStat>;

const trend = named.extend({ months: z.array(monthStat) });
export type Trend = z.infer<typeof trend>;

const risingPlace = placeStat.extend({ price_index: priceIndex });
export type RisingPlace = z.infer<typeof risingPlace>;

const typeQuery = z.object({ type: propertyType.default('flat') });

export const listCityPrices = defineRoute({
  method: 'GET',
  path: '/market/cities',
  summary: 'The latest average per m² of every city with enough sales, busiest first',
  access: 'guest',
  query: typeQuery,
  response: pageOf(placeStat),
});

export const listTrends = defineRoute({
  method: 'GET',
  path: '/market/trends',
  summary: 'The last 12 months of up to four places, whose ids are separated by commas',
  access: 'guest',
  query: typeQuery.extend({
    location_ids: z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(id).max(MOST_COMPARED)),
  }),
  response: pageOf(trend),
});

export const listRisingPlaces = defineRoute({
  method: 'GET',
  path: '/market/rising',
  summary: 'The five neighbourhoods whose prices rose most in a year',
  access: 'guest',
  query: typeQuery,
  response: pageOf(risingPlace),
});
