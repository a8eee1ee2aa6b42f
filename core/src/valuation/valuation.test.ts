import { expect, test } from 'vitest';

import {
  explanationSteps,
  formatPerM2,
  formatSaleCount,
  isOldData,
  standingOf,
  totalRange,
} from '.';

test('a price on the edge of the range is within it, and past it is measured from that edge', () => {
  const range = { low: 100_000, high: 120_000 };
  expect(standingOf(100_000, range).position).toBe('within');
  expect(standingOf(120_000, range).position).toBe('within');
  expect(standingOf(132_000, range)).toEqual({ position: 'above', gap_bam: 12_000, gap_pct: 10 });
  expect(standingOf(95_000, range)).toEqual({ position: 'below', gap_bam: 5000, gap_pct: 5 });
});

test('the total range is rounded outward', () => {
  expect(totalRange({ low: 2851, high: 3149, total: 165_000, inputs: { area_m2: 55 } })).toEqual({
    low: 156_800,
    high: 173_200,
  });
});

test('register data is old from three months on', () => {
  expect(isOldData('2026-03-15', '2026-06-14')).toBe(false);
  expect(isOldData('2026-03-15', '2026-06-15')).toBe(true);
});

test('figures are worded as people say them', () => {
  expect([1, 3, 12, 22].map((count) => formatSaleCount(count, 'bs'))).toEqual([
    '1\u00a0prodaja',
    '3\u00a0prodaje',
    '12\u00a0prodaja',
    '22\u00a0prodaje',
  ]);
  expect(formatPerM2(2.4, 'bs')).toBe('2,40\u00a0KM/m²');
});

test('a step names the fact and its value, and says whether someone stated it', () => {
  const adjustments = [
    { factor: 'market', pct: 3.21 },
    { factor: 'floor', pct: -4 },
  ];
  expect(explanationSteps({ adjustments, inputs: { facts: { floor: 0 } } }, 'bs')).toMatchObject([
    { label: 'Kretanje tržišta', change: '+3,2%', isStated: false },
    { label: 'Sprat: Prizemlje', change: '−4,0%', isStated: true },
  ]);
});
