/* eslint-disable @typescript-eslint/no-non-null-assertion -- loops keep their indices in bounds */
export function sum(values: Iterable<number>): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

export const mean = (values: readonly number[]): number => sum(values) / values.length;

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let total = 0;
  for (let i = 0; i < a.length; i += 1) total += a[i]! * b[i]!;
  return total;
}

export const ascending = (values: ArrayLike<number>): Float64Array => new Float64Array(values).sort();

export function quantileOfSorted(sorted: ArrayLike<number>, share: number): number {
  const position = (sorted.length - 1) * share;
  const below = sorted[Math.floor(position)] ?? NaN;
  return below + ((sorted[Math.ceil(position)] ?? NaN) - below) * (position % 1);
}

export const quantile = (values: ArrayLike<number>, share: number): number => quantileOfSorted(ascending(values), share);

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

/** The standard deviation of errors around zero, which wild ones do not inflate. */
export const robustScale = (errors: ArrayLike<number>): number => 1.4826 * median(new Float64Array(errors).map(Math.abs));

/** Each value stands at the middle of its weight, with straight lines between them. */
export function weightedQuantile(values: readonly number[], weights: readonly number[], share: number): number {
  const order = [...values.keys()].filter((i) => weights[i]! > 0).sort((a, b) => values[a]! - values[b]!);
  const target = share * sum(weights);
  let passed = 0;
  let previous = { at: 0, value: values[order[0]!]! };
  for (const i of order) {
    const [at, value] = [passed + weights[i]! / 2, values[i]!];
    if (at >= target) return previous.value + ((value - previous.value) * (target - previous.at)) / (at - previous.at);
    previous = { at, value };
    passed += weights[i]!;
  }
  return previous.value;
}

export const clamp = (value: number, least: number, most: number): number => value < least ? least : value > most ? most : value;

export const rounded = (value: number, decimals: number): number => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** The `count` items that score highest, best first. Of equals, the earlier one wins. */
export function best<T>(items: readonly T[], count: number, score: (item: T) => number): T[] {
  const scores = items.map(score);
  const bar = items.length > count ? ascending(scores)[items.length - count]! : -Infinity;
  const passing: number[] = [];
  for (let i = 0; i < items.length; i += 1) if (scores[i]! >= bar) passing.push(i);
  return passing.sort((a, b) => scores[b]! - scores[a]!).slice(0, count).map((i) => items[i]!);
}
