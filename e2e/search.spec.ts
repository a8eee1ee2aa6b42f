import { expect, expectAccessible, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });

test('acceptance 1: favourites and saved searches start with their empty prompts', async ({
  page,
  member,
}) => {
  await page.goto('/saved');
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Searches' }).click();
  await expect(page.getByText('No saved searches yet')).toBeVisible();
  expect((await member.get('/saved-searches')).body.items).toEqual([]);
});

test('acceptance 4: a saved search brings a push that opens the new listing', async ({
  page,
  member,
  server,
}) => {
  await page.goto('/search');
  await button(page, 'Place').click();
  await button(page, /^\W*Sarajevo\W*$/).click();
  await button(page, 'All of Sarajevo').click();
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Flat' }).click();
  await page.getByLabel('Price up to').fill('160.000');
  await button(page, /Show \(\d+\)/).click();
  await expect(page).toHaveURL(/price_max=160000/);
  await button(page, 'Save search').click();
  await page.getByLabel('Name of the search').fill('Sarajevo flats ≤160k');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('The search is saved.')).toBeVisible();

  const seller = await server.signIn();
  await seller.postListing({ price_bam: 160_001 });
  const { body: match } = await seller.postListing({ price_bam: 159_000 });
  await page.getByText('New listing: Sarajevo flats ≤160k').click({ timeout: 60_000 });
  await expect(page).toHaveURL(`/listing/${match.id}`);

  await page.goto('/saved?tab=searches');
  await page.getByRole('switch').click();
  await expect
    .poll(async () => (await member.get('/saved-searches')).body.items[0].notify)
    .toBe(false);
  await button(page, 'Sarajevo flats').click();
  await expect(page).toHaveURL(/search\?.*price_max=160000/);
});

test('the map centres on the chosen city, and a pin shows its card; Sold names its source', async ({
  page,
  server,
}) => {
  const [city] = (await server.guest.get('/locations/search?q=Livno')).body.items;
  const seller = await server.signIn();
  const { body } = await seller.postListing({ lat: city.lat, lng: city.lng, price_bam: 87_000 });
  await page.goto(`/search?location_id=${city.id}`);
  await button(page, /^Map$/).click();
  await page.getByRole('img', { name: /87,000/ }).click();
  await expect(page.getByRole('link', { name: /87,000/ })).toBeVisible();

  await seller.post(`/listings/${body.id}/sold`, { sold_price_bam: 81_000 });
  await button(page, /^List$/).click();
  await page.getByRole('tab', { name: 'Sold' }).click();
  await expect(page.getByRole('link', { name: /81,000.*Reported by the seller/ })).toBeVisible();
  await expectAccessible(page);
});

test('the menu puts what was opened first, and tells the account', async ({ page, member }) => {
  await page.goto('/');
  const items = button(page, /Map of listings|Saved searches/);
  await expect(items.first()).toContainText('Map of listings');
  await items.last().click();
  await expect(page.getByText('No saved searches yet')).toBeVisible();
  await expect.poll(async () => (await member.get('/me')).body.menu_usage).toEqual({ searches: 1 });
  await page.goto('/');
  await expect(items.first()).toContainText('Saved searches');
});
