import { sql } from 'kysely';

import { transaction, type Context } from '../context';
import { json } from '../database/schema';
import { conflict } from '../errors';
import { scheduled } from '../jobs';

/** A request that carries an Idempotency-Key. */
export interface KeyedRequest {
  viewer_id: string;
  key: string;
  request_hash: string;
}

export async function earlierReply(ctx: Context, request: KeyedRequest): Promise<unknown> {
  const earlier = await ctx.db
    .selectFrom('idempotent_replies')
    .select(['request_hash', 'reply'])
    .where('viewer_id', '=', request.viewer_id)
    .where('key', '=', request.key)
    .executeTakeFirst();
  if (earlier && earlier.request_hash !== request.request_hash) {
    throw conflict('key_reused', {
      bs: 'Ovaj zahtjev je već poslan s drugim sadržajem.',
      en: 'This Idempotency-Key was already used for a different request.',
    });
  }
  return earlier?.reply;
}

/** The key commits together with the work, and a simultaneous twin waits on its row. */
export function commitOnce(
  ctx: Context,
  request: KeyedRequest,
  work: (ctx: Context) => Promise<unknown>,
): Promise<unknown> {
  return transaction(ctx, async (ctx) => {
    const claimed = await ctx.db
      .insertInto('idempotent_replies')
      .values(request)
      .onConflict((clash) => clash.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!claimed) return earlierReply(ctx, request);

    const reply = await work(ctx);
    await ctx.db
      .updateTable('idempotent_replies')
      .set({ reply: json(reply) })
      .where('viewer_id', '=', request.viewer_id)
      .where('key', '=', request.key)
      .execute();
    return reply;
  });
}

export const forgetOldReplies = scheduled('forget-old-replies', '10 3 * * *', async ({ db }) => {
  await db
    .deleteFrom('idempotent_replies')
    .where('created_at', '<', sql<string>`now() - interval '7 days'`)
    .execute();
});
