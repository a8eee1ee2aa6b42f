import { expect, test } from 'vitest';

import { monthlyPayment } from './loans';

test.each([
  [100_000, 25, 4.9, 578.78],
  [120_000, 10, 0, 1000],
  [120_000, 10, 1e-15, 1000],
  [1200, 1, 12, 106.62],
])('%d KM over %d years at %d percent costs %d a month', (amount, years, rate, payment) => {
  expect(monthlyPayment({ amount, years }, rate)).toBe(payment);
});
