import { type Book, createHelperBook, keptDraft } from '../database';
import type { EntryDraft } from '../domain/ledger/entryDraft';
import type { Services } from '../services';
import { CoalescingQueue } from '../utils/coalescingQueue';
import { startBackupWorker } from './backup';
import { startDeletionWorker } from './backupAccount';
import { startBinClockWorker } from './binClock';
import { startAccountLoader, startPlanWorker } from './cloud/upkeep';
import type { AccountContext, CloudContext, SessionContext } from './context';
import { getDeviceStore } from './device';
import { startMorningWorker } from './morningNotification';
import { startPhotoWorker, startWaitingPhotoWorker } from './photos';
import { startSyncStatusWorker, startSyncWorker, SyncRunner } from './sync';
import { BookLinker } from './syncLink';
import { startTodayWorker } from './today';
import {
  combineStops,
  startAccountWorkers,
  startWorkers,
  type StopWorker,
  type Worker,
} from './workers';

/** Run in every build, also while the app is locked. */
const BOOK_WORKERS: Worker<SessionContext>[] = [
  startTodayWorker,
  startBinClockWorker,
  startSyncStatusWorker,
  startPhotoWorker,
  startMorningWorker,
];

/** Run in a build that has a cloud. */
const CLOUD_WORKERS: Worker<CloudContext>[] = [
  startAccountLoader,
  startDeletionWorker,
];

/** Run while an account is signed in. */
const ACCOUNT_WORKERS: Worker<AccountContext>[] = [
  startPlanWorker,
  startSyncWorker,
  startBackupWorker,
  startWaitingPhotoWorker,
];

/** Owns an open book's background work. It lives as long as its Book, so its queues outlast a remount of the app. */
export class BookSession {
  readonly sync = new SyncRunner();
  readonly linker = new BookLinker(this.sync);
  /** Undefined in a build that has no cloud. */
  readonly cloud?: CloudContext;
  /** The book as the helper's screens get it. */
  readonly helperBook: Book;
  private readonly context: SessionContext;
  private lastResumedBook?: Book;

  constructor(book: Book, services: Services) {
    const { firebase } = services;
    const deviceStore = getDeviceStore(services);
    this.helperBook = createHelperBook(book);
    this.context = { ...services, book, deviceStore, sync: this.sync };
    this.cloud = firebase && {
      ...this.context,
      firebase,
      planQueue: new CoalescingQueue(),
    };
  }

  /** Call when the app mounts. Returns the function to call when it unmounts. */
  start(): StopWorker {
    const stops = [startWorkers(BOOK_WORKERS, this.context)];
    if (this.cloud)
      stops.push(
        startAccountWorkers(ACCOUNT_WORKERS, this.cloud),
        startWorkers(CLOUD_WORKERS, this.cloud),
      );
    const stopWorkers = combineStops(stops);
    return () => {
      stopWorkers();
      this.lastResumedBook = undefined;
    };
  }

  /** Returns the draft of `book`'s role once per mount or change of role, so that recovering from a crash in the form does not reopen it. */
  async takeDraftToResume(book: Book): Promise<EntryDraft | undefined> {
    if (this.lastResumedBook === book) return undefined;
    this.lastResumedBook = book;
    return book.read(keptDraft.get);
  }
}
