import { resolve } from 'node:path';

import { importPlacesFile } from '../features/places';
import { dataCommand, runOnData, type DataFlags } from './on-data';

export const importPlacesCommand = dataCommand('places')
  .description('import places from CSV or XLSX, or their boundaries from GeoJSON')
  .argument('<file>')
  .action(async (file: string, flags: DataFlags) => {
    const { imported, excluded } = await runOnData(flags, importPlacesFile, resolve(file));
    for (const { row, name, reason } of excluded) console.log(`Row ${row} (${name}): ${reason}.`);
    console.log(`${imported} imported, ${excluded.length} left out.`);
  });
