import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FEATURES } from '../features';
import { createLog } from '../platform/log';
import { closeContext, openContext } from '../platform/open';
import { readSettings } from '../platform/settings';
import { administer, databaseUrl } from './postgres';

/** Migrates one database for the whole run; each test server starts from a copy of it. */
export default async function setUp({ provide }) {
  execFileSync(process.execPath, ['scripts/build.mjs', 'server']);
  const scratch = await mkdtemp(join(tmpdir(), 'kvadrat-test-'));
  const template = `kvadrat_${randomBytes(4).toString('hex')}`;
  await administer(`create database ${template}`);

  const settings = readSettings(
    { data: join(scratch, 'template') },
    { DATABASE_URL: databaseUrl(template) },
  );
  await mkdir(settings.data);
  await closeContext(await openContext({ settings, features: FEATURES, log: createLog('warn') }));
  provide('run', { scratch, template });

  return async () => {
    await rm(scratch, { recursive: true, force: true });
    const made = await administer(
      `select datname from pg_database where datname like '${template}%'`,
    );
    for (const { datname } of made) await administer(`drop database ${datname} with (force)`);
  };
}
