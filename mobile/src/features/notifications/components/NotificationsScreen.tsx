import { formatDay, sarajevoDay } from '@kvadrat/core/local';
import {
  listNotifications,
  setNotificationMail,
  type Notification,
} from '@kvadrat/core/notifications';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { call, refresh, usePagedRoute } from '@/api';
import { useLanguage } from '@/i18n';
import {
  Badge,
  Card,
  EmptyState,
  Header,
  MembersOnly,
  PagedList,
  Screen,
  showFailure,
  SwitchRow,
  Text,
  Touchable,
} from '@/ui';

import { markSeen } from '../markSeen';
import { useStrings } from '../strings';

function NotificationCard({
  notification: { title, body, link, is_seen, created_at },
}: {
  notification: Notification;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  return (
    <Touchable role="link" onPress={() => router.push(link)}>
      <Card className="gap-1 p-4">
        <View className="flex-row gap-2">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          {!is_seen && <Badge tone="brand" label={t('isNew')} />}
        </View>
        <Text colour="ink-soft" numberOfLines={3}>
          {body}
        </Text>
        <Text variant="caption" colour="ink-faint">
          {formatDay(sarajevoDay(created_at), language)}
        </Text>
      </Card>
    </Touchable>
  );
}

function NotificationList(): ReactElement {
  const t = useStrings();
  const list = usePagedRoute(listNotifications, { query: {} });
  const choosing = useMutation({
    mutationFn: (by_mail: boolean) => call(setNotificationMail, { body: { by_mail } }),
    onSuccess: () => refresh(listNotifications),
    onError: showFailure,
  });
  const byMail = choosing.isPending ? choosing.variables : list.data?.pages[0]?.by_mail;

  // On leaving, so that the new ones keep their mark while they are read.
  const markShownSeen = useEffectEvent(() =>
    markSeen(
      list.data?.pages.flatMap(({ items }) =>
        items.filter(({ is_seen }) => !is_seen).map(({ id }) => id),
      ) ?? [],
    ),
  );
  useEffect(() => () => markShownSeen(), []);

  return (
    <PagedList
      query={list}
      header={
        byMail === undefined ? undefined : (
          <Card className="mb-4 mt-2">
            <SwitchRow label={t('byMail')} isOn={byMail} onChange={choosing.mutate} />
          </Card>
        )
      }
      renderItem={(notification) => <NotificationCard notification={notification} />}
      empty={<EmptyState icon="notifications-outline" title={t('none')} hint={t('noneHint')} />}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <Header title={t('title')} />
      <MembersOnly icon="notifications-outline">
        <NotificationList />
      </MembersOnly>
    </Screen>
  );
}
