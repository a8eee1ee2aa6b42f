import type { Adjustment } from '@kvadrat/core/valuation';

import type { Effect } from './borrowed-effects';
import type { Comparison } from './comparison';
import type { Feature } from './features';
import { mean, median, rounded, sum } from './maths/statistics';
import type { Sale } from './sale';

/** Smaller effects share one line for their source. */
const LEAST_SHOWN = 0.002;
const LEADING = ['market', 'location', 'area'];

/** How the subject differs, factor by factor, from a typical sale of its pool. */
export function registerEffects(
  features: readonly Feature[],
  comparison: Comparison,
  typicalSales: readonly Sale[],
): Effect[] {
  const typical = typicalSales.map(comparison.examine);
  const facts = features.flatMap(({ factor }, feature): Effect[] => {
    if (comparison.unknown[feature]) return [];
    const change =
      comparison.effects[feature]! - mean(typical.map(({ effects }) => effects[feature]!));
    return [{ factor, source: 'register', change }];
  });
  const street = comparison.localLevel - median(typical.map(({ residual }) => residual));
  return [...facts, { factor: 'location', source: 'register', change: street }];
}

function merged(effects: readonly Effect[]): Effect[] {
  const lines = new Map<string, Effect>();
  for (const effect of effects) {
    const key = `${effect.factor} ${effect.source}`;
    lines.set(key, { ...effect, change: effect.change + (lines.get(key)?.change ?? 0) });
  }
  return [...lines.values()];
}

function rank({ factor, change }: Effect): number {
  if (LEADING.includes(factor)) return LEADING.indexOf(factor) - 100;
  return factor === 'other' ? 1 : -Math.abs(change);
}

const toPercent = (change: number): number => rounded(100 * Math.expm1(change), 2);

/** Lines that multiply out to `ratio`. What the effects leave unexplained is `similar_sales`. */
export function explain(effects: readonly Effect[], ratio: number): Adjustment[] {
  const lines = merged(
    merged(effects).map((effect) =>
      Math.abs(effect.change) < LEAST_SHOWN ? { ...effect, factor: 'other' } : effect,
    ),
  )
    .sort((a, b) => rank(a) - rank(b))
    .map(({ factor, source, change }) => ({ factor, source, pct: toPercent(change) }));
  const rest = Math.log(ratio) - sum(lines.map(({ pct }) => Math.log1p(pct / 100)));
  return [
    ...lines,
    { factor: 'similar_sales', source: 'register' as const, pct: toPercent(rest) },
  ].filter(({ pct }) => pct !== 0);
}
