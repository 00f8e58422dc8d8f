import {
  binPage,
  getCatalog,
  listParties,
  moveToBin,
  saveAccount,
  saveCategory,
  saveRepeat,
} from '../../../src/database';
import { CloudCopy } from '../../../src/sync/cloudCopy';
import { BUSINESS, unlink } from '../../../src/sync/link';
import { pullAtomically } from '../../../src/sync/pull';
import { startRun } from '../../../src/sync/run';
import { RENT } from '../repeats/support';
import { refusedFor, saveAll } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, Phone, syncAll, twoPhones } from '../support/phones';
import { sales } from '../support/syncCases';

const opening = { reason: 'opening' };

/** The account has one book, and a phone that has just signed in has another. */
async function twoBooks(business) {
  const server = new MemoryServer();
  const old = await Phone.withBook(server, { name: 'Cloud Stores' });
  await old.addParty('ram', { name: 'Ramesh' });
  await old.addParty('sita', { phone: '+91 98765 43210' });
  await old.save('cloudCash', 1000, opening);
  await old.save('cloudOwed', 200, { partyId: 'ram', ...opening });
  await old.sync();
  const phone = await Phone.withBook(server, business);
  await phone.addParty('ram2', { name: ' RAMESH ', phone: '90000 00001' });
  await phone.addParty('sita2', { phone: '09876543210' });
  await phone.save('phoneCash', 3000, opening);
  await phone.save('phoneOwed', 400, { partyId: 'ram2', ...opening });
  await phone.save('sale', 5, { partyId: 'ram2' });
  server.pass(HOUR_MS);
  return { server, old, phone };
}

/** Each book has its own cash account "Drawer" with an opening balance, and its own category "Packing" with an expense of 10. */
async function createBooksWithDuplicateNames(phoneAccountKind = 'cash') {
  const server = new MemoryServer();
  async function createBook(prefix, kind, openingMinor) {
    const phone = await Phone.withBook(server);
    const accountId = `${prefix}Drawer`;
    const categoryId = `${prefix}Packing`;
    await phone.write(
      saveAccount,
      { id: accountId, name: 'Drawer', kind },
      'free',
    );
    await phone.write(saveCategory, { id: categoryId, name: 'Packing' });
    await phone.save(`${prefix}Opening`, openingMinor, {
      accountId,
      ...opening,
    });
    await phone.save(`${prefix}Expense`, 10, {
      kind: 'expense',
      accountId,
      categoryId,
    });
    return phone;
  }
  const old = await createBook('cloud', 'cash', 1000);
  await old.sync();
  const phone = await createBook('phone', phoneAccountKind, 3000);
  server.pass(HOUR_MS);
  return { old, phone };
}

async function getCatalogIds(phone, collection, name) {
  const records = (await phone.read(getCatalog))[collection];
  return records.filter(record => record.name === name).map(({ id }) => id);
}

/** Runs `scene` with the app killed at its first write, then at its second, and so on until it gets through. */
async function killedAtEachWrite(scene) {
  for (let writes = 0, killed = true; killed; writes++)
    await scene(async (phone, act) => {
      phone.storage.writesLeft = writes;
      await act().catch(error => expect(error.message).toMatch(/disk is full/));
      killed = phone.storage.writesLeft < 0;
      await phone.restart();
    });
}

test('nothing moves either way before the answer, and leaving keeps no copy', async () => {
  const { server, phone } = await twoBooks();
  const documents = new Map(server.documents);
  const values = new Map(phone.storage.values);
  expect((await phone.sync()).question).toBe('twoBooks');
  const copy = await CloudCopy.open(phone.book, phone.cloud);
  await copy.download();
  await copy.discard();
  expect(server.documents).toEqual(documents);
  expect(phone.storage.values).toEqual(values);
});

test('a book that holds only a repeat is not merged without a question', async () => {
  const { server } = await twoBooks();
  const phone = await Phone.withBook(server);
  await phone.write(saveRepeat, { ...RENT, accountId: 'cash' });
  expect((await phone.sync()).question).toBe('twoBooks');
});

