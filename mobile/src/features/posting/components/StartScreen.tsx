import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useUser } from '@/auth';
import { EmptyState, ErrorState, Skeleton } from '@/ui';

import { openEdit } from '../drafts/editing';
import { openNew } from '../drafts/opening';
import { useStrings } from '../strings';
import { stepHref } from '../useStepNavigation';
import { Doorway } from './Doorway';

/** Makes the draft, and moves on to an address that names it, so that a reload finds it again. */
export function StartScreen(): ReactElement {
  const t = useStrings();
  const { edit, prefill } = useLocalSearchParams<{ edit?: string; prefill?: string }>();
  const userId = useUser()?.id;
  const { mutate, data, error } = useMutation({
    mutationFn: async () => (edit ? openEdit(edit) : openNew(prefill)),
  });
  const open = useCallback(() => {
    if (userId)
      mutate(undefined, {
        onSuccess: (draft) => draft && router.replace(stepHref(draft.id, draft.step)),
      });
  }, [userId, mutate]);
  useFocusEffect(open);

  return (
    <Doorway isEdit={Boolean(edit)}>
      {error && <ErrorState error={error} onRetry={open} />}
      {data === null && <EmptyState icon="lock-closed-outline" title={t('notYours')} />}
      {!error && data !== null && <Skeleton className="h-64" />}
    </Doorway>
  );
}
