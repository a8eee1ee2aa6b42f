import type { Context } from './context';
import { ApiError, InputError } from './errors';
import type { Feature, Task } from './feature';
import { lockOrAwaitAnswer } from './folder-lock';
import { closeContext, openContext, type Opening } from './open';

type Answer = { result?: unknown } | { refusal: string };

/** What a server says on its lock socket: the outcome of the task in `message`. */
export async function answerTask(
  ctx: Context,
  features: Feature[],
  message: string,
): Promise<string> {
  const attempt = async (): Promise<Answer> => {
    const { name, input } = JSON.parse(message) as { name?: string; input: never };
    const task = features.flatMap(({ tasks = [] }) => tasks).find((each) => each.name === name);
    return task
      ? { result: await task.run(ctx, input) }
      : { refusal: 'The running server does not have this command.' };
  };
  const answer = await attempt().catch((err: Error): Answer => {
    if (!(err instanceof InputError || err instanceof ApiError))
      ctx.log.error({ err }, 'a command failed');
    return { refusal: err.message };
  });
  return JSON.stringify(answer);
}

/** Runs a task here, or in the server that holds the data folder. */
export async function runTask<Input, Result>(
  opening: Opening,
  task: Task<Input, Result>,
  input: Input,
): Promise<Result> {
  const { DATABASE_URL, data } = opening.settings;
  const attempt = DATABASE_URL
    ? null
    : await lockOrAwaitAnswer(data, JSON.stringify({ name: task.name, input }));
  if (attempt && 'answer' in attempt) {
    const answer = JSON.parse(attempt.answer) as Answer;
    if ('refusal' in answer) throw new InputError(answer.refusal);
    return answer.result as Result;
  }
  try {
    const ctx = await openContext(opening);
    return await task.run(ctx, input).finally(() => closeContext(ctx));
  } finally {
    await attempt?.lock.release();
  }
}
