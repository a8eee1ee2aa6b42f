import { AREA_RADIUS_M } from '@kvadrat/core/listings';
import type { ReactElement } from 'react';

import { PinPicker } from '@/features/places';
import { Card, SwitchRow, Text } from '@/ui';
import { FieldSpot } from '@/ui/FieldSpot';

import { useStrings } from '../strings';
import { StepCard, type StepProps } from './StepCard';

export function LocationStep({ draft: { answers }, errors, onAnswer }: StepProps): ReactElement {
  const t = useStrings();
  return (
    <>
      <StepCard question={t('askLocation')}>
        <FieldSpot name="pin">
          <PinPicker
            pin={answers.pin}
            placeId={answers.location_id}
            error={errors.pin}
            onChange={(pin) => onAnswer({ pin, location_id: null })}
            onCorrectPlace={({ id }) => onAnswer({ location_id: id })}
          />
        </FieldSpot>
      </StepCard>
      <Card className="pb-3">
        <SwitchRow
          label={t('showExact')}
          isOn={answers.exact_location}
          onChange={(exact_location) => onAnswer({ exact_location })}
        />
        <Text variant="small" colour="ink-soft" className="px-4">
          {t(answers.exact_location ? 'seenExactly' : 'seenRoughly', { metres: AREA_RADIUS_M })}
        </Text>
      </Card>
    </>
  );
}
