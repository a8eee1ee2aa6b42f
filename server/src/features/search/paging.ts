import { id, moment, type Page } from '@kvadrat/core/api';
import type { Sort } from '@kvadrat/core/search';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

import { decodeCursor, pageFrom, type Context } from '#platform';

import { PAGE_SIZE } from '../listings';
import { PER_M2 } from './conditions';

interface Order {
  key: RawBuilder<unknown>;
  keySchema: z.ZodType;
  isRising?: true;
}

const ORDERS: Record<Sort, Order> = {
  newest: { key: sql`dated_at`, keySchema: moment },
  price_asc: { key: sql`price`, keySchema: z.int32(), isRising: true },
  price_desc: { key: sql`price`, keySchema: z.int32() },
  per_m2_asc: { key: PER_M2, keySchema: z.number(), isRising: true },
  area_desc: { key: sql`area_m2`, keySchema: z.number() },
};

/** A page that continues after the last row seen, so that rows arriving meanwhile shift nothing. */
export async function pageOfMatches<Row extends { id: string }>(
  ctx: Context,
  columns: (keyof Row & string)[],
  matches: RawBuilder<unknown>,
  { sort = 'newest', cursor }: { sort?: Sort; cursor?: string },
): Promise<Page<Row> & { total: number }> {
  const { key, keySchema, isRising } = ORDERS[sort];
  const [direction, beyond] = isRising ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const last = decodeCursor(cursor, z.tuple([z.literal(sort), keySchema, id]));
  const [page, count] = await Promise.all([
    sql<Row & { sort_key: unknown }>`
      select ${sql.join(columns.map((column) => sql.ref(column)))}, ${key} as sort_key ${matches}
      ${last ? sql`and (${key}, id) ${beyond} (${last[1]}, ${last[2]})` : sql``}
      order by sort_key ${direction}, id ${direction} limit ${sql.lit(PAGE_SIZE + 1)}`.execute(
      ctx.db,
    ),
    sql<{ total: number }>`select count(*) as total ${matches}`.execute(ctx.db),
  ]);
  return {
    ...pageFrom(page.rows, PAGE_SIZE, (row) => [sort, row.sort_key, row.id]),
    total: count.rows[0]?.total ?? 0,
  };
}
