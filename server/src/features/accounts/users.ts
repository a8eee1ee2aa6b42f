import type { User } from '@kvadrat/core/accounts';
import type { Language } from '@kvadrat/core/local';

import { defineTask, type Context } from '#platform';

export function findUser(ctx: Context, id: string): Promise<User> {
  return ctx.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findOrCreateUser(
  ctx: Context,
  email: string,
  language: Language = 'bs',
): Promise<User> {
  return ctx.db
    .insertInto('users')
    .values({ email, language })
    .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const addOperator = defineTask('add-operator', async (ctx, email: string) => {
  const { id } = await findOrCreateUser(ctx, email);
  await ctx.db.updateTable('users').set({ is_operator: true }).where('id', '=', id).execute();
});
