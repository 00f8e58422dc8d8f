import * as db from '../../../src/database';
import { addDays } from '../../../src/domain/calendar/days';
import { getAgeing } from '../../../src/domain/ledger/ageing';
import { followUp, overdueMinor } from '../../../src/domain/ledger/bills';
import { saveAll, TODAY } from '../support/books';
import { allocate, createPayment, createSale, openBillShop } from './support';

let shop;
beforeEach(async () => {
  shop = await openBillShop();
});
// A repair would hide a fault in the indexes.
afterEach(() => expect(shop.damagedKeys).toEqual([]));

const FIRST = createSale(18_400, { id: 'first', date: '2026-12-01' });
const SECOND = createSale(22_500, { id: 'second', date: '2026-12-05' });
const PAYMENT = createPayment(22_500, {
  id: 'payment',
  ...allocate({ second: 22_500 }),
});

describe('a payment for the second of two bills', () => {
  beforeEach(async () => {
    for (const entry of [FIRST, SECOND, PAYMENT]) await shop.add(entry);
  });

  test('leaves the first open', async () => {
    expect(await shop.getOpenBills()).toEqual({ first: 18_400 });
  });

  test('is unallocated only while its bill is in the bin', async () => {
    await shop.write(db.moveToBin, 'entries', 'second');
    expect(await shop.getOpenBills()).toEqual({});

    await shop.write(db.restoreFromBin, 'entries', 'second');
    expect(await shop.getOpenBills()).toEqual({ first: 18_400 });
  });

  test('does not follow its bill to another party', async () => {
    await shop.write(db.saveEntry, { id: 'second', partyId: 'sita' });

    expect([
      await shop.getOpenBills('ram'),
      await shop.getOpenBills('sita'),
    ]).toEqual([{}, { second: 22_500 }]);
  });

  test('keeps its bill when its amount is lowered', async () => {
    await shop.write(db.saveEntry, { id: 'payment', amountMinor: 20_000 });

    expect(await shop.getOpenBills()).toEqual({ first: 18_400, second: 2500 });
  });

  test('can be edited as if it had not paid that bill', async () => {
    const { lines } = await shop.read(db.payableBillsPage, 'ram', 'payment');

    expect(lines.map(line => [line.entry.id, line.leftMinor])).toEqual([
      ['second', 22_500],
      ['first', 18_400],
    ]);
  });

  test('sends a later payment for the same bill to the oldest', async () => {
    await shop.add(
      createPayment(400, { id: 'later', ...allocate({ second: 400 }) }),
    );

    expect(await shop.read(db.getEntryCover, 'later')).toMatchObject({
      paidFor: [
        { entry: { id: 'first' }, amountMinor: 400, isAllocated: false },
      ],
    });
  });

  test('is what that bill shows as having paid it', async () => {
    expect(await shop.read(db.getEntryCover, 'second')).toMatchObject({
      leftMinor: 0,
      paidBy: [
        { entry: { id: 'payment' }, amountMinor: 22_500, isAllocated: true },
      ],
    });
  });
});

test('a payment may arrive before its bill', async () => {
  for (const entry of [PAYMENT, FIRST, SECOND]) await shop.add(entry);

  expect(await shop.getOpenBills()).toEqual({ first: 18_400 });
});

test('a job may change a bill and its payment together', async () => {
  await saveAll(shop.book, [PAYMENT, SECOND, FIRST]);

  await saveAll(shop.book, [
    { ...SECOND, amountMinor: 20_000 },
    { ...PAYMENT, date: '2026-11-01' },
  ]);

  expect(await shop.getOpenBills()).toEqual({ first: 15_900 });
});

describe('a disputed bill', () => {
  beforeEach(async () => {
    await shop.add(
      createSale(900, {
        id: 'bill',
        date: '2026-10-01',
        dueDate: '2026-10-10',
      }),
    );
    await shop.write(db.setBillsDisputed, ['bill'], true);
  });

  test('stays in the balance, and is not overdue', async () => {
    const party = await shop.read(db.getPartySummary, 'ram');

    expect([party.balanceMinor, overdueMinor(party, TODAY)]).toEqual([900, 0]);
  });

  test('needs no follow-up', async () => {
    expect(
      followUp(await shop.read(db.getPartySummary, 'ram'), TODAY),
    ).toBeUndefined();
  });

  test('is overdue again once the dispute ends', async () => {
    await shop.write(db.setBillsDisputed, ['bill'], false);

    expect(
      overdueMinor(await shop.read(db.getPartySummary, 'ram'), TODAY),
    ).toBe(900);
  });
});

describe('ageing', () => {
  const AGES = [0, 1, 30, 31, 60, 61, 90, 91];
  async function readAgeing(getDates) {
    await saveAll(
      shop.book,
      AGES.map((age, index) =>
        createSale(2 ** index, getDates(addDays(TODAY, -age))),
      ),
    );
    return getAgeing(await shop.read(db.listAgedParties, 'customer'), TODAY);
  }

  test('counts from the due date', async () => {
    expect(
      await readAgeing(dueDate => ({ date: '2026-01-01', dueDate })),
    ).toEqual({
      notDue: 1,
      upTo30: 6,
      upTo60: 24,
      upTo90: 96,
      over90: 128,
      disputed: 0,
    });
  });

  test('counts a bill with no due date from its own date', async () => {
    expect(await readAgeing(date => ({ date }))).toEqual({
      notDue: 0,
      upTo30: 7,
      upTo60: 24,
      upTo90: 96,
      over90: 128,
      disputed: 0,
    });
  });
});

describe("a supplier's bill number", () => {
  beforeEach(() =>
    shop.add(
      createSale(5, { id: 'bill', partyId: 'mill', billNumber: 'INV-107' }),
    ),
  );

  test.each(['INV-107', 'inv 107', 'INV१०७'])('is found as %s', async typed => {
    expect(await shop.read(db.findBillByNumber, 'mill', typed)).toMatchObject({
      id: 'bill',
    });
  });

  test('is not found for another party', async () => {
    expect(
      await shop.read(db.findBillByNumber, 'ram', 'INV-107'),
    ).toBeUndefined();
  });

  test('is no repeat of itself', async () => {
    expect(
      await shop.read(db.findBillByNumber, 'mill', 'INV-107', 'bill'),
    ).toBeUndefined();
  });
});
