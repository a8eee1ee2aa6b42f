import sharp from 'sharp';

import { expect, plainPhoto, test } from './support/fixtures';
import { listingsOf, photoFiles, postingForm } from './support/posting';

async function publishedSizes(member) {
  const [{ photos }] = await listingsOf(member);
  return Promise.all(
    photos.map(async (url) => {
      const { width, height } = await sharp((await member.get(url)).body).metadata();
      return [width, height];
    }),
  );
}

test('30 photos keep their count and order when a third of the uploads fail', async ({
  page,
  member,
}) => {
  const form = postingForm(page);
  let uploads = 0;
  await page.route('**/api/media', (route) =>
    ++uploads % 3 === 0 ? route.abort() : route.continue(),
  );
  await page.goto('/post');
  await form.describe();
  await form.addPhotos(await photoFiles(31));
  await expect(
    form.text('A listing takes 30 photos at most. Not added: photo-30.jpg'),
  ).toBeVisible();
  await expect(form.tiles('(uploaded|upload failed)')).toHaveCount(30, { timeout: 60_000 });
  await page.unrouteAll();
  await form.price();
  await form.publish();

  expect(uploads).toBeGreaterThan(30);
  expect(await publishedSizes(member)).toEqual(
    Array.from({ length: 30 }, (_, index) => [300 + index, 200]),
  );
});

test('at 400 kbit/s the seller carries on, and Publish waits for three photos', async ({
  page,
  member,
}) => {
  const form = postingForm(page);
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const files = await Promise.all(
    [500, 501, 502].map(async (width) => ({
      name: `${width}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp({ create: { width, height: 400, channels: 3, noise } })
        .jpeg()
        .toBuffer(),
    })),
  );
  await page.goto('/post');
  await form.describe();
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 400,
    downloadThroughput: 50_000,
    uploadThroughput: 50_000,
  });
  // The uploads are held until Publish is pressed, so that it always has something to wait for.
  let release;
  const pressed = new Promise((resolve) => (release = resolve));
  await page.route('**/api/media', (route) => pressed.then(() => route.continue()));
  await form.addPhotos(files);
  await form.price();
  await form.button('Publish').click();
  await expect(form.text('Photos uploaded: 0 of 3')).toBeVisible();
  release();
  await form.expectLive(60_000);
  expect((await publishedSizes(member)).map(([width]) => width)).toEqual([500, 501, 502]);
});

test('photos are dropped, shrunk, dragged, turned and retried, and bad files are named', async ({
  page,
  member,
}) => {
  const form = postingForm(page);
  const [first, second] = await photoFiles(2);
  const jpeg = (name, buffer) => ({ name, buffer, mimeType: 'image/jpeg' });
  await page.goto('/post');
  await form.describe();
  await form.addPhotos([
    first,
    jpeg('large.jpg', await plainPhoto({ width: 4000, height: 3000 })),
    jpeg('again.jpg', first.buffer),
    jpeg('huge.jpg', Buffer.alloc(15 * 2 ** 20 + 1)),
    jpeg('letter.jpg', Buffer.from('not a picture')),
  ]);
  await expect(form.text('Already in the listing: again.jpg')).toBeVisible();
  await expect(form.text('Over 15 MB, so not added: huge.jpg')).toBeVisible();
  await form.tiles('cannot be used').click();
  await form.button('Remove').click();
  await expect(form.tiles('uploaded')).toHaveCount(2);

  await page.route('**/api/media', (route) => route.abort());
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([new Uint8Array(bytes)], 'dropped.jpg'));
      return dropped;
    },
    [...second.buffer],
  );
  await form.button('Add photos').dispatchEvent('drop', { dataTransfer });
  await expect(form.text('1 photo did not upload.')).toBeVisible();
  await page.unrouteAll();
  await form.button('Try again').click();
  await expect(form.tiles('uploaded')).toHaveCount(3);

  const grips = page.getByTestId('photo-grip');
  const cover = await grips.first().boundingBox();
  await grips.last().hover();
  await page.mouse.down();
  await page.mouse.move(cover.x + 20, cover.y + 20, { steps: 10 });
  await page.mouse.up();

  await form.tiles().nth(1).click();
  const turned = page.waitForResponse('**/api/media');
  await form.button('Rotate').click();
  await turned;
  await form.button('Done').click();
  await form.price();
  await form.publish();
  expect(await publishedSizes(member)).toEqual([
    [301, 200],
    [200, 300],
    [2048, 1536],
  ]);
});
