import { onEvent, scheduled, transaction, type Context } from '#platform';

import { listingWithdrawn } from '../listings';
import { declinePending } from './answering';
import { lockPlace } from './calendar';
import { tellOthers } from './telling';

const EXPIRED_AT_ONCE = 200;

async function expireSome(ctx: Context): Promise<number> {
  const overdue = ctx.db
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'pending')
    .where('expires_at', '<=', ctx.now().toISOString())
    .limit(EXPIRED_AT_ONCE)
    .forUpdate()
    .skipLocked();
  const rows = await ctx.db
    .updateTable('bookings')
    .set({ status: 'expired' })
    .where('id', 'in', overdue)
    .returningAll()
    .execute();
  await tellOthers(ctx, rows);
  return rows.length;
}

export const expireRequests = scheduled('expire-stay-requests', '*/5 * * * *', async (ctx) => {
  let expired = EXPIRED_AT_ONCE;
  while (expired >= EXPIRED_AT_ONCE) expired = await transaction(ctx, expireSome);
});

/** Confirmed stays stand: the host has promised them, and can still cancel each. */
export const declineOnWithdrawal = onEvent(
  listingWithdrawn,
  'decline-requests-of-withdrawn-listing',
  (ctx, { listing_id, owner_id }) =>
    transaction(ctx, async (ctx) => {
      await lockPlace(ctx, listing_id);
      const { status } = await ctx.db
        .selectFrom('listings')
        .select('status')
        .where('id', '=', listing_id)
        .executeTakeFirstOrThrow();
      // It may have been relisted while this job waited.
      if (status !== 'active') await declinePending(ctx, listing_id, owner_id);
    }),
);
