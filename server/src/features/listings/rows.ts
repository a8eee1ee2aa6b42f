import { ApiError, forbidden, notFound, type Context } from '#platform';

import type { ListingRow } from './tables';

const MISSING = { bs: 'Ovaj oglas ne postoji.', en: 'There is no such listing.' };
const GONE = { bs: 'Ovaj oglas je obrisan.', en: 'This listing has been deleted.' };
const ARCHIVED = { bs: 'Ovaj oglas trenutno nije aktivan.', en: 'This listing is not active now.' };
const NOT_YOURS = {
  bs: 'Oglas može mijenjati samo onaj ko ga je objavio.',
  en: 'Only its owner can change a listing.',
};

export function findRow(ctx: Context, id: string): Promise<ListingRow | undefined> {
  return ctx.db.selectFrom('listings').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The row if this viewer may see it, and otherwise a 404 that says why not. */
export function visibleTo(row: ListingRow | undefined, viewerId?: string): ListingRow {
  if (!row) throw notFound(MISSING);
  if (row.deleted_at) throw new ApiError(404, 'gone', GONE);
  if (row.status === 'archived' && row.owner_id !== viewerId)
    throw new ApiError(404, 'archived', ARCHIVED);
  return row;
}

export async function visibleRow(ctx: Context, id: string, viewerId?: string): Promise<ListingRow> {
  return visibleTo(await findRow(ctx, id), viewerId);
}

/** Call in a transaction: other changes to the listing wait until it ends. */
export async function lockOwnRow(ctx: Context, ownerId: string, id: string): Promise<ListingRow> {
  const row = await ctx.db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const visible = visibleTo(row, ownerId);
  if (visible.owner_id !== ownerId) throw forbidden(NOT_YOURS);
  return visible;
}
