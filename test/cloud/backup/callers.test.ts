import {
  advanceRestore,
  deleteAccount,
  listBackups,
  previewRestore,
} from '../../../src/api/backup';
import { newClient, newSubscriber } from '../support/emulators';
import {
  backUp,
  backupsOf,
  bin,
  newShop,
  owedMinor,
  refusedFor,
  requestFor,
  sale,
} from './support';

const restoring = { restoreId: 'r', backupId: 'b', mode: 'merge' };

describe.each([
  ['listBackups', {}, []],
  ['removablePhotos', {}, []],
  ['deleteAccount', { onlyIfBegun: false }, [null, {}, { onlyIfBegun: 0 }]],
  [
    'takeBackup',
    { kind: 'manual', requestId: 'r' },
    [
      null,
      { kind: 'manual' },
      { kind: 'safety', requestId: 'r' },
      { kind: 'manual', requestId: 'a/b' },
      { kind: 'manual', requestId: 'x'.repeat(65) },
      { kind: 'daily', utcOffsetMinutes: 100_000 },
      { kind: 'daily', utcOffsetMinutes: '330' },
    ],
  ],
  [
    'previewRestore',
    { backupId: 'b' },
    [null, {}, { backupId: '' }, { backupId: 7 }, { backupId: '../b' }],
  ],
  [
    'advanceRestore',
    restoring,
    [
      null,
      { backupId: 'b', mode: 'merge' },
      { ...restoring, mode: 'erase' },
      { ...restoring, backupId: 'a/b' },
    ],
  ],
])('%s', (name, valid, malformed) => {
  test('refuses a signed-out caller', async () => {
    await expect(newClient().call(name, valid)).rejects.toMatchObject({
      kind: 'signedOut',
    });
  });

  test('refuses malformed input, and input that names an account', async () => {
    const user = await newShop();
    for (const input of [...malformed, 'text', [], { ...valid, uid: 'other' }])
      await expect(user.call(name, input)).rejects.toMatchObject({
        code: 'functions/invalid-argument',
      });
    expect(await backupsOf(user)).toEqual([]);
  });
});

test("another user can neither see, restore nor delete an owner's backup", async () => {
  const owner = await newShop([sale('a', 500)]);
  const backup = await backUp(owner, 'same-request');
  await bin(owner, 'entries', 'a');
  const request = await requestFor(owner, backup, 'merge');

  const other = await newShop([sale('b', 7)]);
  expect(await listBackups(other.load)).toEqual({
    backups: [],
    unfinished: null,
  });
  await expect(
    previewRestore(other.load, { backupId: backup.id }),
  ).rejects.toMatchObject(refusedFor('backupGone'));
  await expect(advanceRestore(other.load, request)).rejects.toMatchObject(
    refusedFor('backupGone'),
  );
  expect((await backUp(other, 'same-request')).summary.toReceiveMinor).toBe(7);
  await deleteAccount(other.load, { onlyIfBegun: false });

  expect(await backupsOf(owner)).toEqual([backup]);
  expect(await owedMinor(owner, backup)).toBe(0);
});

test('an account with no book has nothing to back up', async () => {
  await expect(backUp(await newSubscriber())).rejects.toMatchObject(
    refusedFor('noBook'),
  );
});
