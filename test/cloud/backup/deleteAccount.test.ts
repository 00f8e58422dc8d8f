import { Timestamp } from 'firebase-admin/firestore';
import { fieldOverrides } from '../../../firestore.indexes.json';
import {
  backupsAt,
  bookAt,
  closedAccountAt,
} from '../../../functions/src/backup/paths';
import { accountFunctions } from '../../../functions/src/account';
import { checkPassword } from '../../../src/api/auth';
import {
  advanceRestore,
  deleteAccount,
  getDeletionStatus,
} from '../../../src/api/backup';
import { redeemReceipt } from '../../../src/api/plans';
import { adminDb, newClient, newUser } from '../support/emulators';
import {
  backUp,
  bin,
  newShop,
  refusedFor,
  requestFor,
  restore,
  sale,
} from './support';

const remove = ({ load }, onlyIfBegun = false) =>
  deleteAccount(load, { onlyIfBegun });

async function whatIsLeft(user) {
  const left = [];
  const entitlement = adminDb.doc(`entitlements/${user.uid}`);
  for (const root of [bookAt(user.uid), backupsAt(user.uid), entitlement]) {
    if ((await root.get()).exists) left.push(root.parent.id);
    for (const below of await root.listCollections())
      if (!(await below.limit(1).get()).empty) left.push(below.id);
  }
  await checkPassword(user.load, user.login).then(
    () => left.push('sign-in'),
    error => expect(error.kind).toBe('refused'),
  );
  return left;
}

test('it removes the book, the backups, the plan and the sign-in, frees the receipt, and is harmless to repeat', async () => {
  const user = await newShop([sale('a', 500)]);
  const backup = await backUp(user);
  await bin(user, 'entries', 'a');
  await restore(user, backup, 'merge');
  expect(await whatIsLeft(user)).toEqual(
    expect.arrayContaining(['entries', 'chunks', 'entitlements', 'sign-in']),
  );

  expect(await remove(user)).toEqual({ deleted: true });
  expect(await remove(user)).toEqual({ deleted: true });
  expect(await whatIsLeft(user)).toEqual([]);
  const { load } = await newUser();
  expect(await redeemReceipt(load, { receipt: user.receipt })).toMatchObject({
    entitlement: user.entitlement,
  });
});

test('the closed-account marker has a timestamp in the field that its TTL policy names', async () => {
  const user = await newUser();
  await remove(user);
  const policy = fieldOverrides.find(
    ({ collectionGroup, ttl }) => collectionGroup === 'closedAccounts' && ttl,
  );
  const marker = await closedAccountAt(user.uid).get();
  expect(marker.get(policy.fieldPath)).toBeInstanceOf(Timestamp);
});

test("a deleted account's unexpired token cannot redeem a receipt", async () => {
  const user = await newShop();
  await remove(user);
  await expect(
    redeemReceipt(user.load, { receipt: user.receipt }),
  ).rejects.toMatchObject({ kind: 'signedOut' });
  expect(await whatIsLeft(user)).toEqual([]);
});

test('a free user can delete the account', async () => {
  const user = await newShop([sale('a', 500)], newUser);
  await remove(user);
  expect(await whatIsLeft(user)).toEqual([]);
});

test('asking after a deletion that never began deletes nothing', async () => {
  const user = await newShop();
  const before = await whatIsLeft(user);
  expect(await remove(user, true)).toEqual({ deleted: false });
  expect(await whatIsLeft(user)).toEqual(before);
});

/** The function itself, in this process, where its caller's sign-in can be old and a step can fail. */
const runHere = ({ uid }, signedInMinutesAgo, removeEntitlement) =>
  accountFunctions(removeEntitlement).deleteAccount.run({
    data: { onlyIfBegun: false },
    auth: {
      uid,
      token: { auth_time: Date.now() / 1000 - signedInMinutesAgo * 60 },
    },
  });

test('a sign-in from six minutes ago is not fresh', async () => {
  const user = await newShop();
  const before = await whatIsLeft(user);
  await expect(runHere(user, 6, jest.fn())).rejects.toMatchObject({
    details: { reason: 'signInAgain' },
  });
  expect(await whatIsLeft(user)).toEqual(before);
});

test('one that was cut short leaves the sign-in, and the next call finishes it', async () => {
  const user = await newShop([sale('a', 500)]);
  const crash = () => Promise.reject(new Error('cut short'));
  await expect(runHere(user, 0, crash)).rejects.toThrow('cut short');
  expect(await whatIsLeft(user)).toEqual(['entitlements', 'sign-in']);
  expect(await remove(user, true)).toEqual({ deleted: true });
  expect(await whatIsLeft(user)).toEqual([]);
});

test.each(['backup', 'restore'])(
  'a %s that is under way as the deletion begins stores nothing',
  async job => {
    const user = await newShop([sale('a', 500)]);
    const backup = await backUp(user);
    await bin(user, 'entries', 'a');
    const request = await requestFor(user, backup, 'merge');
    await closedAccountAt(user.uid).set({});
    await expect(
      job === 'backup' ? backUp(user) : advanceRestore(user.load, request),
    ).rejects.toMatchObject(refusedFor('accountClosed'));
    expect(await whatIsLeft(user)).not.toContain('chunks');
  },
);

describe('getDeletionStatus', () => {
  test.each([
    ['a signed-out caller', newClient],
    ['another user', newUser],
  ])(
    'tells %s only whether the account is deleted',
    async (_, createCaller) => {
      const user = await newUser();
      const { call } = await createCaller();
      const input = { uid: user.uid };
      expect(await call('getDeletionStatus', input)).toEqual({
        deleted: false,
      });
      await remove(user);
      expect(await call('getDeletionStatus', input)).toEqual({ deleted: true });
    },
  );

  test('changes nothing, however often it is called', async () => {
    const user = await newShop([sale('a', 500)]);
    const expected = await whatIsLeft(user);
    await getDeletionStatus(user.load, { uid: user.uid });
    await getDeletionStatus(user.load, { uid: user.uid });
    expect(await whatIsLeft(user)).toEqual(expected);
  });

  test.each([null, { uid: '' }, { uid: 7 }, { email: 'asha@example.com' }])(
    'refuses the input %j',
    async input => {
      await expect(
        newClient().call('getDeletionStatus', input),
      ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
    },
  );
});
