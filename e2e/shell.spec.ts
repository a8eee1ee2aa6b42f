import { expect, expectAccessible, test } from './support/fixtures';
import { postingForm } from './support/posting';

async function signInThroughForm(page, code = '000000') {
  await page.getByLabel('E-mail address').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByRole('button', { name: 'Send the code' }).click();
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

test('a guest who taps Post signs in, past a wrong code, and lands on the form', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Post a listing' }).click();
  await signInThroughForm(page, '123456');
  await expect(page.getByText('The code is wrong or has expired')).toBeVisible();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('000000');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByText(/Step 1 of/)).toBeVisible();
});

test('a guest who taps a heart signs in, and finds the listing saved', async ({ page, server }) => {
  const { body } = await (await server.signIn()).postListing({ price_bam: 171_717 });
  await page.goto(`/listing/${body.id}`);
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  const saved = page.waitForResponse(
    (reply) => reply.request().method() === 'PUT' && reply.url().includes(body.id),
  );
  await signInThroughForm(page);
  await saved;
  await expect(page).toHaveURL(new RegExp(body.id));
  await page.goto('/saved');
  await expect(page.getByText('171,717 KM')).toBeVisible();
});

test('an ended session leads to sign-in, and back to where the member was', async ({
  page,
  member,
}) => {
  await member.post('/auth/sign-out');
  await page.goto('/profile');
  await signInThroughForm(page);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('signing out ends the token and leaves nothing of the account', async ({ page, member }) => {
  await page.goto('/profile');
  await expect(page.getByText(member.user.email)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await member.get('/me')).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${member.user.id}|${member.token}`));
});

test('signing out asks first when a draft has not reached the server', async ({
  page,
  member,
  server,
}) => {
  await page.route('**/api/drafts/*', (route) => route.abort());
  await page.goto('/post');
  await postingForm(page).describe();
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Stay signed in' }).click();

  await page.unroute('**/api/drafts/*');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const again = await server.signIn(member.user.email);
  expect((await again.get('/drafts')).body.items).toMatchObject([{ area_m2: 55 }]);
});

test.describe('on a Croatian device', () => {
  test.use({ locale: 'hr-HR' });
  test('the app speaks Bosnian until it is switched', async ({ page }) => {
    await page.goto('/profile');
    await expect(page.getByRole('heading', { name: 'Profil', exact: true })).toBeVisible();
    await page.getByRole('radio', { name: 'English' }).click();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  });
});

test('cached results outlive a reload, and show under the offline banner', async ({
  page,
  context,
  server,
}) => {
  await (await server.signIn()).postListing({ price_bam: 123_456, title: 'offlinecache' });
  await page.goto('/search?q=offlinecache');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('123456');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('123,456 KM')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You are offline. Showing saved results.')).toBeVisible();
  await expect(page.getByText('123,456 KM')).toBeVisible();
});

test('a slow call shows a skeleton, times out at 15 s, and can be retried', async ({ page }) => {
  await page.clock.install();
  await page.route('**/api/listings?*', () => undefined, { times: 1 });
  const asked = page.waitForRequest('**/api/listings?*');
  await page.goto('/search?q=nothinglikethis');
  await asked;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.clock.fastForward(15_000);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No listings match')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the tabs have no serious accessibility finding in ${colorScheme} mode`, async ({
    page,
    server,
  }) => {
    await (await server.signIn()).postListing();
    await page.emulateMedia({ colorScheme });
    for (const path of ['/', '/search', '/saved', '/profile', '/sign-in']) {
      await page.goto(path, { waitUntil: 'networkidle' });
      await expectAccessible(page);
    }
  });
}
