import { expect, onTestFinished, test } from 'vitest';

import { plainPhoto, startTestServer, useTestServer } from '#testing';

const server = useTestServer();

test('the OpenAPI document describes the routes from their schemas', async () => {
  const { paths } = (await server.guest.get('/openapi.json')).body;
  expect(
    paths['/api/auth/verify'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['email', 'code']);
  expect(paths['/api/me'].get.security).toEqual([{ bearer: [] }]);
});

test('errors have one shape, name their fields and follow Accept-Language', async () => {
  const { status, body } = await server.guest.post(
    '/auth/code',
    { email: 'x' },
    { 'accept-language': 'hr-HR' },
  );
  expect(status).toBe(400);
  expect(body.error).toEqual({
    code: 'invalid',
    message: 'Provjerite unesene podatke.',
    fields: { email: 'Unesite ispravnu e-mail adresu.' },
  });
  expect((await server.guest.get('/nowhere')).body.error.code).toBe('not_found');
  expect((await server.guest.post('/auth/code', { email: 'x'.repeat(300_000) })).status).toBe(413);
  const broken = await fetch(`${server.url}/api/auth/code`, {
    method: 'POST',
    body: '{',
    headers: { 'content-type': 'application/json' },
  });
  expect(broken.status).toBe(400);
});

test('a fact sent outside attrs is refused, not dropped', async () => {
  const { status, body } = await (await server.signIn()).postListing({ year_built: 1975 });
  expect([status, body.error.fields]).toEqual([
    400,
    { year_built: 'This fact belongs in "attrs".' },
  ]);
});

test('access is checked before input', async () => {
  expect((await server.guest.post('/listings', {})).status).toBe(401);
  expect((await (await server.signIn()).post('/admin/registry-imports')).status).toBe(403);
});

test('an Idempotency-Key makes simultaneous twins one request, and cannot serve another', async () => {
  const seller = await server.signIn();
  const photos = [(await seller.upload('/media', await plainPhoto())).body.url];
  const key = { 'idempotency-key': 'first' };
  const replies = await Promise.all([1, 2, 3].map(() => seller.postListing({ photos }, key)));
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect((await seller.postListing({ photos, price_bam: 99_000 }, key)).status).toBe(409);
});

test.each([
  ['is ignored by default', {}, [200, 200, 429]],
  ['counts behind a configured proxy', { TRUSTED_PROXIES: '127.0.0.1' }, [200, 200, 200]],
])('a forwarded address %s', async (_name, env, expected) => {
  const limited = await startTestServer({ env, flags: { rateLimit: 2 } });
  onTestFinished(limited.stop);
  const statuses = [];
  for (const client of [1, 2, 3]) {
    statuses.push(
      (await limited.guest.get('/health', { 'x-forwarded-for': `127.0.1.${client}` })).status,
    );
  }
  expect(statuses).toEqual(expected);
});
