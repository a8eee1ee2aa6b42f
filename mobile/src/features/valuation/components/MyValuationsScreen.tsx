import { formatDay, formatKm } from '@kvadrat/core/local';
import {
  describeProperty,
  formatRange,
  listMyValuations,
  type ValuationRecord,
} from '@kvadrat/core/valuation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedRoute } from '@/api';
import { useLanguage } from '@/i18n';
import {
  Badge,
  Card,
  EmptyState,
  Header,
  IconButton,
  MembersOnly,
  PagedList,
  Screen,
  Text,
  Touchable,
} from '@/ui';

import { useStrings } from '../strings';
import { ConfidenceBadge } from './ConfidenceBadge';

const openForm = (): void => router.push('/valuation');

function RecordCard({ record }: { record: ValuationRecord }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const estimate = record.status === 'ok' ? record : undefined;
  return (
    <Touchable role="link" onPress={() => router.push(`/valuation/${record.id}`)}>
      <Card className="gap-2 p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant={estimate ? 'title' : 'heading'}>
            {estimate ? formatKm(estimate.total, language) : t('notEnough')}
          </Text>
          {estimate && (
            <Text variant="caption" colour="ink-soft">
              {formatRange(estimate, language)}
            </Text>
          )}
        </View>
        <View>
          <Text variant="label">{describeProperty(record.inputs, language)}</Text>
          <Text
            variant="small"
            colour="ink-soft"
          >{`${record.place_name} · ${formatDay(record.valued_on, language)}`}</Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {estimate && <ConfidenceBadge confidence={estimate.confidence} />}
          {record.is_shared && <Badge icon="link-outline" label={t('shared')} />}
          {record.uses_sample_data && <Badge label={t('sampleBadge')} />}
        </View>
      </Card>
    </Touchable>
  );
}

function Records(): ReactElement {
  const t = useStrings();
  return (
    <PagedList
      query={usePagedRoute(listMyValuations, { query: {} })}
      renderItem={(record) => <RecordCard record={record} />}
      empty={
        <EmptyState
          icon="analytics-outline"
          title={t('noneYet')}
          hint={t('noneYetHint')}
          action={{ label: t('submit'), onPress: openForm }}
        />
      }
    />
  );
}

export function MyValuationsScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <Header title={t('mine')}>
        <IconButton icon="add" label={t('newValuation')} onPress={openForm} />
      </Header>
      <MembersOnly icon="analytics-outline" title={t('signInToKeep')}>
        <Records />
      </MembersOnly>
    </Screen>
  );
}
