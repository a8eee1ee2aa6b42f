import { z } from 'zod';

import { id, text } from '../api';
import { area, deal, factFields, price, propertyType } from '../catalogue';
import { latitude, longitude } from '../geo';
import { mediaUrl } from '../media';
import { photoList, photoRooms } from './photos';

export const TITLE_MOST = 120;
export const DESCRIPTION_MOST = 5000;

/** All that a seller says about a property. Rules that span fields are in `listingConflicts`. */
export const listingFields = z.object({
  deal,
  type: propertyType,
  lat: latitude,
  lng: longitude,
  location_id: id.optional(),
  /** Shows the pin itself to the public, in place of an area around it. */
  exact_location: z.boolean().optional(),
  area_m2: area,
  ...factFields,
  photos: photoList(mediaUrl),
  photo_rooms: photoRooms.optional(),
  title: text(TITLE_MOST).optional(),
  description: text(DESCRIPTION_MOST).optional(),
  price_bam: price,
  /** The seller was asked about a likely slip and kept the price, so averages leave it out. */
  price_unusual: z.boolean().optional(),
});
export type ListingFields = z.infer<typeof listingFields>;

export const newListing = listingFields.extend({
  /** Becomes the listing's id, so that a draft makes one listing however often it is published. */
  draft_id: id.optional(),
  status: z.literal('active').optional(),
});
export type NewListing = z.infer<typeof newListing>;

/** An absent field stays as it is, and a fact set to null is forgotten. `attrs` changes key by key. */
export const listingChanges = listingFields.partial().extend({
  status: z.enum(['draft', 'active', 'archived']).optional(),
  /** The version that was edited. If the listing has changed since, the reply is a conflict. */
  version: z.number().int().optional(),
});
export type ListingChanges = z.infer<typeof listingChanges>;
