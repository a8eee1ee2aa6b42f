import { formatNumber } from '@kvadrat/core/local';
import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n';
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
  const language = useLanguage();
  const { deal, price_bam: price, area_m2 } = answers;
  const rentPerM2 = deal === 'rent' && price && area_m2 ? price / area_m2 : null;
  return (
    <>
      <StepCard question={t('askPrice')}>
        <FieldSpot name="price_bam">
          <NumberField
            label={t(deal)}
            unit="KM"
            value={price}
            hint={rentPerM2 ? `${formatNumber(rentPerM2, language)} KM/m²` : undefined}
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
