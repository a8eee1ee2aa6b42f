import { mergeUsage, type MenuUsage } from '@kvadrat/core/menu';

import { json, transaction, type Context } from '#platform';

export function recordMenuUsage(
  ctx: Context,
  userId: string,
  counts: MenuUsage,
): Promise<MenuUsage> {
  return transaction(ctx, async (ctx) => {
    const { menu_usage } = await ctx.db
      .selectFrom('users')
      .select('menu_usage')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const merged = mergeUsage(menu_usage, counts);
    await ctx.db
      .updateTable('users')
      .set({ menu_usage: json(merged) })
      .where('id', '=', userId)
      .execute();
    return merged;
  });
}
