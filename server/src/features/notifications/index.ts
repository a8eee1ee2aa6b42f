import type { Feature } from '#platform';

import { mailUnseenNotifications } from './mailing';
import { routes } from './routes';
import { push } from './sending';
import { migrations } from './tables';

export { markSubjectSeen, notify, notifyAll } from './sending';
export type { Notice } from './tables';

export const notifications: Feature = {
  name: 'notifications',
  migrations,
  routes,
  jobs: [push, mailUnseenNotifications],
};
