import { boundsQuery, type Bounds } from '@kvadrat/core/geo';
import type { MapCluster } from '@kvadrat/core/search';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '#platform';

const WHOLE_COUNTRY = '15.7,42.5,19.7,45.3';
const CELLS = { across: 4, down: 8 };
const FINEST_DEGREES = 1e-5;

/** In half-powers of two, so that the grid stays put while the map is panned. */
function cellsPerDegree(span: number, cells: number): number {
  return 2 ** (Math.round(2 * Math.log2(cells / Math.max(span, FINEST_DEGREES))) / 2);
}

export async function clustersOf(
  ctx: Context,
  matches: RawBuilder<unknown>,
  bbox = WHOLE_COUNTRY,
): Promise<MapCluster[]> {
  const view = boundsQuery.parse(bbox);
  const { rows } = await sql<Omit<MapCluster, 'bbox'> & Bounds>`
    select count(*) as count, min(price) as lowest_price_bam, avg(lat) as lat, avg(lng) as lng,
      min(lng) as west, min(lat) as south, max(lng) as east, max(lat) as north
    ${matches}
    group by floor(lng * ${cellsPerDegree(view.east - view.west, CELLS.across)}),
      floor(lat * ${cellsPerDegree(view.north - view.south, CELLS.down)})`.execute(ctx.db);
  return rows.map(({ west, south, east, north, ...cluster }) => ({
    ...cluster,
    bbox: [west, south, east, north].join(','),
  }));
}
