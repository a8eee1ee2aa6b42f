import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { splitFacts } from '@kvadrat/core/catalogue';
import { sarajevoDay } from '@kvadrat/core/local';
import { REGISTER_MOST_BYTES, type ImportReport } from '@kvadrat/core/register';

import { defineTask, InputError } from '#platform';

import { TableError } from '../../tables';
import { builtInRows } from '../places';
import { openImport, runImport } from './importing';
import { allExclusions, findImport } from './reports';
import { plannerFor } from './sales-file';

async function readWithinLimit(path: string): Promise<Buffer> {
  if ((await stat(path)).size <= REGISTER_MOST_BYTES) return readFile(path);
  throw new InputError(`The file is larger than ${REGISTER_MOST_BYTES / 2 ** 20} MB. Split it.`);
}

export const importSalesFile = defineTask(
  'import-sales',
  async (ctx, path: string): Promise<ImportReport> => {
    const bytes = await readWithinLimit(path);
    const { id, number } = await openImport(ctx, basename(path));
    await runImport(ctx, number, bytes);
    const ended = await findImport(ctx, id);
    if (!ended.counts) throw new InputError(ended.error?.en);
    return { ...ended.counts, excluded: await allExclusions(ctx, ended) };
  },
);

/** What importing into an empty register would do. It needs no database. */
export async function rehearseImport(path: string): Promise<ImportReport & { sales: object[] }> {
  const surroundings = {
    today: sarajevoDay(new Date()),
    places: builtInRows(),
    chosenColumns: {},
    chosenPlaces: new Map<string, string>(),
  };
  const planner = await plannerFor(await readWithinLimit(path), surroundings).catch(
    (error: unknown) => {
      throw error instanceof TableError ? new InputError(error.message) : error;
    },
  );
  const { counts, exclusions, sales } = planner.finish();
  return {
    ...counts,
    excluded: exclusions.map(({ sale_id, ...exclusion }) => exclusion),
    sales: sales
      .filter(({ exclusion }) => !exclusion)
      .map(
        ({ source_ref, type, sale_date, lat, lng, area_m2, price_bam, is_approximate, facts }) => ({
          source_ref,
          type,
          sale_date,
          lat,
          lng,
          area_m2,
          price_bam,
          is_approximate,
          ...facts,
          attrs: splitFacts(facts).attrs,
        }),
      ),
  };
}
