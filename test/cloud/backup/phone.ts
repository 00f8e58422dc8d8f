import { checkPassword } from '../../../src/api/auth';
import { getOverview } from '../../../src/database';
import { DeviceStore } from '../../../src/database/deviceStore';
import { signIn } from '../../../src/store/cloud/session';
import { refreshPlan } from '../../../src/store/cloud/premium';
import {
  currentUser,
  loadAccount,
  useCloudStore,
} from '../../../src/store/cloud/state';
import { SyncRunner } from '../../../src/store/sync';
import { mirrorBook } from '../../../src/store/syncStatus';
import { CoalescingQueue } from '../../../src/utils/coalescingQueue';
import { openShop } from '../../unit/support/books';
import { newClient, newSubscriber } from '../support/emulators';

const stops = [];
afterEach(() => {
  for (const stop of stops.splice(0)) stop();
  jest.restoreAllMocks();
});

export const untilTestEnds = stop => stops.push(stop);

export async function eventually(check) {
  const giveUpMs = Date.now() + 90_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpMs) throw error;
      await new Promise(resolve => setTimeout(resolve, 50));
    }
  }
}

/** Loses the next request to a function, or its reply. */
export function loseNext(what: 'request' | 'reply', name: string) {
  const realFetch = fetch;
  const spy = jest.spyOn(globalThis, 'fetch');
  spy.mockImplementation(async (url, init) => {
    if (!String(url).endsWith(`/${name}`)) return realFetch(url, init);
    spy.mockRestore();
    if (what === 'reply') await realFetch(url, init);
    throw new TypeError('fetch failed');
  });
}

/** The app's stores on one signed-in phone. It seems offline to the schedule, so it syncs only when asked. */
export async function newPhone(newOwner = newSubscriber) {
  const { book, storage, add } = await openShop();
  const { load } = newClient();
  const never = () => () => undefined;
  const crashes = { report: jest.fn() };
  const phone = {
    book,
    deviceStore: new DeviceStore(storage, crashes.report),
    sync: new SyncRunner(),
    planQueue: new CoalescingQueue(),
    firebase: load,
    crashes,
    release: { version: '1.0.0' },
    network: { isOnline: () => false, onChange: never },
    appState: { isForeground: () => true, onChange: never },
    owner: await newOwner(),
    user: undefined,
    sell: (id, amountMinor) =>
      add({ id, amountMinor, kind: 'credit', partyId: 'ram' }),
    owedMinor: async () => (await book.read(getOverview)).toReceiveMinor,
    async signInAs({ login }) {
      await signIn(phone, await checkPassword(load, login));
      await refreshPlan(phone);
      phone.user = currentUser();
      untilTestEnds(phone.sync.connect(phone));
    },
  };
  useCloudStore.setState(useCloudStore.getInitialState(), true);
  await loadAccount(phone.deviceStore);
  untilTestEnds(mirrorBook(book, phone.crashes.report));
  await phone.signInAs(phone.owner);
  return phone;
}
