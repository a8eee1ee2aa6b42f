import { expect, test } from 'vitest';

import { monthNumber, trendOf } from './statistics';

const JUNE = monthNumber('2026-06-15');
/** Each entry is [months before June, sales, KM per m²]. */
const trend = (...months) =>
  trendOf(
    new Map(
      months.map(([ago, count, perM2]) => [
        JUNE - ago,
        { count, sum: count * perM2, is_sample: false },
      ]),
    ),
    JUNE,
  );

test('a busy month stands alone, against the month and the year before', () => {
  expect(trend([0, 20, 3150], [1, 25, 3000], [12, 30, 2800]).at(-1)).toEqual({
    month: '2026-06-01',
    window_months: 1,
    avg_per_m2: 3150,
    count: 20,
    change_pct: 5,
    price_index: { value: 112.5, window_months: 1, count: 20, base_count: 30 },
    is_sample: false,
  });
});

test('a thin month is read over three, and so is its change', () => {
  // (2·6000 + 18·3000) / 20 = 3300, against 3000.
  expect(trend([0, 2, 6000], [1, 9, 3000], [2, 9, 3000], [3, 9, 3000]).at(-1)).toMatchObject({
    window_months: 3,
    avg_per_m2: 3300,
    count: 20,
    change_pct: 10,
    price_index: null,
  });
});

test('a small town is read over a year, and shows no change for a month without sales', () => {
  const months = trend([2, 3, 1000], [7, 2, 2000]);
  expect(months.map(({ month }) => month)).toEqual(['2026-04-01', '2026-05-01', '2026-06-01']);
  expect(months.at(-1)).toMatchObject({
    window_months: 12,
    avg_per_m2: 1400,
    count: 5,
    change_pct: null,
  });
});

test('too few sales give no figure, and cheap land never rounds to zero', () => {
  expect(trend([0, 4, 3000])).toEqual([]);
  expect(trend([0, 5, 0.42])[0].avg_per_m2).toBe(0.42);
});
