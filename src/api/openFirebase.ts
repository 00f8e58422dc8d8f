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

interface OpenOptions {
  /** Each name is a separate client. */
  name?: string;
  functionsUrl?: string;
}

/** This module evaluates the SDK, so reach it only through `import()`. */
export function openFirebase(
  config: FirebaseOptions,
  persistence: Persistence,
  {
    name = 'gallabahi',
    functionsUrl = `https://${FUNCTIONS_REGION}-${config.projectId}.cloudfunctions.net`,
  }: OpenOptions = {},
): Firebase {
  const app = initializeApp(config, name);
  return {
    auth: initializeAuth(app, { persistence }),
    trialAuth: initializeAuth(initializeApp(config, `${name}-trial`), {
      persistence: inMemoryPersistence,
    }),
    // Lite rejects when offline. The full client would answer with an empty success, and replay writes later.
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    // The SDK treats this argument as a region only if `new URL` throws, and React Native's `URL` accepts any string.
    functions: getFunctions(app, functionsUrl),
  };
}
