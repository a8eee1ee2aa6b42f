import { once } from 'node:events';

import { PHOTO_LONG_EDGE, PHOTO_MOST_PIXELS } from '@kvadrat/core/media';
import sharp, { type Sharp } from 'sharp';

import { ApiError, invalidField, startWorker } from '#platform';

import type { DecodedHeic } from './heic.worker';

const HEIC_MOST_MS = 60_000;

// Each format by its first twelve bytes in hex. Nothing else reaches a decoder.
const JPEG_PNG_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const HEIC = /^.{8}66747970(68656963|68656978|6d696631)/;

const MEGAPIXELS = PHOTO_MOST_PIXELS / 1e6;
const TOO_MANY_PIXELS = {
  bs: `Fotografija može imati najviše ${MEGAPIXELS} megapiksela.`,
  en: `A photo can have at most ${MEGAPIXELS} megapixels.`,
};
const NOT_A_PHOTO = {
  bs: 'Ova datoteka nije fotografija u formatu JPEG, PNG, WebP ili HEIC.',
  en: 'This file is not a JPEG, PNG, WebP or HEIC photo.',
};
const DAMAGED = {
  bs: 'Fotografija je oštećena i ne može se otvoriti.',
  en: 'The photo is damaged and cannot be opened.',
};

const tooManyPixels = (): ApiError => invalidField('file', TOO_MANY_PIXELS, 'too_many_pixels');

async function openHeic(bytes: Buffer): Promise<Sharp> {
  // The decoder prints its complaints, which must stay out of the server's log.
  const worker = startWorker('heic', { workerData: bytes, stdout: true, stderr: true });
  try {
    const signal = AbortSignal.timeout(HEIC_MOST_MS);
    const [{ width, height, rgba }] = (await once(worker, 'message', { signal })) as [DecodedHeic];
    if (!rgba) throw tooManyPixels();
    return sharp(rgba, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

async function open(bytes: Buffer): Promise<Sharp> {
  const start = bytes.toString('hex', 0, 12);
  if (HEIC.test(start)) return openHeic(bytes);
  if (!JPEG_PNG_WEBP.test(start)) throw invalidField('file', NOT_A_PHOTO, 'not_a_photo');

  // Many phones write JPEGs that draw warnings and yet are whole.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata();
  if (width * height > PHOTO_MOST_PIXELS) throw tooManyPixels();
  return image;
}

export interface Pixels {
  data: Buffer;
  info: { width: number; height: number; channels: 1 | 2 | 3 | 4 };
}

/** The upright picture at no more than the largest stored size. Bare pixels carry no metadata. */
export async function decodePhoto(bytes: Buffer): Promise<Pixels> {
  try {
    // Converting a phone's colour profile costs more than all the rest, so it waits until after shrinking.
    const shrunk = await (
      await open(bytes)
    )
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .keepIccProfile()
      .tiff({ compression: 'none', predictor: 'none' })
      .toBuffer();
    const { data, info } = await sharp(shrunk)
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, info: { width: info.width, height: info.height, channels: info.channels } };
  } catch (error) {
    throw error instanceof ApiError ? error : invalidField('file', DAMAGED, 'damaged_photo');
  }
}
