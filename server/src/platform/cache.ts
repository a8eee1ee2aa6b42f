import { randomUUID } from 'node:crypto';

import type { Context } from './context';
import { readValue, writeValue } from './instance';
import type { Settings } from './settings';

export interface SharedCache<T> {
  read: (ctx: Context) => Promise<T>;
  /** Call in the transaction that changes what `load` reads. */
  invalidate: (ctx: Context) => Promise<void>;
}

interface Loaded<T> {
  revision: string | undefined;
  value: Promise<T>;
  settled: boolean;
}

/** A value kept in memory and reloaded when any process on the database has invalidated it. */
export function sharedCache<T>(name: string, load: (ctx: Context) => Promise<T>): SharedCache<T> {
  const revisionName = `revision:${name}`;
  const byServer = new WeakMap<Settings, Loaded<T>>();
  return {
    async read(ctx) {
      const revision = await readValue(ctx.db, revisionName);
      const held = byServer.get(ctx.settings);
      // A transaction must not wait for another caller's load, which may be waiting for its connection.
      if (held && held.revision === revision && (held.settled || !ctx.db.isTransaction))
        return held.value;

      const loading: Loaded<T> = { revision, value: load(ctx), settled: false };
      byServer.set(ctx.settings, loading);
      loading.value.then(
        () => (loading.settled = true),
        () => byServer.delete(ctx.settings),
      );
      return loading.value;
    },
    invalidate: (ctx) => writeValue(ctx.db, revisionName, randomUUID()),
  };
}
