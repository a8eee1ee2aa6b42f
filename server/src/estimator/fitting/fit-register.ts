import type { PropertyType } from '@kvadrat/core/catalogue';

import { curveEffects, type Ramp } from '../curves';
import { EAST, NORTH, rowOf, TIME, typicalRow, type Row } from '../features';
import {
  covariance,
  doubtOf,
  STARTING_LIKENESS,
  weigher,
  type Likeness,
  type Traits,
} from '../likeness';
import { buildKdTree, nearest, type Position } from '../maths/kd-tree';
import { best, median, quantile, sum } from '../maths/statistics';
import { traitsReader, type RegisterModel } from '../register-model';
import { fingerprint, logPricePerM2, yearOf, type Sale } from '../sale';
import { emptyForest, questionsFor } from '../trees';
import { contrastsOf, differences, scaleOf } from './contrasts';
import { factPriors, fitCurves, marketPriors } from './fit-curves';
import { growForest } from './grow-forest';
import { filledFromNeighbours, layoutFor } from './prepare';
import { tuneLikeness } from './tune-likeness';

/** Sales that must differ in a fact before the register is trusted on it. */
const LEAST_VARIETY = 12;
/** Fewer sales than this would teach their own noise. */
const LEAST_SALES = 30;
const CANDIDATES = 32;
const ROUGH_NEIGHBOURS = 8;
const NEIGHBOURS = 16;
/** In choosing neighbours, a year counts as this far. */
const KM_PER_YEAR = 0.1;
/** The least range holds this share of sales when each is valued from the others. */
const RANGE_SHARE = 0.62;
/** A handful of sales can agree by chance; normal errors would need this many deviations. */
const LEAST_REACH = 0.84;

/** Each sale's nearest others. As in a pool, land is compared with land of its own use. */
function candidatesOf(sales: readonly Sale[], rows: readonly Row[]): number[][] {
  const positionOf = (row: Row): Position => [row[EAST]!, row[NORTH]!, row[TIME]! * KM_PER_YEAR];
  const tree = buildKdTree(rows, positionOf);
  const uses = sales.map(({ facts }) => facts.land_use);
  return rows.map((row, i) => {
    const near = nearest(tree, positionOf(row), CANDIDATES, (j) => j !== i);
    const alike = near.filter((j) => uses[j] === uses[i]);
    return alike.length > 0 ? alike : near;
  });
}

function doubtsOf(errors: Float64Array): Float64Array {
  const scale = scaleOf(errors);
  return errors.map((error) => Math.max(1, doubtOf(error / scale)));
}

function trendOf(ramps: readonly Ramp[], rows: readonly Row[]): RegisterModel['trend'] {
  const newest = rows.reduce((a, b) => (b[TIME]! > a[TIME]! ? b : a));
  const until = newest[TIME]!;
  const level = (year: number): number => curveEffects(ramps, newest.with(TIME, year))[TIME]!;
  return { until, slope: level(until) - level(until - 1) };
}

/** `sales` are of the one type, and shuffled. */
export function fitRegister(type: PropertyType, sales: readonly Sale[]): RegisterModel {
  const layout = layoutFor(type, sales, sales.length < LEAST_SALES ? Infinity : LEAST_VARIETY);
  const stated = sales.map((sale) => rowOf(layout, sale, yearOf(sale.sale_date)));
  const typical = typicalRow(
    stated,
    layout.features.map(() => 0),
  );
  if (sales.length < 3) {
    return {
      ...layout,
      typical,
      ramps: [],
      forest: emptyForest([]),
      trend: { until: 0, slope: 0 },
      likeness: STARTING_LIKENESS,
      scale: 0.15,
      reach: 1,
    };
  }

  const candidates = candidatesOf(sales, stated);
  const rows = filledFromNeighbours(stated, candidates, typical);
  const prices = Float64Array.from(sales, logPricePerM2);
  const priors = [
    ...marketPriors(rows),
    ...factPriors(type, layout.features, stated, (factor) => layout.fitted.includes(factor)),
  ];

  const traitsUnder = (ramps: Ramp[]): Traits[] => {
    const read = traitsReader({ ...layout, ramps });
    return rows.map((row, i) => read(row, sales[i]!.is_approximate));
  };
  const mostAlike = (likeness: Likeness, traits: Traits[], i: number, count: number): number[] =>
    best(candidates[i]!, count, (j) => covariance(likeness, traits[i]!, traits[j]!));
  const fitWith = (
    likeness: Likeness,
    traits: Traits[],
    doubts: Float64Array,
    width: number,
  ): { ramps: Ramp[]; optimism: number; residuals: Float64Array; errors: Float64Array } => {
    const contrasts = contrastsOf(rows.length, width, (i) => {
      const neighbours = mostAlike(likeness, traits, i, width);
      const { weights, variance } = weigher(
        likeness,
        traits[i]!,
        neighbours.map((j) => traits[j]!),
      )(neighbours.map((j) => doubts[j]!));
      return { neighbours, weights, variance };
    });
    const { ramps, optimism } = fitCurves(priors, rows, prices, contrasts);
    const residuals = prices.map((price, i) => price - sum(curveEffects(ramps, rows[i]!)));
    return { ramps, optimism, residuals, errors: differences(contrasts, residuals) };
  };

  // A rough fit first, to tell which sales are alike and which prices are doubtful.
  const rough = fitWith(
    STARTING_LIKENESS,
    traitsUnder([]),
    doubtsOf(prices.map((price, i) => price - median(candidates[i]!.map((j) => prices[j]!)))),
    ROUGH_NEIGHBOURS,
  );
  const roughScale = scaleOf(rough.errors);
  const doubts = doubtsOf(rough.errors);
  const traits = traitsUnder(rough.ramps);
  const likeness = tuneLikeness(rows.length, (i) => {
    const neighbours = mostAlike(STARTING_LIKENESS, traits, i, NEIGHBOURS);
    return {
      sale: traits[i]!,
      price: rough.residuals[i]! / roughScale,
      neighbours: neighbours.map((j) => traits[j]!),
      prices: neighbours.map((j) => rough.residuals[j]! / roughScale),
      doubts: neighbours.map((j) => doubts[j]!),
    };
  });

  const { ramps, optimism, residuals, errors } = fitWith(likeness, traits, doubts, NEIGHBOURS);
  const scale = scaleOf(errors);
  return {
    ...layout,
    typical,
    ramps,
    forest: growForest(questionsFor(layout.features), {
      rows,
      fingerprints: sales.map(fingerprint),
      residuals,
      neighbours: candidates,
    }),
    trend: trendOf(ramps, rows),
    likeness,
    scale,
    reach: optimism * Math.max(LEAST_REACH, quantile(errors.map(Math.abs), RANGE_SHARE) / scale),
  };
}
