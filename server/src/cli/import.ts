import { Command } from 'commander';

import { importPlacesCommand } from './import-places';
import { importRatesCommand } from './import-rates';
import { importSalesCommand } from './import-sales';

export const importCommand = new Command('import')
  .description('load data from a file')
  .addCommand(importSalesCommand)
  .addCommand(importPlacesCommand)
  .addCommand(importRatesCommand);
