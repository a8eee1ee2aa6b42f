import { getMe, requestCode, signOut, updateMe, verifyCode } from '@kvadrat/core/accounts';

import type { Api } from '#platform';

import { redeemCode, sendCode } from './codes';
import { endSession, startSession } from './sessions';
import { findOrCreateUser, findUser } from './users';

export function routes(api: Api): void {
  api.handle(requestCode, async ({ ctx, body, language }) => {
    await sendCode(ctx, body.email, language);
    return { ok: true };
  });

  api.handle(verifyCode, async ({ ctx, body, language }) => {
    await redeemCode(ctx, body.email, body.code);
    const user = await findOrCreateUser(ctx, body.email, language);
    return { token: await startSession(ctx, user.id), user };
  });

  api.handle(signOut, async ({ ctx, viewer }) => {
    await endSession(ctx, viewer.sessionId);
    return { ok: true };
  });

  api.handle(getMe, ({ ctx, viewer }) => findUser(ctx, viewer.id));

  api.handle(updateMe, async ({ ctx, viewer, body }) => {
    if (Object.keys(body).length > 0) {
      await ctx.db.updateTable('users').set(body).where('id', '=', viewer.id).execute();
    }
    return findUser(ctx, viewer.id);
  });
}
