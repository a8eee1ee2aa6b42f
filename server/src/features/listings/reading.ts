import type { Listing } from '@kvadrat/core/listings';

import { notFound, type Context } from '#platform';

import { publicUrl } from '../media';
import { placeTree, type PlaceTree } from '../places';
import type { ListingRow } from './tables';

export function toListing(row: ListingRow, tree: PlaceTree): Listing {
  return {
    ...row,
    exact_location: true,
    previous_price_bam: null,
    sold_at: null,
    photo_rooms: [],
    photo_blurhashes: [],
    confirmed_at: row.updated_at,
    place: tree.get(row.location_id),
    photos: row.photos.map(publicUrl),
  };
}

/** A listing as anyone may see it. */
export async function findListing(ctx: Context, id: string): Promise<Listing> {
  const row = await ctx.db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound({ bs: 'Ovaj oglas ne postoji.', en: 'There is no such listing.' });
  return toListing(row, await placeTree.read(ctx));
}
