import {
  createHelperBook,
  getEntryCover,
  getRecord,
  mergeParties,
  moveToBin,
  restoreFromBin,
} from '../../src/database';
import { copyOf, restoreInto } from './backup/copies';
import { openForm } from './entry/support';
import { importContent, listEntries } from './import/support';
import { MILK, recordRepeats, saveRepeats } from './repeats/support';
import { csvOf } from './reports/support';
import { TODAY } from './support/books';
import { MemoryServer } from './support/memoryCloud';
import { syncAll, twoPhones } from './support/phones';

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

    const rows = await csvOf(phone.book, {
      kind: 'statement',
      partyId: 'ram',
      period: { from: TODAY, to: TODAY },
    });

    expect(rows.at(-1).Balance).toBe('450.00');
  });

  if (isIdempotent)
    test('is not added again after an edit', async () => {
      await editAmount(phone, '450');

      await addEntry(phone.book);

      expect(await getOwedMinor()).toBe(45_000);
    });
});
