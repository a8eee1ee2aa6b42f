import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { onEvent } from '#platform';
import { plainPhoto, useTestServer } from '#testing';

import { listingPublished, listingSold, listingWithdrawn } from '.';
import { FEATURES } from '..';
import { askIfStillAvailable } from './reminders';

const DAY_MINUTES = 24 * 60;

const webRoot = await mkdtemp(join(tmpdir(), 'kvadrat-web-'));
await writeFile(join(webRoot, 'index.html'), '<title>Kvadrat</title>');
await writeFile(join(webRoot, 'favicon.ico'), '');
for (const folder of ['_expo', 'assets']) await mkdir(join(webRoot, folder));
afterAll(() => rm(webRoot, { recursive: true }));

const heard = [];
const jobs = [listingPublished, listingSold, listingWithdrawn].map((event) =>
  onEvent(event, `hear-${event.name}`, async (_ctx, { listing_id }) => {
    heard.push([listing_id, event.name]);
  }),
);
const server = useTestServer({ webRoot, features: [...FEATURES, { name: 'listener', jobs }] });

async function posted(fields = {}) {
  const seller = await server.signIn();
  const { body: listing } = await seller.postListing(fields);
  return { seller, listing, path: `/listings/${listing.id}` };
}
const pricesAt = async (path) =>
  (await server.guest.get(`${path}/price-history`)).body.items.map(({ price_bam }) => price_bam);

