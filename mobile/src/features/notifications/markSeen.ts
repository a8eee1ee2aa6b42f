import { listNotifications, markNotificationsSeen } from '@kvadrat/core/notifications';

import { call, refresh } from '@/api';

/** If this fails they merely stay new, so nobody is bothered with the failure. */
export function markSeen(ids: string[]): void {
  if (ids.length > 0)
    call(markNotificationsSeen, { body: { ids } }).then(
      () => refresh(listNotifications),
      () => undefined,
    );
}
