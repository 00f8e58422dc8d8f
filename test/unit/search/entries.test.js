import { MeteredStorage } from '../../../dev/bench/meteredStorage';
import {
  Book,
  getCatalog,
  getDaybookPage,
  listParties,
  moveToBin,
  saveEditedEntry,
  saveEntry,
  saveParty,
} from '../../../src/database';
import { addDays, ALL_TIME } from '../../../src/domain/calendar/days';
import { parseEntrySearch } from '../../../src/domain/search/entrySearch';
import { loadPhoneticEncoder } from '../../../src/domain/search/phonetics';
import { i18n } from '../../../src/i18n';
import { createRowLabels } from '../../../src/i18n/rowLabels';
import { allocate, createPayment, createSale } from '../bills/support';
import { allLines, openShop, saveAll, TODAY } from '../support/books';

async function findIds(book, typed, { skipsNameOnlyMatches, ...listing } = {}) {
  const encode = await loadPhoneticEncoder();
  const parsed = await book.read(async tx =>
    parseEntrySearch(typed, {
      format: { currency: 'INR', decimalSign: '.' },
      parties: await listParties(tx),
      labels: createRowLabels(i18n.t, await getCatalog(tx)),
      encode,
    }),
  );
  if (!parsed) return undefined;
  const search = { ...parsed, skipsNameOnlyMatches };
  const lines = await allLines(book, (tx, request) =>
    getDaybookPage(
      tx,
      { period: ALL_TIME, oldestFirst: true, search, ...listing },
      request,
    ),
  );
  return lines.map(line => line.entry.id);
}

describe('in a small book', () => {
  let book;
  beforeAll(async () => {
    ({ book } = await openShop());
    await book.write(tx =>
      saveParty(tx, { id: 'tailor', type: 'customer', name: 'लक्ष्मी टेलर्स' }),
    );
    await saveAll(book, [
      {
        id: 'milk',
        kind: 'credit',
        partyId: 'ram',
        amountMinor: 50_000,
        note: 'Milk, sugar',
      },
      {
        id: 'dues',
        kind: 'payment',
        partyId: 'tailor',
        accountId: 'upi',
        amountMinor: 50_050,
      },
      {
        id: 'rent',
        kind: 'expense',
        categoryId: 'rent',
        amountMinor: 12_500_000,
        note: 'दुकान का किराया',
      },
      {
        id: 'flour',
        kind: 'credit',
        partyId: 'mill',
        amountMinor: 5000,
        note: 'Café INV-4471',
      },
      {
        id: 'deposit',
        kind: 'transfer',
        toAccountId: 'bank',
        amountMinor: 900,
      },
    ]);
  });

  test.each([
    ['SUGAR', ['milk']],
    ['sugar,milk', ['milk']],
    ['cafe', ['flour']],
    ['किराया', ['rent']],
    ['4471', ['flour']],
    ['inv4471', ['flour']],
    ['50', ['flour']],
    ['500', ['milk', 'dues']],
    ['५००', ['milk', 'dues']],
    ['Rs. 500', ['milk', 'dues']],
    ['500.50', ['dues']],
    ['₹1,25,000', ['rent']],
    ['laxmi', ['dues']],
    ['500 ramesh', ['milk']],
    ['ramesh 50', []],
    ['upi', ['dues']],
    ['bank', ['deposit']],
    ['cash', ['rent', 'deposit']],
    ['Transfer', ['deposit']],
    ['rent', ['rent']],
    ['purchase', ['flour']],
    ['.*', []],
  ])('a search for %j finds %j', async (typed, expected) => {
    expect(await findIds(book, typed)).toEqual(expected);
  });

  test.each(['', '  ', '.', '\u200b'])('%j is no search yet', async typed => {
    expect(await findIds(book, typed)).toBeUndefined();
  });

  test("a ledger's search finds only that party's entries", async () => {
    expect(await findIds(book, '500', { partyId: 'ram' })).toEqual(['milk']);
  });

  test("the cashbook's search finds only entries that moved money", async () => {
    expect(await findIds(book, '500', { scope: 'all' })).toEqual(['dues']);
  });

  test("Home's search needs more than a party's name to list an entry", async () => {
    const options = { skipsNameOnlyMatches: true };
    expect(await findIds(book, 'ramesh', options)).toEqual([]);
    expect(await findIds(book, 'ramesh milk', options)).toEqual(['milk']);
  });
});

describe('a bill with Paid now, and a payment with a discount', () => {
  let book;
  beforeAll(async () => {
    ({ book } = await openShop());
    const common = { partyId: 'ram', amountMinor: 50_000 };
    await saveAll(book, [
      {
        ...common,
        id: 'bill',
        kind: 'credit',
        billNumber: 'A/1102',
        paidNowMinor: 20_000,
        accountId: 'upi',
      },
      {
        ...common,
        id: 'cheque',
        kind: 'payment',
        reference: '447766',
        discountMinor: 3000,
      },
    ]);
  });

  test.each([
    ['1102', 'bill'],
    ['Bill a/1102', 'bill'],
    ['200', 'bill'],
    ['upi', 'bill'],
    ['Ref 447766', 'cheque'],
    ['discount 30', 'cheque'],
  ])('a search for %j finds the %s', async (typed, expectedId) => {
    expect(await findIds(book, typed)).toEqual([expectedId]);
  });
});

