import {
  endSession,
  type ProvenUser,
  startSession,
  watchSession,
} from '../../api/auth';
import { getDeletionStatus } from '../../api/backup';
import type { CloudContext } from '../context';
import { changeAccount, currentUser, useCloudStore } from './state';

/** Makes this the phone's account. Another account's Premium does not carry over. */
export async function signIn(
  { deviceStore, firebase }: CloudContext,
  proven: ProvenUser,
): Promise<void> {
  const user = await startSession(firebase, proven);
  await changeAccount(deviceStore, ({ user: before, plan, purchases }) => ({
    user,
    plan: before?.uid === user.uid ? plan : undefined,
    purchases,
  }));
}

/** Works offline. The book stays; Premium goes. */
export async function signOut({
  deviceStore,
  firebase,
}: CloudContext): Promise<void> {
  await changeAccount(deviceStore, ({ purchases }) => ({ purchases }));
  await endSession(firebase);
}

/** Signs the phone out when Firebase finds that the session is no longer good. Gives a function that stops watching. */
export function followSession({
  deviceStore,
  firebase,
  crashes,
}: CloudContext): Promise<() => void> {
  return watchSession(firebase, uid => {
    const user = currentUser();
    if (!user || user.uid === uid) return;
    changeAccount(deviceStore, account =>
      account.user?.uid === user.uid
        ? {
            lost: { ...user, atMs: Date.now() },
            purchases: account.purchases,
          }
        : account,
    ).catch(crashes.report);
  });
}

/** Asks the server, once, whether a lost session's account was deleted. */
export async function explainLostSession({
  deviceStore,
  firebase,
}: CloudContext): Promise<void> {
  const { uid, isDeleted } = useCloudStore.getState().account?.lost ?? {};
  if (!uid || isDeleted !== undefined) return;
  const { deleted } = await getDeletionStatus(firebase, { uid });
  await changeAccount(deviceStore, account =>
    account.lost?.uid === uid
      ? { ...account, lost: { ...account.lost, isDeleted: deleted } }
      : account,
  );
}
