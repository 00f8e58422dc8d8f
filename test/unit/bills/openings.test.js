import * as db from '../../../src/database';
import { addDays, monthPeriod } from '../../../src/domain/calendar/days';
import { TODAY } from '../support/books';
import { createPayment, createSale, openBillShop } from './support';

let shop;
beforeEach(async () => {
  shop = await openBillShop();
  await shop.add(createSale(300, { id: 'opening', reason: 'opening' }));
});

test('an opening balance comes before a payment dated yesterday', async () => {
  await shop.add(
    createPayment(100, { id: 'payment', date: addDays(TODAY, -1) }),
  );

  expect((await shop.getLedger()).map(line => line.balanceMinor)).toEqual([
    300, 200,
  ]);
  expect(await shop.read(db.balanceAfterMinor, 'payment')).toBe(200);
});

test('opening balances are covered first, in order of creation', async () => {
  await shop.add(createSale(50, { id: 'sale', date: '2026-01-01' }));
  await shop.add(
    createSale(200, { id: 'later', reason: 'opening', date: '2026-06-01' }),
  );

  await shop.add(createPayment(320));

  expect(await shop.getOpenBills()).toEqual({ later: 180, sale: 50 });
});

test("an opening balance counts from the first other entry's date, and the next month opens where that one closed", async () => {
  await shop.add(createSale(40, { date: '2026-12-20' }));
  const readMonth = month =>
    shop.read(db.ledgerTotals, 'ram', monthPeriod(month));

  expect([
    await readMonth('2026-11'),
    await readMonth('2026-12'),
    await readMonth('2027-01'),
  ]).toMatchObject([
    { entries: 0, closingMinor: 0 },
    {
      entries: 2,
      openingMinor: 0,
      openingAddedMinor: 300,
      creditMinor: 40,
      closingMinor: 340,
    },
    { entries: 0, openingMinor: 340, openingAddedMinor: 0, closingMinor: 340 },
  ]);
});

test('a period lists only the opening balances that fall inside it', async () => {
  await shop.write(db.saveEntry, { id: 'opening', date: '2026-11-05' });
  await shop.add(
    createPayment(20, { id: 'advance', reason: 'opening', date: '2026-12-05' }),
  );

  expect(await shop.getLedger(monthPeriod('2026-12'))).toMatchObject([
    { entry: { id: 'advance' }, balanceMinor: 280 },
  ]);
});

test('an edit may give an opening balance a past due date', async () => {
  const entry = await shop.write(db.saveEntry, {
    id: 'opening',
    dueDate: '2026-11-30',
  });

  expect(entry).toMatchObject({ date: '2026-11-30', dueDate: '2026-11-30' });
});
