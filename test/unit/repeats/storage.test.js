import { MeteredStorage } from '../../../dev/bench/meteredStorage';
import { MemoryStorage } from '../../../dev/memoryStorage';
import {
  Book,
  getOverview,
  getWaitingSummary,
  listRepeats,
  recordRound,
  skipRepeat,
  undoRound,
} from '../../../src/database';
import { addDays, startOfDayMs } from '../../../src/domain/calendar/days';
import {
  FaultyStorage,
  KilledStorage,
  openShop,
  TODAY,
} from '../support/books';
import {
  MILK,
  readWaitingDays,
  recordRepeats,
  RENT,
  saveRepeats,
} from './support';

const openBook = storage =>
  Book.open(storage, { nowMs: () => startOfDayMs(TODAY) });

/** Returns the derived keys and records that finding today's round reads after a launch. */
async function listKeysRead(values) {
  const storage = new MeteredStorage(values);
  await (await openBook(storage)).read(tx => getWaitingSummary(tx, TODAY));
  return storage.reads
    .flatMap(Object.keys)
    .filter(key => /\/[dr]\//.test(key) && !key.includes('manifest'));
}

describe('a round of 500', () => {
  const NONE = { entryCount: 0, waitingCount: 500 };
  const ALL = { entryCount: 500, waitingCount: 0 };
  let values;

  async function readOutcome(book) {
    const { entries } = await book.read(getOverview);
    const { todayCount } = await book.read(tx => getWaitingSummary(tx, TODAY));
    return { entryCount: entries, waitingCount: todayCount };
  }

  beforeAll(async () => {
    const { book, storage } = await openShop();
    await saveRepeats(
      book,
      ...Array.from({ length: 500 }, (_, index) => ({
        ...MILK,
        id: `milk${index}`,
      })),
    );
    values = storage.values;
  });

  test('is whole or absent after a kill at any call, as it reported', async () => {
    const outcomes = new Set();
    for (let callCount = 0, wasKilled = true; wasKilled; callCount++) {
      const storage = new KilledStorage(new Map(values), callCount);
      const expected = await recordRepeats(await openBook(storage), TODAY).then(
        () => ALL,
        () => NONE,
      );
      wasKilled = storage.wasKilled;
      outcomes.add(expected);

      const reopened = await openBook(new MemoryStorage(storage.values));
      expect(await readOutcome(reopened)).toEqual(expected);
    }
    expect([...outcomes]).toEqual([NONE, ALL]);
  });

  test('fails whole on a full disk', async () => {
    const storage = new FaultyStorage(new Map(values));
    const book = await openBook(storage);
    storage.writesLeft = 0;

    await expect(recordRepeats(book, TODAY)).rejects.toThrow('disk is full');

    expect(await readOutcome(book)).toEqual(NONE);
  });
});

test('finding what is due for a five-year-old repeat reads one month and no entry', async () => {
  const { book, storage } = await openShop();
  await saveRepeats(book, { ...MILK, from: '2022-01-01', weekdays: [4] });
  await recordRepeats(book, addDays(TODAY, -1));

  const keys = await listKeysRead(storage.values);

  expect(keys.filter(key => /repeatDays|entries|skips/.test(key))).toEqual([
    expect.stringContaining('repeatDays/2027-01/'),
  ]);
});

test('a shop without repeats reads only their empty list', async () => {
  const { storage } = await openShop();

  const keys = await listKeysRead(storage.values);

  expect(keys.filter(key => !key.includes('/d/repeats/'))).toEqual([]);
});

test('a rebuild finds the same waiting days', async () => {
  const { book } = await openShop();
  await saveRepeats(
    book,
    { ...MILK, from: '2026-11-20' },
    { ...RENT, from: '2026-10-31' },
  );
  await book.write(tx =>
    skipRepeat(tx, 'milk', { from: '2026-11-28', to: '2026-12-03' }),
  );
  const round = await recordRound(book, [
    { repeatId: 'milk', day: '2026-12-10' },
  ]);
  await recordRepeats(book, '2027-01-05');
  await undoRound(book, round);
  const readState = async () => ({
    days: await readWaitingDays(book),
    repeats: await book.read(tx => listRepeats(tx, TODAY)),
  });
  const before = await readState();

  await book.rebuild();

  expect(before.days).toEqual(['2026-12-10', '2027-01-06', TODAY]);
  expect(await readState()).toEqual(before);
});
