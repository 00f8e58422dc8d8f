import { DeviceStore } from '../../../src/database/deviceStore';
import { createLockStore } from '../../../src/store/lock';
import { FALLBACK_SECRET_NAME } from '../../../src/store/lockRepository';
import { FaultyStorage } from '../support/books';

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 7, 10) }));
afterEach(() => jest.useRealTimers());

export const setClockBy = ms => jest.setSystemTime(Date.now() + ms);

/** A phone whose keychain can be made to fail. `launch` starts the app on it afresh. */
export async function newPhone(keychain = new Map()) {
  const storage = new FaultyStorage();
  const phone = { storage, keychain, keychainFails: false, finger: true };
  const ask = async work => {
    if (phone.keychainFails) throw new Error('keystore is not ready');
    return phone.keychainHangs ? new Promise(() => {}) : work();
  };
  let store, stopWatching;
  const listeners = new Set();
  const tellForeground = isForeground =>
    listeners.forEach(listener => listener(isForeground));
  phone.lock = () => store.getState();
  phone.launch = async () => {
    stopWatching?.();
    store = createLockStore(new DeviceStore(storage, () => {}), {
      secrets: {
        get: name => ask(() => keychain.get(name)),
        set: (name, value) => ask(() => keychain.set(name, value)),
        remove: name => ask(() => keychain.delete(name)),
      },
      biometrics: { enrol: async () => phone.finger },
      appState: {
        onChange: listener => {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      appSwitcher: { setHidden: hidden => (phone.hidden = hidden) },
      crashes: { report() {} },
    });
    stopWatching = phone.lock().watch();
    await phone.lock().load();
  };
  phone.listPinSecrets = () =>
    [...keychain].flatMap(([name, secret]) =>
      name === FALLBACK_SECRET_NAME ? [] : secret,
    );
  phone.goAway = meanwhile => {
    tellForeground(false);
    meanwhile();
    tellForeground(true);
  };
  phone.guess = async times => {
    for (let n = 0; n < times; n++)
      expect(await phone.lock().checkPin('0000')).toBe('wrong');
  };
  await phone.launch();
  return phone;
}

export async function phoneWithPin() {
  const phone = await newPhone();
  await phone.lock().setPin('1234');
  phone.recoveryCode = phone.lock().unconfirmedCode;
  await phone.lock().confirmRecoveryCode();
  return phone;
}
