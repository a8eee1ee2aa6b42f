import { resolve } from 'node:path';

import { explainExclusion, type ImportReport } from '@kvadrat/core/register';

import { importSalesFile, rehearseImport } from '../features/register';
import { dataCommand, runOnData, type DataFlags } from './on-data';

const ROWS_LISTED = 50;

function describe(
  { imported, unchanged, excluded, unread }: ImportReport,
  isDryRun = false,
): string {
  return (
    [
      `${imported} ${isDryRun ? 'would be imported' : 'imported'}, ${unchanged} unchanged, ${excluded.length} excluded.`,
      ...excluded
        .slice(0, ROWS_LISTED)
        .map(
          (each) =>
            `  Row ${each.row}${each.source_ref ? ` (${each.source_ref})` : ''}: ${explainExclusion(each, 'en')}`,
        ),
      ...(excluded.length > ROWS_LISTED ? ['  Add --json to list them all.'] : []),
      ...unread.map(
        ({ header, count }) => `Column "${header}": ${count} not understood, and taken as unknown.`,
      ),
    ]
      // A file's text must not steer the terminal.
      .map((line) => line.replace(/\p{Cc}/gu, ' '))
      .join('\n')
  );
}

export const importSalesCommand = dataCommand('sales')
  .description('import a CSV or XLSX file of register sales, and refit the valuation')
  .argument('<file>')
  .option('--dry-run', 'only read and check the file; needs no database')
  .option('--json', 'print the report as JSON')
  .action(async (file: string, flags: DataFlags & { dryRun?: boolean; json?: boolean }) => {
    const report = await (flags.dryRun
      ? rehearseImport(file)
      : runOnData(flags, importSalesFile, resolve(file)));
    console.log(flags.json ? JSON.stringify(report) : describe(report, flags.dryRun));
  });
