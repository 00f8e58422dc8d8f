import type { Locator } from '@playwright/test';
import { type Device, expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  choose,
  field,
  headline,
  onboard,
  row,
  text,
} from './support/book';
import {
  createAccount,
  signIn,
  signOut,
  submitNewAccount,
  submitSignIn,
} from './support/cloud';
import {
  setUpNewPhone,
  SYNC_WAIT,
  syncByHand,
  untilSynced,
} from './support/sync';

const back = (app: Locator) => button(app, 'Back').click();

/** A book in which Ramesh owes an amount. Ends on Home. */
async function startBook(device: Device, owed: string, options = {}) {
  await onboard(device, options);
  await addParty(device.app, 'Ramesh');
  await addEntry(device.app, 'Gave', owed);
  await back(device.app);
}

async function startSyncedBook(device: Device, options = {}) {
  await startBook(device, '500', options);
  const login = await createAccount(device.app);
  await untilSynced(device.app);
  return login;
}

test('sync: the losing edit is in the edit log, and can be put back', async ({
  device,
  app,
  openDevice,
}) => {
  const second = await openDevice();
  await setUpNewPhone(second, await startSyncedBook(device));
  for (const [phone, note] of [
    [device, 'Rice'],
    [second, 'Sugar'],
  ] as const) {
    await phone.context.setOffline(true);
    await row(phone.app, 'Ramesh').click();
    await button(phone.app, /Bal ₹/).click();
    await button(phone.app, 'Edit').click();
    await field(phone.app, 'Note').fill(note);
    await row(phone.app, 'Save').click();
    await expect(phone.app.getByTestId('entrySummary')).toContainText(note);
    await back(phone.app);
    await back(phone.app);
  }
  for (const phone of [second, device]) {
    await phone.context.setOffline(false);
    await untilSynced(phone.app);
  }

  await row(app, 'Sync:').click();
  await button(app, /Changed on two phones/).click();
  await expect(app.getByRole('dialog')).toContainText('This version: Rice');
  await expect(app.getByRole('dialog')).toContainText('In the book now: Sugar');
  await button(app, 'Put this version back').click();
  await back(app);
  await untilSynced(app);

  await syncByHand(second.app);
  await back(second.app);
  await row(second.app, 'Ramesh').click();
  await expect(button(second.app, /Rice/)).toBeVisible();
});

test('sync: a deleted party comes back with an entry from another phone, and the status says so', async ({
  device,
  app,
  openDevice,
}) => {
  const second = await openDevice();
  await setUpNewPhone(second, await startSyncedBook(device));
  await second.context.setOffline(true);
  await row(second.app, 'Ramesh').click();
  await addEntry(second.app, 'Gave', '50');
  await back(second.app);

  await row(app, 'Ramesh').click();
  await button(app, 'More').click();
  await row(app, 'Delete customer').click();
  await button(app.getByRole('dialog'), 'Delete').click();
  await untilSynced(app);
  await second.context.setOffline(false);
  await untilSynced(second.app);

  await syncByHand(app);
  await button(app, /^Ramesh.*Came back from the bin/).click();
  await expect(headline(app)).toContainText('₹550');
});

test('sync: a refused entry shows in the status, and goes with Retry', async ({
  device,
  app,
  page,
}) => {
  await startSyncedBook(device);
  await page.route(/documents:commit/, route =>
    route.fulfill({
      status: 403,
      json: { error: { code: 403, status: 'PERMISSION_DENIED' } },
    }),
  );
  await row(app, 'Ramesh').click();
  await addEntry(app, 'Gave', '50');
  await expect(button(app, /Not accepted by the cloud/)).toBeVisible(SYNC_WAIT);
  await back(app);
  await page.unrouteAll();

  await button(app, 'Sync: Some changes were not accepted').click();
  await expect(button(app, /^Ramesh.*₹50,/)).toBeVisible();
  await button(app, 'Retry').click();
  await expect(text(app, 'Everything is synced')).toBeVisible(SYNC_WAIT);
});

test.describe('sync: signing in on a phone that has its own book', () => {
  let second: Device;
  test.beforeEach(async ({ device, openDevice }) => {
    const login = await startSyncedBook(device, { openingCash: '1000' });
    second = await openDevice();
    await startBook(second, '70', { name: 'New Stores', openingCash: '900' });
    await signIn(second.app, login);
    const totals = (side: string) => second.app.getByTestId(`${side}Book`);
    await expect(totals('cloud')).toContainText('To receive₹500', SYNC_WAIT);
    await expect(totals('phone')).toContainText('To receive₹70');
  });

  test('merge joins a party and keeps one opening balance', async ({ app }) => {
    await button(second.app, 'Merge both books').click();
    await button(second.app, 'Ramesh: Keep both').click();
    await choose(second.app, 'Same person');
    await expect(text(second.app, /After merging:.*₹570/)).toBeVisible();
    await expect(second.app.getByTestId('mergedBook')).toContainText(
      'Cash in hand₹1,000',
    );
    await button(second.app, 'Merge now').click();
    await untilSynced(second.app);
    await syncByHand(app);
    await back(app);

    for (const phone of [app, second.app]) {
      await expect(text(phone, 'Sample Stores')).toBeVisible();
      await expect(row(phone, 'Ramesh')).toHaveText([/₹570/]);
    }
  });

  test("replace asks again, then leaves only the cloud's book", async () => {
    const { app } = second;
    await back(app);
    await row(app, 'Sync, Needs your answer').click();
    await button(app, 'Choose what to do').click();
    await row(app, 'Replace').click();
    await button(app, 'Erase and replace').click();
    await expect(text(app, 'Everything is synced')).toBeVisible(SYNC_WAIT);
    await second.page.reload();
    await expect(row(app, 'Ramesh')).toHaveText([/₹500/]);
  });
});

test('sync: the same account resumes, and another asks before it gets the book', async ({
  device,
  app,
  openDevice,
}) => {
  const login = await startSyncedBook(device);
  await signOut(app);
  await signIn(app, login);
  await untilSynced(app);

  await signOut(app);
  const other = await createAccount(app);
  await expect(text(app, `was syncing with ${login.email}`)).toBeVisible(
    SYNC_WAIT,
  );
  await button(app, 'Send my book').click();
  await untilSynced(app);
  const second = await openDevice();
  await setUpNewPhone(second, other);
  await expect(headline(second.app)).toContainText('₹500');
});

test('sync: a new phone gets past an empty account and a lost connection', async ({
  device,
  openDevice,
}) => {
  const login = await startSyncedBook(device);
  const { page, app } = await openDevice();
  await page.goto('/');
  await button(app, 'I already have a book').click();
  await button(app, /^Get it from my account/).click();
  await submitNewAccount(app);
  await expect(text(app, 'This account has no book yet')).toBeVisible(
    SYNC_WAIT,
  );

  await page.route(/:runQuery/, route => route.abort());
  await button(app, 'Use another account').click();
  await submitSignIn(app, login);
  await expect(text(app, 'Could not reach the cloud')).toBeVisible(SYNC_WAIT);
  await page.unrouteAll();
  await button(app, 'Try again').click();
  await expect(headline(app)).toContainText('₹500', SYNC_WAIT);
});
