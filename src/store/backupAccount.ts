import { z } from 'zod';
import type { CloudUser } from '../api/auth';
import { deleteAccount, getDeletionStatus } from '../api/backup';
import type { Book } from '../database';
import { defineDeviceSetting, type DeviceStore } from '../database/deviceStore';
import { bookLink } from '../database/syncValues';
import {
  fetchAllPhotos,
  notePhotos,
  photosInBook,
  photosInCloud,
  removeNotedPhotos,
} from './backupAccountPhotos';
import {
  afterEachSync,
  createBackgroundTask,
  type Outcome,
  runJob,
  showStage,
} from './backupState';
import { explainLostSession, signOut } from './cloud/session';
import { currentUser, useCloudStore } from './cloud/state';
import { cloudUserSchema } from './cloud/storedAccount';
import type { CloudContext } from './context';
import { NotLinked } from './sync';
import { useSyncStatus } from './syncStatus';
import { combineStops, type StopWorker } from './workers';

/** Stored before the server is asked, so that a lost reply or a crash leaves nothing undone. */
const createDeletionSchema = () =>
  z.object({
    user: cloudUserSchema,
    /** How many pages of remote keys are noted. */
    photoPages: z.number(),
    /** The server has said that the account is gone. */
    confirmed: z.boolean().optional(),
  });

type Deletion = z.output<ReturnType<typeof createDeletionSchema>>;

const deletionsSetting = defineDeviceSetting(
  'deletion/open',
  () => z.array(createDeletionSchema()),
  { hasReplica: true },
);

async function saveDeletion(
  deviceStore: DeviceStore,
  { uid }: CloudUser,
  deletion: Deletion | undefined,
): Promise<void> {
  await deviceStore.update(deletionsSetting, (deletions = []) => {
    const others = deletions.filter(({ user }) => user.uid !== uid);
    return deletion ? [...others, deletion] : others;
  });
}

const holdsBookOf = async (book: Book, { uid }: CloudUser): Promise<boolean> =>
  (await book.read(bookLink.get))?.uid === uid;

const isSignedIn = ({ uid }: CloudUser): boolean => currentUser()?.uid === uid;

const lostSession = ({ email }: CloudUser): boolean =>
  useCloudStore.getState().account?.lost?.email === email;

/** All that the phone does once the account is gone. It is harmless to repeat. */
async function clearUp(
  context: CloudContext,
  deletion: Deletion,
  onFraction?: (fraction: number) => void,
): Promise<void> {
  const { book, deviceStore, sync } = context;
  const { user } = deletion;
  const isOwnBook = await holdsBookOf(book, user);
  // Noted only now, since an upload may have ended meanwhile.
  const photoPages = isOwnBook
    ? await notePhotos(deviceStore, user.uid, await photosInBook(book))
    : deletion.photoPages;
  await saveDeletion(deviceStore, user, { user, photoPages, confirmed: true });
  if (isOwnBook) await sync.unlinkBook(book);
  else if (useSyncStatus.getState().uid === user.uid)
    sync.requireConnection().disconnect();
  // Photos go before the sign-out, as a MediaStore may need the session's token.
  const allGone = await removeNotedPhotos(
    context,
    user.uid,
    photoPages,
    onFraction,
  );
  if (isSignedIn(user) || lostSession(user)) await signOut(context);
  if (allGone) await saveDeletion(deviceStore, user, undefined);
}

/**
 * Brings all of the account's book to this phone, then deletes the account. It needs a fresh sign-in.
 * If more photos cannot be fetched than `photosToLose`, it deletes nothing and gives their number.
 */
export function deleteCloudAccount(
  context: CloudContext,
  user: CloudUser,
  photosToLose = 0,
): Promise<Outcome<'deleted' | { photosMissing: number }>> {
  const { book, deviceStore, firebase, sync } = context;
  return runJob(context, async () => {
    await sync.syncNow().catch(error => {
      // With the currency in question, this phone has the account's book but not all of its entries.
      if (!(error instanceof NotLinked) || error.question === 'currency')
        throw error;
    });
    const isOwnBook = await holdsBookOf(book, user);
    if (isOwnBook) {
      const photosMissing = await fetchAllPhotos(context, fraction =>
        showStage({ name: 'fetchingPhotos', fraction }),
      );
      if (photosMissing > photosToLose) return { photosMissing };
    }

    showStage({ name: 'deleting' });
    const photoPages = isOwnBook
      ? 0
      : await notePhotos(
          deviceStore,
          user.uid,
          await photosInCloud(context, user),
        );
    await saveDeletion(deviceStore, user, { user, photoPages });
    await sync.runExclusive(() =>
      deleteAccount(firebase, { onlyIfBegun: false }, user),
    );
    await clearUp(context, { user, photoPages }, fraction =>
      showStage({ name: 'removingPhotos', fraction }),
    );
    return 'deleted';
  });
}

async function settle(context: CloudContext, deletion: Deletion) {
  const { deviceStore, firebase } = context;
  const { user, confirmed } = deletion;
  if (confirmed) return clearUp(context, deletion);
  if (lostSession(user)) {
    // A password change ends the session too, and then the account still needs its photos.
    const { deleted } = await getDeletionStatus(firebase, { uid: user.uid });
    if (deleted) await clearUp(context, deletion);
    return;
  }
  if (!isSignedIn(user)) return;
  const answer = await deleteAccount(firebase, { onlyIfBegun: true }, user);
  await (answer.deleted
    ? clearUp(context, deletion)
    : saveDeletion(deviceStore, user, undefined));
}

/** Finishes each deletion that was cut short, or forgets it if it never reached the server. */
export async function settleDeletions(context: CloudContext): Promise<void> {
  const deletions = await context.deviceStore.get(deletionsSetting);
  for (const deletion of deletions ?? []) await settle(context, deletion);
}

/** Settles deletions at launch and whenever the cloud may have come within reach. */
export function startDeletionWorker(context: CloudContext): StopWorker {
  const settleAll = createBackgroundTask(context, settleDeletions);
  const explainLoss = createBackgroundTask(context, explainLostSession);
  return combineStops([
    context.network.onChange(settleAll),
    context.network.onChange(explainLoss),
    useCloudStore.subscribe(({ account }, before) => {
      if (account === before.account) return;
      settleAll();
      if (account?.lost) explainLoss();
    }),
    afterEachSync(settleAll),
  ]);
}
