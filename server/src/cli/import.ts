import { Command } from 'commander';

import { importPlacesCommand } from './import-places';
import { importSalesCommand } from './import-sales';

export const importCommand = new Command('import')
  .description('load data from a file')
  .addCommand(importSalesCommand)
  .addCommand(importPlacesCommand);
