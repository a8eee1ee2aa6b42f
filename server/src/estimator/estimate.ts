import { metresBetween } from '@kvadrat/core/geo';
import type { Day } from '@kvadrat/core/local';
import type { EngineResult, NearbySale } from '@kvadrat/core/valuation';

import { borrowedEffects } from './borrowed-effects';
import { compare } from './comparison';
import { confidenceOf } from './confidence';
import { explain, registerEffects } from './explanation';
import type { ListingEffects } from './listing-model';
import { best, median, rounded, sum, weightedQuantile } from './maths/statistics';
import { findContext, findPool, LEAST_SALES } from './pool';
import type { RegisterModel } from './register-model';
import { dayOfNumber, type Sale, type Subject } from './sale';
import { saleAt, type SalesTable } from './sales-table';
import { middleOf } from './weighing';

const SHOWN = 10;
/** This many sales of a pool stand for what is typical of it. */
const TYPICAL_SAMPLE = 40;

/** All that is known of the subject's type. */
export interface Evidence {
  table: SalesTable;
  register: RegisterModel;
  listings: ListingEffects | null;
}

/** Whole KM, except for land so cheap that a whole KM would be over a percent of its price. */
const money = (perM2: number): number => Math.max(0.01, rounded(perM2, perM2 < 100 ? 2 : 0));

function describe(sale: Sale, subject: Subject): NearbySale {
  const { id, lat, lng, is_approximate, sale_date, area_m2, price_bam } = sale;
  return {
    id,
    lat,
    lng,
    is_approximate,
    distance_m: Math.round(metresBetween(subject, sale)),
    sale_date,
    area_m2,
    price_bam,
    per_m2: money(price_bam / area_m2),
  };
}

const LIKE_SIZE = Math.log(1.5);
const DOUBT_PER_LOG_SIZE = 0.3;

/** The sales say little of a property far larger or smaller than any of them, so its range widens. */
function sizeDoubt({ area_m2 }: Subject, sales: Sale[]): number {
  const gap = Math.min(...sales.map((sale) => Math.abs(Math.log(sale.area_m2 / area_m2))));
  return DOUBT_PER_LOG_SIZE * Math.max(0, gap - LIKE_SIZE);
}

export function estimate(
  { table, register, listings }: Evidence,
  subject: Subject,
  today: Day,
): EngineResult {
  const { members, radius_km } = findPool(table, subject, today);
  if (members.length < LEAST_SALES) {
    const context = findContext(table, subject, today).map((index) => saleAt(table, index));
    return {
      status: 'not_enough_data',
      comparable_count: members.length,
      nearest_sales: context
        .map((sale) => describe(sale, subject))
        .sort((a, b) => a.distance_m - b.distance_m),
      uses_sample_data: context.some(({ is_sample }) => is_sample),
    };
  }

  const comparison = compare(register, table, members, subject, today);
  const { sales, weights } = comparison;
  const borrowed = borrowedEffects(subject, comparison, register.fitted, listings);
  const shift = sum(borrowed.map(({ change }) => change));
  const adjusted = comparison.adjusted.map((price) => price + shift);

  const centre = middleOf(adjusted, weights);
  const margin = Math.hypot(register.reach * comparison.deviation, sizeDoubt(subject, sales));
  const range = {
    per_m2: money(Math.exp(centre)),
    low: money(Math.exp(Math.min(centre - margin, weightedQuantile(adjusted, weights, 0.2)))),
    high: money(Math.exp(Math.max(centre + margin, weightedQuantile(adjusted, weights, 0.8)))),
  };
  const median_per_m2 = money(
    median(members.map((index) => table.price[index]! / table.area[index]!)),
  );
  const stride = Math.ceil(members.length / TYPICAL_SAMPLE);
  const typicalSales = members
    .filter((_, i) => i % stride === 0)
    .map((index) => saleAt(table, index));

  const effects = registerEffects(register.features, comparison, typicalSales).filter(
    ({ factor }) => factor !== 'location' || !subject.is_approximate,
  );

  return {
    status: 'ok',
    ...range,
    total: Math.round(range.per_m2 * subject.area_m2),
    ...confidenceOf(members.length, range),
    spread_pct: rounded((100 * (range.high - range.low)) / range.per_m2, 2),
    measured: null,
    median_per_m2,
    radius_km,
    comparable_count: members.length,
    adjustments: explain([...effects, ...borrowed], range.per_m2 / median_per_m2),
    comparables: best([...sales.keys()], SHOWN, (i) => weights[i]!).map((i) => ({
      ...describe(sales[i]!, subject),
      adjusted_per_m2: money(Math.exp(adjusted[i]!)),
    })),
    newest_sale_date: dayOfNumber(
      members.reduce((newest, index) => Math.max(newest, table.day[index]!), -Infinity),
    ),
    uses_sample_data: members.some((index) => table.isSample[index] === 1),
  };
}
