import { Command } from 'commander';

import type { Task } from '#platform';

import { FEATURES } from '../features';
import { createLog } from '../platform/log';
import { DATA_FOLDERS, readSettings } from '../platform/settings';
import { runTask } from '../platform/tasks';

export interface DataFlags {
  data: string;
}

export function dataCommand(name: string): Command {
  return new Command(name).option('--data <dir>', "the server's data folder", DATA_FOLDERS.serve);
}

export function runOnData<Input, Result>(
  { data }: DataFlags,
  task: Task<Input, Result>,
  input: Input,
): Promise<Result> {
  const settings = readSettings({ data }, process.env);
  return runTask(
    { settings, features: FEATURES, log: createLog(settings.LOG_LEVEL ?? 'warn') },
    task,
    input,
  );
}
