import {
  getRecord,
  getRepeatFormStart,
  saveAccount,
} from '../../../src/database';
import {
  getRepeatPatch,
  toRepeatInput,
} from '../../../src/domain/repeats/repeatDraft';
import { openShop, refusedFor } from '../support/books';
import {
  MILK,
  readWaitingDays,
  recordRepeats,
  RENT,
  saveRepeats,
} from './support';

const FORMAT = { currency: 'INR', decimalSign: '.' };
const TODAY = '2027-01-31';

let book, add;
beforeEach(async () => {
  ({ book, add } = await openShop({ today: TODAY }));
});

async function openForm(source) {
  return (await book.read(tx => getRepeatFormStart(tx, source, FORMAT))).draft;
}

function saveEdit(draft, changes) {
  return saveRepeats(
    book,
    getRepeatPatch(draft, { ...draft, ...changes }, FORMAT),
  );
}

test.each([
  [{ kind: 'credit', partyId: 'ram' }, ['2027-02-01', '2027-02-02']],
  [{ kind: 'expense', categoryId: 'rent' }, ['2027-02-28', '2027-03-31']],
])('repeating %j of 31 January starts with %j', async (fields, expected) => {
  const entry = await add({ ...fields, amountMinor: 100 });

  const draft = await openForm({ entryId: entry.id });
  await saveRepeats(book, toRepeatInput(draft, FORMAT));

  expect(await readWaitingDays(book, expected[1])).toEqual(expected);
});

test.each([
  [{ everyMonths: 3 }, ['2027-02-28', '2027-05-31']],
  [
    { monthlyFrom: '2027-02-05', monthDay: undefined },
    ['2027-02-05', '2027-03-05'],
  ],
  [{ frequency: 'weekly' }, ['2027-02-01', '2027-02-02']],
])('rent on the 31st, edited by %j, goes on %j', async (changes, expected) => {
  await saveRepeats(book, { ...RENT, from: '2026-10-31' });
  await recordRepeats(book, TODAY);

  await saveEdit(await openForm({ repeatId: 'rent' }), changes);

  expect(await readWaitingDays(book, expected[1])).toEqual(expected);
});

test('an edit keeps a price that changed while the form was open', async () => {
  await saveRepeats(book, MILK);
  const draft = await openForm({ repeatId: 'milk' });
  await saveRepeats(book, { id: 'milk', priceMinor: 6000 });

  await saveEdit(draft, { quantity: '2' });

  expect(await book.read(tx => getRecord(tx, 'repeats', 'milk'))).toMatchObject(
    { priceMinor: 6000, quantityMilli: 2000 },
  );
});

test('the form asks for an account in place of an archived one', async () => {
  await saveRepeats(book, RENT);
  await book.write(tx =>
    saveAccount(tx, { id: 'bank', archived: true }, 'yearly'),
  );

  const draft = await openForm({ repeatId: 'rent' });

  expect(() => saveEdit(draft, {})).toThrow(
    refusedFor({ accountId: 'accountNeeded' }),
  );
});
