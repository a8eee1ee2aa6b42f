import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { refreshListings } from '@/features/listings';
import { showToast } from '@/ui';

interface Change {
  send: () => Promise<unknown>;
  /** Said once it has worked. */
  done: string;
}

/** Sends an owner's change. A refusal refreshes the screens too, since it often means that they are stale. */
export function useListingChange(onDone?: () => void): UseMutationResult<unknown, Error, Change> {
  return useMutation({
    mutationFn: ({ send }: Change) => send(),
    onSuccess(_, { done }) {
      onDone?.();
      showToast(done);
    },
    onSettled: () => void refreshListings(),
  });
}
