import type { SystemNotices } from './types';

const listeners = new Set<Parameters<SystemNotices['onOpen']>[0]>();
const shown = new Map<string, Notification>();

// Phones' browsers show notifications only through a service worker, so there a toast does it.
const isSupported = (): boolean =>
  'Notification' in window && !matchMedia('(pointer: coarse)').matches;

export const systemNotices: SystemNotices = {
  askPermission: async () => void (isSupported() && (await Notification.requestPermission())),

  async show({ id, title, body, link }) {
    if (!isSupported() || Notification.permission !== 'granted' || !document.hidden) return false;
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      listeners.forEach((listener) => listener({ id, link }));
    };
    shown.set(id, notification);
    return true;
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async clear() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
};
