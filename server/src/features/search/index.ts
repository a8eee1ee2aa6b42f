import { statements, type Feature } from '#platform';

import { routes } from './routes';

export { candidateOf } from './conditions';

export const search: Feature = {
  name: 'search',
  migrations: [
    statements(
      // Counts and map views with the common filters are answered from this index alone.
      `create index listings_search on listings (deal, type, location_id, price_bam)
        include (area_m2, rooms, floor, heating, parking, balcony, lift, lat, lng, created_at, id)
        where status = 'active'`,
      `create index listings_by_point on listings (lat, lng) include (deal, type, price_bam) where status = 'active'`,
      `create index listings_by_price on listings (deal, price_bam, id) where status = 'active'`,
      `create index listings_by_facts on listings using gin (attrs jsonb_path_ops) where status = 'active'`,
      'create extension if not exists pg_trgm',
      `create index listings_by_text on listings using gin (search_text gin_trgm_ops) where status = 'active'`,
      `create index listings_sold on listings (sold_at desc, id desc) where status = 'sold'`,
    ),
  ],
  routes,
};
