import { attributesFor, type FactValue } from '@kvadrat/core/catalogue';
import type { ReactElement } from 'react';

import { AreaField, FactField, FactGroups } from '@/features/facts';
import { Section } from '@/ui';
import { FieldSpot } from '@/ui/FieldSpot';

import { useStrings } from '../strings';
import { StepCard, type StepProps } from './StepCard';

export function FactsStep({ draft, errors, onAnswer, onLeave }: StepProps): ReactElement {
  const t = useStrings();
  const { type, deal, area_m2, facts } = draft.answers;
  const setFact = (key: string, value: FactValue | null): void =>
    onAnswer((now) => ({ facts: { ...now.facts, [key]: value } }));
  return (
    <>
      <StepCard question={t('askFacts')} advice={t('onlyArea')}>
        <FieldSpot name="area_m2">
          <AreaField
            type={type}
            value={area_m2}
            error={errors.area_m2}
            onChange={(typed) => onAnswer({ area_m2: typed })}
            onBlur={() => onLeave('area_m2')}
          />
        </FieldSpot>
        {attributesFor(type, deal)
          .filter(({ group }) => group === 'essentials')
          .map((attribute) => (
            <FieldSpot key={attribute.key} name={attribute.key}>
              <FactField
                attribute={attribute}
                type={type}
                value={facts[attribute.key]}
                error={errors[attribute.key]}
                onChange={(value) => setFact(attribute.key, value)}
                onBlur={() => onLeave(attribute.key)}
              />
            </FieldSpot>
          ))}
      </StepCard>
      <Section title={t('moreFacts')}>
        <FactGroups
          type={type}
          deal={deal}
          facts={facts}
          errors={errors}
          onChange={setFact}
          onBlur={onLeave}
        />
      </Section>
    </>
  );
}
