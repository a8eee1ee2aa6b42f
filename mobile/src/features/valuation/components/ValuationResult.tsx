import { formatDay, formatNumber } from '@kvadrat/core/local';
import {
  describeDataAge,
  describeProperty,
  type EstimatedValuation,
  type ListingValuation,
  type Valuation,
} from '@kvadrat/core/valuation';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Notice, Row, RowGroup, Section, Skeleton, Text } from '@/ui';

import { useStrings } from '../strings';
import { ConfidenceReason } from './ConfidenceReason';
import { EstimateCard } from './EstimateCard';
import { Explanation } from './Explanation';
import { NearbySales } from './NearbySales';
import { PriceBlock } from './PriceBlock';
import { Shortage } from './Shortage';

function Comparables({ valuation }: { valuation: EstimatedValuation }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { comparables, comparable_count, inputs } = valuation;
  const counts = { shown: comparables.length, all: formatNumber(comparable_count, language) };
  return (
    <Section title={t('comparables')}>
      <Text variant="small" colour="ink-soft">
        {[
          ...(comparable_count > comparables.length ? [t('shownOf', counts)] : []),
          t('adjustedMeans'),
        ].join(' ')}
      </Text>
      <NearbySales centre={inputs} sales={comparables} />
    </Section>
  );
}

interface Props {
  valuation: Valuation | ListingValuation;
  /** What can be done with it; stands under the figure. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function ValuationResult({ valuation, actions, children }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const listing = 'asking_price_bam' in valuation ? valuation : undefined;
  const estimate = valuation.status === 'ok' ? valuation : undefined;
  const age = describeDataAge(valuation, language);
  return (
    <>
      <View accessible>
        <Text variant="strong">{describeProperty(valuation.inputs, language)}</Text>
        <Text variant="small" colour="ink-soft">
          {valuation.place_name}
        </Text>
      </View>
      {listing ? (
        <PriceBlock
          askingPrice={listing.asking_price_bam}
          soldPrice={listing.sold_price_bam}
          areaM2={listing.inputs.area_m2}
          valuation={listing}
        >
          {estimate && <ConfidenceReason estimate={estimate} />}
        </PriceBlock>
      ) : (
        estimate && <EstimateCard valuation={estimate} />
      )}
      {age?.isOld && <Notice tone="caution" icon="time-outline" text={age.text} />}
      {valuation.uses_sample_data && (
        <Notice tone="caution" icon="flask-outline" text={t('sample')} />
      )}
      {valuation.status === 'not_enough_data' && <Shortage valuation={valuation} />}
      {actions}
      {estimate && <Explanation valuation={estimate} isListing={listing !== undefined} />}
      {estimate && <Comparables valuation={estimate} />}
      <RowGroup>
        <Row
          icon="speedometer-outline"
          label={t('accuracy')}
          onPress={() => router.push('/valuation/accuracy')}
        />
        {children}
      </RowGroup>
      <Text variant="caption" colour="ink-faint">
        {[
          estimate && t('disclaimer'),
          age && !age.isOld && age.text,
          t('valuedOn', { date: formatDay(valuation.valued_on, language) }),
        ]
          .filter(Boolean)
          .join('\n')}
      </Text>
    </>
  );
}

export function ResultSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-11 w-2/3" />
      <Skeleton className="h-64" />
      <Skeleton className="h-48" />
    </>
  );
}
