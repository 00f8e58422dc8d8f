import { deleteAccount } from '../api/backup';
import { asCloudError, CloudError } from '../api/cloudError';
import { firestoreCloud } from '../api/syncCloud';
import type { Book } from '../database';
import {
  finishUnlinking,
  LinkRefusedError,
  type Question,
  unlink,
} from '../sync/link';
import { type Schedule, scheduleSyncs } from '../sync/schedule';
import { type Outcome, syncBook } from '../sync/syncBook';
import { CoalescingQueue } from '../utils/coalescingQueue';
import type { AccountContext, SessionContext } from './context';
import { mirrorBook, showProgress, useSyncStatus } from './syncStatus';
import { combineStops, type StopWorker } from './workers';

/** Sync with one signed-in account. `signal` aborts when it is disconnected. */
interface Connection extends AccountContext {
  signal: AbortSignal;
  schedule: Schedule;
  disconnect(): void;
}

/** Sync waits for the user to answer a question on the LinkBook screen. */
export class NotLinked extends Error {
  constructor(readonly question: Question) {
    super(`The book is not linked: ${question}`);
    this.name = 'NotLinked';
  }
}

/** Reports all but what poor signal or signing out explains. */
export function reportFailure(
  { crashes }: SessionContext,
  error: unknown,
): CloudError['kind'] {
  const { kind } = asCloudError(error);
  if (kind === 'failed' || kind === 'refused') crashes.report(error);
  return kind;
}

function showOutcome(
  { crashes, schedule }: Connection,
  { question, refused, unreadable }: Outcome,
): void {
  const before = useSyncStatus.getState();
  if (refused > 0)
    crashes.report(new Error(`The cloud refused ${refused} records`));
  if (unreadable > (before.unreadable ?? 0))
    crashes.report(new Error(`${unreadable} cloud records are unreadable`));
  schedule.ended('well');
  useSyncStatus.setState({
    question,
    mayAsk: question && before.mayAsk,
    unreadable,
    failure: undefined,
  });
}

/** Completes an interrupted deletion of the account if that blocks the sync, since the phone that began it may be gone. */
async function syncAccount({
  book,
  firebase,
  user,
  signal,
}: Connection): Promise<Outcome> {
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

/** Runs a book's syncs, and the jobs that must not overlap with one. */
export class SyncRunner {
  private readonly queue = new CoalescingQueue<Outcome>();
  private readonly changeListeners = new Set<() => void>();
  private connection?: Connection;

  /** Keeps the book in sync with `context.user`. Returns the function that disconnects. */
  connect(context: AccountContext): StopWorker {
    const { network, user } = context;
    const abortController = new AbortController();
    const { signal } = abortController;
    const schedule = scheduleSyncs(context, this.trySync);
    useSyncStatus.setState({ uid: user.uid, offline: !network.isOnline() });
    const stopScheduling = combineStops([
      schedule.stop,
      network.onChange(online => useSyncStatus.setState({ offline: !online })),
      useSyncStatus.subscribe(({ waiting, busy, question }) => {
        // The other two questions end as soon as onboarding starts a book.
        const isHeld = question === 'twoBooks' || question === 'upload';
        if (waiting > 0 && !busy && !isHeld) schedule.changed();
      }),
    ]);
    const disconnect = (): void => {
      if (signal.aborted) return;
      stopScheduling();
      abortController.abort();
      this.connection = undefined;
      useSyncStatus.setState({
        uid: undefined,
        question: undefined,
        failure: undefined,
        unreadable: undefined,
      });
    };
    this.connection = { ...context, signal, schedule, disconnect };
    return disconnect;
  }

  /** Throws a `signedOut` CloudError if no account is connected. */
  requireConnection(): Connection {
    if (!this.connection) throw new CloudError('signedOut');
    return this.connection;
  }

  /** Runs `job` between syncs. Unlinking and replacing the book must not overlap with one. */
  runExclusive<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.queue.run(job);
  }

  /** Resolves once unsent changes are pushed and the cloud's are pulled. Rejects with NotLinked, or with the sync's error. */
  readonly syncNow = async (): Promise<void> => {
    const { question } = await this.queue.runCoalesced(() => this.syncOnce());
    if (question) throw new NotLinked(question);
  };

  /** As `syncNow`, but never rejects: the status shows the result. */
  readonly trySync = (): Promise<void> => this.syncNow().catch(() => undefined);

  /** Calls `listener` after each sync that sent or received a record. Returns the unsubscribe function. */
  onSyncedChanges(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => void this.changeListeners.delete(listener);
  }

  /** For after the account is deleted: the whole book then goes to the next account. */
  unlinkBook(book: Book): Promise<void> {
    // The deleted account's token stays valid for a while, and a sync would fill it again.
    if (this.connection?.user.uid === useSyncStatus.getState().link?.uid)
      this.connection?.disconnect();
    return this.runExclusive(() => unlink(book));
  }

  private async syncOnce(): Promise<Outcome> {
    const connection = this.requireConnection();
    const { signal, schedule } = connection;
    useSyncStatus.setState({ busy: true });
    try {
      const outcome = await syncAccount(connection);
      if (signal.aborted) return outcome;
      showOutcome(connection, outcome);
      if (outcome.sent + outcome.received > 0)
        for (const listener of this.changeListeners) listener();
      return outcome;
    } catch (error) {
      if (signal.aborted) throw new CloudError('signedOut');
      schedule.ended('badly');
      useSyncStatus.setState({ failure: reportFailure(connection, error) });
      throw error;
    } finally {
      useSyncStatus.setState({ busy: false, progress: undefined });
    }
  }
}

export function startSyncWorker(context: AccountContext): StopWorker {
  return context.sync.connect(context);
}

/** Finishes an interrupted unlink, and mirrors the book's link and queues into the sync status. */
export function startSyncStatusWorker({
  book,
  sync,
  crashes,
}: SessionContext): StopWorker {
  sync.runExclusive(() => finishUnlinking(book)).catch(crashes.report);
  return mirrorBook(book, crashes.report);
}
