import { randomUUID } from 'node:crypto';

import { metresBetween, movedBy } from '@kvadrat/core/geo';
import { AREA_RADIUS_M } from '@kvadrat/core/listings';
import { describe, expect, it } from 'vitest';

import { GRBAVICA, plainPhoto, useTestServer } from '#testing';

import { exactPoint, findListing, plausibleListings } from '.';

const server = useTestServer();
const pointOf = ({ lat, lng }) => ({ lat, lng });
const publicView = async (id) => (await server.guest.get(`/listings/${id}`)).body;
const upload = async (member) => (await member.upload('/media', await plainPhoto())).body.url;

describe('publishing', () => {
  it('is free, in search at once, and shows a name but no address', async () => {
    const seller = await server.signIn('amra@example.com');
    await seller.patch('/me', { display_name: 'Amra' });
    const { status, body } = await seller.postListing({ title: 'Sunčan stan kod Željinog' });

    expect(status).toBe(201);
    expect((await seller.get('/me')).body.credit_balance).toBe(0);
    expect((await server.guest.get('/listings?q=zeljinog')).body.items).toMatchObject([
      { id: body.id, area_m2: 55, price_bam: 150_000, place: { name: 'Grbavica' } },
    ]);
    const seen = await publicView(body.id);
    expect(seen).toMatchObject({ seller: { display_name: 'Amra' }, own: null });
    expect(JSON.stringify(seen)).not.toContain('example.com');
  });

  it.each([
    ['area_m2', { area_m2: 9.9 }],
    ['area_m2', { area_m2: 100_001 }],
    ['price_bam', { price_bam: 0 }],
    ['price_bam', { price_bam: 1e12 }],
    ['photos', { photos: [] }],
    ['photos', { photos: ['https://example.com/a.jpg'] }],
    ['lat', { lat: undefined }],
    ['lat', { lat: 45.81, lng: 15.98 }],
    ['location_id', { location_id: randomUUID() }],
    ['floor', { floor: 7, attrs: { total_floors: 4 } }],
    ['attrs.year_renovated', { attrs: { year_built: 1990, year_renovated: 1980 } }],
    ['title', { title: 'a\0b' }],
    ['status', { status: 'sold' }],
  ])('refuses a bad %s on that field: %j', async (field, fields) => {
    const { status, body } = await (await server.signIn()).postListing(fields);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  it('takes 30 photos in order but not 31, and none of another member', async () => {
    const [seller, other] = [await server.signIn(), await server.signIn()];
    const pair = [await upload(seller), await upload(seller)];
    const photos = Array.from({ length: 30 }, (_, index) => pair[index % 2]);

    const { body } = await seller.postListing({ photos });
    expect(body.photos).toEqual(photos.map((url) => url.split('?')[0]));
    expect(body.photo_blurhashes).toHaveLength(30);
    expect((await seller.postListing({ photos: [...photos, pair[0]] })).status).toBe(400);
    expect((await other.postListing({ photos: body.photos })).status).toBe(400);
  });

  it('makes one listing of a double tap, by draft or by key', async () => {
    const seller = await server.signIn();
    const photos = [await upload(seller)];
    const draft_id = randomUUID();
    const twice = (send) => Promise.all([send(), send()]);

    const byDraft = await twice(() => seller.postListing({ photos, draft_id }));
    const byKey = await twice(() => seller.postListing({ photos }, { 'idempotency-key': 'k' }));
    expect(byDraft.map(({ body }) => body.id)).toEqual([draft_id, draft_id]);
    expect(byKey[0].body.id).toBe(byKey[1].body.id);
    expect((await seller.get('/me/listings')).body.counts.active).toBe(2);
  });

  it('takes corrections from a retry, but not over a later edit or from a stranger', async () => {
    const seller = await server.signIn();
    const draft_id = randomUUID();
    await seller.postListing({ draft_id });
    expect((await (await server.signIn()).postListing({ draft_id })).status).toBe(403);
    expect((await seller.postListing({ draft_id, title: 'Novi' })).body.title).toBe('Novi');
    expect((await seller.postListing({ draft_id, title: 'Stari' })).body.title).toBe('Novi');
  });

  it("warns of a near-duplicate among one's own listings only", async () => {
    const seller = await server.signIn();
    const { body: first } = await seller.postListing({ floor: 3 });
    const offer = { deal: 'sale', type: 'flat', ...movedBy(GRBAVICA, 40, 0), area_m2: 56 };
    const found = async (changes, member = seller) =>
      (await member.post('/me/listings/duplicates', { ...offer, ...changes })).body.items;

    expect(await found({})).toMatchObject([{ id: first.id }]);
    const others = [{ floor: 4 }, { area_m2: 70 }, { deal: 'rent' }, { except_id: first.id }];
    for (const changes of [...others, movedBy(GRBAVICA, 0, 400)])
      expect(await found(changes)).toEqual([]);
    expect(await found({}, await server.signIn())).toEqual([]);
  });

  it('accepts a likely slip, and keeps it from models until it is corrected', async () => {
    const seller = await server.signIn();
    const post = async (fields) => (await seller.postListing(fields)).body;
    const modelled = async () =>
      (await plausibleListings(server.ctx)).filter(({ owner_id }) => owner_id === seller.user.id);

    const slip = await post({ price_bam: 2700, lift: true });
    const confirmed = await post({ price_bam: 600_000, price_unusual: true });
    await post({ deal: 'rent', price_bam: 700 });
    await seller.patch(`/listings/${confirmed.id}`, { title: 'Hitno' });
    expect(slip.own.price_unusual).toBe(true);
    expect(await modelled()).toEqual([]);

    const { body } = await seller.patch(`/listings/${slip.id}`, { price_bam: 148_500 });
    expect(body.previous_price_bam).toBeNull();
    expect(await modelled()).toMatchObject([
      { id: slip.id, ...slip.own.public_point, price_bam: 148_500, facts: { lift: true } },
    ]);
  });
});

describe('the public point', () => {
  it('stands in for the pin in every public reply', async () => {
    const [seller, buyer] = [await server.signIn(), await server.signIn()];
    const pin = { lat: 43.8512345, lng: 18.3956789 };
    const { body: own } = await seller.postListing({ ...pin, title: 'Skrivena tačka' });
    await buyer.put(`/favourites/${own.id}`);

    expect(pointOf(own)).toEqual(pin);
    expect(await exactPoint(server.ctx, own.id)).toEqual(pin);
    expect(metresBetween(pin, own.own.public_point)).toBeGreaterThan(95);
    expect(metresBetween(pin, own.own.public_point)).toBeLessThan(AREA_RADIUS_M);
    for (const seen of [
      await publicView(own.id),
      await findListing(server.ctx, own.id),
      (await buyer.get('/listings?q=skrivena')).body.items[0],
      (await buyer.get('/favourites')).body.items[0],
    ]) {
      expect(pointOf(seen)).toEqual(own.own.public_point);
      expect(JSON.stringify(seen)).not.toMatch(/8512345|3956789/);
    }
  });

  it('stays put through edits, nudges and a second listing, and follows a real move', async () => {
    const seller = await server.signIn();
    const { body: own } = await seller.postListing();
    const pointAfter = async (changes) => {
      await seller.patch(`/listings/${own.id}`, changes);
      return pointOf(await publicView(own.id));
    };
    const { public_point } = own.own;

    expect(await pointAfter({ price_bam: 140_000, ...GRBAVICA })).toEqual(public_point);
    expect(await pointAfter({ exact_location: true })).toEqual(GRBAVICA);
    expect(await pointAfter({ exact_location: false })).toEqual(public_point);
    expect(await pointAfter(movedBy(GRBAVICA, 10, 10))).toEqual(public_point);
    const { body: toLet } = await seller.postListing({ deal: 'rent', price_bam: 700 });
    expect(toLet.own.public_point).toEqual(public_point);

    const mostar = { lat: 43.343, lng: 17.808 };
    expect(metresBetween(await pointAfter(mostar), mostar)).toBeLessThan(AREA_RADIUS_M);
    expect(JSON.stringify((await publicView(own.id)).place)).toContain('Mostar');
  });
});

describe('drafts', () => {
  const at = (minute) => `2026-01-01T10:0${minute}:00.000Z`;

  it('keep half-typed work for their owner alone', async () => {
    const [seller, other] = [await server.signIn(), await server.signIn()];
    const id = randomUUID();
    const typed = { type: 'flat', area_m2: 5, attrs: { year_built: 19 }, form: { step: 'facts' } };
    const photos = [await upload(seller)];
    await seller.put(`/drafts/${id}`, { ...typed, photos, edited_at: at(1) });

    const [draft] = (await seller.get('/drafts')).body.items;
    expect(draft).toMatchObject({ ...typed, id, status: 'draft' });
    expect((await server.guest.get(draft.photos[0])).status).toBe(200);
    expect((await server.guest.get(draft.photos[0].split('?')[0])).status).toBe(404);
    expect((await other.get('/drafts')).body.items).toEqual([]);
    expect((await other.get(`/drafts/${id}`)).status).toBe(404);
    expect((await other.get(`/listings/${id}`)).status).toBe(404);
    await other.delete(`/drafts/${id}`);
    expect((await seller.get(`/drafts/${id}`)).status).toBe(200);
  });

  it('keep the later edit, in whatever order the saves arrive', async () => {
    const seller = await server.signIn();
    const path = `/drafts/${randomUUID()}`;
    const save = (minute) => seller.put(path, { price_bam: minute, edited_at: at(minute) });

    await Promise.all([3, 5, 1, 5, 4].map(save));
    expect((await save(2)).body).toMatchObject({ price_bam: 5, edited_at: at(5) });
  });

  it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.9999Z'])(
    'refuse a clock that says %s',
    async (edited_at) => {
      const seller = await server.signIn();
      expect((await seller.put(`/drafts/${randomUUID()}`, { edited_at })).status).toBe(400);
    },
  );

  it('are not brought back by a late save once published or discarded', async () => {
    const seller = await server.signIn();
    const [published, discarded] = [randomUUID(), randomUUID()];
    await seller.put(`/drafts/${published}`, { edited_at: at(1) });
    await seller.postListing({ draft_id: published });
    await seller.delete(`/drafts/${discarded}`);

    for (const id of [published, discarded]) {
      const late = await seller.put(`/drafts/${id}`, { edited_at: '2099-01-01T00:00:00Z' });
      expect([late.status, late.body.error.code]).toEqual([409, 'draft_closed']);
    }
    expect((await seller.get('/me/listings')).body.counts).toMatchObject({ draft: 0, active: 1 });
  });

  it('can be made, completed and published through /listings', async () => {
    const seller = await server.signIn();
    const { body: draft } = await seller.postListing({ status: 'draft', price_bam: undefined });
    const path = `/listings/${draft.id}`;
    expect((await seller.get(path)).body).toMatchObject({ status: 'draft', area_m2: 55 });
    expect((await server.guest.get(path)).status).toBe(404);

    const early = await seller.patch(path, { status: 'active' });
    expect(Object.keys(early.body.error.fields)).toEqual(['price_bam']);
    await seller.patch(path, { price_bam: 150_000 });
    await seller.patch(path, { status: 'active' });
    expect(await publicView(draft.id)).toMatchObject({ status: 'active', price_bam: 150_000 });
  });
});
