import { once } from 'node:events';

import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';

import { startMailServer, useTestServer } from '#testing';

import { notify } from '.';
import { mailUnseenNotifications } from './mailing';

const { inbox, env } = await startMailServer();
const server = useTestServer({ env: { ...env, PUBLIC_URL: 'https://kvadrat.example' } });

const tell = ({ user }, text, extra = {}) =>
  notify(server.ctx, user.id, {
    kind: 'test',
    title: { bs: 'Naslov', en: 'Title' },
    body: { bs: text, en: text },
    link: '/saved',
    ...extra,
  });

function connect(token) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => socket.close());
  return socket;
}

test('a notice is pushed to its member alone, and signing out ends the socket', async () => {
  const [member, stranger] = [await server.signIn(), await server.signIn()];
  const [socket, strangers] = [connect(member.token), connect(stranger.token)];
  const overheard = [];
  strangers.onAny((event) => overheard.push(event));
  await Promise.all([once(socket, 'connect'), once(strangers, 'connect')]);

  const pushed = once(socket, 'notification:new');
  await tell(member, 'hello');
  expect((await pushed)[0]).toMatchObject({ title: 'Title', body: 'hello', link: '/saved' });

  const ended = once(socket, 'disconnect');
  await member.post('/auth/sign-out');
  await ended;
  expect(overheard).toEqual([]);
  expect((await once(connect(member.token), 'connect_error'))[0].message).toBe(
    'Sign in to continue.',
  );
});

test('a newer notice replaces an unseen one on the same subject', async () => {
  const member = await server.signIn();
  for (const text of ['first', 'second']) await tell(member, text, { subject: 'chat' });
  expect((await member.get('/notifications')).body).toMatchObject({
    unseen: 1,
    items: [{ body: 'second' }],
  });
});

test('what stays unseen for ten minutes is mailed once, together, unless the member opted out', async () => {
  const [away, present, optedOut] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ];
  await optedOut.put('/notifications/settings', { by_mail: false });
  for (const member of [await server.signIn('bounce@example.com'), away, present, optedOut])
    await tell(member, 'one');
  await tell(away, 'two');
  await present.post('/notifications/seen', {
    ids: (await present.get('/notifications')).body.items.map(({ id }) => id),
  });

  const mailAfter = async (minutes) => {
    server.advanceMinutes(minutes);
    await mailUnseenNotifications.run({ ...server.ctx, isDemo: false });
    return inbox.filter(({ to }) =>
      [away, present, optedOut].some(({ user }) => user.email === to),
    );
  };
  await server.ctx.jobs.boss.offWork(mailUnseenNotifications.name);
  expect(await mailAfter(9)).toEqual([]);
  const mails = await mailAfter(1);
  expect(mails).toEqual([
    {
      to: away.user.email,
      text: expect.stringMatching(/one\s+https:\/\/kvadrat.example\/saved\s+Title\s+two/),
    },
  ]);
  expect(await mailAfter(60)).toEqual(mails);
});
