import { MeteredStorage } from '../../../dev/bench/meteredStorage';
import {
  Book,
  checkBook,
  getDaySummary,
  getTradingTotals,
  listFutureEntryIds,
  listRecentEntries,
  moveToBin,
  restoreFromBin,
  runJob,
  saveEntry,
  sumDaybook,
} from '../../../src/database';
import { countCashLines } from '../../../src/database/queries/cashCount';
import { ALL_TIME, DAY_MS } from '../../../src/domain/calendar/days';
import { openShop, saveAll, TODAY } from '../support/books';

const SALE_COUNT = 100;

/** A counter sale of ₹1, followed by SALE_COUNT sales of ₹5 to `ram` with ₹2 paid now. */
async function openShopWithSales() {
  const shop = await openShop();
  await saveAll(shop.book, [
    { id: 'counter', kind: 'cash_in', amountMinor: 100 },
    ...Array.from({ length: SALE_COUNT }, (_, index) => ({
      id: `sale${index}`,
      kind: 'credit',
      partyId: 'ram',
      amountMinor: 500,
      paidNowMinor: 200,
    })),
  ]);
  return shop;
}

const deleteParty = book => book.write(tx => moveToBin(tx, 'parties', 'ram'));

describe.each([
  {
    name: "the day book's entry count",
    read: async ({ book }) =>
      (await sumDaybook(book, { period: ALL_TIME })).period.entryCount,
    whileDeleted: 1,
  },
  {
    name: "the cashbook's line count",
    read: ({ book }) =>
      book.read(tx =>
        countCashLines(tx, { scope: 'cash', period: ALL_TIME }, () => true),
      ),
    whileDeleted: { count: 1 },
  },
  {
    name: "the day's credit",
    read: async ({ book }) =>
      (await book.read(tx => getDaySummary(tx, 'cash', TODAY))).credit,
    whileDeleted: { givenMinor: 0, collectedMinor: 0 },
  },
  {
    name: "the month's result",
    read: async ({ book }) =>
      (await book.read(tx => getTradingTotals(tx, { from: TODAY, to: TODAY })))
        .resultMinor,
    whileDeleted: 100,
  },
  {
    name: 'the list of recent entries',
    read: async ({ book }) =>
      (await book.read(listRecentEntries)).map(({ id }) => id),
    whileDeleted: ['counter'],
  },
  {
    name: 'the list of future entries',
    async read({ storage, clock }) {
      const book = await Book.open(storage, {
        nowMs: () => clock.nowMs - DAY_MS,
      });
      return book.read(tx => listFutureEntryIds(tx, 5));
    },
    whileDeleted: ['counter'],
  },
])('$name', ({ read, whileDeleted }) => {
  test("leaves out a deleted party's entries", async () => {
    const shop = await openShopWithSales();

    await deleteParty(shop.book);

    expect(await read(shop)).toEqual(whileDeleted);
  });

  test('is as before once the party is restored', async () => {
    const shop = await openShopWithSales();
    const expected = await read(shop);
    await deleteParty(shop.book);

    await shop.book.write(tx => restoreFromBin(tx, 'parties', 'ram'));

    expect(await read(shop)).toEqual(expected);
  });
});

test('deleting a party reads none of its entries, and rewrites no list of entries', async () => {
  const storage = new MeteredStorage(
    (await openShopWithSales()).storage.values,
  );

  await deleteParty(await Book.open(storage));

  const keys = [...storage.reads, ...storage.writes].flatMap(Object.keys);
  expect(keys.filter(key => /entries|cashbook|daybook/.test(key))).toEqual([]);
});

test("a job that edits a party's entries and then deletes the party leaves the right figures", async () => {
  const { book } = await openShopWithSales();

  await runJob(book, { itemCount: 1 }, (tx, job) =>
    job.forEach('parties', [{ id: 'ram' }], async ({ id }) => {
      await saveEntry(tx, { id: 'sale0', amountMinor: 900 });
      await saveEntry(tx, { id: 'sale1', partyId: 'mill' });
      await moveToBin(tx, 'parties', id);
    }),
  );

  expect((await checkBook(book)).wasRepaired).toBe(false);
});
