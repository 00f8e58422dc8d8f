import { type Device, expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  field,
  onboard,
  row,
  text,
} from './support/book';
import { createAccount, openCloudAccount, signOut } from './support/cloud';
import { device as controls } from './support/device';
import { takePhoto } from './support/photos';
import {
  setUpNewPhone,
  SYNC_WAIT,
  syncByHand,
  untilSynced,
} from './support/sync';

/** A book in which Ramesh owes 500, on an entry with a photo. Ends on Home. */
async function startBook(device: Device) {
  const { app } = device;
  await onboard(device);
  await addParty(app, 'Ramesh');
  await addEntry(app, 'Gave', '500', () => takePhoto(app));
  await button(app, 'Back').click();
}

test('sync: a photo that fails to upload shows in the status, and Sign out warns', async ({
  device,
  app,
  page,
}) => {
  await startBook(device);
  await controls(page).set({ mediaFails: true });
  await createAccount(app);

  await expect(row(app, 'Sync, 1 photo waiting')).toBeVisible(SYNC_WAIT);
  await openCloudAccount(app);
  await button(app, 'Sign out').click();
  await expect(app.getByRole('dialog')).toContainText(
    '1 photo has not reached the cloud',
  );
});

test('sync: a book goes to another account without its photo only if the owner agrees', async ({
  device,
  openDevice,
}) => {
  await startBook(device);
  const login = await createAccount(device.app);
  await untilSynced(device.app);
  const second = await openDevice();
  const { app, page } = second;
  await page.goto('/');
  await button(app, 'I already have a book').waitFor();
  await controls(page).set({ mediaFails: true });
  await setUpNewPhone(second, login);
  await signOut(app);
  await createAccount(app);

  await button(app, 'Send my book').click(SYNC_WAIT);

  await expect(app.getByRole('dialog')).toContainText(
    '1 photo could not be saved',
  );
  await button(app, 'Go on without these photos').click();
  await untilSynced(app);
});

test('sync: the edit log calls a lost deletion a deletion', async ({
  device,
  app,
  openDevice,
}) => {
  await startBook(device);
  const login = await createAccount(app);
  await untilSynced(app);
  const second = await openDevice();
  await setUpNewPhone(second, login);
  await second.context.setOffline(true);
  for (const phone of [app, second.app]) {
    await row(phone, 'Ramesh').click();
    await button(phone, /Bal ₹/).click();
  }
  await button(app, 'Delete').click();
  await button(app, 'Back').click();
  await untilSynced(app);
  await button(second.app, 'Edit').click();
  await field(second.app, 'Amount').fill('600');
  await row(second.app, 'Save').click();
  await button(second.app, 'Edit').waitFor();
  await second.context.setOffline(false);
  await second.page.reload();
  await untilSynced(second.app);

  await syncByHand(app);

  await button(
    app,
    /₹500.*Deleted on one phone|Deleted on one phone.*₹500/,
  ).click();
  await expect(button(app, 'Delete it again')).toBeVisible();
});

test('sync: Home says that figures are incomplete, also after a restart with no connection', async ({
  device,
  app,
  page,
}) => {
  await startBook(device);
  await createAccount(app);
  await untilSynced(app);
  await page.route(/:runQuery/, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"credit"', '"newer_kind"');
    await route.fulfill({ response, body });
  });
  await syncByHand(app);
  await expect(text(app, 'Update the app')).toBeVisible();

  await page.route(/\/documents/, route => route.abort());
  await page.reload();

  await expect(button(app, /^Figures are incomplete/)).toBeVisible();
});
