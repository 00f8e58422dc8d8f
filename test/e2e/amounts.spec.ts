import { expect, test } from './fixtures';
import { button, choose, field, row, text, typeOnKeypad } from './support/book';
import { device as deviceOf } from './support/device';
import { ledgerBook, loadBook } from './support/loadBook';

const BOOK = ledgerBook('Asha', [{ amountMinor: 125_050 }], {
  upiId: 'shop@example',
});

test('counter: the keypad types over a selection, and at the caret', async ({
  device,
  app,
}) => {
  await loadBook(device, BOOK);
  await button(app, 'New entry for Asha').click();
  const amount = field(app, 'Amount');
  await typeOnKeypad(app, '7C500');
  await amount.dblclick();
  await typeOnKeypad(app, '600');
  await expect(amount).toHaveValue('600');

  await amount.press('End');
  await amount.press('ArrowLeft');
  await typeOnKeypad(app, '÷2');
  await expect(amount).toHaveValue('60 ÷ 20');
  await expect(button(app, 'Save ₹3')).toBeVisible();
});

test('counter: a euro book on a German phone shows an amount that can be typed back', async ({
  openDevice,
}) => {
  const device = await openDevice({ locale: 'de-DE' });
  const { app } = device;
  await loadBook(
    device,
    ledgerBook('Asha', [{ amountMinor: 125_050 }], { currency: 'EUR' }),
  );
  await expect(row(app, 'Asha')).toHaveAccessibleName(/€1\.250,50/);
  await button(app, 'New entry for Asha').click();
  await field(app, 'Amount').fill('€1.250,50');
  await expect(button(app, 'Save €1.250,50')).toBeVisible();
});

test('counter: the currency list is named and searched in Hindi', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await choose(app, 'हिन्दी');
  await button(app, 'मेरी बही शुरू करें').click();
  await button(app, /भारतीय रुपया/).click();
  await app.getByRole('searchbox').fill('रुपया');
  await expect(row(app, 'नेपाली रुपया')).toBeVisible();
});

test('counter: the UPI QR takes part of the balance, and the payment opens with it', async ({
  device,
  app,
}) => {
  await loadBook(device, {
    ...BOOK,
    accounts: [{ id: 'upi', name: 'UPI', kind: 'upi' }],
  });
  await row(app, 'Asha').click();
  await button(app, 'UPI QR').click();
  await button(app, 'Change amount').click();
  await typeOnKeypad(app, '400');
  await button(app, 'Show the QR for ₹400').click();
  await button(app, 'Record the payment').click();
  await expect(button(app, 'Save ₹400')).toBeVisible();
});

test('counter: a UPI QR with no amount is shared as a picture', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, BOOK);
  await row(app, 'Asha').click();
  await button(app, 'UPI QR').click();
  await button(app, 'No amount').click();
  await expect(text(app, 'Any amount')).toBeVisible();
  await expect(text(app, 'shop@example')).toBeVisible();
  const { mime } = await deviceOf(page).sharedFile(() =>
    button(app, 'Share').click(),
  );
  expect(mime).toBe('image/png');
});
