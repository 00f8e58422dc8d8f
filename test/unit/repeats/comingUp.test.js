import { getComingUp } from '../../../src/database';
import {
  addDays,
  dayAt,
  getTimeOnDayMs,
} from '../../../src/domain/calendar/days';
import { i18n } from '../../../src/i18n';
import {
  createMorningSchedule,
  readDueSources,
} from '../../../src/store/morningSchedule';
import { openShop, TODAY } from '../support/books';
import { MILK, recordRepeats, RENT, saveRepeats } from './support';

let book, add;
beforeEach(async () => {
  ({ book, add } = await openShop());
});

function addBill(partyId, amountMinor, dueInDays) {
  const dueDate = addDays(TODAY, dueInDays);
  const date = addDays(TODAY, -10);
  return add({ kind: 'credit', partyId, amountMinor, date, dueDate });
}

describe('Coming up', () => {
  const readComingUp = () => book.read(tx => getComingUp(tx, TODAY));

  test('counts seven days, and what is late apart', async () => {
    await addBill('ram', 1, -1);
    await addBill('ram', 20, 0);
    await addBill('ram', 300, 6);
    await addBill('ram', 4000, 7);

    expect(await readComingUp()).toMatchObject({
      collectMinor: 320,
      late: { customer: { partyCount: 1, amountMinor: 1 } },
    });
  });

  test('counts what is left of a bill', async () => {
    await addBill('mill', 500, 2);
    await add({ kind: 'payment', partyId: 'mill', amountMinor: 200 });

    expect(await readComingUp()).toMatchObject({ payMinor: 300 });
  });

  test('lists a repeating expense, and no sale on credit', async () => {
    await saveRepeats(book, MILK, { ...RENT, from: addDays(TODAY, 3) });

    expect((await readComingUp()).lines).toMatchObject([
      { repeat: { id: 'rent' }, day: addDays(TODAY, 3), amountMinor: 900_000 },
    ]);
  });
});

describe('the morning notification at 8', () => {
  async function readSchedule({ nowHour = 10, isPrivate = false } = {}) {
    const schedule = createMorningSchedule(await book.read(readDueSources), {
      t: i18n.t,
      currency: 'INR',
      nowMs: getTimeOnDayMs(TODAY, nowHour),
      hour: 8,
      isPrivate,
    });
    return schedule.map(({ atMs, body }) => ({ day: dayAt(atMs), body }));
  }

  test('is not sent when nothing is due', async () => {
    await add({ kind: 'credit', partyId: 'ram', amountMinor: 500 });

    expect(await readSchedule()).toEqual([]);
  });

  test('starts on the first morning on which something is due', async () => {
    await saveRepeats(book, RENT);
    await recordRepeats(book, TODAY);

    expect((await readSchedule())[0].day).toBe('2027-02-07');
  });

  test.each([
    [7, TODAY],
    [9, addDays(TODAY, 1)],
  ])('scheduled at %i first comes on %s', async (nowHour, expected) => {
    await saveRepeats(book, MILK);

    expect((await readSchedule({ nowHour }))[0].day).toBe(expected);
  });

  test('says what is due by each morning', async () => {
    await addBill('ram', 50_000, 1);
    await addBill('mill', 90_000, 2);
    await saveRepeats(book, { ...MILK, from: addDays(TODAY, 2) });

    const [first, second] = await readSchedule();

    expect([first.body, second.body]).toEqual([
      'Collect ₹500 from Ramesh',
      'Collect ₹500 from Ramesh\nPay ₹900 to Flour Mill\nRound: 1 to record',
    ]);
  });

  test('has no name or amount while a PIN is set', async () => {
    await addBill('ram', 50_000, 1);

    const schedule = await readSchedule({ isPrivate: true });

    expect(new Set(schedule.map(({ body }) => body))).toEqual(
      new Set(['Something in your book is due. Tap to see it.']),
    );
  });
});
