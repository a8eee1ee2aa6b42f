import { describe, expect, onTestFinished, test } from 'vitest';

import { clientOf, startMailServer, startTestServer, useTestServer } from '#testing';

const { inbox, env } = await startMailServer();

describe('a real server', () => {
  const server = useTestServer({ mode: 'serve', env });
  const verify = (email, code) => server.guest.post('/auth/verify', { email, code });
  async function mailedCode(email) {
    expect((await server.guest.post('/auth/code', { email })).status).toBe(200);
    return /code is (\d{6})/.exec(inbox.at(-1).text)[1];
  }

  test('a mailed code signs in once, however the address is typed', async () => {
    const code = await mailedCode(' Amra@Example.com ');
    expect(inbox.at(-1).to).toBe('amra@example.com');
    const { body } = await verify('AMRA@example.com', code);
    expect((await clientOf(server.url, body.token).get('/me')).body).toMatchObject({
      email: 'amra@example.com',
      role: 'member',
      credit_balance: 0,
      is_operator: false,
    });
    expect((await verify('amra@example.com', code)).body.error.code).toBe('wrong_code');
  });

  test('a code expires after ten minutes, and the demo code never works', async () => {
    const code = await mailedCode('late@example.com');
    expect((await verify('late@example.com', '000000')).status).toBe(400);
    server.advanceMinutes(10);
    expect((await verify('late@example.com', code)).status).toBe(400);
  });

  test('five wrong tries lock the address for a while, also across a resend', async () => {
    const email = 'guessed@example.com';
    await mailedCode(email);
    await Promise.all([1, 2, 3].map(() => verify(email, '000000')));
    const code = await mailedCode(email);
    await Promise.all([4, 5].map(() => verify(email, '000000')));
    expect((await verify(email, code)).status).toBe(429);
    expect((await server.guest.post('/auth/code', { email })).status).toBe(429);
    server.advanceMinutes(15);
    expect((await verify(email, await mailedCode(email))).status).toBe(200);
  });

  test('a token is stored hashed, and signing out ends it', async () => {
    const { token } = (await verify('out@example.com', await mailedCode('out@example.com'))).body;
    expect(
      JSON.stringify(await server.ctx.db.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(token);
    const member = clientOf(server.url, token);
    await member.post('/auth/sign-out');
    expect((await member.get('/me')).status).toBe(401);
    expect(server.logLines.join()).not.toContain(token);
  });

  test('refused mail is a clear error, and no address reaches the log', async () => {
    const { status, body } = await server.guest.post('/auth/code', { email: 'bounce@example.com' });
    expect([status, body.error.code]).toEqual([503, 'mail_failed']);
    expect(server.logLines.join()).toContain('a sign-in code was not sent');
    expect(server.logLines.join()).not.toContain('@example.com');
  });
});

test('without mail, a code goes only to an attached terminal', async () => {
  const printed = [];
  const server = await startTestServer({ mode: 'serve', terminal: (line) => printed.push(line) });
  onTestFinished(server.stop);
  await server.guest.post('/auth/code', { email: 'a@example.com' });
  const code = printed[0].slice(-6);
  expect((await server.guest.post('/auth/verify', { email: 'a@example.com', code })).status).toBe(
    200,
  );
  expect(server.logLines.join()).not.toMatch(new RegExp(`[ "]${code}\\b`));

  server.ctx.terminal = null;
  expect((await server.guest.post('/auth/code', { email: 'a@example.com' })).body.error.code).toBe(
    'mail_not_set_up',
  );
});
