import {
  getCatalog,
  moveToBin,
  restoreFromBin,
  saveAccount,
  undoMoveToBin,
} from '../../../src/database';
import { openShop, refusedFor } from '../support/books';

test('an account over the limit is first refused for its missing name', async () => {
  const { book } = await openShop();
  await expect(
    book.write(tx =>
      saveAccount(tx, { id: 'new', name: '', kind: 'bank' }, 'free'),
    ),
  ).rejects.toEqual(refusedFor({ name: 'nameEmpty' }));
});

describe('a deleted account over the limit', () => {
  let book;
  beforeEach(async () => {
    ({ book } = await openShop());
    await book.write(tx => moveToBin(tx, 'accounts', 'bank'));
  });

  test('comes back by Undo', async () => {
    await book.write(tx => undoMoveToBin(tx, 'accounts', 'bank'));
    const { accounts } = await book.read(getCatalog);
    expect(accounts.map(({ id }) => id)).toContain('bank');
  });

  test('needs Premium to be restored from the bin', async () => {
    await expect(
      book.write(tx => restoreFromBin(tx, 'accounts', 'bank', 'free')),
    ).rejects.toEqual(refusedFor({ record: 'accountLimit' }));
  });
});
