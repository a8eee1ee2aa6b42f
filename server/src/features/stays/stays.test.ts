import { daysAfter, monthsAfter, sarajevoDay } from '@kvadrat/core/local';
import { weekdayOf } from '@kvadrat/core/stays';
import { describe, expect, it } from 'vitest';

import { GRBAVICA, useTestServer } from '#testing';

import { expireRequests } from './lapsing';

const server = useTestServer();

const today = sarajevoDay(new Date());
const MONDAY = daysAfter(today, 29 - weekdayOf(today));
const dates = (from, to) => ({
  check_in: daysAfter(MONDAY, from),
  check_out: daysAfter(MONDAY, to),
});
const WEEKLY = { weekend_pct: 20, cleaning_fee: 30, discounts: [{ min_nights: 7, pct: 10 }] };

async function hosted(prices = {}) {
  const host = await server.signIn();
  const fields = { deal: 'short_stay', price_bam: 80, attrs: { max_guests: 4 } };
  const { id } = (await host.postListing(fields)).body;
  const path = `/listings/${id}`;
  const save = (list) => host.put(`${path}/price-list`, { base_night: 100, ...list });
  expect((await save(prices)).status).toBe(200);
  async function request(stay = dates(0, 7), member = undefined) {
    const guest = member ?? (await server.signIn());
    const reply = await guest.post('/bookings', { listing_id: id, guests: 2, ...stay });
    const at = `/bookings/${reply.body.id}`;
    return { ...reply, guest, at, read: async () => (await guest.get(at)).body };
  }
  return { host, path, save, request };
}
const told = async (member) =>
  (await member.get('/notifications')).body.items.map(({ kind }) => kind).sort();

describe('a price list', () => {
  it("keeps its base rate equal to the listing's price, and is the host's alone", async () => {
    const { host, path } = await hosted();
    expect((await host.get(path)).body.price_bam).toBe(100);
    await host.patch(path, { price_bam: 90 });
    const stranger = await server.signIn();
    expect((await stranger.put(`${path}/price-list`, { base_night: 20 })).status).toBe(403);
    expect((await server.guest.get(`${path}/calendar`)).body.price_list.base_night).toBe(90);
  });

  it('refuses seasons that share a night or run backwards', async () => {
    const { save } = await hosted();
    const july = { from: '2030-07-01', to: '2030-07-31', night: 150 };
    const after = async (from, to) => await save({ seasons: [july, { from, to, night: 160 }] });
    expect((await after('2030-07-31', '2030-08-31')).body.error.fields).toEqual({
      'seasons.1.from': expect.stringMatching(/overlaps|preklapa/),
    });
    expect((await after('2030-09-01', '2030-08-31')).status).toBe(400);
    expect((await after('2030-08-01', '2030-08-31')).status).toBe(200);
  });
});

describe('a request', () => {
  it('keeps the price that was quoted, and is not sent at another', async () => {
    const { path, save, request } = await hosted(WEEKLY);
    const quote = await server.guest.get(`${path}/quote?${new URLSearchParams(dates(0, 7))}`);
    const { read } = await request();
    await save({ base_night: 200 });
    expect(await read()).toMatchObject({ total_bam: 696, quote: quote.body, destination: null });
    const stale = await request({ ...dates(0, 7), expected_total_bam: 696 });
    expect(stale.body.error.code).toBe('price_changed');
  });

  it('is refused with the reason', async () => {
    const { host, request } = await hosted({
      min_nights: 3,
      closed_dates: [daysAfter(MONDAY, 10)],
    });
    const guest = await server.signIn();
    const outcome = async (stay, member = guest) => {
      const { body } = await request(stay, member);
      return body.error?.code ?? body.status;
    };
    const inMonths = (months) => {
      const check_in = monthsAfter(today, months);
      return { check_in, check_out: daysAfter(check_in, 3) };
    };
    expect(await outcome(dates(0, 2))).toBe('too_short');
    expect(await outcome(dates(-40, -35))).toBe('past');
    expect(await outcome(dates(5, 0))).toBe('reversed');
    expect(await outcome(dates(20, 390))).toBe('too_long');
    expect(await outcome(inMonths(25))).toBe('too_far');
    expect(await outcome({ ...dates(0, 3), guests: 5 })).toBe('too_many_guests');
    expect(await outcome(dates(8, 11))).toBe('unavailable');
    expect(await outcome(dates(0, 3), host)).toBe('own_place');
    expect(await outcome(dates(7, 10))).toBe('pending');
    expect(await outcome(inMonths(18))).toBe('pending');
  });

  it('blocks nothing until it is confirmed, which declines only those that overlap', async () => {
    const { host, request } = await hosted();
    const [first, rival, next] = [
      await request(),
      await request(dates(6, 8)),
      await request(dates(7, 9)),
    ];
    expect((await first.guest.post(`${first.at}/confirm`)).status).toBe(403);
    expect((await rival.guest.get(first.at)).status).toBe(404);
    await host.post(`${first.at}/confirm`);
    expect(await first.read()).toMatchObject({ status: 'confirmed', destination: GRBAVICA });
    expect(await rival.read()).toMatchObject({ status: 'declined', destination: null });
    expect((await host.post(`${next.at}/confirm`)).body.status).toBe('confirmed');
    expect((await request()).status).toBe(409);

    await first.guest.post(`${first.at}/cancel`);
    await host.post(`${next.at}/cancel`);
    expect((await request()).status).toBe(201);
    expect(await told(host)).toContain('booking_cancelled');
    expect(await told(next.guest)).toEqual(['booking_cancelled', 'booking_confirmed']);
  });

  it('is the only one confirmed of twenty at once, and the database allows no second', async () => {
    const { host, request } = await hosted();
    const all = await Promise.all(Array.from({ length: 20 }, (_, i) => request(dates(i % 5, 7))));
    const replies = await Promise.all(all.map(({ at }) => host.post(`${at}/confirm`)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect((await Promise.all(all.map(({ guest }) => told(guest)))).flat().sort()).toEqual([
      'booking_confirmed',
      ...Array(19).fill('booking_declined'),
    ]);
    const forced = server.ctx.db
      .updateTable('bookings')
      .set({ status: 'confirmed' })
      .where('host_id', '=', host.user.id);
    await expect(forced.execute()).rejects.toThrow(/one_stay_at_a_time/);
  });

  it('is declined when the listing is deleted, while a confirmed stay stands', async () => {
    const { host, path, request } = await hosted();
    const [kept, waiting] = [await request(), await request(dates(10, 12))];
    await host.post(`${kept.at}/confirm`);
    await host.delete(path);
    await server.settle();
    expect([(await kept.read()).status, (await waiting.read()).status]).toEqual([
      'confirmed',
      'declined',
    ]);
  });

  it('expires after 24 hours without waiting for the job, which tells both sides once', async () => {
    const { host, request } = await hosted();
    const { at, guest, read } = await request();
    server.advanceMinutes(24 * 60 - 5);
    expect((await read()).status).toBe('pending');
    server.advanceMinutes(5);
    expect((await read()).status).toBe('expired');
    expect((await host.post(`${at}/confirm`)).body.error.code).toBe('already_expired');
    expect((await host.get('/bookings?role=host&status=pending')).body.items).toEqual([]);
    await expireRequests.run(server.ctx, {});
    await expireRequests.run(server.ctx, {});
    expect(await told(guest)).toEqual(['booking_expired']);
    expect(await told(host)).toEqual(['booking_expired', 'booking_pending']);
  });
});
