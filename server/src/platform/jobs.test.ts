import { expect, test } from 'vitest';

import { defineEvent, emit, onEvent, transaction } from '#platform';
import { useTestServer } from '#testing';

import { FEATURES } from '../features';

const happened = defineEvent('happened');
const heard = [];
const listener = onEvent(happened, 'listener', async (_ctx, { name }) => {
  heard.push(name);
  if (name === 'flaky' && heard.filter((each) => each === name).length === 1)
    throw new Error('expected once');
});
const server = useTestServer({
  mode: 'serve',
  features: [...FEATURES, { name: 'test', jobs: [listener] }],
});

test('an event is heard only if its transaction commits, and a failed job alone is retried', async () => {
  const undone = transaction(server.ctx, async (ctx) => {
    await emit(ctx, happened, { name: 'rolled back' });
    throw new Error('undo');
  });
  await expect(undone).rejects.toThrow('undo');
  await transaction(server.ctx, async (ctx) => {
    await emit(ctx, happened, { name: 'flaky' });
    await emit(ctx, happened, { name: 'kept' });
  });
  await expect
    .poll(() => heard.toSorted(), { timeout: 30_000 })
    .toEqual(['flaky', 'flaky', 'kept']);
});
