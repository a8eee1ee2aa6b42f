import { splitFacts } from '@kvadrat/core/catalogue';
import { FILTER_ATTRIBUTES, FILTER_KEYS } from '@kvadrat/core/search';
import { sql } from 'kysely';
import { beforeAll, expect, test, vi } from 'vitest';

import { useTestServer } from '#testing';

import { placeTree } from '../places';
import { matchNewListing } from './matching';

const server = useTestServer();

// Three listings: every fact at its low end, every fact at its high end, and no facts at all.
function ends(attribute) {
  if (attribute.kind === 'number') return [attribute.min, attribute.max];
  return attribute.kind === 'choice' ? [...attribute.options.keys()] : [false, true];
}
const factsAt = (end) =>
  splitFacts(Object.fromEntries(FILTER_ATTRIBUTES.map((each) => [each.key, ends(each)[end]])));

const CASES = [
  ['deal', 'rent', ['bare']],
  ['type', 'house', ['high']],
  ['q', 'ЂАЧКИ cosak', ['low']],
  ['q', "100%_'; --", []],
  ['location_id', 'Sarajevo', ['low', 'bare']],
  ['location_id', 'Mostar', ['high']],
  ['bbox', '17,43,18,44', ['high']],
  ['price_min', 150_000, ['low', 'high']],
  ['price_max', 150_000, ['low', 'bare']],
  ['area_m2_min', 55.5, ['high']],
  ['area_m2_max', 55, ['low', 'bare']],
  ['per_m2_min', 2727, ['low']],
  ['per_m2_max', 2726, ['high', 'bare']],
  ['status', 'sold', []],
  ['sort', 'price_asc', ['low', 'high', 'bare']],
  ...FILTER_ATTRIBUTES.flatMap((attribute) => {
    const [low, high] = ends(attribute);
    const suffixes = attribute.kind === 'number' ? ['_max', '_min'] : ['', ''];
    return [
      [attribute.key + suffixes[0], low, ['low']],
      [attribute.key + suffixes[1], high, ['high']],
    ];
  }),
];

const names = new Map();
const alerted = new Map();
let valueOf;

beforeAll(async () => {
  const tree = await placeTree.read(server.ctx);
  valueOf = (key, value) =>
    key === 'location_id' ? tree.choices().find(({ name }) => name === value).id : value;

  const seller = await server.signIn();
  const posted = {
    low: await seller.postListing({ title: 'Đački ćošak' }),
    high: await seller.postListing({
      type: 'house',
      lat: 43.343,
      lng: 17.808,
      area_m2: 200,
      price_bam: 300_000,
    }),
    bare: await seller.postListing({ deal: 'rent', price_bam: 800 }),
  };
  for (const [name, { body }] of Object.entries(posted)) names.set(body.id, name);
  const matching = sql`select from pgboss.job where name = ${matchNewListing.name} and state < 'completed'`;
  await vi.waitUntil(async () => (await matching.execute(server.ctx.db)).rows.length === 0, {
    timeout: 50_000,
    interval: 100,
  });

  let member;
  for (const [index, [key, value]] of CASES.entries()) {
    if (index % 100 === 0) member = await server.signIn();
    const filters = { [key]: valueOf(key, value) };
    const { body } = await member.post('/saved-searches', {
      name: `${key}=${value}`,
      filters,
      notify: true,
    });
    alerted.set(body.name, []);
  }

  // No one type has every fact, so they are set past the form's rules, and the listings matched again.
  const { db } = server.ctx;
  await db.updateTable('listings').set(factsAt(0)).where('id', '=', posted.low.body.id).execute();
  await db.updateTable('listings').set(factsAt(1)).where('id', '=', posted.high.body.id).execute();
  await db.updateTable('listings').set({ created_at: server.ctx.now().toISOString() }).execute();
  for (const listing_id of names.keys()) {
    await matchNewListing.run(server.ctx, { listing_id, owner_id: seller.user.id });
    server.advanceMinutes(16);
  }
  for (const { title, listing_ids } of await db.selectFrom('notifications').selectAll().execute())
    alerted.get(title.en.split(': ')[1]).push(...listing_ids.map((id) => names.get(id)));
}, 120_000);

test('the table covers every filter, of which there are more than 60', () => {
  expect(new Set(CASES.map(([key]) => key))).toEqual(new Set(FILTER_KEYS));
  expect(FILTER_ATTRIBUTES.length).toBeGreaterThan(60);
});

test.each(CASES)('%s=%s gives %j, in search and in alerts', async (key, value, expected) => {
  const { body } = await server.guest.get(
    `/listings?${key}=${encodeURIComponent(valueOf(key, value))}`,
  );
  expect(body.items.map(({ id }) => names.get(id)).sort()).toEqual(expected.toSorted());
  expect(body.total).toBe(expected.length);
  expect(alerted.get(`${key}=${value}`).sort()).toEqual(expected.toSorted());
});
