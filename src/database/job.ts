import type { Collection } from '../domain/records';
import { newId } from '../domain/records/ids';
import { chunks } from '../utils/chunks';
import { yieldToEventLoop } from '../utils/eventLoop';
import type { Book } from './book';
import { deferIndexUpdates } from './derived/updateIndexes';
import type { ProgressListener } from './storage/valueStore';
import { getManyStored } from './stored';
import { unsentJobId } from './syncValues';
import type { Transaction } from './transaction';

export interface JobControls {
  /** Told how far the job has come, from 0 to 1. */
  onProgress?: ProgressListener;
  /** Aborting it before the commit rejects the job with a JobCancelledError, and changes nothing. */
  signal?: AbortSignal;
}

export interface JobOptions extends JobControls {
  /** How many items all of the job's `forEach` calls will visit. */
  itemCount: number;
}

export interface Job {
  /**
   * Calls `saveItem` for each item, whose `id` is that of a record in `collection`, new or not. Indexes are updated
   * once at the end, so inside `saveItem` records are current but queries give the figures from before this call.
   */
  forEach<Item extends { id: string }>(
    collection: Collection,
    items: readonly Item[],
    saveItem: (item: Item) => Promise<unknown>,
  ): Promise<void>;
}

export class JobCancelledError extends Error {
  constructor() {
    super('The job was cancelled before its commit');
    this.name = 'JobCancelledError';
  }
}

const ITEMS_PER_BATCH = 250;
/** The part of the progress bar that stands for the commit. */
const COMMIT_FRACTION = 0.2;

/** Makes a change of any size as one transaction: after a kill, the book has all of it or none, on this phone and in the cloud. */
export function runJob<Result>(
  book: Book,
  { itemCount, onProgress, signal }: JobOptions,
  work: (tx: Transaction, job: Job) => Promise<Result>,
): Promise<Result> {
  const throwIfCancelled = (): void => {
    if (signal?.aborted) throw new JobCancelledError();
  };

  const createJob = (tx: Transaction): Job => {
    let doneCount = 0;
    return {
      forEach: (collection, items, saveItem) =>
        deferIndexUpdates(tx, async () => {
          for (const batch of chunks(items, ITEMS_PER_BATCH)) {
            throwIfCancelled();
            await getManyStored(
              tx,
              collection,
              batch.map(({ id }) => id),
            );
            for (const item of batch) await saveItem(item);
            doneCount += batch.length;
            onProgress?.(
              Math.min(1, doneCount / itemCount) * (1 - COMMIT_FRACTION),
            );
            if (batch.length === ITEMS_PER_BATCH) await yieldToEventLoop();
          }
        }),
    };
  };

  return book.write(
    async tx => {
      const result = await work(tx, createJob(tx));
      throwIfCancelled();
      unsentJobId.set(tx, newId());
      return result;
    },
    fraction => onProgress?.(1 - COMMIT_FRACTION + fraction * COMMIT_FRACTION),
  );
}
