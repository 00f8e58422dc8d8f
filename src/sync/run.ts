import type { Book, Transaction } from '../database';
import { bookLink } from '../database/syncValues';
import type { Head } from '../domain/cloud/head';
import { FORMAT_VERSION } from '../domain/records';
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

export interface RunOptions {
  /** Unreadable records are fetched again when this changes. */
  appVersion?: string;
  onProgress?: OnProgress;
}

export interface Counts {
  sent: number;
  received: number;
  refused: number;
  /** Newly met documents that this version of the app does not understand. */
  unreadable: number;
}

export const ZERO_COUNTS: Readonly<Counts> = {
  sent: 0,
  received: 0,
  refused: 0,
  unreadable: 0,
};

/** What the steps of one sync share. */
export interface Run {
  book: Book;
  cloud: Cloud;
  clock: Clock;
  /** The head as read before the last pull, with this run's own writes added to `changeCount`. */
  head: Head;
  appVersion: string;
  onProgress?: OnProgress;
  counts: Counts;
}

export async function startRun(
  book: Book,
  cloud: Cloud,
  head: Head,
  { appVersion = '', onProgress }: RunOptions = {},
): Promise<Run> {
  const serverMs = await cloud.nowMs();
  return {
    book,
    cloud,
    clock: { serverMs, phoneMs: await book.read(tx => tx.nowMs) },
    head: { ...head },
    appVersion: `${FORMAT_VERSION}/${appVersion}`,
    onProgress,
    counts: { ...ZERO_COUNTS },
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

/** Runs a write that adds to `run.counts`. What a failed attempt added is taken back. */
export function writeWithCounts<Result>(
  run: Run,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return run.book.write(async tx => {
    const { received, unreadable } = run.counts;
    try {
      return await work(tx);
    } catch (error) {
      Object.assign(run.counts, { received, unreadable });
      throw error;
    }
  });
}
