import type { Book, Transaction } from '../database';
import { bookLink } from '../database/syncValues';
import type { Cloud } from './cloud';

export interface Progress {
  direction: 'sending' | 'receiving';
  done: number;
  total: number;
}

export type OnProgress = (progress: Progress) => void;

/** One moment, by both clocks. */
export interface Clock {
  serverMs: number;
  phoneMs: number;
}

/** What the steps of one sync share. */
export interface Run {
  book: Book;
  cloud: Cloud;
  clock: Clock;
  onProgress?: OnProgress;
  counts: {
    sent: number;
    received: number;
    refused: number;
    /** Documents that this version of the app does not understand. */
    unreadable: number;
  };
}

export async function startRun(
  book: Book,
  cloud: Cloud,
  onProgress?: OnProgress,
): Promise<Run> {
  const serverMs = await cloud.nowMs();
  return {
    book,
    cloud,
    clock: { serverMs, phoneMs: await book.read(tx => tx.nowMs) },
    onProgress,
    counts: { sent: 0, received: 0, refused: 0, unreadable: 0 },
  };
}

/** Stops a sync whose book was replaced while it waited for the network. */
export async function requireLink(
  tx: Transaction,
  { cloud }: Run,
): Promise<void> {
  if ((await bookLink.get(tx))?.uid !== cloud.account.uid)
    throw new Error('The book is no longer linked to this account');
}
