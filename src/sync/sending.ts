import {
  getBinTimeMs,
  getStored,
  putStored,
  setBinTimeMs,
  type Stored,
  type Transaction,
} from '../database';
import { unsentJobId } from '../database/syncValues';
import type { RecordRef } from '../domain/records';
import { daysLeftInBin } from '../domain/records/bin';
import type { Revision } from './cloud';
import { prefetchOwners, queueChecks } from './consistencyChecks';
import type { Run } from './run';
import { serverNowMs, stamp, wasWrittenHere } from './stamp';

/** Forgetting an older one costs at worst a needless line in the edit log. */
const MAX_SENDING = 10;

/** Starts the days in the bin at `serverMs`, unless `record` is not in the bin or has already left it. */
function restartBinDays(
  record: Stored['record'],
  binTimeMs: number,
  serverMs: number,
): Stored['record'] {
  return record.deleted &&
    daysLeftInBin(record.deletedAt ?? record.updatedAt, binTimeMs) > 0
    ? { ...record, deletedAt: serverMs }
    : record;
}

/** Stamps the edits and stores that they are being sent, so that a lost reply can be told from another phone's edit. */
export async function markSending(
  tx: Transaction,
  { clock }: Run,
  refs: readonly RecordRef[],
): Promise<Revision[]> {
  const found = await Promise.all(
    refs.map(async ({ collection, id }) => {
      const stored = await getStored(tx, collection, id);
      return stored ? [{ collection, ...stored }] : [];
    }),
  );
  await prefetchOwners(tx, found.flat());
  const binTimeMs = await getBinTimeMs(tx);
  const serverMs = serverNowMs(clock, tx.nowMs);
  // Deletions take the server's time below, so a bin's clock that is ahead of it would expire them at once.
  if (binTimeMs > serverMs) setBinTimeMs(tx, serverMs);
  const revisions: Revision[] = [];
  for (const { collection, ...before } of found.flat()) {
    const {
      record: stamped,
      syncState,
      marks,
    } = stamp(before, clock, tx.nowMs);
    const record = restartBinDays(stamped, binTimeMs, serverMs);
    const after = {
      record,
      syncState,
      marks: {
        ...marks,
        sending: [...new Set(marks.sending).add(record.editId)].slice(
          -MAX_SENDING,
        ),
        sentAtMs: wasWrittenHere(before) ? serverMs : undefined,
      },
    };
    await putStored(tx, collection, after);
    // The record may have been saved while a pull had changed its party or the currency.
    await queueChecks(tx, collection, after, record);
    revisions.push({
      collection,
      record,
      rev: marks.rev + 1,
      lostEditIds: marks.lostEditIds,
    });
  }
  return revisions;
}

/** Runs `markSending`, or returns undefined if a job other than `jobId` has since changed the book, and so must be published first. */
export function prepareRevisions(
  run: Run,
  refs: readonly RecordRef[],
  jobId: string | undefined,
): Promise<Revision[] | undefined> {
  return run.book.write(async tx =>
    (await unsentJobId.get(tx)) === jobId
      ? markSending(tx, run, refs)
      : undefined,
  );
}
