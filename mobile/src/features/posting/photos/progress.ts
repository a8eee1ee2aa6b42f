import { onlineManager } from '@tanstack/react-query';

import type { DraftPhoto } from '../drafts/draft';
import { findDraft } from '../drafts/store';
import { allPhotosAdded } from './adding';
import { retryUploads, useTransfers, type Transfer } from './uploads';

export interface Progress {
  total: number;
  uploaded: number;
  failed: number;
  refused: number;
  /** Of all the photos together, from 0 to 1. */
  share: number;
}

export function progressOf(
  photos: DraftPhoto[],
  transfers: Record<string, Transfer | undefined>,
): Progress {
  const pending = photos.filter(({ url }) => !url).map(({ file = '' }) => transfers[file]);
  const uploaded = photos.length - pending.length;
  const underway = pending.reduce(
    (sum, each) => sum + (each?.state === 'sending' ? each.share : 0),
    0,
  );
  return {
    total: photos.length,
    uploaded,
    failed: pending.filter((each) => each?.state === 'failed').length,
    refused: pending.filter((each) => each?.state === 'refused').length,
    share: (uploaded + underway) / (photos.length || 1),
  };
}

/** Waits until no photo is on its way, and tells whether all arrived. Going offline ends the wait. */
export async function finishUploads(draftId: string): Promise<boolean> {
  await allPhotosAdded();
  retryUploads();
  return new Promise((resolve) => {
    const check = (): void => {
      const photos = findDraft(draftId)?.answers.photos ?? [];
      const { total, uploaded, failed, refused } = progressOf(photos, useTransfers.getState());
      if (uploaded + failed + refused < total && onlineManager.isOnline()) return;
      stops.forEach((stop) => stop());
      resolve(uploaded === total);
    };
    const stops = [useTransfers.subscribe(check), onlineManager.subscribe(check)];
    check();
  });
}
