import { setTimeout } from 'node:timers/promises';

import { sql, type Updateable } from 'kysely';

import { ApiError, emit, transaction, type Context, type Tables } from '#platform';

import { awaitFollowers, registerChanged } from './changes';
import { currentSalesJson, stage } from './sales';
import { inThread, surroundingsOf } from './thread';

const HEARTBEAT_MS = 3000;
const QUEUE_POLL_MS = 250;
const BATCHES_PER_CHECKPOINT = 10;
/** Lets a waiting request run all of its queries, and not just one, between two batches. */
const PAUSE_MS = 10;
/** How far the progress bar stands after each stage. */
const PROGRESS = { read: 0.15, planned: 0.25, stored: 0.8 };

const INTERRUPTED = {
  bs: 'Uvoz je prekinut i ništa nije promijenjeno. Pokušajte ponovo.',
  en: 'The import was interrupted and changed nothing. Try again.',
};

/** Closes imports whose process has died: those silent for too long, or all of them. */
export async function closeAbandoned({ db }: Context, silentSeconds = 30): Promise<void> {
  await db
    .updateTable('registry_imports')
    .set({ status: sql`case when is_applied then 'done' else 'failed' end`, error: INTERRUPTED })
    .where('status', '=', 'running')
    .where('alive_at', '<=', sql<string>`now() - make_interval(secs => ${silentSeconds})`)
    .execute();
}

export function openImport(
  { db }: Context,
  file_name: string,
): Promise<{ id: string; number: number }> {
  return db
    .insertInto('registry_imports')
    .values({ file_name, status: 'running' })
    .returning(['id', 'number'])
    .executeTakeFirstOrThrow();
}

export async function isImportRunning(ctx: Context, before = 2 ** 31 - 1): Promise<boolean> {
  await closeAbandoned(ctx);
  const running = ctx.db
    .selectFrom('registry_imports')
    .select('id')
    .where('status', '=', 'running')
    .where('number', '<', before);
  return Boolean(await running.executeTakeFirst());
}

/** Throws once the import has been closed, so that one given up for dead cannot apply itself. */
async function update(
  { db }: Context,
  number: number,
  changes: Updateable<Tables['registry_imports']>,
): Promise<void> {
  await db
    .updateTable('registry_imports')
    .set({ ...changes, alive_at: sql`now()` })
    .where('number', '=', number)
    .where('status', '=', 'running')
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Stages the file's changes in short commits, then shows them with one. Says whether any sale changed. */
function stageAndApply(ctx: Context, number: number, bytes: Uint8Array): Promise<boolean> {
  return inThread(async (ask) => {
    await ask('read', bytes, await surroundingsOf(ctx));
    await update(ctx, number, { progress: PROGRESS.read });
    for await (const stored of currentSalesJson(ctx)) await ask('compare', stored);
    const { counts, changesSales } = await ask('plan');

    for (let batch, sent = 1; (batch = await ask('nextBatch')); sent += 1) {
      await stage(ctx, number, batch);
      await setTimeout(PAUSE_MS);
      if (sent % BATCHES_PER_CHECKPOINT > 0) continue;
      await update(ctx, number, {
        progress: PROGRESS.planned + batch.share * (PROGRESS.stored - PROGRESS.planned),
      });
      // Left alone, the embedded database would write it all out in one long pause.
      if (!ctx.settings.DATABASE_URL) await sql`checkpoint`.execute(ctx.db);
    }

    await transaction(ctx, async (ctx) => {
      await update(ctx, number, { is_applied: true, counts, progress: PROGRESS.stored });
      if (changesSales) await emit(ctx, registerChanged, {});
    });
    return changesSales;
  });
}

/**
 * Runs an opened import after those before it, and records how it ended. The file stays in memory:
 * it may hold names, so it is never written anywhere.
 */
export async function runImport(ctx: Context, number: number, bytes: Uint8Array): Promise<void> {
  const heartbeat = setInterval(
    () => void update(ctx, number, {}).catch(() => undefined),
    HEARTBEAT_MS,
  );
  try {
    while (await isImportRunning(ctx, number)) await setTimeout(QUEUE_POLL_MS);
    if (await stageAndApply(ctx, number, bytes)) await awaitFollowers(ctx);
    await update(ctx, number, { status: 'done' });
  } catch (err) {
    if (!(err instanceof ApiError)) ctx.log.error({ err }, 'an import failed');
    await ctx.db
      .updateTable('registry_imports')
      .set({
        status: 'failed',
        is_applied: false,
        counts: null,
        error: err instanceof ApiError ? err.text : INTERRUPTED,
      })
      .where('number', '=', number)
      .execute();
    // It may have failed after it was applied.
    if (!(err instanceof ApiError)) await emit(ctx, registerChanged, {});
  } finally {
    clearInterval(heartbeat);
  }
}
