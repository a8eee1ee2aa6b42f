import { InputError } from './errors';
import { lockOrAwaitAnswer, type FolderLock } from './folder-lock';
import { createHttpServer } from './http/app';
import type { Authenticate } from './http/request';
import type { Context } from './context';
import { startWorkers } from './jobs';
import { addSampleData, closeContext, openContext, type Opening } from './open';
import type { Mode } from './settings';
import { answerTask } from './tasks';

export interface Launch extends Opening {
  mode: Mode;
  authenticate: Authenticate;
  withSampleData?: boolean;
  /** The folder of the web build; without it only the API is served. */
  webRoot?: string;
}

export interface RunningServer {
  url: string;
  ctx: Context;
  /** Finishes the requests and jobs under way, then lets go of the data. */
  stop: () => Promise<void>;
}

async function lockForServer(folder: string): Promise<FolderLock> {
  const attempt = await lockOrAwaitAnswer(folder, '{}');
  if ('lock' in attempt) return attempt.lock;
  throw new InputError(`Another Kvadrat server is already using ${folder}.`);
}

export async function startServer(launch: Launch): Promise<RunningServer> {
  const { features, settings } = launch;
  const undo: (() => Promise<unknown>)[] = [];
  const stop = async (): Promise<void> => {
    for (const step of undo.splice(0).reverse()) await step();
  };

  try {
    const lock = settings.DATABASE_URL ? null : await lockForServer(settings.data);
    if (lock) undo.push(lock.release);

    const ctx = await openContext(launch);
    undo.push(() => closeContext(ctx));
    if (launch.withSampleData) await addSampleData(ctx, features);
    lock?.answerWith((message) => answerTask(ctx, features, message));

    const http = await createHttpServer(ctx, launch);
    undo.push(() => http.close());
    const url = await http
      .listen({ port: settings.port, host: settings.host })
      .catch((error: Error) => {
        throw new InputError(
          `Cannot listen on ${settings.host}:${settings.port} (${error.message}). Choose another --port or --host.`,
        );
      });
    await startWorkers(ctx);
    return { url, ctx, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
