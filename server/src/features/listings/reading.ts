import type { Point } from '@kvadrat/core/geo';
import {
  listing,
  type Listing,
  type ListingDetail,
  type PriceChange,
} from '@kvadrat/core/listings';

import type { Context } from '#platform';

import { publicUrl } from '../media';
import { placeTree, type PlaceTree } from '../places';
import { visibleRow } from './rows';
import type { ListingRow } from './tables';

const PUBLIC_FIELDS = listing.keyof().options;

/** The public view. It names its fields, so that a private column cannot ride along. */
export function toListing(row: ListingRow, tree: PlaceTree): Listing {
  const all: Listing = {
    ...row,
    place: tree.get(row.location_id),
    photos: row.photos.map(publicUrl),
  };
  return Object.fromEntries(PUBLIC_FIELDS.map((field) => [field, all[field]])) as Listing;
}

/** A listing as anyone may see it. With its owner's id, it is found while archived too. */
export async function findListing(ctx: Context, id: string, viewerId?: string): Promise<Listing> {
  return toListing(await visibleRow(ctx, id, viewerId), await placeTree.read(ctx));
}

export function sellerOf(ctx: Context, ownerId: string): Promise<ListingDetail['seller']> {
  return ctx.db
    .selectFrom('users')
    .select(['display_name', 'created_at as member_since'])
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
}

/** The seller's own pin, whatever has become of the listing. The caller decides who may know it. */
export function exactPoint(ctx: Context, id: string): Promise<Point> {
  return ctx.db
    .selectFrom('listings')
    .select(['pin_lat as lat', 'pin_lng as lng'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** Only the prices of the present deal: a rent and a sale price do not belong on one line. */
export function priceHistoryOf(ctx: Context, { id, deal }: ListingRow): Promise<PriceChange[]> {
  return ctx.db
    .selectFrom('price_changes')
    .select(['price_bam', 'changed_at'])
    .where('listing_id', '=', id)
    .where('deal', '=', deal)
    .orderBy('position')
    .execute();
}
