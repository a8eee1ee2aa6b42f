import fc from 'fast-check';
import { expect, it } from 'vitest';

import { engineResult } from '@kvadrat/core/valuation';

import { sale, seededRandom, several, town, valuerOf } from './testing';

const register = fc
  .record({
    count: fc.oneof(fc.integer({ min: 12, max: 40 }), fc.integer({ min: 12, max: 320 })),
    seed: fc.integer({ min: 1, max: 10_000 }),
    noise: fc.constantFrom(0, 0.05, 0.12),
  })
  .map(({ count, ...options }) =>
    town(count, {
      ...options,
      facts: (random) => ({
        floor: random.whole(-1, 9),
        ...(random.chance(0.7) && { lift: random.chance(0.5) }),
      }),
      worth: ({ lift }) => (lift ? 0.05 : 0),
    }),
  );
const subject = fc.record({
  area_m2: fc.integer({ min: 10, max: 400 }),
  facts: fc.record(
    {
      floor: fc.integer({ min: -3, max: 60 }),
      lift: fc.boolean(),
      condition: fc.integer({ min: 1, max: 5 }),
    },
    { requiredKeys: [] },
  ),
});
const holds = (check) => fc.assert(fc.property(register, subject, check), { seed: 7, numRuns: 12 });

it('keeps the estimate inside its range, and its adjustments multiply out', () => {
  holds((sales, flat) => {
    const { low, per_m2, high, median_per_m2, adjustments } = engineResult.parse(
      valuerOf(sales)(flat),
    );
    expect(low).toBeLessThan(per_m2);
    expect(high).toBeGreaterThan(per_m2);
    expect(
      adjustments.reduce((price, { pct }) => price * (1 + pct / 100), median_per_m2),
    ).toBeCloseTo(per_m2, 0);
  });
});

it('does not depend on the order of rows', () => {
  holds((sales, flat) => {
    expect(valuerOf(sales.toReversed())(flat)).toEqual(valuerOf(sales)(flat));
  });
});

it('is barely moved by one wild sale next door', () => {
  holds((sales, { area_m2, facts }) => {
    const wild = sale({ north: 5, per_m2: area_m2 % 2 ? 30_000 : 300, facts });
    const ratio = valuerOf([...sales, wild])().per_m2 / valuerOf(sales)().per_m2;
    expect(Math.abs(ratio - 1)).toBeLessThan(0.03);
  });
});

it('copes with sales that are all the same', () => {
  expect(valuerOf(several(300, () => sale()))()).toMatchObject({ per_m2: 3000, adjustments: [] });
});

it.each([12, 30, 100])(
  'with %i sales beats the plain median, and its range holds about six in ten',
  (count) => {
    const random = seededRandom(count);
    const trials = several(25, () => {
      const sales = town(count + 20, { seed: random.whole(1, 1e6), noise: 0.1 });
      const value = valuerOf(sales.slice(20));
      return sales.slice(0, 20).map((each) => {
        const age = (Date.parse('2026-12-15') - Date.parse(each.sale_date)) / (365 * 86_400_000);
        return { ...value(each), paid: (each.price_bam / each.area_m2) * Math.exp(0.1 * age) };
      });
    }).flat();
    const error = (key) =>
      trials.reduce((total, trial) => total + Math.abs(Math.log(trial[key] / trial.paid)), 0);
    expect(error('per_m2')).toBeLessThan(error('median_per_m2'));
    const hit =
      trials.filter(({ low, high, paid }) => low <= paid && paid <= high).length / trials.length;
    expect(hit).toBeGreaterThan(0.52);
    expect(hit).toBeLessThan(0.72);
  },
);
