import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { backupsAt, bookAt, closedAccountAt } from '../backup/paths';
import { backupRefusal } from '../backup/refusal';
import {
  type Callables,
  createPublicCallable,
  signedInCallable,
} from '../callable';
import { getHeadRef } from '../sync/head';
import { isUserDeleted } from './users';

const FRESH_SIGN_IN_MS = 5 * 60_000;

/** `onlyIfBegun` finishes a deletion whose reply was lost, and never starts one. */
const inputSchema = z.strictObject({ onlyIfBegun: z.boolean() });

const statusInputSchema = z.strictObject({ uid: z.string().min(1).max(128) });

async function removeUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    const isGone =
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found';
    if (!isGone) throw error;
  }
}

export function accountFunctions(
  removeEntitlement: (uid: string) => Promise<void>,
): Callables {
  return {
    // Public, because a deleted account has no session to ask with.
    getDeletionStatus: createPublicCallable(
      statusInputSchema,
      async ({ uid }) => ({ deleted: await isUserDeleted(uid) }),
    ),
    deleteAccount: signedInCallable(
      inputSchema,
      async ({ onlyIfBegun }, { uid, signedInAtMs }) => {
        const mark = closedAccountAt(uid);
        if (!(await mark.get()).exists) {
          if (onlyIfBegun) return { deleted: false };
          if (Date.now() - signedInAtMs > FRESH_SIGN_IN_MS)
            throw backupRefusal('signInAgain');
          await mark.set({});
        }
        // The Business record goes first, so that no phone takes half a book for a whole one.
        await bookAt(uid).delete();
        await getFirestore().recursiveDelete(backupsAt(uid));
        await getFirestore().recursiveDelete(bookAt(uid));
        await removeEntitlement(uid);
        // Until now, a renewal could have written the head again.
        await getHeadRef(uid).delete();
        // The sign-in goes last, so that the owner can call again if this is cut short.
        await removeUser(uid);
        await mark.set({
          expiresAt: Timestamp.fromMillis(Date.now() + DAY_MS),
        });
        return { deleted: true };
      },
      { timeoutSeconds: 540, memory: '512MiB' },
    ),
  };
}
