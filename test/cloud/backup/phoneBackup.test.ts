import {
  getOverview,
  moveToBin,
  saveEntry,
  saveParty,
} from '../../../src/database';
import {
  backUpNow,
  startBackupWorker,
  loadPreviews,
  restoreBackup,
} from '../../../src/store/backup';
import { isIdle, useBackups } from '../../../src/store/backupState';
import { redeem } from '../../../src/store/cloud/grants';
import { currentTier } from '../../../src/store/cloud/state';
import { entryOf } from '../../unit/support/books';
import { fakeStore, newUser } from '../support/emulators';
import { eventually, loseNext, newPhone, untilTestEnds } from './phone';
import { backupsOf, put, sales } from './support';

const listed = ({ user }) => useBackups.getState().lists[user.uid]?.backups;

async function backedUpPhone() {
  const phone = await newPhone();
  await phone.sell('a', 500);
  expect((await backUpNow(phone)).failure).toBeUndefined();
  return phone;
}

async function previewed(phone, mode) {
  const backupId = listed(phone)[0].id;
  const { result } = await loadPreviews(phone, backupId);
  return { restoreId: result[mode].restoreId, backupId, mode };
}

test('unsent changes go first, into a backup and into the safety backup', async () => {
  const phone = await backedUpPhone();
  await phone.book.write(tx => moveToBin(tx, 'entries', 'a'));
  await phone.sell('b', 70);
  await restoreBackup(phone, await previewed(phone, 'replace'));
  expect(await phone.owedMinor()).toBe(500);
  expect(listed(phone)).toMatchObject([
    { kind: 'safety', summary: { toReceiveMinor: 70 } },
    { kind: 'manual', summary: { toReceiveMinor: 500 } },
  ]);
  expect(phone.crashes.report).not.toHaveBeenCalled();
});

test("sync's repairs leave a replace alone, though it bins one party and changes another's type", async () => {
  const phone = await backedUpPhone();
  const backedUp = await phone.book.read(getOverview);
  await phone.book.write(async tx => {
    await saveParty(tx, { id: 'new', type: 'customer', name: 'New' });
    const moved = { id: 'a', kind: 'credit', partyId: 'new', amountMinor: 9 };
    await saveEntry(tx, entryOf(moved));
    await saveEntry(tx, entryOf({ ...moved, id: 'b' }));
    await saveParty(tx, { id: 'ram', type: 'supplier', name: 'Ramesh' });
  });
  await phone.sell('purchase', 70);
  await restoreBackup(phone, await previewed(phone, 'replace'));
  await phone.sync.syncNow();
  expect(await phone.book.read(getOverview)).toEqual(backedUp);
});

test('an entry saved after the preview is not binned unseen', async () => {
  const phone = await backedUpPhone();
  await phone.sell('b', 70);
  const request = await previewed(phone, 'replace');
  await phone.sell('c', 1);
  expect(await restoreBackup(phone, request)).toEqual({
    failure: 'bookChanged',
  });
  expect(await phone.owedMinor()).toBe(571);
});

test('a restore whose reply is lost midway finishes by itself after the next sync', async () => {
  const phone = await backedUpPhone();
  await put(phone.owner, 'entries', sales(1100));
  const request = await previewed(phone, 'replace');
  loseNext('reply', 'advanceRestore');
  expect(await restoreBackup(phone, request)).toEqual({
    failure: 'restoreCutShort',
  });
  untilTestEnds(startBackupWorker(phone));
  await phone.sync.syncNow();
  await eventually(async () =>
    expect([await phone.owedMinor(), isIdle()]).toEqual([500, true]),
  );
});

const callsTo = (spy, name) =>
  spy.mock.calls.filter(([url]) => String(url).endsWith(`/${name}`));

test("the day's first sync with changes asks for a backup, and later ones do not", async () => {
  const phone = await newPhone();
  const spy = jest.spyOn(globalThis, 'fetch');
  untilTestEnds(startBackupWorker(phone));
  await phone.sell('a', 500);
  await phone.sync.syncNow();
  await eventually(() =>
    expect(listed(phone)).toMatchObject([
      { kind: 'daily', summary: { toReceiveMinor: 500 } },
    ]),
  );
  await phone.sell('b', 1);
  await phone.sync.syncNow();
  await phone.sync.syncNow();
  expect(callsTo(spy, 'takeBackup')).toHaveLength(1);
});

test('buying Premium takes a backup before a later deletion is sent', async () => {
  const phone = await newPhone(newUser);
  await phone.sell('a', 500);
  await phone.sync.syncNow();
  untilTestEnds(startBackupWorker(phone));
  const { uid } = phone.user;

  await redeem({ ...phone, uid }, await fakeStore.sell(uid, 'monthly'));
  await phone.book.write(tx => moveToBin(tx, 'parties', 'ram'));
  await phone.sync.syncNow();

  expect(await backupsOf(phone.owner)).toMatchObject([
    { summary: { toReceiveMinor: 500 } },
  ]);
});

test('a free phone asks for no daily backup', async () => {
  const phone = await newPhone(newUser);
  const spy = jest.spyOn(globalThis, 'fetch');
  untilTestEnds(startBackupWorker(phone));
  await phone.sync.syncNow();
  await phone.sync.syncNow();
  expect(callsTo(spy, 'serverTime')).toHaveLength(1);
  expect(callsTo(spy, 'takeBackup')).toEqual([]);
});

test('a phone that has not heard of a refund is refused, and learns of it', async () => {
  const phone = await newPhone();
  await fakeStore.cause(phone.owner.uid, 'Refund');
  expect(await backUpNow(phone)).toEqual({ failure: 'premiumNeeded' });
  expect(currentTier()).toBe('free');
  expect(await backupsOf(phone.owner)).toEqual([]);
});
