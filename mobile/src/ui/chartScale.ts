const STEPS = [1, 2, 5, 10];
const MOST_GAPS = 3;

/** Round, whole values that enclose `values`, for a chart's grid lines. */
export function gridValues(values: readonly number[]): number[] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const rough = Math.max((most - least || Math.abs(most) / 10) / MOST_GAPS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (STEPS.find((each) => each * magnitude >= rough) ?? 10);
  const room = least === most ? 1 : 0;
  const [first, last] = [Math.floor(least / step) - room, Math.ceil(most / step) + room];
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** Maps the span of `values` onto `from`–`to`; a single value goes to the middle. */
export function scaleOf(
  values: readonly number[],
  from: number,
  to: number,
): (value: number) => number {
  const least = Math.min(...values);
  const span = Math.max(...values) - least;
  return (value) => from + (span ? (value - least) / span : 0.5) * (to - from);
}
