import {
  type CloudServices,
  loadedOnce,
} from '../../src/services/cloudServices';
import { billing } from './billing';
import { emulatorPorts } from './emulatorPorts';

export function createDevCloud(): CloudServices {
  return {
    firebase: loadedOnce(async () => {
      const { openEmulatedFirebase } =
        await import('../cloud/emulatedFirebase');
      const { browserLocalPersistence } = await import('firebase/auth');
      return openEmulatedFirebase(emulatorPorts, browserLocalPersistence);
    }),
    billing,
  };
}
