import { DAY_MS } from '../calendar/days';

export const BIN_DAYS = 30;

/** Days left in which to restore an item, rounded up. At 0 it has left the bin, though its record stays. */
export function daysLeftInBin(deletedAtMs: number, nowMs: number): number {
  const daysPassed = Math.floor(Math.max(0, nowMs - deletedAtMs) / DAY_MS);
  return Math.max(0, BIN_DAYS - daysPassed);
}

/**
 * Whether an entry counts in the figures. A party takes its entries to the bin without changing
 * their records, so restoring it brings back just those that were not deleted on their own.
 */
export function entryCounts(
  entry: { deleted: boolean },
  party: { deleted: boolean } | undefined,
): boolean {
  return !entry.deleted && !party?.deleted;
}
