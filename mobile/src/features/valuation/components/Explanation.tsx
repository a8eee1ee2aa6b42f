import {
  describePool,
  explanationSteps,
  formatPerM2,
  SOURCE_LABELS,
  type EstimatedValuation,
  type ExplanationStep,
} from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Row, RowGroup, Section, Text } from '@/ui';

import { useStrings } from '../strings';

/** Bars are drawn against at least this, so that small effects look small. */
const LEAST_SCALE_PCT = 10;

function Step({
  step,
  detail,
  scale,
}: {
  step: ExplanationStep;
  detail: string;
  scale: number;
}): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2 px-4 py-2.5">
      <View className="flex-1">
        <Text variant="small">{step.label}</Text>
        <Text variant="caption" colour="ink-faint">
          {detail}
        </Text>
      </View>
      <View className="h-4 w-16 items-center justify-center">
        <View className="h-4 w-px bg-line-strong" />
        <View
          className={`absolute h-2 ${step.pct < 0 ? 'right-1/2 rounded-l-sm bg-line-strong' : 'left-1/2 rounded-r-sm bg-action'}`}
          style={{ width: `${(50 * Math.abs(step.pct)) / scale}%` }}
        />
      </View>
      <Text variant="label" className="min-w-14 text-right">
        {step.change}
      </Text>
    </View>
  );
}

/** From the median, through each adjustment, to the estimate. */
export function Explanation({
  valuation,
  isListing,
}: {
  valuation: EstimatedValuation;
  isListing: boolean;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const steps = explanationSteps(valuation, language);
  const scale = Math.max(LEAST_SCALE_PCT, ...steps.map(({ pct }) => Math.abs(pct)));
  return (
    <Section title={t('explanation')}>
      <RowGroup>
        <Row
          label={t('median')}
          detail={describePool(valuation, language)}
          value={formatPerM2(valuation.median_per_m2, language)}
        />
        {steps.map((step) => (
          <Step
            key={`${step.factor} ${step.source}`}
            step={step}
            scale={scale}
            detail={[
              SOURCE_LABELS[step.source][language],
              ...(isListing && step.isStated ? [t('sellerStated')] : []),
            ].join(' · ')}
          />
        ))}
        <View accessible className="flex-row items-center gap-3 bg-action-tint px-4 py-3">
          <Text variant="strong" colour="action-ink" className="flex-1">
            {t('estimatePerM2')}
          </Text>
          <Text variant="strong" colour="action-ink">
            {formatPerM2(valuation.per_m2, language)}
          </Text>
        </View>
      </RowGroup>
    </Section>
  );
}
