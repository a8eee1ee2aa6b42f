import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { HAS_REFERENCE, referencePath, useTestServer } from '#testing';

import { importPlacesFile } from '.';

const server = useTestServer();

async function importText(name, content) {
  const path = join(server.ctx.settings.data, name);
  await writeFile(path, content);
  return importPlacesFile.run(server.ctx, path);
}
const search = async (q) => (await server.guest.get(`/locations/search?q=${q}`)).body.items;
const nameAt = async (lat, lng) => {
  const { name, within } = (await server.guest.get(`/locations/at?lat=${lat}&lng=${lng}`)).body;
  return [name, ...within].join(', ');
};

test('streets and cadastral municipalities become findable, once, and bad rows are reported', async () => {
  const file = [
    'Naziv;Vrsta;Općina;Geografska širina;Geografska dužina',
    'Zagrebačka;ulica;Novo Sarajevo;43,851;18,399',
    'Zagrebačka;ulica;Novo Sarajevo;43,852;18,398',
    'Tuzla II;katastarska općina;;44,538;18,675',
    'Ilica;ulica;;45,812;15,97',
    'Glavna;ulica;Atlantida;44,1;18,1',
  ].join('\n');
  await importText('streets.csv', file);
  const { imported, excluded } = await importText('streets.csv', file);

  expect(imported).toBe(2);
  expect(excluded.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '3 an earlier row has this name in this municipality',
    '5 it is outside the country',
    '6 no single municipality is named "Atlantida"',
  ]);
  expect(await search('zagrebacka')).toMatchObject([
    { level: 'street', lat: 43.851, within: ['Novo Sarajevo', 'Sarajevo'] },
  ]);
  expect((await search('tuzla ii'))[0]).toMatchObject({ level: 'cadastral', within: ['Tuzla'] });
});

test('a boundary overrules the nearest point', async () => {
  const square = (west, south) => [
    [
      [west, south],
      [west + 0.1, south],
      [west + 0.1, south + 0.1],
      [west, south + 0.1],
      [west, south],
    ],
  ];
  const file = (coordinates) =>
    JSON.stringify({
      features: [{ properties: { name: 'Gacko' }, geometry: { type: 'Polygon', coordinates } }],
    });
  expect(await nameAt(43.25, 18.2)).toBe('Nevesinje');
  await importText('gacko.geojson', file(square(18.15, 43.2)));
  expect(await nameAt(43.25, 18.2)).toBe('Gacko');
  await expect(importText('metres.geojson', file(square(6_531_494, 4_856_465)))).rejects.toThrow(
    'degrees',
  );
});

test.skipIf(!HAS_REFERENCE)('the whole gazetteer and all boundaries import', async () => {
  expect(
    await importPlacesFile.run(server.ctx, referencePath('places/municipalities.geojson')),
  ).toEqual({ imported: 142, excluded: [] });
  expect(
    (await importPlacesFile.run(server.ctx, referencePath('places/places.csv'))).imported,
  ).toBeGreaterThan(8000);
  expect(await nameAt(43.8512, 18.3946)).toBe('Grbavica, Novo Sarajevo, Sarajevo');
  expect(await nameAt(44.747, 17.835)).toMatch(/Stanari$/);
});
