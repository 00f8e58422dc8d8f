import {
  closeDay,
  getCount,
  getOverview,
  getRecord,
  listParties,
  mergeParties,
  moveToBin,
  saveAccountOpening,
  saveEntry,
  saveParty,
  setBinTimeMs,
} from '../../../src/database';
import { undoImport } from '../../../src/database/commands/undoImport';
import { copyOf, restoreInto } from '../backup/copies';
import { MILK, readWaitingDays, saveRepeats } from '../repeats/support';
import { entryOf, refusedFor, TODAY } from '../support/books';
import {
  importContent,
  listEntries,
  openEmptyBook,
  readRupees,
} from './support';

const LEDGER = 'Name: Ramesh\nDate,Gave,Got\n13/12/2026,500,\n14/12/2026,,200';
const LONGER_LEDGER = `${LEDGER}\n15/12/2026,50,`;

let book;
beforeEach(async () => (book = await openEmptyBook()));

const readOwed = async () => (await readRupees(book)).owed;

function addParty(id, name) {
  return book.write(tx => saveParty(tx, { id, type: 'customer', name }));
}

async function addRameshWithOpening(fields) {
  await addParty('ram', 'Ramesh');
  const opening = entryOf({
    id: 'typed',
    kind: 'credit',
    reason: 'opening',
    partyId: 'ram',
    amountMinor: 30_000,
    ...fields,
  });
  await book.write(tx => saveEntry(tx, opening));
}

describe('undoing an import that replaced an opening balance', () => {
  test('restores the same entry, with its due date', async () => {
    await addRameshWithOpening({ dueDate: TODAY });

    await undoImport(book, (await importContent(book, LEDGER)).summary);

    expect(
      await book.read(tx => getRecord(tx, 'entries', 'typed')),
    ).toMatchObject({
      deleted: false,
      dueDate: TODAY,
    });
  });

  test('restores an advance', async () => {
    await addRameshWithOpening({ kind: 'payment' });
    const { summary } = await importContent(
      book,
      'Name: Ramesh\nDate,Gave,Got\n13/12/2026,200,\n14/12/2026,,500',
    );

    await undoImport(book, summary);

    expect(await readOwed()).toEqual({ Ramesh: -300 });
  });

  test('restores it in the ledger that it was merged into', async () => {
    await addRameshWithOpening();
    const { summary } = await importContent(book, LEDGER);
    await addParty('stall', 'Stall');
    await mergeParties(book, { sourceId: 'ram', targetId: 'stall' });

    await undoImport(book, summary);

    expect(await readOwed()).toEqual({ Stall: 300 });
  });

  test('does not double it after a backup restored it', async () => {
    await addRameshWithOpening();
    const backup = await copyOf(book);
    const { summary } = await importContent(book, LEDGER);
    await restoreInto({ book }, backup, 'replace');

    await undoImport(book, summary);

    expect(await readOwed()).toEqual({ Ramesh: 300 });
  });
});

