import { once } from 'node:events';

import { sarajevoDay, type Localized } from '@kvadrat/core/local';

import { invalidField, startWorker, type Context } from '#platform';

import type { SalesFile, Surroundings } from './sales-file';

type Ask = <Step extends keyof SalesFile>(
  step: Step,
  ...args: Parameters<SalesFile[Step]>
) => Promise<Awaited<ReturnType<SalesFile[Step]>>>;

const MOST_HEAP_MB = 4096;

/** Gives `work` a `SalesFile` in a thread of its own, so that no file holds up requests. */
export async function inThread<Result>(work: (ask: Ask) => Promise<Result>): Promise<Result> {
  const worker = startWorker('sales-file', {
    resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
  });
  const crashed = new AbortController();
  worker.on('error', (error) => crashed.abort(error));
  try {
    return await work(async (step, ...args) => {
      worker.postMessage({ step, args });
      const [{ result, refusal }] = (await once(worker, 'message', { signal: crashed.signal })) as [
        { result: never; refusal?: Localized },
      ];
      if (refusal) throw invalidField('file', refusal, 'unreadable_file');
      return result;
    });
  } finally {
    await worker.terminate();
  }
}

export async function surroundingsOf({ db, now }: Context): Promise<Surroundings> {
  const columns = await db.selectFrom('registry_columns').selectAll().execute();
  const names = await db.selectFrom('registry_places').selectAll().execute();
  return {
    today: sarajevoDay(now()),
    places: await db.selectFrom('locations').selectAll().execute(),
    chosenColumns: Object.fromEntries(columns.map(({ header, field }) => [header, field])),
    chosenPlaces: new Map(names.map(({ name, location_id }) => [name, location_id])),
  };
}
