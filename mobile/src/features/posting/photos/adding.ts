import { MOST_PHOTOS } from '@kvadrat/core/listings';
import { PHOTO_MOST_BYTES } from '@kvadrat/core/media';

import { keptFiles } from '@/device/kept-files';
import { interruptedPick, pickPhotos, type PhotoSource, type PickedPhoto } from '@/device/photos';
import { accountStorage } from '@/storage';

import type { DraftPhoto } from '../drafts/draft';
import { answer, findDraft } from '../drafts/store';
import { newFileName } from './arranging';

const PICKING_FOR_KEY = 'picking-photos-for';

export interface SkippedPhoto {
  name: string;
  reason: 'tooLarge' | 'repeated' | 'overLimit' | 'notKept';
}

const photosOf = (draftId: string): DraftPhoto[] => findDraft(draftId)?.answers.photos ?? [];

async function add(
  draftId: string,
  { uri, bytes }: PickedPhoto,
): Promise<SkippedPhoto['reason'] | null> {
  if (bytes > PHOTO_MOST_BYTES) return 'tooLarge';
  const fingerprint = await keptFiles.fingerprintOf(uri);
  if (photosOf(draftId).some((photo) => photo.fingerprint === fingerprint)) return 'repeated';
  if (photosOf(draftId).length >= MOST_PHOTOS) return 'overLimit';
  // The original is kept first and shrunk later, so that a kill in between loses nothing.
  const id = newFileName();
  await keptFiles.keep(id, uri);
  answer(draftId, ({ photos }) => ({
    photos: [...photos, { id, file: id, form: 'original', fingerprint, room: null }],
  }));
  return null;
}

let lastBatch: Promise<unknown> = Promise.resolve();

/** Adds photos in the order given, after any batch still being added, and tells which were left out. */
export function addPhotos(draftId: string, picked: PickedPhoto[]): Promise<SkippedPhoto[]> {
  const batch = lastBatch.then(async () => {
    const skipped: SkippedPhoto[] = [];
    for (const photo of picked) {
      const reason = await add(draftId, photo).catch(() => 'notKept' as const);
      if (reason) skipped.push({ name: photo.name, reason });
    }
    return skipped;
  });
  lastBatch = batch;
  return batch;
}

export const allPhotosAdded = (): Promise<unknown> => lastBatch;

export async function choosePhotos(
  draftId: string,
  source: PhotoSource,
): Promise<SkippedPhoto[] | 'denied'> {
  accountStorage.set(PICKING_FOR_KEY, draftId);
  const picked = await pickPhotos(source, MOST_PHOTOS - photosOf(draftId).length);
  accountStorage.remove(PICKING_FOR_KEY);
  return picked === 'denied' ? picked : addPhotos(draftId, picked);
}

export async function recoverInterruptedPick(): Promise<void> {
  const draftId = accountStorage.getString(PICKING_FOR_KEY);
  accountStorage.remove(PICKING_FOR_KEY);
  if (draftId && findDraft(draftId)) await addPhotos(draftId, await interruptedPick());
}
