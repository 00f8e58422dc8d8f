import { DeviceStore } from '../database/deviceStore';
import type { Services } from '../services';

const deviceStores = new WeakMap<Services['storage'], DeviceStore>();

/** Returns the one DeviceStore of `storage`, so that its writes share a queue across remounts of the app. */
export function getDeviceStore({
  storage,
  crashes,
}: Pick<Services, 'storage' | 'crashes'>): DeviceStore {
  const deviceStore =
    deviceStores.get(storage) ?? new DeviceStore(storage, crashes.report);
  deviceStores.set(storage, deviceStore);
  return deviceStore;
}
