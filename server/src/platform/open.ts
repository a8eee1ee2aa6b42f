import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import { Kysely, PostgresDialect } from 'kysely';
import type { Logger } from 'pino';

import { transaction, type Context } from './context';
import { openEmbedded } from './database/embedded';
import { migrate } from './database/migrate';
import { connectPostgres } from './database/postgres';
import type { Database, Tables } from './database/schema';
import { embeddedUpkeep } from './database/upkeep';
import { InputError } from './errors';
import type { Feature } from './feature';
import { diskStore } from './files';
import { forgetOldReplies } from './http/idempotency';
import { keepFirstValue, readValue } from './instance';
import { openJobQueue } from './jobs';
import { createMailer } from './mail';
import type { Mode, Settings } from './settings';
import { Sockets } from './sockets';

export interface Opening {
  features: Feature[];
  settings: Settings;
  log: Logger;
  /** Left out by commands, which accept the data of either mode. */
  mode?: Mode;
  terminal?: Context['terminal'];
  now?: Context['now'];
}

async function claimMode(db: Database, mode: Mode): Promise<void> {
  if ((await keepFirstValue(db, 'mode', mode)) === mode) return;
  throw new InputError(
    mode === 'demo'
      ? 'This is the data of a real server. The demo lets anyone sign in, so it will not open it.'
      : 'This is demo data, where anyone could sign in. Give the server a folder or database of its own.',
  );
}

/** Opens and migrates the data. With the embedded database, the caller holds the folder's lock. */
export async function openContext({
  features,
  settings,
  log,
  mode,
  terminal,
  now,
}: Opening): Promise<Context> {
  const engine = settings.DATABASE_URL
    ? connectPostgres(settings.DATABASE_URL, log)
    : await openEmbedded(join(settings.data, 'database'));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: engine.pool }) });
  const jobs = [
    forgetOldReplies,
    ...(settings.DATABASE_URL ? [] : embeddedUpkeep),
    ...features.flatMap((feature) => feature.jobs ?? []),
  ];
  try {
    await migrate(db, features);
    if (mode) await claimMode(db, mode);
    const ctx: Context = {
      db,
      settings,
      log,
      secret: await keepFirstValue(db, 'secret', randomBytes(32).toString('base64url')),
      jobs: await openJobQueue(engine, jobs, log, mode !== undefined),
      files: diskStore(join(settings.data, 'media')),
      sockets: new Sockets(),
      mailer: createMailer(settings),
      terminal: terminal ?? null,
      isDemo: (await readValue(db, 'mode')) === 'demo',
      now: now ?? (() => new Date()),
    };
    for (const feature of features) await feature.prepare?.(ctx);
    return ctx;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.jobs.boss.stop({ timeout: 10_000 });
  await ctx.db.destroy();
}

export async function addSampleData(ctx: Context, features: Feature[]): Promise<void> {
  for (const { name, sample } of features) {
    if (!sample) continue;
    await transaction(ctx, async (ctx) => {
      const claim = randomBytes(8).toString('hex');
      if ((await keepFirstValue(ctx.db, `sample:${name}`, claim)) === claim) await sample(ctx);
    });
  }
}
