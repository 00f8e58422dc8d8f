import { getFirestore } from 'firebase-admin/firestore';
import {
  type Backup,
  type BackupKind,
  type BackupList,
  backupListSchema,
  type BackupRequest,
  backupSchema,
  isFinished,
} from '../../../src/domain/backup/protocol';
import { summarise } from '../../../src/domain/backup/copy';
import { keptBackupIds } from '../../../src/domain/backup/retention';
import { DAY_MS, dayFromNumber } from '../../../src/domain/calendar/days';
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

/** Deleted documents count toward a transaction's limit of 10 MiB, and a chunk is under 1 MiB. */
const MAX_CHUNK_DELETES = 10;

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

/**
 * Deletes the backups that are no longer kept, and up to MAX_CHUNK_DELETES chunks that no kept
 * backup references. Returns whether unreferenced chunks remain.
 */
function deleteExpiredBatch(uid: string): Promise<boolean> {
  return getFirestore().runTransaction(async tx => {
    const restore = await readRestore(tx, uid);
    if (restore && !isFinished(restore)) return false;
    const snapshots = await readSnapshots(tx, uid);
    const stored = await tx.get(chunksAt(uid).select());

    const kept = keptBackupIds(snapshots);
    const needed = new Set(
      snapshots.flatMap(({ id, chunkIds }) => (kept.has(id) ? chunkIds : [])),
    );
    for (const { id } of snapshots)
      if (!kept.has(id)) tx.delete(snapshotsAt(uid).doc(id));
    const unreferenced = stored.docs.filter(({ id }) => !needed.has(id));
    for (const { ref } of unreferenced.slice(0, MAX_CHUNK_DELETES))
      tx.delete(ref);
    return unreferenced.length > MAX_CHUNK_DELETES;
  });
}

/** Deletes the backups that are no longer kept, and every chunk that no kept backup references. */
export async function thinOut(uid: string): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await deleteExpiredBatch(uid);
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