describe('a disputed bill, and a later payment for it', () => {
  const inLedger = { partyId: 'ram' };
  let book, bill, payment;
  beforeEach(async () => {
    const shop = await openShop();
    ({ book } = shop);
    bill = await shop.add(
      createSale(50_000, {
        date: addDays(TODAY, -60),
        billNumber: 'A-1102',
        disputed: true,
      }),
    );
    payment = await shop.add(
      createPayment(20_000, allocate({ [bill.id]: 20_000 })),
    );
    await shop.add(createPayment(100));
  });

  test.each(['1102', 'for bill A-1102'])(
    '%j finds both in the ledger',
    async typed => {
      expect(await findIds(book, typed, inLedger)).toEqual([
        bill.id,
        payment.id,
      ]);
    },
  );

  test("the payment is found by the bill's new number only", async () => {
    await book.write(tx => saveEntry(tx, { ...bill, billNumber: '77' }));

    expect(await findIds(book, '1102', inLedger)).toEqual([]);
    expect(await findIds(book, '77', inLedger)).toEqual([bill.id, payment.id]);
  });

  test("the payment's line names its bill", async () => {
    const { lines } = await book.read(tx =>
      getDaybookPage(tx, { period: ALL_TIME, ...inLedger }),
    );

    expect(
      lines.find(line => line.entry.id === payment.id).allocatedBills,
    ).toMatchObject([{ billNumber: 'A-1102' }]);
  });

  test('"disputed" finds the bill', async () => {
    expect(await findIds(book, 'disputed')).toEqual([bill.id]);
  });

  test('"edited" finds the entry that was edited', async () => {
    await book.write(tx =>
      saveEditedEntry(tx, bill, { ...bill, amountMinor: 60_000 }),
    );

    expect(await findIds(book, 'edited')).toEqual([bill.id]);
  });
});

const cashIn = fields => ({ kind: 'cash_in', amountMinor: 100, ...fields });

test('an edited entry is found by its new note only', async () => {
  const { book, add } = await openShop();
  const entry = await add(cashIn({ note: 'Tea' }));

  await book.write(tx => saveEntry(tx, { ...entry, note: 'Coffee' }));

  expect(await findIds(book, 'tea')).toEqual([]);
  expect(await findIds(book, 'coffee')).toEqual([entry.id]);
});

test("a deleted party's entries are not found", async () => {
  const { book, add } = await openShop();
  await add({ kind: 'credit', partyId: 'ram', amountMinor: 100, note: 'Tea' });

  await book.write(tx => moveToBin(tx, 'parties', 'ram'));

  expect(await findIds(book, 'tea')).toEqual([]);
});

test('an entry is found on a day with more words than a digest holds', async () => {
  const { book } = await openShop();
  await saveAll(
    book,
    Array.from({ length: 700 }, (_, index) =>
      cashIn({ id: `entry${index}`, note: `voucher${index}x` }),
    ),
  );

  expect(await findIds(book, 'voucher650x')).toEqual(['entry650']);
});

test('an entry is found on a day with more amounts than a digest holds', async () => {
  const { book } = await openShop();
  await saveAll(
    book,
    Array.from({ length: 1400 }, (_, index) =>
      cashIn({ id: `entry${index}`, amountMinor: (100_000 + index) * 100 }),
    ),
  );

  expect(await findIds(book, '101350')).toEqual(['entry1350']);
});

describe('in a book of three years', () => {
  const entries = Array.from({ length: 1100 }, (_, index) =>
    cashIn({
      id: `entry${index}`,
      date: addDays(TODAY, index - 1100),
      note: index % 7 === 3 ? 'Milk' : 'Tea',
    }),
  );
  const expected = entries
    .filter(entry => entry.note === 'Tea')
    .map(entry => entry.id);
  let shop;
  beforeAll(async () => {
    shop = await openShop();
    await saveAll(shop.book, entries);
  });

  test('each match is found once, oldest first', async () => {
    expect(await findIds(shop.book, 'tea')).toEqual(expected);
  });

  test('each match is found once, newest first', async () => {
    expect(await findIds(shop.book, 'tea', { oldestFirst: false })).toEqual(
      [...expected].reverse(),
    );
  });

  test('a search with no match reads no entry and no page of the day book', async () => {
    const storage = new MeteredStorage(shop.storage.values);

    await findIds(await Book.open(storage), 'coffee');

    expect(
      storage.reads
        .flatMap(Object.keys)
        .filter(key => /entries|daybook/.test(key)),
    ).toEqual([]);
  });

  test("a search with no match reads no day's digest", async () => {
    const storage = new MeteredStorage(shop.storage.values);

    await findIds(await Book.open(storage), 'coffee');

    expect(
      storage.reads
        .flatMap(Object.keys)
        .filter(key => /digest\/\d{4}-\d\d-\d\d/.test(key)),
    ).toEqual([]);
  });
});
