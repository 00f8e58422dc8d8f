import {
  getCatalog,
  getRecord,
  saveParty,
  saveBusiness,
  Book,
} from '../../../src/database';
import { MemoryStorage } from '../../../dev/memoryStorage';
import {
  amountSoFar,
  getNextEntry,
} from '../../../src/domain/ledger/entryDraft';
import {
  findLastEntry,
  suggestNotes,
} from '../../../src/domain/ledger/entrySuggestions';
import { openShop, refusedFor, TODAY } from '../support/books';
import { openForm, RUPEES } from './support';

const SALE = { kind: 'credit', partyId: 'ram' };
const PAYMENT = { kind: 'payment', partyId: 'ram' };
let book;
let add;

beforeEach(async () => {
  ({ book, add } = await openShop());
});

const openEdit = async (fields, format) =>
  openForm(
    book,
    { entryId: (await add({ amountMinor: 50_000, ...fields })).id },
    format,
  );

test('only an operator at the very end is forgiven while typing', () => {
  expect(
    ['500/-', '5+', '5 ÷ ', '5××20', '×5'].map(
      text => amountSoFar(text, RUPEES).amountMinor,
    ),
  ).toEqual([50_000, 500, 500, undefined, undefined]);
});

test('an unreadable Paid now is refused at its field', async () => {
  const form = await openForm(book, SALE);
  await expect(
    form.update({ amount: '500', paidNow: 'some' }).save(),
  ).rejects.toEqual(refusedFor({ paidNow: 'amountNotNumber' }));
});

test('an edit previews the balance without the entry as it was', async () => {
  const form = await openEdit(SALE);
  expect(await form.update({ amount: '50' }).getPreview()).toMatchObject({
    beforeMinor: 0,
    afterMinor: 5000,
  });
});

test.each([
  ['opening', 'opening'],
  ['loan', undefined],
])(
  'turning a credit with reason %s into a payment leaves %s',
  async (reason, expected) => {
    const form = await openForm(book, { ...SALE, reason });
    expect(form.update({ kind: 'payment' }).draft.reason).toBe(expected);
  },
);

describe('the typed sum', () => {
  test('is saved, and reopens for an edit', async () => {
    const form = await openForm(book, SALE);
    const { id } = await form.update({ amount: '8 × 35 + 220' }).save();
    expect((await openForm(book, { entryId: id })).draft.amount).toBe(
      '8 × 35 + 220',
    );
  });

  test('is dropped when one figure replaces it', async () => {
    const form = await openEdit({ ...SALE, amountExpression: '5 × 100' });
    expect(
      (await form.update({ amount: '500' }).save()).amountExpression,
    ).toBeUndefined();
  });

  test('is not reopened on a phone that reads it as another amount', async () => {
    const form = await openEdit(
      { ...SALE, amountExpression: '1.250 × 400' },
      { ...RUPEES, decimalSign: ',' },
    );
    expect(form.draft.amount).toBe('500');
  });
});

describe('Discount the last', () => {
  beforeEach(() => add({ ...SALE, amountMinor: 90_000 }));

  test.each([
    ['', 0],
    ['90', 0],
    ['809', 0],
    ['880', 2000],
    ['950', 0],
  ])('for "%s" of 900 offers %d', async (amount, expected) => {
    const form = await openForm(book, PAYMENT);
    expect(
      (await form.update({ amount }).getPreview()).discountOfferMinor,
    ).toBe(expected);
  });

  test('is unticked when the amount changes', async () => {
    const form = await openForm(book, PAYMENT);
    form.update({ amount: '880' }, { settles: true }, { amount: '810' });
    expect((await form.getPreview()).afterMinor).toBe(9000);
  });
});

