import { randomUUID } from 'node:crypto';

import { PHOTO_SIZES, type PhotoSize } from '@kvadrat/core/media';
import sharp from 'sharp';

import { invalidField, type Context } from '#platform';

export const storageKey = (file: string, size: PhotoSize): string =>
  `${size}/${file.slice(0, 2)}/${file}`;

/** Writes a photo in every size, upright and without metadata, and returns its file name. */
export async function writePhoto(ctx: Context, bytes: Buffer): Promise<string> {
  const file = `${randomUUID()}.jpg`;
  for (const [size, edge] of Object.entries(PHOTO_SIZES)) {
    const copy = await sharp(bytes)
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer()
      .catch(() => {
        throw invalidField('file', {
          bs: 'Ova datoteka nije fotografija.',
          en: 'This file is not a photo.',
        });
      });
    await ctx.files.put(storageKey(file, size as PhotoSize), copy);
  }
  return file;
}

export async function recordPhoto(ctx: Context, ownerId: string, file: string): Promise<void> {
  await ctx.db.insertInto('media').values({ file, owner_id: ownerId }).execute();
}
