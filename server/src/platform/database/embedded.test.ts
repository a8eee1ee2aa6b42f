import { fsyncSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { freshData, ON_POSTGRES } from '#testing';

import { openEmbedded } from './embedded';

vi.mock('node:fs', async (original) => {
  const real = await original();
  return { ...real, fsyncSync: vi.fn(real.fsyncSync) };
});

test.skipIf(ON_POSTGRES)(
  'each commit is synced to disk, and a failed script is rolled back',
  async () => {
    const engine = await openEmbedded(join((await freshData()).data, 'database'));
    onTestFinished(engine.pool.end);
    await expect(engine.executeSql('begin; select 1/0; commit')).rejects.toThrow(
      'division by zero',
    );
    for (const name of ['a', 'b', 'c']) {
      fsyncSync.mockClear();
      await engine.executeSql('insert into instance values ($1, $1)', [name]);
      expect(fsyncSync).toHaveBeenCalled();
    }
  },
);
