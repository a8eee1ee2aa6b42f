import { id as uuid, moment, type Page } from '@kvadrat/core/api';
import type { Valuation, ValuationRecord } from '@kvadrat/core/valuation';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { z } from 'zod';

import { decodeCursor, hashOf, json, notFound, pageFrom, scheduled, type Context } from '#platform';

import type { ValuationRow } from './tables';

const PAGE_SIZE = 20;
const GUEST_DAYS_KEPT = 180;

const missing = (): Error =>
  notFound({
    bs: 'Ova procjena ne postoji ili više nije podijeljena.',
    en: 'This valuation does not exist, or is no longer shared.',
  });

function toRecord(
  { id, created_at, is_shared, user_id, result }: ValuationRow,
  viewerId?: string,
): ValuationRecord {
  return { ...result, id, created_at, is_shared, is_mine: user_id === viewerId };
}

/** A member who asks the same again gets the same record. A guest's has no owner, so its link is its key. */
export async function keepValuation(
  ctx: Context,
  result: Valuation,
  userId?: string,
): Promise<ValuationRecord> {
  const created_at = ctx.now().toISOString();
  const row = await ctx.db
    .insertInto('valuations')
    .values({
      user_id: userId ?? null,
      result: json(result),
      result_hash: hashOf(JSON.stringify(result)),
      is_shared: !userId,
      created_at,
    })
    .onConflict((clash) => clash.columns(['user_id', 'result_hash']).doUpdateSet({ created_at }))
    .returning(['id', 'is_shared'])
    .executeTakeFirstOrThrow();
  return { ...result, ...row, created_at, is_mine: userId !== undefined };
}

export async function findValuation(
  ctx: Context,
  id: string,
  viewerId?: string,
): Promise<ValuationRecord> {
  const row = await ctx.db
    .selectFrom('valuations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row || (!row.is_shared && row.user_id !== viewerId)) throw missing();
  return toRecord(row, viewerId);
}

export async function valuationsOf(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<ValuationRecord>> {
  const after = decodeCursor(cursor, z.tuple([moment, uuid]));
  const rows = await ctx.db
    .selectFrom('valuations')
    .selectAll()
    .where('user_id', '=', userId)
    .where(after ? sql<boolean>`(created_at, id) < (${after[0]}, ${after[1]})` : sql.lit(true))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageFrom(
    rows.map((row) => toRecord(row, userId)),
    PAGE_SIZE,
    (last) => [last.created_at, last.id],
  );
}

export async function setShared(
  ctx: Context,
  id: string,
  userId: string,
  is_shared: boolean,
): Promise<ValuationRecord> {
  const row = await ctx.db
    .updateTable('valuations')
    .set({ is_shared })
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(missing);
  return toRecord(row, userId);
}

export async function forgetValuation(ctx: Context, id: string, userId: string): Promise<void> {
  await ctx.db
    .deleteFrom('valuations')
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(missing);
}

export const forgetGuestValuations = scheduled(
  'forget-guest-valuations',
  '20 3 * * *',
  async (ctx) => {
    await ctx.db
      .deleteFrom('valuations')
      .where('user_id', 'is', null)
      .where('created_at', '<', subDays(ctx.now(), GUEST_DAYS_KEPT).toISOString())
      .execute();
  },
);