describe('editing', () => {
  it('records each new price, and neither the same price nor that of another deal', async () => {
    const { seller, path } = await posted();
    await seller.patch(path, { price_bam: 140_000 });
    const { body } = await seller.patch(path, { price_bam: 140_000 });
    expect(body).toMatchObject({ previous_price_bam: 150_000, version: 2 });
    expect(await pricesAt(path)).toEqual([150_000, 140_000]);

    const toLet = await seller.patch(path, { deal: 'rent', price_bam: 700 });
    expect([toLet.body.previous_price_bam, await pricesAt(path)]).toEqual([null, [700]]);
  });

  it('lets one of two edits of the same version through', async () => {
    const { seller, path, listing } = await posted();
    const replies = await Promise.all(
      ['A', 'B'].map((title) => seller.patch(path, { title, version: listing.version })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const winner = replies.find(({ status }) => status === 200);
    expect((await seller.get(path)).body.title).toBe(winner.body.title);
  });

  it('changes only what is sent, and checks the result as a whole', async () => {
    const attrs = { total_floors: 5, alarm: true, gas: true };
    const { seller, path } = await posted({ title: 'Stan', floor: 3, lift: true, attrs });

    const { body } = await seller.patch(path, { lift: null, attrs: { alarm: null } });
    expect(body).toMatchObject({ title: 'Stan', floor: 3, lift: null });
    expect(body.attrs).toEqual({ total_floors: 5, gas: true });
    expect((await seller.patch(path, { floor: 9 })).body.error.fields).toHaveProperty('floor');
    const { body: plot } = await seller.patch(path, { type: 'land' });
    expect([plot.floor, plot.attrs]).toEqual([null, { gas: true }]);
  });

  it('keeps a room tag with its photo, and hides a photo that is taken out', async () => {
    const seller = await server.signIn();
    const upload = async () => (await seller.upload('/media', await plainPhoto())).body.url;
    const { body: listing } = await seller.postListing({
      photos: [await upload(), await upload(), await upload()],
      photo_rooms: ['kitchen', null, 'view'],
    });
    const [kitchen, untagged, view] = listing.photos;

    const { body } = await seller.patch(`/listings/${listing.id}`, { photos: [view, kitchen] });
    expect(body.photo_rooms).toEqual(['view', 'kitchen']);
    expect((await server.guest.get(untagged)).status).toBe(404);
  });

  it('is for the owner alone', async () => {
    const { seller, path, listing } = await posted();
    for (const [client, status] of [
      [await server.signIn(), 403],
      [server.guest, 401],
    ]) {
      const replies = await Promise.all([
        client.patch(path, { price_bam: 1 }),
        client.delete(path),
        client.post(`${path}/sold`, { sold_price_bam: 1 }),
        ...['archive', 'relist', 'confirm'].map((action) => client.post(`${path}/${action}`)),
      ]);
      expect(replies.map((reply) => reply.status)).toEqual(Array(6).fill(status));
    }
    expect((await seller.get(path)).body).toEqual(listing);
  });
});

describe("a listing's life", () => {
  it('shows the achieved price of a sale, which must be above 0', async () => {
    const { seller, path } = await posted({ title: 'Zaprodaju' });
    expect((await seller.post(`${path}/sold`, { sold_price_bam: 0 })).status).toBe(400);
    await seller.post(`${path}/sold`, { sold_price_bam: 145_000 });

    const { body } = await server.guest.get(path);
    expect(body).toMatchObject({ status: 'sold', sold_price_bam: 145_000, price_bam: 150_000 });
    expect((await server.guest.get('/listings?q=zaprodaju')).body.total).toBe(0);
    expect((await seller.patch(path, { price_bam: 1 })).status).toBe(409);
    expect((await seller.post(`${path}/relist`)).body.sold_price_bam).toBeNull();
  });

  it('hides an archived listing and its photos, and relists it with its past', async () => {
    const { seller, path, listing } = await posted();
    await seller.patch(path, { price_bam: 140_000 });
    const { body: archived } = await seller.post(`${path}/archive`);

    expect((await server.guest.get(path)).body.error.code).toBe('archived');
    expect((await server.guest.get(`${path}/price-history`)).status).toBe(404);
    expect((await server.guest.get(listing.photos[0])).status).toBe(404);
    expect((await server.guest.get(archived.photos[0])).status).toBe(200);
    expect((await seller.get('/me/listings?status=archived')).body.items).toEqual([archived]);

    expect((await seller.post(`${path}/relist`)).body.created_at).toBe(listing.created_at);
    expect(await pricesAt(path)).toEqual([150_000, 140_000]);
    expect((await server.guest.get(listing.photos[0])).status).toBe(200);
  });

  it('says that a deleted listing is gone, and keeps a shared photo for the other', async () => {
    const { seller, path, listing } = await posted();
    const { body: twin } = await seller.postListing({ photos: listing.photos });
    await seller.delete(path);

    for (const reply of [await server.guest.get(path), await seller.post(`${path}/relist`)])
      expect([reply.status, reply.body.error.code]).toEqual([404, 'gone']);
    expect((await server.guest.get(listing.photos[0])).status).toBe(200);
    await seller.delete(`/listings/${twin.id}`);
    expect((await server.guest.get(listing.photos[0])).status).toBe(404);
    const { counts } = (await seller.get('/me/listings')).body;
    expect(counts).toEqual({ draft: 0, active: 0, sold: 0, archived: 0 });
  });

  it('announces publishing once, and neither edits nor relisting', async () => {
    const { seller, path, listing } = await posted();
    await seller.patch(path, { price_bam: 140_000 });
    await seller.post(`${path}/archive`);
    await seller.post(`${path}/relist`);
    await seller.post(`${path}/sold`, { sold_price_bam: 13_500 });
    await seller.post(`${path}/sold`, { sold_price_bam: 135_000 });
    await server.settle();

    const names = heard.filter(([id]) => id === listing.id).map(([, name]) => name);
    expect(names.sort()).toEqual(['listing-published', 'listing-sold', 'listing-withdrawn']);
  });

  it("pages through a seller's listings and a buyer's favourites", async () => {
    const { seller, listing } = await posted();
    const ids = [listing.id];
    while (ids.length < 22)
      ids.push((await seller.postListing({ photos: listing.photos })).body.id);
    await Promise.all(ids.map((id) => seller.put(`/favourites/${id}`)));

    for (const list of ['/me/listings', '/favourites']) {
      const { body: first } = await seller.get(list);
      const { body: second } = await seller.get(`${list}?cursor=${first.next_cursor}`);
      expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.toSorted());
      expect(second.next_cursor).toBeNull();
    }
  });
});

describe('what others do', () => {
  it('counts each visitor once a day, never the owner, and each favourite once', async () => {
    const { seller, path, listing } = await posted();
    const buyer = await server.signIn();
    for (const client of [seller, buyer, buyer, server.guest, server.guest])
      await client.post(`${path}/views`);
    server.advanceMinutes(DAY_MINUTES + 60);
    await buyer.post(`${path}/views`);
    await buyer.put(`/favourites/${listing.id}`);
    await buyer.put(`/favourites/${listing.id}`);

    const [mine] = (await seller.get('/me/listings')).body.items;
    expect(mine.own).toMatchObject({ views: 3, favourites: 1 });
    expect((await buyer.get('/favourites/ids')).body.items).toEqual([listing.id]);
    await seller.post(`${path}/archive`);
    expect((await buyer.get('/favourites')).body.items).toEqual([]);
    await buyer.delete(`/favourites/${listing.id}`);
    expect((await buyer.get('/favourites/ids')).body.items).toEqual([]);
  });

  it("keeps a member's latest report", async () => {
    const { path, listing } = await posted();
    const buyer = await server.signIn();
    await buyer.post(`${path}/reports`, { reason: 'duplicate' });
    await buyer.post(`${path}/reports`, { reason: 'fraud', note: 'Traži kaparu' });

    const reports = server.ctx.db.selectFrom('listing_reports').select(['reason', 'note']);
    expect(await reports.where('listing_id', '=', listing.id).execute()).toEqual([
      { reason: 'fraud', note: 'Traži kaparu' },
    ]);
  });

  it("previews a link with title, price and cover, and the seller's text as text", async () => {
    const { seller, path, listing } = await posted({ title: '"><b>Stan</b> $&' });
    const page = async (id = listing.id) => (await fetch(`${server.url}/listing/${id}`)).text();

    expect(await page()).toContain('content="&quot;&gt;&lt;b&gt;Stan&lt;/b&gt; $&amp; · 150.000');
    expect(await page()).toContain(`content="${server.url}${listing.photos[0]}?size=medium"`);
    await seller.post(`${path}/archive`);
    expect([await page(), await page('nonsense')]).toEqual(Array(2).fill('<title>Kvadrat</title>'));
  });
});

it('asks once, after 30 untouched days, whether listings are still available', async () => {
  const { seller, path, listing } = await posted();
  const another = async () => (await seller.postListing()).body.id;
  const [untouched, confirmed, archived] = [await another(), await another(), await another()];
  await seller.post(`/listings/${archived}/archive`);
  const askedAfter = async (days) => {
    server.advanceMinutes(days * DAY_MINUTES);
    await askIfStillAvailable.run(server.ctx, {});
    const { items } = (await seller.get('/notifications')).body;
    return items.map(({ listing_ids }) => listing_ids.toSorted());
  };

  expect(await askedAfter(29)).toEqual([]);
  await seller.post(`/listings/${confirmed}/confirm`);
  expect(await askedAfter(2)).toEqual([[listing.id, untouched].sort()]);
  expect(await askedAfter(1)).toHaveLength(1);

  expect((await seller.get(path)).body.own.needs_confirming).toBe(true);
  const { body } = await seller.post(`${path}/confirm`);
  expect(body).toMatchObject({ version: 1, own: { needs_confirming: false } });
  expect((await server.guest.get(path)).body.confirmed_at > listing.confirmed_at).toBe(true);
});
