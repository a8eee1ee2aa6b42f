import { expect, expectAccessible, test } from './support/fixtures';
import { listingsOf, photoFiles, postingForm } from './support/posting';

test('acceptance 2: a flat posted from Home in at most 18 actions appears in search, and costs no credit', async ({
  page,
  member,
}) => {
  const form = postingForm(page);
  await page.goto('/');
  await page.evaluate(() => {
    window.touched = [];
    addEventListener('pointerdown', ({ target }) => window.touched.push(target), true);
    addEventListener(
      'input',
      ({ target }) => window.touched.includes(target) || window.touched.push(target),
      true,
    );
  });
  await page.getByRole('navigation').getByRole('button', { name: 'Post a listing' }).click();
  await form.describe('55');
  await form.addPhotos(await photoFiles(1));
  await form.price('150 000 KM');
  await form.publish();
  await expect(form.button('Share')).toBeEnabled();
  const actions = await page.evaluate(() => window.touched.length);
  expect(actions).toBeGreaterThan(10);
  expect(actions).toBeLessThanOrEqual(18);

  await page.goto('/search?q=otoka');
  await expect(page.getByRole('link', { name: /150,000\sKM.*55\sm²/ }).first()).toBeVisible();
  expect(await listingsOf(member)).toMatchObject([
    { title: 'Flat, 55\u00a0m², Otoka', exact_location: false },
  ]);
  expect((await member.get('/me')).body.credit_balance).toBe(0);
  expect((await member.get('/drafts')).body.items).toEqual([]);
});

test('each type and each deal asks for its own facts and price', async ({ page, member }) => {
  const form = postingForm(page);
  const offers = [
    {
      type: 'House',
      deal: 'For sale',
      area: '120,5',
      fact: 'Pellet',
      label: 'Total price',
      price: '240.000',
    },
    {
      type: 'Premises',
      deal: 'For rent',
      area: '80',
      fact: 'Office',
      label: 'Price per month',
      price: '1.200',
    },
    {
      type: 'Flat',
      deal: 'Short stay',
      area: '30.5',
      fact: 'Studio',
      label: 'Price per night',
      price: '70',
    },
    {
      type: 'Land',
      deal: 'For sale',
      area: '2,5',
      fact: 'Dunums',
      label: 'Total price',
      price: '90000',
    },
  ];
  await page.goto('/');
  for (const { type, deal, area, fact, label, price } of offers) {
    await page.getByRole('navigation').getByRole('button', { name: 'Post a listing' }).click();
    await form.choice(type).click();
    await form.choice(deal).click();
    await form.next(2);
    await form.choosePlace('43.8512, 18.3951', /Use these coordinates/);
    await form.next(3);
    await form.field('Area').fill(area);
    await form.choice(fact).click();
    await form.next(4);
    await form.addPhotos(await photoFiles(1));
    await form.price(price, label);
    await form.publish();
    await page.goBack();
  }
  expect((await listingsOf(member)).reverse()).toMatchObject([
    {
      type: 'house',
      deal: 'sale',
      area_m2: 120.5,
      heating: 'pellet',
      price_bam: 240_000,
      lat: 43.8512,
    },
    { type: 'commercial', deal: 'rent', attrs: { premises_use: 'office' }, price_bam: 1200 },
    { type: 'flat', deal: 'short_stay', area_m2: 30.5, rooms: 0.5, price_bam: 70 },
    { type: 'land', deal: 'sale', area_m2: 2500, price_bam: 90_000 },
  ]);
});

test('mistakes are named on their field, and a slip in the price is questioned', async ({
  page,
  member,
}) => {
  const form = postingForm(page);
  const problem = (name) => page.getByRole('alert', { name });
  await page.goto('/post');
  await form.next(2);
  await form.button('Next').click();
  await expect(problem('Map: Mark where the property is.')).toBeVisible();
  await form.field('City, municipality or neighbourhood').fill('45.815, 15.982');
  await page.getByRole('button', { name: /Use these coordinates/ }).click();
  await form.button('Next').click();
  await expect(problem(/must be in Bosnia/)).toBeVisible();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 43.851, longitude: 18.395 });
  await form.button('Use my position').click();
  await form.button('Change').click();
  await page.getByRole('dialog').getByRole('textbox').fill('hrasno');
  await page
    .getByRole('button', { name: /^Hrasno/ })
    .first()
    .click();
  await form.next(3);

  await form.field('Area').fill('5');
  await form.field('Floor').fill('9');
  await form.field('Floors in the building').fill('4');
  await page.getByRole('button', { name: 'Terms' }).click();
  await form.button('Next').click();
  await expect(problem('Area: The value must be at least 10.')).toBeInViewport();
  await expect(problem(/^Floor: The floor cannot be above/)).toBeVisible();
  await form.field('Area').fill('55');
  await form.field('Floor').fill('2');
  await form.next(4);
  await form.button('Next').click();
  await expect(problem('Photos: Add at least one photo.')).toBeVisible();
  await form.addPhotos(await photoFiles(1));
  await form.next(5);
  await form.next(6);

  await form.field('Total price').fill('3.000');
  await form.button('Next').click();
  await page.getByRole('button', { name: /Change to 165,000/ }).click();
  await expect(form.field('Total price')).toHaveValue('165000');
  await form.field('Total price').fill('1');
  await form.button('Next').click();
  await form.button('The price is right').click();
  await form.publish();
  expect(await listingsOf(member)).toMatchObject([
    {
      price_bam: 1,
      own: { price_unusual: true },
      place: { name: 'Hrasno' },
      lat: 43.851,
      floor: 2,
    },
  ]);
});

