import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { sessionToken, useUser } from '@/auth';

import { recoverInterruptedPick } from '../photos/adding';
import { advancePhotos, retryUploads } from '../photos/uploads';
import { useDrafts } from './store';
import { sendChangedDrafts, syncDrafts } from './sync';

const SYNC_AFTER_MS = 800;

let hasStarted = false;

// It outlives the form, so that photos keep going up while the seller looks at something else.
function start(): void {
  hasStarted = true;
  let pause: ReturnType<typeof setTimeout> | undefined;
  const sendSoon = (): void => {
    clearTimeout(pause);
    pause = setTimeout(
      () => sessionToken() && onlineManager.isOnline() && void sendChangedDrafts(),
      SYNC_AFTER_MS,
    );
  };
  useDrafts.subscribe((drafts, before) => {
    advancePhotos();
    const isEdited = Object.values(drafts).some(
      ({ id, edited_at, isDiscarded }) => edited_at !== before[id]?.edited_at || isDiscarded,
    );
    if (isEdited) sendSoon();
  });
  onlineManager.subscribe((isOnline) => {
    if (!isOnline) return;
    retryUploads();
    sendSoon();
  });
  void recoverInterruptedPick();
}

/** Keeps drafts in step with the server and their photos going up. Gives the state of the last full sync. */
export function useBackgroundWork(): UseQueryResult<true> {
  const userId = useUser()?.id;
  useEffect(() => {
    if (!hasStarted) start();
    retryUploads();
  }, [userId]);
  return useQuery({
    queryKey: ['draft-sync', userId],
    queryFn: () => syncDrafts().then(() => true as const),
    enabled: Boolean(userId),
    meta: { isPassing: true },
  });
}
