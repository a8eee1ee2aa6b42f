import { expect, signInOnPage, test } from './support/fixtures';
import { listingsOf, photoFiles, postingForm } from './support/posting';

test('a reload at every step loses nothing, and Back goes one step', async ({ page, member }) => {
  const form = postingForm(page);
  // With the server out of reach for drafts and photos, only the device can have kept them.
  await page.route(/\/api\/(drafts|media$)/, (route) => route.abort());
  await page.goto('/post');
  await form.choice('House').click();
  await page.reload();
  await expect(form.choice('House')).toBeChecked();
  await form.next(2);
  await form.choosePlace();
  await page.reload();
  await expect(form.button('Change')).toBeVisible();
  await form.next(3);
  await form.field('Area').fill('120,5');
  await page.reload();
  await expect(form.field('Area')).toHaveValue('120.5');
  await form.next(4);
  await form.addPhotos(await photoFiles(2));
  await expect(form.tiles()).toHaveCount(2);
  await page.reload();
  await expect(form.tiles().locator('img')).toHaveCount(2);
  await form.next(5);
  await form.field('Description').fill('By the <b>river</b>.');
  await page.reload();
  await expect(form.field('Description')).toHaveValue('By the <b>river</b>.');
  await form.next(6);
  await form.field('Total price').fill('240.000');
  await page.reload();
  await form.next(7);
  await page.goBack();
  await form.expectStep(6);
  await form.button('Back').click();
  await form.expectStep(5);
  await form.next(6);
  await form.next(7);
  await page.unrouteAll();
  await page.reload();
  await form.publish();

  const [listing] = await listingsOf(member);
  expect(listing).toMatchObject({
    type: 'house',
    area_m2: 120.5,
    price_bam: 240_000,
    description: 'By the <b>river</b>.',
  });
  expect(listing.photos).toHaveLength(2);
});

test('offline, drafting goes on and Publish waits for the connection', async ({ page, member }) => {
  const form = postingForm(page);
  await page.goto('/post');
  await form.describe();
  await page.context().setOffline(true);
  await form.addPhotos(await photoFiles(2));
  await expect(form.tiles('waiting')).toHaveCount(2);
  await form.price();
  await expect(form.button('Publish')).toBeDisabled();
  await expect(form.text('Publishing needs a connection')).toBeVisible();

  await page.context().setOffline(false);
  await form.publish();
  expect((await listingsOf(member))[0].photos).toHaveLength(2);
});

test('a draft outlives an expired sign-in, and can be finished on another device', async ({
  page,
  browser,
  server,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const expiring = await server.signIn(email);
  const member = await server.signIn(email);
  const form = postingForm(page);
  await signInOnPage(page, expiring);
  await page.goto('/post');
  await form.describe('72');
  await page.route(
    '**/api/media',
    (route) =>
      route.continue({
        headers: { ...route.request().headers(), authorization: 'Bearer expired' },
      }),
    { times: 1 },
  );
  await form.addPhotos(await photoFiles(1));
  await page.getByRole('textbox', { name: /mail/i }).fill(email);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: /code/i }).fill('000000');
  await page.keyboard.press('Enter');
  await expect(form.tiles('uploaded')).toHaveCount(1);
  await expect.poll(async () => (await member.get('/drafts')).body.items[0]?.photos.length).toBe(1);

  const laptop = await (await browser.newContext()).newPage();
  const there = postingForm(laptop);
  await signInOnPage(laptop, member);
  await laptop.goto('/post');
  await laptop.getByRole('button', { name: /^Continue: Flat, 72/ }).click();
  await expect(there.tiles('uploaded')).toHaveCount(1);
  await there.price();
  await there.publish();
  await laptop.context().close();

  await page.reload();
  await expect(form.text('This draft is no longer here')).toBeVisible();
});

test('a deleted draft is gone from the server too', async ({ page, member }) => {
  const form = postingForm(page);
  const draftCount = async () => (await member.get('/drafts')).body.items.length;
  await page.goto('/');
  await page.getByRole('navigation').getByRole('button', { name: 'Post a listing' }).click();
  await form.describe();
  await form.button('Close and continue later').click();
  await expect.poll(draftCount).toBe(1);
  await page.getByRole('navigation').getByRole('button', { name: 'Post a listing' }).click();
  await page.getByRole('button', { name: /^Delete draft: Flat, 55/ }).click();
  await form.button('Delete').click();
  await expect.poll(draftCount).toBe(0);
});
