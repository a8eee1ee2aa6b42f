import type { Feature } from '#platform';

import { matchNewListing } from './matching';
import { routes } from './routes';
import { forgetSentMatches, sendHeldAlerts } from './sending';
import { migrations } from './tables';

export const alerts: Feature = {
  name: 'alerts',
  migrations,
  routes,
  jobs: [matchNewListing, sendHeldAlerts, forgetSentMatches],
};
