import {
  describeMunicipality,
  explainShortage,
  formatPerM2,
  type UnestimatedValuation,
} from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { Card, Row, RowGroup, Section, Text } from '@/ui';

import { useStrings } from '../strings';
import { NearbySales } from './NearbySales';

/** No estimate, but what is known of the surroundings. */
export function Shortage({ valuation }: { valuation: UnestimatedValuation }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { comparable_count, municipality, nearest_sales, inputs } = valuation;
  return (
    <>
      <Card className="gap-1 p-4">
        <Text role="heading" variant="title">
          {t('notEnough')}
        </Text>
        <Text colour="ink-soft">{explainShortage(comparable_count, language)}</Text>
      </Card>
      {municipality && (
        <RowGroup>
          <Row
            label={describeMunicipality(municipality, language)}
            detail={t('contextOnly')}
            value={formatPerM2(municipality.per_m2, language)}
          />
        </RowGroup>
      )}
      {nearest_sales.length > 0 && (
        <Section title={t('nearest')}>
          <Text variant="small" colour="ink-soft">
            {t('contextOnly')}
          </Text>
          <NearbySales centre={inputs} sales={nearest_sales} />
        </Section>
      )}
    </>
  );
}
