import { readFile } from 'node:fs/promises';

import { day, text } from '@kvadrat/core/api';
import { area, price, propertyType } from '@kvadrat/core/catalogue';
import { isInCountry, point } from '@kvadrat/core/geo';
import type { ImportReport } from '@kvadrat/core/register';

import { defineTask, type Context } from '#platform';

import { readTable } from '../../tables';
import { awaitFollowers } from './changes';
import { storeSales, type NewSale } from './sales';

const saleRow = point
  .extend({
    source_ref: text(200).min(1),
    type: propertyType,
    sale_date: day,
    area_m2: area,
    price_bam: price,
  })
  .refine(isInCountry, { path: ['lat'] });

export async function importSales(ctx: Context, bytes: Uint8Array): Promise<ImportReport> {
  const sales: NewSale[] = [];
  const excluded: ImportReport['excluded'] = [];
  const table = await readTable(bytes, { fields: {} });
  for (const { number, cells: values } of table.rows) {
    const cells = Object.fromEntries(
      table.columns.map(({ header, index }) => [header, String(values[index] ?? '')]),
    );
    const [lat, lng, area_m2, price_bam] = [
      cells.lat,
      cells.lng,
      cells.area_m2,
      cells.price_bam ?? cells.price,
    ].map(Number);
    const { data, error } = saleRow.safeParse({ ...cells, lat, lng, area_m2, price_bam });
    if (data) sales.push({ ...data, facts: {}, is_approximate: false, is_sample: false });
    else
      excluded.push({
        row: number,
        source_ref: cells.source_ref ?? null,
        reason: `invalid ${String(error.issues[0]?.path[0])}`,
      });
  }
  const imported = await storeSales(ctx, sales);
  await awaitFollowers(ctx);
  return { imported, unchanged: sales.length - imported, excluded };
}

export const importSalesFile = defineTask('import-sales', async (ctx, path: string) =>
  importSales(ctx, await readFile(path)),
);
