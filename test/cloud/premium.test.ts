import { createFakeBilling } from '../../dev/cloud/fakeBilling';
import { newLogin } from '../../dev/cloud/testLogins';
import { checkPassword, createAccount } from '../../src/api/auth';
import { CloudError } from '../../src/api/cloudError';
import { DeviceStore } from '../../src/database/deviceStore';
import { DAY_MS } from '../../src/domain/calendar/days';
import { newId } from '../../src/domain/records/ids';
import {
  buyPlan,
  refreshPlan,
  restorePurchase,
} from '../../src/store/cloud/premium';
import { signIn, signOut } from '../../src/store/cloud/session';
import {
  currentTier,
  keepPlanTime,
  loadAccount,
  openPurchaseIn,
  useCloudStore,
} from '../../src/store/cloud/state';
import { CoalescingQueue } from '../../src/utils/coalescingQueue';
import { FaultyStorage } from '../unit/support/books';
import { fakeStore, newClient } from './support/emulators';
import { hangUntilTimeout } from './support/timeouts';

const openPurchase = () => openPurchaseIn(useCloudStore.getState());

/** A signed-in phone. The app's state is that of the phone made last. */
async function newPhone({ shopper = newId(), login = undefined } = {}) {
  const { load } = newClient();
  const store = { shopper, behaviour: 'working' };
  const phone = {
    store,
    login: login ?? newLogin(),
    online: true,
    storage: new FaultyStorage(),
    billing: createFakeBilling(fakeStore, () => store),
    crashes: { report: jest.fn() },
    firebase: () =>
      phone.online ? load() : Promise.reject(new CloudError('unreachable')),
    async restart() {
      useCloudStore.setState(useCloudStore.getInitialState(), true);
      phone.deviceStore = new DeviceStore(phone.storage, phone.crashes.report);
      phone.planQueue = new CoalescingQueue();
      await loadAccount(phone.deviceStore);
    },
    signInAs: async (account, prove = checkPassword) =>
      signIn(phone, await prove(load, account)),
    buy: (planId, order = {}) =>
      buyPlan(phone, { planId, changing: false, ...order }),
    plansPaid: async () =>
      Promise.all(
        (await fakeStore.receipts(shopper)).map(
          async receipt => (await fakeStore.verify(receipt)).entitlement.plan,
        ),
      ),
  };
  await phone.restart();
  await phone.signInAs(phone.login, login ? checkPassword : createAccount);
  return phone;
}

async function subscribedPhone() {
  const phone = await newPhone();
  expect(await phone.buy('monthly')).toBe('bought');
  return phone;
}

async function payThenLoseNetwork(phone) {
  const onStep = step => (phone.online = step !== 'granting');
  expect(await phone.buy('yearly', { onStep })).toBe('open');
  expect(currentTier()).toBe('free');
  phone.online = true;
}

afterEach(() => jest.restoreAllMocks());

describe('a payment is never lost', () => {
  test.each([
    [0, [], 'free'],
    [1, ['yearly'], 'yearly'],
    [2, ['yearly'], 'yearly'],
    [3, ['yearly'], 'yearly'],
  ])(
    'when the app dies after %d writes of a purchase',
    async (writes, paid, tier) => {
      const phone = await newPhone();
      const onStep = step =>
        step === 'paying' && (phone.storage.writesLeft = writes);
      expect(await phone.buy('yearly', { onStep })).not.toBe('bought');

      phone.storage.writesLeft = Infinity;
      await phone.restart();
      await refreshPlan(phone);
      expect(await phone.plansPaid()).toEqual(paid);
      expect(currentTier()).toBe(tier);
      expect(openPurchase()).toBeUndefined();
    },
  );

  test('when the network goes after paying, even with the store down later', async () => {
    const phone = await newPhone();
    await payThenLoseNetwork(phone);
    phone.store.behaviour = 'down';
    await phone.restart();
    await refreshPlan(phone);
    expect(currentTier()).toBe('yearly');
    expect(phone.crashes.report).not.toHaveBeenCalled();
  });

  test('when the store fails after taking the money', async () => {
    const phone = await newPhone();
    const { purchase } = phone.billing;
    phone.billing.purchase = plan =>
      purchase(plan).then(() => Promise.reject(new Error('Lost')));
    expect(await phone.buy('monthly')).toBe('paymentFailed');
    await refreshPlan(phone);
    expect(currentTier()).toBe('monthly');
  });

  test('to another account that signs in before it is granted', async () => {
    const phone = await newPhone();
    await payThenLoseNetwork(phone);
    await phone.signInAs(newLogin(), createAccount);
    await refreshPlan(phone);
    expect(currentTier()).toBe('free');
    await phone.signInAs(phone.login);
    await refreshPlan(phone);
    expect(currentTier()).toBe('yearly');
  });
});

