import { PROPERTY_TYPES } from '@kvadrat/core/catalogue';
import {
  confidence,
  POOL_SIZES,
  type BacktestGroup,
  type BacktestReport,
  type ErrorFigures,
  type Estimate,
} from '@kvadrat/core/valuation';

import type { Sale } from './sale';
import { mean, median, rounded, sum } from './maths/statistics';

/** A sale, and what was estimated without knowing of it. */
export interface Trial {
  sale: Sale;
  estimate: Estimate;
}

type Guess = (trial: Trial) => number;
const estimated: Guess = ({ estimate }) => estimate.per_m2;
const plainMedian: Guess = ({ estimate }) => estimate.median_per_m2;
const paid = ({ sale }: Trial): number => sale.price_bam / sale.area_m2;

const percent = (share: number): number => rounded(100 * share, 2);
const shareOf = <T>(items: T[], holds: (item: T) => boolean): number =>
  percent(items.filter(holds).length / items.length);
const errorsOf = (trials: Trial[], guess: Guess): number[] =>
  trials.map((trial) => Math.abs(guess(trial) / paid(trial) - 1));
const rangeHit = (trials: Trial[]): number =>
  shareOf(
    trials,
    (trial) => trial.estimate.low <= paid(trial) && paid(trial) <= trial.estimate.high,
  );

function errorFigures(trials: Trial[], guess: Guess): ErrorFigures {
  if (trials.length === 0)
    return { mdape_pct: null, within_10_pct: null, within_20_pct: null, cod: null, prd: null };
  const errors = errorsOf(trials, guess);
  const ratios = trials.map((trial) => guess(trial) / paid(trial));
  const middle = median(ratios);
  const valueWeightedRatio =
    sum(trials.map((trial) => guess(trial) * trial.sale.area_m2)) /
    sum(trials.map(({ sale }) => sale.price_bam));
  return {
    mdape_pct: percent(median(errors)),
    within_10_pct: shareOf(errors, (error) => error <= 0.1),
    within_20_pct: shareOf(errors, (error) => error <= 0.2),
    cod: percent(mean(ratios.map((ratio) => Math.abs(ratio - middle))) / middle),
    prd: rounded(mean(ratios) / valueWeightedRatio, 3),
  };
}

function groupFigures(trials: Trial[]): BacktestGroup {
  return {
    valued: trials.length,
    mdape_pct: percent(median(errorsOf(trials, estimated))),
    range_hit_pct: rangeHit(trials),
    plain_median_mdape_pct: percent(median(errorsOf(trials, plainMedian))),
  };
}

function poolSize({ estimate: { comparable_count: count } }: Trial): (typeof POOL_SIZES)[number] {
  if (count < 10) return count < 5 ? '3-4' : '5-9';
  return count < 50 ? '10-49' : '50+';
}

function grouped<Key>(
  trials: Trial[],
  keys: readonly Key[],
  keyOf: (trial: Trial) => Key,
): [Key, Trial[]][] {
  return keys
    .map((key): [Key, Trial[]] => [key, trials.filter((trial) => keyOf(trial) === key)])
    .filter(([, group]) => group.length > 0);
}

function byConfidence(trials: Trial[]): BacktestReport['by_confidence'] {
  return grouped(trials, confidence.options, ({ estimate }) => estimate.confidence).map(
    ([level, group]) => ({ confidence: level, ...groupFigures(group) }),
  );
}

export function summarise(
  trials: Trial[],
  split: Pick<BacktestReport, 'split_date' | 'trained' | 'tested'>,
): BacktestReport {
  return {
    ...split,
    valued: trials.length,
    coverage_pct: percent(trials.length / Math.max(1, split.tested)),
    ...errorFigures(trials, estimated),
    range_hit_pct: trials.length > 0 ? rangeHit(trials) : null,
    plain_median: errorFigures(trials, plainMedian),
    by_type: grouped(trials, PROPERTY_TYPES, ({ sale }) => sale.type).map(([type, group]) => ({
      type,
      ...groupFigures(group),
      by_confidence: byConfidence(group),
    })),
    by_pool_size: grouped(trials, POOL_SIZES, poolSize).map(([pool_size, group]) => ({
      pool_size,
      ...groupFigures(group),
    })),
    by_confidence: byConfidence(trials),
  };
}
