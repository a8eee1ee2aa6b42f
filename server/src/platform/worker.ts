import { existsSync } from 'node:fs';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/**
 * Starts `<name>.worker.ts` in a thread of its own. The build puts each such file beside the
 * command's bundle; tests that run from source use the same built files.
 */
export function startWorker(name: string, options?: WorkerOptions): Worker {
  const bundled = new URL(`${name}.worker.js`, import.meta.url);
  const fromSource = new URL(`../../../dist/server/${name}.worker.js`, import.meta.url);
  return new Worker(existsSync(bundled) ? bundled : fromSource, options);
}
