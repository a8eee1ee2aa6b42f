import { z } from 'zod';

import type { Day } from '../local';
import { nightsOf, weekdayOf, type StayDates } from './nights';
import type { PriceListFields } from './price-list';

const amount_bam = z.number();
const quoteLine = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('nights'), nights: z.number(), rate_bam: z.number(), amount_bam }),
  z.object({ kind: z.literal('weekend'), nights: z.number(), pct: z.number(), amount_bam }),
  z.object({ kind: z.literal('discount'), pct: z.number(), amount_bam }),
  z.object({ kind: z.literal('cleaning'), amount_bam }),
]);
export type QuoteLine = z.infer<typeof quoteLine>;

/** The lines are whole KM, and add up to the total. */
export const quote = z.object({
  nights: z.number(),
  lines: z.array(quoteLine),
  total_bam: z.number(),
});
export type Quote = z.infer<typeof quote>;

const FRIDAY_AND_SATURDAY = [5, 6];
const isWeekend = (night: Day): boolean => FRIDAY_AND_SATURDAY.includes(weekdayOf(night));

function rateOf({ seasons, base_night }: PriceListFields, night: Day): number {
  return seasons.find(({ from, to }) => from <= night && night <= to)?.night ?? base_night;
}

function feningFor(prices: PriceListFields, night: Day): number {
  return rateOf(prices, night) * (100 + (isWeekend(night) ? prices.weekend_pct : 0));
}

/** What a calendar shows for one night, in whole KM. */
export function nightlyPrice(prices: PriceListFields, night: Day): number {
  return Math.round(feningFor(prices, night) / 100);
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Prices the preview and the booking alike. It counts in fening, and rounds the total only once. */
export function quoteStay(prices: PriceListFields, dates: StayDates): Quote {
  const nights = nightsOf(dates);
  const rates = nights.map((night) => rateOf(prices, night));
  const fening = sum(nights.map((night) => feningFor(prices, night)));
  const earned = prices.discounts.filter(({ min_nights }) => min_nights <= nights.length);
  const discountPct = Math.max(0, ...earned.map(({ pct }) => pct));
  const beforeDiscount = Math.round(fening / 100);
  const afterDiscount = Math.round((fening * (100 - discountPct)) / 10_000);

  const lines: QuoteLine[] = [
    ...[...new Set(rates)].map((rate_bam): QuoteLine => {
      const count = rates.filter((rate) => rate === rate_bam).length;
      return { kind: 'nights', nights: count, rate_bam, amount_bam: count * rate_bam };
    }),
    {
      kind: 'weekend',
      nights: nights.filter(isWeekend).length,
      pct: prices.weekend_pct,
      amount_bam: beforeDiscount - sum(rates),
    },
    { kind: 'discount', pct: discountPct, amount_bam: afterDiscount - beforeDiscount },
    { kind: 'cleaning', amount_bam: prices.cleaning_fee },
  ];
  return {
    nights: nights.length,
    lines: lines.filter((line) => line.amount_bam !== 0),
    total_bam: afterDiscount + prices.cleaning_fee,
  };
}
