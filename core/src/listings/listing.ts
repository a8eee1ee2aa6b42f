import { z } from 'zod';

import { id, moment, saying, text } from '../api';
import { area, deal, factFields, price, propertyType, splitFactsShape } from '../catalogue';
import { latitude, longitude } from '../geo';
import { mediaUrl } from '../media';
import { place } from '../places';

export const MOST_PHOTOS = 30;

export function photoList<Photo extends z.ZodType>(photo: Photo): z.ZodArray<Photo> {
  return z
    .array(photo)
    .max(MOST_PHOTOS)
    .refine(
      (photos) => photos.length > 0,
      saying({ bs: 'Dodajte barem jednu fotografiju.', en: 'Add at least one photo.' }),
    );
}

export const newListing = z.object({
  deal,
  type: propertyType,
  lat: latitude,
  lng: longitude,
  location_id: id.optional(),
  area_m2: area,
  ...factFields,
  photos: photoList(mediaUrl),
  title: text(120).default(''),
  description: text(5000).default(''),
  price_bam: price,
  status: z.literal('active').default('active'),
});
export type NewListing = z.infer<typeof newListing>;

export const listing = z.object({
  id,
  owner_id: id,
  deal,
  type: propertyType,
  location_id: id,
  place,
  lat: z.number(),
  lng: z.number(),
  area_m2: z.number(),
  ...splitFactsShape,
  title: z.string(),
  description: z.string(),
  price_bam: z.number(),
  status: z.enum(['draft', 'active', 'sold', 'archived']),
  sold_price_bam: z.number().nullable(),
  photos: z.array(z.string()),
  is_sample: z.boolean(),
  version: z.number(),
  created_at: moment,
  updated_at: moment,
});
export type Listing = z.infer<typeof listing>;
