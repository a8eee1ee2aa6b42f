import { scheduled, type Feature } from '#platform';

import { importSalesFile } from './commands';
import { closeAbandoned } from './importing';
import { routes } from './routes';
import { sweepFailedImports } from './sales';
import { addSampleSales } from './sample';
import { migrations } from './tables';

export { afterRegisterChange, registerChanged } from './changes';
export { importSalesFile, rehearseImport } from './commands';
export { readSalesFile } from './reading/sales';
export { usableSaleBatches } from './sales';
export type { LocatedSale } from './tables';

export const register: Feature = {
  name: 'register',
  migrations,
  // The embedded database has one process, so whatever was running has died.
  prepare: (ctx) => closeAbandoned(ctx, ctx.settings.DATABASE_URL ? undefined : 0),
  routes,
  jobs: [scheduled('sweep-failed-imports', '20 3 * * *', sweepFailedImports)],
  tasks: [importSalesFile],
  sample: addSampleSales,
};
