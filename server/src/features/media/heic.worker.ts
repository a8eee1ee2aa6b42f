import { parentPort, workerData } from 'node:worker_threads';

import { PHOTO_MOST_PIXELS } from '@kvadrat/core/media';
import decode from 'heic-decode';

export interface DecodedHeic {
  width: number;
  height: number;
  /** Absent when the picture has too many pixels to decode. */
  rgba?: Uint8ClampedArray;
}

const [image] = await decode.all({ buffer: workerData as Uint8Array });
if (!image) throw new Error('The file holds no picture.');
// The published types leave out the size, which is known before decoding.
const { width, height } = image as typeof image & DecodedHeic;
const rgba = width * height <= PHOTO_MOST_PIXELS ? (await image.decode()).data : undefined;
parentPort?.postMessage(
  { width, height, rgba } satisfies DecodedHeic,
  rgba ? [rgba.buffer as ArrayBuffer] : [],
);
