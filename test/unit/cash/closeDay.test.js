import {
  getCount,
  getDrawerDay,
  getRecord,
  listDifferenceEntries,
  moveToBin,
  saveAccountOpening,
  saveEditedEntry,
} from '../../../src/database';
import { addDays } from '../../../src/domain/calendar/days';
import { pickEntryInput } from '../../../src/domain/records';
import { copyOf, restoreInto } from '../backup/copies';
import { openForm } from '../entry/support';
import { refusedFor, TODAY } from '../support/books';
import { daysAgo, expense, openDrawer, YESTERDAY } from './support';

const DRAWER = { accountId: 'cash', date: TODAY };
const FORMAT_1_SHORTAGE = {
  kind: 'cash_out',
  reason: 'count',
  amountMinor: 50,
};

test('each count of a day replaces the one before', async () => {
  const { count, listDifferences, getCashInHand } = await openDrawer(1000);
  for (const [countedMinor, expected] of [
    [1000, []],
    [950, [-50]],
    [950, [-50]],
    [1020, [20]],
    [1000, []],
    [0, [-1000]],
  ]) {
    await count(countedMinor);
    expect(await getCashInHand()).toBe(countedMinor);
    expect(await listDifferences()).toEqual(expected);
  }
});

test('a count that matches the book is stored', async () => {
  const { count, read } = await openDrawer(1000);
  await count(1000);
  expect(await read(getCount, DRAWER)).toMatchObject({ countedMinor: 1000 });
});

test('tomorrow cannot be counted', async () => {
  const { count } = await openDrawer(1000);
  await expect(count(900, addDays(TODAY, 1))).rejects.toEqual(
    refusedFor({ date: 'dateInFuture' }),
  );
});

test('two cash accounts are counted apart', async () => {
  const { add, count, listDifferences } = await openDrawer(1000);
  await add({ kind: 'transfer', toAccountId: 'safe', amountMinor: 600 });
  await count(390);
  await count(605, TODAY, 'safe');
  expect(await listDifferences()).toEqual([-10]);
  expect(await listDifferences(TODAY, 'safe')).toEqual([5]);
});

test('closing yesterday leaves today’s money out of the count', async () => {
  const { add, count, getCashInHand } = await openDrawer(1000, YESTERDAY);
  await add({ kind: 'cash_in', amountMinor: 300 });
  await count(990, YESTERDAY);
  expect(await getCashInHand()).toBe(1290);
});

test('an opening balance of today is expected in yesterday’s drawer', async () => {
  const { read } = await openDrawer(5000);
  const day = await read(getDrawerDay, { ...DRAWER, date: YESTERDAY });
  expect(day.expectedMinor).toBe(5000);
});

test('closing yesterday at the opening balance does not double it', async () => {
  const { count, getCashInHand, listDifferences } = await openDrawer(5000);
  await count(5000, YESTERDAY);
  expect(await getCashInHand()).toBe(5000);
  expect(await listDifferences(YESTERDAY)).toEqual([]);
});

test('counting yesterday leaves today’s count true', async () => {
  const shop = await openDrawer(6000, daysAgo(5));
  await shop.count(5960);
  await shop.count(5960, YESTERDAY);
  expect(await shop.getCashInHand()).toBe(5960);
  expect(await shop.listDifferences()).toEqual([]);
});

test('counting yesterday leaves a format 1 difference of today true', async () => {
  const shop = await openDrawer(1000, daysAgo(5));
  await shop.add(FORMAT_1_SHORTAGE);
  await shop.count(970, YESTERDAY);
  expect(await shop.getCashInHand()).toBe(950);
});

test('a day’s format 1 differences become one at the next count', async () => {
  const { add, count, listDifferences } = await openDrawer(1000);
  await Promise.all([add(FORMAT_1_SHORTAGE), add(FORMAT_1_SHORTAGE)]);
  await count(950);
  expect(await listDifferences()).toEqual([-50]);
});

test('an opening balance that a count already found is not added twice', async () => {
  const { count, write, getCashInHand } = await openDrawer(0);
  await count(5000);
  await write(saveAccountOpening, 'cash', { amountMinor: 5000 });
  expect(await getCashInHand()).toBe(5000);
});

test('an opening balance that the Entry Form raises to a count is not added twice', async () => {
  const { book, count, getCashInHand } = await openDrawer(50_000);
  await count(500_000);
  const form = await openForm(book, { entryId: 'opening-cash' });
  await form.update({ amount: '5000' }).save();
  expect(await getCashInHand()).toBe(500_000);
});

describe('a shortage that is given a category', () => {
  let shop;
  let entry;
  beforeEach(async () => {
    shop = await openDrawer(1000);
    await shop.count(960);
    const [shortage] = await shop.read(listDifferenceEntries, DRAWER);
    entry = await shop.write(saveEditedEntry, shortage, {
      ...pickEntryInput(shortage),
      ...expense(40),
    });
  });

  test('becomes an expense', async () => {
    expect([entry.kind, entry.reason]).toEqual(['expense', undefined]);
    expect(await shop.read(getCount, DRAWER)).toMatchObject({
      differenceMinor: 0,
    });
  });

  test('is left alone by the next count', async () => {
    await shop.count(950);
    expect(await shop.read(getRecord, 'entries', entry.id)).toEqual(entry);
    expect(await shop.listDifferences()).toEqual([-10]);
  });
});

test.each([
  [[950], [-50]],
  [[1000], []],
  [[1000, 950], [-50]],
])(
  'after recounts of %j, restoring a backup by merge keeps the last one',
  async (recounts, expected) => {
    const shop = await openDrawer(1000);
    await shop.count(900);
    const backup = await copyOf(shop.book);
    for (const countedMinor of recounts) await shop.count(countedMinor);

    await restoreInto(shop, backup, 'merge');

    expect(await shop.listDifferences()).toEqual(expected);
  },
);

test('a merge brings back a deleted format 1 difference of a day that has no count', async () => {
  const shop = await openDrawer(1000);
  const { id } = await shop.add(FORMAT_1_SHORTAGE);
  const backup = await copyOf(shop.book);
  await shop.write(moveToBin, 'entries', id);

  await restoreInto(shop, backup, 'merge');

  expect(await shop.listDifferences()).toEqual([-50]);
});
