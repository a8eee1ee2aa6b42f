import { conflict, emit, notFound, transaction, type Context } from '#platform';

import { awaitFollowers, registerChanged } from './changes';
import { isImportRunning } from './importing';
import { findImport } from './reports';

/** A running import has planned against the register as it stands, so nothing else may change it. */
async function revise(ctx: Context, change: (ctx: Context) => Promise<unknown>): Promise<void> {
  await transaction(ctx, async (ctx) => {
    if (await isImportRunning(ctx))
      throw conflict('import_running', {
        bs: 'Sačekajte da se završi uvoz koji je u toku.',
        en: 'Wait for the running import to finish.',
      });
    await change(ctx);
    await emit(ctx, registerChanged, {});
  });
  await awaitFollowers(ctx);
}

export async function undoImport(ctx: Context, id: string): Promise<void> {
  const { number } = await findImport(ctx, id);
  await revise(ctx, ({ db }) =>
    db
      .updateTable('registry_imports')
      .set({ is_applied: false })
      .where('number', '=', number)
      .execute(),
  );
}

export function overrule(ctx: Context, saleId: string, is_overruled: boolean): Promise<void> {
  return revise(ctx, ({ db }) =>
    db
      .updateTable('registry_sales')
      .set({ is_overruled })
      .where('id', '=', saleId)
      .where('exclusion', 'is not', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound()),
  );
}
