import { expect, expectAccessible, plainPhoto, test } from './support/fixtures';

const press = (page, name) => page.getByRole('button', { name }).last().click();
async function manage(page, task) {
  await press(page, 'Manage');
  await press(page, task);
}

test('acceptance 3: a changed price shows as two points in the history', async ({
  page,
  member,
}) => {
  const { id } = (await member.postListing()).body;
  await page.goto(`/listing/${id}`);
  await manage(page, 'Change the price');
  await page.getByLabel('New price').fill('1.400.000');
  await press(page, 'Save');
  await press(page, /Use 140,000/);
  await press(page, 'Save');
  await expect(page.getByTestId('chart-point')).toHaveCount(2);
  await expect(page.getByRole('img', { name: /Price history.*150,000.*140,000/ })).toBeVisible();
  await expectAccessible(page);
});

test('a price changed from a stale screen is a conflict', async ({ page, member }) => {
  const { id } = (await member.postListing()).body;
  await page.goto('/my-listings');
  await manage(page, 'Change the price');
  await member.patch(`/listings/${id}`, { price_bam: 145_000 });
  await page.getByLabel('New price').fill('140000');
  await press(page, 'Save');
  await expect(page.getByText(/changed in the meantime/)).toBeVisible();
  await expect(page.getByText(/Current price: 145,000/)).toBeVisible();
  expect((await member.get(`/listings/${id}`)).body.price_bam).toBe(145_000);
});

test('a listing is sold, relisted and deleted', async ({ page, member }) => {
  const { id } = (await member.postListing()).body;
  await page.goto('/my-listings');
  await manage(page, 'Mark as sold');
  await page.getByLabel('Achieved price').fill('147.000');
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'Sold 1' }).click();
  await expect(page.getByRole('link', { name: /147,000/ })).toBeVisible();
  await expectAccessible(page);
  await manage(page, 'Relist');
  await page.getByRole('radio', { name: 'Active 1' }).click();
  await manage(page, 'Delete the listing');
  await press(page, 'Delete for good');
  await expect(page.getByText('No active listings')).toBeVisible();
  await page.goto(`/listing/${id}`);
  await expect(page.getByText('This listing is gone')).toBeVisible();
});

test('a buyer keeps, reports and looks through a listing', async ({ page, server, member }) => {
  const seller = await server.signIn();
  const photos = [];
  for (const colour of ['#a55', '#5a5'])
    photos.push((await seller.upload('/media', await plainPhoto({ colour }))).body.url);
  const { id } = (await seller.postListing({ photos })).body;
  await page.goto(`/listing/${id}`);
  await press(page, 'Add to favourites');
  await expect.poll(async () => (await member.get('/favourites/ids')).body.items).toEqual([id]);
  await expectAccessible(page);

  await press(page, 'Photo 1 of 2');
  await press(page, 'Next photo');
  const photo = page.getByRole('img', { name: 'Photo 2 of 2' });
  await press(page, 'Zoom in');
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(390 * 2.5, 0);
  await press(page, 'Close');

  await press(page, 'Report this listing');
  await page.getByRole('radio', { name: 'Suspected fraud' }).click();
  await press(page, 'Send report');
  await expect(page.getByText(/We will review/)).toBeVisible();
});

test('a flat for rent is shared, confirmed and archived', async ({ page, member, server }) => {
  const { id } = (await member.postListing({ deal: 'rent', price_bam: 700 })).body;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/listing/${id}`);
  await expect(page.getByText('≈ 358 €')).toBeVisible();
  await press(page, 'Share');
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
  await manage(page, 'Still available');
  await expect(page.getByText('Availability confirmed')).toBeVisible();
  await manage(page, 'Archive');
  await expect(page.getByText(/only you see it/)).toBeVisible();
  expect((await server.guest.get(`/listings/${id}`)).status).toBe(404);
});
