import { MemoryStorage } from '../../../dev/memoryStorage';
import {
  Book,
  getOverview,
  hasUnresolvedDamage,
  moveToBin,
  queueLength,
} from '../../../src/database';
import { addDays } from '../../../src/domain/calendar/days';
import {
  DAMAGES,
  FaultyStorage,
  KilledStorage,
  openShop,
  refusedFor,
  saveAll,
  TODAY,
} from '../support/books';

const PAYMENTS = Array.from({ length: 1200 }, (_, index) => ({
  kind: 'payment',
  partyId: 'ram',
  amountMinor: 2,
  date: addDays(TODAY, -index),
}));
const WITH_PAYMENTS = { entries: 1200, cashInHandMinor: 2400 };
const WITHOUT_PAYMENTS = { entries: 0, cashInHandMinor: 0 };

async function readFigures(book) {
  const { entries, cashInHandMinor } = await book.read(getOverview);
  return { entries, cashInHandMinor };
}

const reopen = values => Book.open(new MemoryStorage(values));
const listJournalKeys = values =>
  [...values.keys()].filter(key => key.includes('/journal/'));

describe.each([
  [
    'adding 1,200 entries',
    [],
    book => saveAll(book, PAYMENTS),
    WITHOUT_PAYMENTS,
    WITH_PAYMENTS,
  ],
  [
    'deleting a party with 1,200 entries',
    PAYMENTS,
    book => book.write(tx => moveToBin(tx, 'parties', 'ram')),
    WITH_PAYMENTS,
    WITHOUT_PAYMENTS,
  ],
])('%s', (_name, initialEntries, change, before, after) => {
  let initialValues;
  /** Returns the figures that the outcome of the change promises. */
  const attemptChange = book =>
    change(book).then(
      () => after,
      () => before,
    );

  beforeAll(async () => {
    const { book, storage } = await openShop();
    await saveAll(book, initialEntries);
    initialValues = storage.values;
  });

  test('is whole or absent after a kill at any call, as it reported', async () => {
    const outcomes = new Set();
    for (let callCount = 0, wasKilled = true; wasKilled; callCount++) {
      const storage = new KilledStorage(new Map(initialValues), callCount);
      const expected = await attemptChange(await Book.open(storage));
      wasKilled = storage.wasKilled;
      outcomes.add(expected);

      expect(await readFigures(await reopen(storage.values))).toEqual(expected);
      expect(listJournalKeys(storage.values)).toEqual([]);
    }
    expect([...outcomes]).toEqual([before, after]);
  });

  describe.each([0, 1, 2, 4, 6])(
    'when the disk fills after %i writes',
    writesLeft => {
      let storage;
      let book;
      let expected;

      beforeEach(async () => {
        storage = Object.assign(new FaultyStorage(new Map(initialValues)), {
          writesLeft,
        });
        book = await Book.open(storage);
        expected = await attemptChange(book);
      });

      test('leaves the book readable', async () => {
        expect(await readFigures(book)).toEqual(expected);
      });

      test('leaves the book readable after a restart on the full disk', async () => {
        expect(await readFigures(await Book.open(storage))).toEqual(expected);
      });

      test('keeps a later entry once there is space', async () => {
        storage.writesLeft = Infinity;

        await saveAll(book, [{ kind: 'cash_in', amountMinor: 1 }]);

        const { cashInHandMinor } = await readFigures(
          await reopen(storage.values),
        );
        expect(cashInHandMinor).toBe(expected.cashInHandMinor + 1);
      });
    },
  );
});

test('a job queues every record for sync', async () => {
  const { book } = await openShop();
  const countUnsent = () => book.read(tx => queueLength(tx, 'unsent'));
  const initialCount = await countUnsent();

  await saveAll(book, PAYMENTS);

  expect(await countUnsent()).toBe(initialCount + PAYMENTS.length);
});

test('one refused item leaves the whole job unsaved', async () => {
  const { book } = await openShop();

  await expect(
    saveAll(book, [...PAYMENTS, { kind: 'cash_in', amountMinor: 0 }]),
  ).rejects.toEqual(refusedFor({ amountMinor: 'amountNotPositive' }));

  expect(await readFigures(book)).toEqual(WITHOUT_PAYMENTS);
});

test('a cancelled job changes nothing', async () => {
  const { book } = await openShop();
  const controller = new AbortController();

  const job = saveAll(book, PAYMENTS, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(job).rejects.toMatchObject({ name: 'JobCancelledError' });
  expect(await readFigures(book)).toEqual(WITHOUT_PAYMENTS);
});

test('the progress of a job rises to 1', async () => {
  const { book } = await openShop();
  const fractions = [];

  await saveAll(book, PAYMENTS, {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort());
  expect([fractions[0] < 0.5, fractions.at(-1)]).toEqual([true, 1]);
});

test.each(Object.keys(DAMAGES))(
  'a %s journal chunk of an interrupted job is reported',
  async damage => {
    const shop = await openShop();
    const storage = new KilledStorage(shop.storage.values, 4);
    await saveAll(await Book.open(storage), PAYMENTS);

    DAMAGES[damage](storage.values, 'b1/journal/1');

    expect(await (await reopen(storage.values)).read(hasUnresolvedDamage)).toBe(
      true,
    );
  },
);
