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

export const ascending = (values: ArrayLike<number>): Float64Array =>
  new Float64Array(values).sort();

let scratch = new Float64Array(64);

/** Hoare's selection: the value of the given rank among the first `count` in `scratch`. */
function select(count: number, rank: number): number {
  const values = scratch;
  for (let first = 0, last = count - 1; first < last;) {
    const pivot = values[rank]!;
    let left = first;
    let right = last;
    while (left <= right) {
      while (values[left]! < pivot) left += 1;
      while (values[right]! > pivot) right -= 1;
      if (left > right) break;
      const value = values[left]!;
      values[left++] = values[right]!;
      values[right--] = value;
    }
    if (right < rank) first = left;
    if (rank < left) last = right;
  }
  return values[rank]!;
}

export function quantile(values: ArrayLike<number>, share: number): number {
  const count = values.length;
  if (count === 0) return NaN;
  if (scratch.length < count) scratch = new Float64Array(2 * count);
  scratch.set(values);
  const position = (count - 1) * share;
  const below = select(count, Math.floor(position));
  return below + (select(count, Math.ceil(position)) - below) * (position % 1);
}

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

/** The standard deviation of errors around zero, which wild ones do not inflate. */
export const robustScale = (errors: readonly number[] | Float64Array): number =>
  1.4826 * median(errors.map(Math.abs));

/** Each value stands at the middle of its weight, with straight lines between them. */
export function weightedQuantile(
  values: readonly number[],
  weights: readonly number[],
  share: number,
): number {
  const order = [...values.keys()]
    .filter((i) => weights[i]! > 0)
    .sort((a, b) => values[a]! - values[b]!);
  const target = share * sum(weights);
  let passed = 0;
  let previous = { at: 0, value: values[order[0]!]! };
  for (const i of order) {
    const [at, value] = [passed + weights[i]! / 2, values[i]!];
    if (at >= target)
      return (
        previous.value + ((value - previous.value) * (target - previous.at)) / (at - previous.at)
      );
    previous = { at, value };
    passed += weights[i]!;
  }
  return previous.value;
}

export const clamp = (value: number, least: number, most: number): number =>
  value < least ? least : value > most ? most : value;

export const rounded = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** The `count` items that score highest, best first. Of equals, the earlier one wins. */
export function best<T>(items: readonly T[], count: number, score: (item: T) => number): T[] {
  const leaders: T[] = [];
  const scores: number[] = [];
  for (const item of items) {
    const own = score(item);
    if (scores.length === count && own <= scores[count - 1]!) continue;
    let at = Math.min(scores.length, count - 1);
    for (; at > 0 && scores[at - 1]! < own; at -= 1) {
      leaders[at] = leaders[at - 1]!;
      scores[at] = scores[at - 1]!;
    }
    leaders[at] = item;
    scores[at] = own;
  }
  return leaders;
}
