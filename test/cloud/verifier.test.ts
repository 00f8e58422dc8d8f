import { planFunctions } from '../../functions/src/plans';
import {
  checkTier,
  recheck,
  redeem,
} from '../../functions/src/plans/entitlements';
import { removeEntitlement } from '../../functions/src/plans/receipts';
import { newId } from '../../src/domain/records/ids';
import { adminDb, fakeStore } from './support/emulators';
import { hangUntilTimeout } from './support/timeouts';

// The server's logic runs in this process here, so that each test can hand it another verifier.

jest.mock('firebase-functions/logger');

const granted = async uid =>
  (await adminDb.doc(`entitlements/${uid}`).get()).data();
const storeDown = {
  verify: () => Promise.reject(new Error('The store is down.')),
};

async function subscriber() {
  const uid = newId();
  const receipt = await fakeStore.sell(uid, 'monthly');
  await redeem(fakeStore, uid, receipt);
  return { uid, receipt };
}

/** A store whose answer arrives only after `meanwhile` has happened. */
const slowStore = meanwhile => ({
  async verify(receipt) {
    const answer = await fakeStore.verify(receipt);
    await meanwhile();
    return answer;
  },
});

test('with no verifier, everything is refused', async () => {
  const { uid, receipt } = await subscriber();
  const { redeemReceipt, planStatus } = planFunctions();
  const auth = { uid, token: {} };
  const refusal = {
    code: 'failed-precondition',
    details: { reason: 'noVerifier' },
  };
  await expect(
    redeemReceipt.run({ auth, data: { receipt } }),
  ).rejects.toMatchObject(refusal);
  await expect(planStatus.run({ auth, data: null })).rejects.toMatchObject(
    refusal,
  );
  expect(await checkTier(undefined, uid)).toBe('free');
});

test('the check before a paid feature learns of a refund by itself', async () => {
  const { uid } = await subscriber();
  expect(await checkTier(fakeStore, uid)).toBe('monthly');
  await fakeStore.cause(uid, 'Refund');
  expect(await checkTier(fakeStore, uid)).toBe('free');
  expect(await granted(uid)).toMatchObject({ state: 'refunded' });
});

test('while the store is down, a subscriber stays one and a new receipt can be tried again', async () => {
  const { uid, receipt } = await subscriber();
  expect(await checkTier(storeDown, uid)).toBe('monthly');
  await expect(redeem(storeDown, newId(), receipt)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a subscriber stays one when the verifier never settles', async () => {
  const { uid } = await subscriber();
  expect(await checkTier({ verify: hangUntilTimeout }, uid)).toBe('monthly');
});

test('a receipt that the store no longer knows grants nothing', async () => {
  const { uid } = await subscriber();
  expect(await checkTier({ verify: async () => null }, uid)).toBe('free');
  expect(await granted(uid)).toBeUndefined();
});

test('a slow answer from the store does not undo a later one', async () => {
  const { uid } = await subscriber();
  await fakeStore.cause(uid, 'Renew');
  const refund = () =>
    fakeStore.cause(uid, 'Refund').then(() => recheck(fakeStore, uid));
  await recheck(slowStore(refund), uid);
  expect(await granted(uid)).toMatchObject({ state: 'refunded' });
});

test('removing an entitlement frees its receipt, even during a check', async () => {
  const { uid, receipt } = await subscriber();
  await fakeStore.cause(uid, 'Renew');
  await recheck(
    slowStore(() => removeEntitlement(uid)),
    uid,
  );
  expect(await granted(uid)).toBeUndefined();
  expect(await redeem(fakeStore, newId(), receipt)).toMatchObject({
    plan: 'monthly',
  });
});
