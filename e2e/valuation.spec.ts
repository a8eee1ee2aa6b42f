import { readFile } from 'node:fs/promises';

import { importRegister, salesNear } from '../server/src/features/valuation/testing';
import { expect, expectAccessible, HAS_REFERENCE, referencePath, test } from './support/fixtures';
import { photoFiles, postingForm } from './support/posting';

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name });
const salesWithDistances = (page) => button(page, /KM · [\d.]+\sm².*\d\sk?m\b/);

/** Each test has a town, and so a market, of its own. */
async function townWithSales(server, name, count, options?) {
  const [{ lat, lng }] = (await server.guest.get(`/locations/search?q=${name}`)).body.items;
  if (count) await importRegister(await server.operator(), salesNear({ lat, lng }, count, options));
  return { lat, lng };
}

test('acceptance 5: 12 sales near a pin give a price per m², a range, a confidence and comparables', async ({
  page,
  server,
}) => {
  await townWithSales(server, 'Livno', 12);
  await page.goto('/valuation');
  await button(page, 'Get the estimate').click();
  await expect(shown(page, 'Choose a place, or tap the map.')).toBeVisible();

  await page.getByRole('textbox', { name: 'City, municipality or neighbourhood' }).fill('livno');
  await button(page, /^Livno/)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Area', exact: true }).fill('55');
  await expect(page.getByRole('status').filter({ hasText: /1[56]\d,\d{3}\sKM/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Full result').click();

  await expect(shown(page, /€ · [23],\d{3}\sKM\/m²/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Range: [\d,]+ – [\d,]+\sKM/ })).toBeVisible();
  await expect(shown(page, /^(High|Medium) confidence$/)).toBeVisible();
  await expect(salesWithDistances(page)).toHaveCount(10);
  await expect(shown(page, /not an appraisal/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'How accurate is this?').click();
  await expect(shown(page, 'Usable sales')).toBeVisible();
});

test('a listing leads with its asking price, in layout and in reading order', async ({
  page,
  server,
}) => {
  const town = await townWithSales(server, 'Bugojno', 12);
  const seller = await server.signIn();
  const { id } = (await seller.postListing({ ...town, price_bam: 250_000, floor: 0 })).body;
  const { total } = (await seller.get(`/listings/${id}/valuation`)).body;
  await page.goto(`/listing/${id}`);

  const exactly = (km) => new RegExp(`^${km.toLocaleString('en')}\\sKM$`);
  const measure = (km) =>
    shown(page, exactly(km))
      .first()
      .evaluate((node) => ({
        top: node.getBoundingClientRect().top,
        size: parseFloat(getComputedStyle(node).fontSize),
        order: [...document.querySelectorAll('*')].indexOf(node),
      }));
  const [estimate, asking] = [await measure(total), await measure(250_000)];
  expect(asking.top).toBeLessThanOrEqual(estimate.top);
  expect(asking.size).toBeGreaterThan(estimate.size);
  expect(asking.order).toBeLessThan(estimate.order);
  await expect(shown(page, /above the estimated range/)).toBeVisible();

  await button(page, 'See the full estimate').click();
  await expect(shown(page, /stated by the seller/).first()).toBeVisible();

  await seller.post(`/listings/${id}/sold`, { sold_price_bam: 170_000 });
  await page.route('**/api/listings/*/valuation', (route) => route.abort());
  await page.goto(`/listing/${id}`);
  await expect(shown(page, /The asking price was 250,000/)).toBeVisible();
  await expect(shown(page, exactly(170_000)).first()).toBeVisible();
});

test('too few sales give no estimate, but the nearest ones as context', async ({
  page,
  server,
}) => {
  const town = await townWithSales(server, 'Bileća', 2);
  const { id } = (await server.guest.post('/valuations', { type: 'flat', ...town, area_m2: 55 }))
    .body;
  await page.goto(`/valuation/${id}`);
  await expect(page.getByRole('heading', { name: 'Not enough data' })).toBeVisible();
  await expect(shown(page, /We found 2\./)).toBeVisible();
  await expect(salesWithDistances(page).first()).toBeVisible();
  await expect(shown(page, 'Estimated value')).toHaveCount(0);
});

test('a member keeps one valuation however much they type, shares it, saves it and sells from it', async ({
  page,
  context,
  server,
  member,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const town = await townWithSales(server, 'Gacko', 12);
  await page.goto(
    `/valuation?prefill=${encodeURIComponent(JSON.stringify({ type: 'flat', ...town, area_m2: 50 }))}`,
  );
  const figure = page.getByRole('status').filter({ hasText: 'KM' });
  const before = await figure.textContent();
  await page.getByRole('textbox', { name: 'Area', exact: true }).fill('64');
  await expect(figure).not.toHaveText(before);
  await button(page, 'Full result').click();

  const download = page.waitForEvent('download');
  await button(page, 'Save as PDF').click();
  expect((await readFile(await (await download).path(), 'latin1')).slice(0, 5)).toBe('%PDF-');

  await button(page, 'Share a link').click();
  await expect(button(page, /Stop sharing/)).toBeVisible();
  const { items } = (await member.get('/me/valuations')).body;
  expect(items).toHaveLength(1);
  expect(await (await page.request.get(`/valuation/${items[0].id}`)).text()).toContain('og:title');

  await page.goto('/valuation/mine');
  await page.getByRole('link', { name: /Flat · 64\sm²/ }).click();
  await button(page, 'Sell this property').click();
  await expect(postingForm(page).field('Area')).toHaveValue('64');
});

test.describe('on real Sarajevo prices', () => {
  test.skip(!HAS_REFERENCE, 'needs the reference data');

  test('a flat posted in Grbavica shows its asking price, an estimate and comparables', async ({
    page,
    server,
    member,
  }) => {
    const csv = await readFile(referencePath('sales/sarajevo-adverts.csv'), 'utf8');
    const DAY = /\d{4}-\d\d-\d\d/g;
    const shift = Date.now() - 86_400_000 - Date.parse(csv.match(DAY).sort().at(-1));
    await importRegister(
      await server.operator(),
      csv.replace(DAY, (day) => new Date(Date.parse(day) + shift).toISOString().slice(0, 10)),
    );

    const form = postingForm(page);
    await page.goto('/post');
    await form.next(2);
    await form.choosePlace('grbavica', /Novo Sarajevo/);
    await form.next(3);
    await form.field('Area').fill('55');
    await form.next(4);
    await form.addPhotos(await photoFiles(1));
    await form.price('150.000');
    await form.publish();

    await page.goto(`/listing/${(await member.get('/me/listings')).body.items[0].id}`);
    await expect(shown(page, /^150,000\sKM$/).first()).toBeVisible();
    await expect(shown(page, /the estimated range/)).toBeVisible();
    await button(page, 'See the full estimate').click();
    await expect(salesWithDistances(page)).toHaveCount(10);
  });
});
