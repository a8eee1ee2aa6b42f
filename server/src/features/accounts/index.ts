import { DEMO_OPERATOR } from '@kvadrat/core/accounts';

import type { Feature } from '#platform';

import { forgetOldAttempts } from './codes';
import { routes } from './routes';
import { migrations } from './tables';
import { addOperator } from './users';

export { authenticate } from './sessions';
export { addOperator, findOrCreateUser, findUser } from './users';

export const accounts: Feature = {
  name: 'accounts',
  migrations,
  routes,
  jobs: [forgetOldAttempts],
  tasks: [addOperator],
  async prepare(ctx) {
    if (ctx.isDemo) await addOperator.run(ctx, DEMO_OPERATOR);
  },
};
