import {
  closeDay,
  getCount,
  getRecord,
  listParties,
  mergeParties,
  moveToBin,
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
