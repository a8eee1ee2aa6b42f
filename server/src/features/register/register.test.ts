import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { freshData, HAS_REFERENCE, kvadrat, referencePath, useTestServer } from '#testing';

import { rehearseImport } from './commands';
import { closeAbandoned, openImport } from './importing';
import { stage, sweepFailedImports, usableSaleBatches } from './sales';

const HEADER = 'source_ref,type,sale_date,lat,lng,area_m2,price,share,buyer';
const DAY = new Date(Date.now() - 40 * 86_400_000).toISOString().slice(0, 10);
const row = (ref, lat, { area = 50, price = 200_000, share = '1/1', type = 'flat' } = {}) =>
  [ref, type, DAY, lat, 18, area, price, share, 'Kupac Primjer'].join();
/** Twelve ordinary sales. Each test has a latitude, and so a market, of its own. */
const market = (lat) =>
  Array.from({ length: 12 }, (_, i) =>
    row(`${lat}-${i}`, lat + i / 5000, { price: 200_000 + i * 1000 }),
  );
const csv = (rows, header = HEADER) => [header, ...rows].join('\n');

const folder = mkdtempSync(join(tmpdir(), 'kvadrat-register-'));
function saved(text) {
  const path = join(folder, `${crypto.randomUUID()}.csv`);
  writeFileSync(path, text);
  return path;
}

describe('over HTTP', () => {
  const server = useTestServer();
  let operator;
  beforeAll(async () => void (operator = await server.operator()));

  async function imported(text) {
    const { id } = (await operator.upload('/admin/registry-imports', text, 'sales.csv')).body;
    const read = async () => (await operator.get(`/admin/registry-imports/${id}`)).body;
    await expect
      .poll(async () => (await read()).status, { timeout: 55_000, interval: 100 })
      .not.toBe('running');
    return read();
  }
  async function pricesAt(lat) {
    const sales = [];
    for await (const batch of usableSaleBatches(server.ctx)) sales.push(...batch);
    return sales
      .filter((sale) => Math.abs(sale.lat - lat) < 0.02)
      .map(({ price_bam }) => price_bam)
      .sort();
  }
  const undo = ({ id }) => operator.post(`/admin/registry-imports/${id}/undo`);

  test('done means valuations use it, and importing again changes nothing', async () => {
    expect(await imported(csv(market(44)))).toMatchObject({
      status: 'done',
      imported: 12,
      unchanged: 0,
      excluded: [],
    });
    const { body } = await server.guest.post('/valuations', {
      type: 'flat',
      lat: 44,
      lng: 18,
      area_m2: 50,
    });
    expect(body).toMatchObject({ status: 'ok', comparable_count: 12 });
    expect(await imported(csv(market(44)))).toMatchObject({ imported: 0, unchanged: 12 });
  });

  test('a correction replaces its own part, and undoing in any order leaves one version', async () => {
    const second = (price) => row('A', 44.1001, { area: 70, price });
    await imported(csv([row('A', 44.1), second(280_000)]));
    const middle = await imported(csv([second(285_000)]));
    const last = await imported(csv([second(290_000)]));
    expect(middle).toMatchObject({ imported: 1, corrected: 1 });
    await undo(middle);
    expect(await pricesAt(44.1)).toEqual([200_000, 290_000]);
    await undo(last);
    expect(await pricesAt(44.1)).toEqual([200_000, 280_000]);
  });

  test('exclusions have reasons, can be overruled, and are safe to open in a spreadsheet', async () => {
    const file = csv([
      ...market(44.2),
      row('T', 44.2005, { price: 1 }),
      row('=1+1', 44.2007, { price: 150_000, share: '1/2' }),
      row('N', 44.2, { area: '' }),
      market(44.2)[0],
    ]);
    const report = await imported(file);
    expect(report.excluded.map(({ row, reason }) => [row, reason])).toEqual([
      [14, 'token_price'],
      [15, 'part_share'],
      [16, 'missing_value'],
      [17, 'duplicate'],
    ]);
    const path = `/admin/registry-imports/${report.id}`;
    expect(String((await operator.get(`${path}/report.csv`)).body)).toContain(`"'=1+1"`);

    const { sale } = (await operator.get(`${path}/excluded`)).body.items[1];
    await operator.patch(`/admin/registry-sales/${sale.id}`, { is_overruled: true });
    expect(await imported(file)).toMatchObject({ imported: 0, unchanged: 13, excluded_count: 3 });
    expect(await pricesAt(44.2)).toContain(150_000);
    expect(
      JSON.stringify(await server.ctx.db.selectFrom('registry_sales').selectAll().execute()),
    ).not.toContain('Kupac');
  });

  test('a column and a place name are mapped once', async () => {
    const file = csv(
      [`stan;${DAY};50;200.000;Donja Mahalica`],
      'Vrsta;Datum;Površina;Vrijednost iz isprave;Naselje',
    );
    const preview = async () => (await operator.upload('/admin/registry-previews', file)).body;
    expect(await imported(file)).toMatchObject({
      status: 'failed',
      imported: 0,
      error: expect.stringContaining('"Price"'),
    });
    await operator.put('/admin/registry-columns', {
      header: 'VRIJEDNOST IZ ISPRAVE',
      field: 'price_bam',
    });
    expect((await preview()).unknown_places).toEqual([{ name: 'Donja Mahalica', count: 1 }]);
    const [place] = (await server.guest.get('/locations/search?q=grbavica')).body.items;
    await operator.put('/admin/registry-places', { name: 'Donja Mahalica', location_id: place.id });
    expect((await preview()).sales).toMatchObject([{ price_bam: 200_000, is_approximate: true }]);
  });

  test('what a killed import had staged is never seen, and is swept', async () => {
    const { db } = server.ctx;
    await imported(csv([row('K', 44.3)]));
    const stored = await db
      .selectFrom('registry_sales')
      .selectAll()
      .where('source_ref', '=', 'K')
      .executeTakeFirstOrThrow();
    const { id, number } = await openImport(server.ctx, 'killed.csv');
    await stage(server.ctx, number, {
      table: 'registry_sales',
      json: JSON.stringify([{ ...stored, id: crypto.randomUUID(), price_bam: 5 }]),
    });
    await closeAbandoned(server.ctx, 0);
    expect((await operator.get(`/admin/registry-imports/${id}`)).body.status).toBe('failed');
    expect(await pricesAt(44.3)).toEqual([200_000]);
    await sweepFailedImports(server.ctx);
    expect(
      await db
        .selectFrom('registry_sales')
        .select('price_bam')
        .where('source_ref', '=', 'K')
        .execute(),
    ).toEqual([{ price_bam: 200_000 }]);
  });

  test('a member cannot import', async () => {
    expect((await (await server.signIn()).upload('/admin/registry-imports', csv([]))).status).toBe(
      403,
    );
  });
});

