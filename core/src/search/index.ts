import { z } from 'zod';

import { defineRoute, id, pageOf, pageQuery, text } from '../api';
import { deal, propertyType } from '../catalogue';
import { listing } from '../listings';

export const searchFilters = z
  .strictObject({ q: text(100), deal, type: propertyType, location_id: id })
  .partial();
export type SearchFilters = z.infer<typeof searchFilters>;

export const searchListings = defineRoute({
  method: 'GET',
  path: '/listings',
  summary: 'Search listings, newest first',
  access: 'guest',
  query: searchFilters.extend(pageQuery.shape),
  response: pageOf(listing).extend({ total: z.number() }),
});
