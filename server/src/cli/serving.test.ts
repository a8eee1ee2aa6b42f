import { expect, onTestFinished, test } from 'vitest';

import { clientOf, freshData, kvadrat, ON_POSTGRES, signIn, spawnServer } from '#testing';

test('a server keeps its data across a kill, takes commands while it runs, and stops cleanly', async () => {
  const { data, env } = await freshData();
  const demo = ['demo', '--empty', '--data', data];
  const first = await spawnServer(demo, env);
  onTestFinished(() => first.stop());
  const member = await signIn(first.url, 'boss@example.com');

  expect(kvadrat(['operator', 'add', ' Boss@example.com', '--data', data], env).stdout).toBe(
    'boss@example.com is an operator.\n',
  );
  if (!ON_POSTGRES)
    expect(kvadrat([...demo, '--port', '0'])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('already using'),
    });

  await first.stop('SIGKILL');
  const second = await spawnServer(demo, env);
  onTestFinished(() => second.stop());
  expect((await clientOf(second.url, member.token).get('/me')).body.is_operator).toBe(true);
  expect(await second.stop()).toBe(0);

  expect(kvadrat(['serve', '--data', data, '--port', '0'], env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('This is demo data'),
  });
}, 120_000);

test('the demo refuses the data of a real server', async () => {
  const { data, env } = await freshData();
  await (await spawnServer(['serve', '--data', data], env)).stop();
  expect(kvadrat(['demo', '--data', data, '--port', '0'], env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('data of a real server'),
  });
});

test('a bad setting is named, without its value', () => {
  const { status, stderr } = kvadrat(['serve'], { DATABASE_URL: 'mysql://root:secret@localhost' });
  expect(status).toBe(1);
  expect(stderr).toContain('DATABASE_URL');
  expect(stderr).not.toContain('secret');
});
