import { PHOTO_LONG_EDGE } from '@kvadrat/core/media';

import {
  AS_JPEG,
  JPEG_QUALITY,
  type PickedPhoto,
  type PickPhotos,
  type PreparePhoto,
} from './types';
import { photosOf } from './web-files';

// Expo's picker would drop the whole choice over one file of a type that the browser does not know.
export const pickPhotos: PickPhotos = (source, most) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, {
      type: 'file',
      accept: 'image/*,.heic,.heif',
      multiple: most > 1,
      hidden: true,
    });
    if (source === 'camera') input.capture = 'environment';
    input.onchange = input.oncancel = () => {
      resolve(photosOf(input.files));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const interruptedPick = async (): Promise<PickedPhoto[]> => [];

export const preparePhoto: PreparePhoto = async ({ uri }, { turn } = {}) => {
  const original = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(original).catch(() => null);
  if (!bitmap) return { uri, name: 'photo', type: original.type, isUnread: true };

  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [
    Math.round(bitmap.width * scale) || 1,
    Math.round(bitmap.height * scale) || 1,
  ];
  const canvas = turn ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const brush = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  if (turn) brush.setTransform(0, 1, -1, 0, height, 0);
  // JPEG has no transparency, and a floor plan's clear ground would come out black.
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, width, height);
  brush.imageSmoothingQuality = 'high';
  brush.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: AS_JPEG.type, quality: JPEG_QUALITY });
  return { ...AS_JPEG, uri: URL.createObjectURL(jpeg) };
};
