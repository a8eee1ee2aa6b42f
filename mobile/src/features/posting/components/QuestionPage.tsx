import type { ListingStep } from '@kvadrat/core/listings';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useLanguage } from '@/i18n';
import { Button } from '@/ui';
import { FormBody, type FieldRequest } from '@/ui/FieldSpot';

import type { Draft } from '../drafts/draft';
import { problemsOf } from '../drafts/problems';
import { answer, findDraft } from '../drafts/store';
import { allPhotosAdded } from '../photos/adding';
import { useUnconfirmedSlip } from '../pricing';
import { DescriptionStep } from '../steps/DescriptionStep';
import { FactsStep } from '../steps/FactsStep';
import { LocationStep } from '../steps/LocationStep';
import { PhotosStep } from '../steps/PhotosStep';
import { PriceStep } from '../steps/PriceStep';
import type { StepProps } from '../steps/StepCard';
import { TypeStep } from '../steps/TypeStep';
import { useStrings } from '../strings';
import { useStepNavigation } from '../useStepNavigation';
import { SlipSheet } from './SlipSheet';
import { StepFrame } from './StepFrame';

const QUESTIONS: Record<ListingStep, ComponentType<StepProps>> = {
  type: TypeStep,
  location: LocationStep,
  facts: FactsStep,
  photos: PhotosStep,
  description: DescriptionStep,
  price: PriceStep,
};

/** One step of the form. A field's problem shows once the field is left, and all of them on Next. */
export function QuestionPage({ draft, step }: { draft: Draft; step: ListingStep }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { detour, back, forward } = useStepNavigation(draft, step);

  const problems = problemsOf(draft.answers, step, language);
  const [leftFields, setLeftFields] = useState<string[]>([]);
  const [request, setRequest] = useState<FieldRequest | null>(
    detour === 'fix' ? { name: Object.keys(problems)[0] } : null,
  );
  const errors = Object.fromEntries(
    Object.entries(problems).filter(([name]) => request || leftFields.includes(name)),
  );

  const slip = useUnconfirmedSlip(step === 'price' ? draft.answers : null);
  const [isConfirming, setConfirming] = useState(false);

  const submit = async (): Promise<void> => {
    Keyboard.dismiss();
    if (step === 'photos') await allPhotosAdded();
    const [name] = Object.keys(problemsOf((findDraft(draft.id) ?? draft).answers, step, language));
    if (name) setRequest({ name });
    else if (slip) setConfirming(true);
    else forward();
  };

  const Question = QUESTIONS[step];
  return (
    <StepFrame
      draft={draft}
      step={step}
      onBack={detour ? undefined : back}
      action={<Button label={t(detour ? 'toPreview' : 'next')} onPress={() => void submit()} />}
    >
      <FormBody request={request}>
        <Question
          draft={draft}
          errors={errors}
          onAnswer={(changes) => answer(draft.id, changes)}
          onLeave={(name) => setLeftFields((names) => [...names, name])}
          onSubmit={() => void submit()}
        />
      </FormBody>
      {isConfirming && slip && (
        <SlipSheet
          draft={draft}
          slip={slip}
          onClose={() => setConfirming(false)}
          onKeep={forward}
        />
      )}
    </StepFrame>
  );
}
