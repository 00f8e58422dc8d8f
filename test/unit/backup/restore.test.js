import {
  getCatalog,
  getOverview,
  getRecord,
  listAttachments,
  moveToBin,
  restoreFromBin,
  saveAccount,
  saveBusiness,
  saveCategory,
  saveParty,
  savePhotos,
} from '../../../src/database';
import {
  businessOf,
  newCopy,
  putIn,
  summarise,
} from '../../../src/domain/backup/copy';
import { describeRestore } from '../../../src/domain/backup/preview';
import { editsBetween, restored } from '../../../src/domain/backup/restore';
import { openShop, refusedFor } from '../support/books';
import { copyOf, restoreInto } from './copies';

let shop;
beforeEach(async () => (shop = await openShop()));

const write = work => shop.book.write(work);
const backUp = () => copyOf(shop.book);
const restore = (backup, mode) => restoreInto(shop, backup, mode);
const overview = () => shop.book.read(getOverview);
const bin = (collection, id) => write(tx => moveToBin(tx, collection, id));
const record = (collection, id) => write(tx => getRecord(tx, collection, id));
const sell = (id, amountMinor, fields) =>
  shop.add({ id, kind: 'credit', partyId: 'ram', amountMinor, ...fields });
const party = (id, type, fields) =>
  write(tx => saveParty(tx, { id, type, name: id, ...fields }));
const photos = ids => ids.map(id => ({ id, mime: 'image/jpeg', sizeBytes: 9 }));
const changePhotos = (from, to) =>
  write(tx => savePhotos(tx, 'a', photos(from), photos(to)));
const photoIds = async () =>
  (await write(tx => listAttachments(tx, 'a'))).map(({ id }) => id).sort();

describe('after a deletion, an edit and a new entry', () => {
  let backup;
  beforeEach(async () => {
    await sell('deleted', 100);
    await sell('edited', 20);
    await sell('binned-before', 7);
    await bin('entries', 'binned-before');
    backup = await backUp();
    await bin('entries', 'deleted');
    await sell('edited', 30);
    await sell('later', 4000);
  });

  test.each([
    ['merge', 4130, { back: 1, changed: 0, removed: 0 }],
    ['replace', 120, { back: 1, changed: 1, removed: 1 }],
  ])('%s leaves %i, as its preview says', async (mode, owed, entries) => {
    const now = await backUp();
    const result = restored(now, backup, mode);
    const preview = describeRestore(now, result, editsBetween(now, result));
    expect(preview).toMatchObject({
      moves: { entries },
      after: { toReceiveMinor: owed },
      profileChanges: false,
      balances: [
        {
          name: 'Ramesh',
          before: { balanceMinor: 4030 },
          after: { balanceMinor: owed },
        },
      ],
    });
    await restore(backup, mode);
    expect(preview.after).toMatchObject(await overview());
  });

  test('a later entry can be taken out of the bin after a replace', async () => {
    await restore(backup, 'replace');
    await write(tx => restoreFromBin(tx, 'entries', 'later'));
    expect((await overview()).toReceiveMinor).toBe(4120);
  });
});

test('a later party goes to the bin with its entries, and comes out with them', async () => {
  const backup = await backUp();
  await party('new', 'customer');
  await sell('a', 500, { partyId: 'new' });
  expect(await restore(backup, 'replace')).toHaveLength(1);
  expect((await overview()).toReceiveMinor).toBe(0);
  await write(tx => restoreFromBin(tx, 'parties', 'new'));
  expect((await overview()).toReceiveMinor).toBe(500);
});

test('a merge brings a deleted party back with its later entries too', async () => {
  await sell('a', 500);
  const backup = await backUp();
  await sell('b', 60);
  await bin('parties', 'ram');
  await restore(backup, 'merge');
  expect((await overview()).toReceiveMinor).toBe(560);
});

test('a merge does not double an opening balance that was entered again', async () => {
  const opening = { kind: 'cash_in', reason: 'opening' };
  await shop.add({ ...opening, id: 'drawer', amountMinor: 900 });
  await sell('old', 500, { reason: 'opening' });
  const backup = await backUp();
  await bin('entries', 'drawer');
  await bin('entries', 'old');
  await shop.add({ ...opening, amountMinor: 950 });
  await sell('new', 600, { reason: 'opening' });
  expect(await restore(backup, 'merge')).toEqual([]);
});

test('a merge does not add an opening balance to the earlier entries that replaced it', async () => {
  await sell('opening', 500, { reason: 'opening' });
  const backup = await backUp();
  await sell('earlier', 500, { date: '2026-12-01' });
  await bin('entries', 'opening');

  await restore(backup, 'merge');

  expect((await overview()).toReceiveMinor).toBe(500);
});

