import type { Feature } from '#platform';

import { routes } from './routes';
import { addSampleListings } from './sample';
import { migrations } from './tables';

export { findListing, toListing } from './reading';

export const listings: Feature = {
  name: 'listings',
  migrations,
  routes,
  sample: addSampleListings,
};
