import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/ui';

import { useStrings } from '../strings';

export function NotFoundScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('notFound')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
