import { Command } from 'commander';

import type { BacktestGroup, BacktestReport, ErrorFigures } from '@kvadrat/core/valuation';

import { backtest } from '../estimator';
import { readSalesFile } from '../features/register';

const FIGURE_NAMES: [keyof ErrorFigures, string][] = [
  ['mdape_pct', 'Median error, %'],
  ['within_10_pct', 'Within 10%, %'],
  ['within_20_pct', 'Within 20%, %'],
  ['cod', 'COD'],
  ['prd', 'PRD'],
];

const line = (name: string, ...cells: (string | number | null)[]): string =>
  name.padEnd(20) + cells.map((cell) => String(cell ?? '').padStart(14)).join('');

const groupLine = (name: string, group: BacktestGroup): string =>
  line(name, group.valued, group.mdape_pct, group.plain_median_mdape_pct, group.range_hit_pct);

function describe(report: BacktestReport): string {
  const { split_date, tested, trained, valued, coverage_pct } = report;
  if (valued === 0) return `None of the ${tested} latest sales has 3 earlier sales near it.`;
  return [
    `Tested ${tested} sales from ${split_date} on, using ${trained} earlier ones.`,
    `${valued} had enough sales nearby (${coverage_pct}%).`,
    '',
    line('', 'Estimate', 'Plain median'),
    ...FIGURE_NAMES.map(([key, name]) => line(name, report[key], report.plain_median[key])),
    line('Inside the range, %', report.range_hit_pct),
    '',
    line('', 'Valued', 'Error, %', 'Plain median', 'In range, %'),
    ...report.by_type.map((group) => groupLine(`Type ${group.type}`, group)),
    ...report.by_pool_size.map((group) => groupLine(`Pool of ${group.pool_size}`, group)),
    ...report.by_confidence.map((group) => groupLine(`Confidence ${group.confidence}`, group)),
  ].join('\n');
}

export const backtestCommand = new Command('backtest')
  .description("value a file's latest 15% of sales from the earlier ones, and report the errors")
  .argument('<file>')
  .option('--json', 'print the report as JSON')
  .action(async (file: string, flags: { json?: boolean }) => {
    const report = backtest(await readSalesFile(file));
    console.log(flags.json ? JSON.stringify(report) : describe(report));
  });
