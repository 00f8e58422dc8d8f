import {
  moveToBin,
  recordRound,
  saveEntry,
  undoRound,
} from '../../../src/database';
import { getOccurrenceId } from '../../../src/domain/repeats/occurrences';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, LONG_AGO, syncAll, twoPhones } from '../support/phones';
import { MILK, readBalance, readWaitingDays, saveRepeats } from './support';

const CHOICE = { repeatId: 'milk', day: LONG_AGO };
const ENTRY_ID = getOccurrenceId(CHOICE);

const record = (phone, adjustment) =>
  recordRound(phone.book, [{ ...CHOICE, ...adjustment }]);

describe.each(['A', 'B'])('when phone %s syncs first', firstPhone => {
  let server, a, b;
  const syncBoth = () => (firstPhone === 'A' ? syncAll(a, b) : syncAll(b, a));

  beforeEach(async () => {
    server = new MemoryServer();
    [a, b] = await twoPhones(server);
    await saveRepeats(a.book, { ...MILK, from: LONG_AGO, until: LONG_AGO });
    await syncAll(a, b);
    await server.pass(HOUR_MS);
  });

  test('a round that both recorded offline has each entry once, and no clash', async () => {
    await record(a);
    await server.pass(HOUR_MS);
    await record(b);

    await syncBoth();

    expect(await readBalance(a.book)).toBe(5600);
    expect([await a.log(), await b.log()]).toEqual([[], []]);
  });

  test("a skip survives the other phone's later edit of the repeat", async () => {
    await record(a, { isSkipped: true });
    await server.pass(HOUR_MS);
    await saveRepeats(b.book, { id: 'milk', priceMinor: 6000 });

    await syncBoth();

    expect(await readWaitingDays(b.book)).toEqual([]);
  });

  test('an entry deleted on one phone is not offered on the other', async () => {
    await record(a);
    await a.write(moveToBin, 'entries', ENTRY_ID);

    await syncBoth();

    expect(await readWaitingDays(b.book)).toEqual([]);
  });

  test('a round undone on one phone waits again on the other', async () => {
    const round = await record(a);
    await syncBoth();

    await undoRound(a.book, round);
    await syncBoth();

    expect(await readWaitingDays(b.book)).toEqual([LONG_AGO]);
  });

  test("a later Undo leaves the other phone's recording", async () => {
    await record(a);
    await server.pass(HOUR_MS);
    await undoRound(b.book, await record(b));

    await syncBoth();

    expect(await readBalance(b.book)).toBe(5600);
  });

  test.each([
    ['a changed quantity', () => record(a, { quantityMilli: 2000 }), 11_200],
    [
      'a correction',
      async () => {
        await record(a);
        await a.write(saveEntry, {
          id: ENTRY_ID,
          amountMinor: 5000,
          edited: true,
        });
      },
      5000,
    ],
    [
      'a deletion',
      async () => {
        await record(a);
        await a.write(moveToBin, 'entries', ENTRY_ID);
      },
      0,
    ],
  ])(
    "%s survives the other phone's later plain recording",
    async (_name, changeOnA, expectedMinor) => {
      await changeOnA();
      await server.pass(HOUR_MS);
      await record(b);

      await syncBoth();

      expect(await readBalance(b.book)).toBe(expectedMinor);
    },
  );
});
