import * as db from '../../../src/database';
import { refusedFor } from '../support/books';
import { allocate, createPayment, createSale, openBillShop } from './support';

let shop;
const mergeSitaIntoRam = () =>
  db.mergeParties(shop.book, { sourceId: 'sita', targetId: 'ram' });

beforeEach(async () => {
  shop = await openBillShop();
  await shop.write(db.saveParty, { id: 'sita', phone: '9876543210' });
  await shop.add(createSale(100, { id: 'old', date: '2026-11-01' }));
  await shop.add(createSale(500, { id: 'bill', partyId: 'sita' }));
  await shop.add(
    createPayment(200, { partyId: 'sita', ...allocate({ bill: 200 }) }),
  );
  await shop.add(createSale(7, { id: 'binned', partyId: 'sita' }));
  await shop.write(db.moveToBin, 'entries', 'binned');
});

test('a merge leaves one ledger, in which payments keep their bills', async () => {
  await mergeSitaIntoRam();

  expect(await shop.getOpenBills()).toEqual({ old: 100, bill: 300 });
  expect(await shop.read(db.getPartySummary, 'sita')).toBeUndefined();
});

test('a binned entry is restored into the merged ledger', async () => {
  await mergeSitaIntoRam();

  await shop.write(db.restoreFromBin, 'entries', 'binned');

  expect(await shop.getBalance()).toBe(407);
});

test('the kept party gains a phone that only the other had', async () => {
  await mergeSitaIntoRam();

  expect(await shop.read(db.getPartyDetail, 'ram')).toMatchObject({
    name: 'Ramesh',
    phone: '9876543210',
  });
});

test('the kept party has both phones when they differ', async () => {
  await shop.write(db.saveParty, { id: 'ram', phone: '9000000001' });

  await mergeSitaIntoRam();

  expect(await shop.read(db.getPartyDetail, 'ram')).toMatchObject({
    phone: '9000000001, 9876543210',
  });
});

test('Undo brings back both parties as they were', async () => {
  const before = await shop.read(db.listParties);

  await db.undoPartyMerge(shop.book, await mergeSitaIntoRam());

  expect(await shop.read(db.listParties)).toEqual(before);
  expect(await shop.read(db.getRecord, 'entries', 'binned')).toMatchObject({
    partyId: 'sita',
    deleted: true,
  });
});

test('Undo keeps a phone that was changed after the merge', async () => {
  const merge = await mergeSitaIntoRam();
  await shop.write(db.saveParty, { id: 'ram', phone: '9000000001' });

  await db.undoPartyMerge(shop.book, merge);

  expect(await shop.read(db.getPartyDetail, 'ram')).toMatchObject({
    phone: '9000000001',
  });
});

test('a customer is not merged with a supplier', async () => {
  await expect(
    db.mergeParties(shop.book, { sourceId: 'sita', targetId: 'mill' }),
  ).rejects.toEqual(refusedFor({ record: 'mergeTypesDiffer' }));
});
