import { TIME_ZONE } from '@kvadrat/core/local';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Context } from './context';
import type { Engine } from './database/engine';

/** Background work. A job may run more than once, so it must be safe to repeat. */
export interface Job<Payload extends object = object> {
  name: string;
  run(ctx: Context, payload: Payload): Promise<void>;
  /** After this long a run counts as dead and is tried again. */
  timeoutSeconds?: number;
  event?: string;
  cron?: string;
}

/** Something that happened in one feature, for features further right to react to. */
export interface Event<Payload extends object> {
  name: string;
  /** Only carries the type. */
  payload?: Payload;
}

export function defineEvent<Payload extends object>(name: string): Event<Payload> {
  return { name };
}

export function defineJob<Payload extends object>(job: Job<Payload>): Job<Payload> {
  return job;
}

export function onEvent<Payload extends object>(
  event: Event<Payload>,
  name: string,
  run: Job<Payload>['run'],
): Job<Payload> {
  return { name, event: event.name, run };
}

/** Runs by Sarajevo's clock, once however many servers there are. */
export function scheduled(name: string, cron: string, run: (ctx: Context) => Promise<void>): Job {
  return { name, cron, run, timeoutSeconds: 1800 };
}

export interface JobQueue {
  boss: PgBoss;
  known: Job[];
}

/** Queues a job through `ctx.db`, so inside a transaction it is kept only if that commits. */
export async function enqueue<Payload extends object>(
  ctx: Context,
  job: Job<Payload>,
  payload: Payload,
  delaySeconds = 0,
): Promise<void> {
  await ctx.jobs.boss.send(job.name, payload, {
    startAfter: delaySeconds,
    db: { executeSql: (text, values) => ctx.db.executeQuery(CompiledQuery.raw(text, values)) },
  });
}

export async function emit<Payload extends object>(
  ctx: Context,
  event: Event<Payload>,
  payload: Payload,
): Promise<void> {
  for (const job of ctx.jobs.known) {
    if (job.event === event.name) await enqueue(ctx, job, payload);
  }
}

export async function openJobQueue(
  engine: Engine,
  known: Job[],
  log: Logger,
  isServer: boolean,
): Promise<JobQueue> {
  // pg-boss reports on a job that outlives the shutdown without waiting for the answer, and a refusal
  // from the closed database would go unhandled. Such a job runs again at the next start.
  let hasStopped = false;
  const boss = new PgBoss({
    db: {
      executeSql: (text, values) =>
        hasStopped ? new Promise(() => undefined) : engine.executeSql(text, values),
    },
    supervise: isServer,
    schedule: isServer,
    maintenanceIntervalSeconds: 30,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 1,
  });
  boss.on('error', (err) => log.error({ err }, 'the job queue failed'));
  boss.on('stopped', () => (hasStopped = true));
  await boss.start();
  for (const { name, timeoutSeconds = 120 } of known) {
    await boss.createQueue(name, {
      name,
      expireInSeconds: timeoutSeconds,
      retryLimit: 8,
      retryDelay: 2,
      retryBackoff: true,
    });
  }
  return { boss, known };
}

const BATCH_SIZE = 10;

export async function startWorkers(ctx: Context): Promise<void> {
  const { boss, known } = ctx.jobs;
  for (const job of known) {
    if (job.cron) await boss.schedule(job.name, job.cron, {}, { tz: TIME_ZONE });
    const options = { batchSize: BATCH_SIZE, pollingIntervalSeconds: job.cron ? 30 : 1 };
    const worker: string = await boss.work<object>(job.name, options, async (batch) => {
      for (const { id, data } of batch) {
        await job.run(ctx, data).catch((err: unknown) => {
          ctx.log.error({ err, job: job.name }, 'a job failed');
          return boss.fail(job.name, id);
        });
      }
      if (batch.length === BATCH_SIZE) setImmediate(() => boss.notifyWorker(worker));
    });
  }
}
