import { expect, plainPhoto, test } from './support/fixtures';

test('acceptance 2: a posted flat appears in search, and costs no credit', async ({
  page,
  member,
}) => {
  const next = () => page.getByRole('button', { name: 'Next' }).click();
  await page.goto('/post');
  await next();
  await page.getByLabel('City, municipality or neighbourhood').fill('otoka');
  await page.getByRole('button', { name: /Novi Grad/ }).click();
  await next();
  await page.getByLabel('Area').fill('55');
  await next();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (
    await chooser
  ).setFiles({ name: 'flat.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() });
  await expect(page.locator('img')).toBeVisible();
  await next();
  await page.getByLabel('Price').fill('150.000');
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.waitForURL(/listing/);

  await page.goto('/search?q=otoka');
  await expect(page.getByRole('link', { name: /150,000\sKM.*55\sm²/ })).toBeVisible();
  expect((await member.get('/me')).body.credit_balance).toBe(0);
});
