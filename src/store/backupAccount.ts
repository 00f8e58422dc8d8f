import type { CloudUser } from '../api/auth';
import { deleteAccount, getDeletionStatus } from '../api/backup';
import { type Book, deviceValue } from '../database';
import { bookLink } from '../database/syncValues';
import type { Network } from '../services/phoneState';
import {
  fetchAllPhotos,
  notePhotos,
  type PhotoContext,
  photosInBook,
  photosInCloud,
  removeNotedPhotos,
} from './backupAccountPhotos';
import {
  afterEachSync,
  asChore,
  type Outcome,
  runJob,
  showStage,
} from './backupState';
import { signOut } from './cloud/session';
import { currentUser, useCloudStore } from './cloud/state';
import {
  inSyncTurn,
  NotLinked,
  syncNow,
  syncSession,
  unlinkBook,
} from './sync';
import { useSyncStatus } from './syncStatus';

/** Stored before the server is asked, so that a lost reply or a crash leaves nothing undone. */
interface Deletion {
  user: CloudUser;
  /** How many pages of remote keys are noted. */
  photoPages: number;
  /** The server has said that the account is gone. */
  confirmed?: boolean;
}

const deletions = deviceValue<Deletion[]>('deletion/open');

function noteDeletion(
  book: Book,
  { uid }: CloudUser,
  deletion: Deletion | undefined,
): Promise<void> {
  return book.write(async tx => {
    const open = (await deletions.get(tx)) ?? [];
    const others = open.filter(({ user }) => user.uid !== uid);
    deletions.set(tx, deletion ? [...others, deletion] : others);
  });
}

const holdsBookOf = async (book: Book, { uid }: CloudUser): Promise<boolean> =>
  (await book.read(bookLink.get))?.uid === uid;

const isSignedIn = ({ uid }: CloudUser): boolean => currentUser()?.uid === uid;

const lostSession = ({ email }: CloudUser): boolean =>
  useCloudStore.getState().account?.lost?.email === email;

/** All that the phone does once the account is gone. It is harmless to repeat. */
async function clearUp(
  context: PhotoContext,
  deletion: Deletion,
  onFraction?: (fraction: number) => void,
): Promise<void> {
  const { book } = context;
  const { user } = deletion;
  const isOwnBook = await holdsBookOf(book, user);
  // Noted only now, since an upload may have ended meanwhile.
  const photoPages = isOwnBook
    ? await notePhotos(book, user.uid, await photosInBook(book))
    : deletion.photoPages;
  await noteDeletion(book, user, { user, photoPages, confirmed: true });
  if (isOwnBook) await unlinkBook(book);
  else if (useSyncStatus.getState().uid === user.uid) syncSession().stop();
  // Photos go before the sign-out, as a MediaStore may need the session's token.
  const allGone = await removeNotedPhotos(
    context,
    user.uid,
    photoPages,
    onFraction,
  );
  if (isSignedIn(user) || lostSession(user)) await signOut(context);
  if (allGone) await noteDeletion(book, user, undefined);
}

/**
 * Brings all of the account's book to this phone, then deletes the account. It needs a fresh sign-in.
 * If more photos cannot be fetched than `photosToLose`, it deletes nothing and gives their number.
 */
export function deleteCloudAccount(
  context: PhotoContext,
  user: CloudUser,
  photosToLose = 0,
): Promise<Outcome<'deleted' | { photosMissing: number }>> {
  const { book, firebase } = context;
  return runJob(context, async () => {
    await syncNow().catch(error => {
      if (!(error instanceof NotLinked)) throw error;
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
      : await notePhotos(book, user.uid, await photosInCloud(context, user));
    await noteDeletion(book, user, { user, photoPages });
    await inSyncTurn(() =>
      deleteAccount(firebase, { onlyIfBegun: false }, user),
    );
    await clearUp(context, { user, photoPages }, fraction =>
      showStage({ name: 'removingPhotos', fraction }),
    );
    return 'deleted';
  });
}

async function settle(context: PhotoContext, deletion: Deletion) {
  const { book, firebase } = context;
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
    : noteDeletion(book, user, undefined));
}

/** Finishes each deletion that was cut short, or forgets it if it never reached the server. */
export async function settleDeletions(context: PhotoContext): Promise<void> {
  for (const deletion of (await context.book.read(deletions.get)) ?? [])
    await settle(context, deletion);
}

/** Settles deletions at launch and whenever the cloud may have come within reach. Gives the function that stops it. */
export function keepSettlingDeletions(
  context: PhotoContext,
  network: Network,
): () => void {
  const settleAll = asChore(context, settleDeletions);
  const stops = [
    network.onChange(settleAll),
    useCloudStore.subscribe(({ account }, before) => {
      if (account !== before.account) settleAll();
    }),
    afterEachSync(settleAll),
  ];
  return () => stops.forEach(stop => stop());
}
