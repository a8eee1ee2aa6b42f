import { PHOTO_LONG_EDGE } from '@kvadrat/core/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import {
  AS_JPEG,
  JPEG_QUALITY,
  type PickedPhoto,
  type PickPhotos,
  type PreparePhoto,
} from './types';

export type { PhotoSource, PickedPhoto, PreparedPhoto } from './types';

function photosOf({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? AS_JPEG.name,
    bytes: fileSize ?? 0,
  }));
}

export const pickPhotos: PickPhotos = async (source, most) => {
  if (source === 'camera')
    return (await requestCameraPermissionsAsync()).granted
      ? photosOf(await launchCameraAsync())
      : 'denied';
  // The system's own picker hands over only what is chosen, and so needs no permission.
  return photosOf(
    await launchImageLibraryAsync({
      allowsMultipleSelection: most > 1,
      orderedSelection: true,
      selectionLimit: most,
    }),
  );
};

/** What was chosen while Android had the app killed behind the picker. */
export async function interruptedPick(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? photosOf(result) : [];
}

export const preparePhoto: PreparePhoto = async ({ uri }, { turn } = {}) => {
  const edit = ImageManipulator.manipulate(uri);
  const whole = await edit.renderAsync();
  if (Math.max(whole.width, whole.height) > PHOTO_LONG_EDGE)
    edit.resize({ [whole.width > whole.height ? 'width' : 'height']: PHOTO_LONG_EDGE });
  if (turn) edit.rotate(90);
  const image = await edit.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Thirty bitmaps would fill the memory long before the garbage collector came.
  for (const held of [whole, image, edit]) held.release();
  return { ...AS_JPEG, uri: saved.uri };
};
