import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useUser } from '@/auth';
import { EmptyState, Loaded } from '@/ui';

import { STEPS } from '../drafts/draft';
import { useDrafts } from '../drafts/store';
import { useBackgroundWork } from '../drafts/useBackgroundWork';
import { useStrings } from '../strings';
import { Doorway } from './Doorway';
import { PreviewPage } from './PreviewPage';
import { QuestionPage } from './QuestionPage';

/** A draft that was begun on another device is here after a sync. */
function MissingDraft(): ReactElement {
  const t = useStrings();
  const sync = useBackgroundWork();
  return (
    <Loaded query={{ ...sync, data: sync.isFetching ? undefined : sync.data }}>
      {() => (
        <EmptyState
          icon="document-outline"
          title={t('draftGone')}
          hint={t('draftGoneHint')}
          action={{ label: t('myListings'), onPress: () => router.replace('/my-listings') }}
        />
      )}
    </Loaded>
  );
}

export function StepScreen(): ReactElement {
  const params = useLocalSearchParams<{ step: string; draft?: string }>();
  const user = useUser();
  const draft = useDrafts((drafts) => drafts[params.draft ?? '']);
  if (!user || !draft || draft.isDiscarded)
    return (
      <Doorway>
        <MissingDraft />
      </Doorway>
    );
  const step = STEPS.find((each) => each === params.step) ?? draft.step;
  return step === 'preview' ? (
    <PreviewPage draft={draft} />
  ) : (
    <QuestionPage draft={draft} step={step} />
  );
}
