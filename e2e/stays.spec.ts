import { daysAfter, formatDay, monthsAfter, sarajevoDay } from '@kvadrat/core/local';

import { expect, expectAccessible, GRBAVICA, test } from './support/fixtures';

test.use({ timezoneId: 'America/Chicago' });

const nextMonth = monthsAfter(`${sarajevoDay(new Date()).slice(0, 8)}01`, 1);
const day = (offset) => daysAfter(nextMonth, 8 - new Date(nextMonth).getUTCDay() + offset);
const MONDAY = day(0);

const button = (page, name) => page.getByRole('button', { name, exact: true });
const cell = (page, date) =>
  page.getByRole('button', { name: new RegExp(`^${formatDay(date, 'en')}`) });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function hostedBy(host, prices = {}) {
  const { id } = (await host.postListing({ deal: 'short_stay', price_bam: 100 })).body;
  await host.put(`/listings/${id}/price-list`, { base_night: 100, ...prices });
  return id;
}
const request = async (guest, listing_id) =>
  (await guest.post('/bookings', { listing_id, check_in: MONDAY, check_out: day(3), guests: 2 }))
    .body;

async function chooseNights(page, id, nights) {
  await page.goto(`/listing/${id}`);
  await button(page, 'Next month').click();
  await cell(page, MONDAY).click();
  await cell(page, day(nights)).click();
}

test('acceptance 6: a week from Monday is quoted, and requested, at 696 KM', async ({
  page,
  server,
  member,
}) => {
  const id = await hostedBy(await server.signIn(), {
    weekend_pct: 20,
    cleaning_fee: 30,
    discounts: [{ min_nights: 7, pct: 10 }],
    closed_dates: [day(7)],
  });
  await chooseNights(page, id, 7);
  await expect(shown(page, '696 KM')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'More guests').click();
  await button(page, 'Send request').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  expect((await member.get('/bookings')).body.items).toMatchObject([
    { check_in: MONDAY, check_out: day(7), guests: 2, total_bam: 696 },
  ]);
});

test('acceptance 7: accepting one request declines another for the same dates', async ({
  page,
  server,
  member,
}) => {
  const id = await hostedBy(member);
  const [a, b] = [await server.signIn(), await server.signIn()];
  const [first, second] = [await request(a, id), await request(b, id)];
  expect(second.status).toBe('pending');
  await page.goto(`/bookings/${first.id}`);
  await button(page, 'Accept').click();
  await expect(button(page, 'Cancel the booking')).toBeVisible();
  expect((await b.get(`/bookings/${second.id}`)).body.status).toBe('declined');
  await page.goto('/bookings?role=host');
  await expect(page.getByRole('link', { name: /Declined/ })).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 8: a stay under the minimum cannot be sent', async ({ page, server }) => {
  const id = await hostedBy(await server.signIn(), { min_nights: 3, closed_dates: [day(10)] });
  await chooseNights(page, id, 2);
  await expect(button(page, 'Send request')).toBeDisabled();
  await expect(page.getByRole('dialog').getByText('The minimum stay is 3 nights.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(cell(page, day(10))).toBeDisabled();
});

test('acceptance 12: once confirmed, Directions opens Google Maps at the exact pin', async ({
  page,
  server,
  member,
}) => {
  const host = await server.signIn();
  const { id } = await request(member, await hostedBy(host));
  // The address is caught where it would leave the app, so nothing is loaded.
  await page.addInitScript(() => {
    window.navigation.addEventListener('navigate', (event) => {
      if (new URL(event.destination.url).origin === window.location.origin) return;
      event.preventDefault();
      window.openedUrl = event.destination.url;
    });
  });
  await page.context().route(
    ({ origin }) => origin !== server.url,
    (route) => route.abort(),
  );
  await page.goto(`/bookings/${id}`);
  await expect(shown(page, 'Pending')).toBeVisible();
  await expect(button(page, 'Directions')).toHaveCount(0);
  await host.post(`/bookings/${id}/confirm`);
  await page.reload();
  await button(page, 'Directions').click();
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    `https://www.google.com/maps/dir/?api=1&destination=${GRBAVICA.lat},${GRBAVICA.lng}`,
  );
  await button(page, 'Cancel the booking').click();
  await button(page, 'Yes, cancel it').click();
  await expect(button(page, 'Directions')).toHaveCount(0);
});

test('posting a short stay leads to its price list', async ({ page, member }) => {
  const id = await hostedBy(member);
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  await page.goto(`/post/done?listing=${id}`);
  await page.getByRole('button', { name: /Calendar and prices/ }).click();
  await field('Base nightly rate').fill('120');
  await field('Extra on Friday and Saturday nights').fill('20');
  await button(page, 'Add a discount').click();
  await button(page, 'Add a season').click();
  await button(page, 'Add a season').click();
  const second = page.getByRole('group', { name: 'Season 2' });
  await second.getByLabel('First night').fill(sarajevoDay(new Date()));
  await button(page, 'Save').click();
  await expect(second.getByText('This season overlaps another.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove Season 2').click();
  await button(page, 'Next month').click();
  await cell(page, MONDAY).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'The price list is saved')).toBeVisible();
  expect((await member.get(`/listings/${id}/calendar`)).body.price_list).toMatchObject({
    base_night: 120,
    weekend_pct: 20,
    seasons: [{ night: 120 }],
    discounts: [{ min_nights: 7, pct: 10 }],
    closed_dates: [MONDAY],
  });
});

test('a visitor signs in to send, and comes back to the same quote', async ({ page, server }) => {
  await chooseNights(page, await hostedBy(await server.signIn()), 3);
  await button(page, 'Send request').click();
  await page.getByLabel('E-mail address').fill(`${crypto.randomUUID()}@example.com`);
  await button(page, 'Send the code').click();
  await page.getByLabel('6-digit code').fill('000000');
  await button(page, 'Confirm').click();
  await button(page, 'Send request').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await expect(shown(page, '3 nights × 100 KM')).toBeVisible();
});
