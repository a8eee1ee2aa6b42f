import { PHOTO_SIZES, type UploadedPhoto } from '@kvadrat/core/media';
import { encode } from 'blurhash';
import sharp, { type Sharp } from 'sharp';

import { hashOf, type Context } from '#platform';

import { decodePhoto, type Pixels } from './decoding';
import { PHOTO, storeCopies, type Copies } from './storing';

const BLUR_EDGE = 24;

type PhotoFacts = Omit<UploadedPhoto, 'url'>;
export type StoredPhoto = PhotoFacts & { file: string };

// Node has four threads for pictures, files and compression together, so photos may take only two.
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = Promise.resolve(lanes.shift()).then(work);
  lanes.push(result.catch(() => undefined));
  return result;
}

function within({ data, info }: Pixels, edge: number): Sharp {
  return sharp(data, { raw: info }).resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

async function blurhashOf(jpeg: Buffer): Promise<string> {
  const tiny = sharp(jpeg).resize(BLUR_EDGE, BLUR_EDGE, { fit: 'fill' }).ensureAlpha();
  return encode(new Uint8ClampedArray(await tiny.raw().toBuffer()), BLUR_EDGE, BLUR_EDGE, 4, 3);
}

async function render(bytes: Buffer): Promise<PhotoFacts & { copies: Copies }> {
  const pixels = await decodePhoto(bytes);
  const [full, medium, small] = await Promise.all([
    within(pixels, PHOTO_SIZES.full).jpeg().toBuffer(),
    within(pixels, PHOTO_SIZES.medium).jpeg().toBuffer(),
    within(pixels, PHOTO_SIZES.small).jpeg().toBuffer(),
  ]);
  return {
    copies: { full, medium, small },
    width: pixels.info.width,
    height: pixels.info.height,
    blurhash: await blurhashOf(small),
    fingerprint: hashOf(small),
  };
}

/** Keeps a photo in every size, upright and without metadata. Anything else is refused. */
export async function storePhoto(
  ctx: Context,
  ownerId: string,
  bytes: Buffer,
): Promise<StoredPhoto> {
  const { copies, ...facts } = await inTurn(() => render(bytes));
  return { ...facts, file: await storeCopies(ctx, ownerId, PHOTO, copies, facts.blurhash) };
}
