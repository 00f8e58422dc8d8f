import { Transaction } from 'firebase-admin/firestore';
import {
  chunksAt,
  recordAt,
  snapshotsAt,
} from '../../../functions/src/backup/paths';
import { thinOut } from '../../../functions/src/backup/snapshots';
import { takeBackup } from '../../../src/api/backup';
import { BACKUPS_KEPT } from '../../../src/domain/backup/retention';
import { fakeStore, newUser } from '../support/emulators';
import {
  backUp,
  backupsOf,
  namedChunkIds,
  newShop,
  owedMinor,
  put,
  refusedFor,
  restore,
  sale,
  sales,
  storedChunkIds,
} from './support';

test('a backup is listed with its date, counts and totals', async () => {
  const user = await newShop([
    sale('a', 500),
    sale('b', 200, { kind: 'payment' }),
    sale('c', 1000, { partyId: 'mill', partyType: 'supplier' }),
    sale('d', 9, { deleted: true }),
  ]);
  const startMs = Date.now();
  const backup = await backUp(user);
  expect(await backupsOf(user)).toEqual([backup]);
  expect(backup.takenAtMs).toBeGreaterThanOrEqual(startMs);
  expect(backup.summary).toEqual({
    currency: 'INR',
    parties: 2,
    entries: 3,
    photos: 0,
    toReceiveMinor: 300,
    toPayMinor: 1000,
    cashInHandMinor: 200,
  });
});

test('a free user who calls the function directly is refused', async () => {
  const user = await newShop([sale('a', 500)], newUser);
  await expect(backUp(user)).rejects.toMatchObject(refusedFor('premiumNeeded'));
  await expect(
    takeBackup(user.load, { kind: 'daily', utcOffsetMinutes: 330 }),
  ).rejects.toMatchObject(refusedFor('premiumNeeded'));
  expect(await backupsOf(user)).toEqual([]);
  expect(await storedChunkIds(user)).toEqual([]);
});

/** A zone in which it is about noon, so that the day cannot turn during a test. */
const noonOffsetMinutes = (12 - new Date().getUTCHours()) * 60;

test.each([
  { kind: 'manual', requestId: 'once' },
  { kind: 'daily', utcOffsetMinutes: noonOffsetMinutes },
])('a repeated $kind request makes one backup', async request => {
  const user = await newShop([sale('a', 500)]);
  const ask = () => takeBackup(user.load, request);
  const [first, atOnce] = await Promise.all([ask(), ask()]);
  await put(user, 'entries', [sale('b', 1)]);
  expect([atOnce, await ask()]).toEqual([first, first]);
  expect(await backupsOf(user)).toEqual([first]);
  expect(await storedChunkIds(user)).toEqual(await namedChunkIds(user));
});

test('a later backup reads and stores only what changed', async () => {
  const user = await newShop(sales(5200));
  expect((await backUp(user)).summary.toReceiveMinor).toBe(520_000);
  const before = await storedChunkIds(user);

  // This leaves the record's server time alone, so only a read of the whole book would find it.
  await recordAt(user.uid, 'entries', 'sale-1').update({ amountMinor: 9999 });
  await put(user, 'entries', [{ id: 'sale-4000', amountMinor: 107 }]);
  expect((await backUp(user)).summary.toReceiveMinor).toBe(520_007);
  expect(await storedChunkIds(user)).toHaveLength(before.length + 1);
});

test('a write that was stamped before a backup, but appeared after it, is in the next', async () => {
  const user = await newShop();
  await backUp(user);
  const twoMinutesInDays = 2 / 1440;
  await put(user, 'entries', [sale('slow', 500)], twoMinutesInDays);
  expect((await backUp(user)).summary.toReceiveMinor).toBe(500);
});

test('a backup cut short is not listed, and the next one is whole', async () => {
  const user = await newShop([sale('a', 500)]);
  const cut = await backUp(user, 'cut-short');
  await snapshotsAt(user.uid).doc(cut.id).delete();
  for (const id of (await storedChunkIds(user)).slice(0, 2))
    await chunksAt(user.uid).doc(id).delete();
  await chunksAt(user.uid).doc('stray').set({});
  expect(await backupsOf(user)).toEqual([]);

  const whole = await backUp(user, 'cut-short');
  expect(await storedChunkIds(user)).toEqual(await namedChunkIds(user));
  expect(await owedMinor(user, whole)).toBe(500);
});

test('thinning drops old backups with their own chunks, and each kept one still restores', async () => {
  const user = await newShop();
  for (let amount = 1; amount <= BACKUPS_KEPT.manual + 3; amount += 1) {
    await put(user, 'entries', [sale('a', amount)]);
    const { id } = await backUp(user);
    // All in one month, whenever the test runs.
    await snapshotsAt(user.uid)
      .doc(id)
      .update({ takenAtMs: Date.parse('2020-01-15') + amount });
  }
  const kept = await backupsOf(user);
  expect(kept.map(({ summary }) => summary.toReceiveMinor)).toEqual([
    13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 1,
  ]);
  expect(await storedChunkIds(user)).toEqual(await namedChunkIds(user));
  for (const backup of kept.slice(-2)) {
    await restore(user, backup, 'replace');
    expect(await owedMinor(user, backup)).toBe(backup.summary.toReceiveMinor);
  }
});

// Production counts deleted documents toward a transaction's 10 MiB. The emulator does not.
test('thinning deletes at most 10 chunks in one transaction, and all in the end', async () => {
  const user = await newUser();
  for (let index = 0; index < 25; index += 1)
    await chunksAt(user.uid).doc(`unreferenced-${index}`).set({});
  const deleteSpy = jest.spyOn(Transaction.prototype, 'delete');

  await thinOut(user.uid);

  const deleteCounts = new Map();
  for (const transaction of deleteSpy.mock.contexts)
    deleteCounts.set(transaction, (deleteCounts.get(transaction) ?? 0) + 1);
  deleteSpy.mockRestore();
  expect([...deleteCounts.values()]).toEqual([10, 10, 5]);
  expect(await storedChunkIds(user)).toEqual([]);
});

test('backups that race with each other and with edits each keep their chunks', async () => {
  const user = await newShop();
  await Promise.all(
    ['a', 'b', 'c'].map(async id => {
      await put(user, 'entries', [sale(id, 1)]);
      await backUp(user);
    }),
  );
  expect(await backupsOf(user)).toHaveLength(3);
  expect(await storedChunkIds(user)).toEqual(await namedChunkIds(user));
});

test.each(['Expire', 'Refund'])(
  'after "%s" new backups stop, while restores and their safety backups go on, unthinned',
  async event => {
    const user = await newShop([sale('a', 500)]);
    const backup = await backUp(user);
    const snapshot = await snapshotsAt(user.uid).doc(backup.id).get();
    for (let age = 1; age <= 15; age += 1)
      await snapshotsAt(user.uid)
        .doc(`old-${age}`)
        .set({ ...snapshot.data(), id: `old-${age}`, takenAtMs: age });
    await fakeStore.cause(user.uid, event);
    await put(user, 'entries', [sale('later', 70)]);

    await expect(backUp(user)).rejects.toMatchObject(
      refusedFor('premiumNeeded'),
    );
    await restore(user, backup, 'replace');
    expect(await owedMinor(user, backup)).toBe(500);
    const [newest, ...older] = await backupsOf(user);
    expect(newest).toMatchObject({
      kind: 'safety',
      summary: { toReceiveMinor: 570 },
    });
    expect(older).toHaveLength(16);
  },
);
