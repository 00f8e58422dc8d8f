import {
  getOverview,
  ledgerPage,
  moveToBin,
  watchPages,
} from '../../../src/database';
import { ALL_TIME } from '../../../src/domain/calendar/days';
import { openShop, saveAll } from '../support/books';

test('a scrolled list follows a change far down it, and never shrinks while it is read again', async () => {
  const { book } = await openShop();
  await saveAll(
    book,
    Array.from({ length: 50 }, (_, index) => ({
      id: `e${index}`,
      kind: 'credit',
      partyId: 'ram',
      amountMinor: 1,
    })),
  );
  const shown = [];
  const settle = async () => {
    for (let turn = 0; turn < 9; turn++) await book.read(getOverview);
  };
  const watch = watchPages(
    book,
    (tx, page) => ledgerPage(tx, 'ram', { period: ALL_TIME }, page),
    (lines, complete) =>
      shown.push([lines.length, lines[0].balanceMinor, complete]),
    error => shown.push(error),
  );
  for (const step of [
    () => undefined,
    watch.more,
    watch.more,
    watch.more,
    () => book.write(tx => moveToBin(tx, 'entries', 'e3')),
  ]) {
    await step();
    await settle();
  }
  expect(shown).toEqual([
    [20, 50, false],
    [40, 50, false],
    [50, 50, true],
    [49, 49, true],
  ]);
});
