import { getNameKey } from '../../utils/text';
import { getCountId } from '../cash/balanceEntries';
import {
  COLLECTIONS,
  getDefinition,
  getNumberedName,
  listReferenceFields,
} from '../records';
import {
  type BookCopy,
  isLive,
  liveRecords,
  newCopy,
  putIn,
  recordsOf,
} from './copy';

const CATALOG_COLLECTIONS = ['accounts', 'categories'] as const;
type CatalogCollection = (typeof CATALOG_COLLECTIONS)[number];

/** Pairs records that only `then` shows with those that only `now` has. Returns the ids in `now`, by the id in `then`. */
function matchNamesakes<C extends CatalogCollection>(
  now: BookCopy,
  then: BookCopy,
  collection: C,
): Map<string, string> {
  const targetIdsBySource = new Map<string, string>();
  const { getMatchKey } = getDefinition(collection).merge;
  if (!getMatchKey) return targetIdsBySource;
  const targetIdsByKey = new Map(
    liveRecords(now, collection)
      .filter(({ id }) => !then[collection].has(id))
      .map(target => [getMatchKey(target), target.id]),
  );
  for (const source of liveRecords(then, collection)) {
    const targetId = targetIdsByKey.get(getMatchKey(source));
    if (!targetId || isLive(now, collection, source.id)) continue;
    targetIdsBySource.set(source.id, targetId);
    // A target takes one source, since two sources may have a transfer between them.
    targetIdsByKey.delete(getMatchKey(source));
  }
  return targetIdsBySource;
}

function redirectReferences(
  copy: BookCopy,
  target: CatalogCollection,
  targetIdsBySource: ReadonlyMap<string, string>,
): void {
  for (const collection of COLLECTIONS)
    for (const field of listReferenceFields(collection, target))
      for (const record of recordsOf(copy, collection)) {
        const targetId = targetIdsBySource.get(Reflect.get(record, field));
        if (targetId) putIn(copy, collection, { ...record, [field]: targetId });
      }
}

/** Returns the backup `then` as if it had used the accounts and categories of `now` that have the same names as its own. */
export function joinNamesakes(now: BookCopy, then: BookCopy): BookCopy {
  const joined = newCopy(then);
  for (const collection of CATALOG_COLLECTIONS) {
    const targetIdsBySource = matchNamesakes(now, then, collection);
    for (const id of targetIdsBySource.keys()) joined[collection].delete(id);
    redirectReferences(joined, collection, targetIdsBySource);
  }
  for (const count of recordsOf(joined, 'counts')) {
    joined.counts.delete(count.id);
    putIn(joined, 'counts', { ...count, id: getCountId(count) });
  }
  return joined;
}

/** Numbers each account or category of `result` that `preferred` lacks, if one of `preferred` has its name. */
export function renameNamesakes(result: BookCopy, preferred: BookCopy): void {
  for (const collection of CATALOG_COLLECTIONS) {
    const getNameKeys = (copy: BookCopy): Set<string> =>
      new Set(
        liveRecords(copy, collection).map(({ name }) => getNameKey(name)),
      );
    const preferredKeys = getNameKeys(preferred);
    for (const record of liveRecords(result, collection)) {
      if (isLive(preferred, collection, record.id)) continue;
      if (!preferredKeys.has(getNameKey(record.name))) continue;
      const takenKeys = getNameKeys(result);
      let { name } = record;
      for (let suffix = 2; takenKeys.has(getNameKey(name)); suffix++)
        name = getNumberedName(record.name, suffix);
      putIn(result, collection, { ...record, name });
    }
  }
}
