import {
  isFinished,
  type RestoreMode,
  type RestorePreviews,
  type RestoreRequest,
} from '../../../src/domain/backup/protocol';
import { describeRestore } from '../../../src/domain/backup/preview';
import { editsBetween, restored } from '../../../src/domain/backup/restore';
import { chunks } from '../../../src/utils/chunks';
import { chunkOf, hashOf } from './chunking';
import { storeChunks } from './chunkStore';
import { backupsAt, snapshotsAt } from './paths';
import {
  atOneInstant,
  readBackup,
  readBook,
  readRestore,
  type StoredRestore,
} from './reading';
import { backupRefusal } from './refusal';
import { snapshotOf } from './snapshots';

/** One step is one transaction. */
const EDITS_PER_STEP = 250;

function readSides(uid: string, backupId: string, ownRestoreId?: string) {
  return atOneInstant(async tx => {
    const last = await readRestore(tx, uid);
    if (last && !isFinished(last) && last.restoreId !== ownRestoreId)
      throw backupRefusal('restoreUnfinished');
    const backup = await readBackup(tx, uid, backupId);
    return { last, backupId, backup, book: await readBook(tx, uid) };
  });
}

function plan(
  { last, backupId, backup, book }: Awaited<ReturnType<typeof readSides>>,
  mode: RestoreMode,
) {
  const result = restored(book.copy, backup, mode);
  const edits = editsBetween(book.copy, result);
  // Each id follows from the one before, so an old request that arrives late never starts anything.
  const restoreId = hashOf(
    JSON.stringify([last?.restoreId, backupId, mode, edits]),
  );
  return { restoreId, result, edits };
}

export async function previewRestore(
  uid: string,
  backupId: string,
): Promise<RestorePreviews> {
  const sides = await readSides(uid, backupId);
  const preview = (mode: RestoreMode) => {
    const { restoreId, result, edits } = plan(sides, mode);
    return { restoreId, ...describeRestore(sides.book.copy, result, edits) };
  };
  return { merge: preview('merge'), replace: preview('replace') };
}

/** Stores the safety backup and the edits to make, both or neither. The book itself is not touched yet. */
export async function beginRestore(
  uid: string,
  request: RestoreRequest,
): Promise<StoredRestore> {
  const sides = await readSides(uid, request.backupId, request.restoreId);
  if (sides.last?.restoreId === request.restoreId) return sides.last;
  const { restoreId, edits } = plan(sides, request.mode);
  if (restoreId !== request.restoreId) throw backupRefusal('bookChanged');

  const steps = chunks(edits, EDITS_PER_STEP).map(chunkOf);
  const restore: StoredRestore = {
    ...request,
    done: 0,
    total: edits.length,
    chunkIds: steps.map(({ id }) => id),
  };
  if (isFinished(restore)) return restore;

  const safety = snapshotOf(sides.book, 'safety', `safety-${restoreId}`);
  return storeChunks(uid, [...safety.chunks, ...steps], async tx => {
    const last = await readRestore(tx, uid);
    if (last?.restoreId === restoreId) return last;
    if (last?.restoreId !== sides.last?.restoreId)
      throw backupRefusal('bookChanged');
    tx.create(snapshotsAt(uid).doc(safety.snapshot.id), safety.snapshot);
    tx.set(backupsAt(uid), restore);
    return restore;
  });
}
