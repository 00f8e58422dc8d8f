import {
  binPage,
  correctEntryDates,
  endRepeat,
  getRecord,
  moveToBin,
  recordRound,
  restartRepeat,
  resumeRepeat,
  saveAdjustments,
  saveEntry,
  saveParty,
  skipRepeat,
  undoRound,
} from '../../../src/database';
import { addDays, DAY_MS } from '../../../src/domain/calendar/days';
import { getOccurrenceId } from '../../../src/domain/repeats/occurrences';
import { ALL_WEEKDAYS } from '../../../src/domain/repeats/schedule';
import { allLines, openShop, refusedFor, TODAY } from '../support/books';
import {
  MILK,
  readBalance,
  readWaitingDays,
  recordRepeats,
  saveRepeats,
} from './support';

const YESTERDAY = addDays(TODAY, -1);
const MILK_TODAY = { repeatId: 'milk', day: TODAY };
const ENTRY_ID = getOccurrenceId(MILK_TODAY);

let book, clock;
beforeEach(async () => {
  ({ book, clock } = await openShop());
  await saveRepeats(book, MILK);
});

const readEntry = () => book.read(tx => getRecord(tx, 'entries', ENTRY_ID));

describe('recording', () => {
  test('a quantity multiplies the price', async () => {
    await recordRound(book, [{ ...MILK_TODAY, quantityMilli: 1500 }]);

    expect(await readEntry()).toMatchObject({
      amountMinor: 8400,
      amountExpression: '1.5 × 56',
      note: 'Milk',
    });
  });

  test("the party's credit days give the due date", async () => {
    await book.write(tx => saveParty(tx, { id: 'ram', creditDays: 7 }));

    await recordRound(book, [MILK_TODAY]);

    expect((await readEntry()).dueDate).toBe(addDays(TODAY, 7));
  });

  test('a sale that is paid each time leaves nothing owed', async () => {
    await saveRepeats(book, { id: 'milk', paidNow: true, accountId: 'upi' });

    await recordRound(book, [MILK_TODAY]);

    expect(await readEntry()).toMatchObject({
      paidNowMinor: 5600,
      accountId: 'upi',
    });
  });

  test('a second recording of a day changes nothing', async () => {
    await recordRound(book, [MILK_TODAY]);

    await recordRound(book, [{ ...MILK_TODAY, quantityMilli: 9000 }]);

    expect(await readBalance(book)).toBe(5600);
  });

  test('a day after today is not recorded', async () => {
    await recordRepeats(book, addDays(TODAY, 5));

    expect(await readBalance(book)).toBe(5600);
  });

  test('missed days are recorded together, each as it was adjusted', async () => {
    await book.write(tx =>
      saveAdjustments(tx, { [ENTRY_ID]: { quantityMilli: 3000 } }),
    );
    clock.nowMs += 2 * DAY_MS;

    await recordRepeats(book, addDays(TODAY, 2));

    expect(await readBalance(book)).toBe(5 * 5600);
  });

  test('a clock that jumps a year ahead posts nothing', async () => {
    clock.nowMs += 365 * DAY_MS;

    expect(await readWaitingDays(book, addDays(TODAY, 365))).toHaveLength(366);
    expect(await readBalance(book)).toBe(0);
  });

  test('a round recorded under a wrong clock leaves the true days waiting', async () => {
    clock.nowMs += 365 * DAY_MS;

    await recordRound(book, [{ repeatId: 'milk', day: addDays(TODAY, 365) }]);

    expect(await readWaitingDays(book)).toEqual([TODAY]);
  });
});

describe('a round that was recorded with the clock a day fast, and moved to today', () => {
  const TOMORROW = addDays(TODAY, 1);

  beforeEach(async () => {
    const occurrence = { repeatId: 'milk', day: TOMORROW };
    clock.nowMs += DAY_MS;
    await recordRound(book, [{ ...occurrence, quantityMilli: 1500 }]);
    clock.nowMs -= DAY_MS;
    await book.write(tx =>
      correctEntryDates(tx, [getOccurrenceId(occurrence)], TODAY),
    );
  });

  test('settles today, and leaves tomorrow waiting', async () => {
    expect(await readWaitingDays(book, TOMORROW)).toEqual([TOMORROW]);
  });

  test('is owed once', async () => {
    expect(await readBalance(book)).toBe(8400);
  });
});

