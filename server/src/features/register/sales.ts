import { sql } from 'kysely';

import type { Context } from '#platform';

import type { LocatedSale } from './tables';

const BATCH_SIZE = 1000;
const SALE_COLUMNS = [
  'id',
  'location_id',
  'type',
  'lat',
  'lng',
  'area_m2',
  'price_bam',
  'sale_date',
  'facts',
  'is_approximate',
  'is_sample',
];
const BOOKKEEPING = ['source_ref', 'identity', 'part', 'content', 'exclusion', 'is_overruled'];
const EXCLUSION_COLUMNS = ['row', 'source_ref', 'reason', 'header', 'sale_id'];

const listOf = (columns: string[]): ReturnType<typeof sql.join> =>
  sql.join(columns.map((name) => sql.id(name)));

/** Ranges of positions, each short enough for other requests to be answered in between. */
async function* ranges({ db }: Context): AsyncGenerator<ReturnType<typeof sql<boolean>>> {
  const { last } = await db
    .selectFrom('registry_sales')
    .select(({ fn }) => fn.max('position').as('last'))
    .executeTakeFirstOrThrow();
  for (let from = 0; from < last; from += BATCH_SIZE)
    yield sql<boolean>`position > ${from} and position <= ${from + BATCH_SIZE}`;
}

// One JSON text for a batch is far cheaper to fetch, and to hand to a thread, than its rows.
async function* jsonBatches(ctx: Context, view: string, columns: string[]): AsyncGenerator<string> {
  for await (const inRange of ranges(ctx)) {
    const { rows } = await sql<{ batch: string | null }>`
      select json_agg(sale)::text as batch from (select ${listOf(columns)} from ${sql.table(view)} where ${inRange}) sale`.execute(
      ctx.db,
    );
    if (rows[0]?.batch) yield rows[0].batch;
  }
}

/** Every sale that valuations may use. */
export async function* usableSaleBatches(ctx: Context): AsyncGenerator<LocatedSale[]> {
  for await (const batch of jsonBatches(ctx, 'usable_sales', SALE_COLUMNS))
    yield JSON.parse(batch) as LocatedSale[];
}

/** Every current `SaleRow`, excluded ones too. */
export function currentSalesJson(ctx: Context): AsyncGenerator<string> {
  return jsonBatches(ctx, 'current_sales', [...SALE_COLUMNS, ...BOOKKEEPING]);
}

export interface RowBatch {
  table: 'registry_sales' | 'registry_exclusions';
  json: string;
}

/** Stores rows under an import. Nobody sees them until that import is applied. */
export async function stage(
  { db }: Context,
  importNumber: number,
  { table, json }: RowBatch,
): Promise<void> {
  const columns = listOf(
    table === 'registry_sales' ? [...SALE_COLUMNS, ...BOOKKEEPING] : EXCLUSION_COLUMNS,
  );
  await sql`insert into ${sql.table(table)} (import_number, ${columns})
    select ${importNumber}::integer, ${columns} from jsonb_populate_recordset(null::${sql.table(table)}, ${json}::text::jsonb)`.execute(
    db,
  );
}

/** Frees the rows that failed imports had staged. */
export async function sweepFailedImports(ctx: Context): Promise<void> {
  const failed = ctx.db
    .selectFrom('registry_imports')
    .select('number')
    .where('status', '=', 'failed');
  if (!(await failed.executeTakeFirst())) return;
  await ctx.db.deleteFrom('registry_exclusions').where('import_number', 'in', failed).execute();
  for await (const inRange of ranges(ctx))
    await ctx.db
      .deleteFrom('registry_sales')
      .where(inRange)
      .where('import_number', 'in', failed)
      .execute();
}
