import { id, moment } from '@kvadrat/core/api';
import {
  listNotifications,
  markNotificationsSeen,
  registerPushToken,
  setNotificationMail,
} from '@kvadrat/core/notifications';
import { sql } from 'kysely';
import { z } from 'zod';

import { decodeCursor, pageFrom, type Api } from '#platform';

import { wantsMail } from './mailing';
import { toNotification } from './sending';

const PAGE_SIZE = 30;

export function routes(api: Api): void {
  api.handle(listNotifications, async ({ ctx, viewer, query, language }) => {
    const own = ctx.db.selectFrom('notifications').where('user_id', '=', viewer.id);
    const after = decodeCursor(query.cursor, z.tuple([moment, id]));
    const rows = await (
      after ? own.where(sql<boolean>`(created_at, id) < (${after[0]}, ${after[1]})`) : own
    )
      .selectAll()
      .orderBy('created_at', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    const { unseen } = await own
      .where('is_seen', '=', false)
      .select(sql<number>`count(*)`.as('unseen'))
      .executeTakeFirstOrThrow();
    const page = pageFrom(
      rows.map((row) => toNotification(row, language)),
      PAGE_SIZE,
      (last) => [last.created_at, last.id],
    );
    return { ...page, unseen, by_mail: await wantsMail(ctx, viewer.id) };
  });

  api.handle(markNotificationsSeen, async ({ ctx, viewer, body }) => {
    await ctx.db
      .updateTable('notifications')
      .set({ is_seen: true, mail_at: null })
      .where('user_id', '=', viewer.id)
      .where('id', 'in', body.ids)
      .execute();
    return { ok: true };
  });

  api.handle(setNotificationMail, async ({ ctx: { db }, viewer, body }) => {
    if (body.by_mail)
      await db.deleteFrom('mail_opt_outs').where('user_id', '=', viewer.id).execute();
    else
      await db
        .insertInto('mail_opt_outs')
        .values({ user_id: viewer.id })
        .onConflict((clash) => clash.doNothing())
        .execute();
    return { ok: true };
  });

  api.handle(registerPushToken, async ({ ctx, viewer, body: { token } }) => {
    await ctx.db
      .insertInto('push_tokens')
      .values({ session_id: viewer.sessionId, token })
      .onConflict((clash) => clash.column('session_id').doUpdateSet({ token }))
      .execute();
    return { ok: true };
  });
}
