import type { Localized } from '@kvadrat/core/local';

import { scheduled, type Context } from '#platform';

import { findUser } from '../accounts';

const SUBJECT: Localized = {
  bs: 'Nove obavijesti na Kvadratu',
  en: 'New notifications on Kvadrat',
};
const OPT_OUT: Localized = {
  bs: 'Ove poruke možete isključiti u aplikaciji, pod Obavijesti.',
  en: 'You can turn these e-mails off in the app, under Notifications.',
};

export async function wantsMail(ctx: Context, userId: string): Promise<boolean> {
  return !(await ctx.db
    .selectFrom('mail_opt_outs')
    .select('user_id')
    .where('user_id', '=', userId)
    .executeTakeFirst());
}

/** One mail carries all that the member has not seen, so the younger notices cause no second one. */
async function mailUnseen(ctx: Context, userId: string): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('notifications')
    .select(['id', 'title', 'body', 'link'])
    .where('user_id', '=', userId)
    .where('mail_at', 'is not', null)
    .orderBy('created_at')
    .execute();
  if (waiting.length === 0) return;

  // Anyone can sign in to the demo under any address, so it writes to none.
  if (ctx.mailer && !ctx.isDemo && (await wantsMail(ctx, userId))) {
    const { email, language } = await findUser(ctx, userId);
    const { PUBLIC_URL } = ctx.settings;
    const paragraphs = [
      ...waiting.map(({ title, body, link }) => [title[language], body[language], link]),
      [OPT_OUT[language], '', '/notifications'],
    ];
    const text = paragraphs
      .map(([first, second, link]) =>
        [first, second, PUBLIC_URL && PUBLIC_URL + link].filter(Boolean).join('\n'),
      )
      .join('\n\n');
    await ctx.mailer.send({ to: email, subject: SUBJECT[language], text });
  }
  await ctx.db
    .updateTable('notifications')
    .set({ mail_at: null })
    .where(
      'id',
      'in',
      waiting.map(({ id }) => id),
    )
    .execute();
}

export const mailUnseenNotifications = scheduled(
  'mail-unseen-notifications',
  '* * * * *',
  async (ctx) => {
    const due = await ctx.db
      .selectFrom('notifications')
      .select('user_id')
      .distinct()
      .where('mail_at', '<=', ctx.now().toISOString())
      .execute();
    for (const { user_id } of due) {
      // One member's dead mailbox must not hold up the others; theirs is tried again an hour later.
      await mailUnseen(ctx, user_id).catch(async (err: unknown) => {
        ctx.log.warn({ err }, 'notifications were not mailed');
        const mail_at = new Date(ctx.now().getTime() + 3_600_000).toISOString();
        await ctx.db
          .updateTable('notifications')
          .set({ mail_at })
          .where('user_id', '=', user_id)
          .where('mail_at', 'is not', null)
          .execute();
      });
    }
  },
);
