#!/usr/bin/env node
import { Command } from 'commander';

import { ApiError, InputError } from '#platform';

import manifest from '../../../package.json';
import { backtestCommand } from './backtest';
import { demoCommand } from './demo';
import { importCommand } from './import';
import { operatorCommand } from './operator';
import { serveCommand } from './serve';

const program = new Command('kvadrat')
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(importCommand)
  .addCommand(backtestCommand)
  .addCommand(operatorCommand);

try {
  await program.parseAsync();
} catch (error) {
  const isSystemError = error instanceof Error && 'syscall' in error;
  const explainsItself = error instanceof InputError || error instanceof ApiError || isSystemError;
  console.error(
    explainsItself || !(error instanceof Error) ? (error as Error).message : error.stack,
  );
  process.exitCode = 1;
}