test('the command imports with no server running', async () => {
  const { data, env } = await freshData();
  const { stdout } = kvadrat(
    ['import', 'sales', saved(csv(market(44))), '--data', data, '--json'],
    env,
  );
  expect(JSON.parse(stdout)).toMatchObject({ imported: 12, unchanged: 0, excluded: [] });
});

describe('reading', () => {
  const salesIn = async (text) => (await rehearseImport(saved(text))).sales;

  test('Gauss-Krüger coordinates, euros and worded facts', async () => {
    const [sale] = await salesIn(
      'Врста;Датум;Y;X;Површина;Цена (EUR);Спрат;Sobe;Lift\nСтан;5. 7. 2024.;6531494,0;4856465,9;52,5 m²;100.000;високо приземље;dvosoban;не',
    );
    expect(sale).toMatchObject({
      type: 'flat',
      sale_date: '2024-07-05',
      area_m2: 52.5,
      price_bam: 195_583,
      floor: 0,
      raised_ground: true,
      rooms: 2,
      lift: false,
    });
    expect(sale.lat).toBeCloseTo(43.8519774, 5);
    expect(sale.lng).toBeCloseTo(18.3866868, 5);
  });

  test('land is measured by its plot, and a house by its building', async () => {
    const sales = await salesIn(
      'Vrsta;Datum;lat;lng;Površina objekta;Površina parcele;Cijena\nkuća;1.2.2024;44;18;120;1.250;200000\nzemljište;1.2.2024;44,1;18;;1.250;30000',
    );
    expect(sales).toMatchObject([{ area_m2: 120, lot_m2: 1250 }, { area_m2: 1250 }]);
  });

  test('a known neighbourhood places a sale approximately', async () => {
    expect(
      await salesIn(
        'Vrsta;Datum;Površina;Cijena;Naselje;Općina\nstan;1.2.2024;50;200000;GRBAVICA;Novo Sarajevo',
      ),
    ).toMatchObject([{ is_approximate: true }]);
  });

  test
    .skipIf(!HAS_REFERENCE)
    .each([
      'excel-windows-1250.csv',
      'cyrillic.csv',
      'gauss-krueger.csv',
      'workbook.xlsx',
      'with-faults.csv',
    ])('%s holds the clean sales', async (name) => {
    const read = (file) => salesIn(readFileSync(referencePath(`register-files/${file}`)));
    const clean = await read('clean.csv');
    expect(clean).toHaveLength(12);
    expect(await read(name)).toEqual(
      clean.map((sale) => ({
        ...sale,
        lat: expect.closeTo(sale.lat, 4),
        lng: expect.closeTo(sale.lng, 4),
      })),
    );
  });
});
