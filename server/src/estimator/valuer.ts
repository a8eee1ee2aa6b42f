import type { Day } from '@kvadrat/core/local';
import type { EngineResult } from '@kvadrat/core/valuation';

import { estimate } from './estimate';
import type { Model } from './model';
import type { Sale, Subject } from './sale';

export interface ValuerData {
  model: Model;
  sales: Sale[];
}

export interface Valuer {
  value: (subject: Subject, today: Day, options?: { ownerId?: string }) => EngineResult;
}

export function prepareValuer(model: Model, sales: readonly Sale[]): ValuerData {
  return { model, sales: [...sales] };
}

export function createValuer({ sales }: ValuerData): Valuer {
  return { value: (subject, today) => estimate(sales, subject, today) };
}
