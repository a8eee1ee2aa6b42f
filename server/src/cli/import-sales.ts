import { resolve } from 'node:path';

import { importSalesFile } from '../features/register';
import { dataCommand, runOnData, type DataFlags } from './on-data';

export const importSalesCommand = dataCommand('sales')
  .description('import a file of register sales')
  .argument('<file>')
  .option('--json', 'print the report as JSON')
  .action(async (file: string, flags: DataFlags & { json?: boolean }) => {
    const report = await runOnData(flags, importSalesFile, resolve(file));
    const { imported, unchanged, excluded } = report;
    console.log(
      flags.json
        ? JSON.stringify(report)
        : `${imported} imported, ${unchanged} unchanged, ${excluded.length} excluded.`,
    );
  });
