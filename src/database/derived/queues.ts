import {
  type Collection,
  COLLECTIONS,
  getDefinition,
  type RecordRef,
} from '../../domain/records';
import { type Range, SortedList } from '../sortedList';
import { getListed, type Stored } from '../stored';
import type { Transaction } from '../transaction';
import type { Index } from './types';

export type QueueRow = readonly [
  rank: number,
  timeMs: number,
  id: string,
  collection: Collection,
];

function queueOf(tx: Transaction, name: string): SortedList<QueueRow> {
  return new SortedList(tx, tx.keys.derived(`queue/${name}`), {
    keyLength: 4,
    measure: () => [1],
  });
}

function createQueue<C extends Collection>(
  name: string,
  toRow: Index<C, QueueRow>['toRow'],
): Index<C, QueueRow> {
  return {
    toRow,
    update: (tx, removed, added) => queueOf(tx, name).update(removed, added),
  };
}

/** Parents come before the records that refer to them. */
function createSyncQueue(
  name: string,
  isQueued: (stored: Stored) => boolean,
): Index<Collection, QueueRow> {
  return createQueue(name, (stored, _isLive, collection) =>
    isQueued(stored)
      ? [
          COLLECTIONS.indexOf(collection),
          stored.record.updatedAt,
          stored.record.id,
          collection,
        ]
      : undefined,
  );
}

function createUploadQueue(
  name: string,
  isUploaded: boolean,
): Index<'attachments', QueueRow> {
  return createQueue(name, ({ record }, isLive, collection) =>
    isLive && Boolean(record.remoteKey) === isUploaded
      ? [0, record.createdAt, record.id, collection]
      : undefined,
  );
}

/** The lists of records that wait for something. */
export const QUEUES = {
  unsent: createSyncQueue('unsent', ({ syncState }) => syncState === 'local'),
  refused: createSyncQueue(
    'refused',
    ({ syncState, marks }) =>
      syncState === 'conflict' && marks?.refusedPlanVersion === undefined,
  ),
  checks: createQueue('checks', ({ record, marks }, _isLive, collection) =>
    marks?.checks
      ? [COLLECTIONS.indexOf(collection), 0, record.id, collection]
      : undefined,
  ),
  bin: createQueue('bin', ({ record }, _isLive, collection) =>
    record.deleted && getDefinition(collection).bin.policy === 'listed'
      ? [0, record.deletedAt ?? record.updatedAt, record.id, collection]
      : undefined,
  ),
  uploads: createUploadQueue('uploads', false),
  uploaded: createUploadQueue('uploaded', true),
};

export type QueueName = keyof typeof QUEUES;

/** `place` is the bound from which to read on. */
export type Queued = {
  [C in Collection]: Stored<C> & { collection: C; place: QueueRow };
}[Collection];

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

export async function listQueuedRefs(
  tx: Transaction,
  name: QueueName,
  range?: Range,
): Promise<RecordRef[]> {
  const rows = await queueOf(tx, name).range(range);
  return rows.map(([, , id, collection]) => ({ collection, id }));
}

/** Returns the part of the `unsent`, `refused` or `checks` queue that holds `collection`. */
export function getCollectionRange(collection: Collection): Range {
  const rank = COLLECTIONS.indexOf(collection);
  return { above: [rank, -Infinity], below: [rank, Infinity] };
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
