import { scheduled, type Feature } from '#platform';

import { afterRegisterChange } from '../register';
import { addSampleRates, importRatesFile } from './rates';
import { refreshStats } from './refreshing';
import { routes } from './routes';
import { migrations } from './tables';

export { importRatesFile } from './rates';

afterRegisterChange(refreshStats);

export const market: Feature = {
  name: 'market',
  migrations,
  routes,
  jobs: [scheduled('refresh-market', '10 4 * * *', refreshStats)],
  tasks: [importRatesFile],
  async sample(ctx) {
    await addSampleRates(ctx);
    await refreshStats(ctx);
  },
};
