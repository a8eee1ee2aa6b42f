import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import type { SystemNotices } from './types';

const listeners = new Set<Parameters<SystemNotices['onOpen']>[0]>();

function open({ id = '', data }: Notification = {}): void {
  listeners.forEach((listener) => listener({ id, link: String(data?.link ?? '/') }));
}

async function hear({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) open(detail.notification);
}
notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(hear);

// Android reads a notification's text as HTML.
const asText = (text: string): string => (Platform.OS === 'android' ? escapeHtml(text) : text);

export const systemNotices: SystemNotices = {
  askPermission: async () => void (await notifee.requestPermission()),

  async show({ id, title, body, link }) {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
    const channelId = await notifee.createChannel({
      id: 'default',
      name: 'Kvadrat',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      data: { link },
      android: { channelId, pressAction: { id: 'default' } },
    });
    return true;
  },

  onOpen(listener) {
    listeners.add(listener);
    // iOS reports the launching tap as a foreground event.
    if (Platform.OS === 'android')
      void notifee
        .getInitialNotification()
        .then((initial) => initial && open(initial.notification));
    return () => listeners.delete(listener);
  },

  clear: () => notifee.cancelAllNotifications(),
};
