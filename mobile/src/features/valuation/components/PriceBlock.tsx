import { formatDay, formatEuros, formatKm } from '@kvadrat/core/local';
import {
  formatPercent,
  formatPerM2,
  isOldData,
  standingOf,
  totalRange,
  type EstimatedValuation,
  type Valuation,
} from '@kvadrat/core/valuation';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Badge, Card, Skeleton, Text } from '@/ui';

import { useStrings } from '../strings';
import { ConfidenceBadge } from './ConfidenceBadge';
import { RangeBar } from './RangeBar';

interface Props {
  askingPrice: number | null;
  soldPrice?: number | null;
  areaM2?: number;
  valuation?: Valuation;
  isLoading?: boolean;
  /** Closes the card. */
  children?: ReactNode;
}

function Standing({
  price,
  valuation,
}: {
  price: number;
  valuation: EstimatedValuation;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { position, gap_bam, gap_pct } = standingOf(price, totalRange(valuation));
  const pct =
    gap_pct < 0.1
      ? `<${formatPercent(0.1, language)}`
      : formatPercent(gap_pct, language, gap_pct < 10 ? 1 : 0);
  return <Text variant="small">{t(position, { gap: formatKm(gap_bam, language), pct })}</Text>;
}

function Caveats({ valuation }: { valuation: EstimatedValuation }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { confidence, uses_sample_data, register_date, valued_on } = valuation;
  return (
    <View className="flex-row flex-wrap gap-2">
      <ConfidenceBadge confidence={confidence} />
      {register_date && isOldData(register_date, valued_on) ? (
        <Badge
          tone="caution"
          icon="time-outline"
          label={t('oldBadge', { date: formatDay(register_date, language) })}
        />
      ) : null}
      {uses_sample_data && <Badge label={t('sampleBadge')} />}
    </View>
  );
}

/** The seller's price comes first and largest, and never waits for the estimate beside it. */
export function PriceBlock({
  askingPrice,
  soldPrice,
  areaM2,
  valuation,
  isLoading,
  children,
}: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const amount = soldPrice ?? askingPrice;
  const price = amount ? { amount, label: t(soldPrice ? 'soldFor' : 'askingPrice') } : undefined;
  const estimate = valuation?.status === 'ok' ? valuation : undefined;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
        {price && (
          <View accessible className="max-w-full">
            <Text variant="small" colour="ink-soft">
              {price.label}
            </Text>
            <Text variant="headline">{formatKm(price.amount, language)}</Text>
            <Text variant="small" colour="ink-soft">
              {[
                formatEuros(price.amount, language),
                ...(areaM2 ? [formatPerM2(price.amount / areaM2, language)] : []),
              ].join(' · ')}
            </Text>
            {soldPrice && askingPrice ? (
              <Text variant="small" colour="ink-soft">
                {t('wasAsking', { price: formatKm(askingPrice, language) })}
              </Text>
            ) : null}
          </View>
        )}
        {estimate && (
          <View accessible>
            <Text variant="caption" colour="ink-soft">
              {t('estimate')}
            </Text>
            <Text variant={price ? 'heading' : 'title'} colour="action-ink">
              {formatKm(estimate.total, language)}
            </Text>
            <Text variant="small" colour="ink-soft">
              {formatPerM2(estimate.per_m2, language)}
            </Text>
          </View>
        )}
        {isLoading && <Skeleton className="h-14 w-24" />}
      </View>
      {isLoading && <Skeleton className="h-36" />}
      {estimate && (
        <>
          <RangeBar valuation={estimate} price={price} />
          {price && <Standing price={price.amount} valuation={estimate} />}
          <Caveats valuation={estimate} />
        </>
      )}
      {children}
    </Card>
  );
}
