import { z } from 'zod';

import { day, id, saying } from '../api';
import { stayDates } from './nights';

const MOST_KM = 100_000;
const nightlyRate = z.number().int().positive().max(MOST_KM);
const nightCount = z.number().int().min(1).max(365);

const ENDS_TOO_EARLY = {
  bs: 'Sezona ne može završiti prije nego što počne.',
  en: 'A season cannot end before it begins.',
};
const OVERLAPS = {
  bs: 'Ova sezona se preklapa s drugom.',
  en: 'This season overlaps another.',
};

/** `from` and `to` are its first and last night. */
const season = z.object({ from: day, to: day, night: nightlyRate });
const discount = z.object({ min_nights: nightCount, pct: z.number().int().min(0).max(99) });

const seasons = z
  .array(season)
  .max(100)
  .superRefine(
    (all, context) => {
      all.forEach(({ from, to }, index) => {
        if (to < from)
          context.addIssue({ code: 'custom', path: [index, 'to'], ...saying(ENDS_TOO_EARLY) });
        else if (all.slice(0, index).some((earlier) => from <= earlier.to && earlier.from <= to))
          context.addIssue({ code: 'custom', path: [index, 'from'], ...saying(OVERLAPS) });
      });
    },
    { when: ({ issues }) => issues.length === 0 },
  );

/** A figure that may be left out or emptied. */
function unlessEmpty(
  figure: z.ZodNumber,
  usual: number,
): z.ZodType<number, number | null | undefined> {
  return figure.nullish().transform((value) => value ?? usual);
}

export const priceListFields = z.object({
  base_night: nightlyRate,
  weekend_pct: unlessEmpty(z.number().int().min(0).max(300), 0),
  min_nights: unlessEmpty(nightCount, 1),
  cleaning_fee: unlessEmpty(z.number().int().min(0).max(MOST_KM), 0),
  seasons: seasons.default([]),
  discounts: z.array(discount).max(20).default([]),
  closed_dates: z.array(day).max(2000).default([]),
});
export type PriceListInput = z.input<typeof priceListFields>;
export type PriceListFields = z.output<typeof priceListFields>;

export const priceList = z.object({
  listing_id: id,
  base_night: z.number(),
  weekend_pct: z.number(),
  min_nights: z.number(),
  cleaning_fee: z.number(),
  seasons: z.array(season),
  discounts: z.array(discount),
  closed_dates: z.array(day),
});
export type PriceList = z.infer<typeof priceList>;

/** All that is needed to tell whether a stay is possible, and what it costs. */
export const stayCalendar = z.object({
  price_list: priceList,
  /** The confirmed stays that have not ended. */
  booked: z.array(stayDates),
  max_guests: z.number(),
});
export type StayCalendar = z.infer<typeof stayCalendar>;
