import { DAY_MS } from '../domain/calendar/days';
import { bookValue } from './localValues';
import { bookLink } from './syncValues';
import type { Transaction } from './transaction';

/** A longer step of the phone's clock cannot be told from a change of its date. */
const MAX_STEP_MS = 2 * DAY_MS;

/** `nowMs` is what the bin's clock showed when the phone's showed `phoneMs`. */
const binClock = bookValue<{ nowMs: number; phoneMs: number }>('binClock');

/**
 * Returns the time by which deletions are dated and expire. In a linked book it is the server's time at the
 * last complete sync, so an unsent deletion does not age. Otherwise it follows the phone's clock, without its jumps.
 */
export async function getBinTimeMs(tx: Transaction): Promise<number> {
  const [clock, link] = await Promise.all([binClock.get(tx), bookLink.get(tx)]);
  if (!clock) return tx.nowMs;
  const stepMs = tx.nowMs - clock.phoneMs;
  return link || Math.abs(stepMs) > MAX_STEP_MS
    ? clock.nowMs
    : clock.nowMs + stepMs;
}

export function setBinTimeMs(tx: Transaction, nowMs: number): void {
  binClock.set(tx, { nowMs, phoneMs: tx.nowMs });
}

/** Stores the time that has passed, and returns the bin's time. */
export async function advanceBinClock(tx: Transaction): Promise<number> {
  const nowMs = await getBinTimeMs(tx);
  setBinTimeMs(tx, nowMs);
  return nowMs;
}
