import {
  createHelperBook,
  getEntryCover,
  getRecord,
  mergeParties,
  moveToBin,
  restoreFromBin,
} from '../../src/database';
import { undoImport } from '../../src/database/commands/undoImport';
import { createBackupFile } from '../../src/sync/backupFile/create';
import { openBackupFile } from '../../src/sync/backupFile/open';
import { adoptBackupFile } from '../../src/sync/backupFile/restore';
import { putBack } from '../../src/sync/conflictRecovery';
import { copyOf, restoreInto } from './backup/copies';
import { archives, createContext } from './backup/standIns';
import { openForm } from './entry/support';
import { importContent, listEntries } from './import/support';
import {
  MILK,
  readBalance,
  recordRepeats,
  saveRepeats,
} from './repeats/support';
import { csvOf, fileOf, sheetOf } from './reports/support';
import { TODAY } from './support/books';
import { MemoryServer } from './support/memoryCloud';
import { HOUR_MS, Phone, syncAll, twoPhones } from './support/phones';
import { ORDERS } from './support/syncCases';

const PERIOD = { from: TODAY, to: TODAY };
const STATEMENT = { kind: 'statement', partyId: 'ram', period: PERIOD };
const REPORTS = [
  STATEMENT,
  { kind: 'entries', period: PERIOD },
  { kind: 'openBills', partyType: 'customer', period: PERIOD },
  { kind: 'customers', period: PERIOD },
];

function importBill(book) {
  return importContent(
    book,
    `Date,Bill No,Customer,Total,Received\n${TODAY},A-7,ram,500,0`,
  );
}

async function recordMilk(book) {
  await saveRepeats(book, { ...MILK, priceMinor: 50_000 });
  await recordRepeats(book, TODAY);
}

async function sellAsHelper(book) {
  const form = await openForm(createHelperBook(book), {
    kind: 'credit',
    partyId: 'ram',
  });
  await form.update({ amount: '500' }).save();
}

