import { solverOf } from './maths/cholesky';
import { dot, sum } from './maths/statistics';

/** What decides how much one sale says about another property. */
export interface Traits {
  east: number;
  north: number;
  year: number;
  /** The logarithm of the area. */
  size: number;
  built: number;
  /** What its facts add to its log price. */
  quality: number;
  isApproximate: boolean;
}

/**
 * The covariance of two prices, as a sum of layers. A layer is `[variance, ...rates]`: it fades
 * at one rate for each of the `GAPS` between the two properties.
 */
export interface Likeness {
  layers: number[][];
  /** The variance that a sale shares with no other. */
  noise: number;
}

/** Kilometres, years, log area, log years between their building, and quality. */
export const GAPS = 5;

export const STARTING_LIKENESS: Likeness = {
  layers: [
    [1, 0.5, 0.03, 0.1, 0.02, 0.1], // the district
    [0.25, 5, 0.05, 0.1, 0.05, 0.2], // the street
    [0.3, 0.4, 0.2, 0.8, 0.2, 2], // properties of its kind
    [0.2, 25, 0.4, 1, 0.7, 1], // the same building
  ],
  noise: 0.6,
};

/** How far a place that is known only by name is taken to be from any other. */
const BLUR_KM = 0.4;
const APPROXIMATE_NOISE = 2;

export function measureGaps(a: Traits, b: Traits, gaps: Float64Array): void {
  const blur = a.isApproximate || b.isApproximate ? BLUR_KM : 0;
  gaps[0] = Math.sqrt((a.east - b.east) ** 2 + (a.north - b.north) ** 2 + blur ** 2);
  gaps[1] = Math.abs(a.year - b.year);
  gaps[2] = Math.abs(a.size - b.size);
  gaps[3] = Math.sqrt(Math.abs(a.built - b.built) / 5);
  gaps[4] = Math.abs(a.quality - b.quality);
}

export function layerCovariance(layer: number[], gaps: Float64Array): number {
  let fading = 0;
  for (let gap = 0; gap < GAPS; gap += 1) fading += layer[gap + 1]! * gaps[gap]!;
  return fading > 10 ? 0 : layer[0]! * Math.exp(-fading);
}

const gaps = new Float64Array(GAPS);

export function covariance({ layers }: Likeness, a: Traits, b: Traits): number {
  measureGaps(a, b, gaps);
  let total = 0;
  for (let i = 0; i < layers.length; i += 1) total += layerCovariance(layers[i]!, gaps);
  return total;
}

export const noiseOf = ({ noise }: Likeness, { isApproximate }: Traits): number =>
  isApproximate ? noise * APPROXIMATE_NOISE : noise;

export interface Weighing {
  /** They sum to 1. */
  weights: number[];
  /** Of the error of the weighted mean. */
  variance: number;
  /** For each price, how far it is from what the others suggest, over the variance of that. */
  surprises: (prices: readonly number[]) => number[];
}

/**
 * Ordinary kriging: the weights with the least expected error. Sales that repeat each other share
 * their weight, so ten flats of one building do not count as ten opinions on the street.
 * The returned function takes how many times noisier than usual each sale is.
 */
export function weigher(
  likeness: Likeness,
  subject: Traits,
  sales: readonly Traits[],
): (doubts: readonly number[]) => Weighing {
  const count = sales.length;
  const shared = sum(likeness.layers.map((layer) => layer[0]!));
  const toSubject = sales.map((sale) => covariance(likeness, subject, sale));
  const between = new Float64Array(count * count);
  for (let i = 0; i < count; i += 1) {
    for (let j = 0; j < i; j += 1)
      between[i * count + j] = covariance(likeness, sales[i]!, sales[j]!);
  }
  return (doubts) => {
    const matrix = between.slice();
    sales.forEach(
      (sale, i) => (matrix[i * count + i] = shared + noiseOf(likeness, sale) * doubts[i]!),
    );
    const solve = solverOf(matrix, count);
    const [direct, even] = [solve(toSubject), solve(sales.map(() => 1))];
    const evenTotal = sum(even);
    const rest = (1 - sum(direct)) / evenTotal;
    const weights = direct.map((weight, i) => weight + rest * even[i]!);
    return {
      weights,
      variance: shared + noiseOf(likeness, subject) - dot(weights, toSubject) + rest,
      surprises: (prices) => {
        const level = dot(even, prices) / evenTotal;
        return solve(prices.map((price) => price - level));
      },
    };
  };
}

/** Degrees of freedom of the Student distribution that errors are taken to follow. */
export const TAILS = 4;

/** How many times noisier than usual a sale is, given its error in standard deviations. */
export const doubtOf = (error: number): number => (TAILS + error ** 2) / (TAILS + 1);
