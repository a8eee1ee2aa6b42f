import { sarajevoDay } from '@kvadrat/core/local';
import * as contract from '@kvadrat/core/market';

import { invalidField, wholeList, type Api } from '#platform';

import { TableError } from '../../tables';
import { importRates, loanRates, saveRates } from './rates';
import { cityPrices, risingPlaces, trends } from './reading';

const DONE = { ok: true } as const;

export function routes(api: Api): void {
  api.handle(contract.listCityPrices, async ({ ctx, query }) =>
    wholeList(await cityPrices(ctx, query.type)),
  );

  api.handle(contract.listRisingPlaces, async ({ ctx, query }) =>
    wholeList(await risingPlaces(ctx, query.type)),
  );

  api.handle(contract.listTrends, async ({ ctx, query }) =>
    wholeList(await trends(ctx, query.type, query.location_ids)),
  );

  api.handle(contract.listLoanRates, async ({ ctx }) => wholeList(await loanRates(ctx)));

  api.handle(contract.saveLoanRate, async ({ ctx, body }) => {
    await saveRates(ctx, [{ ...body, updated_at: sarajevoDay(ctx.now()) }]);
    return DONE;
  });

  api.handle(contract.deleteLoanRate, async ({ ctx, params }) => {
    await ctx.db.deleteFrom('loan_rates').where('id', '=', params.id).execute();
    return DONE;
  });

  api.handle(contract.importLoanRates, async ({ ctx, upload }) => {
    const rates = await importRates(ctx, upload.bytes).catch((error: unknown) => {
      throw error instanceof TableError ? invalidField('file', error.text) : error;
    });
    return { imported: rates.length };
  });
}
