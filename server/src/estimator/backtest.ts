import type { BacktestReport } from '@kvadrat/core/valuation';

import { fitModel } from './model';
import { summarise } from './report';
import type { Sale } from './sale';
import { createValuer, prepareValuer } from './valuer';

export function backtest(sales: readonly Sale[]): BacktestReport {
  const today = sales.map(({ sale_date }) => sale_date).sort()[Math.floor(0.85 * sales.length)];
  if (!today) return summarise([], { split_date: null, trained: 0, tested: 0 });
  const earlier = sales.filter(({ sale_date }) => sale_date < today);
  const later = sales.filter(({ sale_date }) => sale_date >= today);
  const valuer = createValuer(prepareValuer(fitModel(earlier, { today }), earlier));
  const trials = later.flatMap((sale) => {
    const estimate = valuer.value(sale, sale.sale_date);
    return estimate.status === 'ok' ? [{ sale, estimate }] : [];
  });
  return summarise(trials, { split_date: today, trained: earlier.length, tested: later.length });
}
