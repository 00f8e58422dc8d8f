import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { RemovablePhoto } from '../../../src/domain/backup/protocol';
import type { BookCopy } from '../../../src/domain/backup/copy';
import { backupNeedsPhoto } from '../../../src/domain/backup/photos';
import { daysLeftInBin } from '../../../src/domain/records/bin';
import { chunks } from '../../../src/utils/chunks';
import type {
  Attachment,
  Collection,
  Records,
} from '../../../src/domain/records';
import { type BookPart, joinBook } from './chunking';
import { readChunks } from './chunkStore';
import { bookAt } from './paths';
import { atOneInstant, readSnapshots, recordIn } from './reading';

/** Firestore's limit for an `in` filter. */
const VALUES_PER_QUERY = 30;
const CHUNKS_AT_ONCE = 20;

const idsOf = (records: readonly { id: string }[]): string[] =>
  records.map(({ id }) => id);

/** A phone's clock can make the wait longer, never shorter. */
function hasLeftBin(stored: DocumentSnapshot): boolean {
  const deletedAtMs = Math.max(
    stored.get('serverTime').toMillis(),
    stored.get('deletedAt') ?? 0,
  );
  return daysLeftInBin(deletedAtMs, Date.now()) === 0;
}

function finderIn(tx: Transaction, uid: string) {
  return async <C extends Collection>(
    collection: C,
    field: keyof Records[C] & string,
    values: readonly unknown[],
    passes: (stored: DocumentSnapshot) => boolean = () => true,
  ): Promise<Records[C][]> => {
    const records = bookAt(uid).collection(collection);
    const pages = await Promise.all(
      chunks([...new Set(values)], VALUES_PER_QUERY).map(some =>
        tx.get(records.where(field, 'in', some)),
      ),
    );
    return pages.flatMap(({ docs }) => docs.filter(passes).map(recordIn<C>));
  };
}

/** Each kept backup, cut down to what bears on these photos. A chunk that many share is read once. */
async function backupsAround(
  tx: Transaction,
  uid: string,
  photos: readonly Attachment[],
): Promise<BookCopy[]> {
  const wanted = new Set(photos.flatMap(({ id, entryId }) => [id, entryId]));
  const snapshots = await readSnapshots(tx, uid);
  const chunkIds = new Set(snapshots.flatMap(snapshot => snapshot.chunkIds));
  const parts = new Map<string | undefined, BookPart>();
  for (const ids of chunks([...chunkIds], CHUNKS_AT_ONCE)) {
    const read = await readChunks<BookPart>(tx, uid, ids);
    for (const [index, { collection, records }] of read.entries())
      parts.set(ids[index], {
        collection,
        records: records.filter(
          ({ id }) => collection === 'parties' || wanted.has(id),
        ),
      });
  }
  return snapshots.map(snapshot =>
    joinBook(snapshot.chunkIds.flatMap(id => parts.get(id) ?? [])),
  );
}

/** The photos that left the bin, by themselves or with their entry or party, and that no kept backup needs. */
export function removablePhotos(uid: string): Promise<RemovablePhoto[]> {
  return atOneInstant(async tx => {
    const find = finderIn(tx, uid);
    const parties = await find('parties', 'deleted', [true], hasLeftBin);
    const entries = [
      ...(await find('entries', 'deleted', [true], hasLeftBin)),
      ...(await find('entries', 'partyId', idsOf(parties))),
    ];
    const gone = joinBook([
      { collection: 'entries', records: entries },
      {
        collection: 'attachments',
        records: [
          ...(await find('attachments', 'deleted', [true], hasLeftBin)),
          ...(await find('attachments', 'entryId', idsOf(entries))),
        ],
      },
    ]);
    const photos = [...gone.attachments.values()];
    if (photos.length === 0) return [];

    const backups = await backupsAround(tx, uid, photos);
    return photos
      .filter(photo => {
        const entry = gone.entries.get(photo.entryId);
        return !backups.some(backup => backupNeedsPhoto(backup, photo, entry));
      })
      .map(({ id, remoteKey }) => (remoteKey ? { id, remoteKey } : { id }));
  });
}
