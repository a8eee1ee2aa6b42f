import type { Page } from '@kvadrat/core/api';
import type { Language } from '@kvadrat/core/local';
import {
  explainExclusion,
  type Exclusion,
  type ImportSummary,
  type ReviewedExclusion,
} from '@kvadrat/core/register';
import type { Selectable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { notFound, pageFrom, type Context, type Tables } from '#platform';

import { writeCsv } from '../../tables';
import { closeAbandoned } from './importing';

type ImportRow = Selectable<Tables['registry_imports']>;

const PAGE_SIZE = 30;
const BATCH_SIZE = 2000;
const NO_COUNTS = { imported: 0, corrected: 0, unchanged: 0, excluded_count: 0, unread: [] };
const REPORT_HEADERS = {
  bs: ['Red', 'Broj ugovora', 'Razlog'],
  en: ['Row', 'Reference', 'Reason'],
};

export async function findImport(ctx: Context, id: string): Promise<ImportRow> {
  await closeAbandoned(ctx);
  return ctx.db
    .selectFrom('registry_imports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());
}

export function summarise(row: ImportRow, language: Language): ImportSummary {
  const { id, file_name, status, created_at } = row;
  return {
    id,
    file_name,
    status,
    created_at,
    ...(row.counts ?? NO_COUNTS),
    is_undone: status === 'done' && !row.is_applied,
    progress: status === 'done' ? 1 : row.progress,
    error: (status === 'failed' && row.error?.[language]) || null,
  };
}

export async function importsPage(
  ctx: Context,
  language: Language,
  before = 2 ** 31 - 1,
): Promise<Page<ImportSummary>> {
  await closeAbandoned(ctx);
  const rows = await ctx.db
    .selectFrom('registry_imports')
    .selectAll()
    .where('number', '<', before)
    .orderBy('number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = pageFrom(rows, PAGE_SIZE, ({ number }) => [number]);
  return { ...page, items: page.items.map((row) => summarise(row, language)) };
}

export async function allExclusions(
  { db }: Context,
  { number, status }: ImportRow,
): Promise<Exclusion[]> {
  const all: Exclusion[] = [];
  for (let after: number | undefined = 0; status === 'done' && after !== undefined;) {
    const rows: (Exclusion & { position: number })[] = await db
      .selectFrom('registry_exclusions')
      .select(['position', 'row', 'source_ref', 'reason', 'header'])
      .where('import_number', '=', number)
      .where('position', '>', after)
      .orderBy('position')
      .limit(BATCH_SIZE)
      .execute();
    all.push(...rows.map(({ position, ...exclusion }) => exclusion));
    after = rows.at(-1)?.position;
  }
  return all;
}

export async function exclusionsPage(
  { db }: Context,
  { number }: ImportRow,
  after = 0,
): Promise<Page<ReviewedExclusion>> {
  const rows = await db
    .selectFrom('registry_exclusions')
    .select(['position', 'row', 'source_ref', 'reason', 'header'])
    .select((query) =>
      jsonObjectFrom(
        query
          .selectFrom('current_sales')
          .select(['id', 'type', 'sale_date', 'area_m2', 'price_bam', 'is_overruled'])
          .whereRef('id', '=', 'sale_id'),
      ).as('sale'),
    )
    .where('import_number', '=', number)
    .where('position', '>', after)
    .orderBy('position')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageFrom(
    rows.map((row) => ({ ...row, id: String(row.position) })),
    PAGE_SIZE,
    ({ position }) => [position],
  );
}

export function reportCsv(excluded: Exclusion[], language: Language): Buffer {
  const rows = excluded.map((each) => [
    each.row,
    each.source_ref ?? '',
    explainExclusion(each, language),
  ]);
  return writeCsv([REPORT_HEADERS[language], ...rows], language === 'bs' ? ';' : ',');
}
