import {
  type BookCopy,
  businessOf,
  isLive,
  liveRecords,
  newCopy,
  putIn,
  recordsOf,
} from './copy';
import { type Collection, type Entry, MAX_PHOTOS } from '../records';

/** The records that an entry makes no sense without. */
export function namedBy(
  entry: Entry,
): ['parties' | 'accounts' | 'categories', string][] {
  const named: ReturnType<typeof namedBy> = [['accounts', entry.accountId]];
  if (entry.toAccountId) named.push(['accounts', entry.toAccountId]);
  if (entry.partyId) named.push(['parties', entry.partyId]);
  if (entry.categoryId) named.push(['categories', entry.categoryId]);
  return named;
}

const openedBy = ({ partyId, accountId }: Entry): string =>
  partyId ? `parties/${partyId}` : `accounts/${accountId}`;

/** Lets an entry in unless it is a second opening balance, or of another currency or party type than those already there. */
function gateOf(now: BookCopy, then: BookCopy): (entry: Entry) => boolean {
  const entries = recordsOf(now, 'entries').filter(({ deleted }) => !deleted);
  let currency = entries.length > 0 ? businessOf(now).currency : undefined;
  const types = new Map(entries.map(entry => [entry.partyId, entry.partyType]));
  const reopened = new Set(
    entries
      .filter(
        ({ id, reason }) =>
          reason === 'opening' && !isLive(then, 'entries', id),
      )
      .map(openedBy),
  );
  return entry => {
    const fits =
      entry.currency === (currency ??= entry.currency) &&
      entry.partyType === (types.get(entry.partyId) ?? entry.partyType) &&
      !(entry.reason === 'opening' && reopened.has(openedBy(entry)));
    if (fits) types.set(entry.partyId, entry.partyType);
    return fits;
  };
}

/** Today's book, with whatever the backup had that has since been deleted or lost. That comes back as it was last edited. */
export function merged(now: BookCopy, then: BookCopy): BookCopy {
  const result = newCopy(now);
  const bringBack = (collection: Collection, id: string): void => {
    const record = now[collection].get(id) ?? then[collection].get(id);
    if (!record) return;
    putIn(
      result,
      collection,
      'deleted' in record && record.deleted
        ? { ...record, deleted: false, deletedAt: undefined }
        : record,
    );
  };

  for (const list of ['settings', 'accounts', 'categories', 'parties'] as const)
    for (const { id } of liveRecords(then, list)) bringBack(list, id);

  const admit = gateOf(now, then);
  for (const old of liveRecords(then, 'entries')) {
    const entry = now.entries.get(old.id) ?? old;
    if (isLive(now, 'entries', entry.id) || !admit(entry)) continue;
    bringBack('entries', entry.id);
    for (const named of namedBy(entry)) bringBack(...named);
  }

  const photosHeld = new Map<string, number>();
  const takePlace = (entryId: string): boolean => {
    const held = photosHeld.get(entryId) ?? 0;
    photosHeld.set(entryId, held + 1);
    return held < MAX_PHOTOS;
  };
  for (const { entryId } of liveRecords(result, 'attachments'))
    takePlace(entryId);
  for (const { id, entryId } of liveRecords(then, 'attachments'))
    if (
      isLive(result, 'entries', entryId) &&
      !isLive(result, 'attachments', id) &&
      takePlace(entryId)
    )
      bringBack('attachments', id);
  return result;
}
