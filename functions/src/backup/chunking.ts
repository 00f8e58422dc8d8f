import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import {
  type BookCopy,
  newCopy,
  putIn,
  recordsOf,
} from '../../../src/domain/backup/copy';
import {
  type Collection,
  COLLECTIONS,
  type Records,
} from '../../../src/domain/records';

const USUAL_CHUNK_RECORDS = 1000;
/** Before compression, so that any chunk fits a document's 1 MiB. */
const MAX_CHUNK_BYTES = 900_000;

/** JSON under the hash of its text. Backups that hold the same records share the chunk. */
export interface Chunk {
  id: string;
  json: string;
}

/** What a backup's chunk holds. */
export interface BookPart {
  collection: Collection;
  records: Records[Collection][];
}

export function hashOf(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function chunkOf(content: unknown): Chunk {
  const json = JSON.stringify(content);
  return { id: hashOf(json), json };
}

const createdAt = (record: Records[Collection]): number =>
  record.createdAt ?? 0;

/**
 * Records go in the order of their creation, so a day's new ones share the last chunk. A record's
 * id decides whether a chunk ends after it, so one that arrives late moves no later boundary.
 */
export function splitBook(copy: BookCopy): Chunk[] {
  const parts: BookPart[] = [];
  for (const collection of COLLECTIONS) {
    const inOrder = recordsOf(copy, collection).sort(
      (a, b) => createdAt(a) - createdAt(b) || (a.id < b.id ? -1 : 1),
    );
    let records: BookPart['records'] = [];
    let roomBytes = 0;
    for (const record of inOrder) {
      const sizeBytes = Buffer.byteLength(JSON.stringify(record));
      if (sizeBytes > roomBytes) {
        parts.push({ collection, records: (records = []) });
        roomBytes = MAX_CHUNK_BYTES;
      }
      records.push(record);
      const endsChunk = crc32(record.id) % USUAL_CHUNK_RECORDS === 0;
      roomBytes = endsChunk ? 0 : roomBytes - sizeBytes;
    }
  }
  return parts.map(chunkOf);
}

export function joinBook(parts: readonly BookPart[]): BookCopy {
  const copy = newCopy();
  for (const { collection, records } of parts)
    for (const record of records) putIn(copy, collection, record);
  return copy;
}
