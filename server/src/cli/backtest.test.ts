import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { kvadrat } from '#testing';

import { backtest } from '../estimator';
import { town } from '../estimator/testing';

const folder = mkdtempSync(join(tmpdir(), 'kvadrat-backtest-'));
afterAll(() => rmSync(folder, { recursive: true }));

// Abroad and in the past: the command takes any country's register.
const sales = town(120).map((sale) => ({
  ...sale,
  lat: sale.lat + 4,
  lng: sale.lng - 140,
  sale_date: sale.sale_date.replace(/^202/, '201'),
}));
const columns = ['type', 'sale_date', 'lat', 'lng', 'area_m2', 'price_bam'];
const file = join(folder, 'sales.csv');
writeFileSync(file, [columns, ...sales.map((sale) => columns.map((key) => sale[key]))].join('\n'));

it("prints the engine's report, as JSON or as a table", () => {
  const report = JSON.parse(kvadrat(['backtest', file, '--json']).stdout);
  expect(report).toMatchObject({ tested: backtest(sales).tested, coverage_pct: 100 });
  expect(report.mdape_pct).toBeCloseTo(backtest(sales).mdape_pct, 0);
  expect(kvadrat(['backtest', file]).stdout).toMatch(
    new RegExp(`Median error, % +${report.mdape_pct} `),
  );
});

it('names a file that is not there', () => {
  const { status, stderr } = kvadrat(['backtest', join(folder, 'absent.csv')]);
  expect(status).toBe(1);
  expect(stderr).toContain('absent.csv');
});
