import { listNotifications } from '@kvadrat/core/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRoute } from '@/api';
import { asMember, useUser } from '@/auth';
import { IconButton } from '@/ui';

import { useStrings } from '../strings';

export function NotificationsButton(): ReactElement {
  const t = useStrings();
  const isMember = useUser() !== null;
  const { data } = useRoute(listNotifications, { query: {} }, { enabled: isMember });
  const unseen = isMember ? (data?.unseen ?? 0) : 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unseen > 0 ? t('unseen', { unseen }) : t('title')}
        onPress={() => asMember(() => router.push('/notifications'))}
      />
      {unseen > 0 && (
        <View className="pointer-events-none absolute right-2.5 top-2 h-2.5 w-2.5 rounded-full bg-brand" />
      )}
    </View>
  );
}
