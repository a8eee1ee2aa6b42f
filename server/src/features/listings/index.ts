import type { Feature } from '#platform';

import { askIfStillAvailable } from './reminders';
import { routes } from './routes';
import { addSampleListings } from './sample';
import { migrations } from './tables';
import { forgetVisitors } from './views';

export { changePrice } from './editing';
export { listingPublished, listingSold, listingWithdrawn, type ListingEvent } from './events';
export { PAGE_SIZE, pastCursor } from './newest-first';
export { plausibleListings, type PlausibleListing } from './plausible';
export { exactPoint, findListing, toListing } from './reading';

export const listings: Feature = {
  name: 'listings',
  migrations,
  routes,
  jobs: [askIfStillAvailable, forgetVisitors],
  sample: addSampleListings,
};
