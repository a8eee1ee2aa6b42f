import { describe, expect, it } from 'vitest';

import { engineResult } from '@kvadrat/core/valuation';

import { confidenceOf } from './confidence';
import { lineOf, sale, several, town, valuerOf } from './testing';

const near = (count, rest = {}) =>
  several(count, (i) => sale({ north: 20 * i, per_m2: 3000 + 10 * i, ...rest }));

describe('the pool', () => {
  it('gives no figure for 2 sales, but names the nearest as context', () => {
    const result = valuerOf([...near(2), sale({ north: 8000 }), sale({ north: 60_000 })])();
    expect(result).toMatchObject({ status: 'not_enough_data', comparable_count: 2 });
    expect(result).not.toHaveProperty('per_m2');
    expect(result.nearest_sales.map(({ distance_m }) => distance_m)).toEqual([0, 20, 8000]);
  });

  it('answers for an empty register', () => {
    expect(engineResult.parse(valuerOf([])())).toMatchObject({
      comparable_count: 0,
      nearest_sales: [],
    });
  });

  it.each([
    [3, 3, 'low', 'few_sales'],
    [4, 3, 'low', 'few_sales'],
    [5, 1.5, 'medium', 'several_sales'],
    [9, 1.5, 'medium', 'several_sales'],
    [10, 1.5, 'high', 'many_sales_agree'],
  ])(
    'with %i sales reaches %f km and has %s confidence',
    (count, radius_km, confidence, confidence_reason) => {
      const result = engineResult.parse(valuerOf(near(count))());
      expect(result).toMatchObject({
        comparable_count: count,
        radius_km,
        confidence,
        confidence_reason,
        measured: null,
      });
    },
  );

  it.each(['north', 'east'])('ends at 1.5 km and at 3 km to the %s', (direction) => {
    const at = (...metres) => metres.map((each) => sale({ [direction]: each }));
    expect(valuerOf([...near(4), ...at(1500, 1501)])()).toMatchObject({
      radius_km: 1.5,
      comparable_count: 5,
    });
    expect(valuerOf([...near(4), ...at(1501, 3000, 3001)])()).toMatchObject({
      radius_km: 3,
      comparable_count: 6,
    });
  });

  it('holds the last 24 months to the day', () => {
    const dated = ['2024-12-14', '2024-12-15', '2026-12-15', '2026-12-16'].map((sale_date) =>
      sale({ sale_date }),
    );
    expect(valuerOf([...near(3), ...dated])()).toMatchObject({
      comparable_count: 5,
      newest_sale_date: '2026-12-15',
    });
  });

  it('holds no other type, and no land of another known use', () => {
    const land = (count, per_m2, facts) =>
      near(count, { type: 'land', area_m2: 900, per_m2, facts });
    const value = valuerOf([
      ...near(7),
      ...land(3, 80, { land_use: 'building' }),
      ...land(1, 80, {}),
      ...land(5, 2.4, { land_use: 'forest' }),
    ]);
    const plot = (facts) => value({ type: 'land', area_m2: 900, facts });
    expect(value({ type: 'house' }).comparable_count).toBe(0);
    expect(plot({}).comparable_count).toBe(9);
    expect(plot({ land_use: 'building' })).toMatchObject({ comparable_count: 4, per_m2: 80 });
    expect(plot({ land_use: 'forest' })).toMatchObject({ comparable_count: 6, median_per_m2: 2.4 });
    expect(plot({ land_use: 'forest' }).per_m2).toBeCloseTo(2.4, 1);
  });

  it('values a village from its own sales, however dear the town is', () => {
    const village = several(4, (i) => sale({ north: 30_000 + 50 * i, per_m2: 900 + 10 * i }));
    const { per_m2 } = valuerOf([...town(600), ...village])({ lat: village[1].lat });
    expect(Math.abs(per_m2 / 915 - 1)).toBeLessThan(0.04);
  });

  it('says when sample data is in it', () => {
    expect(valuerOf(near(3))().uses_sample_data).toBe(false);
    expect(valuerOf([...near(3), sale({ is_sample: true })])().uses_sample_data).toBe(true);
  });
});

describe('the result', () => {
  it('starts from the plain median, and shows the 10 sales that weighed most', () => {
    const far = several(12, (i) => sale({ north: 1200, east: 30 * i, per_m2: 3300 + i }));
    const close = several(10, (i) =>
      sale({ north: 60 * Math.cos(i), east: 60 * Math.sin(i), per_m2: 3000 + i }),
    );
    const result = valuerOf([...far, ...close])();
    expect(result.median_per_m2).toBe(3301);
    expect(result.comparables.map(({ id }) => id).sort()).toEqual(close.map(({ id }) => id).sort());
    expect(result.total).toBe(result.per_m2 * 60);
    expect(lineOf(result, 'location').pct).toBeLessThan(-3);
  });

  it('is of high confidence up to a spread of exactly 20%', () => {
    expect(confidenceOf(10, { low: 2700, per_m2: 3000, high: 3300 }).confidence).toBe('high');
    expect(confidenceOf(10, { low: 2700, per_m2: 3000, high: 3301 }).confidence).toBe('low');
  });

  it('is not confident about a property four times the size of any sale', () => {
    const value = valuerOf(near(12, { area_m2: 60 }));
    expect(value({ area_m2: 80 }).confidence).toBe('high');
    expect(value({ area_m2: 240 }).confidence).toBe('low');
  });

  it('is of low confidence when many sales disagree', () => {
    expect(valuerOf(town(80, { noise: 0.3 }))()).toMatchObject({
      confidence: 'low',
      confidence_reason: 'sales_disagree',
    });
  });

  it.each([
    ['nearer', { north: 50 }, { north: 1200 }],
    ['newer', {}, { sale_date: '2025-01-15' }],
    ['more alike', {}, { area_m2: 140 }],
    ['exactly placed', {}, { is_approximate: true }],
  ])('weighs the %s sale more', (_, better, worse) => {
    const sales = [
      sale({ east: 40, ...worse }),
      sale({ east: -40, ...better }),
      sale({ north: -900 }),
    ];
    const order = valuerOf(sales)().comparables.map(({ id }) => id);
    expect(order.indexOf(sales[1].id)).toBeLessThan(order.indexOf(sales[0].id));
  });
});

describe('in a rising town', () => {
  const value = valuerOf(town(1000));

  it('brings sales to today, and carries the trend on only a little', () => {
    const now = value();
    expect(Math.abs(now.per_m2 / 3000 - 1)).toBeLessThan(0.03);
    expect(lineOf(now, 'market').pct).toBeGreaterThan(7);
    const growth = value({}, { today: '2028-06-15' }).per_m2 / now.per_m2;
    expect(growth).toBeGreaterThan(1);
    expect(growth).toBeLessThan(1.07);
  });

  it('adjusts for the exact location only when it is known', () => {
    expect(lineOf(value({ lat: 43.858 }), 'location').pct).toBeGreaterThan(3);
    expect(lineOf(value({ lat: 43.858, is_approximate: true }), 'location')).toBeUndefined();
  });

  it('states the error that it measured', () => {
    const { measured } = value();
    expect(measured.tested).toBeGreaterThan(100);
    expect(measured.typical_error_pct).toBeGreaterThan(2.5);
    expect(measured.typical_error_pct).toBeLessThan(5);
  });
});
