import { describe, expect, it } from 'vitest';

import {
  factConflicts,
  likelyPriceSlip,
  listingFields,
  listingProblems,
  nextEditedAt,
  stepOfField,
} from '.';

const flat = { deal: 'sale', type: 'flat', area_m2: 55 };

describe('a likely price slip', () => {
  it.each([
    [{ price_bam: 1 }, 'too_low', null],
    [{ price_bam: 2800 }, 'per_m2_as_total', 154_000],
    [{ price_bam: 15_000 }, 'missing_zero', 150_000],
    [{ price_bam: 1_500_000 }, 'extra_zero', 150_000],
    [{ price_bam: 123_456_789 }, 'too_high', null],
    [{ deal: 'rent', price_bam: 7000 }, 'extra_zero', 700],
    [{ deal: 'rent', price_bam: 150_000 }, 'too_high', null],
    [{ deal: 'short_stay', price_bam: 900 }, 'extra_zero', 90],
    [{ type: 'land', area_m2: 1000, price_bam: 45 }, 'per_m2_as_total', 45_000],
  ])('is seen in %j', (asking, kind, suggested_bam) => {
    expect(likelyPriceSlip({ ...flat, ...asking })).toEqual({ kind, suggested_bam });
  });

  it.each([
    { price_bam: 35_000 },
    { price_bam: 520_000 },
    { deal: 'rent', price_bam: 250 },
    { deal: 'short_stay', price_bam: 80 },
    { type: 'house', area_m2: 120, price_bam: 15_000 },
    { type: 'land', area_m2: 20_000, price_bam: 10_000 },
  ])('is not seen in %j', (asking) => {
    expect(likelyPriceSlip({ ...flat, ...asking })).toBeNull();
  });

  it('is seen in a cheap town once there is an estimate', () => {
    const asking = { ...flat, price_bam: 700_000 };
    expect(likelyPriceSlip(asking)).toBeNull();
    expect(likelyPriceSlip(asking, 75_000)).toEqual({ kind: 'extra_zero', suggested_bam: 70_000 });
  });

  it('is not seen in a price that agrees with the estimate', () => {
    expect(likelyPriceSlip({ ...flat, price_bam: 15_000 }, 16_000)).toBeNull();
  });
});

describe('the rules', () => {
  it.each([
    [{ floor: 5, total_floors: 4 }, ['floor']],
    [{ floor: 5, total_floors: 4, attic: true }, []],
    [{ floor: 5 }, []],
    [{ rooms: 2.5, bedrooms: 4 }, ['bedrooms']],
    [{ year_built: 2028 }, []],
    [{ year_built: 2062, year_renovated: 2020 }, ['year_built', 'year_renovated']],
    [{ year_renovated: 2027 }, ['year_renovated']],
  ])('find in %j a conflict on %j', (facts, keys) => {
    expect(Object.keys(factConflicts(facts, '2026-07-05'))).toEqual(keys);
  });

  it('check one step at a time, in the language of the seller', () => {
    const values = { ...flat, area_m2: 5, floor: 9, attrs: { total_floors: 4 } };
    expect(listingProblems(values, 'bs', 'type')).toEqual({});
    expect(listingProblems(values, 'bs', 'facts')).toEqual({
      area_m2: 'Vrijednost mora biti najmanje 10.',
      floor: 'Sprat ne može biti veći od ukupnog broja spratova.',
    });
  });

  it('give every field a step', () => {
    expect(Object.keys(listingFields.shape).filter((field) => !stepOfField(field))).toEqual([]);
  });
});

it("stamps a draft's edit after the last one even when the clock is behind", () => {
  const behind = new Date('2026-07-05T09:00:00Z');
  expect(nextEditedAt('2026-07-05T10:00:00.000Z', behind)).toBe('2026-07-05T10:00:00.001Z');
});
