import { formatDay, formatDecimals, NO_BREAK } from '@kvadrat/core/local';
import { monthlyPayment, type LoanRate, type LoanTerms } from '@kvadrat/core/market';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Badge, Card, Text } from '@/ui';

import { useStrings } from '../strings';
import { useWording } from '../useWording';

export function BankCard({ rate, terms }: { rate: LoanRate; terms?: LoanTerms }): ReactElement {
  const t = useStrings();
  const say = useWording();
  const language = useLanguage();
  const isTooLong = terms !== undefined && terms.years > rate.max_years;
  const columns = [
    [t('nominal_pct'), say.rate(rate.nominal_pct)],
    [t('effective_pct'), say.rate(rate.effective_pct)],
    [t('max_years'), `${rate.max_years} ${t('yearsUnit')}`],
  ];
  return (
    <Card role="group" aria-label={rate.bank} className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="strong" className="shrink">
          {rate.bank}
        </Text>
        {rate.is_sample && <Badge tone="caution" label={t('sampleBadge')} />}
      </View>
      {terms && (
        <Text variant="title" colour={isTooLong ? 'ink-faint' : 'ink'}>
          {`${formatDecimals(monthlyPayment(terms, rate.nominal_pct), language, 2)}${NO_BREAK}KM `}
          <Text variant="small" colour="ink-soft">
            {t('perMonth')}
          </Text>
        </Text>
      )}
      {isTooLong && <Badge tone="brand" icon="alert-circle-outline" label={t('tooLong')} />}
      <View className="flex-row flex-wrap justify-between gap-2">
        {columns.map(([label, value]) => (
          <View key={label}>
            <Text variant="caption" colour="ink-soft">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" colour="ink-faint">
        {t('updated', { day: formatDay(rate.updated_at, language) })}
      </Text>
    </Card>
  );
}
