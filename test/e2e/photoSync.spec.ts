import type { Locator } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import { createAccount } from './support/cloud';
import { device as controls } from './support/device';
import { fileShownIn, takePhoto, thumbnails } from './support/photos';
import { setUpNewPhone, SYNC_WAIT } from './support/sync';

const untilPhotoIs = (app: Locator, state: string) =>
  expect(button(app, `Photo 1 of 1, ${state}`)).toBeVisible(SYNC_WAIT);

/** From Home. Ends on Entry Detail. */
async function sellWithPhoto(app: Locator) {
  await addParty(app, 'Ramesh');
  await addEntry(app, 'Gave', '500', () => takePhoto(app));
  await button(app, /1 photo/).click();
}

async function openSale(app: Locator) {
  await row(app, 'Ramesh').click();
  await button(app, /1 photo/).click();
}

test('attachments: a failed upload and a failed download are shown, and are tried again on reconnecting', async ({
  device,
  app,
  page,
  openDevice,
}) => {
  const reconnect = async (phone: typeof device) => {
    await phone.context.setOffline(true);
    await controls(phone.page).set({ mediaFails: false });
    await phone.context.setOffline(false);
  };
  await onboard(device);
  await controls(page).set({ mediaFails: true });
  const login = await createAccount(app);
  await openTab(app, 'Home');
  await sellWithPhoto(app);
  await untilPhotoIs(app, 'Upload failed');
  await expect(text(app, 'It is safe on this phone')).toBeVisible();

  const other = await openDevice();
  await setUpNewPhone(other, login);
  await controls(other.page).set({ mediaFails: true });
  await openSale(other.app);
  await untilPhotoIs(other.app, 'On another phone');

  await reconnect(device);
  await untilPhotoIs(app, 'Uploaded');
  await untilPhotoIs(other.app, 'Not downloaded');
  await reconnect(other);
  expect(await fileShownIn(thumbnails(other.app))).toEqual(
    await fileShownIn(thumbnails(app)),
  );
});
