import { formatKm } from '@kvadrat/core/local';
import { formatRange, totalRange, type EstimatedValuation } from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useLanguage } from '@/i18n';
import { Text } from '@/ui';

import { useStrings } from '../strings';

interface Props {
  valuation: EstimatedValuation;
  /** Marked on the bar. */
  price?: { label: string; amount: number };
}

/** How far the bar runs past each end of the range, in widths of the range. */
const MARGIN = 0.4;
const SPAN = 1 + 2 * MARGIN;
const percent = (share: number): DimensionValue => `${100 * share}%`;

const DOT = 'rounded-full bg-action';
const TICK = 'w-1 rounded-full bg-ink';

/** The range always fills the middle of the bar; a price far outside it stands at the bar's end. */
export function RangeBar({ valuation, price }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { low, high } = totalRange(valuation);
  const at = (amount: number): DimensionValue => {
    const inRange = high > low ? (amount - low) / (high - low) : 0.5 + Math.sign(amount - low);
    return percent(Math.min(0.99, Math.max(0.01, (MARGIN + inRange) / SPAN)));
  };
  const edge = percent(MARGIN / SPAN);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('range')}: ${formatRange(valuation, language)}`}
      className="gap-1"
    >
      <View className="h-6 justify-center">
        <View className="h-2 rounded-full bg-line" />
        <View
          className="absolute h-2 rounded-full bg-action opacity-40"
          style={{ left: edge, right: edge }}
        />
        <View className={`absolute -ml-2 h-4 w-4 ${DOT}`} style={{ left: at(valuation.total) }} />
        {price && (
          <View className={`absolute -ml-0.5 h-6 ${TICK}`} style={{ left: at(price.amount) }} />
        )}
      </View>
      <View className="flex-row justify-between">
        {[low, high].map((end, index) => (
          <Text
            key={index}
            variant="caption"
            colour="ink-soft"
            className="text-center"
            style={{ width: percent((2 * MARGIN) / SPAN) }}
          >
            {formatKm(end, language)}
          </Text>
        ))}
      </View>
      {price && (
        <View className="flex-row flex-wrap items-center justify-center gap-1.5 pt-1">
          <View className={`h-3 ${TICK}`} />
          <Text variant="caption" colour="ink-soft" className="mr-3">
            {price.label}
          </Text>
          <View className={`h-2.5 w-2.5 ${DOT}`} />
          <Text variant="caption" colour="ink-soft">
            {t('estimate')}
          </Text>
        </View>
      )}
    </View>
  );
}
