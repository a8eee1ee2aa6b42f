import {
  previewValuation,
  valuationInput,
  type Valuation,
  type ValuationInput,
} from '@kvadrat/core/valuation';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryOf } from '@/api';
import { useDebounced } from '@/lib';

const TYPING_PAUSE_MS = 300;

/** An estimate that follows a form as it is filled in. Nothing is kept, here or on the server. */
export function useEstimate(subject: ValuationInput | null): UseQueryResult<Valuation> {
  // As text, so that an equal subject in a new object does not start the pause again.
  const typed = JSON.stringify(valuationInput.safeParse(subject).data ?? null);
  const settled = useDebounced(typed, TYPING_PAUSE_MS);
  const isComplete = typed !== 'null' && settled !== 'null';
  return useQuery({
    ...queryOf(previewValuation, {
      body: JSON.parse(isComplete ? settled : 'null') as ValuationInput,
    }),
    enabled: isComplete,
    placeholderData: isComplete ? keepPreviousData : undefined,
    staleTime: 10_000,
    gcTime: 60_000,
    meta: { isPassing: true },
  });
}
