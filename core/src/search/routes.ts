import { z } from 'zod';

import { day, defineRoute, id, pageOf, pageQuery } from '../api';
import { propertyType } from '../catalogue';
import { listing } from '../listings';
import { place } from '../places';
import { filtersWith, searchFilters } from './filters';

const pagedFilters = filtersWith(pageQuery.shape);

export const searchListings = defineRoute({
  method: 'GET',
  path: '/listings',
  summary: 'Search listings, newest first unless sorted otherwise',
  access: 'guest',
  query: pagedFilters,
  response: pageOf(listing).extend({ total: z.number() }),
});

export const soldPrice = z.object({
  /** The listing's id, where the source is a listing. */
  id,
  source: z.enum(['listing', 'register']),
  type: propertyType,
  place,
  area_m2: z.number(),
  price_bam: z.number(),
  sale_date: day,
  is_sample: z.boolean(),
});
export type SoldPrice = z.infer<typeof soldPrice>;

export const searchSoldPrices = defineRoute({
  method: 'GET',
  path: '/sold-prices',
  summary: 'Search achieved prices, from listings marked sold and from the register',
  access: 'guest',
  query: pagedFilters,
  response: pageOf(soldPrice).extend({ total: z.number() }),
});

export const mapCluster = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  lowest_price_bam: z.number(),
  /** As a filter, this gives the cluster's members. */
  bbox: z.string(),
});
export type MapCluster = z.infer<typeof mapCluster>;

export const searchMap = defineRoute({
  method: 'GET',
  path: '/search-map',
  summary: 'The matches within `bbox` as map clusters; with `status=sold`, the achieved prices',
  access: 'guest',
  query: searchFilters,
  response: pageOf(mapCluster),
});
