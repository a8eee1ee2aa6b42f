import { expect, test } from 'vitest';

import { useTestServer } from '#testing';

import { matchNewListing } from './matching';
import { sendHeldAlerts } from './sending';

const server = useTestServer();

async function watching(q, notify = true) {
  const [member, seller] = [await server.signIn(), await server.signIn()];
  const { body: saved } = await member.post('/saved-searches', { name: q, filters: { q }, notify });
  return {
    member,
    seller,
    saved,
    post: async (by = seller) => (await by.postListing({ title: q })).body.id,
    async alertsAfter(minutes) {
      await server.settle();
      server.advanceMinutes(minutes);
      await sendHeldAlerts.run(server.ctx, {});
      return (await member.get('/notifications')).body.items;
    },
  };
}

test('the first alert goes at once, and later ones wait 15 minutes and come grouped', async () => {
  const { seller, post, alertsAfter } = await watching('grupisano');
  const first = await post();
  expect(await alertsAfter(0)).toMatchObject([{ listing_ids: [first], link: `/listing/${first}` }]);

  const [second, third, withdrawn] = [await post(), await post(), await post()];
  expect(await alertsAfter(13)).toHaveLength(1);
  await seller.delete(`/listings/${withdrawn}`);
  expect(await alertsAfter(2)).toMatchObject([
    { listing_ids: [third, second], link: '/search?q=grupisano' },
    { listing_ids: [first] },
  ]);

  await matchNewListing.run(server.ctx, { listing_id: first, owner_id: seller.user.id });
  expect(await alertsAfter(16)).toHaveLength(2);
});

test("no alert comes while they are off, nor for one's own listing, an edit or a relisting", async () => {
  const { member, seller, saved, post, alertsAfter } = await watching('tiho', false);
  const earlier = await post();
  await server.settle();
  expect((await member.patch(`/saved-searches/${saved.id}`, { notify: true })).body.notify).toBe(
    true,
  );
  await post(member);
  await seller.patch(`/listings/${earlier}`, { price_bam: 140_000 });
  await seller.post(`/listings/${earlier}/archive`);
  expect((await seller.post(`/listings/${earlier}/relist`)).body.status).toBe('active');
  expect(await alertsAfter(16)).toEqual([]);
});

test("a saved search is its member's alone, and names a bad filter", async () => {
  const { member, seller, saved } = await watching('privatno');
  expect((await seller.get('/saved-searches')).body.items).toEqual([]);
  expect((await seller.patch(`/saved-searches/${saved.id}`, { name: 'x' })).status).toBe(404);
  expect((await seller.delete(`/saved-searches/${saved.id}`)).status).toBe(404);
  const refused = await member.post('/saved-searches', { name: 'x', filters: { moat: true } });
  expect(Object.keys(refused.body.error.fields)).toEqual(['filters.moat']);
  await member.delete(`/saved-searches/${saved.id}`);
  expect((await member.get('/saved-searches')).body.items).toEqual([]);
});
