import { create } from 'zustand';
import { type Book, queueLength } from '../database';
import {
  bookLink,
  lastSyncAtMs,
  type Link,
  pullState,
} from '../database/syncValues';
import type { Question } from '../sync/link';
import type { OnProgress, Progress } from '../sync/run';

/** Where a sync failed: on the way to the cloud, in the cloud, or on this phone. */
export type SyncFailure = 'unreachable' | 'cloudFault' | 'failed';

export interface SyncStatus {
  /** The signed-in account. */
  uid?: string;
  /** The account that the book syncs with. */
  link?: Link;
  waiting: number;
  refused: number;
  /** The photos on this phone that are not uploaded yet. */
  photosWaiting: number;
  lastSyncAtMs?: number;
  offline?: boolean;
  busy?: boolean;
  progress?: Progress;
  question?: Question;
  /** The options of the `currency` question. */
  currencies?: string[];
  /** True from a sign-in or a new question until that question has been shown. */
  mayAsk?: boolean;
  failure?: SyncFailure;
  /** The cloud has records that this version of the app cannot parse. */
  hasUnreadable?: boolean;
  /** From the head that the last sync read. */
  planVersion?: number;
  /** The server's time, if the last sync asked for it. */
  serverMs?: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  waiting: 0,
  refused: 0,
  photosWaiting: 0,
}));

/** Whether the book belongs to the signed-in account. Until it does, nothing of it may be uploaded. */
export function isLinked({ uid, link, question }: SyncStatus): boolean {
  return uid !== undefined && uid === link?.uid && !question;
}

/** Keeps the status equal to what the book says. Gives the function that stops it. */
export function mirrorBook(
  book: Book,
  onError: (error: unknown) => void,
): () => void {
  return book.watch(
    async tx => {
      const [link, waiting, refused, syncedAtMs, pull] = await Promise.all([
        bookLink.get(tx),
        queueLength(tx, 'unsent'),
        queueLength(tx, 'refused'),
        lastSyncAtMs.get(tx),
        pullState.get(tx),
      ]);
      const hasUnreadable = Boolean(pull?.unreadable);
      return {
        link,
        waiting,
        refused,
        lastSyncAtMs: syncedAtMs,
        hasUnreadable,
      };
    },
    status => useSyncStatus.setState(status),
    onError,
  );
}

export const showProgress: OnProgress = progress =>
  useSyncStatus.setState({ progress });
