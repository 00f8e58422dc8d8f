import { generateBook, SIZES } from '../../../dev/bench/generate';
import { bytesIn, MeteredStorage } from '../../../dev/bench/meteredStorage';
import { OPERATIONS } from '../../../dev/bench/operations';
import {
  Book,
  checkBook,
  getPartySummary,
  moveToBin,
  runJob,
  saveEntry,
  saveParty,
} from '../../../src/database';
import { addDays, dayAt } from '../../../src/domain/calendar/days';
import { newId } from '../../../src/domain/records/ids';
import { chunks } from '../../../src/utils/chunks';
import { entryOf, openShop, saveAll, TODAY } from '../support/books';

test('in a book of 20,000 entries, no screen reads and no save writes more than its budget', async () => {
  const today = dayAt(Date.now());
  const values = await generateBook(SIZES.medium, 1, today);
  const meter = async name => {
    const storage = new MeteredStorage(values);
    await OPERATIONS[name](await Book.open(storage), today);
    return storage;
  };

  expect(
    (await meter('home')).reads
      .flatMap(Object.keys)
      .filter(key => /entries|ledger|cashbook/.test(key)),
  ).toEqual([]);
  expect(bytesIn((await meter('ledger')).reads)).toBeLessThan(64_000);
  expect(bytesIn((await meter('month')).reads)).toBeLessThan(64_000);
  const { writes } = await meter('save');
  expect(writes).toHaveLength(1);
  expect(bytesIn(writes)).toBeLessThan(64_000);
});

test('paying off 20,000 open bills makes at most 20 calls to storage', async () => {
  const shop = await openShop();
  const bills = Array.from({ length: 20_000 }, (_, index) => {
    const date = addDays(TODAY, -(index % 1000));
    return {
      kind: 'credit',
      partyId: 'ram',
      amountMinor: 100,
      date,
      dueDate: date,
    };
  });
  await saveAll(shop.book, bills);
  const storage = new MeteredStorage(shop.storage.values);
  const book = await Book.open(storage);

  await book.write(tx =>
    saveEntry(
      tx,
      entryOf({ kind: 'payment', partyId: 'ram', amountMinor: 2_000_000 }),
    ),
  );

  expect(storage.reads.length + storage.writes.length).toBeLessThanOrEqual(20);
  expect(await book.read(tx => getPartySummary(tx, 'ram'))).toMatchObject({
    balanceMinor: 0,
    dues: { days: [] },
  });
});

test('after 10,000 parties were deleted, a save writes at most 64 KB', async () => {
  const shop = await openShop();
  const parties = Array.from({ length: 10_000 }, () => ({
    id: newId(),
    type: 'customer',
    name: 'Gone',
  }));
  await runJob(shop.book, { itemCount: parties.length }, (tx, job) =>
    job.forEach('parties', parties, async party => {
      await saveParty(tx, party);
      await moveToBin(tx, 'parties', party.id);
    }),
  );
  const storage = new MeteredStorage(shop.storage.values);
  const book = await Book.open(storage);

  await book.write(tx =>
    saveEntry(tx, entryOf({ kind: 'payment', partyId: 'ram', amountMinor: 1 })),
  );

  expect(bytesIn(storage.writes)).toBeLessThan(64_000);
});

const createBill = id => ({
  id,
  kind: 'credit',
  partyId: 'ram',
  amountMinor: 100_000,
});

const createPayment = ids => ({
  kind: 'payment',
  partyId: 'ram',
  amountMinor: 100_000 * ids.length,
  allocations: ids.map(billId => ({ billId, amountMinor: 100_000 })),
});

test('in a ledger of 2,000 chosen bills, a payment for 50 more writes at most 64 KB', async () => {
  const shop = await openShop();
  const billIds = Array.from({ length: 2050 }, () => newId());
  await saveAll(shop.book, [
    ...billIds.map(createBill),
    ...chunks(billIds.slice(0, 2000), 10).map(createPayment),
  ]);
  const storage = new MeteredStorage(shop.storage.values);
  const book = await Book.open(storage);

  await book.write(tx =>
    saveEntry(tx, entryOf(createPayment(billIds.slice(2000)))),
  );

  expect(bytesIn(storage.writes)).toBeLessThan(64_000);
});

describe('a payment for 50 bills that are scattered among 5,000 paid ones', () => {
  const BILL_INTERVAL = 100;
  const billIds = Array.from({ length: 50 * BILL_INTERVAL }, () => newId());
  let storage;

  beforeAll(async () => {
    const shop = await openShop();
    const paidIds = billIds.filter((_, index) => index % BILL_INTERVAL > 0);
    const openIds = billIds.filter((_, index) => index % BILL_INTERVAL === 0);
    await saveAll(shop.book, [
      ...billIds.map(createBill),
      ...chunks(paidIds, 50).map(createPayment),
    ]);
    storage = new MeteredStorage(shop.storage.values);
    const book = await Book.open(storage);

    await book.write(tx => saveEntry(tx, entryOf(createPayment(openIds))));
  });

  test('writes at most 64 KB', () => {
    expect(bytesIn(storage.writes)).toBeLessThan(64_000);
  });

  test('leaves the figures that a rebuild gives', async () => {
    const copy = await Book.open(new MeteredStorage(new Map(storage.values)));

    expect((await checkBook(copy)).wasRepaired).toBe(false);
  });
});
