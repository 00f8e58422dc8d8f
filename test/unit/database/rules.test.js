import * as db from '../../../src/database';
import {
  followUp,
  nextDue,
  overdueMinor,
} from '../../../src/domain/ledger/bills';
import { addDays, ALL_TIME, DAY_MS } from '../../../src/domain/calendar/days';
import { entryOf, openShop, refusedFor, TODAY } from '../support/books';

const gave = (amountMinor, more) => ({
  kind: 'credit',
  partyId: 'ram',
  amountMinor,
  ...more,
});
const got = (amountMinor, more) => ({
  kind: 'payment',
  partyId: 'ram',
  amountMinor,
  ...more,
});
const ram = tx => db.getPartySummary(tx, 'ram');
const cashInHand = tx => db.accountsBalanceMinor(tx, 'cash');
const balances = async tx =>
  (await db.ledgerPage(tx, 'ram', { period: ALL_TIME })).lines.map(
    line => line.balanceMinor,
  );
const binned = async tx =>
  (await db.binPage(tx)).lines.map(line => line.record.id);

describe('bills', () => {
  test('a paid bill is not overdue again at the next sale', async () => {
    const { book, add } = await openShop({ today: '2027-03-02' });
    await add(gave(500, { date: '2027-01-01', dueDate: '2027-01-10' }));
    await add(got(500, { date: '2027-01-09' }));
    await add(gave(200, { date: '2027-03-01', dueDate: '2027-03-31' }));
    const party = await book.read(ram);
    expect([overdueMinor(party, '2027-03-02'), nextDue(party)]).toEqual([
      0,
      '2027-03-31',
    ]);
  });

  test('a debt with no due date needs a follow-up after 30 days without a payment', async () => {
    const { book, add } = await openShop();
    await add(gave(900, { date: '2026-10-01' }));
    await add(got(100, { date: addDays(TODAY, -29) }));
    await add(got(100, { reason: 'return' }));
    const party = await book.read(ram);
    expect(followUp(party, TODAY)).toBeUndefined();
    expect(followUp(party, addDays(TODAY, 1))).toEqual({
      why: 'quiet',
      amountMinor: 700,
    });
  });
});

describe('entries', () => {
  test('editing a note moves no row, even with the clock set back, and keeps the earlier version', async () => {
    const { book, add, clock } = await openShop();
    clock.nowMs += 9000;
    await add(gave(500, { id: 'first' }));
    clock.nowMs -= 5000;
    await add(got(200));
    await add(gave(100));
    await add(gave(500, { id: 'first', note: 'Milk' }));
    expect(await book.read(balances)).toEqual([400, 300, 500]);
    expect(
      await book.read(tx => db.earlierVersions(tx, 'first')),
    ).toMatchObject([{ note: '' }]);
  });

  test('only the id makes a duplicate', async () => {
    const { book, add } = await openShop();
    await Promise.all([
      add(gave(50, { id: 'a' })),
      add(gave(50, { id: 'a' })),
      add(gave(50, { id: 'b' })),
    ]);
    expect(await book.read(balances)).toEqual([100, 50]);
    expect(await book.read(tx => db.earlierVersions(tx, 'a'))).toEqual([]);
  });

  test('a loan that comes back leaves the balance and the drawer as they were', async () => {
    const { book, add } = await openShop();
    await add(gave(2000, { reason: 'loan' }));
    expect(await book.read(cashInHand)).toBe(-2000);
    await add(got(2000));
    expect([
      (await book.read(ram)).balanceMinor,
      await book.read(cashInHand),
    ]).toEqual([0, 0]);
  });

  test('UPI is not in the drawer, and a transfer is not spending', async () => {
    const { book, add } = await openShop();
    await add({ kind: 'cash_in', accountId: 'upi', amountMinor: 300 });
    await add({ kind: 'transfer', toAccountId: 'bank', amountMinor: 20_000 });
    expect(await book.read(tx => db.cashSummary(tx, 'cash', ALL_TIME))).toEqual(
      {
        openingMinor: 0,
        addedMinor: 0,
        inMinor: 0,
        outMinor: 20_000,
        closingMinor: -20_000,
        sources: [],
        spending: [],
      },
    );
  });

  test('cash out with a category is an expense', async () => {
    const { add } = await openShop();
    expect(
      await add({ kind: 'cash_out', categoryId: 'rent', amountMinor: 5 }),
    ).toMatchObject({ kind: 'expense' });
  });

  test('a pair is saved whole or not at all', async () => {
    const { book } = await openShop();
    const pair = book.write(async tx => {
      await db.saveEntry(tx, entryOf(gave(500)));
      await db.saveEntry(tx, entryOf(got(0)));
    });
    await expect(pair).rejects.toEqual(
      refusedFor({ amountMinor: 'amountNotPositive' }),
    );
    expect(await book.read(balances)).toEqual([]);
  });

  test.each([
    [gave(5, { dueDate: '2027-01-06' }), { dueDate: 'dueBeforeDate' }],
    [gave(5, { date: '2027-01-08' }), { date: 'dateInFuture' }],
    [gave(5, { date: '2026-02-30' }), { date: 'dateInvalid' }],
    [gave(5, { note: 'x'.repeat(201) }), { note: 'noteTooLong' }],
    [gave(10_000_000_000), { amountMinor: 'amountTooLarge' }],
    [gave(1.5), { amountMinor: 'amountNotNumber' }],
    [gave(5, { partyId: 'nobody' }), { partyId: 'partyNeeded' }],
    [gave(5, { reason: 'discount' }), { reason: 'invalid' }],
    [got(5, { dueDate: TODAY }), { dueDate: 'invalid' }],
    [got(5, { accountId: 'nowhere' }), { accountId: 'accountNeeded' }],
    [{ kind: 'expense', amountMinor: 5 }, { categoryId: 'categoryNeeded' }],
    [
      { kind: 'transfer', amountMinor: 5, toAccountId: 'cash' },
      { toAccountId: 'sameAccount' },
    ],
  ])('%j is refused', async (entry, problems) => {
    const { add, storage } = await openShop();
    const before = new Map(storage.values);
    await expect(add(entry)).rejects.toEqual(refusedFor(problems));
    expect(storage.values).toEqual(before);
  });
});

