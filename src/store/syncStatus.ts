import { create } from 'zustand';
import type { CloudErrorKind } from '../api/cloudError';
import { type Book, queueLength } from '../database';
import { bookLink, lastSyncAtMs, type Link } from '../database/syncValues';
import type { Question } from '../sync/link';
import type { OnProgress, Progress } from '../sync/run';

export interface SyncStatus {
  /** The signed-in account. */
  uid?: string;
  /** The account that the book syncs with. */
  link?: Link;
  waiting: number;
  refused: number;
  lastSyncAtMs?: number;
  offline?: boolean;
  busy?: boolean;
  progress?: Progress;
  question?: Question;
  /** True from a sign-in until its question, if it has one, has been shown. */
  mayAsk?: boolean;
  failure?: CloudErrorKind;
  unreadable?: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  waiting: 0,
  refused: 0,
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
    async tx => ({
      link: await bookLink.get(tx),
      waiting: await queueLength(tx, 'unsent'),
      refused: await queueLength(tx, 'refused'),
      lastSyncAtMs: await lastSyncAtMs.get(tx),
    }),
    status => useSyncStatus.setState(status),
    onError,
  );
}

export const showProgress: OnProgress = progress =>
  useSyncStatus.setState({ progress });
