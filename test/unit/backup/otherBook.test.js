import {
  accountBalances,
  accountsBalanceMinor,
  closeDay,
  editRecord,
  getCatalog,
  getCount,
  getRecord,
  listAccountOpenings,
  saveAccount,
  saveAccountOpening,
  saveCategory,
} from '../../../src/database';
import { BUSINESS_ID } from '../../../src/domain/records';
import { restored } from '../../../src/domain/backup/restore';
import { RENT, saveRepeats } from '../repeats/support';
import { openShop, saveAll, TODAY } from '../support/books';
import { copyOf, restoreInto } from './copies';

/** A book with an account Till that opens at 1,000, and an expense of 100 under Packing. Both have the id `id`. */
async function openShopWithTill(id, kind = 'cash') {
  const shop = await openShop();
  await shop.book.write(async tx => {
    await saveAccount(tx, { id, name: 'Till', kind }, 'yearly');
    await saveAccountOpening(tx, id, { amountMinor: 1000 });
    await saveCategory(tx, { id, name: 'Packing' });
  });
  await shop.add({
    kind: 'expense',
    accountId: id,
    categoryId: id,
    amountMinor: 100,
  });
  return shop;
}

let shop, file;
beforeEach(async () => {
  shop = await openShopWithTill('ours');
  const { book } = await openShopWithTill('theirs');
  await saveRepeats(book, {
    ...RENT,
    accountId: 'theirs',
    categoryId: 'theirs',
  });
  await book.write(tx =>
    closeDay(tx, { accountId: 'theirs', date: TODAY }, 900),
  );
  file = await copyOf(book);
});

async function readTills() {
  const { accounts } = await shop.book.read(accountBalances);
  return accounts
    .filter(({ name }) => name.startsWith('Till'))
    .map(({ id, name, balanceMinor }) => [id, name, balanceMinor]);
}

describe("merging another book's file", () => {
  beforeEach(() => restoreInto(shop, file, 'merge'));

  test("leaves one account of a name, with both books' entries", async () => {
    expect(await readTills()).toEqual([['ours', 'Till', 800]]);
  });

  test('leaves one category of a name', async () => {
    const { categories } = await shop.book.read(getCatalog);
    expect(categories.filter(({ name }) => name === 'Packing')).toHaveLength(1);
  });

  test("keeps only this book's opening balance", async () => {
    expect(await shop.book.read(listAccountOpenings)).toMatchObject([
      { id: 'opening-ours' },
    ]);
  });

  test('moves its repeats to the kept account and category', async () => {
    expect(
      await shop.book.read(tx => getRecord(tx, 'repeats', RENT.id)),
    ).toMatchObject({ accountId: 'ours', categoryId: 'ours' });
  });

  test('moves its counts to the kept account', async () => {
    expect(
      await shop.book.read(tx =>
        getCount(tx, { accountId: 'ours', date: TODAY }),
      ),
    ).toMatchObject({ countedMinor: 900 });
  });

  test('changes nothing the second time', async () => {
    expect(await restoreInto(shop, file, 'merge')).toEqual([]);
  });
});

test('a merge numbers an account of the same name and another kind', async () => {
  const { book } = await openShopWithTill('theirs', 'bank');

  await restoreInto(shop, await copyOf(book), 'merge');

  expect(await readTills()).toEqual([
    ['ours', 'Till', 900],
    ['theirs', 'Till 2', 900],
  ]);
});

test('a replace numbers the account that it archives', async () => {
  await restoreInto(shop, file, 'replace');

  expect(await readTills()).toEqual([
    ['ours', 'Till 2', 0],
    ['theirs', 'Till', 900],
  ]);
});

describe('merging the file of a lost phone', () => {
  const getCash = book => book.read(tx => accountsBalanceMinor(tx, 'cash'));
  async function openNewBook() {
    const { book } = await openShop();
    await book.write(tx =>
      editRecord(tx, 'business', { id: BUSINESS_ID, createdAt: tx.nowMs + 1 }),
    );
    return book;
  }

  let oldFile;
  beforeEach(async () => {
    const { book } = await openShop();
    await saveAll(book, [
      {
        kind: 'cash_in',
        reason: 'opening',
        amountMinor: 1000,
        date: '2026-10-01',
      },
      { kind: 'cash_in', amountMinor: 8000, date: '2026-12-01' },
    ]);
    await book.write(tx =>
      closeDay(tx, { accountId: 'cash', date: '2026-12-02' }, 8960),
    );
    oldFile = await copyOf(book);
  });

  test.each([1000, 7960, 8960, 9100])(
    'keeps a new opening balance of %d true',
    async amountMinor => {
      const book = await openNewBook();
      await book.write(tx => saveAccountOpening(tx, 'cash', { amountMinor }));

      await restoreInto({ book }, oldFile, 'merge');

      expect(await getCash(book)).toBe(amountMinor);
    },
  );

  describe('into a book that opened lower', () => {
    let book;
    beforeEach(async () => {
      book = await openNewBook();
      await book.write(tx =>
        saveAccountOpening(tx, 'cash', { amountMinor: 7960 }),
      );
      await restoreInto({ book }, oldFile, 'merge');
    });

    test('starts with the file’s opening balance', async () => {
      expect(await book.read(listAccountOpenings)).toMatchObject([
        { kind: 'cash_in', amountMinor: 1000 },
      ]);
    });

    test('changes nothing the second time', async () => {
      expect(await restoreInto({ book }, oldFile, 'merge')).toEqual([]);
    });
  });

  test('keeps a count on the day of the new opening balance true', async () => {
    const book = await openNewBook();
    await book.write(tx =>
      saveAccountOpening(tx, 'cash', { amountMinor: 9100 }),
    );
    await book.write(tx =>
      closeDay(tx, { accountId: 'cash', date: TODAY }, 9050),
    );

    await restoreInto({ book }, oldFile, 'merge');

    expect(await getCash(book)).toBe(9050);
  });

  test('keeps a new count true', async () => {
    const book = await openNewBook();
    await book.write(tx =>
      closeDay(tx, { accountId: 'cash', date: TODAY }, 9100),
    );

    await restoreInto({ book }, oldFile, 'merge');

    expect(await getCash(book)).toBe(9100);
  });

  test('adds its cash to a book that stated none', async () => {
    const book = await openNewBook();
    await saveAll(book, [{ kind: 'cash_in', amountMinor: 40 }]);

    await restoreInto({ book }, oldFile, 'merge');

    expect(await getCash(book)).toBe(9000);
  });
});

test("merging a book's own backup brings a lost entry back without changing a later count", async () => {
  const { book, add } = await openShop();
  const { id } = await add({ kind: 'cash_in', amountMinor: 8000 });
  const backup = await copyOf(book);
  await book.write(tx =>
    closeDay(tx, { accountId: 'cash', date: TODAY }, 7960),
  );
  const damaged = await copyOf(book);
  damaged.entries.delete(id);

  const { counts } = restored(damaged, backup, 'merge');

  expect([...counts.values()]).toMatchObject([{ differenceMinor: -40 }]);
});
