import type { Locator } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  addParty,
  button,
  field,
  onboard,
  openTab,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { device as phone } from './support/device';
import {
  choosePin,
  pinSwitch,
  setPin,
  stayAway,
  typePin,
} from './support/lock';
import { thumbnails } from './support/photos';

const pinScreen = (app: Locator) =>
  app.getByRole('heading', { name: 'Enter your PIN', exact: true });
const tabs = (app: Locator) => app.getByRole('tab', { name: 'Home' });

async function guess(app: Locator, times: number) {
  for (let n = 0; n < times; n++) await typePin(app, '0000');
}

async function recover(app: Locator, code: string) {
  await field(app, 'Recovery code').fill(code);
  await button(app, 'Use recovery code').click();
}

test.beforeEach(({ page }) => page.clock.install());

test('lock: a PIN chosen at onboarding keeps the form, and locks the next launch', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await button(app, 'Start my book').click();
  await field(app, 'Business name').fill('Secret Stores');
  await field(app, 'Your name').fill('Owner');
  await pinSwitch(app).click();
  await typePin(app, '1234');
  await typePin(app, '1243');
  await expect(text(app, 'The two PINs were different')).toBeVisible();
  await choosePin(app, '1234');
  await button(app, 'Open my book').click();
  await expect(tabs(app)).toBeVisible();

  await page.reload();
  await expect(pinScreen(app)).toBeVisible();
  await expect(app).not.toContainText('Secret Stores');
  await page.keyboard.type('1234');
  await expect(
    app.getByRole('heading', { name: 'Secret Stores' }),
  ).toBeVisible();
});

test.describe(() => {
  let recoveryCode: string;
  test.beforeEach(async ({ device }) => {
    await onboard(device);
    recoveryCode = await setPin(device.app, '1234');
  });

  test('lock: a short absence does not lock, and a clock set back does', async ({
    page,
    app,
  }) => {
    await stayAway(page, 30);
    await openTab(app, 'Reports');
    await phone(page).sendToBackground();
    await page.clock.setSystemTime(Date.now() - 600_000);
    await phone(page).bringToForeground();
    await expect(pinScreen(app)).toBeVisible();
  });

  test('lock: the count and the wait survive a restart', async ({
    page,
    app,
  }) => {
    await page.clock.setFixedTime(Date.now());
    await page.reload();
    await guess(app, 3);
    await expect(text(app, 'Wrong PIN. 2 tries left')).toBeVisible();
    await page.reload();
    await guess(app, 2);
    await expect(app.getByLabel('PIN', { exact: true })).toHaveValue('');
    await page.reload();
    await expect(text(app, 'Too many wrong tries')).toBeVisible();
  });

  test('lock: nothing shows behind it, to the eye, a screen reader or the app switcher', async ({
    page,
    app,
  }) => {
    expect(await phone(page).isHiddenInAppSwitcher()).toBe(true);
    await page.reload();
    await expect(pinScreen(app)).toBeVisible();
    const shown = () => Promise.all([app.ariaSnapshot(), app.innerText()]);
    const withNothingBehind = await shown();

    await typePin(app, '1234');
    await openTab(app, 'Expenses');
    await row(app, 'Period').click();
    await stayAway(page, 90);
    await expect.poll(shown).toEqual(withNothingBehind);
    await typePin(app, '1234');
    await expect(app.getByRole('dialog', { name: 'Period' })).toBeVisible();
  });

  test('lock: after 90 s in the gallery, the amount and the photo are still there', async ({
    page,
    app,
  }) => {
    await openTab(app, 'Home');
    await addParty(app, 'Ramesh');
    await button(app, 'Gave').click();
    await typeOnKeypad(app, '500');
    const buffer = await app.screenshot();
    await button(app, 'Add photo').click();
    const gallery = page.waitForEvent('filechooser');
    await button(app, 'Choose from gallery').click();
    await stayAway(page, 90);
    await (
      await gallery
    ).setFiles({ name: 'bill.png', mimeType: 'image/png', buffer });

    await expect(pinScreen(app)).toBeVisible();
    await typePin(app, '1234');
    await expect(thumbnails(app)).toHaveCount(1);
    await expect(button(app, 'Save ₹500')).toBeVisible();
  });

  test('lock: changing or removing the PIN asks for it', async ({
    page,
    app,
  }) => {
    await pinSwitch(app).click();
    await guess(app, 1);
    await button(app, 'Back').click();
    await expect(pinSwitch(app)).toBeChecked();

    await row(app, 'Change PIN').click();
    await typePin(app, '1234');
    expect(await choosePin(app, '9876')).not.toBe(recoveryCode);
    await pinSwitch(app).click();
    await typePin(app, '1234');
    await expect(text(app, 'Wrong PIN')).toBeVisible();
    await typePin(app, '9876');
    await expect(pinSwitch(app)).not.toBeChecked();
    expect(await phone(page).isHiddenInAppSwitcher()).toBe(false);
    await page.reload();
    await expect(tabs(app)).toBeVisible();
  });

  test('lock: a finger unlocks only once the owner has turned that on', async ({
    page,
    app,
  }) => {
    const name = 'Unlock with fingerprint or face';
    await expect(app.getByRole('switch', { name })).toBeHidden();
    await phone(page).set({ biometrics: 'pass' });
    await stayAway(page, 90);
    await typePin(app, '1234');
    await app.getByRole('switch', { name }).click();
    await expect(app.getByRole('switch', { name })).toBeChecked();
    await page.reload();
    await expect(tabs(app)).toBeVisible();

    await phone(page).set({ biometrics: 'fail' });
    await stayAway(page, 90);
    await button(app, name).click();
    await expect(pinScreen(app)).toBeVisible();
    await phone(page).set({ biometrics: 'pass' });
    await button(app, name).click();
    await expect(tabs(app)).toBeVisible();
  });

  test('lock: the recovery code leads to a new PIN, under the same wait', async ({
    page,
    app,
  }) => {
    await page.reload();
    await guess(app, 4);
    await button(app, 'Forgot PIN').click();
    await recover(app, '1234');
    await expect(text(app, 'A recovery code has 12 digits')).toBeVisible();
    await recover(app, '0000 0000 0000');
    await expect(text(app, 'Too many wrong tries')).toBeVisible();
    await expect(button(app, 'Use recovery code')).toBeDisabled();
    await page.clock.fastForward(30_000);
    await recover(app, recoveryCode);
    await choosePin(app, '5555');
    await expect(tabs(app)).toBeVisible();
    await page.reload();
    await typePin(app, '5555');
    await expect(tabs(app)).toBeVisible();
  });

  test('lock: a broken keychain opens nothing, and the owner still gets in', async ({
    page,
    app,
  }) => {
    // The browser's stand-in keychain lives in localStorage.
    await page.addInitScript(() => {
      for (const method of ['getItem', 'setItem', 'removeItem']) {
        const real = Storage.prototype[method];
        Storage.prototype[method] = function (key: string, value: string) {
          if (key.startsWith('keychain:')) throw new Error('No keystore');
          return real.call(this, key, value);
        };
      }
    });
    await page.reload();
    await typePin(app, '1234');
    await expect(text(app, 'The phone could not check that')).toBeVisible();
    await button(app, 'Forgot PIN').click();
    await recover(app, recoveryCode);
    await typePin(app, '5555');
    await typePin(app, '5555');
    await button(app, 'Go on without a PIN').click();
    await expect(tabs(app)).toBeVisible();
  });
});
