import type { ReactElement } from 'react';

import { NumberField } from '@/ui';
import { FieldSpot } from '@/ui/FieldSpot';

import { AskingPrice } from '../components/AskingPrice';
import { useStrings } from '../strings';
import { StepCard, type StepProps } from './StepCard';

export function PriceStep({
  draft: { answers },
  errors,
  onAnswer,
  onLeave,
  onSubmit,
}: StepProps): ReactElement {
  const t = useStrings();
  return (
    <>
      <StepCard question={t('askPrice')}>
        <FieldSpot name="price_bam">
          <NumberField
            label={t(answers.deal)}
            unit="KM"
            value={answers.price_bam}
            error={errors.price_bam}
            onChange={(price_bam) => onAnswer({ price_bam })}
            onBlur={() => onLeave('price_bam')}
            onSubmitEditing={onSubmit}
          />
        </FieldSpot>
      </StepCard>
      <AskingPrice answers={answers} />
    </>
  );
}
