import { expect, it } from 'vitest';

import { findOutliers } from './outliers';
import { sale, several, town } from './testing';

const twelve = town(12);
const reasonsFor = (added, others = twelve) => {
  const found = findOutliers([...others, ...added]);
  expect(others.filter(({ id }) => found.has(id))).toEqual([]);
  return added.map(({ id }) => found.get(id));
};

it('finds token prices and prices far from their neighbours among 12 sales', () => {
  const added = [
    sale({ price_bam: 1 }),
    sale({ price_bam: 3000 }),
    sale({ per_m2: 1100 }),
    sale({ per_m2: 9000 }),
  ];
  expect(reasonsFor(added)).toEqual([
    'token_price',
    'token_price',
    'far_from_neighbours',
    'far_from_neighbours',
  ]);
});

it('never blames a price within a factor of 1.5, however alike the others are', () => {
  const alike = several(30, (i) => sale({ north: i }));
  expect(reasonsFor([sale({ per_m2: 4500 }), sale({ per_m2: 2000 })], alike)).toEqual([
    undefined,
    undefined,
  ]);
});

it('keeps the first of duplicates, which must match in date, price and position', () => {
  const added = [
    sale(),
    sale(),
    sale({ north: 3 }),
    sale({ sale_date: '2026-11-16' }),
    sale({ per_m2: 3001 }),
  ];
  expect(reasonsFor(added)).toEqual([undefined, 'duplicate', undefined, undefined, undefined]);
});

it('does not take sales that were placed by name for one property', () => {
  expect(reasonsFor(several(2, () => sale({ is_approximate: true })))).toEqual([
    undefined,
    undefined,
  ]);
});

it('leaves out every part of a deal that repeats one price', () => {
  const parts = [{ area_m2: 60 }, { area_m2: 35 }, { area_m2: 14, type: 'commercial' }];
  expect(reasonsFor(parts.map((part) => sale({ ...part, price_bam: 250_000 })))).toEqual(
    several(3, () => 'repeated_price'),
  );
});

it('judges a cheap village, another type and another land use by their own kind', () => {
  const land = (per_m2, land_use) =>
    several(6, (i) => sale({ type: 'land', east: i, per_m2, facts: { land_use } }));
  const added = [
    sale({ north: 40_000, per_m2: 500 }),
    ...land(150, 'building'),
    ...land(2, 'forest').slice(0, 2),
    sale({ type: 'land', north: 40_000, per_m2: 4, facts: { land_use: 'building' } }),
  ];
  expect(reasonsFor(added).filter(Boolean)).toEqual([]);
});

it('knows a token price with no neighbours', () => {
  expect(reasonsFor([sale({ price_bam: 1 })], [])).toEqual(['token_price']);
  expect(reasonsFor([sale({ north: 40_000, price_bam: 100 })])).toEqual(['token_price']);
});

it('finds the one wild price among 30,000 sales at one point', () => {
  const crowd = several(30_000, (i) => sale({ per_m2: 2800 + (i % 400), is_approximate: true }));
  expect(reasonsFor([sale({ per_m2: 12_000 })], crowd)).toEqual(['far_from_neighbours']);
});
