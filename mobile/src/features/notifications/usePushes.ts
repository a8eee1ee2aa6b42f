import {
  listNotifications,
  notificationSent,
  registerPushToken,
  type Notification,
} from '@kvadrat/core/notifications';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { call, refresh } from '@/api';
import { useOnConnect, useSocketEvent } from '@/socket';
import { accountStorage } from '@/storage';

import { pushGateway } from './gateway';
import { markSeen } from './markSeen';

const NEWEST_SHOWN_KEY = 'newest-shown-notification';
const MOST_SHOWN_AT_ONCE = 5;

function show(notification: Notification): void {
  if (notification.created_at > (accountStorage.getString(NEWEST_SHOWN_KEY) ?? '')) {
    accountStorage.set(NEWEST_SHOWN_KEY, notification.created_at);
  }
  void pushGateway.onReceive(notification);
}

async function catchUp(): Promise<void> {
  const newestShown = accountStorage.getString(NEWEST_SHOWN_KEY) ?? '';
  await call(registerPushToken, { body: { token: await pushGateway.register() } });
  const { items } = await call(listNotifications, { query: {} });
  const missed = items.filter(({ is_seen, created_at }) => !is_seen && created_at > newestShown);
  missed.slice(0, MOST_SHOWN_AT_ONCE).reverse().forEach(show);
  if (missed.length > 0) await refresh(listNotifications);
}

/** Shows notifications as they come and those missed while away, and opens them on a tap. Used once, at the root. */
export function usePushes(): void {
  const currentPage = usePathname();

  useSocketEvent(notificationSent, (notification) => {
    if (notification.link !== currentPage) show(notification);
    void refresh(listNotifications);
  });

  // A failure here means the connection dropped again, and the next one catches up.
  useOnConnect(() => void catchUp().catch(() => undefined));

  useEffect(
    () =>
      pushGateway.onOpen(({ id, link }) => {
        markSeen([id]);
        router.push(link);
      }),
    [],
  );
}
