import type { Stored } from '../database';
import type { SyncMarks } from '../database/syncMarks';
import { isUntouchedBuiltIn } from '../domain/records/builtIns';
import type { Collection } from '../domain/records';
import type { Clock } from './run';

/** Well inside the five minutes that the rules allow, in case the phone's clock jumps during a sync. */
const MAX_TRUSTED_ELAPSED_MS = 120_000;

export type Stamped<C extends Collection = Collection> = Required<Stored<C>>;

export function serverNowMs(clock: Clock, phoneNowMs: number): number {
  const elapsedMs = Math.max(0, phoneNowMs - clock.phoneMs);
  return clock.serverMs + Math.min(elapsedMs, MAX_TRUSTED_ELAPSED_MS);
}

/** The marks of a version whose time is by the server's clock already. */
export function marksOf(record: Stored['record'], rev: number): SyncMarks {
  return { rev, stampedId: record.editId, stampMs: record.updatedAt };
}

/** Moves an edit's time from the phone's clock to the server's, once: never into the future, and always after the version that it edited. */
export function stamp<C extends Collection>(
  { record, syncState, marks }: Stored<C>,
  clock: Clock,
  phoneNowMs: number,
): Stamped<C> {
  const rev = marks?.rev ?? 0;
  if (marks?.stampedId === record.editId || isUntouchedBuiltIn(record))
    return { record, syncState, marks: marks ?? marksOf(record, rev) };

  const updatedAt = Math.max(
    Math.min(
      record.updatedAt + clock.serverMs - clock.phoneMs,
      serverNowMs(clock, phoneNowMs),
    ),
    (marks?.stampMs ?? 0) + 1,
  );
  const stamped = { ...record, updatedAt };
  return {
    record: stamped,
    syncState,
    marks: { ...marks, ...marksOf(stamped, rev) },
  };
}

/** Whether the record's current version is this phone's own edit. */
export function wasWrittenHere({ record, syncState, marks }: Stored): boolean {
  return syncState === 'synced'
    ? marks?.sentAtMs !== undefined
    : marks?.relayedId !== record.editId;
}

/** Whether the record is in the bin because this phone put it there. */
export function wasDeletedHere(stored: Stored | undefined): boolean {
  if (!stored?.record.deleted) return false;
  return wasWrittenHere(stored) || Boolean(stored.marks?.deletedHere);
}
