import type { Logger } from 'pino';

import type { Database } from './database/schema';
import type { FileStore } from './files';
import type { JobQueue } from './jobs';
import type { Mailer } from './mail';
import type { Settings } from './settings';
import type { Sockets } from './sockets';

/** Everything that a feature's functions may touch. */
export interface Context {
  db: Database;
  jobs: JobQueue;
  files: FileStore;
  sockets: Sockets;
  mailer: Mailer | null;
  /** Writes to the person at the server's terminal, if one is attached. */
  terminal: ((line: string) => void) | null;
  log: Logger;
  settings: Settings;
  isDemo: boolean;
  /** Signs media addresses and sign-in codes; every process on one database has the same. */
  secret: string;
  now: () => Date;
}

/**
 * Runs `work` in a transaction, joining the one that `ctx` is already in. Name the inner context
 * `ctx` too: the embedded database has one connection, so using the outer one would hang.
 */
export function transaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  return ctx.db.isTransaction
    ? work(ctx)
    : ctx.db.transaction().execute((db) => work({ ...ctx, db }));
}
