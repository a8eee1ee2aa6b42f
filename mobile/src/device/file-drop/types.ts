import type { PickedPhoto } from '../photos/types';

/** Takes files dropped anywhere on the page, and tells whether some are being held over it. */
export type UseFileDrop = (onDrop: (photos: PickedPhoto[]) => void) => boolean;
