import { formatEuros, formatKm } from '@kvadrat/core/local';
import { formatPerM2, type EstimatedValuation } from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Card, Text } from '@/ui';

import { useStrings } from '../strings';
import { ConfidenceBadge } from './ConfidenceBadge';
import { ConfidenceReason } from './ConfidenceReason';
import { RangeBar } from './RangeBar';

export function EstimateCard({ valuation }: { valuation: EstimatedValuation }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  return (
    <Card className="gap-3 p-4">
      <View accessible>
        <Text variant="small" colour="ink-soft">
          {t('estimatedValue')}
        </Text>
        <Text variant="display">{formatKm(valuation.total, language)}</Text>
        <Text colour="ink-soft">{`${formatEuros(valuation.total, language)} · ${formatPerM2(valuation.per_m2, language)}`}</Text>
      </View>
      <RangeBar valuation={valuation} />
      <ConfidenceBadge confidence={valuation.confidence} />
      <ConfidenceReason estimate={valuation} />
    </Card>
  );
}
