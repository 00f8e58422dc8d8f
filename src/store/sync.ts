import { z } from 'zod';
import { deleteAccount } from '../api/backup';
import { asCloudError, CloudError } from '../api/cloudError';
import { firestoreCloud } from '../api/syncCloud';
import type { Book } from '../database';
import { defineDeviceSetting } from '../database/deviceStore';
import type { Cloud } from '../sync/cloud';
import {
  awaitsAnswer,
  finishUnlinking,
  LinkRefusedError,
  type Question,
  unlink,
} from '../sync/link';
import { type Schedule, scheduleSyncs } from '../sync/schedule';
import { type Outcome, syncBook } from '../sync/syncBook';
import { CoalescingQueue } from '../utils/coalescingQueue';
import type { AccountContext, SessionContext } from './context';
import {
  mirrorBook,
  showProgress,
  type SyncFailure,
  useSyncStatus,
} from './syncStatus';
import { combineStops, type StopWorker } from './workers';

/** A return to the app after this long pulls whatever the head says, since format 1 phones do not write the head. */
const FULL_SYNC_INTERVAL_MS = 3_600_000;

/** `uid/question` of the last question that sync raised. */
const lastQuestionSetting = defineDeviceSetting('sync/lastQuestion', () =>
  z.string(),
);

/** Sync with one signed-in account. `signal` aborts when it is disconnected. */
interface Connection extends AccountContext {
  signal: AbortSignal;
  schedule: Schedule;
  cloud: Cloud;
  disconnect(): void;
}

/** Sync waits for the user to answer a question on the LinkBook screen. */
export class NotLinked extends Error {
  constructor(readonly question: Question) {
    super(`The book is not linked: ${question}`);
    this.name = 'NotLinked';
  }
}

/** Reports all but what poor signal or signing out explains, and returns where `error` arose. */
export function reportFailure(
  { crashes }: SessionContext,
  error: unknown,
): SyncFailure {
  const { kind, code } = asCloudError(error);
  if (kind === 'failed' || kind === 'refused') crashes.report(error);
  // `unavailable` is HTTP 503, so the connection works.
  if (kind === 'unreachable' && !code?.endsWith('unavailable')) return kind;
  return error instanceof CloudError || error instanceof LinkRefusedError
    ? 'cloudFault'
    : 'failed';
}

/** Returns whether `question` differs from the last one that sync raised on this phone. */
async function recordQuestion(
  { deviceStore, user }: Connection,
  question: Question,
): Promise<boolean> {
  const key = `${user.uid}/${question}`;
  if ((await deviceStore.get(lastQuestionSetting)) === key) return false;
  await deviceStore.set(lastQuestionSetting, key);
  return true;
}

function showOutcome(
  { crashes, schedule }: Connection,
  { question, currencies, refused, unreadable, head, serverMs }: Outcome,
  isNewQuestion: boolean,
): void {
  if (refused > 0)
    crashes.report(new Error(`The cloud refused ${refused} records`));
  if (unreadable > 0)
    crashes.report(new Error(`${unreadable} cloud records are unreadable`));
  schedule.ended('well');
  useSyncStatus.setState(({ mayAsk }) => ({
    question,
    currencies,
    mayAsk: question && (mayAsk || isNewQuestion),
    planVersion: head.planVersion,
    serverMs,
    failure: undefined,
  }));
}

/** Completes an interrupted deletion of the account if that blocks the sync, since the phone that began it may be gone. */
async function syncAccount(
  { book, cloud, firebase, release, user, signal }: Connection,
  previous: Outcome | undefined,
): Promise<Outcome> {
  try {
    return await syncBook(book, cloud, {
      previous,
      appVersion: release.version,
      onProgress: showProgress,
    });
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
  /** The last sync's outcome. Without it, the next sync pulls whatever the head says. */
  private previous?: Outcome;
  private isFullSyncRequested = false;
  private fullSyncAtMs = 0;

  constructor(readonly openCloud = firestoreCloud) {}

  /** Keeps the book in sync with `context.user`. Returns the function that disconnects. */
  connect(context: AccountContext): StopWorker {
    const { appState, firebase, network, user } = context;
    const abortController = new AbortController();
    const { signal } = abortController;
    const schedule = scheduleSyncs(
      context,
      () => void this.enqueueSync().catch(() => undefined),
    );
    useSyncStatus.setState({ uid: user.uid, offline: !network.isOnline() });
    const stopScheduling = combineStops([
      schedule.stop,
      network.onChange(online => useSyncStatus.setState({ offline: !online })),
      appState.onChange(() => {
        if (Math.abs(Date.now() - this.fullSyncAtMs) > FULL_SYNC_INTERVAL_MS)
          this.isFullSyncRequested = true;
      }),
      useSyncStatus.subscribe(({ waiting, busy, question }) => {
        if (waiting > 0 && !busy && !awaitsAnswer(question)) schedule.changed();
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
        planVersion: undefined,
      });
    };
    const cloud = this.openCloud(firebase, user, signal);
    this.connection = { ...context, signal, schedule, cloud, disconnect };
    this.isFullSyncRequested = true;
    return disconnect;
  }

  /** Throws a `signedOut` CloudError if no account is connected. */
  requireConnection(): Connection {
    if (!this.connection) throw new CloudError('signedOut');
    return this.connection;
  }

  /** Runs `job` between syncs. Unlinking and replacing the book must not overlap with one. */
  runExclusive<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.queue.run(() => {
      this.previous = undefined;
      return job();
    });
  }

  /** Resolves once unsent changes are pushed and the cloud's are pulled. Rejects with NotLinked, or with the sync's error. */
  readonly syncNow = async (): Promise<void> => {
    this.isFullSyncRequested = true;
    const { question } = await this.enqueueSync();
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

  private enqueueSync(): Promise<Outcome> {
    return this.queue.runCoalesced(() => this.syncOnce());
  }

  private async syncOnce(): Promise<Outcome> {
    const connection = this.requireConnection();
    const { signal, schedule } = connection;
    const previous = this.isFullSyncRequested ? undefined : this.previous;
    this.previous = undefined;
    this.isFullSyncRequested = false;
    if (!previous) this.fullSyncAtMs = Date.now();
    useSyncStatus.setState({ busy: true });
    try {
      const outcome = await syncAccount(connection, previous);
      const isNewQuestion =
        outcome.question !== undefined &&
        (await recordQuestion(connection, outcome.question));
      if (signal.aborted) return outcome;
      this.previous = outcome;
      showOutcome(connection, outcome, isNewQuestion);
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