describe('no money is taken', () => {
  test.each([
    ['unreachable', phone => (phone.online = false)],
    ['storeUnreachable', phone => (phone.store.behaviour = 'down')],
    ['noBilling', phone => delete phone.billing],
    ['signedOut', signOut],
  ])('when the outcome is %s', async (outcome, arrange) => {
    const phone = await newPhone();
    await arrange(phone);
    expect(await phone.buy('yearly')).toBe(outcome);
    expect(await phone.plansPaid()).toEqual([]);
    expect(currentTier()).toBe('free');
  });

  test('when the buyer leaves before the store opens', async () => {
    const phone = await newPhone();
    const controller = new AbortController();
    controller.abort();
    expect(await phone.buy('yearly', { signal: controller.signal })).toBe(
      'cancelled',
    );
    expect(await phone.plansPaid()).toEqual([]);
  });

  test('for an account that another store account pays for', async () => {
    const second = await newPhone({ login: (await subscribedPhone()).login });
    expect(await second.buy('yearly')).toBe('alreadyPremium');
    expect(await second.buy('yearly', { changing: true })).toBe('otherStore');
    expect(await second.plansPaid()).toEqual([]);
    expect(currentTier()).toBe('monthly');
  });

  test.each(['monthly', 'yearly'])(
    'for a %s plan, while a cancelled one from another store account is still paid for',
    async planId => {
      const first = await subscribedPhone();
      await fakeStore.cause(first.store.shopper, 'Turn renewal off');
      const second = await newPhone({ login: first.login });

      expect(await second.buy(planId, { changing: true })).toBe('alreadyPaid');
      expect(await second.plansPaid()).toEqual([]);
    },
  );

  test("for a change to another account's subscription", async () => {
    const phone = await subscribedPhone();
    await phone.signInAs(newLogin(), createAccount);
    expect(currentTier()).toBe('free');
    expect(await phone.buy('yearly')).toBe('receiptTaken');
    expect(await restorePurchase(phone)).toBe('receiptTaken');
    expect(await phone.plansPaid()).toEqual(['monthly']);
  });
});

test('a declined change of plan keeps the old one, and says so', async () => {
  const phone = await subscribedPhone();
  phone.store.behaviour = 'pending';
  expect(await phone.buy('yearly', { changing: true })).toBe('open');
  await fakeStore.cause(phone.store.shopper, 'Decline the payment');
  await refreshPlan(phone);
  expect(useCloudStore.getState()).toMatchObject({
    tier: 'monthly',
    account: { lateFailure: { problem: 'paymentFailed' } },
  });
  expect(openPurchase()).toBeUndefined();
});

test('a declined payment to keep a cancelled plan says so', async () => {
  const phone = await subscribedPhone();
  await fakeStore.cause(phone.store.shopper, 'Turn renewal off');
  phone.store.behaviour = 'pending';
  await phone.buy('monthly', { changing: true });

  await fakeStore.cause(phone.store.shopper, 'Decline the payment');
  await refreshPlan(phone);

  expect(useCloudStore.getState().account?.lateFailure).toMatchObject({
    problem: 'paymentFailed',
  });
});

describe('when billing.getStatus never settles', () => {
  test('a purchase fails as storeUnreachable', async () => {
    const phone = await newPhone();
    phone.billing.getStatus = hangUntilTimeout;
    expect(await phone.buy('yearly')).toBe('storeUnreachable');
  });

  test('an open purchase does not block the plan refresh', async () => {
    const phone = await subscribedPhone();
    phone.store.behaviour = 'pending';
    await phone.buy('yearly', { changing: true });
    await fakeStore.cause(phone.store.shopper, 'Approve the payment');
    phone.billing.getStatus = hangUntilTimeout;
    await refreshPlan(phone);
    expect(currentTier()).toBe('yearly');
  });
});

test('a grant that arrives after signing out is not copied', async () => {
  const phone = await subscribedPhone();
  const realFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...request) => {
    const reply = await realFetch(...request);
    await signOut(phone);
    return reply;
  });
  await refreshPlan(phone);
  await phone.restart();
  expect(currentTier()).toBe('free');
});

test('Premium lasts offline for three days past its renewal, and an earlier clock does not revive it', async () => {
  const phone = await subscribedPhone();
  const { expiresAtMs } = useCloudStore.getState().account.plan.entitlement;
  phone.online = false;
  const tiers = [];
  for (const day of [-1, 2.9, 3.1, -20, -400]) {
    jest.spyOn(Date, 'now').mockReturnValue(expiresAtMs + day * DAY_MS);
    await phone.restart();
    await keepPlanTime(phone.deviceStore);
    await refreshPlan(phone);
    tiers.push(currentTier());
  }
  expect(tiers).toEqual(['monthly', 'monthly', 'free', 'free', 'free']);
});
