import { z } from 'zod';

import { day, defineRoute, done, id, idParams, pageOf, saying, text } from '../api';
import { price } from '../catalogue';

export const RATES_MOST_BYTES = 2 * 2 ** 20;

const percent = z.number().min(0).max(50);
const years = z.int().min(1).max(50);

export const loanTerms = z.object({ amount: price, years });
export type LoanTerms = z.infer<typeof loanTerms>;

/** M = P·r / (1 − (1 + r)^−n), rounded to the fening. */
export function monthlyPayment({ amount, years }: LoanTerms, yearlyPct: number): number {
  const months = years * 12;
  const rate = yearlyPct / 1200;
  // expm1 and log1p keep the digits of a rate near 0.
  const share = rate === 0 ? 1 / months : rate / -Math.expm1(-months * Math.log1p(rate));
  return Math.round(amount * share * 100) / 100;
}

const rateFields = z.object({
  bank: text(80).regex(/[\p{L}\p{N}]/u),
  nominal_pct: percent,
  effective_pct: percent,
  max_years: years,
});

export const rateInput = rateFields.refine(
  ({ nominal_pct, effective_pct }) => effective_pct >= nominal_pct,
  {
    path: ['effective_pct'],
    ...saying({
      bs: 'Efektivna stopa ne može biti niža od nominalne.',
      en: 'The effective rate cannot be below the nominal one.',
    }),
  },
);
export type RateInput = z.infer<typeof rateInput>;

const loanRate = rateFields.extend({
  bank: z.string(),
  id,
  updated_at: day,
  is_sample: z.boolean(),
});
export type LoanRate = z.infer<typeof loanRate>;

export const listLoanRates = defineRoute({
  method: 'GET',
  path: '/loan-rates',
  summary: "The banks' home-loan rates, lowest effective rate first",
  access: 'guest',
  response: pageOf(loanRate),
});

export const saveLoanRate = defineRoute({
  method: 'PUT',
  path: '/admin/loan-rates',
  summary: 'Add a bank, or replace the rates of the bank of that name',
  access: 'operator',
  body: rateInput,
  response: done,
});

export const deleteLoanRate = defineRoute({
  method: 'DELETE',
  path: '/admin/loan-rates/:id',
  summary: 'Take a bank off the table',
  access: 'operator',
  params: idParams,
  response: done,
});

export const importLoanRates = defineRoute({
  method: 'POST',
  path: '/admin/loan-rates/import',
  summary: 'Add or replace banks from a CSV or XLSX file; one faulty row refuses it all',
  access: 'operator',
  uploadLimit: RATES_MOST_BYTES,
  response: z.object({ imported: z.int() }),
});
