import { defineEvent, type Context } from '#platform';

/** Queued in the transaction that changes which sales are usable. */
export const registerChanged = defineEvent<Record<string, never>>('register-changed');

type Follower = (ctx: Context) => Promise<unknown>;
const followers = new Set<Follower>();

/** An import, undo or overruling counts as done only once `follower` has run, outside any transaction. */
export function afterRegisterChange(follower: Follower): void {
  followers.add(follower);
}

export async function awaitFollowers(ctx: Context): Promise<void> {
  for (const follower of followers) await follower(ctx);
}
