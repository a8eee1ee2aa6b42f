import type { Context } from './context';
import type { Migration } from './database/schema';
import type { Api } from './http/request';
import type { Job } from './jobs';

/** An operator's command. Its input and result are JSON, so that a running server can do it instead. */
export interface Task<Input = never, Result = unknown> {
  name: string;
  run: (ctx: Context, input: Input) => Promise<Result>;
}

export function defineTask<Input, Result>(
  name: string,
  run: Task<Input, Result>['run'],
): Task<Input, Result> {
  return { name, run };
}

/** All that one feature adds to the server. */
export interface Feature {
  name: string;
  /** Append only: a migration is known by its feature and position. */
  migrations?: Migration[];
  /** Runs at every start, after the migrations. */
  prepare?: (ctx: Context) => Promise<void>;
  routes?: (api: Api) => void;
  jobs?: Job[];
  tasks?: Task[];
  /** Adds sample data, once, under `demo`. It runs in a transaction. */
  sample?: (ctx: Context) => Promise<void>;
}
