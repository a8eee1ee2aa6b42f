import { z } from 'zod';

import { defineRoute, done, id, idParams, pageOf, pageQuery, text } from '../api';
import type { Localized } from '../local';
import { listing } from './listing';

export const countView = defineRoute({
  method: 'POST',
  path: '/listings/:id/views',
  summary: 'Count a look at a listing: once a day for each person, and never for its owner',
  access: 'guest',
  params: idParams,
  response: done,
});

const favouriteAction = {
  path: '/favourites/:id',
  access: 'member',
  params: idParams,
  response: done,
} as const;

export const addFavourite = defineRoute({
  ...favouriteAction,
  method: 'PUT',
  summary: 'Add a listing to your favourites',
});

export const removeFavourite = defineRoute({
  ...favouriteAction,
  method: 'DELETE',
  summary: 'Take a listing out of your favourites',
});

export const listFavourites = defineRoute({
  method: 'GET',
  path: '/favourites',
  summary: 'Your favourites that are active or sold, last added first',
  access: 'member',
  query: pageQuery,
  response: pageOf(listing),
});

export const listFavouriteIds = defineRoute({
  method: 'GET',
  path: '/favourites/ids',
  summary: 'The ids of all your favourites',
  access: 'member',
  response: pageOf(id),
});

export const REPORT_REASON_LABELS = {
  unavailable: { bs: 'Više nije dostupno', en: 'No longer available' },
  wrong_details: { bs: 'Netačni podaci ili cijena', en: 'Wrong details or price' },
  duplicate: { bs: 'Dupli oglas', en: 'Duplicate listing' },
  fraud: { bs: 'Sumnja na prevaru', en: 'Suspected fraud' },
  offensive: { bs: 'Neprimjeren sadržaj', en: 'Offensive content' },
  other: { bs: 'Nešto drugo', en: 'Something else' },
} satisfies Record<string, Localized>;
export type ReportReason = keyof typeof REPORT_REASON_LABELS;
export const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];

export const listingReport = z.object({
  reason: z.enum(REPORT_REASONS),
  note: text(1000).default(''),
});
export type ListingReport = z.infer<typeof listingReport>;

export const reportListing = defineRoute({
  method: 'POST',
  path: '/listings/:id/reports',
  summary: 'Report a listing to the operator. A second report replaces your first',
  access: 'member',
  params: idParams,
  creates: true,
  body: listingReport,
  response: done,
});
