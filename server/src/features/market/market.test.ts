import { expect, test } from 'vitest';

import { GRBAVICA, useTestServer } from '#testing';

import { importRegister } from '../valuation/testing';
import { refreshStats } from './refreshing';
import { salesFile } from './testing';

const TUZLA = { lat: 44.538, lng: 18.676 };
const server = useTestServer();
const items = async (path) => (await server.guest.get(path)).body.items;

test('an import shows in the figures once it is done, and leaves them when undone', async () => {
  expect(await items('/market/cities')).toEqual([]);
  const operator = await server.operator();
  const { id } = await importRegister(
    operator,
    salesFile(
      [GRBAVICA, 1, 20, 4200],
      [GRBAVICA, 2, 20, 4000],
      [GRBAVICA, 13, 20, 3500],
      [GRBAVICA, 1, 6, 200, 'land'],
      [TUZLA, 1, 4, 3000],
    ),
  );

  const cities = await items('/market/cities');
  expect(cities).toMatchObject([
    {
      name: 'Sarajevo',
      avg_per_m2: 4200,
      change_pct: 5,
      count: 20,
      window_months: 1,
      is_sample: false,
    },
  ]);
  expect(await items('/market/cities?type=land')).toMatchObject([
    { avg_per_m2: 200, count: 6, window_months: 12, change_pct: null },
  ]);
  expect(await items('/market/rising')).toMatchObject([
    { name: 'Grbavica, Sarajevo', price_index: { value: 120, count: 20, base_count: 20 } },
  ]);
  const [{ months }] = await items(`/market/trends?location_ids=${cities[0].location_id}`);
  expect(months.map(({ avg_per_m2 }) => avg_per_m2)).toEqual([...Array(10).fill(3500), 4000, 4200]);

  await Promise.all([refreshStats(server.ctx), refreshStats(server.ctx)]);
  expect(await items('/market/cities')).toEqual(cities);

  expect((await operator.post(`/admin/registry-imports/${id}/undo`)).status).toBe(200);
  expect(await items('/market/cities')).toEqual([]);
});

test('a trend needs one to four places that exist', async () => {
  const statusFor = async (count) =>
    (
      await server.guest.get(
        `/market/trends?location_ids=${Array(count).fill(crypto.randomUUID())}`,
      )
    ).status;
  expect([await statusFor(0), await statusFor(1), await statusFor(5)]).toEqual([400, 404, 400]);
});

test('operators alone keep the rates, by hand or from a file', async () => {
  const operator = await server.operator();
  const rate = { bank: 'Banka Čempres', nominal_pct: 0, effective_pct: 0.5, max_years: 10 };
  expect((await (await server.signIn()).put('/admin/loan-rates', rate)).status).toBe(403);
  await operator.put('/admin/loan-rates', rate);
  expect(await items('/loan-rates')).toMatchObject([rate]);

  const file =
    'Stambeni krediti\n\nBanka;NKS (%);EKS (%);Rok;Datum\nBANKA CEMPRES;4,90%;5,2;25 godina;05.07.2024.\nBanka Bor;3,5;3,875;20;\n';
  expect((await operator.upload('/admin/loan-rates/import', file)).body).toEqual({ imported: 2 });
  const rates = await items('/loan-rates');
  expect(rates).toMatchObject([
    { bank: 'Banka Bor', effective_pct: 3.875 },
    { nominal_pct: 4.9, max_years: 25, updated_at: '2024-07-05' },
  ]);

  await operator.delete(`/admin/loan-rates/${rates[0].id}`);
  expect(await items('/loan-rates')).toEqual([rates[1]]);
});

test.each([
  ['Jela,4,4.5,20\nGrab,x,5,20', 'Row 3, column "nominal_pct": Enter a number.'],
  ['Jela,4,3,20', 'cannot be below the nominal'],
  ['Jela,4,5,20\nJELA,4,5,25', 'listed twice'],
  ['Jela,4,5,300', 'at most 50'],
  ['Jela,0.04,0.05,20', 'fractions'],
])('a faulty file changes nothing: %j', async (rows, message) => {
  const before = await items('/loan-rates');
  const { status, body } = await (
    await server.operator()
  ).upload(
    '/admin/loan-rates/import',
    `bank,nominal_pct,effective_pct,max_years\n${rows}`,
    'rates.csv',
    { 'accept-language': 'en' },
  );
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(message)]);
  expect(await items('/loan-rates')).toEqual(before);
});
