import {
  type BookCopy,
  businessOf,
  isLive,
  liveRecords,
  newCopy,
  putIn,
  recordsOf,
} from './copy';
import { excludeOlderBookEntries } from './olderBook';
import {
  excludeRestoredEntries,
  getStatedBalanceKey,
  type MergeBooks,
  sumEffectsMinor,
} from './statedFigures';
import { groupBy } from '../../utils/groupBy';
import { getCountId, hasDerivedOpeningId } from '../cash/balanceEntries';
import {
  type Collection,
  COLLECTIONS,
  type Entry,
  getReferences,
  MAX_PHOTOS,
  type RecordRef,
  type Records,
} from '../records';

/** Decides whether a record may come back. It is called once for each, in the backup's order. */
type Filter<C extends Collection> = (record: Records[C]) => boolean;

/** Whether the entries of `added` that are dated before `opening`, or also on its day, add up to it. Entering them deleted it. */
function isItemized(opening: Entry, added: readonly Entry[]): boolean {
  const earlierMinor = sumEffectsMinor(
    opening,
    added.filter(({ date }) => date < opening.date),
  );
  const sameDayMinor = sumEffectsMinor(
    opening,
    added.filter(({ date }) => date === opening.date),
  );
  const remainingMinor = sumEffectsMinor(opening, [opening]) - earlierMinor;
  return earlierMinor !== 0 && [0, sameDayMinor].includes(remainingMinor);
}

/** Lets an entry in unless it is an opening balance or a difference that was stated again or itemized, or of another currency or party type than those already there. */
function createEntryFilter({ now, then }: MergeBooks): Filter<'entries'> {
  const entries = recordsOf(now, 'entries').filter(({ deleted }) => !deleted);
  let currency = entries.length > 0 ? businessOf(now).currency : undefined;
  const types = new Map(entries.map(entry => [entry.partyId, entry.partyType]));
  const restatedKeys = new Set<string | undefined>([
    ...liveRecords(now, 'counts').map(getCountId),
    ...entries
      .filter(
        ({ id, reason }) =>
          reason &&
          (hasDerivedOpeningId({ id }) || !isLive(then, 'entries', id)),
      )
      .flatMap(entry => getStatedBalanceKey(entry) ?? []),
  ]);
  const added = entries.filter(({ id }) => !then.entries.has(id));
  const addedByParty = groupBy(added, ({ partyId }) => partyId);
  const wasItemized = (entry: Entry): boolean =>
    entry.reason === 'opening' &&
    entry.deleted &&
    isItemized(
      then.entries.get(entry.id) ?? entry,
      entry.partyId ? (addedByParty.get(entry.partyId) ?? []) : added,
    );
  return entry => {
    const fits =
      entry.currency === (currency ??= entry.currency) &&
      entry.partyType === (types.get(entry.partyId) ?? entry.partyType) &&
      !restatedKeys.has(getStatedBalanceKey(entry)) &&
      !wasItemized(entry);
    if (fits) types.set(entry.partyId, entry.partyType);
    return fits;
  };
}

/** Accepts an attachment while its entry is live and has fewer than MAX_PHOTOS. */
function createAttachmentFilter({ result }: MergeBooks): Filter<'attachments'> {
  const countsByEntry = new Map<string, number>();
  const reserveSlot = (entryId: string): boolean => {
    const count = countsByEntry.get(entryId) ?? 0;
    countsByEntry.set(entryId, count + 1);
    return count < MAX_PHOTOS;
  };
  for (const { entryId } of liveRecords(result, 'attachments'))
    reserveSlot(entryId);
  return ({ id, entryId }) =>
    isLive(result, 'entries', entryId) &&
    !isLive(result, 'attachments', id) &&
    reserveSlot(entryId);
}

/** A collection with no filter gets all of its records back. */
const FILTERS: { [C in Collection]?: (books: MergeBooks) => Filter<C> } = {
  entries: createEntryFilter,
  attachments: createAttachmentFilter,
};

function restoreRecord(
  { now, then, result }: MergeBooks,
  { collection, id }: RecordRef,
): void {
  const record = now[collection].get(id) ?? then[collection].get(id);
  if (!record) return;
  putIn(
    result,
    collection,
    record.deleted
      ? { ...record, deleted: false, deletedAt: undefined }
      : record,
  );
}

function restoreCollection<C extends Collection>(
  books: MergeBooks,
  collection: C,
): void {
  const { now, then } = books;
  const isAccepted = FILTERS[collection]?.(books) ?? (() => true);
  for (const backedUp of liveRecords(then, collection)) {
    const record = now[collection].get(backedUp.id) ?? backedUp;
    if (isLive(now, collection, record.id) || !isAccepted(record)) continue;
    restoreRecord(books, { collection, id: record.id });
    for (const reference of getReferences(collection, record))
      restoreRecord(books, reference);
  }
}

/** Today's book, with whatever the backup had that has since been deleted or lost. That comes back as it was last edited. */
export function merged(now: BookCopy, then: BookCopy): BookCopy {
  const books = { now, then, result: newCopy(now) };
  for (const collection of COLLECTIONS) restoreCollection(books, collection);
  excludeRestoredEntries(books, excludeOlderBookEntries(books));
  return books.result;
}