describe('the bin', () => {
  test('a restored party brings back just the entries that went with it', async () => {
    const { book, add } = await openShop();
    await add(gave(500, { id: 'alone' }));
    await add(got(200));
    await book.write(tx => db.moveToBin(tx, 'entries', 'alone'));
    expect(
      await book.read(tx => db.partyDeletionEffect(tx, 'ram')),
    ).toMatchObject({
      entries: 1,
      accountChanges: [{ changeMinor: -200 }],
    });
    await book.write(tx => db.moveToBin(tx, 'parties', 'ram'));
    expect(await book.read(cashInHand)).toBe(0);
    await book.write(tx => db.restoreFromBin(tx, 'parties', 'ram'));
    expect([
      await book.read(balances),
      await book.read(binned),
      await book.read(cashInHand),
    ]).toEqual([[-200], ['alone'], 200]);
  });

  describe('an entry that was deleted 30 days ago', () => {
    let book, clock;
    beforeEach(async () => {
      const shop = await openShop();
      ({ book, clock } = shop);
      await shop.add(gave(500, { id: 'old' }));
      await book.write(tx => db.moveToBin(tx, 'entries', 'old'));
      for (let day = 1; day < 30; day++) {
        clock.nowMs += DAY_MS;
        await book.write(db.advanceBinClock);
      }
      clock.nowMs += DAY_MS;
    });

    test('leaves the bin at that millisecond', async () => {
      clock.nowMs -= 1;
      expect(await book.read(binned)).toEqual(['old']);
      clock.nowMs += 1;
      expect(await book.read(binned)).toEqual([]);
    });

    test('cannot be restored', async () => {
      await expect(
        book.write(tx => db.restoreFromBin(tx, 'entries', 'old')),
      ).rejects.toEqual(refusedFor({ record: 'leftBin' }));
    });

    test('keeps its record', async () => {
      expect(
        await book.read(tx => db.getRecord(tx, 'entries', 'old')),
      ).toMatchObject({ amountMinor: 500 });
    });
  });
});

describe('parties, accounts and the currency', () => {
  test('an entry fixes the type of its party and the currency', async () => {
    const { book, add } = await openShop();
    const retype = type =>
      book.write(tx => db.saveParty(tx, { id: 'ram', name: 'Ramesh', type }));
    const convert = currency =>
      book.write(tx =>
        db.saveBusiness(tx, { name: 'Shop', ownerName: 'Owner', currency }),
      );
    await Promise.all([retype('supplier'), convert('JPY')]);
    await add(gave(5));
    await expect(retype('customer')).rejects.toEqual(
      refusedFor({ type: 'partyTypeFixed' }),
    );
    await expect(convert('INR')).rejects.toEqual(
      refusedFor({ currency: 'currencyFixed' }),
    );
  });

  test('a name and a phone are tidied, or refused with their cause', async () => {
    const { book } = await openShop();
    const save = fields =>
      book.write(tx =>
        db.saveParty(tx, { id: 'new', type: 'customer', ...fields }),
      );
    expect(
      await save({
        name: ' Sharma \u00a0& Sons\n',
        phone: '\u202a+९१ 98765‑43210\u202c',
      }),
    ).toMatchObject({ name: 'Sharma & Sons', phone: '+91 98765-43210' });
    await expect(save({ name: ' \u200b ', phone: 'call me' })).rejects.toEqual(
      refusedFor({ name: 'nameEmpty', phone: 'phoneInvalid' }),
    );
    await expect(save({ name: 'x'.repeat(61), phone: '' })).rejects.toEqual(
      refusedFor({ name: 'nameTooLong' }),
    );
  });

  test('an account in use is archived, not deleted, and then takes edits but no new entries', async () => {
    const { book, add } = await openShop();
    await add(got(5, { id: 'old', accountId: 'bank' }));
    await expect(
      book.write(tx => db.moveToBin(tx, 'accounts', 'bank')),
    ).rejects.toEqual(refusedFor({ record: 'inUse' }));
    await book.write(tx =>
      db.saveAccount(
        tx,
        { id: 'bank', name: 'Bank', kind: 'bank', archived: true },
        'free',
      ),
    );
    await add(got(6, { id: 'old', accountId: 'bank' }));
    await expect(add(got(5, { accountId: 'bank' }))).rejects.toEqual(
      refusedFor({ accountId: 'accountArchived' }),
    );
  });

  test('over the free limit accounts stay usable, but none is added, un-archived or restored', async () => {
    const { book } = await openShop();
    const save = fields =>
      book.write(tx =>
        db.saveAccount(
          tx,
          { name: 'Renamed', kind: 'bank', ...fields },
          'free',
        ),
      );
    const overLimit = refusedFor({ record: 'accountLimit' });
    await save({ id: 'bank' });
    await save({ id: 'bank', archived: true });
    await book.write(tx => db.moveToBin(tx, 'accounts', 'upi'));
    await expect(save({ id: 'bank', archived: false })).rejects.toEqual(
      overLimit,
    );
    await expect(save({ id: 'third', name: 'Third' })).rejects.toEqual(
      overLimit,
    );
    await expect(
      book.write(tx => db.restoreFromBin(tx, 'accounts', 'upi', 'free')),
    ).rejects.toEqual(overLimit);
  });
});
