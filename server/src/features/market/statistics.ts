import type { Day } from '@kvadrat/core/local';
import { LEAST_SALES, type MonthStat, type PriceIndex } from '@kvadrat/core/market';

export interface Tally {
  count: number;
  /** Of the prices per m². */
  sum: number;
  is_sample: boolean;
}

/** One place's sales of one type, by `monthNumber`. */
export type Tallies = Map<number, Tally>;

const YEAR = 12;
const WINDOWS = [1, 3, YEAR];
/** With fewer, a short window would follow which properties sold, and not their prices. */
const LEAST_IN_SHORT_WINDOW = 20;
const NONE: Tally = { count: 0, sum: 0, is_sample: false };

export const monthNumber = (day: Day): number =>
  Number(day.slice(0, 4)) * YEAR + Number(day.slice(5, 7)) - 1;

export const firstDayOf = (month: number): Day =>
  `${Math.floor(month / YEAR)}-${String((month % YEAR) + 1).padStart(2, '0')}-01`;

export function combined(more: Tally, { count, sum, is_sample }: Tally = NONE): Tally {
  return { count: count + more.count, sum: sum + more.sum, is_sample: is_sample || more.is_sample };
}

function windowOf(tallies: Tallies, last: number, length: number): Tally {
  let total = NONE;
  for (let back = 0; back < length; back += 1) total = combined(total, tallies.get(last - back));
  return total;
}

const isEnough = ({ count }: Tally, length: number, leastInYear: number): boolean =>
  count >= (length === YEAR ? leastInYear : LEAST_IN_SHORT_WINDOW);
const mean = ({ sum, count }: Tally): number => sum / count;
const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

function indexOf(tallies: Tallies, month: number): (PriceIndex & { is_sample: boolean }) | null {
  for (const length of WINDOWS) {
    const now = windowOf(tallies, month, length);
    const base = windowOf(tallies, month - YEAR, length);
    if (![now, base].every((each) => isEnough(each, length, LEAST_SALES.index))) continue;
    return {
      value: rounded((100 * mean(now)) / mean(base), 1),
      window_months: length,
      count: now.count,
      base_count: base.count,
      is_sample: now.is_sample || base.is_sample,
    };
  }
  return null;
}

/** A month's figures over the shortest window with enough sales; none if a year has too few. */
function statOf(tallies: Tallies, month: number): MonthStat[] {
  const length = WINDOWS.find((each) =>
    isEnough(windowOf(tallies, month, each), each, LEAST_SALES.average),
  );
  if (!length) return [];
  const now = windowOf(tallies, month, length);
  const before = windowOf(tallies, month - 1, length);
  // A month without sales says nothing of where prices went.
  const showsChange = tallies.has(month) && isEnough(before, length, LEAST_SALES.average);
  const index = indexOf(tallies, month);
  return [
    {
      month: firstDayOf(month),
      window_months: length,
      // Cheap land would round to nothing in whole KM.
      avg_per_m2: rounded(mean(now), mean(now) < 100 ? 2 : 0),
      count: now.count,
      change_pct: showsChange ? rounded(100 * (mean(now) / mean(before) - 1), 1) : null,
      price_index: index && {
        value: index.value,
        window_months: index.window_months,
        count: index.count,
        base_count: index.base_count,
      },
      is_sample: now.is_sample || before.is_sample || Boolean(index?.is_sample),
    },
  ];
}

/** The twelve months up to `lastMonth`, oldest first. */
export function trendOf(tallies: Tallies, lastMonth: number): MonthStat[] {
  return Array.from({ length: YEAR }, (_, at) => statOf(tallies, lastMonth - YEAR + 1 + at)).flat();
}
