import { readFile } from 'node:fs/promises';

import { expect, expectAccessible, signInOnPage, test } from './support/fixtures';

const FOCA = { lat: 43.505, lng: 18.778 };
const DAY = new Date(Date.now() - 40 * 86_400_000).toISOString().slice(0, 10);
const row = (i, price) =>
  `F-${i};Stan;${DAY};${FOCA.lat + i / 5000};${FOCA.lng};50;${price};Kupac Primjer`;
const FILE = [
  'Broj ugovora;Vrsta;Datum;lat;lng;Površina;Plaćeno;Kupac',
  ...Array.from({ length: 12 }, (_, i) => row(i, `${100 + i}.000,00 KM`)),
  row(12, '1,00 KM'),
].join('\r\n');

test('an operator maps a column, imports, overrules, downloads and undoes', async ({
  page,
  server,
}) => {
  const press = (name) => page.getByRole('button', { name }).click();
  const comparables = async () =>
    (await server.guest.post('/valuations', { type: 'flat', area_m2: 50, ...FOCA })).body
      .comparable_count;
  await signInOnPage(page, await server.operator());
  await page.goto('/back-office');
  await press('Sales register');
  await press('New import');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
  await chooser.setFiles({ name: 'foca.csv', mimeType: 'text/csv', buffer: Buffer.from(FILE) });

  await expect(page.getByText('No column is recognised as "Price"')).toBeVisible();
  await press('Plaćeno');
  await press(/Price\W*$/);
  await expect(page.getByText('100,000 KM')).toBeVisible();
  await expectAccessible(page);
  await press(/^Import$/);

  await expect(page.getByText('A token price')).toBeVisible();
  expect(await comparables()).toBe(12);
  await press('Use in valuations anyway');
  await expect(page.getByText('Used in valuations')).toBeVisible();
  expect(await comparables()).toBe(13);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press('Download the report'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('14,F-12,A token price');

  await press('Undo the import');
  await press('Yes, undo it');
  await expect(page.getByText('This import was undone')).toBeVisible();
  expect(await comparables()).toBe(0);
});
