import { randomUUID } from 'expo-crypto';

import { absoluteUrl } from '@/api';
import { keptFiles } from '@/device/kept-files';
import { preparePhoto } from '@/device/photos';

import type { DraftPhoto } from '../drafts/draft';
import { answer, findDraft } from '../drafts/store';

// iOS takes a file without an extension for a PNG of the app's own. Decoders go by the bytes.
export const newFileName = (): string => `${randomUUID()}.jpg`;

export function changePhoto(draftId: string, id: string, changes: Partial<DraftPhoto>): void {
  answer(draftId, ({ photos }) => ({
    photos: photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
  }));
}

export function removePhoto(draftId: string, id: string): void {
  answer(draftId, ({ photos }) => ({ photos: photos.filter((photo) => photo.id !== id) }));
}

export function movePhoto(draftId: string, id: string, to: number): void {
  answer(draftId, ({ photos }) => {
    const others = photos.filter((photo) => photo.id !== id);
    others.splice(Math.max(to, 0), 0, ...photos.filter((photo) => photo.id === id));
    return { photos: others };
  });
}

/** False once the photo was removed or turned, which makes work on its earlier file worthless. */
export function isCurrent(draftId: string, { id, file }: DraftPhoto): boolean {
  return (
    findDraft(draftId)?.answers.photos.some((photo) => photo.id === id && photo.file === file) ??
    false
  );
}

export async function sourceOf({ file, url }: DraftPhoto): Promise<string> {
  const uri = (file && (await keptFiles.uriOf(file))) ?? (url && absoluteUrl(url));
  if (!uri) throw new Error('The file of a photo is gone');
  return uri;
}

/** Replaces a photo's file with one that is ready to upload. */
export async function rework(
  draftId: string,
  photo: DraftPhoto,
  options?: { turn: boolean },
): Promise<void> {
  const { uri, isUnread } = await preparePhoto({ uri: await sourceOf(photo) }, options);
  if (isUnread && photo.url) throw new Error('An uploaded photo could not be read back');
  if (isUnread) return changePhoto(draftId, photo.id, { form: 'unread' });
  const file = newFileName();
  await keptFiles.keep(file, uri);
  if (!isCurrent(draftId, photo)) return keptFiles.drop(file);
  changePhoto(draftId, photo.id, { file, form: 'prepared', url: undefined, blurhash: undefined });
}
