import type { FirebaseOptions } from 'firebase/app';
import { type CloudServices, loadedOnce } from '../cloudServices';

/** With no Firebase project, the app keeps the book on the phone and says so. */
export function createPhoneCloud(
  firebaseConfig: FirebaseOptions | null,
): CloudServices {
  if (!firebaseConfig) return {};
  return {
    firebase: loadedOnce(async () => {
      const { openFirebase } = await import('../../api/openFirebase');
      const { sessionPersistence } = await import('./sessionPersistence');
      return openFirebase(firebaseConfig, sessionPersistence);
    }),
  };
}
