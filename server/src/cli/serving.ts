import { fileURLToPath } from 'node:url';

import { Command } from 'commander';

import { authenticate, FEATURES } from '../features';
import { createLog } from '../platform/log';
import { startServer } from '../platform/server';
import { DATA_FOLDERS, readSettings, type Flags, type Mode } from '../platform/settings';

export function serverCommand(mode: Mode): Command {
  return new Command(mode)
    .option('--data <dir>', 'the folder for the database and media', DATA_FOLDERS[mode])
    .option('--port <n>', 'the port to listen on (default: 4000)')
    .option('--host <address>', 'the address to listen on (default: 127.0.0.1)')
    .option('--rate-limit <n>', 'requests a minute per client (default: 600)');
}

/** Starts the server and keeps it up until the process is told to end. */
export async function serveUntilStopped(
  mode: Mode,
  flags: Flags,
  withSampleData = false,
): Promise<string> {
  const settings = readSettings(flags, process.env);
  const server = await startServer({
    mode,
    settings,
    withSampleData,
    authenticate,
    features: FEATURES,
    log: createLog(settings.LOG_LEVEL ?? (mode === 'demo' ? 'warn' : 'info')),
    terminal: process.stdout.isTTY ? console.log : null,
    webRoot: fileURLToPath(new URL('../web', import.meta.url)),
  });
  // pg-boss leaves some of its writes unawaited; a database outage must not end the server.
  process.on('unhandledRejection', (err) =>
    server.ctx.log.error({ err }, 'background work failed'),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop());
  return server.url;
}
