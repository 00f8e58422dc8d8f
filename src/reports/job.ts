import type { TFunction } from 'i18next';
import type { Book, Work } from '../database';
import { chunks } from '../utils/chunks';
import { yieldToEventLoop } from '../utils/eventLoop';
import { type ReportFormat, ReportStopped } from './request';

/** A report is made in short steps, so that a tap or a save gets in between any two. */
export interface Job {
  t: TFunction;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

export interface Reading extends Job {
  book: Book;
  /** Absent when only figures are read. */
  format?: ReportFormat;
  maxRows?: number;
}

export const ROWS_PER_STEP = 200;

const MAX_ATTEMPTS = 3;

/** A job whose progress is the stretch from `start` to `end` of another's. */
export function partOf<Whole extends Job>(
  job: Whole,
  start: number,
  end: number,
): Whole {
  return {
    ...job,
    onProgress: done => job.onProgress?.(start + (end - start) * done),
  };
}

export function stopIfCancelled({ signal }: Pick<Job, 'signal'>): void {
  if (signal?.aborted) throw new ReportStopped('cancelled');
}

export function stopIfTooLong({ maxRows }: Reading, rows: number): void {
  if (maxRows && rows > maxRows) throw new ReportStopped('tooLong');
}

export function readTurn<Result>(
  reading: Reading,
  work: Work<Result>,
): Promise<Result> {
  stopIfCancelled(reading);
  return reading.book.read(work);
}

/** Lets pending input run, then stops if the job was cancelled. */
export async function yieldToInput(job: Job): Promise<void> {
  await yieldToEventLoop();
  stopIfCancelled(job);
}

/** Runs `attempt` until it returns a result. It returns undefined if the book changed while it was reading. */
export async function retryUntilConsistent<Result>(
  attempt: () => Promise<Result | undefined>,
): Promise<Result> {
  for (let count = 0; count < MAX_ATTEMPTS; count++) {
    const result = await attempt();
    if (result !== undefined) return result;
  }
  throw new ReportStopped('bookKeepsChanging');
}

export async function inSteps<Item, Result>(
  job: Job,
  items: readonly Item[],
  step: (some: Item[]) => Result,
  itemsPerStep = ROWS_PER_STEP,
): Promise<Result[]> {
  const steps = chunks(items, itemsPerStep);
  const results: Result[] = [];
  for (const some of steps) {
    results.push(step(some));
    job.onProgress?.(results.length / steps.length);
    await yieldToInput(job);
  }
  return results;
}
