import type { Listing } from '@kvadrat/core/listings';
import { sarajevoDay } from '@kvadrat/core/local';
import {
  MOST_GUESTS,
  quoteStay,
  stayRefusal,
  type PriceList,
  type PriceListFields,
  type Quote,
  type Stay,
  type StayCalendar,
  type StayRefusal,
} from '@kvadrat/core/stays';

import { conflict, invalidField, type ApiError, type Context } from '#platform';

import { changePrice, findListing } from '../listings';
import type { Terms } from './tables';

const NOT_A_STAY = {
  bs: 'Ova nekretnina se ne izdaje na dan.',
  en: 'This listing is not a short stay.',
};

/** Until the host saves a price list, every night costs the listing's price. */
const PLAIN_TERMS: Terms = {
  weekend_pct: 0,
  min_nights: 1,
  cleaning_fee: 0,
  seasons: [],
  discounts: [],
  closed_dates: [],
};

export async function findPlace(ctx: Context, id: string, viewerId?: string): Promise<Listing> {
  const listing = await findListing(ctx, id, viewerId);
  if (listing.deal !== 'short_stay') throw conflict('not_a_stay', NOT_A_STAY);
  return listing;
}

/** Makes all other changes to the listing and its bookings wait until this transaction ends. */
export async function lockPlace(ctx: Context, id: string): Promise<void> {
  await ctx.db.selectFrom('listings').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

export async function calendarOf(ctx: Context, place: Listing): Promise<StayCalendar> {
  const saved = await ctx.db
    .selectFrom('price_lists')
    .select('terms')
    .where('listing_id', '=', place.id)
    .executeTakeFirst();
  const booked = await ctx.db
    .selectFrom('bookings')
    .select(['check_in', 'check_out'])
    .where('listing_id', '=', place.id)
    .where('status', '=', 'confirmed')
    .where('check_out', '>=', sarajevoDay(ctx.now()))
    .orderBy('check_in')
    .execute();
  return {
    price_list: {
      ...PLAIN_TERMS,
      ...saved?.terms,
      listing_id: place.id,
      base_night: place.price_bam,
    },
    booked,
    max_guests: Number(place.attrs.max_guests ?? MOST_GUESTS),
  };
}

export function toError({ code, field, text }: StayRefusal): ApiError {
  return code === 'unavailable' ? conflict(code, text) : invalidField(field, text, code);
}

/** The price of a stay that may be requested; any other is refused with the reason. */
export async function quoteFor(ctx: Context, place: Listing, stay: Stay): Promise<Quote> {
  const calendar = await calendarOf(ctx, place);
  const refusal = stayRefusal(calendar, stay, sarajevoDay(ctx.now()));
  if (refusal) throw toError(refusal);
  return quoteStay(calendar.price_list, stay);
}

/** Call in a transaction. */
export async function storePriceList(
  ctx: Context,
  hostId: string,
  listing_id: string,
  { base_night, ...fields }: PriceListFields,
): Promise<PriceList> {
  await lockPlace(ctx, listing_id);
  await findPlace(ctx, listing_id, hostId);
  await changePrice(ctx, hostId, listing_id, base_night);
  const terms = { ...fields, closed_dates: [...new Set(fields.closed_dates)].sort() };
  await ctx.db
    .insertInto('price_lists')
    .values({ listing_id, terms })
    .onConflict((clash) => clash.column('listing_id').doUpdateSet({ terms }))
    .execute();
  return { listing_id, base_night, ...terms };
}
