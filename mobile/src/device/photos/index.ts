import { PHOTO_LONG_EDGE } from '@kvadrat/core/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

async function shrink({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_LONG_EDGE)
    edit.resize({ [width > height ? 'width' : 'height']: PHOTO_LONG_EDGE });
  return (await (await edit.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 }))
    .uri;
}

/** Local addresses of the chosen photos, ready to upload. */
export async function pickPhotos(most: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    selectionLimit: most,
  });
  return Promise.all((assets ?? []).slice(0, most).map(shrink));
}
