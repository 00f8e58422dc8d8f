import { expect, test } from './fixtures';
import {
  addEntry,
  button,
  detail,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
} from './support/book';
import { addAccount, expectEntries, expectLegend, pick } from './support/cash';
import { countTaps, startOn } from './support/counter';

async function openAccounts(app) {
  await openTab(app, 'Settings');
  await row(app, 'Payment accounts').click();
}

async function backToCashbook(app) {
  await expect(button(app, 'Add account')).toBeVisible();
  await button(app, 'Back').click();
  await openTab(app, 'Cashbook');
}

test.beforeEach(async ({ device, page, app }) => {
  await startOn(page, '2027-01-07');
  await onboard(device, { openingCash: '25000' });
  await openAccounts(app);
});

test('daily use: an account with its opening balance takes 2 taps, and that is no income', async ({
  app,
  page,
}) => {
  const taps = await countTaps(page, () =>
    addAccount(app, 'SBI', { opening: '₹1,25,000.50' }),
  );
  expect(taps).toBe(2);
  await button(app, 'SBI, Bank, ₹1,25,000.50').click();
  await expect(field(app, 'Opening balance')).toHaveValue('125000.50');
  await field(app, 'Opening balance').fill('lots');
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toHaveText(/Use only digits/);
  await field(app, 'Opening balance').fill('75000');
  await button(app, 'Save').click();
  await expect(headline(app)).toHaveText('In all accounts₹1,00,000');

  await page.reload();
  await openTab(app, 'Cashbook');
  await expect(headline(app)).toHaveText('Cash in hand₹25,000');
  await pick(app, 'Account', 'SBI');
  await expect(headline(app)).toHaveText('Balance in SBI₹75,000');
  await button(app, 'January 2027 net ₹0').click();
  await expect(detail(app, '')).toHaveText([
    'Opening₹0',
    'Opening balance added₹75,000',
    'In₹0',
    'Out₹0',
    'Closing₹75,000',
  ]);
});

test('daily use: cash in to UPI stays out of the drawer, and a transfer to the bank is no spending', async ({
  app,
  page,
}) => {
  await addAccount(app, 'UPI', { kind: 'UPI' });
  await backToCashbook(app);
  await addEntry(app, 'Cash in', '300', () => pick(app, 'Account', 'UPI'));
  await expect(headline(app)).toHaveText('Cash in hand₹25,000');

  // Archiving makes room for the bank on the free plan.
  await openAccounts(app);
  await button(app, 'UPI, ₹300').click();
  await button(app, 'Archive').click();
  await addAccount(app, 'Bank');
  await backToCashbook(app);
  const taps = await countTaps(page, () => addEntry(app, 'Transfer', '20000'));
  expect(taps).toBe(3);
  await expect(headline(app)).toHaveText('Cash in hand₹5,000');
  await pick(app, 'Account', 'Bank');
  await expectEntries(app, ['Cash to Bank, In ₹20,000, Transfer, Bal ₹20,000']);

  await pick(app, 'Account', 'Cash accounts');
  await button(app, 'Month chart').click();
  await expect(text(app, 'Nothing came in or was spent')).toBeVisible();
  await pick(app, 'Account', 'All accounts');
  await expectLegend(app, ['Cash in, ₹300, 100%']);
  await button(app, 'Back').click();
  await openTab(app, 'Expenses');
  await expect(headline(app)).toHaveText('Total spent₹0');
});

test('bills: a card opens below zero', async ({ app }) => {
  await addAccount(app, 'Visa', { kind: 'Card', opening: '2500' });

  await button(app, 'Visa, Card, −₹2,500').click();

  await expect(field(app, 'Opening balance')).toHaveValue('2500');
  await expect(app.getByRole('radio', { name: 'You owed it' })).toBeChecked();
});

test('accounts: un-archiving a third asks for Premium, until an unused one is deleted', async ({
  app,
}) => {
  await addAccount(app, 'Old bank');
  await row(app, 'Old bank').click();
  await button(app, 'Archive').click();
  await addAccount(app, 'New bank');
  await row(app, 'Old bank').click();
  await button(app, 'Unarchive').click();
  await expect(
    app.getByRole('heading', { name: 'Add Old bank with Premium' }),
  ).toBeVisible();
  await button(app, 'Back').click();
  await expect(button(app, 'Unarchive')).toBeVisible();
  await button(app, 'Back').click();

  await row(app, 'New bank').click();
  await button(app, 'Delete').click();
  await row(app, 'Old bank').click();
  await button(app, 'Unarchive').click();
  await expect(button(app, 'Transfer')).toBeVisible();
  await expect(button(app, /, Bank, /)).toHaveText([/Old bank/]);
});