describe('a due date', () => {
  test('of 15 days is recounted when the date changes', async () => {
    const form = await openForm(book, SALE);
    form.update({ amount: '5', dueInDays: 15 }, { date: '2027-01-01' });
    expect((await form.save()).dueDate).toBe('2027-01-16');
  });

  test('that was saved as 15 days is recounted by an edit', async () => {
    const form = await openEdit({ ...SALE, dueDate: '2027-01-22' });
    expect((await form.update({ date: '2027-01-01' }).save()).dueDate).toBe(
      '2027-01-16',
    );
  });

  test('that was picked in the calendar stays', async () => {
    const form = await openEdit({ ...SALE, dueDate: '2027-02-01' });
    expect((await form.update({ date: '2027-01-01' }).save()).dueDate).toBe(
      '2027-02-01',
    );
  });

  test('from credit days is recounted for another party', async () => {
    await book.write(async tx => {
      await saveParty(tx, { id: 'ram', creditDays: 15 });
      await saveParty(tx, { id: 'mill', creditDays: 3 });
    });
    const form = await openEdit({ ...SALE, dueDate: '2027-01-22' });
    expect((await form.update({ partyId: 'mill' }).save()).dueDate).toBe(
      '2027-01-10',
    );
  });

  test('in the past is accepted on an edited opening balance', async () => {
    const form = await openEdit({ ...SALE, reason: 'opening' });
    expect((await form.update({ dueDate: '2026-12-01' }).save()).dueDate).toBe(
      '2026-12-01',
    );
  });
});

test('Add another after a return starts a return', async () => {
  const entry = await add({ ...PAYMENT, reason: 'return', amountMinor: 100 });
  const { draft } = await openForm(book, getNextEntry(entry, TODAY));
  expect(draft).toMatchObject({ ...PAYMENT, reason: 'return', amount: '' });
});

test('a sale to an archived customer unarchives them', async () => {
  await book.write(tx => saveParty(tx, { id: 'ram', archived: true }));
  await (await openForm(book, { ...SALE, amountMinor: 100 })).save();
  expect(
    (await book.read(tx => getRecord(tx, 'parties', 'ram'))).archived,
  ).toBe(false);
});

test.each([{ accountId: 'bank' }, { toAccountId: 'cash' }])(
  'the change %j reverses a transfer from cash to bank',
  async change => {
    const form = await openForm(book, {
      kind: 'transfer',
      toAccountId: 'bank',
      amountMinor: 100,
    });
    expect(await form.update(change).save()).toMatchObject({
      accountId: 'bank',
      toAccountId: 'cash',
    });
  },
);

test('a category turns a Drawer short entry into an expense', async () => {
  const form = await openEdit({ kind: 'cash_out', reason: 'count' });
  const { kind, reason } = await form.update({ categoryId: 'rent' }).save();
  expect([kind, reason]).toEqual(['expense', undefined]);
});

test.each([
  [PAYMENT, true],
  [{ ...PAYMENT, reason: 'return' }, false],
  [SALE, false],
])('moving %j to a supplier reverses money: %s', async (entry, expected) => {
  const form = await openEdit(entry);
  expect(
    (await form.update({ partyId: 'mill' }).getPreview()).reversesMoney,
  ).toBe(expected);
});

test('the first entry that chooses the offered UPI account creates it', async () => {
  const newBook = await Book.open(new MemoryStorage(), {
    nowMs: () => Date.parse('2027-01-08'),
  });
  await newBook.write(tx =>
    saveBusiness(tx, { name: 'Shop', ownerName: 'Owner', currency: 'INR' }),
  );
  await (
    await openForm(newBook, {
      kind: 'cash_in',
      accountId: 'upi',
      amountMinor: 100,
    })
  ).save();
  const { accounts } = await newBook.read(getCatalog);
  expect(accounts.map(({ kind }) => kind)).toEqual(['cash', 'upi']);
});

describe('suggestions', () => {
  beforeEach(async () => {
    for (const note of ['Rice', 'milk', 'Sugar', 'Milk', ''])
      await add({ ...SALE, note, amountMinor: 100 + note.length });
    await add({ ...PAYMENT, note: 'Cheque', amountMinor: 50 });
  });

  test('Same as last is the latest entry of the same kind', async () => {
    const { recentEntries, draft } = await openForm(book, SALE);
    expect(findLastEntry(recentEntries, draft).amountMinor).toBe(100);
  });

  test.each([
    ['', ['Milk', 'Sugar', 'Rice']],
    ['su', ['Sugar']],
    ['Milk', []],
  ])('the note "%s" is offered %j', async (typed, expected) => {
    const { recentEntries, draft } = await openForm(book, SALE);
    expect(suggestNotes(recentEntries, draft, typed)).toEqual(expected);
  });

  test('the most-used category comes first', async () => {
    await add({ kind: 'expense', categoryId: 'refreshments', amountMinor: 40 });
    const { categoryIdsByUse } = await openForm(book, { kind: 'expense' });
    expect(categoryIdsByUse.slice(0, 2)).toEqual(['refreshments', 'rent']);
  });
});
