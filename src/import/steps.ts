import { JobCancelledError } from '../database/job';
import { yieldToEventLoop } from '../utils/eventLoop';

/** Yields to the event loop, and rejects if the work was cancelled. */
export type Pause = () => Promise<void>;

const ROWS_PER_STEP = 1000;

export async function forEachInSteps<Item>(
  items: readonly Item[],
  pause: Pause,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_STEP) {
    if (start > 0) await pause();
    items
      .slice(start, start + ROWS_PER_STEP)
      .forEach((item, offset) => visit(item, start + offset));
  }
}

/** Returns a Pause that rejects with a JobCancelledError once `signal` is aborted. */
export function createPause(signal?: AbortSignal): Pause {
  return async () => {
    await yieldToEventLoop();
    if (signal?.aborted) throw new JobCancelledError();
  };
}
