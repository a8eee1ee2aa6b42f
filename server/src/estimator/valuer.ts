import type { PropertyType } from '@kvadrat/core/catalogue';
import type { Day } from '@kvadrat/core/local';
import type { BacktestReport, EngineResult, Estimate } from '@kvadrat/core/valuation';

import { estimate } from './estimate';
import { listingEffectsFor } from './listing-model';
import type { Model } from './model';
import { byType, type Sale, type Subject } from './sale';
import { packSales, type SalesTable } from './sales-table';

/** Can be posted between threads as it is; the sales are not copied. */
export interface ValuerData {
  model: Model;
  tables: Record<PropertyType, SalesTable>;
}

export interface Valuer {
  /** With `ownerId`, nothing from that owner's listings reaches the result. */
  value: (subject: Subject, today: Day, options?: { ownerId?: string }) => EngineResult;
}

/** A median error or a hit rate of fewer sales would be mostly chance. */
const LEAST_MEASURED = 30;

function measuredFor(
  report: BacktestReport,
  type: PropertyType,
  { confidence }: Estimate,
): Estimate['measured'] {
  const group = report.by_type
    .find((each) => each.type === type)
    ?.by_confidence.find((each) => each.confidence === confidence);
  if (!group || group.valued < LEAST_MEASURED) return null;
  return {
    tested: group.valued,
    typical_error_pct: group.mdape_pct,
    range_hit_pct: group.range_hit_pct,
  };
}

/** Takes seconds for a large register, so it belongs in a worker. The sales may be newer than the model. */
export function prepareValuer(model: Model, sales: readonly Sale[]): ValuerData {
  return { model, tables: byType(sales, (ofType, type) => packSales(type, ofType)) };
}

export function createValuer({ model, tables }: ValuerData): Valuer {
  return {
    value(subject, today, { ownerId } = {}) {
      const { type } = subject;
      const listings = listingEffectsFor(model.listings[type], ownerId);
      const result = estimate(
        { table: tables[type], register: model.register[type], listings },
        subject,
        today,
      );
      return result.status === 'ok'
        ? { ...result, measured: measuredFor(model.accuracy, type, result) }
        : result;
    },
  };
}
