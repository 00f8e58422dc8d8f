import { advanceBinClock } from '../database';
import type { SessionContext } from './context';
import { useToday } from './today';
import { combineStops, type StopWorker } from './workers';

/** Keeps the write out of the launch. */
const AFTER_LAUNCH_MS = 3000;

/** Counts the days in the bin: after launch, on leaving or returning to the app, and at midnight. */
export function startBinClockWorker({
  book,
  appState,
}: SessionContext): StopWorker {
  // A write that fails, as on a full disk, only keeps the bin's items for longer.
  const advance = (): void =>
    void book.write(advanceBinClock).catch(() => undefined);
  const timer = setTimeout(advance, AFTER_LAUNCH_MS);
  return combineStops([
    () => clearTimeout(timer),
    appState.onChange(advance),
    useToday.subscribe(advance),
  ]);
}
