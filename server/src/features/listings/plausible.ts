import { joinFacts, type Facts, type PropertyType } from '@kvadrat/core/catalogue';
import { sarajevoDay, type Day } from '@kvadrat/core/local';

import { pageFrom, type Context } from '#platform';

import { pastCursor } from './newest-first';

// Short reads, because a long one would hold up every request on the embedded database.
const BATCH_SIZE = 500;

export interface PlausibleListing {
  id: string;
  owner_id: string;
  type: PropertyType;
  lat: number;
  lng: number;
  area_m2: number;
  facts: Facts;
  price_bam: number;
  /** The day on which the owner last stood by this price. */
  date: Day;
}

/** The newest active listings for sale, at their public points, without the likely price slips. */
export async function plausibleListings(ctx: Context, most = 50_000): Promise<PlausibleListing[]> {
  const found: PlausibleListing[] = [];
  let cursor: string | undefined;
  do {
    const rows = await ctx.db
      .selectFrom('listings')
      .select(['id', 'owner_id', 'type', 'lat', 'lng', 'area_m2', 'price_bam'])
      .select(['rooms', 'floor', 'heating', 'parking', 'balcony', 'lift', 'attrs'])
      .select(['created_at', 'confirmed_at'])
      .where('status', '=', 'active')
      .where('deal', '=', 'sale')
      .where('price_unusual', '=', false)
      .where(pastCursor(cursor, 'created_at'))
      .orderBy('created_at', 'desc')
      .orderBy('id', 'desc')
      .limit(BATCH_SIZE + 1)
      .execute();
    const page = pageFrom(rows, BATCH_SIZE, (last) => [last.created_at, last.id]);
    for (const row of page.items) {
      const { id, owner_id, type, lat, lng, area_m2, price_bam } = row;
      const date = sarajevoDay(row.confirmed_at);
      found.push({ id, owner_id, type, lat, lng, area_m2, price_bam, date, facts: joinFacts(row) });
    }
    cursor = page.next_cursor ?? undefined;
  } while (cursor && found.length < most);
  return found.slice(0, most);
}
