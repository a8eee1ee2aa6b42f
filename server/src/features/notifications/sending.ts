import type { Language } from '@kvadrat/core/local';
import { notificationSent, type Notification } from '@kvadrat/core/notifications';
import { addMinutes } from 'date-fns';
import type { Selectable } from 'kysely';

import { defineJob, enqueue, transaction, type Context, type Tables } from '#platform';

import type { Notice } from './tables';

const MINUTES_BEFORE_MAIL = 10;

export function toNotification(
  row: Selectable<Tables['notifications']>,
  language: Language,
): Notification {
  return { ...row, title: row.title[language], body: row.body[language] };
}

// A job, so that nothing is pushed for a change that is rolled back.
export const push = defineJob<{ ids: string[] }>({
  name: 'push-notifications',
  async run(ctx, { ids }) {
    const rows = await ctx.db
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'notifications.user_id')
      .selectAll('notifications')
      .select('users.language')
      .where('notifications.id', 'in', ids)
      .where('is_seen', '=', false)
      .execute();
    for (const row of rows)
      ctx.sockets.send(row.user_id, notificationSent, toNotification(row, row.language));
  },
});

const BATCH_SIZE = 500;

/** Stores each notice, pushes it to the member's open apps, and mails it later if it stays unseen. */
export function notifyAll(ctx: Context, notices: (Notice & { user_id: string })[]): Promise<void> {
  const times = {
    created_at: ctx.now().toISOString(),
    mail_at: addMinutes(ctx.now(), MINUTES_BEFORE_MAIL).toISOString(),
  };
  return transaction(ctx, async (ctx) => {
    for (let start = 0; start < notices.length; start += BATCH_SIZE) {
      const stored = await ctx.db
        .insertInto('notifications')
        .values(
          notices
            .slice(start, start + BATCH_SIZE)
            .map(({ listing_ids = [], ...notice }) => ({ ...notice, listing_ids, ...times })),
        )
        .onConflict((clash) =>
          clash
            .columns(['user_id', 'subject'])
            .where((row) => row.not(row.ref('is_seen')))
            .doUpdateSet(({ ref }) => ({
              title: ref('excluded.title'),
              body: ref('excluded.body'),
              created_at: times.created_at,
            })),
        )
        .returning('id')
        .execute();
      await enqueue(ctx, push, { ids: stored.map(({ id }) => id) });
    }
  });
}

export function notify(ctx: Context, userId: string, notice: Notice): Promise<void> {
  return notifyAll(ctx, [{ ...notice, user_id: userId }]);
}

/** For when the member has seen the subject itself, such as by reading the conversation. */
export async function markSubjectSeen(
  ctx: Context,
  userId: string,
  subject: string,
): Promise<void> {
  await ctx.db
    .updateTable('notifications')
    .set({ is_seen: true, mail_at: null })
    .where('user_id', '=', userId)
    .where('subject', '=', subject)
    .where('is_seen', '=', false)
    .execute();
}
