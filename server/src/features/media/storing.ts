import { randomUUID } from 'node:crypto';

import { PHOTO_SIZES, type PhotoSize } from '@kvadrat/core/media';

import type { Context } from '#platform';

export interface FileKind {
  kind: string;
  contentType: string;
  extension: string;
}

export const PHOTO: FileKind = { kind: 'photo', contentType: 'image/jpeg', extension: 'jpg' };

export type Copies = Partial<Record<PhotoSize, Uint8Array>>;

const storageKey = (file: string, size: string): string => `${size}/${file.slice(0, 2)}/${file}`;

export async function storeCopies(
  ctx: Context,
  ownerId: string,
  { kind, contentType, extension }: FileKind,
  copies: Copies,
  blurhash = '',
): Promise<string> {
  const file = `${randomUUID()}.${extension}`;
  // The row comes first, so that the sweep also finds what a failed write leaves behind.
  await ctx.db
    .insertInto('media')
    .values({
      file,
      owner_id: ownerId,
      kind,
      content_type: contentType,
      blurhash,
      idle_since: ctx.now().toISOString(),
    })
    .execute();
  await Promise.all(
    Object.entries(copies).map(([size, bytes]) => ctx.files.put(storageKey(file, size), bytes)),
  );
  return file;
}

/** Keeps bytes that the caller has checked, such as a voice note, and returns the file's name. */
export function storeFile(
  ctx: Context,
  ownerId: string,
  kind: FileKind,
  bytes: Uint8Array,
): Promise<string> {
  return storeCopies(ctx, ownerId, kind, { full: bytes });
}

export function readFile(ctx: Context, file: string, size: PhotoSize = 'full'): Promise<Buffer> {
  return ctx.files.get(storageKey(file, size));
}

export async function removeCopies(ctx: Context, file: string): Promise<void> {
  for (const size of Object.keys(PHOTO_SIZES)) await ctx.files.remove(storageKey(file, size));
}
