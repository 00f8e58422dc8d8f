import type { Locator } from '@playwright/test';
import { type Device, expect as expectSoon, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  choose,
  headline,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import {
  atTheStore,
  buyPlan,
  createAccount,
  openCloudAccount,
  orderPlan,
  passwordField,
  submitNewAccount,
} from './support/cloud';
import { device as standIn } from './support/device';
import { setPin, typePin } from './support/lock';
import { fileShownIn, takePhoto, thumbnails } from './support/photos';
import { setUpNewPhone, SYNC_WAIT, untilSynced } from './support/sync';

// Most steps here wait for a function that the emulator may have to start first.
const expect = expectSoon.configure(SYNC_WAIT);
test.use({ actionTimeout: SYNC_WAIT.timeout });
test.slow();

const back = (app: Locator) => button(app, 'Back').click();
const ownBackup = (app: Locator) => button(app, /Made by you/);

async function openBackups(app: Locator) {
  await openTab(app, 'Settings');
  await row(app, 'Backup and restore').click();
}

/** Ramesh owes 500, on an entry with a photo. Ends on Home. */
async function startBook(device: Device) {
  const { app } = device;
  await onboard(device);
  await addParty(app, 'Ramesh');
  await addEntry(app, 'Gave', '500', () => takePhoto(app));
  await back(app);
}

/** From Home, and back. */
async function uploadedPhoto(app: Locator) {
  await row(app, 'Ramesh').click();
  await row(app, 'Sale, Gave ₹500').click();
  await expect(thumbnails(app)).toHaveAccessibleName(/Uploaded/);
  const { mime, ...file } = await fileShownIn(thumbnails(app));
  await back(app);
  await back(app);
  return file;
}

/** From any tab, signed in. Ends on Home. */
async function buyAndBackUp(app: Locator) {
  await buyPlan(app);
  await openBackups(app);
  await button(app, 'Back up now').click();
  await expect(ownBackup(app)).toBeVisible();
  await back(app);
  await openTab(app, 'Home');
}

async function sellToRamesh(app: Locator, amount: string) {
  await row(app, 'Ramesh').click();
  await addEntry(app, 'Gave', amount);
  await back(app);
}

test('backup: a free user is led through sign-in and the plans, and poor signal is explained', async ({
  device,
  app,
}) => {
  await onboard(device);
  await openBackups(app);
  await button(app, 'Sign in').click();
  await submitNewAccount(app);
  await expect(text(app, 'No backups yet')).toBeVisible();
  await button(app, 'Back up now').click();
  await orderPlan(app, 'monthly');
  await expect(ownBackup(app)).toHaveCount(1);

  await device.context.setOffline(true);
  await button(app, 'Back up now').click();
  await expect(text(app, 'could not be reached').last()).toBeVisible();
  await expect(button(app, 'Back up now')).toBeEnabled();
  await device.context.setOffline(false);
  await button(app, 'Back up now').click();
  await expect(ownBackup(app)).toHaveCount(2);
});

test('backup: after Premium ends a merge still works, and the PIN guards undoing it', async ({
  device,
  app,
}) => {
  await startBook(device);
  await createAccount(app);
  await buyAndBackUp(app);
  await row(app, 'Ramesh').click();
  await row(app, 'Sale, Gave ₹500').click();
  await button(app, 'Delete').click();
  await back(app);
  await sellToRamesh(app, '70');
  await untilSynced(app);
  await openBackups(app);
  await expect(button(app, /Daily/).first()).toBeVisible();
  await atTheStore(device, 'Expire');
  await expect(text(app, 'You can still restore these')).toBeVisible();

  await ownBackup(app).click();
  await button(app, 'Merge into my book').click();
  await expect(button(app, /Before a restore.*₹70,/)).toBeVisible();
  await back(app);
  await openTab(app, 'Home');
  await expect(headline(app)).toHaveText('To receive₹570');

  await setPin(app, '1234');
  await openBackups(app);
  await button(app, /Before a restore/).click();
  await expect(text(app, 'Nothing to bring back')).toBeVisible();
  await choose(app, 'Replace');
  await button(app, 'Replace my book').click();
  await typePin(app, '1234');
  await expect(button(app, /Before a restore/)).toHaveCount(2);
  await back(app);
  await openTab(app, 'Home');
  await expect(headline(app)).toHaveText('To receive₹70');
});

test('backup: deleting the cloud account leaves the book, which a new account gets whole', async ({
  device,
  app,
  openDevice,
}) => {
  await startBook(device);
  const login = await createAccount(app);
  await untilSynced(app);
  const photo = await uploadedPhoto(app);
  await untilSynced(app);
  await device.context.setOffline(true);

  const second = await openDevice();
  await second.page.goto('/');
  await button(second.app, 'I already have a book').waitFor();
  await standIn(second.page).set({ mediaFails: true });
  await setUpNewPhone(second, login);
  await setPin(second.app, '1234');
  await openCloudAccount(second.app);
  await row(second.app, 'Delete cloud account').click();
  await typePin(second.app, '1234');
  await expect(text(second.app, 'does not cancel a Premium')).toBeVisible();
  await passwordField(second.app).fill(login.password);
  await button(second.app, 'Delete my account').click();
  await expect(second.app.getByRole('dialog')).toContainText(
    '1 photo could not be saved on this phone',
  );
  await standIn(second.page).set({ mediaFails: false });
  await button(second.app, 'Try again').click();
  await expect(row(second.app, 'Cloud account, Not signed in')).toBeVisible();

  // The e-mail is free again.
  await openCloudAccount(second.app);
  await submitNewAccount(second.app, login);
  await typePin(second.app, '1234');
  await untilSynced(second.app);
  await uploadedPhoto(second.app);
  const third = await openDevice();
  await setUpNewPhone(third, login);
  await expect(headline(third.app)).toHaveText('To receive₹500');
  expect(await uploadedPhoto(third.app)).toEqual(photo);
});
