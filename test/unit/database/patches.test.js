import {
  getBusiness,
  saveBusiness,
  saveDraft,
  saveEntry,
  saveParty,
} from '../../../src/database';
import { draftOf } from '../../../src/domain/ledger/entryDraft';
import { refusedFor, TODAY } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, syncAll, twoPhones } from '../support/phones';

const format = { currency: 'INR', decimalSign: '.' };
let server;
let a;
let b;

beforeEach(async () => {
  server = new MemoryServer();
  [a, b] = await twoPhones(server);
  await a.save('sale', 18_000, { partyId: 'ram' });
  await syncAll(a, b);
  server.pass(HOUR_MS);
});

const openForm = async () =>
  draftOf(await a.record('entries', 'sale'), [], format);
const saveForm = draft => saveDraft(a.book, draft, { today: TODAY, format });

test('a note typed in an open form keeps the amount that arrived meanwhile', async () => {
  const draft = await openForm();
  await b.save('sale', 180_000, { partyId: 'ram' });
  await syncAll(b, a);

  await saveForm({ ...draft, note: 'Milk' });

  expect((await syncAll(a, b))['entries/sale']).toMatchObject({
    amountMinor: 180_000,
    note: 'Milk',
  });
});

test('turning a sale into a payment drops a due date that arrived meanwhile', async () => {
  const draft = await openForm();
  await a.write(saveEntry, { id: 'sale', dueDate: TODAY });

  await saveForm({ ...draft, kind: 'payment' });

  const { kind, dueDate } = await a.record('entries', 'sale');
  expect([kind, dueDate]).toEqual(['payment', undefined]);
});

test('renaming a party keeps its phone', async () => {
  await a.write(saveParty, { id: 'ram', phone: '98765 43210' });

  expect(await a.write(saveParty, { id: 'ram', name: 'Ramesh' })).toMatchObject(
    { name: 'Ramesh', phone: '98765 43210' },
  );
});

test('renaming the business keeps its UPI id', async () => {
  await a.write(saveBusiness, { upiId: 'shop@bank' });

  await a.write(saveBusiness, { name: 'New Stores' });

  expect(await a.read(getBusiness)).toMatchObject({
    name: 'New Stores',
    upiId: 'shop@bank',
  });
});

test('a command cannot add a field that the schema lacks', async () => {
  await expect(
    a.write(saveEntry, { id: 'sale', colour: 'red' }),
  ).rejects.toEqual(refusedFor({ colour: 'invalid' }));
});

describe('a field from a newer version', () => {
  beforeEach(async () => {
    server.edit('entries', 'sale', {
      amountMinor: 50_000,
      items: [{ name: 'Milk' }],
    });
    await a.sync();
    server.pass(HOUR_MS);
  });

  test('does not keep its record out of the figures', async () => {
    await a.save('payment', 20_000, { partyId: 'ram', kind: 'payment' });

    expect((await a.overview()).toReceiveMinor).toBe(30_000);
  });

  test('is kept through an edit in the form and a sync', async () => {
    await saveForm({ ...(await openForm()), note: 'Edited' });

    expect((await syncAll(a, b))['entries/sale']).toMatchObject({
      note: 'Edited',
      items: [{ name: 'Milk' }],
    });
  });
});

test('a record that demands a newer format is not counted as understood', async () => {
  server.edit('entries', 'sale', { minFormat: 3 });

  expect((await a.sync()).unreadable).toBe(1);
});
