import { ATTRIBUTES } from '@kvadrat/core/catalogue';
import { metresBetween, movedBy } from '@kvadrat/core/geo';
import { beforeAll, describe, expect, test } from 'vitest';

import { GRBAVICA, useTestServer } from '#testing';

import { currentModel, refit } from './models';
import { valuationPdf } from './pdf';
import { forgetGuestValuations } from './records';
import { importRegister, salesNear } from './testing';

const TUZLA = { lat: 44.538, lng: 18.676 };
const MOSTAR = { lat: 43.343, lng: 17.808 };
const ZENICA = { lat: 44.203, lng: 17.908 };
const FLAT = { type: 'flat', ...GRBAVICA, area_m2: 55 };

const server = useTestServer();
const value = async (fields = {}, client = server.guest) =>
  (await client.post('/valuations', { ...FLAT, ...fields })).body;
const addSales = async (...args) => importRegister(await server.operator(), salesNear(...args));
const pagesOf = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

let beforeAnyImport;
beforeAll(async () => {
  beforeAnyImport = await value();
  await addSales(GRBAVICA, 12);
});

describe('valuing', () => {
  test('an empty register gives no figure', () => {
    expect(beforeAnyImport).toMatchObject({
      status: 'not_enough_data',
      comparable_count: 0,
      register_date: null,
      municipality: null,
    });
    expect(beforeAnyImport).not.toHaveProperty('per_m2');
  });

  test('an import that is done is in the very next valuation, under a new version', async () => {
    const result = await value();
    expect(result).toMatchObject({
      status: 'ok',
      comparable_count: 12,
      radius_km: 1.5,
      place_name: expect.stringContaining('Grbavica'),
    });
    expect(result.comparables).toHaveLength(10);
    expect(Math.abs(result.per_m2 / 3000 - 1)).toBeLessThan(0.05);
    expect(result.model_version).toBeGreaterThan(beforeAnyImport.model_version);
  });

  test('too few sales give the nearest ones and the municipality as context', async () => {
    await addSales(TUZLA, 6, { perM2: 2000 });
    const result = await value(movedBy(TUZLA, 3600, 0));
    expect(result).toMatchObject({
      status: 'not_enough_data',
      municipality: { name: 'Tuzla', count: 6 },
    });
    expect(Math.abs(result.municipality.per_m2 - 2000)).toBeLessThan(60);
    expect(result.nearest_sales).toHaveLength(5);
    expect((await value({ ...TUZLA, type: 'house' })).municipality).toBeNull();
    expect(pagesOf((await server.guest.get(`/valuations/${result.id}/pdf`)).body)).toBe(1);
  });

  test('a pin abroad and an impossible area are refused by field', async () => {
    expect((await value({ lat: 48.2, lng: 16.37 })).error.code).toBe('outside_country');
    expect((await value({ area_m2: 5 })).error.fields).toHaveProperty('area_m2');
  });

  test('accuracy is not stated on a handful of sales, and is on enough of them', async () => {
    expect((await server.guest.get('/valuations/accuracy')).body.report).toBeNull();
    await addSales(ZENICA, 400, { perM2: 1800 });
    const { report, sale_count } = (await server.guest.get('/valuations/accuracy')).body;
    expect(sale_count).toBeGreaterThanOrEqual(412);
    expect(report.valued).toBeGreaterThanOrEqual(30);
    expect(report.mdape_pct).toBeGreaterThan(0);
  });
});

describe('model versions', () => {
  // A model is held per settings object, so a copy of them stands for another process.
  const anotherProcess = () => ({ ...server.ctx, settings: { ...server.ctx.settings } });

  test('another process loads the stored version, answers alike, and follows a refit', async () => {
    const other = anotherProcess();
    const [here, there] = [await currentModel(server.ctx), await currentModel(other)];
    const answer = ({ valuer, model }) =>
      valuer.value({ ...FLAT, facts: { floor: 3 } }, model.today);
    expect(there.version).toBe(here.version);
    expect(answer(there)).toEqual(answer(here));

    await refit(other, 'register');
    expect((await value()).model_version).toBe(here.version + 1);
  });

  test('after a nightly refit elsewhere, no request waits for the new version', async () => {
    const { version } = await currentModel(server.ctx);
    await refit(anotherProcess(), 'routine');
    expect((await value()).model_version).toBe(version);
    await expect
      .poll(async () => (await value()).model_version, { timeout: 30_000 })
      .toBe(version + 1);
  });

  test('a model in a format of another release is fitted anew', async () => {
    const { version } = await currentModel(server.ctx);
    await server.ctx.db.updateTable('valuation_models').set({ format: 0, model: '{}' }).execute();
    expect((await currentModel(anotherProcess())).version).toBe(version + 1);
  });
});

