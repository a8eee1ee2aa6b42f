import { randomBytes } from 'node:crypto';

import { hashOf, type Authenticate, type Context } from '#platform';

export async function startSession(ctx: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await ctx.db
    .insertInto('sessions')
    .values({ token_hash: hashOf(token), user_id: userId })
    .execute();
  return token;
}

export async function endSession(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('token_hash', '=', sessionId).execute();
  ctx.sockets.endSession(sessionId);
}

export const authenticate: Authenticate = async (ctx, token) => {
  const viewer = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['users.id', 'token_hash as sessionId', 'is_operator as isOperator'])
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
  return viewer ?? null;
};
