import type { Page } from '@kvadrat/core/api';
import {
  draftFields,
  nextEditedAt,
  type Draft,
  type DraftFields,
  type ListingChanges,
} from '@kvadrat/core/listings';

import { conflict, json, pageFrom, type Context, type Tables } from '#platform';

import { ownFiles, recordUses, signedUrl } from '../media';
import { PAGE_SIZE, pastCursor } from './newest-first';

const CLOSED = {
  bs: 'Ovaj nacrt je već objavljen ili obrisan.',
  en: 'This draft has already been published or discarded.',
};

const holderOf = (ownerId: string, id: string): string => `draft:${ownerId}:${id.toLowerCase()}`;

function toDraft(ctx: Context, { id, fields, edited_at }: Tables['listing_drafts']): Draft {
  const photos = (fields?.photos ?? []).map((file) => signedUrl(ctx, file));
  return { ...fields, id, status: 'draft', photos, edited_at };
}

export async function findDraft(
  ctx: Context,
  ownerId: string,
  id: string,
): Promise<Draft | undefined> {
  const row = await ctx.db
    .selectFrom('listing_drafts')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.fields ? toDraft(ctx, row) : undefined;
}

export async function draftsOf(
  ctx: Context,
  ownerId: string,
  cursor?: string,
): Promise<Page<Draft>> {
  const rows = await ctx.db
    .selectFrom('listing_drafts')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .where('fields', 'is not', null)
    .where(pastCursor(cursor, 'edited_at'))
    .orderBy('edited_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const drafts = rows.map((row) => toDraft(ctx, row));
  return pageFrom(drafts, PAGE_SIZE, (last) => [last.edited_at, last.id]);
}

/** Call in a transaction. Returns the copy that stands, which is the one edited last. */
export async function storeDraft(
  ctx: Context,
  ownerId: string,
  id: string,
  { edited_at, ...typed }: DraftFields & { edited_at: string },
): Promise<Draft> {
  const owned = await ownFiles(ctx, ownerId, typed.photos ?? [], 'photos');
  const photos = owned.map(({ file }) => file);
  const copy = { fields: json({ ...draftFields.parse(typed), photos }), edited_at };
  const saved = await ctx.db
    .insertInto('listing_drafts')
    .values({ owner_id: ownerId, id, ...copy })
    .onConflict((clash) =>
      clash
        .columns(['owner_id', 'id'])
        .doUpdateSet(copy)
        .where('listing_drafts.fields', 'is not', null)
        .where('listing_drafts.edited_at', '<=', edited_at),
    )
    .returningAll()
    .executeTakeFirst();
  if (saved) {
    await recordUses(ctx, holderOf(ownerId, id), photos, 'private');
    return toDraft(ctx, saved);
  }
  const newer = await findDraft(ctx, ownerId, id);
  if (!newer) throw conflict('draft_closed', CLOSED);
  return newer;
}

export function changeDraft(
  ctx: Context,
  ownerId: string,
  draft: Draft,
  changes: ListingChanges,
): Promise<Draft> {
  return storeDraft(ctx, ownerId, draft.id, {
    ...draft,
    ...changes,
    attrs: { ...draft.attrs, ...changes.attrs },
    edited_at: nextEditedAt(draft.edited_at, ctx.now()),
  });
}

/** Call in a transaction. A draft that never arrived is closed too: its save may be on the way. */
export async function closeDraft(ctx: Context, ownerId: string, id: string): Promise<void> {
  await ctx.db
    .insertInto('listing_drafts')
    .values({ owner_id: ownerId, id, fields: null, edited_at: ctx.now().toISOString() })
    .onConflict((clash) => clash.columns(['owner_id', 'id']).doUpdateSet({ fields: null }))
    .execute();
  await recordUses(ctx, holderOf(ownerId, id), [], 'private');
}
