import {
  type BookCopy,
  isLive,
  liveRecords,
  newCopy,
  putIn,
  recordsOf,
} from './copy';
import { namedBy } from './merge';
import { BUILT_IN_NAMES } from '../records/builtIns';
import { type Collection, COLLECTIONS, type Entry } from '../records';

const pathsNamedBy = (entries: readonly Entry[]): Set<string> =>
  new Set(entries.flatMap(entry => namedBy(entry).map(at => at.join('/'))));

/** The book as the backup has it, with all that came later in the bin. */
export function replaced(now: BookCopy, then: BookCopy): BookCopy {
  const result = newCopy(now);
  for (const collection of COLLECTIONS)
    for (const record of liveRecords(then, collection))
      putIn(result, collection, record);

  // A photo may have been uploaded since.
  for (const photo of liveRecords(then, 'attachments')) {
    const remoteKey = now.attachments.get(photo.id)?.remoteKey;
    if (remoteKey) putIn(result, 'attachments', { ...photo, remoteKey });
  }

  const later = <C extends Collection>(collection: C) =>
    liveRecords(result, collection).filter(
      ({ id }) => !isLive(then, collection, id),
    );

  // In this order, a party takes its entries to the bin and an entry its photos, so they come back together.
  const needed = pathsNamedBy(liveRecords(then, 'entries'));
  for (const collection of ['parties', 'entries', 'attachments'] as const)
    for (const record of later(collection))
      if (!needed.has(`${collection}/${record.id}`))
        putIn(result, collection, { ...record, deleted: true });
  // A backup can hold an entry whose party had not reached the cloud yet.
  for (const { deletedAt, ...party } of recordsOf(result, 'parties'))
    if (party.deleted && needed.has(`parties/${party.id}`))
      putIn(result, 'parties', { ...party, deleted: false });

  const inUse = pathsNamedBy(recordsOf(result, 'entries'));
  for (const list of ['accounts', 'categories'] as const)
    for (const record of later(list)) {
      const old = then[list].get(record.id);
      if (!old && Object.hasOwn(BUILT_IN_NAMES, record.id)) continue;
      const { deletedAt, ...fields } = old ?? record;
      putIn(
        result,
        list,
        inUse.has(`${list}/${record.id}`)
          ? { ...fields, deleted: false, archived: true }
          : { ...record, deleted: true },
      );
    }
  return result;
}