describe('a merge with the default choices', () => {
  let old, doubles, contents;
  beforeEach(async () => {
    const books = await twoBooks();
    old = books.old;
    doubles = await books.phone.merge();
    contents = await syncAll(books.phone, old);
  });

  test('lists the parties that are in both books', () => {
    const idPairs = doubles.parties.map(({ phone, cloud }) => [
      phone.id,
      cloud.id,
    ]);
    expect(idPairs.sort()).toEqual([
      ['ram2', 'ram'],
      ['sita2', 'sita'],
    ]);
  });

  test('lists the opening cash of both books', () => {
    expect(doubles.openings).toMatchObject([
      { phone: [{ id: 'phoneCash' }], cloud: [{ id: 'cloudCash' }] },
    ]);
  });

  test("keeps the cloud's business", () => {
    expect(contents['business/business'].name).toBe('Cloud Stores');
  });

  test('keeps the parties of both books', async () => {
    expect(await old.overview()).toMatchObject({
      parties: 4,
      toReceiveMinor: 605,
    });
  });

  test("keeps the cloud's opening cash, and deletes the phone's", async () => {
    expect((await old.overview()).cashInHandMinor).toBe(1000);
    expect((await old.read(binPage)).lines).toMatchObject([
      { record: { id: 'phoneCash' } },
    ]);
  });
});

test.each([
  [{ ram2: 'joined' }, 205, 1000],
  [{ ram2: 'joined', phoneOwed: 'both', phoneCash: 'both' }, 605, 4000],
  [{ ram2: 'cloud', phoneCash: 'phone' }, 200, 3000],
  [{ ram2: 'phone' }, 405, 1000],
])('a merge with %j', async (choices, toReceiveMinor, cashInHandMinor) => {
  const { old, phone } = await twoBooks();
  await phone.merge(() => choices);
  await syncAll(phone, old);
  expect(await old.overview()).toMatchObject({
    parties: 3,
    toReceiveMinor,
    cashInHandMinor,
  });
});

describe('a merge of books with an account and a category of the same name', () => {
  test.each([
    [{}, 980],
    [{ phoneOpening: 'phone' }, 2980],
    [{ phoneOpening: 'both' }, 3980],
  ])(
    "applies the choice %j to the account's opening balances",
    async (choices, expectedMinor) => {
      const { old, phone } = await createBooksWithDuplicateNames();
      await phone.merge(() => choices);
      await syncAll(phone, old);
      expect((await old.overview()).cashInHandMinor).toBe(expectedMinor);
    },
  );

  test("leaves only the cloud's account and category", async () => {
    const { old, phone } = await createBooksWithDuplicateNames();
    await phone.merge();
    await syncAll(phone, old);
    expect(await getCatalogIds(old, 'accounts', 'Drawer')).toEqual([
      'cloudDrawer',
    ]);
    expect(await getCatalogIds(old, 'categories', 'Packing')).toEqual([
      'cloudPacking',
    ]);
  });

  test('reassigns transfers and deleted entries too', async () => {
    const { old, phone } = await createBooksWithDuplicateNames();
    await phone.save('transfer', 5, {
      kind: 'transfer',
      toAccountId: 'phoneDrawer',
    });
    await phone.write(moveToBin, 'entries', 'phoneExpense');
    await phone.merge();
    expect(await syncAll(phone, old)).toMatchObject({
      'entries/transfer': { toAccountId: 'cloudDrawer' },
      'entries/phoneExpense': {
        accountId: 'cloudDrawer',
        categoryId: 'cloudPacking',
        deleted: true,
      },
    });
  });

  test("unarchives the cloud's account if the phone's is active", async () => {
    const { old, phone } = await createBooksWithDuplicateNames();
    const account = await old.record('accounts', 'cloudDrawer');
    await old.write(saveAccount, { ...account, archived: true }, 'free');
    await old.sync();
    await phone.merge();
    const contents = await syncAll(phone, old);
    expect(contents['accounts/cloudDrawer'].archived).toBe(false);
  });

  test('keeps accounts of different kinds apart', async () => {
    const { old, phone } = await createBooksWithDuplicateNames('bank');
    await phone.merge();
    await syncAll(phone, old);
    expect(await getCatalogIds(old, 'accounts', 'Drawer')).toHaveLength(2);
  });

  test('keeps a transfer saved between the two accounts before they are joined', async () => {
    const { old, phone } = await createBooksWithDuplicateNames();
    await phone.merge();
    await pullAtomically(
      await startRun(phone.book, phone.cloud, await phone.cloud.getHead()),
      await phone.cloud.get(BUSINESS),
    );
    const transfer = {
      kind: 'transfer',
      accountId: 'phoneDrawer',
      toAccountId: 'cloudDrawer',
    };
    await phone.save('transfer', 5, transfer);
    expect((await syncAll(phone, old))['entries/transfer']).toMatchObject(
      transfer,
    );
  });
});

