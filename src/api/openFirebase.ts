import { type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../domain/cloud/region';
import type { Firebase } from '../services/cloudServices';

/** This module evaluates the SDK, so reach it only through `import()`. */
export function openFirebase(
  config: FirebaseOptions,
  persistence: Persistence,
  name = 'gallabahi',
): Firebase {
  const app = initializeApp(config, name);
  return {
    auth: initializeAuth(app, { persistence }),
    trialAuth: initializeAuth(initializeApp(config, `${name}-trial`), {
      persistence: inMemoryPersistence,
    }),
    // Lite rejects when offline. The full client would answer with an empty success, and replay writes later.
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
