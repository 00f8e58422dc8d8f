import {
  type DocumentSnapshot,
  getFirestore,
  type Query,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Backup, Restore } from '../../../src/domain/backup/protocol';
import { type BookCopy, newCopy, putIn } from '../../../src/domain/backup/copy';
import {
  type Collection,
  COLLECTIONS,
  type Records,
} from '../../../src/domain/records';
import { hasOpenJob } from '../sync/head';
import { type BookPart, joinBook } from './chunking';
import { readChunks } from './chunkStore';
import { backupsAt, bookAt, snapshotsAt } from './paths';
import { backupRefusal } from './refusal';

/** Large, because every page must be read before the transaction expires. */
const PAGE_SIZE = 25_000;
/** A write is stamped before it commits, so it can appear with a time that is already past. */
const OVERLAP_MS = 5 * 60_000;

export type Snapshot = Backup & { chunkIds: string[] };

/** Its chunks hold the edits that are still to be written. */
export type StoredRestore = Restore & { chunkIds: string[] };

export interface CloudBook {
  copy: BookCopy;
  readAtMs: number;
}

/** Sees the database as it was at one instant, and holds up no writer. */
export function atOneInstant<Result>(
  read: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(read, { readOnly: true });
}

/** Its fields are sorted, so that the same record always makes the same chunk. */
export function recordIn<C extends Collection>(
  stored: DocumentSnapshot,
): Records[C] {
  const { rev, serverTime, lostEditIds, ...record } = stored.data() ?? {};
  return Object.fromEntries(
    Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)),
  ) as Records[C];
}

export async function readRestore(
  tx: Transaction,
  uid: string,
): Promise<StoredRestore | undefined> {
  return (await tx.get(backupsAt(uid))).data() as StoredRestore | undefined;
}

/** Newest first. */
export async function readSnapshots(
  tx: Transaction,
  uid: string,
  limit?: number,
): Promise<Snapshot[]> {
  const all = snapshotsAt(uid).orderBy('takenAtMs', 'desc');
  const { docs } = await tx.get(limit ? all.limit(limit) : all);
  return docs.map(stored => stored.data() as Snapshot);
}

export async function readBackup(
  tx: Transaction,
  uid: string,
  backupId: string,
): Promise<BookCopy> {
  const snapshot = await tx.get(snapshotsAt(uid).doc(backupId));
  if (!snapshot.exists) throw backupRefusal('backupGone');
  return joinBook(
    await readChunks<BookPart>(tx, uid, snapshot.get('chunkIds')),
  );
}

async function readSince(
  tx: Transaction,
  records: Query,
  sinceMs: number,
  take: (stored: DocumentSnapshot) => void,
): Promise<void> {
  const changed = records
    .where('serverTime', '>=', Timestamp.fromMillis(sinceMs))
    .orderBy('serverTime')
    .limit(PAGE_SIZE);
  let page: Query | undefined = changed;
  while (page) {
    const docs: DocumentSnapshot[] = (await tx.get(page)).docs;
    docs.forEach(take);
    const last = docs[PAGE_SIZE - 1];
    page = last && changed.startAfter(last);
  }
}

/** The cloud's book: the latest backup, and over it the records that changed since. */
export async function readBook(
  tx: Transaction,
  uid: string,
): Promise<CloudBook> {
  const business = await tx.get(bookAt(uid));
  if (!business.exists) throw backupRefusal('noBook');
  if (await hasOpenJob(tx, uid)) throw backupRefusal('jobUnfinished');
  const [latest] = await readSnapshots(tx, uid, 1);
  const copy = latest ? await readBackup(tx, uid, latest.id) : newCopy();
  putIn(copy, 'business', recordIn<'business'>(business));

  for (const collection of COLLECTIONS.filter(name => name !== 'business')) {
    const records = bookAt(uid).collection(collection);
    const take = (stored: DocumentSnapshot): void =>
      putIn<Collection>(copy, collection, recordIn(stored));
    if (latest) {
      await readSince(tx, records, latest.takenAtMs - OVERLAP_MS, take);
      // A record that the cloud has lost leaves no trace but the count, which costs one read in a thousand.
      const { count } = (await tx.get(records.count())).data();
      if (count === copy[collection].size) continue;
      copy[collection].clear();
    }
    await readSince(tx, records, 0, take);
  }
  return { copy, readAtMs: business.readTime.toMillis() };
}
