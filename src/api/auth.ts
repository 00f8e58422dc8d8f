import type { User } from 'firebase/auth';
import type { Credentials } from '../domain/cloud/credentials';
import type { LoadFirebase } from '../services/cloudServices';
import { CloudError } from './cloudError';
import { request } from './request';

export interface CloudUser {
  uid: string;
  email: string;
}

/** An account whose password was just given. Nobody is signed in until it goes to `startSession`. */
export type ProvenUser = User;

type Prove = (
  load: LoadFirebase,
  credentials: Credentials,
  signal?: AbortSignal,
) => Promise<ProvenUser>;

function proveBy(
  call: 'signInWithEmailAndPassword' | 'createUserWithEmailAndPassword',
): Prove {
  return (load, { email, password }, signal) =>
    request(
      load,
      async ({ trialAuth }) => {
        const sdk = await import('firebase/auth');
        return (await sdk[call](trialAuth, email, password)).user;
      },
      { signal },
    );
}

export const checkPassword = proveBy('signInWithEmailAndPassword');
export const createAccount = proveBy('createUserWithEmailAndPassword');

/** As `checkPassword`, but any other account is refused with the SDK's code for that. */
export async function checkPasswordOf(
  load: LoadFirebase,
  uid: string,
  credentials: Credentials,
  signal?: AbortSignal,
): Promise<ProvenUser> {
  const user = await checkPassword(load, credentials, signal);
  if (user.uid === uid) return user;
  throw new CloudError('refused', {
    code: 'auth/user-mismatch',
    message: 'Another account.',
  });
}

export function sendPasswordReset(
  load: LoadFirebase,
  { email, language }: { email: string; language: string },
  signal?: AbortSignal,
): Promise<void> {
  return request(
    load,
    async ({ trialAuth }) => {
      const { sendPasswordResetEmail } = await import('firebase/auth');
      trialAuth.languageCode = language;
      await sendPasswordResetEmail(trialAuth, email);
    },
    { signal },
  );
}

/** Needs no network. The session is stored, and outlasts a restart. */
export async function startSession(
  load: LoadFirebase,
  user: ProvenUser,
): Promise<CloudUser> {
  const { updateCurrentUser } = await import('firebase/auth');
  await updateCurrentUser((await load()).auth, user);
  return { uid: user.uid, email: user.email ?? '' };
}

export async function endSession(load: LoadFirebase): Promise<void> {
  await (await load()).auth.signOut();
}

/** Tells whose session Firebase holds, now and at each change. Gives a function that stops it. */
export async function watchSession(
  load: LoadFirebase,
  listener: (uid: string | undefined) => void,
): Promise<() => void> {
  return (await load()).auth.onAuthStateChanged(user => listener(user?.uid));
}
