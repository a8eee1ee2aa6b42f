import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { clientOf, signIn } from '../../server/src/testing/client';
import { spawnServer } from '../../server/src/testing/command';

export { GRBAVICA, plainPhoto } from '../../server/src/testing/client';
export { kvadrat } from '../../server/src/testing/command';
export { HAS_REFERENCE, referencePath } from '../../server/src/testing/reference';
export { expect };

/**
 * Each worker has a real `kvadrat demo --empty` of its own, which its tests share. A test that needs
 * a market to itself uses a town that no other test does.
 */
export const test = base.extend({
  demoFlags: [['--empty'], { scope: 'worker', option: true }],
  server: [
    async ({ demoFlags }, use) => {
      const data = await mkdtemp(join(tmpdir(), 'kvadrat-e2e-'));
      const server = await spawnServer([
        'demo',
        ...demoFlags,
        '--data',
        data,
        '--rate-limit',
        '1000000',
      ]);
      await use({
        ...server,
        data,
        guest: clientOf(server.url),
        signIn: (email = `${crypto.randomUUID()}@example.com`) => signIn(server.url, email),
        operator: () => signIn(server.url, 'operator@example.com'),
      });
      await server.stop();
      await rm(data, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await use(page);
    expect(crashes).toEqual([]);
  },
  /** A new member, signed in on `page`, as an API client. */
  member: async ({ page, server }, use) => {
    const member = await server.signIn();
    await signInOnPage(page, member);
    await use(member);
  },
});

/** Leaves the device as signing in would, without going through the form. */
export async function signInOnPage(page, { token, user }) {
  await page.goto('/api/health');
  await page.evaluate(
    ([token, user]) => {
      localStorage.setItem('session-token', token);
      localStorage.setItem('account\\user', JSON.stringify(user));
    },
    [token, user],
  );
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
