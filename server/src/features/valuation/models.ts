import { Mutex } from 'async-mutex';
import { sql } from 'kysely';

import { defineJob, enqueue, type Context } from '#platform';

import { createValuer, MODEL_FORMAT, type Model, type Valuer } from '../../estimator';
import { fitInWorker } from './fitting';
import type { FromWorker } from './refit.worker';
import type { Survey } from './survey';
import type { RefitCause } from './tables';

/** One version of the model with the sales that it values from, ready in this process. */
export interface LoadedModel {
  version: number;
  model: Model;
  valuer: Valuer;
  survey: Survey;
}

interface Holder {
  loaded?: LoadedModel;
  /** One worker at a time, since each holds the whole register. */
  turn: Mutex;
}

const VERSIONS_KEPT = 14;

const holders = new WeakMap<Context['settings'], Holder>();

function holderOf({ settings }: Context): Holder {
  const holder = holders.get(settings) ?? { turn: new Mutex() };
  holders.set(settings, holder);
  return holder;
}

function hold(ctx: Context, version: number, { data, survey }: FromWorker): LoadedModel {
  const loaded = { version, model: data.model, valuer: createValuer(data), survey };
  holderOf(ctx).loaded = loaded;
  return loaded;
}

/** The newest stored version, and the oldest that knows the present register; 0 for none. */
function storedVersions({ db }: Context): Promise<{ newest: number; required: number }> {
  return db
    .selectFrom('valuation_models')
    .select([
      sql<number>`coalesce(max(version) filter (where format = ${MODEL_FORMAT}), 0)`.as('newest'),
      sql<number>`coalesce(max(version) filter (where cause = 'register'), 0)`.as('required'),
    ])
    .executeTakeFirstOrThrow();
}

async function fitAndStore(ctx: Context, cause: RefitCause): Promise<LoadedModel> {
  // Numbered before the sales are read, so that a higher version never knows an older register.
  const { version } = await ctx.db
    .selectNoFrom(sql<number>`nextval('valuation_model_versions')::integer`.as('version'))
    .executeTakeFirstOrThrow();
  const fitted = await fitInWorker(ctx);
  await ctx.db
    .insertInto('valuation_models')
    .values({
      version,
      cause,
      format: MODEL_FORMAT,
      model: fitted.modelText,
      fitted_at: ctx.now().toISOString(),
    })
    .execute();
  await ctx.db
    .deleteFrom('valuation_models')
    .where('version', '<=', version - VERSIONS_KEPT)
    .execute();
  return hold(ctx, version, fitted);
}

/** Once this resolves, valuations use the register as it stood at the call. */
export async function refit(ctx: Context, cause: RefitCause): Promise<void> {
  await holderOf(ctx).turn.runExclusive(() => fitAndStore(ctx, cause));
}

function loadNewest(ctx: Context): Promise<LoadedModel> {
  const holder = holderOf(ctx);
  return holder.turn.runExclusive(async () => {
    const { newest, required } = await storedVersions(ctx);
    if (holder.loaded && holder.loaded.version >= newest) return holder.loaded;
    if (newest === 0 || newest < required) return fitAndStore(ctx, 'routine');
    const { model } = await ctx.db
      .selectFrom('valuation_models')
      .select('model')
      .where('version', '=', newest)
      .executeTakeFirstOrThrow();
    return hold(ctx, newest, await fitInWorker(ctx, model));
  });
}

/** Picks up what any process has fitted. It may wait for a worker, so call it outside transactions. */
export async function currentModel(ctx: Context): Promise<LoadedModel> {
  const { newest, required } = await storedVersions(ctx);
  const { loaded, turn } = holderOf(ctx);
  if (!loaded || loaded.version < Math.min(required, newest)) return loadNewest(ctx);
  if (loaded.version < newest && !turn.isLocked()) {
    loadNewest(ctx).catch((err: unknown) =>
      ctx.log.error({ err }, 'a valuation model did not load'),
    );
  }
  return loaded;
}

export const warmUp = defineJob({
  name: 'load-valuation-model',
  timeoutSeconds: 900,
  run: async (ctx) => void (await currentModel(ctx)),
});

/** Spares the first visitor after a restart the wait. */
export async function loadAfterStart(ctx: Context): Promise<void> {
  const { newest, required } = await storedVersions(ctx);
  if (newest || required) await enqueue(ctx, warmUp, {});
}