describe.each([
  ['an imported bill', importBill, { billNumber: 'A-7' }, true],
  ["a repeat's entry", recordMilk, { recording: 'usual' }, true],
  ["a helper's sale", sellAsHelper, { byHelper: true }, false],
])('%s of 500', (_name, addEntry, originFields, isIdempotent) => {
  let phone, otherPhone, id;
  beforeEach(async () => {
    [phone, otherPhone] = await twoPhones(new MemoryServer());
    await addEntry(phone.book);
    [{ id }] = await listEntries(phone.book);
  });

  const getOwedMinor = async () => (await phone.overview()).toReceiveMinor;

  async function editAmount({ book }, amount) {
    await (await openForm(book, { entryId: id })).update({ amount }).save();
  }

  test('keeps its origin through an edit', async () => {
    await editAmount(phone, '450');

    expect(await phone.read(getRecord, 'entries', id)).toMatchObject({
      ...originFields,
      amountMinor: 45_000,
    });
  });

  test('leaves the balance when it is deleted', async () => {
    await phone.write(moveToBin, 'entries', id);

    expect(await getOwedMinor()).toBe(0);
  });

  test('is restored from the bin of another phone', async () => {
    await phone.write(moveToBin, 'entries', id);
    await syncAll(phone, otherPhone);

    await otherPhone.write(restoreFromBin, 'entries', id);

    await syncAll(phone, otherPhone);
    expect(await getOwedMinor()).toBe(50_000);
  });

  test.each(['merge', 'replace'])(
    'comes back once from a backup, by %s',
    async mode => {
      const backup = await copyOf(phone.book);
      await phone.write(moveToBin, 'entries', id);

      await restoreInto(phone, backup, mode);

      expect(await getOwedMinor()).toBe(50_000);
    },
  );

  test("takes another phone's edit", async () => {
    await syncAll(phone, otherPhone);

    await editAmount(otherPhone, '450');

    await syncAll(phone, otherPhone);
    expect(await getOwedMinor()).toBe(45_000);
  });

  test('keeps the payment chosen for it in a merged ledger', async () => {
    await phone.addParty('sita');
    await phone.save('older', 90_000, { partyId: 'sita' });
    await phone.save('payment', 20_000, {
      kind: 'payment',
      partyId: 'ram',
      allocations: [{ billId: id, amountMinor: 20_000 }],
    });

    await mergeParties(phone.book, { sourceId: 'ram', targetId: 'sita' });

    expect((await phone.read(getEntryCover, id)).leftMinor).toBe(30_000);
  });

  test('is exported as it was edited', async () => {
    await editAmount(phone, '450');

    const rows = await csvOf(phone.book, STATEMENT);

    expect(rows.at(-1).Balance).toBe('450.00');
  });

  test.each(REPORTS)(
    "is in every format of the $kind report after another phone's edit, delete and restore",
    async request => {
      await syncAll(phone, otherPhone);
      await editAmount(otherPhone, '450');
      await otherPhone.write(moveToBin, 'entries', id);
      await otherPhone.write(restoreFromBin, 'entries', id);
      await syncAll(otherPhone, phone);

      const cells = (await csvOf(phone.book, request)).flatMap(Object.values);
      expect(cells).toContain('450.00');
      expect(cells).not.toContain('500.00');
      expect((await sheetOf(phone.book, request)).flat()).toContain(450);
      expect((await fileOf(phone.book, request, 'pdf')).html).toMatch(
        />₹?450(\.00)?</,
      );
    },
  );

  test.each(REPORTS)(
    'leaves the $kind report when it is deleted',
    async request => {
      await phone.save('other', 7000, { partyId: 'ram', date: TODAY });

      await phone.write(moveToBin, 'entries', id);

      const { content } = await fileOf(phone.book, request, 'csv');
      expect(content).toContain('70.00');
      expect(content).not.toMatch(/500\.00|570\.00/);
    },
  );

  test('comes back with its party', async () => {
    await phone.write(moveToBin, 'parties', 'ram');
    await syncAll(phone, otherPhone);

    await otherPhone.write(restoreFromBin, 'parties', 'ram');

    await syncAll(otherPhone, phone);
    expect(await getOwedMinor()).toBe(50_000);
  });

  test('keeps its origin in a backup file', async () => {
    const { file } = await createBackupFile(createContext(phone));
    const newPhone = await Phone.open(new MemoryServer());

    await adoptBackupFile(
      createContext(newPhone),
      await openBackupFile(archives, file.uri),
    );

    expect(await newPhone.record('entries', id)).toMatchObject(originFields);
  });

  test.each([
    ['merge', 45_000],
    ['replace', 50_000],
  ])(
    'after an edit, a %s with a backup leaves %d',
    async (mode, expectedMinor) => {
      const backup = await copyOf(phone.book);
      await editAmount(phone, '450');

      await restoreInto(phone, backup, mode);

      expect(await getOwedMinor()).toBe(expectedMinor);
    },
  );

  test("gets back an edit that lost to another phone's deletion", async () => {
    await syncAll(phone, otherPhone);
    await editAmount(phone, '450');
    phone.server.pass(HOUR_MS);
    await otherPhone.write(moveToBin, 'entries', id);
    await syncAll(phone, otherPhone);
    const [line] = await phone.log();

    await phone.write(putBack, line.id, 'free');

    expect((await syncAll(phone, otherPhone))[`entries/${id}`]).toMatchObject({
      ...originFields,
      amountMinor: 45_000,
      deleted: false,
    });
  });

  if (isIdempotent)
    describe.each([
      ['a correction', () => editAmount(phone, '450'), 45_000],
      ['a deletion', () => phone.write(moveToBin, 'entries', id), 0],
    ])('after %s', (_, changeEntry, expectedMinor) => {
      test.each(ORDERS)(
        'stays so when an offline phone adds it later, and %s syncs first',
        async (_order, inOrder) => {
          await changeEntry();
          phone.server.pass(HOUR_MS);

          await addEntry(otherPhone.book);

          await syncAll(...inOrder(phone, otherPhone));
          expect(await getOwedMinor()).toBe(expectedMinor);
        },
      );
    });

  if (isIdempotent)
    test('is not added again after an edit', async () => {
      await editAmount(phone, '450');

      await addEntry(phone.book);

      expect(await getOwedMinor()).toBe(45_000);
    });
});

test('a payment for an imported bill becomes an advance when another phone undoes the import', async () => {
  const [phone, otherPhone] = await twoPhones(new MemoryServer());
  const { summary } = await importBill(phone.book);
  const [{ id: billId }] = await listEntries(phone.book);
  await syncAll(phone, otherPhone);
  await otherPhone.save('payment', 20_000, {
    kind: 'payment',
    partyId: 'ram',
    allocations: [{ billId, amountMinor: 20_000 }],
  });

  await undoImport(phone.book, summary);

  await syncAll(phone, otherPhone);
  expect(await readBalance(phone.book)).toBe(-20_000);
});

test('a round that the helper and the owner record on two phones counts once', async () => {
  const [phone, otherPhone] = await twoPhones(new MemoryServer());
  await saveRepeats(phone.book, MILK);
  await syncAll(phone, otherPhone);

  await recordRepeats(createHelperBook(phone.book), TODAY);
  await recordRepeats(otherPhone.book, TODAY);

  await syncAll(phone, otherPhone);
  expect(await readBalance(phone.book)).toBe(MILK.priceMinor);
});
