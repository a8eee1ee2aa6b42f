import { formatDay, formatNumber, sarajevoDay } from '@kvadrat/core/local';
import type { ImportSummary } from '@kvadrat/core/register';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Badge, Text } from '@/ui';

import { useStrings } from '../strings';

const TONES = { running: 'action', done: 'good', failed: 'brand', undone: 'neutral' } as const;

export function ImportHeading({
  summary,
  withCounts,
}: {
  summary: ImportSummary;
  withCounts?: boolean;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const state = summary.is_undone ? 'undone' : summary.status;
  const counts = t('briefCounts', {
    imported: formatNumber(summary.imported, language),
    excluded: formatNumber(summary.excluded_count, language),
  });
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {summary.file_name}
        </Text>
        <Text variant="small" colour="ink-soft">
          {formatDay(sarajevoDay(summary.created_at), language)}
          {withCounts && state === 'done' ? ` · ${counts}` : ''}
        </Text>
      </View>
      <Badge label={t(state)} tone={TONES[state]} />
    </View>
  );
}
