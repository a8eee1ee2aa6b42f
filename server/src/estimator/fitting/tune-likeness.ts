import {
  GAPS,
  layerCovariance,
  measureGaps,
  noiseOf,
  STARTING_LIKENESS,
  TAILS,
  weigher,
  type Likeness,
  type Traits,
} from '../likeness';
import { dot } from '../maths/statistics';

/** A sale and its neighbours, with their prices less the known effects, in standard deviations. */
export interface Lesson {
  sale: Traits;
  price: number;
  neighbours: Traits[];
  prices: number[];
  doubts: number[];
}

const STEPS = 60;
const BATCH = 48;
const RATE = 0.15;
const PER_LAYER = GAPS + 1;

const toLogs = ({ layers, noise }: Likeness): number[] => [...layers.flat(), noise].map(Math.log);

function fromLogs(logs: number[]): Likeness {
  const values = logs.map(Math.exp);
  return {
    layers: STARTING_LIKENESS.layers.map((_, i) =>
      values.slice(i * PER_LAYER, (i + 1) * PER_LAYER),
    ),
    noise: values.at(-1)!,
  };
}

/** Adds the slope, by each log parameter, of the Student loss of predicting the sale. */
function addGradient(likeness: Likeness, lesson: Lesson, gradient: Float64Array): void {
  const { weights, variance, surprises } = weigher(
    likeness,
    lesson.sale,
    lesson.neighbours,
  )(lesson.doubts);
  const error = lesson.price - dot(weights, lesson.prices);
  const byError = ((TAILS + 1) * error) / (TAILS * variance + error ** 2);
  const byVariance = (1 - byError * error) / (2 * variance);

  const all = [lesson.sale, ...lesson.neighbours];
  const shares = [1, ...weights.map((weight) => -weight)];
  const pulls = [0, ...surprises(lesson.prices)];
  const doubts = [1, ...lesson.doubts];
  const gaps = new Float64Array(GAPS);
  for (let i = 0; i < all.length; i += 1) {
    const byOwn = shares[i]! * (byVariance * shares[i]! - byError * pulls[i]!);
    gradient[gradient.length - 1]! += byOwn * noiseOf(likeness, all[i]!) * doubts[i]!;
    likeness.layers.forEach((layer, l) => (gradient[l * PER_LAYER]! += byOwn * layer[0]!));
    for (let j = 0; j < i; j += 1) {
      const byPair =
        2 * byVariance * shares[i]! * shares[j]! -
        byError * (shares[i]! * pulls[j]! + shares[j]! * pulls[i]!);
      measureGaps(all[i]!, all[j]!, gaps);
      for (let l = 0; l < likeness.layers.length; l += 1) {
        const layer = likeness.layers[l]!;
        const slope = byPair * layerCovariance(layer, gaps);
        gradient[l * PER_LAYER]! += slope;
        for (let gap = 0; gap < GAPS; gap += 1)
          gradient[l * PER_LAYER + gap + 1]! -= slope * layer[gap + 1]! * gaps[gap]!;
      }
    }
  }
}

/**
 * Learns how likeness fades in this register, by Adam's gradient descent. The starting values
 * pull back like a prior, so a thin register stays near them.
 */
export function tuneLikeness(count: number, lessonAt: (index: number) => Lesson): Likeness {
  const start = toLogs(STARTING_LIKENESS);
  const logs = [...start];
  const [drift, power] = [start.map(() => 0), start.map(() => 0)];
  const steps = Math.min(STEPS, Math.floor(count / BATCH));
  for (let step = 0; step < steps; step += 1) {
    const likeness = fromLogs(logs);
    const gradient = new Float64Array(logs.length);
    for (let i = 0; i < BATCH; i += 1)
      addGradient(likeness, lessonAt((step * BATCH + i) % count), gradient);
    gradient.forEach((total, p) => {
      const slope = total / BATCH + (logs[p]! - start[p]!) / count;
      drift[p] = 0.8 * drift[p]! + 0.2 * slope;
      power[p]! += (slope ** 2 - power[p]!) / Math.min(step + 1, 20);
      logs[p]! -= (RATE * (1 - step / steps) * drift[p]) / (Math.sqrt(power[p]!) + 1e-6);
    });
  }
  return fromLogs(logs);
}
