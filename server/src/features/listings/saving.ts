import { isDeepStrictEqual } from 'node:util';

import { emit, json, type Context } from '#platform';

import { recordUses } from '../media';
import type { Content } from './content';
import { listingPublished, listingSold, listingWithdrawn } from './events';
import type { ListingRow } from './tables';

/** All that follows from a row being written, whichever action wrote it. */
async function recordEffects(ctx: Context, row: ListingRow, before?: ListingRow): Promise<void> {
  const { id: listing_id, owner_id, deal, price_bam, status, photos } = row;
  if (price_bam !== before?.price_bam || deal !== before.deal) {
    await ctx.db
      .insertInto('price_changes')
      .values({ listing_id, deal, price_bam, changed_at: row.updated_at })
      .execute();
  }
  if (status !== before?.status || !isDeepStrictEqual(photos, before.photos)) {
    const visibility = status === 'archived' ? 'private' : 'public';
    await recordUses(ctx, `listing:${listing_id}`, photos, visibility);
  }
  if (status === before?.status) return;
  const event = before
    ? { active: null, sold: listingSold, archived: listingWithdrawn }[status]
    : listingPublished;
  if (event) await emit(ctx, event, { listing_id, owner_id });
}

export async function insertRow(
  ctx: Context,
  ownerId: string,
  content: Content,
  id?: string,
): Promise<ListingRow> {
  const now = ctx.now().toISOString();
  const row = await ctx.db
    .insertInto('listings')
    .values({
      ...content,
      id,
      owner_id: ownerId,
      photo_rooms: json(content.photo_rooms),
      status: 'active',
      created_at: now,
      updated_at: now,
      confirmed_at: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordEffects(ctx, row);
  return row;
}

/** Writes an owner's change to a locked row. One that changes nothing keeps the version. */
export async function updateRow(
  ctx: Context,
  before: ListingRow,
  changes: Partial<ListingRow>,
): Promise<ListingRow> {
  const now = ctx.now().toISOString();
  const after = { ...before, ...changes };
  // Neither a corrected slip nor a rent that follows a sale price is a price drop.
  if (after.price_bam !== before.price_bam)
    after.previous_price_bam = before.price_unusual ? null : before.price_bam;
  if (after.deal !== before.deal) after.previous_price_bam = null;

  const row = await ctx.db
    .updateTable('listings')
    .set({
      ...changes,
      photo_rooms: json(after.photo_rooms),
      previous_price_bam: after.previous_price_bam,
      confirmed_at: now,
      ...(!isDeepStrictEqual(after, before) && { version: before.version + 1, updated_at: now }),
    })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordEffects(ctx, row, before);
  return row;
}
