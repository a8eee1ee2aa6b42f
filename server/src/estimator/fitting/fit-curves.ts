import type { PropertyType } from '@kvadrat/core/catalogue';

import { assumptionFor } from '../assumed';
import { climbed, type Ramp } from '../curves';
import { SIZE, TIME, type Feature, type Row } from '../features';
import { doubtOf } from '../likeness';
import { solverOf } from '../maths/cholesky';
import { ascending, sum } from '../maths/statistics';
import { differences, scaleOf, type Contrasts } from './contrasts';

/** A ramp before the fit: its slope is what we expect, give or take `leeway`. */
export interface Prior extends Ramp {
  leeway: number;
}

/** A yearly trend, which may bend every half year and wander a little from month to month. */
export function marketPriors(rows: readonly Row[]): Prior[] {
  const years = ascending(rows.map((row) => row[TIME]!));
  const [first, last] = [years[0]!, years.at(-1)!];
  const prior = (from: number, to: number, leeway: number): Prior => ({
    feature: TIME,
    from: Math.max(first, from),
    to,
    slope: 0,
    leeway,
  });
  const priors = [prior(first, last, 0.08)];
  for (let from = last - 0.5; from > first; from -= 0.5) priors.push(prior(from, last, 0.03));
  for (let month = 0; month < 24 && last - month / 12 > first; month += 1) {
    priors.push(prior(last - (month + 1) / 12, last - month / 12, 0.06));
  }
  return priors;
}

const KNOT_SHARES = [0.002, 0.03, 0.15, 0.35, 0.6, 0.8, 0.95, 0.998];

/** For each fact a straight line, bends between its quantiles, and the assumed value as a start. */
export function factPriors(
  type: PropertyType,
  features: readonly Feature[],
  rows: readonly Row[],
  isFitted: (factor: string) => boolean,
): Prior[] {
  return features.flatMap((description, feature): Prior[] => {
    if (feature < SIZE || !isFitted(description.factor)) return [];
    const values = ascending(
      rows.map((row) => row[feature]!).filter((value) => !Number.isNaN(value)),
    );
    const [least, most] = [values[0]!, values.at(-1)!];
    if (!(least < most)) return [];

    const assumed = assumptionFor(description, type);
    const priors: Prior[] = [];
    const allow = (from: number, to: number, change: number): void => {
      priors.push({ feature, from, to, slope: 0, leeway: change / (to - from) });
    };
    if (assumed) {
      const { from, to, slope } = assumed;
      priors.push({ feature, from, to, slope, leeway: Math.abs(slope) * 0.7 });
    }
    const knots = [
      ...new Set(KNOT_SHARES.map((share) => values[Math.round(share * (values.length - 1))]!)),
    ];
    if (knots.length <= 2) allow(least, most, 0.03);
    else {
      allow(knots[0]!, knots.at(-1)!, feature === SIZE ? 0.3 : 0.15);
      knots.slice(1).forEach((to, i) => allow(knots[i]!, to, 0.06));
    }
    return priors;
  });
}

const ROUNDS = 3;
/** Twice Akaike's correction, since a median of errors flatters a fit more than their mean does. */
const OPTIMISM = 2;

/**
 * Bayesian ridge regression on the contrasts, reweighted so that wild prices count for little.
 * `optimism` is how many times larger its errors will be on sales that it has not seen.
 */
export function fitCurves(
  priors: readonly Prior[],
  rows: readonly Row[],
  prices: Float64Array,
  contrasts: Contrasts,
): { ramps: Ramp[]; optimism: number } {
  const size = priors.length;
  const columns = priors.map((prior) =>
    differences(
      contrasts,
      prices.map((_, i) => climbed(prior, rows[i]!)),
    ),
  );
  const targets = differences(contrasts, prices);
  let slopes = priors.map(() => 0);
  let optimism = 1;
  for (let round = 0; round < ROUNDS; round += 1) {
    const errors = targets.slice();
    columns.forEach((column, c) => {
      for (let i = 0; i < errors.length; i += 1) errors[i]! -= slopes[c]! * column[i]!;
    });
    const scale = scaleOf(errors) * optimism;
    const trust = errors.map((error) => 1 / (scale ** 2 * doubtOf(error / scale)));
    const matrix = new Float64Array(size * size);
    const right = priors.map(({ slope, leeway }, c) => {
      const weighted = columns[c]!.map((value, i) => value * trust[i]!);
      for (let other = 0; other <= c; other += 1)
        matrix[c * size + other] = innerProduct(weighted, columns[other]!);
      matrix[c * size + c]! += 1 / leeway ** 2;
      return innerProduct(weighted, targets) + slope / leeway ** 2;
    });
    const solve = solverOf(matrix, size);
    slopes = solve(right);
    const learned = sum(
      priors.map(
        ({ leeway }, c) =>
          1 - solve(priors.map((_, other) => Number(other === c)))[c]! / leeway ** 2,
      ),
    );
    optimism = 1 + (OPTIMISM * learned) / rows.length;
  }
  return {
    ramps: priors.map(({ feature, from, to }, c) => ({ feature, from, to, slope: slopes[c]! })),
    optimism,
  };
}

/** As `dot`, but it only ever meets one kind of array, which makes it three times as fast. */
function innerProduct(a: Float64Array, b: Float64Array): number {
  let total = 0;
  for (let i = 0; i < a.length; i += 1) total += a[i]! * b[i]!;
  return total;
}
