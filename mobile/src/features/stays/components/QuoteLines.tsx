import { formatKm } from '@kvadrat/core/local';
import type { Quote, QuoteLine } from '@kvadrat/core/stays';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Card, Text } from '@/ui';

import { useStrings } from '../strings';

export function QuoteLines({ quote }: { quote: Quote }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  function labelOf(line: QuoteLine): string {
    switch (line.kind) {
      case 'nights':
        return `${t('nights', { count: line.nights })} × ${formatKm(line.rate_bam, language)}`;
      case 'weekend':
        return t('weekendLine', { pct: line.pct, nights: t('nights', { count: line.nights }) });
      case 'discount':
        return t('discountLine', { pct: line.pct });
      case 'cleaning':
        return t('cleaning');
    }
  }
  return (
    <Card className="gap-3 p-4">
      {quote.lines.map((line) => (
        <View key={labelOf(line)} accessible className="flex-row gap-3">
          <Text colour="ink-soft" className="flex-1">
            {labelOf(line)}
          </Text>
          <Text>{formatKm(line.amount_bam, language)}</Text>
        </View>
      ))}
      <View accessible className="flex-row items-center gap-3 border-t border-line pt-3">
        <Text variant="strong" className="flex-1">
          {t('total')}
        </Text>
        <Text variant="title">{formatKm(quote.total_bam, language)}</Text>
      </View>
    </Card>
  );
}
