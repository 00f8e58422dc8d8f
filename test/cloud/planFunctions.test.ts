import { getAuth } from 'firebase-admin/auth';
import { planStatus, redeemReceipt } from '../../src/api/plans';
import { serverTime } from '../../src/api/serverTime';
import { tierAt } from '../../src/domain/plans/entitlement';
import {
  adminDb,
  fakeStore,
  newClient,
  newSubscriber,
  newUser,
} from './support/emulators';

const granted = ({ uid }) => adminDb.doc(`entitlements/${uid}`).get();
const tierOf = ({ entitlement, nowMs }) => tierAt(entitlement, nowMs);

async function writeTimes(user) {
  const receipts = await adminDb
    .collection('receipts')
    .where('uid', '==', user.uid)
    .get();
  return [await granted(user), ...receipts.docs].map(doc => doc.updateTime);
}

describe.each([
  ['serverTime', null, [{ uid: 'another' }, 'text', 7, []]],
  ['planStatus', null, [{ uid: 'another' }, 'text', 7, []]],
  [
    'redeemReceipt',
    { receipt: '0:someone' },
    [
      null,
      {},
      '0:someone',
      { receipt: '' },
      { receipt: 7 },
      { receipt: 'x'.repeat(50_001) },
      { receipt: '0:someone', uid: 'another' },
      { receipt: '0:someone', plan: 'yearly' },
    ],
  ],
])('%s', (name, validInput, malformedInputs) => {
  test('refuses a signed-out caller', async () => {
    await expect(newClient().call(name, validInput)).rejects.toMatchObject({
      kind: 'signedOut',
      code: 'functions/unauthenticated',
    });
  });

  test('refuses malformed input, and input that names another user', async () => {
    const user = await newUser();
    for (const input of malformedInputs)
      await expect(user.call(name, input)).rejects.toMatchObject({
        kind: 'refused',
        code: 'functions/invalid-argument',
        reason: undefined,
      });
    expect((await granted(user)).exists).toBe(false);
  });
});

test('serverTime gives any user the time, at each call', async () => {
  const [user, other] = [await newUser(), await newUser()];
  for (const { load } of [user, user, other]) {
    const beforeMs = Date.now();
    const { nowMs } = await serverTime(load);
    expect(nowMs).toBeGreaterThanOrEqual(beforeMs);
    expect(nowMs).toBeLessThanOrEqual(Date.now());
  }
});

describe('redeeming', () => {
  test.each(['monthly', 'yearly'])(
    'grants the %s plan that was paid for',
    async plan => {
      const user = await newSubscriber(plan);
      const { entitlement } = await fakeStore.verify(user.receipt);
      expect(entitlement).toMatchObject({ plan, state: 'renewing' });
      expect(user.entitlement).toEqual(entitlement);
      expect((await granted(user)).data()).toEqual(entitlement);
    },
  );

  test('a second time writes nothing, and neither does asking for status', async () => {
    const user = await newSubscriber();
    const { load, receipt, entitlement } = user;
    const before = await writeTimes(user);
    expect(await redeemReceipt(load, { receipt })).toMatchObject({
      entitlement,
    });
    expect(await planStatus(load)).toMatchObject({ entitlement });
    expect(await planStatus(load)).toMatchObject({ entitlement });
    expect(await writeTimes(user)).toEqual(before);
  });

  test("another account's subscription is refused, however its receipt is written", async () => {
    const [owner, other] = [await newSubscriber(), await newUser()];
    for (const receipt of [owner.receipt, `0${owner.receipt}`])
      await expect(
        redeemReceipt(other.load, { receipt }),
      ).rejects.toMatchObject({ kind: 'refused', reason: 'receiptTaken' });
    expect(await planStatus(other.load)).toMatchObject({ entitlement: null });
    expect(tierOf(await planStatus(owner.load))).toBe('monthly');
  });

  test("a deleted account's subscription is free for another", async () => {
    const [{ uid, receipt }, { load }] = [
      await newSubscriber(),
      await newUser(),
    ];
    await getAuth().deleteUser(uid);
    expect(tierOf(await redeemReceipt(load, { receipt }))).toBe('monthly');
  });

  test('by two accounts at once grants one of them', async () => {
    const users = [await newUser(), await newUser()];
    const receipt = await fakeStore.sell(users[0].uid, 'yearly');
    await Promise.allSettled(
      users.map(({ load }) =>
        redeemReceipt(load, { receipt }, { timeoutMs: 90_000 }),
      ),
    );
    const entitlements = await Promise.all(users.map(granted));
    expect(entitlements.filter(({ exists }) => exists)).toHaveLength(1);
  });

  test('a receipt that the store never gave is refused', async () => {
    const user = await newUser();
    for (const receipt of ['made up', `0:${user.uid}`])
      await expect(redeemReceipt(user.load, { receipt })).rejects.toMatchObject(
        { kind: 'refused', reason: 'receiptInvalid' },
      );
    expect((await granted(user)).exists).toBe(false);
  });

  test.each(['Expire', 'Refund'])(
    'an old receipt after "%s" leaves the new plan alone',
    async event => {
      const { uid, load, receipt } = await newSubscriber('yearly');
      await fakeStore.cause(uid, event);
      const renewed = await redeemReceipt(load, {
        receipt: await fakeStore.sell(uid, 'monthly'),
      });
      expect(tierOf(renewed)).toBe('monthly');
      expect(tierOf(await redeemReceipt(load, { receipt }))).toBe('monthly');
    },
  );
});

test.each([
  ['Renew', 'monthly'],
  ['Turn renewal off', 'monthly'],
  ['Expire', 'free'],
  ['Refund', 'free'],
])('asking for status picks up "%s" from the store', async (event, tier) => {
  const user = await newSubscriber();
  await fakeStore.cause(user.uid, event);
  const { entitlement } = await fakeStore.verify(user.receipt);
  expect(entitlement).not.toEqual(user.entitlement);

  const status = await planStatus(user.load);
  expect(status.entitlement).toEqual(entitlement);
  expect(tierOf(status)).toBe(tier);
  expect((await granted(user)).data()).toEqual(entitlement);
});
