import { createListing, getListing, listing } from '@kvadrat/core/listings';

import type { Api } from '#platform';

import { publishListing } from './publishing';
import { findListing } from './reading';

export function routes(api: Api): void {
  api.handle({ ...createListing, response: listing }, ({ viewer, body, commit }) =>
    commit(async (ctx) => findListing(ctx, await publishListing(ctx, viewer.id, body))),
  );
  api.handle({ ...getListing, response: listing }, ({ ctx, params }) =>
    findListing(ctx, params.id),
  );
}
