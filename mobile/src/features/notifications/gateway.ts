import type { Notification } from '@kvadrat/core/notifications';
import { randomUUID } from 'expo-crypto';

import { onSignOut } from '@/auth';
import { systemNotices } from '@/device/notices';
import { deviceStorage } from '@/storage';
import { showLinkToast } from '@/ui';

type Opened = Pick<Notification, 'id' | 'link'>;

/** How notifications reach this device. A vendor's push service would be another of these. */
export interface PushGateway {
  /** Returns the token by which the server knows this device. */
  register: () => Promise<string>;
  onReceive: (notification: Notification) => Promise<void>;
  onOpen: (listener: (opened: Opened) => void) => () => void;
}

const TOKEN_KEY = 'push-token';
let openListener: ((opened: Opened) => void) | null = null;

/** Shows what arrives over the socket: through the system where it may, and otherwise as a toast. */
export const pushGateway: PushGateway = {
  async register() {
    const token = deviceStorage.getString(TOKEN_KEY) ?? randomUUID();
    deviceStorage.set(TOKEN_KEY, token);
    return token;
  },

  async onReceive(notification) {
    if (await systemNotices.show(notification).catch(() => false)) return;
    showLinkToast(notification.title, notification.body, () => openListener?.(notification));
  },

  onOpen(listener) {
    openListener = listener;
    return systemNotices.onOpen(listener);
  },
};

/** Asks the system's permission. Call when the member has just done something that will notify them. */
export function askToNotify(): void {
  systemNotices.askPermission().catch(() => undefined);
}

onSignOut(systemNotices.clear);
