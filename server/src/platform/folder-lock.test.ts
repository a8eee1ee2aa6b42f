import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { lockOrAwaitAnswer } from './folder-lock';

test('of many contenders for a folder with a long path, one wins and answers the rest', async () => {
  const scratch = await mkdtemp(join(tmpdir(), 'kvadrat-test-'));
  onTestFinished(() => rm(scratch, { recursive: true }));
  const contend = async () => {
    const attempt = await lockOrAwaitAnswer(join(scratch, 'long'.repeat(40)), 'hello');
    attempt.lock?.answerWith(async (message) => `${message} back`);
    return attempt;
  };
  const attempts = await Promise.all([1, 2, 3, 4].map(contend));
  expect(attempts.map(({ answer }) => answer ?? 'won').sort()).toEqual([
    'hello back',
    'hello back',
    'hello back',
    'won',
  ]);
  await attempts.find(({ lock }) => lock).lock.release();
});