describe('a day is not offered again', () => {
  test('once it is skipped', async () => {
    await recordRound(book, [{ ...MILK_TODAY, isSkipped: true }]);

    expect(await readWaitingDays(book)).toEqual([]);
    expect(await readEntry()).toBeUndefined();
  });

  test.each([
    ['deleted', tx => moveToBin(tx, 'entries', ENTRY_ID)],
    ['moved', tx => saveEntry(tx, { id: ENTRY_ID, date: YESTERDAY })],
  ])('once its entry is %s', async (_name, change) => {
    await recordRound(book, [MILK_TODAY]);

    await book.write(change);

    expect(await readWaitingDays(book)).toEqual([]);
  });
});

describe('Undo', () => {
  test.each([false, true])(
    'makes the day wait again, with isSkipped %s',
    async isSkipped => {
      const round = await recordRound(book, [{ ...MILK_TODAY, isSkipped }]);

      await undoRound(book, round);

      expect(await readWaitingDays(book)).toEqual([TODAY]);
      expect(await readBalance(book)).toBe(0);
    },
  );

  test('leaves the bin empty', async () => {
    await undoRound(book, await recordRound(book, [MILK_TODAY]));

    expect(await allLines(book, binPage)).toEqual([]);
  });

  test('lets the day be recorded afresh', async () => {
    const choice = { ...MILK_TODAY, quantityMilli: 2000 };
    await undoRound(book, await recordRound(book, [choice]));

    await recordRound(book, [MILK_TODAY]);

    expect(await readBalance(book)).toBe(5600);
    expect((await readEntry()).amountExpression).toBeUndefined();
  });

  test('keeps an entry that was corrected since', async () => {
    const round = await recordRound(book, [MILK_TODAY]);
    await book.write(tx => saveEntry(tx, { id: ENTRY_ID, amountMinor: 6000 }));

    await undoRound(book, round);

    expect(await readBalance(book)).toBe(6000);
  });
});

describe('changing a repeat', () => {
  test('a new price leaves recorded entries alone', async () => {
    await recordRound(book, [MILK_TODAY]);
    await saveRepeats(book, { id: 'milk', priceMinor: 6000 });
    clock.nowMs += DAY_MS;

    await recordRepeats(book, addDays(TODAY, 1));

    expect(await readBalance(book)).toBe(5600 + 6000);
  });

  test('an added weekday does not make past days wait', async () => {
    await saveRepeats(book, { id: 'milk', from: '2026-11-01', weekdays: [1] });
    await recordRepeats(book, TODAY);

    await saveRepeats(book, { id: 'milk', weekdays: ALL_WEEKDAYS });

    expect(await readWaitingDays(book)).toEqual([TODAY]);
  });

  test('the days of a pause never wait', async () => {
    await book.write(tx =>
      skipRepeat(tx, 'milk', { from: TODAY, to: '2027-02-10' }),
    );

    expect(await readWaitingDays(book, '2027-02-11')).toEqual(['2027-02-11']);
  });

  test('resuming ends overlapping pauses from that day', async () => {
    for (const to of ['2027-01-20', '2027-02-10'])
      await book.write(tx => skipRepeat(tx, 'milk', { from: TODAY, to }));

    await book.write(tx => resumeRepeat(tx, 'milk', '2027-01-15'));

    expect(await readWaitingDays(book, '2027-01-15')).toEqual(['2027-01-15']);
  });

  test('an ended repeat offers only its missed days', async () => {
    clock.nowMs += DAY_MS;

    await book.write(tx => endRepeat(tx, 'milk'));

    expect(await readWaitingDays(book, '2027-03-01')).toEqual([TODAY]);
  });

  test('a restarted repeat does not offer the days between', async () => {
    await book.write(tx => endRepeat(tx, 'milk'));
    clock.nowMs += 10 * DAY_MS;

    await book.write(tx => restartRepeat(tx, 'milk'));

    expect(await readWaitingDays(book, '2027-01-17')).toEqual(['2027-01-17']);
  });

  test.each([
    [{ weekdays: [] }, { weekdays: 'weekdayNeeded' }],
    [{ until: YESTERDAY }, { until: 'endBeforeStart' }],
    [
      { priceMinor: 9_000_000_000, quantityMilli: 2000 },
      { quantity: 'amountTooLarge' },
    ],
  ])('%j is refused', async (changes, problems) => {
    await expect(saveRepeats(book, { id: 'milk', ...changes })).rejects.toEqual(
      refusedFor(problems),
    );
  });
});
