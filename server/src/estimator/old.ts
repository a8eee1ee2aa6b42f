import { metresBetween } from '@kvadrat/core/geo';
import { monthsAfter, type Day } from '@kvadrat/core/local';
import type { Comparable, EngineResult } from '@kvadrat/core/valuation';

import type { Sale, Subject } from './sale';

function percentile(sorted: number[], share: number): number {
  const position = (sorted.length - 1) * share;
  const [below = NaN, above = below] = sorted.slice(Math.floor(position));
  return Math.round(below + (above - below) * (position % 1));
}

export function estimate(sales: Sale[], subject: Subject, today: Day): EngineResult {
  const since = monthsAfter(today, -24);
  const candidates = sales
    .filter((sale) => sale.type === subject.type && sale.sale_date >= since)
    .map((sale): Sale & Comparable => {
      const per_m2 = Math.round(sale.price_bam / sale.area_m2);
      return {
        ...sale,
        distance_m: Math.round(metresBetween(subject, sale)),
        per_m2,
        adjusted_per_m2: per_m2,
      };
    })
    .sort((a, b) => a.distance_m - b.distance_m);
  const radius_km = candidates.filter(({ distance_m }) => distance_m <= 1500).length >= 5 ? 1.5 : 3;
  const pool = candidates.filter(({ distance_m }) => distance_m <= radius_km * 1000);
  if (pool.length < 3)
    return {
      status: 'not_enough_data',
      comparable_count: pool.length,
      nearest_sales: candidates.slice(0, 5),
      uses_sample_data: candidates.slice(0, 5).some(({ is_sample }) => is_sample),
    };

  const prices = pool.map(({ per_m2 }) => per_m2).sort((a, b) => a - b);
  const [low, per_m2, high] = [
    percentile(prices, 0.2),
    percentile(prices, 0.5),
    percentile(prices, 0.8),
  ];
  const isHigh = pool.length >= 10 && (high - low) / per_m2 <= 0.2;
  return {
    status: 'ok',
    per_m2,
    total: Math.round(per_m2 * subject.area_m2),
    low,
    high,
    confidence: isHigh ? 'high' : pool.length >= 5 && pool.length <= 9 ? 'medium' : 'low',
    confidence_reason: isHigh
      ? 'many_sales_agree'
      : pool.length < 5
        ? 'few_sales'
        : pool.length < 10
          ? 'several_sales'
          : 'sales_disagree',
    spread_pct: (100 * (high - low)) / per_m2,
    measured: null,
    newest_sale_date: pool.reduce(
      (newest, { sale_date }) => (sale_date > newest ? sale_date : newest),
      since,
    ),
    median_per_m2: per_m2,
    radius_km,
    comparable_count: pool.length,
    adjustments: [],
    comparables: pool.slice(0, 10),
    uses_sample_data: pool.some(({ is_sample }) => is_sample),
  };
}
