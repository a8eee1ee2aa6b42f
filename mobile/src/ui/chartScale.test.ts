import { gridValues, scaleOf } from './chartScale';

test.each([
  [
    [150_000, 140_000],
    [140_000, 145_000, 150_000],
  ],
  [
    [2679, 5000],
    [2000, 3000, 4000, 5000],
  ],
  [
    [80, 81],
    [80, 81],
  ],
  [[600], [580, 600, 620]],
  [[0], [-1, 0, 1]],
])('the grid for %j is %j', (values, grid) => {
  expect(gridValues(values)).toEqual(grid);
});

test('a scale spans its values, and centres a lone one', () => {
  expect([10, 15, 20].map(scaleOf([20, 10], 100, 0))).toEqual([100, 50, 0]);
  expect(scaleOf([7], 0, 100)(7)).toBe(50);
});
