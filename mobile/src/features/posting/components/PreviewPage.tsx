import { LISTING_STEPS, stepOfField, type ListingStep } from '@kvadrat/core/listings';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, RequestFailure, useOnline } from '@/api';
import { refreshListings } from '@/features/listings';
import { usePlaceOf } from '@/features/places';
import { useLanguage } from '@/i18n';
import { Button, Notice, ScrollBody, showToast } from '@/ui';

import type { Draft } from '../drafts/draft';
import { textsOf } from '../drafts/fields';
import { problemsOf } from '../drafts/problems';
import { closeDraft } from '../drafts/sync';
import { useUnconfirmedSlip } from '../pricing';
import { publish, type Outcome } from '../publishing';
import { useStrings } from '../strings';
import { stepHref, useExit, useShowPublished, useStepNavigation } from '../useStepNavigation';
import { ListingPreview } from './ListingPreview';
import { SimilarSheet, StaleSheet } from './PublishSheets';
import { SlipSheet } from './SlipSheet';
import { StepFrame } from './StepFrame';

interface Refusal {
  message: string;
  step?: ListingStep;
}

function refusalOf(error: Error): Refusal {
  const [field] = Object.entries(error instanceof RequestFailure ? error.fields : {});
  return field
    ? { message: field[1], step: stepOfField(field[0]) }
    : { message: failureMessage(error) };
}

/** Why the listing did not go out, with the way to the step that can mend it. */
function Obstacle({
  message,
  step,
  onOpen,
}: Refusal & { onOpen: (step: ListingStep) => void }): ReactElement {
  const t = useStrings();
  return (
    <>
      <Notice tone="brand" text={message} />
      {step && (
        <Button look="quiet" label={t('goTo', { name: t(step) })} onPress={() => onOpen(step)} />
      )}
    </>
  );
}

export function PreviewPage({ draft }: { draft: Draft }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const isOnline = useOnline();
  const navigation = useNavigation();
  const exit = useExit();
  const showPublished = useShowPublished();
  const { back } = useStepNavigation(draft, 'preview');
  const { id, answers, published } = draft;
  const place = usePlaceOf(answers.pin, answers.location_id);
  const slip = useUnconfirmedSlip(answers);
  const [isConfirming, setConfirming] = useState(false);

  const finish = (outcome: Outcome): void => {
    if (outcome.kind !== 'live') return;
    if (published) {
      showToast(t('saved'));
      exit();
    } else showPublished(id);
    closeDraft(id);
    void refreshListings();
  };
  const {
    mutate,
    reset,
    data: outcome,
    error,
    isPending,
  } = useMutation({
    mutationFn: (allowsSimilar: boolean) =>
      publish(draft, {
        texts: textsOf(answers, place, language),
        allowsSimilar,
        isStillWanted: () => navigation.isFocused(),
      }),
    onSuccess: finish,
  });

  const open = (step: ListingStep, detour: 'change' | 'fix' = 'change'): void => {
    reset();
    router.push(stepHref(id, step, detour));
  };
  const submit = (): void => {
    const unfinished = LISTING_STEPS.find(
      (step) => Object.keys(problemsOf(answers, step, language)).length > 0,
    );
    if (unfinished) open(unfinished, 'fix');
    else if (slip) setConfirming(true);
    else mutate(false);
  };

  return (
    <StepFrame
      draft={draft}
      step="preview"
      onBack={back}
      action={
        <Button
          label={t(published ? 'save' : 'publish')}
          disabled={!isOnline}
          isBusy={isPending}
          onPress={submit}
        />
      }
    >
      <ScrollBody>
        <ListingPreview answers={answers} place={place} onOpen={(step) => open(step)} />
      </ScrollBody>
      {(!isOnline || error || outcome?.kind === 'photos_missing') && (
        <View className="px-4 py-2">
          {!isOnline && (
            <Notice tone="caution" icon="cloud-offline-outline" text={t('needsConnection')} />
          )}
          {isOnline && error && (
            <Obstacle {...refusalOf(error)} onOpen={(step) => open(step, 'fix')} />
          )}
          {isOnline && !error && (
            <Obstacle message={t('photosMissing')} step="photos" onOpen={open} />
          )}
        </View>
      )}
      {isConfirming && slip && (
        <SlipSheet
          draft={draft}
          slip={slip}
          onClose={() => setConfirming(false)}
          onKeep={() => mutate(false)}
          onCorrect={() => open('price')}
        />
      )}
      {outcome?.kind === 'similar' && (
        <SimilarSheet listing={outcome.listing} onPublish={() => mutate(true)} onClose={reset} />
      )}
      {outcome?.kind === 'stale' && <StaleSheet draft={draft} onClose={reset} />}
    </StepFrame>
  );
}
