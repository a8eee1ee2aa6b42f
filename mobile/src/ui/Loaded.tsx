import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from './Skeleton';
import { EmptyState, ErrorState } from './States';
import { useStrings } from './strings';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh, and otherwise why there is none yet. */
export function Loaded<Data>({
  query,
  skeleton = <Skeleton className="h-32" />,
  children,
}: Props<Data>): ReactNode {
  const t = useStrings();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused)
    return (
      <EmptyState icon="cloud-offline-outline" title={t('offlineTitle')} hint={t('offlineHint')} />
    );
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <View role="progressbar" aria-label={t('loading')} className="gap-4">
      {skeleton}
    </View>
  );
}
