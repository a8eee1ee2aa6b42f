import { fold } from '@kvadrat/core/local';
import { searchListings } from '@kvadrat/core/search';
import { sql } from 'kysely';

import { pageFrom, type Api } from '#platform';

import { PAGE_SIZE, pastCursor, toListing } from '../listings';
import { placeTree } from '../places';

export function routes(api: Api): void {
  api.handle(searchListings, async ({ ctx, query }) => {
    const tree = await placeTree.read(ctx);
    let matches = ctx.db.selectFrom('listings').where('status', '=', 'active');
    if (query.deal) matches = matches.where('deal', '=', query.deal);
    if (query.type) matches = matches.where('type', '=', query.type);
    if (query.location_id)
      matches = matches.where('location_id', 'in', tree.idsWithin(query.location_id));
    for (const word of fold(query.q ?? '').match(/\S+/g) ?? []) {
      matches = matches.where('search_text', 'like', `%${word}%`);
    }

    const rows = await matches
      .where(pastCursor(query.cursor, 'created_at'))
      .selectAll()
      .orderBy('created_at', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    const { total } = await matches
      .select(sql<number>`count(*)`.as('total'))
      .executeTakeFirstOrThrow();

    const listings = rows.map((row) => toListing(row, tree));
    return { ...pageFrom(listings, PAGE_SIZE, (last) => [last.created_at, last.id]), total };
  });
}
