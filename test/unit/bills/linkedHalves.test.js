import * as db from '../../../src/database';
import { overdueMinor } from '../../../src/domain/ledger/bills';
import { convertEntryAmounts } from '../../../src/domain/records';
import { refusedFor, TODAY } from '../support/books';
import { allocate, createPayment, createSale, openBillShop } from './support';

let shop;
beforeEach(async () => {
  shop = await openBillShop();
});

describe('a sale of 500 with 200 paid now, to a customer who owes 75', () => {
  beforeEach(async () => {
    await shop.add(createSale(75));
    await shop.add(createSale(500, { id: 'sale', paidNowMinor: 200 }));
  });

  test('adds 300 to the balance and 200 to the cash', async () => {
    expect([await shop.getBalance(), await shop.getCash()]).toEqual([375, 200]);
  });

  test('moves to another customer with both halves', async () => {
    await shop.write(db.saveEntry, { id: 'sale', partyId: 'sita' });

    expect([
      await shop.getBalance('ram'),
      await shop.getBalance('sita'),
    ]).toEqual([75, 300]);
  });

  test('goes to the bin with both halves', async () => {
    await shop.write(db.moveToBin, 'entries', 'sale');

    expect([await shop.getBalance(), await shop.getCash()]).toEqual([75, 0]);
  });

  test('takes its payment to a new date', async () => {
    const date = '2026-12-01';

    await shop.write(db.saveEntry, { id: 'sale', date });

    expect(
      await shop.read(db.cashSummary, 'cash', { from: date, to: date }),
    ).toMatchObject({
      sources: [{ flow: 'customerPayments', amountMinor: 200 }],
    });
  });

  test('loses its payment through an edit', async () => {
    await shop.write(db.saveEntry, { id: 'sale', paidNowMinor: undefined });

    expect([await shop.getBalance(), await shop.getCash()]).toEqual([575, 0]);
  });
});

test('deleting a payment deletes its discount', async () => {
  await shop.add(createSale(500));
  await shop.add(createPayment(480, { id: 'payment', discountMinor: 20 }));

  await shop.write(db.moveToBin, 'entries', 'payment');

  expect(await shop.getBalance()).toBe(500);
});

test('a sale that is paid now in full leaves an old bill overdue', async () => {
  await shop.add(
    createSale(1300, { date: '2026-12-01', dueDate: '2026-12-10' }),
  );

  await shop.add(createSale(1300, { paidNowMinor: 1300 }));

  expect(overdueMinor(await shop.read(db.getPartySummary, 'ram'), TODAY)).toBe(
    1300,
  );
});

test('what is paid now beyond the sale covers the oldest bill', async () => {
  await shop.add(createSale(300, { id: 'old' }));

  await shop.add(createSale(500, { paidNowMinor: 600 }));

  expect(await shop.getOpenBills()).toEqual({ old: 200 });
});

test("a ledger's totals keep returns and discounts apart from money", async () => {
  await shop.add(createSale(1000, { paidNowMinor: 200 }));
  await shop.add(createPayment(300, { discountMinor: 20 }));
  await shop.add(createPayment(50, { reason: 'return' }));

  expect((await shop.read(db.ledgerFigures, 'ram')).totals).toMatchObject({
    creditMinor: 1000,
    paidMinor: 500,
    adjustedMinor: 70,
    closingMinor: 430,
  });
});

test('deleting a customer who paid by UPI would lower that account alone', async () => {
  await shop.add(createSale(8000, { paidNowMinor: 1000, accountId: 'upi' }));
  await shop.add(createPayment(4000, { accountId: 'upi' }));

  expect(await shop.read(db.partyDeletionEffect, 'ram')).toMatchObject({
    accountChanges: [{ account: { id: 'upi' }, changeMinor: -5000 }],
  });
});

test.each([
  [
    createSale(5, { reason: 'loan', paidNowMinor: 1 }),
    { paidNowMinor: 'invalid' },
  ],
  [
    createPayment(5, { reason: 'return', discountMinor: 1 }),
    { discountMinor: 'invalid' },
  ],
  [
    createSale(5, { billNumber: '7'.repeat(41) }),
    { billNumber: 'referenceTooLong' },
  ],
  [
    createPayment(5, allocate({ bill: 6 })),
    { allocations: 'allocationsTooLarge' },
  ],
])('%j is refused', async (entry, problems) => {
  await expect(shop.add(entry)).rejects.toEqual(refusedFor(problems));
});

test('converted allocations never exceed the converted payment', () => {
  const payment = {
    amountMinor: 200,
    discountMinor: 100,
    ...allocate({ a: 150, b: 150 }),
  };

  expect(
    convertEntryAmounts(payment, amountMinor => Math.round(amountMinor / 100)),
  ).toEqual({
    amountMinor: 2,
    discountMinor: 1,
    ...allocate({ a: 2, b: 1 }),
  });
});