test('a replace archives a later account that binned entries name, and bins an unused category', async () => {
  const backup = await backUp();
  await write(async tx => {
    await saveAccount(tx, { id: 'card', name: 'Card', kind: 'card' }, 'yearly');
    await saveCategory(tx, { id: 'gifts', name: 'Gifts' });
  });
  await shop.add({ kind: 'cash_in', accountId: 'card', amountMinor: 5 });
  await restore(backup, 'replace');
  const { accounts, categories } = await shop.book.read(getCatalog);
  expect(accounts).toContainEqual(
    expect.objectContaining({ id: 'card', archived: true, deleted: false }),
  );
  expect(categories.map(({ id }) => id)).not.toContain('gifts');
});

test("a replace's preview calls a later account archived, and a later photo erased", async () => {
  await sell('a', 500);
  const backup = await backUp();
  await write(tx =>
    saveAccount(tx, { id: 'card', name: 'Card', kind: 'card' }, 'yearly'),
  );
  await shop.add({ kind: 'cash_in', accountId: 'card', amountMinor: 5 });
  await changePhotos([], ['p1']);
  const now = await backUp();
  const result = restored(now, backup, 'replace');

  expect(
    describeRestore(now, result, editsBetween(now, result)).moves,
  ).toMatchObject({
    accounts: { archived: 1, changed: 0 },
    attachments: { erased: 1, removed: 0 },
  });
});

describe('replacing a book whose customer has become a supplier', () => {
  let safetyBackup;
  beforeEach(async () => {
    await party('other', 'customer');
    await sell('sale', 500);
    const backup = await backUp();
    await sell('sale', 500, { partyId: 'other' });
    await party('ram', 'supplier');
    await sell('purchase', 70);
    safetyBackup = await backUp();
    await restore(backup, 'replace');
  });

  test('brings back the customer and the sale', async () => {
    expect((await record('parties', 'ram')).type).toBe('customer');
    expect(await overview()).toMatchObject({
      toReceiveMinor: 500,
      toPayMinor: 0,
    });
  });

  test('keeps the bin from restoring the purchase as a sale', async () => {
    await expect(
      write(tx => restoreFromBin(tx, 'entries', 'purchase')),
    ).rejects.toEqual(refusedFor({ record: 'entryOtherPartyType' }));
  });

  test('keeps a merge from restoring the purchase as a sale', async () => {
    expect(await restore(safetyBackup, 'merge')).toEqual([]);
  });

  test('is undone by replacing it with the safety backup', async () => {
    await restore(safetyBackup, 'replace');
    expect((await overview()).toPayMinor).toBe(70);
  });
});

test('the currency of entries in the bin stays, and a limit in another is not restored', async () => {
  await party('ram', 'customer', { creditLimitMinor: 500_000 });
  const backup = await backUp();
  await party('ram', 'customer', { creditLimitMinor: undefined });
  await write(tx =>
    saveBusiness(tx, { name: 'New name', ownerName: 'O', currency: 'JPY' }),
  );
  await sell('a', 500);
  await restore(backup, 'replace');
  expect(businessOf(await backUp())).toMatchObject({
    name: 'Sample Stores',
    currency: 'JPY',
  });
  expect((await record('parties', 'ram')).creditLimitMinor).toBeUndefined();
});

describe('photos', () => {
  let backup;
  beforeEach(async () => {
    await sell('a', 500);
    await changePhotos([], ['p1', 'p2']);
    backup = await backUp();
    await changePhotos(['p1', 'p2'], ['q1', 'q2', 'q3', 'q4']);
  });

  test('a merge brings back as many as the entry has room for', async () => {
    await restore(backup, 'merge');
    expect(await photoIds()).toEqual(['p1', 'q1', 'q2', 'q3', 'q4']);
  });

  test('a replace leaves just those of the backup', async () => {
    await restore(backup, 'replace');
    expect(await photoIds()).toEqual(['p1', 'p2']);
  });

  test.each(['merge', 'replace'])(
    'one uploaded after the backup keeps its key in a %s',
    async mode => {
      const now = await backUp();
      putIn(now, 'attachments', {
        ...now.attachments.get('p1'),
        remoteKey: 'key',
      });
      expect(restored(now, backup, mode).attachments.get('p1')).toMatchObject({
        deleted: false,
        remoteKey: 'key',
      });
    },
  );
});

test.each(['merge', 'replace'])(
  'a %s brings back records that the cloud has lost, parents first',
  async mode => {
    await sell('a', 500);
    const backup = await backUp();
    const now = newCopy();
    putIn(now, 'business', businessOf(backup));
    const result = restored(now, backup, mode);
    expect(summarise(result)).toEqual(summarise(backup));
    expect([
      ...new Set(editsBetween(now, result).map(edit => edit.collection)),
    ]).toEqual(['accounts', 'categories', 'parties', 'entries']);
  },
);

test('a replace keeps the party and built-ins that had not been uploaded at the backup', async () => {
  await sell('a', 500);
  const backup = await backUp();
  backup.parties.delete('ram');
  backup.accounts.delete('cash');
  backup.categories.clear();
  expect(await restore(backup, 'replace')).toEqual([]);
});
