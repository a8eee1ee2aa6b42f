import { z } from 'zod';

import { defineRoute, done, id, idParams, pageOf, pageQuery } from '../api';
import { price, refusingMisplacedFacts } from '../catalogue';
import { draft, draftFields } from './drafts';
import { listingChanges, listingFields, newListing } from './fields';
import { listing, listingDetail, listingStatus, ownListing, priceChange } from './listing';

const ownersAction = { access: 'member', params: idParams, response: ownListing } as const;

export const createListing = defineRoute({
  method: 'POST',
  path: '/listings',
  summary: 'Post a listing, free of charge',
  access: 'member',
  creates: true,
  body: refusingMisplacedFacts(newListing),
  response: ownListing,
});

export const getListing = defineRoute({
  method: 'GET',
  path: '/listings/:id',
  summary:
    'One listing. The 404 of a deleted one has the code "gone", of an archived one "archived"',
  access: 'guest',
  params: idParams,
  response: listingDetail,
});

export const updateListing = defineRoute({
  ...ownersAction,
  method: 'PATCH',
  path: '/listings/:id',
  summary: 'Change your listing',
  body: refusingMisplacedFacts(listingChanges),
});

/** The same three routes in full: they also serve drafts, which the app reaches under /drafts. */
export const withDrafts = {
  create: defineRoute({
    ...createListing,
    body: refusingMisplacedFacts(
      z.discriminatedUnion('status', [
        newListing,
        draftFields.extend({ status: z.literal('draft') }),
      ]),
    ),
    response: z.union([ownListing, draft]),
  }),
  get: defineRoute({ ...getListing, response: z.union([listingDetail, draft]) }),
  update: defineRoute({ ...updateListing, response: z.union([ownListing, draft]) }),
};

export const deleteListing = defineRoute({
  ...ownersAction,
  method: 'DELETE',
  path: '/listings/:id',
  summary: 'Delete your listing for good',
  response: done,
});

export const markSold = defineRoute({
  ...ownersAction,
  method: 'POST',
  path: '/listings/:id/sold',
  summary: 'Mark your listing for sale as sold, or correct the achieved price',
  body: z.object({ sold_price_bam: price }),
});

export const archiveListing = defineRoute({
  ...ownersAction,
  method: 'POST',
  path: '/listings/:id/archive',
  summary: 'Hide your listing from everyone else',
});

export const relistListing = defineRoute({
  ...ownersAction,
  method: 'POST',
  path: '/listings/:id/relist',
  summary: 'Make an archived or sold listing active again, with its first date and price history',
});

export const confirmListing = defineRoute({
  ...ownersAction,
  method: 'POST',
  path: '/listings/:id/confirm',
  summary: 'Say that your listing is still available',
});

export const getPriceHistory = defineRoute({
  method: 'GET',
  path: '/listings/:id/price-history',
  summary: 'Every asking price of a listing, oldest first',
  access: 'guest',
  params: idParams,
  response: pageOf(priceChange),
});

export const listMyListings = defineRoute({
  method: 'GET',
  path: '/me/listings',
  summary: 'Your listings of one status, newest first, and how many you have of each',
  access: 'member',
  query: pageQuery.extend({ status: listingStatus.default('active') }),
  response: pageOf(ownListing).extend({
    counts: z.record(z.enum(['draft', ...listingStatus.options]), z.number()),
  }),
});

export const findDuplicates = defineRoute({
  method: 'POST',
  path: '/me/listings/duplicates',
  summary: 'Your active or archived listings that look like the same offer as this one',
  access: 'member',
  body: listingFields
    .pick({ deal: true, type: true, lat: true, lng: true, area_m2: true, floor: true })
    .extend({ except_id: id.optional() }),
  response: pageOf(listing),
});
