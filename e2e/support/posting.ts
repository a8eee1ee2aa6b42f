import { expect, plainPhoto } from './fixtures';

/** Small JPEGs that differ in colour and in width: photo N is 300 + N pixels wide. */
export function photoFiles(count) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await plainPhoto({
        width: 300 + index,
        height: 200,
        colour: `hsl(${index * 37}, 60%, ${30 + index}%)`,
      }),
    })),
  );
}

/** The posting form as a seller works it. Earlier steps stay in the page, hidden, so all goes by role. */
export function postingForm(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const form = {
    button,
    field,
    choice: (name) => page.getByRole('radio', { name, exact: true }),
    text: (words) => page.getByText(words).filter({ visible: true }),
    tiles: (state = '') =>
      page.getByRole('button', { name: new RegExp(`^Photo \\d+,.*${state}$`) }),
    expectStep: (number) => expect(form.text(`Step ${number} of 7 ·`)).toBeVisible(),
    async next(toStep) {
      await button('Next').click();
      await form.expectStep(toStep);
    },
    async choosePlace(typed = 'otoka', result = /Novi Grad/) {
      await field('City, municipality or neighbourhood').fill(typed);
      await page.getByRole('button', { name: result }).first().click();
      await expect(button('Change')).toBeVisible();
    },
    async addPhotos(files) {
      const chooser = page.waitForEvent('filechooser');
      await button('Add photos').click();
      await (await chooser).setFiles(files);
    },
    /** From the first step to the photos. */
    async describe(area = '55') {
      await form.next(2);
      await form.choosePlace();
      await form.next(3);
      await field('Area').fill(area);
      await form.next(4);
    },
    /** From the photos to the preview. */
    async price(typed = '150.000', label = 'Total price') {
      await form.next(5);
      await form.next(6);
      await field(label).fill(typed);
      await form.next(7);
    },
    async expectLive(timeout?) {
      await expect(page.getByRole('heading', { name: 'Your listing is live' })).toBeVisible({
        timeout,
      });
    },
    async publish() {
      await button('Publish').click();
      await form.expectLive();
    },
  };
  return form;
}

export const listingsOf = async (member) => (await member.get('/me/listings')).body.items;
