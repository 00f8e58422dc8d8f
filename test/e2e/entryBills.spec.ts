import { expect, test } from './fixtures';
import {
  button,
  choose,
  detail,
  field,
  headline,
  onboard,
  openTab,
  row,
  text,
  typeOnKeypad,
} from './support/book';
import { ledgerBook, loadBook } from './support/loadBook';

const BILLS = [
  { amountMinor: 1_840_000, billNumber: 'A-1101', dueDate: '2026-03-20' },
  { amountMinor: 2_250_000, billNumber: 'A-1102' },
];
const SUPPLIER = { id: 'party', type: 'supplier' as const, name: 'Mill' };

test('bills: a payment for a bill chosen in the form is listed on that bill', async ({
  device,
  app,
}) => {
  await loadBook(device, ledgerBook('Asha', BILLS));
  await row(app, 'Asha').click();
  await button(app, 'Got').click();
  await button(app, 'Bills: For oldest bills').click();
  await app.getByRole('checkbox', { name: 'Bill A-1102' }).click();
  await button(app, 'Choose 1 bill · ₹22,500').click();
  await button(app, 'Reference').click();
  await field(app, 'Reference').fill('447102');
  await button(app, 'Save ₹22,500').click();

  await button(app, 'Bill A-1102, 10 Mar, chosen, ₹22,500').click();

  await expect(detail(app, 'Left on this bill')).toContainText('Nothing');
  await expect(
    button(app, 'Payment · Ref 447102, 10 Apr, chosen, ₹22,500'),
  ).toBeVisible();
});

test('bills: a bill marked disputed is not called late', async ({
  device,
  app,
}) => {
  await loadBook(device, ledgerBook('Asha', BILLS));
  await row(app, 'Asha').click();
  await button(app, /21 days late/).click();
  await expect(detail(app, 'Left on this bill')).toContainText('21 days late');

  await app.getByRole('switch', { name: 'Disputed' }).click();

  await expect(detail(app, 'Left on this bill')).toContainText(
    '₹18,400, disputed',
  );
});

test('bills: a supplier’s repeated bill number gets a warning', async ({
  device,
  app,
}) => {
  await loadBook(device, { ...ledgerBook('Mill', BILLS), parties: [SUPPLIER] });
  await choose(app, 'Suppliers');
  await button(app, 'New entry for Mill').click();
  await typeOnKeypad(app, '5');

  await field(app, 'Bill no.').fill('a 1101');

  await expect(
    text(app, 'Bill A-1101 is already in this ledger: ₹18,400'),
  ).toBeVisible();
});

test('bills: moving a customer’s payment to a supplier warns that the money reverses', async ({
  device,
  app,
}) => {
  const file = ledgerBook('Asha', [
    { kind: 'payment', amountMinor: 50_000, note: 'Token' },
  ]);
  await loadBook(device, {
    ...file,
    parties: [...file.parties!, { ...SUPPLIER, id: 'mill' }],
  });
  await row(app, 'Asha').click();
  await row(app, 'Token').click();
  await button(app, 'Edit').click();
  await button(app, 'Customer: Asha').click();
  await row(app, 'Mill').click();
  await button(app, 'Supplier: Mill').waitFor();

  await button(app, 'Save ₹500').click();

  await expect(
    text(app, '₹500 will go out of Cash instead of coming in'),
  ).toBeVisible();
  await button(app, 'Move anyway').click();
  await button(app, 'Open the ledger').click();
  await expect(headline(app)).toHaveText('Advance₹500');
});

test('bills: rent paid before the drawer’s opening balance asks, and Yes leaves the drawer as it was', async ({
  device,
  app,
}) => {
  await onboard(device, { openingCash: '5000' });
  await openTab(app, 'Cashbook');
  await button(app, 'Cash out').click();
  await typeOnKeypad(app, '4000');
  await choose(app, 'Rent');
  await row(app, 'Date').click();
  await button(app, 'Yesterday').click();
  await button(app, 'Save ₹4,000').click();

  await button(app, 'Yes, keep today’s balance').click();

  await button(app, 'Done').click();
  await expect(headline(app)).toHaveText('Cash in hand₹5,000');
});
