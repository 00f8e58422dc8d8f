import {
  type DocumentData,
  type DocumentSnapshot,
  FieldValue,
  getFirestore,
} from 'firebase-admin/firestore';
import {
  isFinished,
  type Restore,
  type RestoreRequest,
  restoreSchema,
} from '../../../src/domain/backup/protocol';
import type { RestoreEdit } from '../../../src/domain/backup/restore';
import { newId } from '../../../src/domain/records/ids';
import { announceChange } from '../sync/head';
import { readChunks } from './chunkStore';
import { backupsAt, chunksAt, closedAccountAt, recordAt } from './paths';
import { atOneInstant, readRestore, type StoredRestore } from './reading';
import { backupRefusal } from './refusal';
import { beginRestore } from './restorePlan';

/** A call stays short, so that the phone can show progress. */
const STEPS_PER_CALL = 4;

/** A new edit over the stored one. The old stamp would lose to what the phones hold. */
function asNextEdit(
  { record }: RestoreEdit,
  stored: DocumentSnapshot,
): DocumentData {
  const nowMs = Date.now();
  const lostEditIds = stored.get('lostEditIds');
  return {
    ...record,
    ...(record.deleted && { deletedAt: record.deletedAt ?? nowMs }),
    ...(lostEditIds && { lostEditIds }),
    updatedAt: Math.max(nowMs, (stored.get('updatedAt') ?? 0) + 1),
    editId: newId(),
    rev: (stored.get('rev') ?? 0) + 1,
    serverTime: FieldValue.serverTimestamp(),
  };
}

/** Writes the next edits and the progress together, so that each edit is made once whoever calls, and however often. */
function takeStep(uid: string, restoreId: string): Promise<StoredRestore> {
  return getFirestore().runTransaction(async tx => {
    if ((await tx.get(closedAccountAt(uid))).exists)
      throw backupRefusal('accountClosed');
    const restore = await readRestore(tx, uid);
    if (restore?.restoreId !== restoreId) throw backupRefusal('bookChanged');
    const [chunkId, ...chunkIds] = restore.chunkIds;
    if (!chunkId) return restore;

    const edits = (await readChunks<RestoreEdit[]>(tx, uid, [chunkId])).flat();
    const found = await tx.getAll(
      ...edits.map(edit => recordAt(uid, edit.collection, edit.record.id)),
    );
    for (const [index, edit] of edits.entries()) {
      const stored = found[index];
      // An edit made since the restore began is in no backup, so it stands.
      if (stored && stored.get('editId') === edit.overEditId)
        tx.set(stored.ref, asNextEdit(edit, stored));
    }
    const next = { ...restore, chunkIds, done: restore.done + edits.length };
    announceChange(tx, uid, 'book');
    tx.set(backupsAt(uid), next);
    tx.delete(chunksAt(uid).doc(chunkId));
    return next;
  });
}

/** Begins the restore, or takes it further. The phone repeats the call until it is finished. */
export async function advanceRestore(
  uid: string,
  request: RestoreRequest,
): Promise<Restore> {
  const last = await atOneInstant(tx => readRestore(tx, uid));
  let restore =
    last?.restoreId === request.restoreId
      ? last
      : await beginRestore(uid, request);
  for (let step = 0; step < STEPS_PER_CALL && !isFinished(restore); step += 1)
    restore = await takeStep(uid, request.restoreId);
  return restoreSchema.parse(restore);
}
