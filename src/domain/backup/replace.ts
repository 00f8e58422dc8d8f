import {
  type Collection,
  COLLECTIONS,
  type CollectionsWhere,
  getDefinition,
  getReferences,
  type Records,
} from '../records';
import { BUILT_IN_NAMES } from '../records/builtIns';
import { isUndone } from '../repeats/occurrences';
import {
  type BookCopy,
  isLive,
  liveRecords,
  newCopy,
  putIn,
  recordsOf,
} from './copy';

type LaterPolicy = ReturnType<typeof getDefinition>['restore']['laterRecords'];
type CollectionWithPolicy<Policy> = CollectionsWhere<{
  restore: { laterRecords: Policy };
}>;

function getCollectionsWithPolicy<Policy extends LaterPolicy>(
  policy: Policy,
): CollectionWithPolicy<Policy>[] {
  return COLLECTIONS.filter(
    (collection): collection is CollectionWithPolicy<Policy> =>
      getDefinition(collection).restore.laterRecords === policy,
  );
}

/** Returns `collection/id` for every record that the listed records refer to. */
function getReferencedPaths(
  listRecords: (collection: Collection) => Records[Collection][],
): Set<string> {
  const references = COLLECTIONS.flatMap(collection =>
    listRecords(collection).flatMap(record =>
      getReferences(collection, record),
    ),
  );
  return new Set(references.map(({ collection, id }) => `${collection}/${id}`));
}

/** Copies the backup's live records into `result`. A cloud field that was set since, such as an upload's key, is kept. */
function rollBackCollection<C extends Collection>(
  result: BookCopy,
  then: BookCopy,
  collection: C,
): void {
  for (const backedUp of liveRecords(then, collection)) {
    const current = result[collection].get(backedUp.id);
    let record = backedUp;
    for (const field of getDefinition(collection).merge.cloudFields)
      if (current?.[field]) record = { ...record, [field]: current[field] };
    putIn(result, collection, record);
  }
}

function getLaterRecords<C extends Collection>(
  result: BookCopy,
  then: BookCopy,
  collection: C,
): Records[C][] {
  return liveRecords(result, collection).filter(
    ({ id }) => !isLive(then, collection, id),
  );
}

/** Owners come first in COLLECTIONS, so a party takes its entries to the bin and they come back together. */
function deleteLaterRecords(result: BookCopy, then: BookCopy): void {
  const neededPaths = getReferencedPaths(collection =>
    liveRecords(then, collection),
  );
  for (const collection of getCollectionsWithPolicy('delete')) {
    const isNeeded = (id: string): boolean =>
      neededPaths.has(`${collection}/${id}`);
    // A backup can hold an entry whose party had not reached the cloud yet.
    for (const record of recordsOf(result, collection))
      if (record.deleted && isNeeded(record.id))
        putIn(result, collection, {
          ...record,
          deleted: false,
          deletedAt: undefined,
        });
    for (const record of getLaterRecords(result, then, collection))
      if (!isNeeded(record.id))
        putIn(result, collection, { ...record, deleted: true });
  }
}

function archiveLaterRecords(result: BookCopy, then: BookCopy): void {
  const usedPaths = getReferencedPaths(collection =>
    recordsOf(result, collection),
  );
  for (const collection of getCollectionsWithPolicy('archiveIfReferenced'))
    for (const record of getLaterRecords(result, then, collection)) {
      const backedUp = then[collection].get(record.id);
      if (!backedUp && Object.hasOwn(BUILT_IN_NAMES, record.id)) continue;
      const { deletedAt, ...fields } = backedUp ?? record;
      putIn(
        result,
        collection,
        usedPaths.has(`${collection}/${record.id}`)
          ? { ...fields, deleted: false, archived: true }
          : { ...record, deleted: true },
      );
    }
}

/** A round that was recorded after the backup waits again, as it did then. Its entries are in the bin. */
function reopenLaterRounds(
  result: BookCopy,
  now: BookCopy,
  then: BookCopy,
): void {
  for (const { id, recording } of liveRecords(now, 'entries')) {
    const backedUp = then.entries.get(id);
    const entry = result.entries.get(id);
    if (recording && entry?.deleted && (!backedUp || isUndone(backedUp)))
      putIn(result, 'entries', { ...entry, recording: 'undone' });
  }
}

/** The book as the backup has it, with all that came later in the bin. */
export function replaced(now: BookCopy, then: BookCopy): BookCopy {
  const result = newCopy(now);
  for (const collection of COLLECTIONS)
    rollBackCollection(result, then, collection);
  deleteLaterRecords(result, then);
  reopenLaterRounds(result, now, then);
  archiveLaterRecords(result, then);
  return result;
}
