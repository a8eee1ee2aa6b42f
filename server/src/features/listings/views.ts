import { sarajevoDay } from '@kvadrat/core/local';
import { sql } from 'kysely';

import { scheduled, sign, type Context } from '#platform';

/** `visitor` is a member's id or a guest's network address. Neither is stored. */
export async function recordView(ctx: Context, listingId: string, visitor: string): Promise<void> {
  const day = sarajevoDay(ctx.now());
  const signature = sign(ctx, `view ${day} ${listingId} ${visitor}`);
  await sql`
    with first_today as (
      insert into listing_visitors values (${signature}, ${day}) on conflict do nothing returning 1
    )
    insert into listing_views select ${listingId}::uuid, 1 from first_today
    on conflict (listing_id) do update set views = listing_views.views + 1`.execute(ctx.db);
}

export const forgetVisitors = scheduled('forget-listing-visitors', '20 3 * * *', async (ctx) => {
  await ctx.db.deleteFrom('listing_visitors').where('day', '<', sarajevoDay(ctx.now())).execute();
});
