import * as db from '../../../src/database';
import { fillTemplate } from '../../../src/domain/messages/templates';
import { i18n } from '../../../src/i18n';
import { getReminderValues } from '../../../src/i18n/reminderMessage';
import { readReceipt } from '../../../src/screens/receipt/readReceipt';
import {
  formatReceiptHeading,
  listReceiptDetails,
} from '../../../src/screens/receipt/receiptWords';
import { TODAY } from '../support/books';
import { allocate, createPayment, createSale, openBillShop } from './support';

const t = i18n.getFixedT('en');
const LATE = { date: '2026-12-20', dueDate: '2026-12-31' };

let shop;
beforeEach(async () => {
  shop = await openBillShop();
});

async function readReceiptLines(entryId) {
  const receipt = await shop.read(readReceipt, entryId);
  const catalog = await shop.read(db.getCatalog);
  return [
    formatReceiptHeading(t, receipt, catalog),
    ...listReceiptDetails(t, receipt, catalog).map(
      ({ label, value }) => `${label}: ${value}`,
    ),
  ];
}

async function readReminder() {
  const values = getReminderValues(t, {
    party: await shop.read(db.getPartySummary, 'ram'),
    openBills: (await shop.read(db.openBillsPage, 'ram')).lines,
    business: await shop.read(db.getBusiness),
    today: TODAY,
  });
  return fillTemplate(t('messages.templates.gentle'), values);
}

test("a sale's receipt has its number, what was paid, and one balance", async () => {
  await shop.add(createSale(7500));
  await shop.add(
    createSale(50_000, {
      id: 'sale',
      paidNowMinor: 20_000,
      billNumber: '1102',
    }),
  );

  expect(await readReceiptLines('sale')).toEqual([
    'Your purchase',
    'Bill no.: 1102',
    'Date: 7 Jan 2027',
    'Paid: ₹200',
    'Payment account: Cash',
    'Balance: ₹375 to pay',
  ]);
});

test("a payment's receipt has its bill, discount and reference", async () => {
  await shop.add(createSale(50_000, { id: 'sale', billNumber: '1102' }));
  await shop.add(
    createPayment(48_000, {
      id: 'payment',
      discountMinor: 2000,
      reference: '447',
      ...allocate({ sale: 50_000 }),
    }),
  );

  expect(await readReceiptLines('payment')).toEqual([
    'Your payment, for bill 1102',
    'Date: 7 Jan 2027',
    'Discount: ₹20',
    'Payment account: Cash',
    'Reference: 447',
    'Balance: Nothing due',
  ]);
});

test('a reminder names the numbered bills, and its lines add up to the balance', async () => {
  await shop.add(createSale(92_000, { ...LATE, billNumber: '1102' }));
  await shop.add(createSale(8000));

  expect(await readReminder()).toContain(
    '• Bill 1102 of 20 Dec 2026: ₹920, 7 days late\n• Other bills: ₹80',
  );
});

test('a reminder counts a disputed bill without calling it late', async () => {
  await shop.add(
    createSale(92_000, { ...LATE, billNumber: '1102', disputed: true }),
  );

  const message = await readReminder();

  expect(message).toContain('your balance is ₹920');
  expect(message).not.toMatch(/late|overdue/);
});
