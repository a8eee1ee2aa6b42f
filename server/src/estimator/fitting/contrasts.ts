import { robustScale } from '../maths/statistics';

/**
 * Each property's neighbours and their weights. Effects are fitted on how a property differs from
 * its neighbours, so that what a location is worth does not leak into them.
 */
export interface Contrasts {
  /** Neighbours of each property. */
  width: number;
  neighbours: Uint32Array;
  weights: Float32Array;
  /** One over the expected size of each difference. */
  precisions: Float64Array;
}

export interface Contrast {
  neighbours: readonly number[];
  weights: readonly number[];
  variance: number;
}

export function contrastsOf(
  count: number,
  width: number,
  contrastAt: (index: number) => Contrast,
): Contrasts {
  const contrasts = {
    width,
    neighbours: new Uint32Array(count * width),
    weights: new Float32Array(count * width),
    precisions: new Float64Array(count),
  };
  for (let i = 0; i < count; i += 1) {
    const { neighbours, weights, variance } = contrastAt(i);
    contrasts.neighbours.set(neighbours, i * width);
    contrasts.weights.set(weights, i * width);
    contrasts.precisions[i] = 1 / Math.sqrt(variance);
  }
  return contrasts;
}

/** Contrasts with `share` of the neighbours' plain mean. */
export function evenContrasts(neighbours: readonly number[][], share: number): Contrasts {
  const width = neighbours.reduce((most, { length }) => Math.max(most, length), 0);
  return contrastsOf(neighbours.length, width, (i) => {
    const own = neighbours[i]!;
    return { neighbours: own, weights: own.map(() => share / own.length), variance: 1 };
  });
}

/** Each value less its neighbours' weighted mean, over the expected size of that. */
export function differences(
  { width, neighbours, weights, precisions }: Contrasts,
  values: Float64Array,
): Float64Array {
  const result = new Float64Array(values.length);
  for (let i = 0; i < values.length; i += 1) {
    let difference = values[i]!;
    for (let k = i * width; k < (i + 1) * width; k += 1)
      difference -= weights[k]! * values[neighbours[k]!]!;
    result[i] = difference * precisions[i]!;
  }
  return result;
}

/** The transpose of `differences`: hands each error back to the values that it came from. */
export function blame(
  { width, neighbours, weights, precisions }: Contrasts,
  errors: Float64Array,
): Float64Array {
  const result = new Float64Array(errors.length);
  for (let i = 0; i < errors.length; i += 1) {
    const error = errors[i]! * precisions[i]!;
    result[i]! += error;
    for (let k = i * width; k < (i + 1) * width; k += 1)
      result[neighbours[k]!]! -= weights[k]! * error;
  }
  return result;
}

/** Even identical prices are not taken to be surer than this. */
const LEAST_SCALE = 0.01;

export const scaleOf = (errors: Float64Array): number => Math.max(LEAST_SCALE, robustScale(errors));
