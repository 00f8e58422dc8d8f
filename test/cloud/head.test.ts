import { deleteAccount } from '../../src/api/backup';
import { redeemReceipt } from '../../src/api/plans';
import { firestoreCloud } from '../../src/api/syncCloud';
import { startDeletionWorker } from '../../src/store/backupAccount';
import { followSession } from '../../src/store/cloud/session';
import { currentTier, useCloudStore } from '../../src/store/cloud/state';
import { startPlanWorker } from '../../src/store/cloud/upkeep';
import { eventually, newPhone, untilTestEnds } from './backup/phone';
import {
  backUp,
  bin,
  newShop,
  refusedFor,
  restore,
  sale,
} from './backup/support';
import { fakeStore, newUser } from './support/emulators';

test('the server takes no backup while a journal is open', async () => {
  const user = await newShop();
  const cloud = firestoreCloud(user.load, user);
  const journal = { id: 'job', chunkCount: 1 };

  await cloud.openJournal(journal);
  await expect(backUp(user)).rejects.toMatchObject(refusedFor('jobUnfinished'));

  await cloud.removeJournal(journal);
  await expect(backUp(user)).resolves.toMatchObject({ kind: 'manual' });
});

test("a restore raises the head's changeCount", async () => {
  const user = await newShop([sale('a', 500)]);
  const backup = await backUp(user);
  await bin(user, 'entries', 'a');
  const cloud = firestoreCloud(user.load, user);
  const before = await cloud.getHead();

  await restore(user, backup, 'merge');

  expect((await cloud.getHead()).changeCount).toBe(before.changeCount + 1);
});

test("an open phone learns of another phone's purchase at its next sync", async () => {
  const phone = await newPhone(newUser);
  await phone.sync.syncNow();
  const refreshSpy = jest.spyOn(phone.planQueue, 'runCoalesced');
  untilTestEnds(
    startPlanWorker({
      ...phone,
      network: { ...phone.network, isOnline: () => true },
    }),
  );
  await eventually(() => expect(refreshSpy).toHaveBeenCalled());
  await refreshSpy.mock.results[0].value;
  const { load, uid } = phone.owner;

  await redeemReceipt(load, { receipt: await fakeStore.sell(uid, 'yearly') });
  await phone.sync.syncNow();

  await eventually(() => expect(currentTier()).toBe('yearly'));
});

test('a phone learns that another phone deleted the account', async () => {
  const phone = await newPhone(newUser);
  await phone.sync.syncNow();
  untilTestEnds(await followSession(phone));
  untilTestEnds(startDeletionWorker(phone));

  await deleteAccount(phone.owner.load, { onlyIfBegun: false });
  await phone.sync.trySync();

  await eventually(() =>
    expect(useCloudStore.getState().account.lost).toMatchObject({
      isDeleted: true,
    }),
  );
});
