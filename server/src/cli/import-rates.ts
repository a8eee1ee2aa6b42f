import { resolve } from 'node:path';

import { importRatesFile } from '../features/market';
import { dataCommand, runOnData, type DataFlags } from './on-data';

export const importRatesCommand = dataCommand('rates')
  .description("add or replace banks' home-loan rates from CSV or XLSX")
  .argument('<file>')
  .action(async (file: string, flags: DataFlags) => {
    const rates = await runOnData(flags, importRatesFile, resolve(file));
    for (const { bank, nominal_pct, effective_pct, max_years, updated_at } of rates) {
      // A file's text must not steer the terminal.
      const name = bank.replace(/\p{Cc}/gu, ' ');
      console.log(
        `${name}: ${nominal_pct}% nominal, ${effective_pct}% effective, up to ${max_years} years, as of ${updated_at}`,
      );
    }
    console.log(`${rates.length} imported.`);
  });
