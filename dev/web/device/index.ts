import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../../../src/services/deviceServices';
import { STORAGE_NAME } from '../../../src/services/storage';

export function createBrowserDevice(): DeviceServices {
  return {
    storage: createAsyncStorage(STORAGE_NAME),
    locale: navigator.language,
    crashes: { report: console.warn },
  };
}
