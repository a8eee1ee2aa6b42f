import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { sarajevoDay } from '@kvadrat/core/local';
import type { Place } from '@kvadrat/core/places';

import { startWorker, type Context } from '#platform';

import { plausibleListings } from '../listings';
import { placeTree, type PlaceTree } from '../places';
import { usableSaleBatches } from '../register';
import type { FromWorker, ToWorker } from './refit.worker';

const OFFERS_PER_MESSAGE = 2000;

export function municipalityOf(tree: PlaceTree, placeId: string): Place {
  return tree.lineageOf(placeId).find(({ level }) => level === 'municipality') ?? tree.get(placeId);
}

/** Readies the register for valuing, in a thread of its own: with `storedModel`, or else a new one. */
export async function fitInWorker(ctx: Context, storedModel?: string): Promise<FromWorker> {
  const tree = await placeTree.read(ctx);
  const worker = startWorker('refit');
  const send = (message: ToWorker): void => worker.postMessage(message);

  async function feed(): Promise<void> {
    const municipalities = new Map<string, string>();
    for await (const sales of usableSaleBatches(ctx)) {
      for (const { location_id } of sales) {
        if (!municipalities.has(location_id) && tree.has(location_id))
          municipalities.set(location_id, municipalityOf(tree, location_id).id);
      }
      send({ sales });
    }
    const offers = storedModel ? [] : await plausibleListings(ctx);
    for (let start = 0; start < offers.length; start += OFFERS_PER_MESSAGE) {
      send({ offers: offers.slice(start, start + OFFERS_PER_MESSAGE) });
      await setImmediate();
    }
    send({ today: sarajevoDay(ctx.now()), municipalities, storedModel });
  }

  try {
    const [[reply]] = await Promise.all([once(worker, 'message'), feed()]);
    return reply as FromWorker;
  } finally {
    await worker.terminate();
  }
}
