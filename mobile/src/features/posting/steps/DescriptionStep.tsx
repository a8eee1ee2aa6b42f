import { DESCRIPTION_MOST, TITLE_MOST } from '@kvadrat/core/listings';
import { useState, type ReactElement } from 'react';

import { usePlaceOf } from '@/features/places';
import { useLanguage } from '@/i18n';
import { Button, Field } from '@/ui';
import { FieldSpot } from '@/ui/FieldSpot';

import type { Answers } from '../drafts/draft';
import { textsOf } from '../drafts/fields';
import { useStrings } from '../strings';
import { StepCard, type StepProps } from './StepCard';

export function DescriptionStep({
  draft: { answers },
  errors,
  onAnswer,
  onLeave,
}: StepProps): ReactElement {
  const t = useStrings();
  const { title, description } = textsOf(
    answers,
    usePlaceOf(answers.pin, answers.location_id),
    useLanguage(),
  );
  const [replaced, setReplaced] = useState<Partial<Answers> | null>(null);
  const isOwn = answers.title !== null || answers.description !== null;
  const suggestAgain = (): void => {
    setReplaced({ title: answers.title, description: answers.description });
    onAnswer({ title: null, description: null });
  };
  return (
    <StepCard question={t('askText')} advice={t('textAdvice')}>
      <FieldSpot name="title">
        <Field
          label={t('title')}
          value={title}
          hint={`${title.length} / ${TITLE_MOST}`}
          error={errors.title}
          onChangeText={(typed) => onAnswer({ title: typed })}
          onBlur={() => onLeave('title')}
        />
      </FieldSpot>
      <FieldSpot name="description">
        <Field
          multiline
          style={{ minHeight: 240 }}
          label={t('description')}
          value={description}
          hint={`${description.length} / ${DESCRIPTION_MOST}`}
          error={errors.description}
          onChangeText={(typed) => onAnswer({ description: typed })}
          onBlur={() => onLeave('description')}
        />
      </FieldSpot>
      {isOwn && (
        <Button
          look="quiet"
          icon="sparkles-outline"
          label={t('suggestAgain')}
          onPress={suggestAgain}
        />
      )}
      {!isOwn && replaced && (
        <Button
          look="quiet"
          icon="arrow-undo-outline"
          label={t('undoSuggestion')}
          onPress={() => onAnswer(replaced)}
        />
      )}
    </StepCard>
  );
}
