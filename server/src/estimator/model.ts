import type { Day } from '@kvadrat/core/local';
import type { BacktestReport } from '@kvadrat/core/valuation';

import { backtestUsable } from './backtest';
import { fitEffects, type Effects } from './fitting/fit-effects';
import type { Offer, Sale } from './sale';

/** Plain JSON. A stored model of another `format` must be fitted again. */
export interface Model extends Effects {
  format: number;
  today: Day;
  /** The same method, tried on this register's latest sales. */
  accuracy: BacktestReport;
}
export const MODEL_FORMAT = 1;

/** `sales` are the usable ones: outliers have been left out. */
export function fitModel(
  sales: readonly Sale[],
  { today, listings = [] }: { today: Day; listings?: readonly Offer[] },
): Model {
  return {
    format: MODEL_FORMAT,
    today,
    ...fitEffects(sales, today, listings),
    accuracy: backtestUsable(sales),
  };
}
