import { getFirestore } from 'firebase-admin/firestore';
import {
  type Backup,
  type BackupKind,
  type BackupList,
  backupListSchema,
  type BackupRequest,
  backupSchema,
  isFinished,
} from '../../../src/domain/backup';
import { summarise } from '../../../src/domain/backupCopy';
import { keptBackupIds } from '../../../src/domain/backupRetention';
import { DAY_MS, dayFromNumber } from '../../../src/domain/days';
import { type Chunk, splitBook } from './chunking';
import { storeChunks } from './chunkStore';
import { chunksAt, snapshotsAt } from './paths';
import {
  atOneInstant,
  type CloudBook,
  readBook,
  readRestore,
  readSnapshots,
  type Snapshot,
} from './reading';
import { backupRefusal } from './refusal';

export function snapshotOf(
  { copy, readAtMs }: CloudBook,
  kind: BackupKind,
  id: string,
): { snapshot: Snapshot; chunks: Chunk[] } {
  const chunks = splitBook(copy);
  return {
    chunks,
    snapshot: {
      id,
      kind,
      takenAtMs: readAtMs,
      summary: summarise(copy),
      chunkIds: chunks.map(chunk => chunk.id),
    },
  };
}

/** A request that comes twice, or from two phones on one day, names one backup. */
function idFor(request: BackupRequest): string {
  if (request.kind === 'manual') return `manual-${request.requestId}`;
  const localMs = Date.now() + request.utcOffsetMinutes * 60_000;
  return `daily-${dayFromNumber(Math.floor(localMs / DAY_MS))}`;
}

export async function takeBackup(
  uid: string,
  request: BackupRequest,
): Promise<Backup> {
  const place = snapshotsAt(uid).doc(idFor(request));
  const taken = await place.get();
  if (taken.exists) return backupSchema.parse(taken.data());

  const book = await atOneInstant(async tx => {
    const restore = await readRestore(tx, uid);
    if (restore && !isFinished(restore))
      throw backupRefusal('restoreUnfinished');
    return readBook(tx, uid);
  });
  const { snapshot, chunks } = snapshotOf(book, request.kind, place.id);
  return storeChunks(uid, chunks, async tx => {
    const rival = await tx.get(place);
    if (!rival.exists) tx.create(place, snapshot);
    return backupSchema.parse(rival.data() ?? snapshot);
  });
}

/** Drops the backups that are no longer kept and, in the same transaction, every chunk that nothing names. */
export function thinOut(uid: string): Promise<void> {
  return getFirestore().runTransaction(async tx => {
    const restore = await readRestore(tx, uid);
    if (restore && !isFinished(restore)) return;
    const snapshots = await readSnapshots(tx, uid);
    const stored = await tx.get(chunksAt(uid).select());

    const kept = keptBackupIds(snapshots);
    const needed = new Set(
      snapshots.flatMap(({ id, chunkIds }) => (kept.has(id) ? chunkIds : [])),
    );
    for (const { id } of snapshots)
      if (!kept.has(id)) tx.delete(snapshotsAt(uid).doc(id));
    for (const { id, ref } of stored.docs) if (!needed.has(id)) tx.delete(ref);
  });
}

export function listBackups(uid: string): Promise<BackupList> {
  return atOneInstant(async tx => {
    const restore = await readRestore(tx, uid);
    return backupListSchema.parse({
      backups: await readSnapshots(tx, uid),
      unfinished: restore && !isFinished(restore) ? restore : null,
    });
  });
}
