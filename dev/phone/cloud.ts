import { DevSettings } from 'react-native';
import {
  type CloudServices,
  loadedOnce,
} from '../../src/services/cloudServices';
import { DEV_PORTS } from '../cloud/emulatorAddress';
import {
  type Behaviour,
  BEHAVIOURS,
  type BillingSettings,
  createFakeBilling,
} from '../cloud/fakeBilling';
import { FakeStore, STORE_EVENTS } from '../cloud/fakeStore';

/** The emulators of `npm run dev`, which Android reaches through `adb reverse`. The Dev Menu works the fake store. */
export function createPhoneDevCloud(): CloudServices {
  const store = new FakeStore(DEV_PORTS.firestore);
  const settings: BillingSettings = { shopper: 'phone', behaviour: 'working' };

  for (const [behaviour, label] of Object.entries(BEHAVIOURS))
    DevSettings.addMenuItem(`The store ${label}`, () => {
      settings.behaviour = behaviour as Behaviour;
    });
  for (const event of STORE_EVENTS)
    DevSettings.addMenuItem(`Store: ${event}`, () =>
      store.cause(settings.shopper, event).catch(console.warn),
    );

  return {
    firebase: loadedOnce(async () => {
      const { openEmulatedFirebase } =
        await import('../cloud/emulatedFirebase');
      const { sessionPersistence } =
        await import('../../src/services/phone/sessionPersistence');
      return openEmulatedFirebase(DEV_PORTS, sessionPersistence);
    }),
    billing: createFakeBilling(store, () => settings),
  };
}
