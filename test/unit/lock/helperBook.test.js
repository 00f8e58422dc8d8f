import {
  archiveParty,
  closeDay,
  createHelperBook,
  findInclusionQuestions,
  getCatalog,
  getRecord,
  getRound,
  includeInFigure,
  keptDraft,
  moveToBin,
  recordRound,
  saveAccount,
  saveEntry,
  saveParty,
  saveRepeat,
  saveSettings,
  setBillsDisputed,
  skipRepeat,
  sumDaybook,
  undoRound,
} from '../../../src/database';
import { addDays, ALL_TIME } from '../../../src/domain/calendar/days';
import { getCashTakenMinor } from '../../../src/domain/search/entryFilters';
import { openForm } from '../entry/support';
import { MILK, RENT, saveRepeats } from '../repeats/support';
import { entryOf, openShop, refusedFor, TODAY } from '../support/books';

const YESTERDAY = addDays(TODAY, -1);
const SALE = { kind: 'credit', partyId: 'ram', amountMinor: 40_000 };
const PAYMENT = { ...SALE, kind: 'payment', amountMinor: 10_000 };
const CASH_IN = { kind: 'cash_in', amountMinor: 5000 };
const TODAYS_MILK = [{ repeatId: 'milk', day: TODAY }];
const OWNER_ONLY = refusedFor({ record: 'ownerOnly' });

const addEntry = fields => tx => saveEntry(tx, entryOf(fields));

let book, helperBook;

beforeEach(async () => {
  ({ book } = await openShop());
  await book.write(addEntry({ ...SALE, id: 'sale' }));
  await saveRepeats(book, { ...MILK, from: YESTERDAY }, RENT);
  helperBook = createHelperBook(book);
});

test.each([
  ['sale', SALE],
  ['payment', PAYMENT],
  ['cash in', CASH_IN],
])("today's %s is saved and marked", async (_, fields) => {
  expect((await helperBook.write(addEntry(fields))).byHelper).toBe(true);
});

test.each(
  Object.entries({
    'an edit': tx => saveEntry(tx, { id: 'sale', amountMinor: 4000 }),
    'a delete': tx => moveToBin(tx, 'entries', 'sale'),
    'a dispute': tx => setBillsDisputed(tx, ['sale'], true),
    'an earlier date': addEntry({ ...SALE, date: YESTERDAY }),
    'a discount': addEntry({ ...PAYMENT, discountMinor: 100 }),
    'a return': addEntry({ ...PAYMENT, reason: 'return' }),
    'a refund': addEntry({ ...SALE, reason: 'refund' }),
    'an opening balance': addEntry({ ...SALE, reason: 'opening' }),
    'cash out': addEntry({ ...CASH_IN, kind: 'cash_out' }),
    'paying a supplier': addEntry({ ...PAYMENT, partyId: 'mill' }),
    'a new supplier': tx =>
      saveParty(tx, { id: 'new', type: 'supplier', name: 'New' }),
    'renaming a customer': tx => saveParty(tx, { id: 'ram', name: 'Other' }),
    'archiving a customer': tx => archiveParty(tx, 'ram', true),
    'deleting a customer': tx => moveToBin(tx, 'parties', 'ram'),
    'a new account': tx =>
      saveAccount(tx, { id: 'new', name: 'New', kind: 'bank' }, 'yearly'),
    'a count': tx => closeDay(tx, { accountId: 'cash', date: TODAY }, 0),
    'a setting': tx => saveSettings(tx, { reminderLanguage: 'hi' }),
    'a new price': tx => saveRepeat(tx, { id: 'milk', priceMinor: 100 }),
    'a pause': tx =>
      skipRepeat(tx, 'milk', { from: TODAY, to: addDays(TODAY, 5) }),
  }),
)('%s is refused', async (_, work) => {
  await expect(helperBook.write(work)).rejects.toEqual(OWNER_ONLY);
});

test("an edit of the helper's own entry is refused", async () => {
  const { id } = await helperBook.write(addEntry(SALE));
  await expect(
    helperBook.write(tx => saveEntry(tx, { id, amountMinor: 4000 })),
  ).rejects.toEqual(OWNER_ONLY);
});

test('including an entry in a counted difference is refused', async () => {
  await book.write(tx =>
    closeDay(tx, { accountId: 'cash', date: TODAY }, 9000),
  );
  const [question] = await book.read(tx =>
    findInclusionQuestions(tx, entryOf(CASH_IN)),
  );
  await expect(
    helperBook.write(tx => includeInFigure(tx, question)),
  ).rejects.toEqual(OWNER_ONLY);
});

test("the owner's edit keeps the mark", async () => {
  const { id } = await helperBook.write(addEntry(SALE));
  const form = await openForm(book, { entryId: id });
  expect((await form.update({ amount: '40' }).save()).byHelper).toBe(true);
});

test('a sale unarchives its customer', async () => {
  await book.write(tx => archiveParty(tx, 'ram', true));
  await (await openForm(helperBook, SALE)).save();
  expect(
    (await book.read(tx => getRecord(tx, 'parties', 'ram'))).archived,
  ).toBe(false);
});

test("the helper cannot read the owner's draft", async () => {
  await book.write(tx => keptDraft.set(tx, { amount: '5' }));
  expect(await helperBook.read(keptDraft.get)).toBeUndefined();
});

test("yesterday's draft is saved as today's entry", async () => {
  const { draft } = await openForm(helperBook, SALE);
  const form = await openForm(helperBook, {
    draft: { ...draft, date: YESTERDAY },
  });
  expect((await form.save()).date).toBe(TODAY);
});

test("the cash taken leaves out UPI, credit and the owner's entries", async () => {
  await book.write(addEntry(CASH_IN));
  for (const fields of [
    CASH_IN,
    PAYMENT,
    { ...PAYMENT, accountId: 'upi' },
    { ...SALE, paidNowMinor: 700 },
  ])
    await helperBook.write(addEntry(fields));

  const { period } = await sumDaybook(book, {
    period: ALL_TIME,
    filter: 'helper',
  });

  const { accounts } = await book.read(getCatalog);
  expect(getCashTakenMinor(period, accounts)).toBe(15_700);
});

describe('the round', () => {
  test('leaves out what the shop pays', async () => {
    const lines = await helperBook.read(tx => getRound(tx, TODAY));
    expect(lines.map(line => line.repeat.id)).toEqual(['milk']);
  });

  test("is marked as the helper's, also after the owner's Undo", async () => {
    await undoRound(book, await recordRound(book, TODAYS_MILK));
    const { entries } = await recordRound(helperBook, TODAYS_MILK);
    expect(entries).toMatchObject([{ byHelper: true, deleted: false }]);
  });

  test('of an earlier day is refused', async () => {
    await expect(
      recordRound(helperBook, [{ repeatId: 'milk', day: YESTERDAY }]),
    ).rejects.toEqual(OWNER_ONLY);
  });

  test('cannot be undone', async () => {
    const round = await recordRound(helperBook, TODAYS_MILK);
    await expect(undoRound(helperBook, round)).rejects.toEqual(OWNER_ONLY);
  });
});
