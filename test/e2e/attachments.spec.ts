import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  addParty,
  button,
  onboard,
  openTab,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { addAccount, pick } from './support/cash';
import { device as controls } from './support/device';
import {
  fileShownIn,
  pickFromGallery,
  takePhoto,
  thumbnails,
} from './support/photos';

/** Noise, which compresses worst. */
async function picture(page: Page, width = 40, height = 30) {
  const dataUri = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pixels = new ImageData(size.width, size.height);
      for (let at = 0, seed = 1; at < pixels.data.length; at++) {
        seed = (seed * 48271) % 2147483647;
        pixels.data[at] = at % 4 === 3 ? 255 : seed % 256;
      }
      canvas.getContext('2d')!.putImageData(pixels, 0, 0);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

test.beforeEach(async ({ device, app }) => {
  await onboard(device);
  await addParty(app, 'Ramesh');
  await button(app, 'Gave').click();
  await typeOnKeypad(app, '500');
});

test('attachments: a large picture is shrunk and a small one is not, offline, and both outlast a restart', async ({
  device,
  app,
  page,
  context,
}) => {
  await context.setOffline(true);
  const large = await picture(page, 2000, 1500);
  expect(large.length).toBeGreaterThan(2_000_000);
  await pickFromGallery(device, [large, await picture(page)]);
  await expect(thumbnails(app)).toHaveCount(2);
  await row(app, 'Save').click();
  await button(app, 'Done').click();

  await context.setOffline(false);
  await page.reload();
  await row(app, 'Ramesh').click();
  await button(app, /2 photos/).click();
  const shrunk = await fileShownIn(thumbnails(app).first());
  expect(shrunk).toMatchObject({
    width: 1600,
    height: 1200,
    mime: 'image/jpeg',
  });
  expect(shrunk.sizeBytes).toBeLessThanOrEqual(2_000_000);
  expect(await fileShownIn(thumbnails(app).last())).toMatchObject({
    width: 40,
    height: 30,
  });
  await expect(
    text(app, 'Photos stay on this phone until you sign in.'),
  ).toBeVisible();
});

test('attachments: the viewer steps through the photos and zooms', async ({
  app,
}) => {
  await takePhoto(app);
  await takePhoto(app);
  await row(app, 'Save').click();
  await button(app, 'Done').waitFor();
  await thumbnails(app).first().click();
  await button(app, 'Next photo').click();
  const photo = app
    .getByRole('dialog')
    .getByRole('img', { name: 'Photo 2 of 2' });
  const width = async () => (await photo.boundingBox())?.width;
  await expect.poll(width).toBe(360);
  await button(app, 'Zoom in').click();
  await expect.poll(width).toBe(900);
  await expect(button(app, 'Remove photo')).toBeHidden();
  await button(app, 'Back').click();
  await expect(button(app, 'Done')).toBeVisible();
});

test('attachments: an entry takes five photos and says why not a sixth', async ({
  device,
  app,
  page,
}) => {
  await pickFromGallery(device, Array(6).fill(await picture(page)));
  await expect(text(app, 'at most 5 photos')).toBeVisible();
  await button(app, 'Close').click();
  await expect(thumbnails(app)).toHaveCount(5);
  await expect(button(app, 'Add photo')).toBeHidden();
  await thumbnails(app).first().click();
  await button(app, 'Remove photo').click();
  await expect(button(app, 'Add photo')).toBeVisible();
});

test('attachments: cancelling an edit keeps the saved photos, and saving it changes them', async ({
  device,
  app,
  page,
}) => {
  await takePhoto(app);
  await row(app, 'Save').click();
  const swapPhoto = async () => {
    await button(app, 'Edit').click();
    await button(app, 'Add photo').waitFor();
    await thumbnails(app).click();
    await button(app, 'Remove photo').click();
    await pickFromGallery(device, [await picture(page)]);
    await expect(thumbnails(app)).toHaveCount(1);
  };
  const savedWidth = async () => {
    await button(app, 'Edit').waitFor();
    return (await fileShownIn(thumbnails(app))).width;
  };

  await swapPhoto();
  await button(app, 'Back').click();
  await button(app, 'Discard').click();
  expect(await savedWidth()).toBe(1200);

  await swapPhoto();
  await row(app, 'Save').click();
  await expect.poll(savedWidth).toBe(40);
});

test('attachments: a half-typed entry keeps its photo when the app is killed', async ({
  app,
  page,
}) => {
  await takePhoto(app);
  const taken = await fileShownIn(thumbnails(app));
  // The viewer reads the book, so it opens only after the draft has been written.
  await thumbnails(app).click();
  await app.getByRole('dialog').getByRole('img').waitFor();
  await page.reload();
  await row(app, 'Save ₹500').click();
  await button(app, 'Done').waitFor();
  expect(await fileShownIn(thumbnails(app))).toEqual(taken);
});

test('attachments: a denied camera is explained, with a link to Settings', async ({
  app,
  page,
}) => {
  await controls(page).set({ cameraDenied: true });
  await button(app, 'Add photo').click();
  await button(app, 'Take a photo').click();
  await expect(text(app, 'not allowed to use the camera')).toBeInViewport();
  await button(app, 'Open Settings').click();
  await expect.poll(controls(page).openedLinks).toEqual(['app-settings:']);

  await controls(page).set({ cameraDenied: false });
  await button(app, 'Take a photo').click();
  await expect(button(app, 'Take photo')).toBeEnabled();
});

test('attachments: an unreadable picture or a full phone gets a message, and the entry is kept', async ({
  device,
  app,
  page,
}) => {
  await pickFromGallery(device, [
    Buffer.from('not a picture'),
    await picture(page),
  ]);
  await expect(text(app, 'A picture could not be read')).toBeInViewport();
  await button(app, 'Close').click();
  await expect(thumbnails(app)).toHaveCount(1);

  await controls(page).set({ storageFails: true });
  await pickFromGallery(device, [await picture(page)]);
  await expect(text(app, 'The photo was not added')).toBeVisible();
  await button(app, 'Close').click();
  await controls(page).set({ storageFails: false });

  await row(app, 'Save ₹500').click();
  await button(app, 'Done').waitFor();
  await expect(thumbnails(app)).toHaveCount(1);
});

test('attachments: every kind of entry takes a photo', async ({ app }) => {
  const openEntryForm = async (buttonName: string) => {
    await button(app, buttonName).click();
    await typeOnKeypad(app, '5');
  };
  const saveWithPhoto = async () => {
    await takePhoto(app);
    await row(app, 'Save').click();
    await button(app, 'Done').waitFor();
    await expect(thumbnails(app)).toHaveCount(1);
    await button(app, 'Done').click();
  };

  await saveWithPhoto();
  await openEntryForm('Got');
  await saveWithPhoto();
  await button(app, 'Back').click();

  await openTab(app, 'Expenses');
  await openEntryForm('Add expense');
  await pick(app, 'Category', 'Rent');
  await saveWithPhoto();

  await button(app, 'Accounts').click();
  await addAccount(app, 'SBI');
  await openEntryForm('Transfer');
  await pick(app, 'To account', 'SBI');
  await saveWithPhoto();
  await button(app, 'Back').click();

  await openTab(app, 'Cashbook');
  await openEntryForm('Cash in');
  await saveWithPhoto();
  await openEntryForm('Cash out');
  await saveWithPhoto();
});
