import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import type { BillingService } from './billing';
import type { MediaStore } from './media';

export interface Firebase {
  auth: Auth;
  /** Passwords are tried here, in memory, so that a late answer cannot change the real session. */
  trialAuth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Loads the SDK at the first call, so that launch does not pay for it. Every call gives the same handles. */
export type LoadFirebase = () => Promise<Firebase>;

/** What lies beyond the phone. A build may be handed none of these, and then works locally. */
export interface CloudServices {
  firebase?: LoadFirebase;
  billing?: BillingService;
  media?: MediaStore;
}

export function loadedOnce(load: LoadFirebase): LoadFirebase {
  let loading: Promise<Firebase> | undefined;
  return () => (loading ??= load());
}
