import { z } from 'zod';

import { id, moment } from '../api';
import { deal, propertyType, splitFactsShape } from '../catalogue';
import { point } from '../geo';
import { place } from '../places';
import { photoRooms } from './photos';

/** Unless `exact_location` is set, the property lies within this distance of the public point. */
export const AREA_RADIUS_M = 300;

/** After this long untouched, the owner is asked whether a listing is still available. */
export const CONFIRM_AFTER_DAYS = 30;

export const listingStatus = z.enum(['active', 'sold', 'archived']);
export type ListingStatus = z.infer<typeof listingStatus>;

export const listing = z.object({
  id,
  owner_id: id,
  deal,
  type: propertyType,
  location_id: id,
  place,
  /** The public point; only a reply that has `own` holds the owner's pin here. */
  lat: z.number(),
  lng: z.number(),
  exact_location: z.boolean(),
  area_m2: z.number(),
  ...splitFactsShape,
  title: z.string(),
  description: z.string(),
  price_bam: z.number(),
  /** The price before the latest change, unless that one was a likely slip. */
  previous_price_bam: z.number().nullable(),
  status: listingStatus,
  sold_price_bam: z.number().nullable(),
  sold_at: moment.nullable(),
  /** The cover comes first. The next two lists are in the same order. */
  photos: z.array(z.string()),
  photo_rooms: photoRooms,
  photo_blurhashes: z.array(z.string()),
  is_sample: z.boolean(),
  version: z.number(),
  /** When it was first published. */
  created_at: moment,
  updated_at: moment,
  /** When the owner last changed it or said that it is still available. */
  confirmed_at: moment,
});
export type Listing = z.infer<typeof listing>;

const seller = z.object({ display_name: z.string(), member_since: moment });

const ownersView = z.object({
  public_point: point,
  views: z.number(),
  favourites: z.number(),
  /** The price looks like a slip, and is left out of averages and models. */
  price_unusual: z.boolean(),
  needs_confirming: z.boolean(),
});

export const listingDetail = listing.extend({ seller, own: ownersView.nullable() });
export type ListingDetail = z.infer<typeof listingDetail>;

export const ownListing = listing.extend({ seller, own: ownersView });
export type OwnListing = z.infer<typeof ownListing>;

export const priceChange = z.object({ price_bam: z.number(), changed_at: moment });
export type PriceChange = z.infer<typeof priceChange>;
