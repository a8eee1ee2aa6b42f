import { sarajevoDay } from '@kvadrat/core/local';
import { syncMenuUsage } from '@kvadrat/core/menu';
import { searchListings, searchMap, searchSoldPrices, type SoldPrice } from '@kvadrat/core/search';
import { sql } from 'kysely';

import { wholeList, type Api } from '#platform';

import { toListing } from '../listings';
import { placeTree } from '../places';
import { clustersOf } from './clusters';
import { matching } from './conditions';
import { recordMenuUsage } from './menu-usage';
import { pageOfMatches } from './paging';
import { ACHIEVED, ACTIVE, SOLD } from './sources';

interface SoldRow extends Omit<SoldPrice, 'place' | 'price_bam' | 'sale_date'> {
  location_id: string;
  price: number;
  dated_at: string;
}

export function routes(api: Api): void {
  api.handle(searchListings, async ({ ctx, query: { cursor, ...filters } }) => {
    const tree = await placeTree.read(ctx);
    const matches = matching(filters.status === 'sold' ? SOLD : ACTIVE, filters, tree);
    const page = await pageOfMatches(ctx, ['id'], matches, { sort: filters.sort, cursor });
    const ids = page.items.map(({ id }) => id);
    const rows = await ctx.db
      .selectFrom('listings')
      .selectAll()
      .where(sql<boolean>`id = any (${ids}::uuid[])`)
      .execute();
    const items = rows
      .filter(({ status }) => status !== 'archived')
      .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
      .map((row) => toListing(row, tree));
    return { ...page, items };
  });

  api.handle(searchSoldPrices, async ({ ctx, query: { cursor, ...filters } }) => {
    const tree = await placeTree.read(ctx);
    const page = await pageOfMatches<SoldRow>(
      ctx,
      ['id', 'source', 'type', 'location_id', 'area_m2', 'price', 'dated_at', 'is_sample'],
      matching(ACHIEVED, filters, tree),
      { sort: filters.sort, cursor },
    );
    const items = page.items.map((row) => ({
      id: row.id,
      source: row.source,
      type: row.type,
      place: tree.get(row.location_id),
      area_m2: row.area_m2,
      price_bam: row.price,
      sale_date: sarajevoDay(row.dated_at),
      is_sample: row.is_sample,
    }));
    return { ...page, items };
  });

  api.handle(searchMap, async ({ ctx, query }) => {
    const source = query.status === 'sold' ? ACHIEVED : ACTIVE;
    const matches = matching(source, query, await placeTree.read(ctx));
    return wholeList(await clustersOf(ctx, matches, query.bbox));
  });

  api.handle(syncMenuUsage, async ({ ctx, viewer, body }) => ({
    menu_usage: await recordMenuUsage(ctx, viewer.id, body.menu_usage),
  }));
}
