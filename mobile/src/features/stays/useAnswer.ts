import type { Booking, cancelBooking, confirmBooking, declineBooking } from '@kvadrat/core/stays';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { call } from '@/api';
import { showFailure, showToast } from '@/ui';

import { refreshStays } from './refreshing';
import { useStrings } from './strings';

type Answer = typeof confirmBooking | typeof declineBooking | typeof cancelBooking;

/** Moves a booking on. A refusal refreshes too, since it means that the screen was stale. */
export function useAnswer(id: string): UseMutationResult<Booking, Error, Answer> {
  const t = useStrings();
  return useMutation<Booking, Error, Answer>({
    mutationFn: (route) => call(route, { params: { id } }),
    onSuccess: ({ status }) => showToast(t(status)),
    onError: showFailure,
    onSettled: refreshStays,
  });
}
