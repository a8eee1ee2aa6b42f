import {
  getRegisterImportSummary,
  listRegisterImports,
  type ImportSummary,
} from '@kvadrat/core/register';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { queryOf, refresh } from '@/api';
import { Button, Card, Loaded, Notice, ScrollBody, Skeleton, Text } from '@/ui';

import { useStrings } from '../strings';
import { ImportHeading } from './ImportHeading';
import { ImportReport } from './ImportReport';
import { OperatorScreen } from './OperatorScreen';

const POLL_MS = 700;

function Unfinished({ summary }: { summary: ImportSummary }): ReactElement {
  const t = useStrings();
  const percent = Math.max(3, Math.round(summary.progress * 100));
  return (
    <ScrollBody>
      <Card>
        <ImportHeading summary={summary} />
        {summary.error ? (
          <>
            <Notice tone="brand" icon="alert-circle-outline" text={summary.error} />
            <Button
              label={t('newImport')}
              onPress={() => router.replace('/back-office/imports/new')}
            />
          </>
        ) : (
          <>
            <View
              role="progressbar"
              aria-label={t('progress')}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              className="h-2 overflow-hidden rounded-full bg-line"
            >
              <View className="h-2 rounded-full bg-action" style={{ width: `${percent}%` }} />
            </View>
            <Text variant="small" colour="ink-soft">
              {t('runningHint')}
            </Text>
          </>
        )}
      </Card>
    </ScrollBody>
  );
}

function FollowedImport({ id }: { id: string }): ReactElement {
  const query = useQuery({
    ...queryOf(getRegisterImportSummary, { params: { id } }),
    refetchInterval: ({ state }) => state.data?.status === 'running' && POLL_MS,
  });
  const status = query.data?.status;
  useEffect(() => void refresh(listRegisterImports), [status]);
  return (
    <Loaded query={query} skeleton={<Skeleton className="m-4 h-48" />}>
      {(summary) =>
        summary.status === 'done' ? (
          <ImportReport summary={summary} />
        ) : (
          <Unfinished summary={summary} />
        )
      }
    </Loaded>
  );
}

export function ImportScreen(): ReactElement {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OperatorScreen title={t('report')}>
      <FollowedImport id={id} />
    </OperatorScreen>
  );
}
