import { uploadMedia } from '@kvadrat/core/media';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { call, failureMessage, RequestFailure } from '@/api';
import { sessionToken } from '@/auth';

import type { DraftPhoto } from '../drafts/draft';
import { allDrafts } from '../drafts/store';
import { changePhoto, isCurrent, rework, sourceOf } from './arranging';

const UPLOADS_AT_ONCE = 3;
const RETRY_AFTER_MS = [500, 2000];
// On a weak line the system can take a whole photo into its buffer, and then report nothing for long.
const PATIENCE_MS = 60_000;
const REFUSALS = [400, 413, 415, 422];

export type Transfer =
  | { state: 'preparing' }
  | { state: 'sending'; share: number }
  /** `refused` is the file's own fault, so that trying again would not help. */
  | { state: 'failed' | 'refused'; message: string };

/** What is happening to each kept file, by its name. A file that waits its turn has no entry. */
export const useTransfers = create<Record<string, Transfer | undefined>>(() => ({}));

type Waiting = DraftPhoto & { draftId: string; file: string };

const report = (file: string, transfer?: Transfer): void =>
  useTransfers.setState({ [file]: transfer });

const countOf = (state: Transfer['state']): number =>
  Object.values(useTransfers.getState()).filter((transfer) => transfer?.state === state).length;

const isRefusal = (error: unknown): boolean =>
  !(error instanceof RequestFailure) || REFUSALS.includes(error.status);

const canSend = (): boolean => onlineManager.isOnline() && sessionToken() !== null;

async function upload(photo: Waiting, failures = 0): Promise<void> {
  try {
    const { url, blurhash } = await call(
      uploadMedia,
      {},
      {
        file: { uri: await sourceOf(photo), name: 'photo.jpg', type: 'image/jpeg' },
        patienceMs: PATIENCE_MS,
        onProgress: (share) => report(photo.file, { state: 'sending', share }),
      },
    );
    const file = photo.form === 'unread' ? undefined : photo.file;
    if (isCurrent(photo.draftId, photo))
      changePhoto(photo.draftId, photo.id, { url, blurhash, file });
  } catch (error) {
    const pauseMs = RETRY_AFTER_MS[failures];
    if (isRefusal(error) || pauseMs === undefined) throw error;
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
    // Offline or signed out, the photo goes back to waiting its turn.
    if (canSend() && isCurrent(photo.draftId, photo)) await upload(photo, failures + 1);
  }
}

async function track(file: string, transfer: Transfer, work: () => Promise<void>): Promise<void> {
  report(file, transfer);
  try {
    await work();
    report(file);
  } catch (error) {
    const message = (error instanceof RequestFailure && error.fields.file) || failureMessage(error);
    report(file, { state: isRefusal(error) ? 'refused' : 'failed', message });
  }
  advancePhotos();
}

/** Starts whatever can start, in the photos' order, so that the cover goes first. */
export function advancePhotos(): void {
  const waiting = allDrafts()
    .sort((a, b) => b.edited_at.localeCompare(a.edited_at))
    .flatMap(({ id: draftId, answers }) => answers.photos.map((photo) => ({ ...photo, draftId })))
    .filter(
      (photo): photo is Waiting =>
        !photo.url && !!photo.file && !useTransfers.getState()[photo.file],
    );

  // One at a time, because a decoded photo takes some 50 MB.
  const original = waiting.find(({ form }) => form === 'original');
  if (original && countOf('preparing') === 0)
    void track(original.file, { state: 'preparing' }, () => rework(original.draftId, original));

  if (!canSend()) return;
  const ready = waiting.filter(({ form }) => form !== 'original');
  for (const photo of ready.slice(0, UPLOADS_AT_ONCE - countOf('sending')))
    void track(photo.file, { state: 'sending', share: 0 }, () => upload(photo));
}

/** Tries one failed upload again, or all of them. */
export function retryUploads(only?: string): void {
  for (const [file, transfer] of Object.entries(useTransfers.getState()))
    if (transfer?.state === 'failed' && (only ?? file) === file) report(file);
  advancePhotos();
}
