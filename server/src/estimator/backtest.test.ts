import { expect, it } from 'vitest';

import { backtestReport } from '@kvadrat/core/valuation';

import { backtest } from './backtest';
import { sale, several, town } from './testing';

it('works out each figure from the latest 15%', () => {
  const earlier = several(17, (i) => sale({ north: i, sale_date: '2026-01-10' }));
  const later = [sale({ per_m2: 3000 }), sale({ per_m2: 2000 }), sale({ north: 9000 })];
  expect(backtestReport.parse(backtest([...later, ...earlier]))).toMatchObject({
    split_date: '2026-11-15',
    trained: 17,
    tested: 3,
    coverage_pct: 66.67,
    mdape_pct: 25,
    within_10_pct: 50,
    range_hit_pct: 50,
    cod: 20,
    prd: 1.042,
    plain_median: { mdape_pct: 25 },
    by_pool_size: [{ pool_size: '10-49', valued: 2 }],
  });
});

it('lets nothing of the tested sales reach their estimates, and drops none as an outlier', () => {
  const sales = town(400);
  const honest = backtest(sales);
  // The planted noise alone gives a median error of 3.4%.
  expect(honest.mdape_pct).toBeLessThan(4.5);
  expect(honest.plain_median.mdape_pct).toBeGreaterThan(7);

  const tenfold = backtest(
    sales.map((each) =>
      each.sale_date >= honest.split_date ? { ...each, price_bam: each.price_bam * 10 } : each,
    ),
  );
  // Both figures ignore a common factor, so they stay the same only if every estimate does.
  expect(tenfold).toMatchObject({
    valued: honest.valued,
    cod: honest.cod,
    prd: honest.prd,
    within_20_pct: 0,
  });
});

it.each([0, 1])('reports no figures for a register of %i sales', (count) => {
  expect(backtestReport.parse(backtest(town(count)))).toMatchObject({ valued: 0, mdape_pct: null });
});
