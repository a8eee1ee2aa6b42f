import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(new URL('../../../dist/server/kvadrat.js', import.meta.url));

// Settings of the developer's own server must not reach a test's.
const environment = (env) => ({ PATH: process.env.PATH, ...env });

/** Runs the built `kvadrat` command to its end. */
export function kvadrat(args, env = {}) {
  return spawnSync(process.execPath, [COMMAND, ...args], {
    env: environment(env),
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
    timeout: 300_000,
  });
}

/** Starts `kvadrat serve` or `kvadrat demo` as a process, on a free port. */
export async function spawnServer(args, env = {}) {
  const child = spawn(process.execPath, [COMMAND, ...args, '--port', '0'], {
    env: environment(env),
  });
  const exited = once(child, 'exit');
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (!url) continue;
    const stop = async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    };
    return { url, pid: child.pid, stop, log: () => log };
  }
  throw new Error(`The server did not start: ${log}`);
}
