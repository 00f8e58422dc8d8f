import type { Locator } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  button,
  choose,
  field,
  headline,
  openTab,
  row,
  text,
} from './support/book';
import { countTaps } from './support/counter';
import { device as phone } from './support/device';
import { ledgerBook, loadBook, TODAY } from './support/loadBook';
import { createRoundBook } from './support/roundBook';

const getHomeRow = (app: Locator, name: string) =>
  app.getByRole('checkbox', { name: new RegExp(`^${name},`) });

const getNotificationSwitch = (app: Locator) =>
  app.getByRole('switch', { name: 'Morning notification' });

test('month end: a round of 500 homes is two taps, and one Undo takes it back', async ({
  device,
  page,
  app,
}) => {
  test.slow();
  await loadBook(device, createRoundBook(500));
  const notice = button(app, 'Today’s round: 500 to record');
  await notice.waitFor();

  const tapCount = await countTaps(page, async () => {
    await notice.click();
    await button(app, 'Record 500 entries').click();
  });
  await text(app, '500 entries recorded').waitFor();

  expect(tapCount).toBe(2);
  await expect(headline(app)).toContainText('To receive₹28,000');
  await button(app, 'Undo').click();
  await notice.waitFor();
  await expect(headline(app)).toContainText('To receive₹0');
});

test('month end: a skip and a quantity are one tap each, and outlast a restart', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, createRoundBook(3));
  await row(app, 'Today’s round').click();

  const tapCount = await countTaps(page, async () => {
    await getHomeRow(app, 'Flat 3').click();
    await button(app, 'Flat 2: More').click();
  });
  await button(app, 'See all repeats').click();
  await button(app, 'Add a repeat').waitFor();
  await page.reload();
  await row(app, 'Today’s round').click();
  await button(app, 'Record 2 entries').click();

  expect(tapCount).toBe(2);
  await expect(headline(app)).toContainText('To receive₹140');
  await expect(row(app, 'Today’s round')).toBeHidden();
});

test('month end: a round shows eight homes at 320×640', async ({
  device,
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await loadBook(device, createRoundBook(8));

  await row(app, 'Today’s round').click();

  await expect(getHomeRow(app, 'Flat 8')).toBeInViewport({ ratio: 1 });
});

test('month end: missed days wait, and two taps record them together', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, createRoundBook(2, 3));
  await row(app, 'Today’s round').click();

  const tapCount = await countTaps(page, async () => {
    await button(app, '3 earlier days are not recorded yet').click();
    await button(app, 'Record 6 entries').click();
  });
  await button(app, 'Record 2 entries').click();

  expect(tapCount).toBe(2);
  await expect(headline(app)).toContainText('To receive₹448');
});

test('month end: after a clock jump of a year, the missed days start unticked', async ({
  device,
  app,
}) => {
  await loadBook(device, createRoundBook(2, 365));
  await expect(headline(app)).toContainText('To receive₹0');

  await row(app, 'Today’s round').click();
  await row(app, '365 earlier days').click();

  await expect(text(app, /correct its date first/)).toBeVisible();
  await expect(button(app, 'Record 0 entries')).toBeDisabled();
});

test('month end: a full disk records nothing of a round, and says so', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, createRoundBook(3));
  await row(app, 'Today’s round').click();
  await phone(page).set({ storageFails: true });

  await button(app, 'Record 3 entries').click();

  await expect(app.getByRole('alert')).toContainText('Nothing was recorded');
  await expect(headline(app)).toContainText('3 of 3 ticked');
});

test('month end: an entry becomes a repeat in two taps, and its entries are marked', async ({
  device,
  page,
  app,
}) => {
  await loadBook(
    device,
    ledgerBook('Asha', [{ note: 'Milk', amountMinor: 5600 }]),
  );
  await row(app, 'Asha').click();
  await row(app, 'Milk').click();

  const tapCount = await countTaps(page, async () => {
    await row(app, 'Repeat this entry').click();
    await button(app, 'Save').click();
  });
  await text(app, /Repeat saved/).waitFor();
  await page.reload();
  await row(app, 'Today’s round').click();
  await button(app, 'Record 1 entry').click();
  await row(app, 'Asha,').click();

  expect(tapCount).toBe(2);
  await expect(button(app, /^Milk.*Bal ₹112.*From a repeat/)).toBeVisible();
});

test('month end: a home is paused from the round in three taps', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, createRoundBook(2));
  await row(app, 'Today’s round').click();

  const tapCount = await countTaps(page, async () => {
    await getHomeRow(app, 'Flat 1').click();
    await button(app, 'Flat 1: Pause until…').click();
    await button(app, '7 days').click();
  });

  expect(tapCount).toBe(3);
  await expect(text(app, /Paused until 16 Apr/)).toBeVisible();
});

test('month end: a new price and an ended repeat show in the round', async ({
  device,
  app,
}) => {
  await loadBook(device, createRoundBook(2));
  await row(app, 'Today’s round').click();
  await button(app, 'See all repeats').click();

  await row(app, 'Flat 1,').click();
  await button(app, 'Change price').click();
  await field(app, 'Price').fill('60');
  await button(app, 'Save').click();
  await expect(headline(app)).toContainText('₹60');
  await button(app, 'Back').click();
  await row(app, 'Flat 2,').click();
  await button(app, 'End').click();
  await button(app, 'Back').click();
  await button(app, 'Today’s round').click();

  await expect(headline(app)).toContainText('1 of 1 ticked₹60');
});

test('month end: a new schedule warns about the missed days that it drops', async ({
  device,
  app,
}) => {
  await loadBook(device, createRoundBook(2, 3));
  await row(app, 'Today’s round').click();
  await button(app, 'See all repeats').click();
  await row(app, 'Flat 1,').click();
  await button(app, 'Edit').click();

  await choose(app, 'Monthly');

  await expect(text(app, /will follow the new days/)).toBeInViewport();
});

test('month end: Coming up is one tap from Home, and its notification opens it', async ({
  device,
  page,
  app,
  panel,
}) => {
  const bill = { amountMinor: 50_000, date: TODAY, dueDate: '2026-04-13' };
  await loadBook(device, ledgerBook('Asha', [bill]));
  await button(app, 'Due this week').waitFor();

  const tapCount = await countTaps(page, async () => {
    await button(app, 'Due this week').click();
    await getNotificationSwitch(app).click();
  });
  await expect(panel).toContainText('Collect ₹500 from Asha');
  await button(app, 'Back').click();
  await button(panel, 'Press the notification').click();

  expect(tapCount).toBe(2);
  await expect(button(app, /^Asha.*₹500, to collect/)).toBeVisible();
});

test('month end: a denied notification permission is explained, with a link to Settings', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, createRoundBook(1));
  await openTab(app, 'Settings');
  await phone(page).set({ notificationsDenied: true });

  await getNotificationSwitch(app).click();
  await button(app, 'Open Settings').click();

  await expect(text(app, /blocking Gallabahi’s notifications/)).toBeVisible();
  await expect.poll(phone(page).openedLinks).toEqual(['app-settings:']);
});
