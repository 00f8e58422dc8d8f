import {
  closeDay,
  findRoundQuestions,
  getOverview,
  listWaitingDays,
  planRound,
  recordRound,
  saveEntry,
  undoRound,
} from '../../../src/database';
import { addDays } from '../../../src/domain/calendar/days';
import { copyOf, restoreInto } from '../backup/copies';
import { openShop, TODAY } from '../support/books';
import { MILK, readBalance, RENT, saveRepeats } from './support';

const YESTERDAY = addDays(TODAY, -1);

async function readCashInHand(book) {
  return (await book.read(getOverview)).cashInHandMinor;
}

/** Records the missed days, and answers Yes to every question. */
async function recordAsIncluded(book) {
  const days = await book.read(tx => listWaitingDays(tx, YESTERDAY));
  const choices = days.flatMap(day => day.choices);
  const inclusions = await book.read(async tx =>
    findRoundQuestions(tx, await planRound(tx, choices)),
  );
  expect(inclusions).toHaveLength(1);
  return recordRound(book, choices, { inclusions });
}

describe.each([
  [
    "a party's opening balance",
    async ({ book, add }) => {
      const opening = { kind: 'credit', reason: 'opening', partyId: 'ram' };
      await add({ ...opening, amountMinor: 16_800 });
      await saveRepeats(book, { ...MILK, from: addDays(TODAY, -3) });
    },
    readBalance,
    16_800,
  ],
  [
    "the sum of an account's format 1 opening balances",
    async ({ book, add }) => {
      const opening = { kind: 'cash_in', reason: 'opening' };
      await add({ ...opening, amountMinor: 60_000 });
      await add({ ...opening, amountMinor: 40_000 });
      await saveRepeats(book, { ...RENT, accountId: 'cash', from: YESTERDAY });
    },
    readCashInHand,
    100_000,
  ],
  [
    'a short drawer',
    async ({ book, add }) => {
      const drawer = { accountId: 'cash', date: YESTERDAY };
      await add({ kind: 'cash_in', amountMinor: 1_000_000, ...drawer });
      await book.write(tx => closeDay(tx, drawer, 100_000));
      await saveRepeats(book, { ...RENT, accountId: 'cash', from: YESTERDAY });
    },
    readCashInHand,
    100_000,
  ],
])(
  'missed days that %s already includes',
  (_name, prepare, readFigure, expectedMinor) => {
    let book, round;
    beforeEach(async () => {
      const shop = await openShop();
      await prepare(shop);
      book = shop.book;
      round = await recordAsIncluded(book);
    });

    test("keep today's balance", async () => {
      expect(await readFigure(book)).toBe(expectedMinor);
    });

    test("keep today's balance when they are undone", async () => {
      await undoRound(book, round);

      expect(await readFigure(book)).toBe(expectedMinor);
    });

    test("keep today's balance when Undo leaves one that was edited", async () => {
      const [{ id }] = round.entries;
      await book.write(tx => saveEntry(tx, { id, note: 'Edited' }));

      await undoRound(book, round);

      expect(await readFigure(book)).toBe(expectedMinor);
    });

    test("keep today's balance when a backup brings them back after Undo", async () => {
      const backup = await copyOf(book);
      await undoRound(book, round);

      await restoreInto({ book }, backup, 'merge');

      expect(await readFigure(book)).toBe(expectedMinor);
    });
  },
);

test('Undo keeps a correction of the opening balance that was made after the round', async () => {
  const { book, add } = await openShop();
  const { id } = await add({
    kind: 'credit',
    reason: 'opening',
    partyId: 'ram',
    amountMinor: 20_000,
  });
  await saveRepeats(book, { ...MILK, from: YESTERDAY });
  const round = await recordAsIncluded(book);
  await book.write(tx => saveEntry(tx, { id, amountMinor: 30_000 - 5600 }));

  await undoRound(book, round);

  expect(await readBalance(book)).toBe(30_000);
});
