import { z } from 'zod';

import { saying } from '../api';
import type { Localized } from '../local';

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

export const PHOTO_ROOM_LABELS = {
  living_room: { bs: 'Dnevni boravak', en: 'Living room' },
  kitchen: { bs: 'Kuhinja', en: 'Kitchen' },
  dining_room: { bs: 'Trpezarija', en: 'Dining room' },
  bedroom: { bs: 'Spavaća soba', en: 'Bedroom' },
  bathroom: { bs: 'Kupatilo', en: 'Bathroom' },
  hallway: { bs: 'Hodnik', en: 'Hallway' },
  balcony: { bs: 'Balkon', en: 'Balcony' },
  view: { bs: 'Pogled', en: 'View' },
  exterior: { bs: 'Objekat izvana', en: 'Exterior' },
  yard: { bs: 'Dvorište', en: 'Yard' },
  garage: { bs: 'Garaža', en: 'Garage' },
  floor_plan: { bs: 'Tlocrt', en: 'Floor plan' },
} satisfies Record<string, Localized>;
export type PhotoRoom = keyof typeof PHOTO_ROOM_LABELS;
export const PHOTO_ROOMS = Object.keys(PHOTO_ROOM_LABELS) as PhotoRoom[];
export const photoRoom = z.enum(PHOTO_ROOMS);

/** The room of each photo, in the order of `photos`. */
export const photoRooms = z.array(photoRoom.nullable()).max(MOST_PHOTOS);
