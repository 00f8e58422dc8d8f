import type { CloudUser } from '../api/auth';
import { deleteAccount } from '../api/backup';
import { asCloudError, CloudError } from '../api/cloudError';
import { firestoreCloud } from '../api/syncCloud';
import type { Book } from '../database';
import type { Services } from '../services';
import { LinkRefusedError, type Question, unlink } from '../sync/link';
import { type Schedule, scheduleSyncs } from '../sync/schedule';
import { type Outcome, syncBook } from '../sync/syncBook';
import type { CloudContext } from './cloud/state';
import { showProgress, useSyncStatus } from './syncStatus';

export type SyncContext = CloudContext &
  Pick<Services, 'network' | 'appState' | 'files'> & { user: CloudUser };

interface Session extends SyncContext {
  signal: AbortSignal;
  schedule: Schedule;
  stop(): void;
}

/** Sync waits for the user to answer a question on the LinkBook screen. */
export class NotLinked extends Error {
  constructor(readonly question: Question) {
    super(`The book is not linked: ${question}`);
    this.name = 'NotLinked';
  }
}

let session: Session | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();
let nextSync: Promise<Outcome> | undefined;
const listeners = new Set<() => void>();

/** One job at a time: syncing, unlinking and replacing must not cut into each other. */
export function inSyncTurn<Result>(
  job: () => Promise<Result>,
): Promise<Result> {
  const turn = lastTurn.then(job);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

export function syncSession(): Session {
  if (!session) throw new CloudError('signedOut');
  return session;
}

/** Reports all but what poor signal or signing out explains. */
export function reportFailure(
  { crashes }: SyncContext,
  error: unknown,
): CloudError['kind'] {
  const { kind } = asCloudError(error);
  if (kind === 'failed' || kind === 'refused') crashes.report(error);
  return kind;
}

function showOutcome(own: Session, outcome: Outcome): void {
  const { question, sent, received, refused, unreadable } = outcome;
  const before = useSyncStatus.getState();
  if (refused > 0)
    own.crashes.report(new Error(`The cloud refused ${refused} records`));
  if (unreadable > (before.unreadable ?? 0))
    own.crashes.report(new Error(`${unreadable} cloud records are unreadable`));
  own.schedule.ended('well');
  useSyncStatus.setState({
    question,
    mayAsk: question && before.mayAsk,
    unreadable,
    failure: undefined,
  });
  if (sent + received > 0) for (const listener of listeners) listener();
}

/** Completes an interrupted deletion of the account if that blocks the sync, since the phone that began it may be gone. */
async function syncAccount({
  book,
  firebase,
  user,
  signal,
}: Session): Promise<Outcome> {
  const cloud = firestoreCloud(firebase, user, signal);
  try {
    return await syncBook(book, cloud, showProgress);
  } catch (error) {
    if (!(error instanceof LinkRefusedError)) throw error;
    const { deleted } = await deleteAccount(
      firebase,
      { onlyIfBegun: true },
      { uid: user.uid, signal },
    );
    throw deleted ? new CloudError('signedOut') : error;
  }
}

async function syncOnce(): Promise<Outcome> {
  nextSync = undefined;
  const own = syncSession();
  const { signal } = own;
  useSyncStatus.setState({ busy: true });
  try {
    const outcome = await syncAccount(own);
    if (!signal.aborted) showOutcome(own, outcome);
    return outcome;
  } catch (error) {
    if (signal.aborted) throw new CloudError('signedOut');
    own.schedule.ended('badly');
    useSyncStatus.setState({ failure: reportFailure(own, error) });
    throw error;
  } finally {
    useSyncStatus.setState({ busy: false, progress: undefined });
  }
}

/** Resolves once all that was unsent has gone and the cloud's changes have come. Rejects with NotLinked, or with what went wrong. */
export async function syncNow(): Promise<void> {
  const { question } = await (nextSync ??= inSyncTurn(syncOnce));
  if (question) throw new NotLinked(question);
}

/** As `syncNow`, but never rejects: the status shows how it went. */
export function trySync(): Promise<void> {
  return syncNow().catch(() => undefined);
}

/** Calls the listener after each sync that sent or received something. Gives the function that stops it. */
export function onSyncedChanges(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Keeps the book in sync with a signed-in account. Gives the function that stops it. */
export function startSyncing(context: SyncContext): () => void {
  const { network, user } = context;
  const stopper = new AbortController();
  const schedule = scheduleSyncs(context, trySync);
  useSyncStatus.setState({ uid: user.uid, offline: !network.isOnline() });
  const stops = [
    schedule.stop,
    network.onChange(online => useSyncStatus.setState({ offline: !online })),
    useSyncStatus.subscribe(({ waiting, busy, question }) => {
      // The other two questions end as soon as onboarding starts a book.
      const isHeld = question === 'twoBooks' || question === 'upload';
      if (waiting > 0 && !busy && !isHeld) schedule.changed();
    }),
  ];
  const stop = (): void => {
    if (stopper.signal.aborted) return;
    for (const stopOne of stops) stopOne();
    stopper.abort();
    session = undefined;
    useSyncStatus.setState({
      uid: undefined,
      question: undefined,
      failure: undefined,
      unreadable: undefined,
    });
  };
  session = { ...context, signal: stopper.signal, schedule, stop };
  return stop;
}

/** For after the account is deleted: the whole book then goes to the next account. */
export function unlinkBook(book: Book): Promise<void> {
  // The deleted account's token is good for a while yet, and a sync would fill it again.
  if (session?.user.uid === useSyncStatus.getState().link?.uid) session?.stop();
  return inSyncTurn(() => unlink(book));
}
