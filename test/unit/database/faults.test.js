import {
  getBusiness,
  getOverview,
  getPartySummary,
  saveBusiness,
} from '../../../src/database';
import { openShop } from '../support/books';

const sale = { kind: 'credit', partyId: 'ram', amountMinor: 500 };

test.each([
  ['newer', values => values.set('meta', '{"format":3}')],
  [
    'unreadable',
    values => values.set('meta', '{"form').set('b2/indexVersion', '0'),
  ],
])('a store that is %s is reported and left as it is', async (why, damage) => {
  const { storage, reopen } = await openShop();
  damage(storage.values);
  const before = new Map(storage.values);
  await expect(reopen()).rejects.toMatchObject({ name: 'StoreError', why });
  expect(storage.values).toEqual(before);
});

test.each([
  ['garbled', (values, key) => values.set(key, '{')],
  ['missing', (values, key) => values.delete(key)],
])('%s derived keys are rebuilt from the records', async (_name, damage) => {
  const { storage, reopen, add } = await openShop();
  await add(sale);
  for (const key of await storage.getAllKeys())
    if (key.startsWith('b1/d/')) damage(storage.values, key);
  expect(await (await reopen()).read(getOverview)).toMatchObject({
    parties: 2,
    entries: 1,
    toReceiveMinor: 500,
  });
});

test('twenty saves at once all reach the balance', async () => {
  const { book, add } = await openShop();
  await Promise.all(Array.from({ length: 20 }, () => add(sale)));
  expect((await book.read(getOverview)).toReceiveMinor).toBe(10_000);
});

test('a replacement takes over only once it is whole', async () => {
  const { book, storage, reopen } = await openShop();
  const fill = other =>
    other.write(tx =>
      saveBusiness(tx, {
        name: 'New Shop',
        ownerName: 'Owner',
        currency: 'INR',
      }),
    );
  await expect(
    book.replace(other =>
      fill(other).then(() => Promise.reject(new Error('no signal'))),
    ),
  ).rejects.toThrow('no signal');
  expect((await (await reopen()).read(getBusiness)).name).toBe('Sample Stores');

  await book.read(getOverview);
  await book.replace(fill);
  expect((await book.read(getOverview)).parties).toBe(0);
  expect((await (await reopen()).read(getBusiness)).name).toBe('New Shop');
  expect(
    (await storage.getAllKeys()).filter(key => key.startsWith('b1/')),
  ).toEqual([]);
});

test('a watched query runs again when, and only when, what it read changes', async () => {
  const { book, add } = await openShop();
  const seen = [];
  const stop = book.watch(
    tx => getPartySummary(tx, 'ram'),
    party => seen.push(party.balanceMinor),
    error => seen.push(error),
  );
  await add(sale);
  await add({ kind: 'cash_in', amountMinor: 1 });
  await add(sale);
  await book.read(getOverview);
  stop();
  await add(sale);
  await book.read(getOverview);
  expect(seen).toEqual([0, 500, 1000]);
});