describe('merging a backup that was taken after an import', () => {
  const DRAWER = { accountId: 'cash', date: '2026-12-31' };
  const CASHBOOK = 'Date,In\n13/12/2026,500';
  const readCashMinor = async () =>
    (await book.read(getOverview)).cashInHandMinor;

  /** Returns the backup. */
  async function importBackUpAndUndo(content, options) {
    const { summary } = await importContent(book, content, options);
    const backup = await copyOf(book);
    await undoImport(book, summary);
    return backup;
  }

  test.each([
    ['replaced', 300],
    ['lowered', 1000],
    ['turned into an advance', 100],
  ])(
    'does not add its rows to the opening balance that they had %s',
    async (_, openingRupees) => {
      await addRameshWithOpening({ amountMinor: openingRupees * 100 });
      const backup = await importBackUpAndUndo(LEDGER);

      await restoreInto({ book }, backup, 'merge');

      expect(await readOwed()).toEqual({ Ramesh: openingRupees });
      expect(await restoreInto({ book }, backup, 'merge')).toEqual([]);
    },
  );

  test('brings the rows back', async () => {
    await addRameshWithOpening();
    const backup = await importBackUpAndUndo(LEDGER);

    await restoreInto({ book }, backup, 'merge');

    expect((await listEntries(book)).map(entry => entry.amountMinor)).toEqual([
      50_000, 20_000,
    ]);
  });

  test('adds rows that the opening balance did not include', async () => {
    await addRameshWithOpening({ amountMinor: 100_000 });
    const backup = await importBackUpAndUndo(LEDGER, {
      answers: { beforeOpening: 'addToBook' },
    });

    await restoreInto({ book }, backup, 'merge');

    expect(await readOwed()).toEqual({ Ramesh: 1300 });
  });

  test('keeps a correction of the opening balance that followed the undo', async () => {
    await addRameshWithOpening();
    const backup = await importBackUpAndUndo(LEDGER);
    await book.write(tx => saveEntry(tx, { id: 'typed', amountMinor: 35_000 }));

    await restoreInto({ book }, backup, 'merge');

    expect(await readOwed()).toEqual({ Ramesh: 350 });
  });

  test('follows a ledger that was merged after the undo', async () => {
    await addRameshWithOpening({ amountMinor: 100_000 });
    const backup = await importBackUpAndUndo(LEDGER);
    await addParty('stall', 'Stall');
    await mergeParties(book, { sourceId: 'ram', targetId: 'stall' });

    await restoreInto({ book }, backup, 'merge');

    expect((await readOwed()).Stall).toBe(1000);
  });

  test('does not double an opening balance that an older backup restored', async () => {
    await addRameshWithOpening();
    const olderBackup = await copyOf(book);
    await importContent(book, LEDGER);
    const backup = await copyOf(book);
    await restoreInto({ book }, olderBackup, 'replace');

    await restoreInto({ book }, backup, 'merge');

    expect(await readOwed()).toEqual({ Ramesh: 300 });
  });

  test("does not double an account's opening balance", async () => {
    await book.write(tx =>
      saveAccountOpening(tx, 'cash', { amountMinor: 80_000, date: TODAY }),
    );
    const backup = await importBackUpAndUndo(CASHBOOK);

    await restoreInto({ book }, backup, 'merge');

    expect(await readCashMinor()).toBe(80_000);
  });

  test.each([50_000, 48_000])(
    'leaves a drawer at its last count of %d',
    async countedMinor => {
      await book.write(tx => closeDay(tx, DRAWER, 50_000));
      const backup = await importBackUpAndUndo(CASHBOOK);
      await book.write(tx => closeDay(tx, DRAWER, countedMinor));

      await restoreInto({ book }, backup, 'merge');

      expect(await readCashMinor()).toBe(countedMinor);
      expect(await book.read(tx => getCount(tx, DRAWER))).toMatchObject({
        differenceMinor: countedMinor - 50_000,
      });
    },
  );
});

test.each([
  ['', false],
  [' after a backup restored it', true],
])(
  "an undo leaves a drawer's difference as it was%s",
  async (_title, isRestored) => {
    const drawer = { accountId: 'cash', date: '2026-12-31' };
    await book.write(tx => closeDay(tx, drawer, 50_000));
    const backup = await copyOf(book);
    const { summary } = await importContent(book, 'Date,In\n13/12/2026,500');
    if (isRestored) await restoreInto({ book }, backup, 'replace');

    await undoImport(book, summary);

    expect((await book.read(tx => getCount(tx, drawer))).differenceMinor).toBe(
      50_000,
    );
  },
);

test('an undo makes no advance of an imported balance that the owner deleted', async () => {
  await addParty('ram', 'Ramesh');
  const { summary } = await importContent(book, 'Name,Due\nRamesh,450');
  const [{ id }] = await listEntries(book);
  await book.write(tx => moveToBin(tx, 'entries', id));

  await undoImport(book, summary);

  expect(await readOwed()).toEqual({ Ramesh: 0 });
});

test('an undo keeps a party that has a repeat', async () => {
  const { summary } = await importContent(book, LEDGER);
  const [{ id }] = await book.read(listParties);
  await saveRepeats(book, { ...MILK, partyId: id });

  await undoImport(book, summary);

  expect(await readWaitingDays(book)).toEqual([TODAY]);
});

test('a second undo is refused', async () => {
  const { summary } = await importContent(book, LEDGER);
  await undoImport(book, summary);

  await expect(undoImport(book, summary)).rejects.toEqual(
    refusedFor({ record: 'notFound' }),
  );
});

test("undone rows are imported again when the bin's clock is behind the phone's", async () => {
  await addParty('ram', 'Ramesh');
  await book.write(tx => setBinTimeMs(tx, tx.nowMs - 5000));
  await undoImport(book, (await importContent(book, LEDGER)).summary);

  await importContent(book, LONGER_LEDGER);

  expect(await readOwed()).toEqual({ Ramesh: 350 });
});

test('a longer export adds only its new rows to a ledger that was merged', async () => {
  await importContent(book, LEDGER);
  const [{ id }] = await book.read(listParties);
  await addParty('stall', 'Stall');
  await mergeParties(book, { sourceId: id, targetId: 'stall' });

  await importContent(book, LONGER_LEDGER);

  expect(await readOwed()).toEqual({ Stall: 350 });
});
