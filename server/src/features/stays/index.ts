import type { Feature } from '#platform';

import { declineOnWithdrawal, expireRequests } from './lapsing';
import { routes } from './routes';
import { addSamplePriceLists } from './sample';
import { migrations } from './tables';

export const stays: Feature = {
  name: 'stays',
  migrations,
  routes,
  jobs: [expireRequests, declineOnWithdrawal],
  sample: addSamplePriceLists,
};
