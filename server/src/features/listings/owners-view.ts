import type { RouteOutput, ValidInput } from '@kvadrat/core/api';
import {
  CONFIRM_AFTER_DAYS,
  type findDuplicates,
  type Listing,
  type listMyListings,
  type OwnListing,
} from '@kvadrat/core/listings';
import { subDays } from 'date-fns';
import { sql } from 'kysely';

import { pageFrom, type Context } from '#platform';

import { signedUrl } from '../media';
import { placeTree, type PlaceTree } from '../places';
import { PAGE_SIZE, pastCursor } from './newest-first';
import { pinIsNear, pinOf } from './public-point';
import { sellerOf, toListing } from './reading';
import type { ListingRow } from './tables';

const DUPLICATE_WITHIN_M = 100;
const DUPLICATE_AREA_SHARE = 0.05;
const MOST_DUPLICATES = 5;

/** A listing last confirmed before this moment needs confirming again. */
export const confirmationCutoff = (ctx: Context): string =>
  subDays(ctx.now(), CONFIRM_AFTER_DAYS).toISOString();

function withOwnPhotos(ctx: Context, row: ListingRow, tree: PlaceTree): Listing {
  const listing = toListing(row, tree);
  if (row.status !== 'archived') return listing;
  return { ...listing, photos: row.photos.map((file) => signedUrl(ctx, file)) };
}

async function toOwnListings(
  ctx: Context,
  ownerId: string,
  rows: ListingRow[],
): Promise<OwnListing[]> {
  const tree = await placeTree.read(ctx);
  const seller = await sellerOf(ctx, ownerId);
  const { rows: interest } = await sql<{ views: number; favourites: number }>`
    select
      coalesce((select views from listing_views where listing_id = own.id), 0) as views,
      (select count(*) from favourites where listing_id = own.id) as favourites
    from unnest(${rows.map(({ id }) => id)}::uuid[]) with ordinality as own (id, position)
    order by position`.execute(ctx.db);
  return rows.map((row, index) => ({
    ...withOwnPhotos(ctx, row, tree),
    ...pinOf(row),
    seller,
    own: {
      views: 0,
      favourites: 0,
      ...interest[index],
      public_point: { lat: row.lat, lng: row.lng },
      price_unusual: row.price_unusual,
      needs_confirming: row.status === 'active' && row.confirmed_at < confirmationCutoff(ctx),
    },
  }));
}

export async function toOwnListing(ctx: Context, row: ListingRow): Promise<OwnListing> {
  const [listing] = await toOwnListings(ctx, row.owner_id, [row]);
  return listing as OwnListing;
}

type MyListings = RouteOutput<typeof listMyListings>;

async function countByStatus(ctx: Context, ownerId: string): Promise<MyListings['counts']> {
  const { rows } = await sql<{ status: keyof MyListings['counts']; count: number }>`
    select status, count(*) from listings
    where owner_id = ${ownerId} and deleted_at is null group by status
    union all
    select 'draft', count(*) from listing_drafts
    where owner_id = ${ownerId} and fields is not null`.execute(ctx.db);
  const counts = { draft: 0, active: 0, sold: 0, archived: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}

export async function listingsOf(
  ctx: Context,
  ownerId: string,
  { status, cursor }: ValidInput<typeof listMyListings>['query'],
): Promise<MyListings> {
  const rows = await ctx.db
    .selectFrom('listings')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .where('status', '=', status)
    .where('deleted_at', 'is', null)
    .where(pastCursor(cursor, 'created_at'))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const listings = await toOwnListings(ctx, ownerId, rows);
  return {
    ...pageFrom(listings, PAGE_SIZE, (last) => [last.created_at, last.id]),
    counts: await countByStatus(ctx, ownerId),
  };
}

/** The owner's listings of the same deal and type, at about this spot and size, on no other floor. */
export async function nearDuplicates(
  ctx: Context,
  ownerId: string,
  offer: ValidInput<typeof findDuplicates>['body'],
): Promise<Listing[]> {
  const { floor, except_id } = offer;
  let alike = ctx.db
    .selectFrom('listings')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .where(pinIsNear(offer, DUPLICATE_WITHIN_M))
    .where('status', '!=', 'sold')
    .where('deleted_at', 'is', null)
    .where('deal', '=', offer.deal)
    .where('type', '=', offer.type)
    .where('area_m2', '>=', offer.area_m2 * (1 - DUPLICATE_AREA_SHARE))
    .where('area_m2', '<=', offer.area_m2 * (1 + DUPLICATE_AREA_SHARE));
  if (except_id) alike = alike.where('id', '!=', except_id);
  if (typeof floor === 'number')
    alike = alike.where((row) => row('floor', 'is', null).or('floor', '=', floor));
  const rows = await alike.orderBy('created_at', 'desc').limit(MOST_DUPLICATES).execute();
  const tree = await placeTree.read(ctx);
  return rows.map((row) => withOwnPhotos(ctx, row, tree));
}
