import { doubtOf, noiseOf, weigher, type Traits } from './likeness';
import { dot, mean, median, sum, weightedQuantile } from './maths/statistics';
import type { RegisterModel } from './register-model';

const REWEIGHINGS = 3;
/** The error that the weighing finds in a sale is shrunk; this undoes that. */
const SUSPICION = 1.6;
/** The mean size of those errors in an ordinary pool, and how many sales that knowledge is worth. */
const USUAL_SCATTER = 0.55;
const USUAL_SCATTER_WEIGHT = 8;

export interface Weights {
  /** None is negative, and they sum to 1. */
  weights: number[];
  /** The expected error of the estimate, in log price. */
  deviation: number;
}

/** Weighs the sales, again and again, trusting less each price that its fellows contradict. */
export function weigh(
  { likeness, scale }: RegisterModel,
  subject: Traits,
  sales: Traits[],
  residuals: number[],
): Weights {
  const prices = residuals.map((residual) => residual / scale);
  const weighWith = weigher(likeness, subject, sales);
  const middle = median(prices);
  let errors = prices.map((price) => (price - middle) / 2);
  let doubts = errors.map(doubtOf);
  let weighing = weighWith(doubts);
  for (let round = 0; round < REWEIGHINGS; round += 1) {
    errors = weighing
      .surprises(prices)
      .map((surprise, i) => surprise * doubts[i]! * Math.sqrt(noiseOf(likeness, sales[i]!)));
    doubts = errors.map((error) => doubtOf(error * SUSPICION));
    weighing = weighWith(doubts);
  }
  const positive = weighing.weights.map((weight) => Math.max(0, weight));
  const total = sum(positive);
  const weights = positive.map((weight) => weight / total);

  // Where sales agree more than is usual, so will the next one; a few sales say little of that.
  const evidence = 1 / dot(weights, weights);
  const scatter =
    dot(
      weights,
      errors.map((error) => Math.min(3, Math.abs(error))),
    ) / USUAL_SCATTER;
  const local = (evidence * scatter + USUAL_SCATTER_WEIGHT) / (evidence + USUAL_SCATTER_WEIGHT);
  return { weights, deviation: scale * Math.sqrt(weighing.variance) * local };
}

/** A weighted median, smoothed so that it does not jump from one sale to the next. */
export const middleOf = (values: readonly number[], weights: readonly number[]): number =>
  mean([0.35, 0.5, 0.65].map((share) => weightedQuantile(values, weights, share)));
