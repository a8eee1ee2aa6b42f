import type { Feature } from '#platform';

import { addBuiltInPlaces } from './built-in';
import { importPlacesFile } from './importing';
import { routes } from './routes';
import { migrations } from './tables';

export { importPlacesFile } from './importing';
export { builtInRows } from './built-in';
export { locatePin } from './locate';
export { sampleMarkets, type SampleMarket } from './sample-markets';
export { sampleProperty } from './sample-property';
export { placeTree, PlaceTree } from './tree';

export const places: Feature = {
  name: 'places',
  migrations,
  prepare: addBuiltInPlaces,
  routes,
  tasks: [importPlacesFile],
};