test('books in different currencies do not merge', async () => {
  const { phone } = await twoBooks({ currency: 'USD' });
  await expect(phone.merge()).rejects.toEqual(
    refusedFor({ currency: 'currencyFixed' }),
  );
  expect((await phone.sync()).question).toBe('twoBooks');
});

test("a phone with an empty book takes the account's without a question", async () => {
  const { server, old } = await twoBooks();
  const phone = await Phone.withBook(server, { currency: 'USD' });
  expect((await syncAll(phone, old))['business/business']).toMatchObject({
    name: 'Cloud Stores',
    currency: 'INR',
  });
});

test('of two phones that sign in to an empty account at once, one is asked', async () => {
  const server = new MemoryServer();
  const phones = [await Phone.withBook(server), await Phone.withBook(server)];
  for (const [index, phone] of phones.entries())
    await phone.save(`sale${index}`, 5);
  const outcomes = await Promise.all(phones.map(phone => phone.sync()));
  expect(outcomes.map(({ question }) => question).sort()).toEqual([
    'twoBooks',
    undefined,
  ]);
});

test('another account asks first, and the first account just resumes', async () => {
  const server = new MemoryServer();
  const [a, b] = await twoPhones(server);
  await a.save('sale', 5);
  const other = new MemoryServer();
  a.cloud = other.connect();
  expect((await a.sync()).question).toBe('upload');
  expect(other.documents.size).toBe(0);
  a.cloud = b.cloud;
  expect(await a.sync()).toMatchObject({ sent: 1 });
});

test('a phone sends nothing to an account that another phone has deleted', async () => {
  const server = new MemoryServer();
  const [a] = await twoPhones(server);
  server.documents.clear();
  await a.save('sale', 5);
  expect((await a.sync()).question).toBe('upload');
  expect(server.documents.size).toBe(0);
});

describe('killed at any step', () => {
  test('a sync loses and doubles nothing', () =>
    killedAtEachWrite(async kill => {
      const server = new MemoryServer();
      const [a, b] = await twoPhones(server);
      await a.save('both', 1);
      await syncAll(a, b);
      for (const phone of [a, b]) {
        server.pass(HOUR_MS);
        await phone.save('both', phone === a ? 2 : 3);
        await saveAll(phone.book, sales(25));
      }
      await b.sync();
      await kill(a, a.sync);
      await syncAll(a, b);
      expect((await b.overview()).cashInHandMinor).toBe(5003);
      expect(await a.log()).toMatchObject([{ record: { amountMinor: 2 } }]);
    }));

  test('a replace leaves the old book or the new one, whole', () =>
    killedAtEachWrite(async kill => {
      const { old, phone } = await twoBooks();
      const books = [await phone.contents(), await old.contents()];
      await kill(phone, () => phone.replace());
      expect(books).toContainEqual(await phone.contents());
    }));

  test('a merge ends as it was chosen', () =>
    killedAtEachWrite(async kill => {
      const { old, phone } = await twoBooks();
      const merge = () => phone.merge(() => ({ ram2: 'joined' }));
      await kill(phone, () => merge().then(phone.sync));
      if ((await phone.sync()).question) await merge();
      await syncAll(phone, old);
      const parties = await old.read(listParties);
      expect(parties.filter(({ id }) => id.startsWith('ram'))).toMatchObject([
        { name: 'Ramesh', phone: '90000 00001', balanceMinor: 205 },
      ]);
    }));

  test('a merge joins accounts of the same name', () =>
    killedAtEachWrite(async kill => {
      const { old, phone } = await createBooksWithDuplicateNames();
      await kill(phone, () => phone.merge().then(phone.sync));
      if ((await phone.sync()).question) await phone.merge();
      await syncAll(phone, old);
      expect(await getCatalogIds(old, 'accounts', 'Drawer')).toEqual([
        'cloudDrawer',
      ]);
      expect((await old.overview()).cashInHandMinor).toBe(980);
    }));

  test('a move to a new account uploads everything', () =>
    killedAtEachWrite(async kill => {
      const { old } = await twoBooks();
      const before = await old.contents();
      const next = new MemoryServer();
      next.pass(2 * HOUR_MS);
      old.cloud = next.connect();
      await kill(old, () => unlink(old.book).then(old.sync));
      if ((await old.sync()).question === 'upload') await unlink(old.book);
      await old.sync();
      const newPhone = await Phone.open(next);
      await newPhone.replace();
      expect(await syncAll(newPhone, old)).toEqual(before);
    }));
});
