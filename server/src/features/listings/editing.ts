import type { ListingChanges, ListingFields } from '@kvadrat/core/listings';

import { conflict, invalidField, type Context } from '#platform';

import { publicUrl } from '../media';
import { contentOf } from './content';
import { pinOf } from './public-point';
import { lockOwnRow } from './rows';
import { updateRow } from './saving';
import { ARCHIVED, RELISTED } from './statuses';
import type { ListingRow } from './tables';

const STALE = {
  bs: 'Oglas je u međuvremenu izmijenjen. Otvorite ga ponovo.',
  en: 'The listing has changed in the meantime. Open it again.',
};
const SOLD = {
  bs: 'Prodan oglas se ne može mijenjati dok ga ponovo ne objavite.',
  en: 'A sold listing cannot be changed until it is relisted.',
};
const ALREADY_PUBLISHED = {
  bs: 'Objavljen oglas ne može postati nacrt, ali ga možete arhivirati.',
  en: 'A published listing cannot become a draft, but it can be archived.',
};

function fieldsAfter(row: ListingRow, changes: ListingChanges): ListingFields {
  const before = { ...row, ...pinOf(row), photos: row.photos.map(publicUrl) };
  const after = { ...before, ...changes };
  const keeps = (...keys: (keyof ListingFields)[]): boolean =>
    keys.every((key) => after[key] === before[key]);
  return {
    ...after,
    attrs: { ...row.attrs, ...changes.attrs },
    // Left out, each tag stays with its photo wherever that moves.
    photo_rooms: changes.photo_rooms,
    location_id: keeps('lat', 'lng') ? after.location_id : changes.location_id,
    price_unusual: keeps('price_bam', 'area_m2', 'type', 'deal')
      ? after.price_unusual
      : changes.price_unusual,
  };
}

export async function editListing(
  ctx: Context,
  row: ListingRow,
  changes: ListingChanges,
): Promise<ListingRow> {
  const { version = row.version, status } = changes;
  if (version !== row.version) throw conflict('stale_version', STALE);
  if (status === 'draft') throw invalidField('status', ALREADY_PUBLISHED);
  if (row.status === 'sold' && !status) throw conflict('sold', SOLD);
  return updateRow(ctx, row, {
    ...(await contentOf(ctx, row.owner_id, fieldsAfter(row, changes), row)),
    ...(status && { active: RELISTED, archived: ARCHIVED }[status]),
  });
}

/** An owner's change of price, made from another feature. Call in a transaction. */
export async function changePrice(
  ctx: Context,
  ownerId: string,
  id: string,
  price_bam: number,
): Promise<void> {
  await editListing(ctx, await lockOwnRow(ctx, ownerId, id), { price_bam });
}
