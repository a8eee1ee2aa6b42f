import {
  addFavourite,
  listFavouriteIds,
  listFavourites,
  removeFavourite,
} from '@kvadrat/core/listings';

import { pageFrom, wholeList, type Api } from '#platform';

import { placeTree } from '../places';
import { PAGE_SIZE, pastCursor } from './newest-first';
import { toListing } from './reading';
import { visibleRow } from './rows';

export function favouriteRoutes(api: Api): void {
  api.handle(addFavourite, async ({ ctx, viewer, params }) => {
    const { id } = await visibleRow(ctx, params.id, viewer.id);
    await ctx.db
      .insertInto('favourites')
      .values({ user_id: viewer.id, listing_id: id, created_at: ctx.now().toISOString() })
      .onConflict((clash) => clash.doNothing())
      .execute();
    return { ok: true };
  });

  api.handle(removeFavourite, async ({ ctx, viewer, params }) => {
    await ctx.db
      .deleteFrom('favourites')
      .where('user_id', '=', viewer.id)
      .where('listing_id', '=', params.id)
      .execute();
    return { ok: true };
  });

  api.handle(listFavourites, async ({ ctx, viewer, query }) => {
    const rows = await ctx.db
      .selectFrom('favourites')
      .innerJoin('listings', 'listings.id', 'listing_id')
      .selectAll('listings')
      .select('favourites.created_at as added_at')
      .where('user_id', '=', viewer.id)
      .where('status', '!=', 'archived')
      .where(pastCursor(query.cursor, 'favourites.created_at', 'listing_id'))
      .orderBy('added_at', 'desc')
      .orderBy('listing_id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    const page = pageFrom(rows, PAGE_SIZE, (last) => [last.added_at, last.id]);
    const tree = await placeTree.read(ctx);
    return { ...page, items: page.items.map((row) => toListing(row, tree)) };
  });

  api.handle(listFavouriteIds, async ({ ctx, viewer }) => {
    const rows = await ctx.db
      .selectFrom('favourites')
      .select('listing_id')
      .where('user_id', '=', viewer.id)
      .execute();
    return wholeList(rows.map(({ listing_id }) => listing_id));
  });
}
