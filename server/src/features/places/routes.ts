import {
  getPlace,
  getPlaceAt,
  listPlaces,
  listPlacesInView,
  searchPlaces,
} from '@kvadrat/core/places';

import { wholeList, type Api } from '#platform';

import { locatePin } from './locate';
import { placeTree } from './tree';

const MOST_MATCHES = 20;
const MOST_MAP_NAMES = 200;

export function routes(api: Api): void {
  api.handle(searchPlaces, async ({ ctx, query }) =>
    wholeList((await placeTree.read(ctx)).search(query.q, MOST_MATCHES)),
  );
  api.handle(listPlaces, async ({ ctx, query }) =>
    wholeList((await placeTree.read(ctx)).choices(query.parent_id)),
  );
  api.handle(listPlacesInView, async ({ ctx, query }) =>
    wholeList((await placeTree.read(ctx)).inView(query.bbox, MOST_MAP_NAMES)),
  );
  api.handle(getPlaceAt, ({ ctx, query }) => locatePin(ctx, query));
  api.handle(getPlace, async ({ ctx, params }) => (await placeTree.read(ctx)).get(params.id));
}
