import { SORTS } from '@kvadrat/core/search';
import { beforeAll, expect, test } from 'vitest';

import { useTestServer } from '#testing';

const server = useTestServer();
const get = async (path) => (await server.guest.get(path)).body;
let seller, photos;

beforeAll(async () => {
  seller = await server.signIn();
  ({ photos } = (await seller.postListing({ title: 'prvi' })).body);
  for (let index = 0; index < 23; index += 1)
    await seller.postListing({
      photos,
      title: 'niz',
      price_bam: 100_000 + (index % 3),
      area_m2: 50.1 + (index % 2),
    });
});

test.each(SORTS)('paging by %s neither repeats nor skips while a listing arrives', async (sort) => {
  const first = await get(`/listings?q=niz&sort=${sort}`);
  const { body: late } = await seller.postListing({ photos, title: 'niz', price_bam: 90_000 });
  const second = await get(`/listings?q=niz&sort=${sort}&cursor=${first.next_cursor}`);
  await seller.delete(`/listings/${late.id}`);

  const items = [...first.items, ...second.items].filter(({ id }) => id !== late.id);
  expect([items.length, new Set(items.map(({ id }) => id)).size]).toEqual([23, 23]);
  const keys = items.map(
    ({ created_at, price_bam, area_m2 }) =>
      ({
        newest: -Date.parse(created_at),
        price_asc: price_bam,
        price_desc: -price_bam,
        per_m2_asc: Math.round(price_bam / area_m2),
        area_desc: -area_m2,
      })[sort],
  );
  expect(keys).toEqual(keys.toSorted((a, b) => a - b));
});

test.each([
  'moat=true',
  'lift=perhaps',
  'price_max=',
  'price_min=1e30',
  'floor_min=1.5',
  'heating=lava',
  'bbox=1,2,3',
  'cursor=nonsense',
  `location_id=${crypto.randomUUID()}`,
])('%s is a 400 that names the filter', async (query) => {
  const { status, body } = await server.guest.get(`/listings?${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [query.split('=')[0]]]);
});

test("clusters hold every match at its public point, and a cluster's box finds its members", async () => {
  const { items } = await get('/search-map?q=prvi&bbox=18,43,19,44');
  const [{ id, lat, lng }] = (await get('/listings?q=prvi')).items;
  expect(items).toMatchObject([{ lat, lng, count: 1, lowest_price_bam: 150_000 }]);
  expect((await get(`/listings?q=prvi&bbox=${items[0].bbox}`)).items).toMatchObject([{ id }]);
  expect((await get('/search-map?q=niz')).items).toMatchObject([{ count: 23 }]);
});

test('sold prices come from listings and the register, each with its source', async () => {
  const { body: listing } = await seller.postListing({ photos, rooms: 2 });
  await seller.post(`/listings/${listing.id}/sold`, { sold_price_bam: 141_000 });
  const operator = await server.operator();
  const file =
    'source_ref,type,sale_date,lat,lng,area_m2,price_bam,rooms\nA1,flat,2024-03-01,43.851,18.395,60,170000,3';
  const { body: started } = await operator.upload('/admin/registry-imports', file, 'sales.csv');
  await expect
    .poll(async () => (await operator.get(`/admin/registry-imports/${started.id}`)).body.status, {
      timeout: 60_000,
    })
    .toBe('done');

  expect((await get('/sold-prices?q=sarajevo')).items).toMatchObject([
    { source: 'listing', id: listing.id, price_bam: 141_000 },
    { source: 'register', price_bam: 170_000, area_m2: 60, sale_date: '2024-03-01' },
  ]);
  const [{ bbox }] = (await get('/search-map?status=sold&rooms_min=3')).items;
  expect((await get(`/sold-prices?rooms_min=3&bbox=${bbox}`)).items).toMatchObject([
    { source: 'register' },
  ]);
  expect((await get('/listings?status=sold&price_max=141000')).items).toMatchObject([
    { id: listing.id },
  ]);
});

test('menu counts from two devices merge into the account', async () => {
  await seller.put('/me/menu-usage', { menu_usage: { market: 3, loans: 1 } });
  await seller.put('/me/menu-usage', { menu_usage: { market: 1, loans: 2 } });
  expect((await seller.get('/me')).body.menu_usage).toEqual({ market: 3, loans: 2 });
});
