import { fieldProblems, inLanguage } from '@kvadrat/core/api';
import { listingFields, type DraftFields, type NewListing } from '@kvadrat/core/listings';
import type { Language } from '@kvadrat/core/local';

import { ApiError, type Context } from '#platform';

import { contentOf } from './content';
import { closeDraft } from './drafts';
import { findRow, lockOwnRow } from './rows';
import { insertRow, updateRow } from './saving';
import type { ListingRow } from './tables';

const INCOMPLETE = {
  bs: 'Dopunite oglas prije objave.',
  en: 'Complete the listing before publishing it.',
};

/**
 * After a lost reply the seller may correct something and publish again. That is still one listing,
 * and takes the corrections unless it has been changed in the meantime.
 */
async function publishAgain(
  ctx: Context,
  ownerId: string,
  id: string,
  fields: NewListing,
): Promise<ListingRow> {
  const row = await lockOwnRow(ctx, ownerId, id);
  if (row.version > 1) return row;
  return updateRow(ctx, row, await contentOf(ctx, ownerId, fields, row));
}

/** Call in a transaction. */
export async function publishListing(
  ctx: Context,
  ownerId: string,
  fields: NewListing,
): Promise<ListingRow> {
  const { draft_id } = fields;
  if (draft_id) {
    // This also locks the draft, so a simultaneous twin waits here and then finds the listing.
    await closeDraft(ctx, ownerId, draft_id);
    if (await findRow(ctx, draft_id)) return publishAgain(ctx, ownerId, draft_id, fields);
  }
  return insertRow(ctx, ownerId, await contentOf(ctx, ownerId, fields), draft_id);
}

/** Publishes a stored draft, which must by now keep every rule. */
export function publishDraft(
  ctx: Context,
  ownerId: string,
  draft: DraftFields & { id: string },
  language: Language,
): Promise<ListingRow> {
  const { data, error } = listingFields.safeParse(draft, inLanguage(language));
  if (error) throw new ApiError(400, 'invalid', INCOMPLETE, fieldProblems(error));
  return publishListing(ctx, ownerId, { ...data, draft_id: draft.id });
}
