import { expect, test } from './fixtures';
import { button, field, onboard, openTab, row, text } from './support/book';
import {
  createAccount,
  openCloudAccount,
  passwordField,
  signOut,
  submitNewAccount,
  submitSignIn,
} from './support/cloud';
import { choosePin, pinSwitch, setPin, typePin } from './support/lock';
import { storedValue } from './support/store';
import { SYNC_WAIT, untilSynced } from './support/sync';

test('lock: signing in and out ask for the PIN, and Forgot PIN takes only the linked account', async ({
  device,
  page,
  app,
  openDevice,
}) => {
  const stranger = await openDevice();
  await onboard(stranger);
  const otherLogin = await createAccount(stranger.app);
  await stranger.page.close();

  await onboard(device);
  await setPin(app, '1234');
  await page.reload();
  await button(app, 'Forgot PIN').click();
  await expect(text(app, 'not linked to a cloud account')).toBeVisible();
  await expect(passwordField(app)).toBeHidden();
  await button(app, 'Back').click();
  await typePin(app, '1234');

  await openCloudAccount(app);
  const login = await submitNewAccount(app);
  await typePin(app, '1234');
  await expect(row(app, 'Sync')).toContainText('Everything is synced');
  await openCloudAccount(app);
  await button(app, 'Sign out').click();
  await button(app.getByRole('dialog'), 'Sign out').click();
  await typePin(app, '1234');
  await expect(row(app, 'Cloud account, Not signed in')).toBeVisible();

  await page.reload();
  await button(app, 'Forgot PIN').click();
  await expect(field(app, 'E-mail')).toHaveValue('');
  await expect(
    button(app, /new here|create|forgot.*password|reset/i),
  ).toHaveCount(0);
  await submitSignIn(app, otherLogin);
  await expect(text(app, 'not the account that this book')).toBeVisible();
  await submitSignIn(app, login);
  await choosePin(app, '5555');
  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('lock: replacing the book asks for the PIN', async ({
  device,
  app,
  openDevice,
}) => {
  const otherDevice = await openDevice();
  await onboard(otherDevice, { name: 'Cloud Stores' });
  const login = await createAccount(otherDevice.app);
  await untilSynced(otherDevice.app);
  await otherDevice.page.close();
  await onboard(device, { name: 'Local Stores', openingCash: '100' });
  await setPin(app, '1234');
  await openCloudAccount(app);
  await submitSignIn(app, login);
  await typePin(app, '1234');
  const requestReplacement = async () => {
    await row(app, 'Replace').click(SYNC_WAIT);
    await button(app, 'Erase and replace').click();
  };

  await requestReplacement();
  await typePin(app, '0000');
  await expect(text(app, 'Wrong PIN')).toBeVisible();
  await button(app, 'Back').click();
  await expect(app.getByTestId('phoneBook')).toContainText('Local Stores');

  await requestReplacement();
  await typePin(app, '1234');
  await expect(row(app, 'Business profile')).toContainText(
    'Cloud Stores',
    SYNC_WAIT,
  );
});

test('lock: Use another account asks for the PIN before it signs out', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await button(app, 'Start my book').click();
  await pinSwitch(app).click();
  await choosePin(app, '1234');
  await button(app, 'Back').click();
  await button(app, 'I already have a book').click();
  await button(app, /^Get it from my account/).click();
  await submitNewAccount(app);
  await typePin(app, '1234');

  await button(app, 'Use another account').click(SYNC_WAIT);

  await expect(text(app, 'Enter your PIN to go on')).toBeVisible();
});

test('lock: with no intact copy, the linked account sets a new PIN', async ({
  device,
  page,
  app,
}) => {
  await onboard(device);
  const login = await createAccount(app);
  await untilSynced(app);
  await storedValue(page, 'device/lock', '{"secretName":"pin-');

  await page.reload();
  await expect(text(app, 'Your book stays locked')).toBeVisible();
  await submitSignIn(app, login);
  await choosePin(app, '5555');

  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('lock: with both stored copies damaged and no account, the PIN still opens the book', async ({
  device,
  page,
  app,
}) => {
  await onboard(device);
  await setPin(app);
  for (const key of ['device/lock', 'device/lock/replica'])
    await storedValue(page, key, '{"secretName":"pin-');

  await page.reload();
  await typePin(app, '1234');

  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test.describe('lock: Forgot PIN after signing out', () => {
  let login;
  test.beforeEach(async ({ device, app }) => {
    await onboard(device);
    login = await createAccount(app);
    await untilSynced(app);
    await signOut(app);
    await setPin(app);
    await button(app, 'Lock now').click();
    await button(app, 'Forgot PIN').click();
  });

  test('leaves the phone signed out', async ({ app }) => {
    await submitSignIn(app, login);
    await choosePin(app, '5555');
    await openTab(app, 'Settings');
    await expect(row(app, 'Cloud account, Not signed in')).toBeVisible();
  });

  test('says how to reset the password, and offline does not say that the book works', async ({
    app,
    context,
  }) => {
    await expect(text(app, 'Reset it from another device')).toBeVisible();
    await context.setOffline(true);
    await submitSignIn(app, login);
    await expect(text(app, 'Could not reach the cloud')).toHaveText(
      /try again\.$/,
    );
  });
});