describe('records', () => {
  test('show again as they were after the register has changed', async () => {
    await addSales(MOSTAR, 5, { perM2: 2000 });
    const made = await value(MOSTAR);
    await addSales(MOSTAR, 8, { perM2: 2400 });
    expect((await value(MOSTAR)).per_m2).toBeGreaterThan(made.per_m2);
    expect((await server.guest.get(`/valuations/${made.id}`)).body).toEqual(made);
  });

  test("previews and repeats do not lengthen a member's list", async () => {
    const member = await server.signIn();
    for (const area_m2 of [50, 51, 52])
      expect((await member.post('/valuations/preview', { ...FLAT, area_m2 })).body.status).toBe(
        'ok',
      );
    const [first, again] = [await value({}, member), await value({}, member)];
    expect(again.id).toBe(first.id);
    expect((await member.get('/me/valuations')).body.items).toEqual([again]);
  });

  test('a long list comes in pages, each record once', async () => {
    const member = await server.signIn();
    for (let area_m2 = 40; area_m2 < 63; area_m2 += 1) await value({ area_m2 }, member);
    const first = (await member.get('/me/valuations')).body;
    const second = (await member.get(`/me/valuations?cursor=${first.next_cursor}`)).body;
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(23);
    expect(second.next_cursor).toBeNull();
  });

  test('are private until shared, and only their owner shares or deletes them', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const path = `/valuations/${(await value({}, owner)).id}`;
    const seenBy = async (client) => [
      (await client.get(path)).status,
      (await client.get(`${path}/pdf`)).status,
    ];
    expect(await seenBy(other)).toEqual([404, 404]);
    expect(await seenBy(server.guest)).toEqual([404, 404]);
    expect((await other.put(`${path}/sharing`, { is_shared: true })).status).toBe(404);

    await owner.put(`${path}/sharing`, { is_shared: true });
    expect(await seenBy(server.guest)).toEqual([200, 200]);
    expect((await other.get(path)).body.is_mine).toBe(false);
    expect((await other.delete(path)).status).toBe(404);

    await owner.put(`${path}/sharing`, { is_shared: false });
    expect(await seenBy(server.guest)).toEqual([404, 404]);
    await owner.delete(path);
    expect(await seenBy(owner)).toEqual([404, 404]);
  });

  test("a guest's are forgotten after half a year, and a member's are not", async () => {
    const member = await server.signIn();
    const [guests, members] = [await value(), await value({}, member)];
    await forgetGuestValuations.run(
      { ...server.ctx, now: () => new Date(Date.now() + 181 * 86_400_000) },
      {},
    );
    expect((await member.get(`/valuations/${guests.id}`)).status).toBe(404);
    expect((await member.get(`/valuations/${members.id}`)).status).toBe(200);
  });

  test.each(['bs', 'en'])(
    'the PDF is one page in %s, even with every warning and 60 adjustments',
    async (language) => {
      const record = await value();
      const fullest = {
        ...record,
        uses_sample_data: true,
        register_date: '2020-01-01',
        confidence_reason: 'sales_disagree',
        measured: { tested: 1234, typical_error_pct: 9.5, range_hit_pct: 61 },
        comparables: record.comparables.map((sale) => ({ ...sale, is_approximate: true })),
        adjustments: ATTRIBUTES.slice(0, 60).map(({ key }) => ({
          factor: key,
          pct: 1,
          source: 'listings',
        })),
      };
      expect(pagesOf(await valuationPdf(fullest, language))).toBe(1);
    },
  );
});

describe("a listing's valuation", () => {
  const valuationOf = async (client, id) => (await client.get(`/listings/${id}/valuation`)).body;

  test('does not follow the asking price, even through a refit', async () => {
    const seller = await server.signIn();
    const { id } = (await seller.postListing({ lift: true })).body;
    await refit(server.ctx, 'register');
    const before = await valuationOf(server.guest, id);
    await seller.patch(`/listings/${id}`, { price_bam: 210_000 });
    await refit(server.ctx, 'register');
    expect(before).toMatchObject({ status: 'ok', asking_price_bam: 150_000 });
    expect(await valuationOf(server.guest, id)).toEqual({
      ...before,
      asking_price_bam: 210_000,
      model_version: before.model_version + 1,
    });
  });

  test('is measured from the public point, for the seller too', async () => {
    const seller = await server.signIn();
    const { id } = (await seller.postListing({ exact_location: false })).body;
    const shown = (await server.guest.get(`/listings/${id}`)).body;
    const result = await valuationOf(seller, id);
    expect(metresBetween(shown, GRBAVICA)).toBeGreaterThan(0);
    expect(result.inputs).toMatchObject({ lat: shown.lat, lng: shown.lng });
    for (const sale of result.comparables)
      expect(Math.abs(sale.distance_m - metresBetween(shown, sale))).toBeLessThan(5);
    expect(result).toEqual(await valuationOf(server.guest, id));
  });

  test('is refused for a rent', async () => {
    const { id } = (await (await server.signIn()).postListing({ deal: 'rent', price_bam: 700 }))
      .body;
    expect((await valuationOf(server.guest, id)).error.code).toBe('not_for_sale');
  });
});
