import type { LocalFile } from '../form-file/types';

export type PhotoSource = 'library' | 'camera';

/** A picture as it was chosen, at its full size. */
export interface PickedPhoto {
  uri: string;
  name: string;
  bytes: number;
}

export interface PreparedPhoto extends LocalFile {
  /** A browser cannot read HEIC, so such a file goes to the server as it is. */
  isUnread?: boolean;
}

/** Empty when the picker was closed. A browser may return more than `most`. */
export type PickPhotos = (source: PhotoSource, most: number) => Promise<PickedPhoto[] | 'denied'>;

/** An upright JPEG of at most 2048 px, ready to upload; if asked, turned a quarter to the right. */
export type PreparePhoto = (
  photo: { uri: string },
  options?: { turn?: boolean },
) => Promise<PreparedPhoto>;

export const JPEG_QUALITY = 0.8;
export const AS_JPEG = { name: 'photo.jpg', type: 'image/jpeg' };
