import type { Day } from '@kvadrat/core/local';
import type { BacktestReport } from '@kvadrat/core/valuation';

import { summarise } from './report';
import type { Offer, Sale } from './sale';

/** Plain JSON. A stored model of another `format` must be fitted again. */
export interface Model {
  format: number;
  today: Day;
  accuracy: BacktestReport;
}
export const MODEL_FORMAT = 0;

export function fitModel(
  _sales: readonly Sale[],
  options: { today: Day; listings?: readonly Offer[] },
): Model {
  return {
    format: MODEL_FORMAT,
    today: options.today,
    accuracy: summarise([], { split_date: null, trained: 0, tested: 0 }),
  };
}
