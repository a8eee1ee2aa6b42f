import { emit, sharedCache, transaction, type Context } from '#platform';

import type { Sale } from '../../estimator';
import { placeTree } from '../places';
import { registerChanged } from './changes';

export type NewSale = Omit<Sale, 'id'> & { source_ref: string };

/** Every sale that valuations may use. */
export const usableSales = sharedCache<Sale[]>('sales', ({ db }) =>
  db.selectFrom('registry_sales').selectAll().execute(),
);

const BATCH_SIZE = 250;

/** Returns how many were new. */
export function storeSales(ctx: Context, sales: NewSale[]): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const tree = await placeTree.read(ctx);
    let added = 0;
    for (let start = 0; start < sales.length; start += BATCH_SIZE) {
      const rows = sales
        .slice(start, start + BATCH_SIZE)
        .map((sale) => ({ ...sale, location_id: tree.at(sale).id }));
      const result = await ctx.db
        .insertInto('registry_sales')
        .values(rows)
        .onConflict((clash) => clash.doNothing())
        .executeTakeFirstOrThrow();
      added += Number(result.numInsertedOrUpdatedRows);
    }
    await usableSales.invalidate(ctx);
    await emit(ctx, registerChanged, {});
    return added;
  });
}

export async function* usableSaleBatches(ctx: Context): AsyncGenerator<Sale[]> {
  yield await usableSales.read(ctx);
}

export const loadUsableSales = usableSales.read;
