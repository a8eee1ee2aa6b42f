import { scheduled, type Feature } from '#platform';

import { afterRegisterChange } from '../register';
import { loadAfterStart, refit, warmUp } from './models';
import { forgetGuestValuations } from './records';
import { routes } from './routes';
import { migrations } from './tables';

afterRegisterChange((ctx) => refit(ctx, 'register'));

export const valuation: Feature = {
  name: 'valuation',
  migrations,
  routes,
  prepare: loadAfterStart,
  jobs: [
    warmUp,
    forgetGuestValuations,
    scheduled('refit-nightly', '40 3 * * *', (ctx) => refit(ctx, 'routine')),
  ],
  sample: (ctx) => refit(ctx, 'register'),
};
