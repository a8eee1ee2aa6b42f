import { clausesOf, meets } from '@kvadrat/core/search';
import { sql } from 'kysely';

import { onEvent } from '#platform';

import { listingPublished } from '../listings';
import { placeTree } from '../places';
import { candidateOf } from '../search';
import { sendDueAlerts } from './sending';

export const matchNewListing = onEvent(
  listingPublished,
  'match-saved-searches',
  async (ctx, { listing_id }) => {
    const listing = await ctx.db
      .selectFrom('listings')
      .selectAll()
      .where('id', '=', listing_id)
      .executeTakeFirst();
    if (listing?.status !== 'active') return;

    const candidate = candidateOf(listing, await placeTree.read(ctx));
    const searches = await ctx.db
      .selectFrom('saved_searches')
      .select(['id', 'filters'])
      .where(sql<boolean>`notify`)
      .where('location_id', 'in', ['', ...candidate.placeIds])
      .where('deal', 'in', ['', listing.deal])
      .where('type', 'in', ['', listing.type])
      .where('user_id', '!=', listing.owner_id)
      .where('created_at', '<=', listing.created_at)
      .execute();
    const matched = searches
      .filter(({ filters }) => filters.status !== 'sold')
      .filter(({ filters }) => clausesOf(filters).every((clause) => meets(candidate, clause)))
      .map(({ id }) => id);
    if (matched.length === 0) return;

    await sql`
    insert into search_matches (search_id, listing_id)
    select id, ${listing_id}::uuid from saved_searches where id = any (${matched}::uuid[])
    on conflict do nothing`.execute(ctx.db);
    await sendDueAlerts(ctx);
  },
);
