import {
  Book,
  checkBook,
  closeDay,
  moveToBin,
  saveAccountOpening,
  savePhotos,
  skipRepeat,
} from '../../../src/database';
import { readSnapshot } from '../../../src/database/recovery/snapshot';
import { addDays } from '../../../src/domain/calendar/days';
import { MILK, recordRepeats, saveRepeats } from '../repeats/support';
import { DAMAGES, FaultyStorage, openShop, TODAY } from '../support/books';

const FIRST_DAY = addDays(TODAY, -5);

/** Each index's key prefix, with a change of its text that leaves valid JSON. */
const ALTERATIONS = [
  ['allocations/', ',300]', ',301]'],
  ['billNumbers', '"a7"', '"a8"'],
  ['undatedDues/', '5600', '5601'],
  ['counts', ',900]', ',901]'],
  ['totals', ',1000,"opening"', ',1001,"opening"'],
  ['daybook', ',500,', ',501,'],
  ['trading/', /\d/, '99'],
  ['attachments/', 'photo', 'other'],
  ['repeats/', '5600', '5601'],
  ['repeatDays/', /1/g, '0'],
  ['skips', 'milk', 'other'],
  ['deletedParties/', 'mill', 'other'],
];

let shop;
beforeAll(async () => {
  shop = await openShop();
  const { book, add } = shop;
  const bill = { kind: 'credit', partyId: 'ram', amountMinor: 500 };
  await add({ ...bill, id: 'bill', billNumber: 'A-7' });
  await add({
    ...bill,
    id: 'binned',
    accountId: 'bank',
    paidNowMinor: 5,
    date: '2026-11-01',
  });
  await add({
    kind: 'payment',
    partyId: 'ram',
    amountMinor: 300,
    allocations: [{ billId: 'bill', amountMinor: 300 }],
  });
  await saveRepeats(book, { ...MILK, from: FIRST_DAY });
  await recordRepeats(book, FIRST_DAY);
  await book.write(async tx => {
    await moveToBin(tx, 'entries', 'binned');
    await moveToBin(tx, 'parties', 'mill');
    await skipRepeat(tx, MILK.id, { from: TODAY, to: TODAY });
    await saveAccountOpening(tx, 'cash', { amountMinor: 1000 });
    await closeDay(tx, { accountId: 'cash', date: TODAY }, 900);
    await savePhotos(
      tx,
      'bill',
      [],
      [{ id: 'photo', mime: 'image/jpeg', sizeBytes: 9 }],
    );
  });
});

/** Opens a copy of the book after `damage` was applied to each derived key that starts with `prefix`. */
function openDamagedBook(prefix, damage) {
  const values = new Map(shop.storage.values);
  const keys = [...values.keys()].filter(key =>
    key.startsWith(`b1/d/${prefix}`),
  );
  expect(keys).not.toHaveLength(0);
  for (const key of keys) damage(values, key);
  return Book.open(new FaultyStorage(values), {
    nowMs: () => shop.clock.nowMs,
  });
}

test('checkBook finds nothing to repair in a book that has every index', async () => {
  const book = await openDamagedBook('', () => undefined);

  expect((await checkBook(book)).wasRepaired).toBe(false);
});

describe.each(ALTERATIONS)('the index %s', (prefix, pattern, replacement) => {
  test.each(Object.keys(DAMAGES))('is rebuilt when it is %s', async damage => {
    const book = await openDamagedBook(prefix, DAMAGES[damage]);

    expect(await book.read(readSnapshot)).toEqual(
      await shop.book.read(readSnapshot),
    );
  });

  test('is repaired by checkBook when it is altered', async () => {
    const book = await openDamagedBook(prefix, (values, key) =>
      values.set(key, values.get(key).replace(pattern, replacement)),
    );

    expect((await checkBook(book)).wasRepaired).toBe(true);
  });
});
