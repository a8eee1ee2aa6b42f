/**
 * Factors a symmetric positive-definite matrix in place, given its lower triangle row by row,
 * and returns a function that solves `matrix · x = right`.
 */
export function solverOf(
  matrix: Float64Array,
  size: number,
): (right: readonly number[]) => number[] {
  for (let i = 0; i < size; i += 1) {
    const row = i * size;
    for (let j = 0; j <= i; j += 1) {
      const other = j * size;
      let rest = matrix[row + j]!;
      for (let k = 0; k < j; k += 1) rest -= matrix[row + k]! * matrix[other + k]!;
      matrix[row + j] = i === j ? Math.sqrt(Math.max(rest, 1e-12)) : rest / matrix[other + j]!;
    }
  }
  return (right) => {
    const x = right.slice();
    for (let i = 0; i < size; i += 1) {
      let rest = x[i]!;
      for (let k = 0; k < i; k += 1) rest -= matrix[i * size + k]! * x[k]!;
      x[i] = rest / matrix[i * size + i]!;
    }
    for (let i = size - 1; i >= 0; i -= 1) {
      const solved = (x[i]! /= matrix[i * size + i]!);
      for (let k = 0; k < i; k += 1) x[k]! -= matrix[i * size + k]! * solved;
    }
    return x;
  };
}
