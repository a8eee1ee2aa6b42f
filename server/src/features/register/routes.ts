import { getRegisterImport, startRegisterImport } from '@kvadrat/core/register';

import { notFound, type Api } from '#platform';

import { importSales } from './importing';

export function routes(api: Api): void {
  api.handle(startRegisterImport, async ({ ctx, upload, commit }) => {
    const report = await importSales(ctx, upload.bytes);
    return commit(async (ctx) => {
      return ctx.db
        .insertInto('registry_imports')
        .values({ report })
        .returning('id')
        .executeTakeFirstOrThrow();
    });
  });

  api.handle(getRegisterImport, async ({ ctx, params: { id } }) => {
    const found = await ctx.db
      .selectFrom('registry_imports')
      .select('report')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!found) throw notFound();
    return { id, status: 'done', ...found.report };
  });
}
