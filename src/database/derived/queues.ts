import { type Collection, COLLECTIONS } from '../../domain/records';
import { type Range, SortedList } from '../sortedList';
import { getListed, type Stored } from '../stored';
import type { Transaction } from '../transaction';

export type QueueRow = readonly [
  rank: number,
  timeMs: number,
  id: string,
  collection: Collection,
];

const bySyncState =
  (state: Stored['syncState']) =>
  (collection: Collection, { record, syncState }: Stored): QueueRow | false =>
    syncState === state && [
      COLLECTIONS.indexOf(collection),
      record.updatedAt,
      record.id,
      collection,
    ];

const byUpload =
  (uploaded: boolean) =>
  (collection: Collection, { record }: Stored): QueueRow | false =>
    'entryId' in record &&
    !record.deleted &&
    Boolean(record.remoteKey) === uploaded && [
      0,
      record.createdAt,
      record.id,
      collection,
    ];

/** The lists of records that wait for something. Each says whether a record belongs in it, and where. */
const QUEUES = {
  /** Parents come before the records that name them. */
  unsent: bySyncState('local'),
  refused: bySyncState('conflict'),
  bin: (collection: Collection, { record }: Stored): QueueRow | false =>
    collection !== 'attachments' &&
    'deleted' in record &&
    record.deleted && [
      0,
      record.deletedAt ?? record.updatedAt,
      record.id,
      collection,
    ],
  uploads: byUpload(false),
  uploaded: byUpload(true),
};

export type QueueName = keyof typeof QUEUES;

/** `place` is the bound from which to read on. */
export type Queued = {
  [C in Collection]: Stored<C> & { collection: C; place: QueueRow };
}[Collection];

function queueOf(tx: Transaction, name: string): SortedList<QueueRow> {
  return new SortedList(tx, tx.keys.queue(name), {
    keyLength: 4,
    measure: () => [1],
  });
}

export async function requeue(
  tx: Transaction,
  collection: Collection,
  before: Stored | undefined,
  after: Stored,
): Promise<void> {
  for (const [name, placeOf] of Object.entries(QUEUES)) {
    const from = before && placeOf(collection, before);
    const to = placeOf(collection, after);
    if (from) await queueOf(tx, name).remove(from);
    if (to) await queueOf(tx, name).insert(to);
  }
}

export async function queueLength(
  tx: Transaction,
  name: QueueName,
): Promise<number> {
  return (await queueOf(tx, name).sums())[0] ?? 0;
}

export async function queuedIds(
  tx: Transaction,
  name: QueueName,
): Promise<string[]> {
  return (await queueOf(tx, name).range()).map(row => row[2]);
}

export async function readQueue(
  tx: Transaction,
  name: QueueName,
  range: Range,
): Promise<Queued[]> {
  const rows = await queueOf(tx, name).range(range);
  const stored = await getListed(
    tx,
    rows.map(row => ({ id: row[2], collection: row[3] })),
  );
  return rows.map(
    (place, index) =>
      ({ ...stored[index], collection: place[3], place }) as Queued,
  );
}