test('a near-duplicate is questioned, and a retry after a lost reply makes one listing', async ({
  page,
  member,
}) => {
  const form = postingForm(page);
  await member.postListing();
  const prefill = { type: 'flat', lat: 43.851, lng: 18.395, area_m2: 55 };
  await page.goto(`/post?prefill=${encodeURIComponent(JSON.stringify(prefill))}`);
  await form.next(4);
  await form.addPhotos(await photoFiles(1));
  await form.price();
  await expect
    .poll(async () => (await member.get('/drafts')).body.items[0]?.form.step)
    .toBe('preview');

  await page.route('**/api/listings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await form.button('Publish').click();
  await form.button('Publish anyway').click();
  await expect(form.text('The server cannot be reached')).toBeVisible();
  await form.button('Publish').click();
  await form.button('Publish anyway').click();
  await form.expectLive();
  expect(await listingsOf(member)).toHaveLength(2);
});

test('an edit from a stale screen overwrites nothing, and can be carried over', async ({
  page,
  member,
}) => {
  const form = postingForm(page);
  const { id, photos } = (await member.postListing({ title: 'Sunny flat', attrs: { alarm: true } }))
    .body;
  await page.goto(`/post?edit=${id}`);
  await form.button('Change the details').click();
  await form.field('Area').fill('58');
  await page.getByRole('button', { name: /^Security/ }).click();
  await page.getByRole('checkbox', { name: 'Alarm' }).click();
  await form.button('Back to the preview').click();

  await member.patch(`/listings/${id}`, { price_bam: 140_000 });
  await form.button('Save changes').click();
  await expect(
    page.getByRole('heading', { name: 'The listing has changed meanwhile' }),
  ).toBeVisible();
  expect(await listingsOf(member)).toMatchObject([{ area_m2: 55 }]);
  await form.button('Carry my changes over').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await form.button('Save changes').click();
  await expect(form.text('Your changes are saved.')).toBeVisible();

  const [edited] = await listingsOf(member);
  expect(edited).toMatchObject({ area_m2: 58, price_bam: 140_000, title: 'Sunny flat', photos });
  expect(edited.attrs).toEqual({});
});

test('the whole form works by keyboard alone, with no serious axe finding', async ({
  page,
  member,
}) => {
  const form = postingForm(page);
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 80; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${target}`);
  }
  const press = (target) => tabTo(target).then(() => page.keyboard.press('Enter'));
  const type = (target, text) => tabTo(target).then(() => page.keyboard.type(text));
  async function next(toStep) {
    await expectAccessible(page);
    await press(form.button('Next'));
    await form.expectStep(toStep);
  }

  await page.goto('/post');
  await press(form.choice('Flat'));
  await next(2);
  await type(form.field('City, municipality or neighbourhood'), 'otoka');
  await press(page.getByRole('button', { name: /Novi Grad/ }).first());
  await next(3);
  await type(form.field('Area'), '61');
  await press(form.choice('2 rooms'));
  await next(4);
  const chooser = page.waitForEvent('filechooser');
  await press(form.button('Add photos'));
  await (await chooser).setFiles(await photoFiles(2));
  await expect(form.tiles('uploaded')).toHaveCount(2);
  await press(form.tiles().nth(1));
  await press(form.button('Move earlier'));
  await press(form.choice('Kitchen'));
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await next(5);
  await next(6);
  await type(form.field('Total price'), '170000');
  await next(7);
  await expectAccessible(page);
  await press(form.button('Publish'));
  await form.expectLive();
  await expectAccessible(page);
  expect(await listingsOf(member)).toMatchObject([{ rooms: 2, photo_rooms: ['kitchen', null] }]);
});
