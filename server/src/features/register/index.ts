import type { Feature } from '#platform';

import { importSalesFile } from './importing';
import { routes } from './routes';
import { addSampleSales } from './sample';
import { migrations } from './tables';

export { importSalesFile } from './importing';
export { afterRegisterChange, registerChanged } from './changes';
export { loadUsableSales, usableSaleBatches, usableSales } from './sales';

export const register: Feature = {
  name: 'register',
  migrations,
  routes,
  tasks: [importSalesFile],
  sample: addSampleSales,
};
