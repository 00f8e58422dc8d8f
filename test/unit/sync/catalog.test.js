import {
  accountsBalanceMinor,
  closeDay,
  getCatalog,
  moveToBin,
  restoreFromBin,
  saveAccountWithOpening,
  saveCategory,
} from '../../../src/database';
import { refusedFor } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import {
  HOUR_MS,
  LONG_AGO,
  Phone,
  syncAll,
  twoPhones,
} from '../support/phones';
import { ORDERS } from '../support/syncCases';

let server, a, b;
beforeEach(async () => {
  server = new MemoryServer();
  [a, b] = await twoPhones(server);
});

async function addAccount(phone, id, amountMinor, kind = 'bank') {
  server.pass(HOUR_MS);
  await phone.write(
    saveAccountWithOpening,
    { id, name: 'SBI', kind },
    { amountMinor, date: LONG_AGO },
    'yearly',
  );
}

async function readAddedAccounts(phone) {
  const [, ...accounts] = (await phone.read(getCatalog)).accounts;
  return Promise.all(
    accounts.map(async ({ id, name }) => [
      name,
      await phone.read(accountsBalanceMinor, { accountId: id }),
    ]),
  );
}

describe.each(ORDERS)('when %s syncs first', (_, inOrder) => {
  test('an account that both phones add with an opening balance is one account with one', async () => {
    await addAccount(a, 'first', 5000);
    await addAccount(b, 'second', 5000);

    await syncAll(...inOrder(a, b));

    expect(await readAddedAccounts(a)).toEqual([['SBI', 5000]]);
  });

  test('of two different opening balances the later counts, and the other is in both logs', async () => {
    await addAccount(a, 'first', 5000);
    await addAccount(b, 'second', 7000);

    await syncAll(...inOrder(a, b));

    expect(await readAddedAccounts(a)).toEqual([['SBI', 7000]]);
    for (const phone of [a, b])
      expect(
        (await phone.log()).find(({ kind }) => kind === 'openingReplaced')
          .record.amountMinor,
      ).toBe(5000);
  });

  test('a drawer that both phones add and count holds what was counted', async () => {
    for (const [phone, accountId] of [
      [a, 'first'],
      [b, 'second'],
    ]) {
      await addAccount(phone, accountId, 1000, 'cash');
      await phone.write(closeDay, { accountId, date: LONG_AGO }, 900);
    }

    await syncAll(...inOrder(a, b));

    expect(await readAddedAccounts(a)).toEqual([['SBI', 900]]);
  });

  test('a category that both phones add is one, with the expenses of both', async () => {
    for (const [phone, id] of [
      [a, 'first'],
      [b, 'second'],
    ]) {
      await phone.write(saveCategory, { id, name: 'Packing' });
      await phone.save(id, 10, { kind: 'expense', categoryId: id });
    }

    expect(await syncAll(...inOrder(a, b))).toMatchObject({
      'categories/second': { deleted: true },
      'entries/first': { categoryId: 'first' },
      'entries/second': { categoryId: 'first' },
    });
  });

  test('an account that one phone deletes while another uses it is archived, and not in the bin', async () => {
    await addAccount(a, 'sbi', 0);
    await syncAll(a, b);
    await a.write(moveToBin, 'accounts', 'sbi');
    await b.save('deposit', 50, { accountId: 'sbi' });

    const contents = await syncAll(...inOrder(a, b));

    expect(contents['accounts/sbi']).toMatchObject({
      archived: true,
      deleted: false,
    });
    expect(await a.bin()).toEqual([]);
  });
});

test("a third phone's entry on an account that was joined meanwhile follows it", async () => {
  await addAccount(a, 'first', 5000);
  await addAccount(b, 'second', 5000);
  await b.sync();
  const c = await Phone.open(server);
  await c.replace();
  await c.save('deposit', 50, { accountId: 'second' });

  await syncAll(a, b, c);

  expect(await readAddedAccounts(a)).toEqual([['SBI', 5050]]);
});

test('the difference that a join of two drawers deleted cannot be restored beside the one that stands', async () => {
  for (const [phone, accountId] of [
    [a, 'first'],
    [b, 'second'],
  ]) {
    await addAccount(phone, accountId, 5000, 'cash');
    await phone.write(closeDay, { accountId, date: LONG_AGO }, 4900);
  }
  await syncAll(a, b);
  const { record } = (await a.bin()).find(
    line => line.record.reason === 'count',
  );

  await expect(a.write(restoreFromBin, 'entries', record.id)).rejects.toEqual(
    refusedFor({ record: 'differenceExists' }),
  );
});
