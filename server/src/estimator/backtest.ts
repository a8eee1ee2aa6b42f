import type { BacktestReport } from '@kvadrat/core/valuation';

import { estimate } from './estimate';
import { fitEffects } from './fitting/fit-effects';
import { findOutliers } from './outliers';
import { summarise, type Trial } from './report';
import { byType, shuffled, type Sale } from './sale';
import { packSales } from './sales-table';

const TRAINED_SHARE = 0.85;

function run(
  sales: readonly Sale[],
  usable: (earlier: Sale[]) => Sale[],
  limits: { learned?: number; tested?: number } = {},
): BacktestReport {
  const split_date = sales.map(({ sale_date }) => sale_date).sort()[
    Math.floor(TRAINED_SHARE * sales.length)
  ];
  if (!split_date) return summarise([], { split_date: null, trained: 0, tested: 0 });

  const earlier = usable(sales.filter(({ sale_date }) => sale_date < split_date));
  const later = shuffled(
    sales.filter(({ sale_date }) => sale_date >= split_date),
    limits.tested,
  );
  const { register } = fitEffects(earlier, split_date, [], limits.learned);
  const tables = byType(earlier, (ofType, type) => packSales(type, ofType));
  const trials = later.flatMap((sale): Trial[] => {
    const { type, lat, lng, area_m2, facts, is_approximate } = sale;
    const subject = { type, lat, lng, area_m2, facts, is_approximate };
    const result = estimate(
      { table: tables[type], register: register[type], listings: null },
      subject,
      sale.sale_date,
    );
    return result.status === 'ok' ? [{ sale, estimate: result }] : [];
  });
  return summarise(trials, { split_date, trained: earlier.length, tested: later.length });
}

/**
 * Values the latest 15% of a raw register from the sales before them. Outliers are sought among
 * the earlier sales alone, and no tested sale is dropped for being one.
 */
export function backtest(sales: readonly Sale[]): BacktestReport {
  const withoutOutliers = (earlier: Sale[]): Sale[] => {
    const outliers = findOutliers(earlier);
    return earlier.filter(({ id }) => !outliers.has(id));
  };
  return run(sales, withoutOutliers);
}

/** The same for sales that are known to be usable, on samples small enough for every refit. */
export const backtestUsable = (sales: readonly Sale[]): BacktestReport =>
  run(sales, (earlier) => earlier, { learned: 8000, tested: 800 });
