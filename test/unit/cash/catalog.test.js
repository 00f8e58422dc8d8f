import {
  getAccountOpening,
  getCatalog,
  getCatalogUse,
  moveToBin,
  restoreFromBin,
  saveAccountWithOpening,
  saveCategory,
} from '../../../src/database';
import { openShop, refusedFor, TODAY } from '../support/books';

const BANK = { id: 'bank', name: 'bank', kind: 'bank' };

async function openAccounts() {
  const shop = await openShop();
  return {
    ...shop,
    save: (input, amountMinor = 0, date = TODAY) =>
      shop.book.write(tx =>
        saveAccountWithOpening(tx, input, { amountMinor, date }, 'yearly'),
      ),
    opening: () => shop.book.read(tx => getAccountOpening(tx, 'bank')),
  };
}

test.each(['rent', ' RÉNT. ', 'Tea  and-snacks', 'किराया', 'तनख्वाह'])(
  'the category name %j is taken',
  async name => {
    const { book } = await openShop();
    await expect(
      book.write(tx => saveCategory(tx, { id: 'new', name })),
    ).rejects.toEqual(refusedFor({ name: 'nameTaken' }));
  },
);

test.each(['CASH', 'नकद', 'U.P.I.', 'Bank'])(
  'the account name %j is taken, even by an archived account',
  async name => {
    const { save } = await openAccounts();
    await save({ ...BANK, archived: true });
    await expect(save({ id: 'new', name, kind: 'other' })).rejects.toEqual(
      refusedFor({ name: 'nameTaken' }),
    );
  },
);

test('a record may respell its own name', async () => {
  const { book } = await openShop();

  const category = await book.write(tx =>
    saveCategory(tx, { id: 'rent', name: 'RENT' }),
  );

  expect(category.name).toBe('RENT');
});

test('a category is not restored while another has its name', async () => {
  const { book } = await openShop();
  await book.write(tx => moveToBin(tx, 'categories', 'rent'));
  await book.write(tx => saveCategory(tx, { id: 'new', name: 'किराया' }));

  await expect(
    book.write(tx => restoreFromBin(tx, 'categories', 'rent')),
  ).rejects.toEqual(refusedFor({ record: 'namesakeInBook' }));
});

test('an opening balance is one entry, through a change, a clearing and a new start', async () => {
  const { save, opening } = await openAccounts();
  for (const [amountMinor, entries] of [
    [500, 1],
    [700, 1],
    [0, 0],
    [900, 1],
  ]) {
    await save(BANK, amountMinor);
    const stored = await opening();
    expect([stored.amountMinor, stored.entries.length]).toEqual([
      amountMinor,
      entries,
    ]);
  }
});

test('two openings from merged books show as their sum, and become one only when it is changed', async () => {
  const { add, save, opening } = await openAccounts();
  for (const amountMinor of [300, 400])
    await add({
      kind: 'cash_in',
      reason: 'opening',
      accountId: 'bank',
      amountMinor,
    });
  await save({ ...BANK, name: 'SBI' }, 700);
  expect((await opening()).entries).toHaveLength(2);
  await save(BANK, 400);
  expect((await opening()).entries).toMatchObject([{ amountMinor: 400 }]);
});

test('an opening added late is offered the day of the account’s first entry', async () => {
  const { add, opening } = await openAccounts();
  await add({ kind: 'cash_in', amountMinor: 9, date: '2026-10-05' });
  expect((await opening()).date).toBe(TODAY);
  await add({
    kind: 'transfer',
    toAccountId: 'bank',
    amountMinor: 5,
    date: '2026-12-01',
  });
  expect((await opening()).date).toBe('2026-12-01');
});

test('an account and its opening balance are saved together or not at all', async () => {
  const { book, save, opening } = await openAccounts();
  await expect(
    save({ id: 'new', name: 'SBI', kind: 'bank' }, 500, '2027-02-01'),
  ).rejects.toEqual(refusedFor({ date: 'dateInFuture' }));
  expect((await book.read(getCatalog)).accounts).toHaveLength(4);
  await save({ ...BANK, archived: true }, 500);
  expect((await opening()).amountMinor).toBe(500);
});

test.each([
  ['accounts', 'bank'],
  ['categories', 'rent'],
])('the use of %s tells live entries from deleted ones', async (list, id) => {
  const { book, add } = await openShop();
  const getUse = () => book.read(tx => getCatalogUse(tx, list, id));
  expect(await getUse()).toBe('none');
  const entry = await add({
    kind: 'expense',
    accountId: 'bank',
    categoryId: 'rent',
    amountMinor: 5,
  });
  expect(await getUse()).toBe('entries');
  await book.write(tx => moveToBin(tx, 'entries', entry.id));
  expect(await getUse()).toBe('deletedEntries');
});
