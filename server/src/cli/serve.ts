import type { Flags } from '../platform/settings';
import { serverCommand, serveUntilStopped } from './serving';

export const serveCommand = serverCommand('serve')
  .description('run the service: API, jobs and the web app')
  .action(async (flags: Flags) => {
    console.log(`Kvadrat is running at ${await serveUntilStopped('serve', flags)}`);
  });
