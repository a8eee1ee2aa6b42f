import { z } from 'zod';

import { user } from '../accounts';
import { defineRoute } from '../api';

const MOST_ITEMS = 50;

/** How often each item of the menu was opened. */
export const menuUsage = z
  .record(z.string().regex(/^[a-z][a-z_]{0,29}$/), z.number().int().min(0).max(1e9))
  .refine((counts) => Object.keys(counts).length <= MOST_ITEMS);
export type MenuUsage = z.infer<typeof menuUsage>;

/** The higher count of each item stands, so syncing twice or from a stale device takes nothing away. */
export function mergeUsage(...usages: MenuUsage[]): MenuUsage {
  const rising = usages.flatMap((usage) => Object.entries(usage)).sort(([, a], [, b]) => a - b);
  return Object.fromEntries([...new Map(rising)].slice(-MOST_ITEMS));
}

/** Most opened first, with ties in the order given. */
export function byUsage<Item extends { key: string }>(items: Item[], usage: MenuUsage): Item[] {
  return [...items].sort((a, b) => (usage[b.key] ?? 0) - (usage[a.key] ?? 0));
}

export const syncMenuUsage = defineRoute({
  method: 'PUT',
  path: '/me/menu-usage',
  summary: "Merge a device's menu counts into the account",
  access: 'member',
  body: z.strictObject({ menu_usage: menuUsage }),
  response: user.pick({ menu_usage: true }),
});
