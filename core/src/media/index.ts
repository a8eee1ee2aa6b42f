import { z } from 'zod';

import { defineRoute, queryNumber, text } from '../api';

export const PHOTO_MOST_BYTES = 15 * 1024 * 1024;
export const PHOTO_MOST_PIXELS = 65_000_000;
export const PHOTO_LONG_EDGE = 2048;

/** The long edge of each stored copy of a photo. */
export const PHOTO_SIZES = { small: 480, medium: 1080, full: PHOTO_LONG_EDGE } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const mediaUrl = text(500).min(1);

export function atSize(url: string, size: PhotoSize): string {
  return size === 'full' ? url : `${url}${url.includes('?') ? '&' : '?'}size=${size}`;
}

export const uploadedPhoto = z.object({
  url: z.string(),
  width: z.number(),
  height: z.number(),
  blurhash: z.string(),
  /** Equal for two uploads of the same picture, whatever their names and metadata. */
  fingerprint: z.string(),
});
export type UploadedPhoto = z.infer<typeof uploadedPhoto>;

export const uploadMedia = defineRoute({
  method: 'POST',
  path: '/media',
  summary: 'Store a photo. It is private, behind an expiring address, until something publishes it',
  access: 'member',
  uploadLimit: PHOTO_MOST_BYTES,
  creates: true,
  response: uploadedPhoto,
});

export const getMedia = defineRoute({
  method: 'GET',
  path: '/media/:file',
  summary: 'A stored file',
  access: 'guest',
  rateShare: 10,
  params: z.object({ file: text(100) }),
  query: z.object({
    size: z.enum(['small', 'medium', 'full']).default('full'),
    expires: queryNumber(z.number().int()).optional(),
    signature: text(100).optional(),
  }),
  response: 'file',
});
