import { expect, test } from './fixtures';
import {
  addEntry,
  button,
  headline,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import { atTheStore, orderPlan, submitNewAccount } from './support/cloud';
import { choosePin, typePin } from './support/lock';

async function switchTo(app, pin: string) {
  await button(app, 'Lock now').click();
  await typePin(app, pin);
}

async function openHelperPin(app) {
  await openTab(app, 'Settings');
  await row(app, 'Helper’s PIN').click();
}

test.beforeEach(async ({ device, app }) => {
  await onboard(device);
  await openHelperPin(app);
  await expect(text(app, 'Give your helper a PIN with Premium')).toBeVisible();
  await orderPlan(app, 'monthly');
  await submitNewAccount(app);
  await button(app, 'Set my own PIN first').click();
  await choosePin(app, '1234');
  await expect(text(app, 'Choose a PIN for your helper')).toBeVisible();
  await typePin(app, '5678');
  await typePin(app, '5678');
});

test('helper: adds a customer, a sale and a payment, and the owner sees the cash taken', async ({
  app,
}) => {
  await switchTo(app, '5678');
  await app.getByRole('searchbox').fill('Asha');
  await row(app, 'Add “Asha”').click();
  await button(app, 'Save').click();
  await addEntry(app, 'Gave', '400');
  await addEntry(app, 'Got', '150');
  await expect(headline(app)).toContainText('₹250');
  await button(app, 'Back').click();

  await switchTo(app, '1234');
  await openHelperPin(app);
  await row(app, 'Helper’s entries').click();

  await expect(button(app, '2 entries · Cash taken ₹150')).toBeVisible();
});

test('helper: after a lapse the PIN keeps its limits, and only a new one needs Premium', async ({
  device,
  page,
  app,
}) => {
  await atTheStore(device, 'Expire');
  await expect(text(app, 'Setting one again needs Premium')).toBeVisible();

  await page.reload();
  await typePin(app, '5678');
  await addEntry(app, 'Cash in', '50');
  await expect(app.getByRole('tab')).toHaveCount(0);

  await switchTo(app, '1234');
  await openHelperPin(app);
  await row(app, 'Remove helper’s PIN').click();
  await typePin(app, '1234');
  await button(app, 'Set helper’s PIN').click();
  await expect(text(app, 'Give your helper a PIN with Premium')).toBeVisible();
});
