import { readFile, stat } from 'node:fs/promises';

import { sarajevoDay } from '@kvadrat/core/local';
import { RATES_MOST_BYTES, type LoanRate } from '@kvadrat/core/market';

import { defineTask, InputError, type Context } from '#platform';

import { TableError } from '../../tables';
import { bankKey, readRates, type DatedRate } from './rates-file';

const SAMPLE_RATES = [
  { bank: 'Banka Javor', nominal_pct: 3.79, effective_pct: 4.12, max_years: 20 },
  { bank: 'Banka Tisa', nominal_pct: 4.25, effective_pct: 4.58, max_years: 25 },
  { bank: 'Banka Omorika', nominal_pct: 4.9, effective_pct: 5.21, max_years: 30 },
  { bank: 'Banka Breza', nominal_pct: 5.4, effective_pct: 5.86, max_years: 30 },
];

export function loanRates({ db }: Context): Promise<LoanRate[]> {
  return db
    .selectFrom('loan_rates')
    .select(['id', 'bank', 'nominal_pct', 'effective_pct', 'max_years', 'updated_at', 'is_sample'])
    .orderBy('effective_pct')
    .orderBy('bank_key')
    .execute();
}

/** A bank is known by its name, in any case or script. */
export async function saveRates(
  { db }: Context,
  rates: DatedRate[],
  is_sample = false,
): Promise<void> {
  await db
    .insertInto('loan_rates')
    .values(rates.map((rate) => ({ ...rate, bank_key: bankKey(rate.bank), is_sample })))
    .onConflict((clash) =>
      clash.column('bank_key').doUpdateSet(({ ref }) => ({
        bank: ref('excluded.bank'),
        nominal_pct: ref('excluded.nominal_pct'),
        effective_pct: ref('excluded.effective_pct'),
        max_years: ref('excluded.max_years'),
        updated_at: ref('excluded.updated_at'),
        is_sample,
      })),
    )
    .execute();
}

export async function importRates(ctx: Context, bytes: Uint8Array): Promise<DatedRate[]> {
  const rates = await readRates(bytes, sarajevoDay(ctx.now()));
  await saveRates(ctx, rates);
  return rates;
}

export const importRatesFile = defineTask('import-rates', async (ctx, path: string) => {
  if ((await stat(path)).size > RATES_MOST_BYTES)
    throw new InputError(`A file of rates can be at most ${RATES_MOST_BYTES / 2 ** 20} MB.`);
  return importRates(ctx, await readFile(path)).catch((error: unknown) => {
    throw error instanceof TableError ? new InputError(error.message) : error;
  });
});

export function addSampleRates(ctx: Context): Promise<void> {
  const updated_at = sarajevoDay(ctx.now());
  return saveRates(
    ctx,
    SAMPLE_RATES.map((rate) => ({ ...rate, updated_at })),
    true,
  );
}
