import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';

import { useUser } from '@/auth';
import { EmptyState, Loaded } from '@/ui';

import { STEPS, type Draft, type Step } from '../drafts/draft';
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

/** A step that lies under another keeps the draft as it last saw it, and is not redrawn at each keystroke. */
function useDraftWhileShown(id: string): Draft | undefined {
  const isFocused = useIsFocused();
  const latest = useDrafts((drafts) => drafts[id]);
  const [shown, setShown] = useState(latest);
  if (isFocused && shown !== latest) setShown(latest);
  return shown;
}

const StepPage = memo(function StepPage({
  draft,
  step,
}: {
  draft: Draft;
  step: Step;
}): ReactElement {
  return step === 'preview' ? (
    <PreviewPage draft={draft} />
  ) : (
    <QuestionPage draft={draft} step={step} />
  );
});

export function StepScreen(): ReactElement {
  const params = useLocalSearchParams<{ step: string; draft?: string }>();
  const user = useUser();
  const draft = useDraftWhileShown(params.draft ?? '');
  if (!user || !draft || draft.isDiscarded)
    return (
      <Doorway>
        <MissingDraft />
      </Doorway>
    );
  return <StepPage draft={draft} step={STEPS.find((each) => each === params.step) ?? draft.step} />;
}
