import { randomBytes } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, inject } from 'vitest';

import { authenticate, FEATURES } from '../features';
import { createLog } from '../platform/log';
import { startServer } from '../platform/server';
import { readSettings } from '../platform/settings';
import { clientOf, signIn } from './client';
import { administer, databaseUrl } from './postgres';

/** A migrated, empty data folder, and the settings that go with it on the engine under test. */
export async function freshData() {
  const { scratch, template } = inject('run');
  const name = `${template}_${randomBytes(4).toString('hex')}`;
  const data = join(scratch, name);
  await cp(join(scratch, 'template'), data, { recursive: true });
  await administer(`create database ${name} template ${template}`);
  return { data, env: { DATABASE_URL: databaseUrl(name) } };
}

/** The real server in this process, on a real database and port, with a clock that tests can move. */
export async function startTestServer({ mode = 'demo', env = {}, flags = {}, ...launch } = {}) {
  const fresh = await freshData();
  const logLines = [];
  let aheadMs = 0;
  const server = await startServer({
    mode,
    authenticate,
    features: FEATURES,
    settings: readSettings(
      { data: fresh.data, port: 0, rateLimit: 1e6, ...flags },
      { ...fresh.env, ...env },
    ),
    log: createLog('info', {
      write(line) {
        logLines.push(line);
        if (JSON.parse(line).level >= 50 && mode === 'demo') console.error(line);
      },
    }),
    now: () => new Date(Date.now() + aheadMs),
    ...launch,
  });
  return {
    ...server,
    logLines,
    guest: clientOf(server.url),
    signIn: (email = `${randomBytes(6).toString('hex')}@example.com`) => signIn(server.url, email),
    operator: () => signIn(server.url, 'operator@example.com'),
    advanceMinutes: (minutes) => void (aheadMs += minutes * 60_000),
    /** Waits until every job that is due has run. */
    async settle() {
      const due = sql`select name from pgboss.job where state < 'completed' and start_after <= now()`;
      await expect
        .poll(async () => (await due.execute(server.ctx.db)).rows, {
          timeout: 50_000,
          interval: 100,
        })
        .toEqual([]);
    },
  };
}

/** One server for all tests of a file or `describe`. */
export function useTestServer(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.stop?.());
  return server;
}
