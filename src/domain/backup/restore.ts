import type { RestoreMode } from './protocol';
import {
  type BookCopy,
  businessOf,
  liveRecords,
  putIn,
  recordsOf,
} from './copy';
import { merged } from './merge';
import { joinNamesakes, renameNamesakes } from './namesakes';
import { replaced } from './replace';
import { groupBy } from '../../utils/groupBy';
import {
  type Collection,
  COLLECTIONS,
  type Entry,
  type Records,
} from '../records';
import { differingFields } from '../records/versions';

export interface RestoreEdit {
  collection: Collection;
  /** Its stamp, and the `deletedAt` of one that goes to the bin, are set as it is written. */
  record: Records[Collection];
  /** The version that it replaces. Absent if the cloud has lost the record. */
  overEditId?: string;
}

/** Returns `preferred`, unless `entries` were all made under another currency or party type. */
function getValueOfEntries<Field extends 'currency' | 'partyType'>(
  entries: readonly Entry[],
  field: Field,
  preferred: NonNullable<Entry[Field]>,
): NonNullable<Entry[Field]> {
  return entries.some(entry => entry[field] === preferred)
    ? preferred
    : (entries[0]?.[field] ?? preferred);
}

/** The live entries fix the currency or, if there are none, those in the bin. */
function alignCurrency(result: BookCopy): void {
  const live = liveRecords(result, 'entries');
  const entries = live.length > 0 ? live : recordsOf(result, 'entries');
  const business = businessOf(result);
  const currency = getValueOfEntries(entries, 'currency', business.currency);
  putIn(result, 'business', { ...business, currency });
}

/** A party's live entries fix its type or, if it has none, those in the bin. */
function alignPartyTypes(result: BookCopy): void {
  const getPartyId = (entry: Entry): string | undefined => entry.partyId;
  const liveByParty = groupBy(liveRecords(result, 'entries'), getPartyId);
  const allByParty = groupBy(recordsOf(result, 'entries'), getPartyId);
  for (const party of recordsOf(result, 'parties')) {
    const entries = liveByParty.get(party.id) ?? allByParty.get(party.id) ?? [];
    const type = getValueOfEntries(entries, 'partyType', party.type);
    putIn(result, 'parties', { ...party, type });
  }
}

/** If the two books' currencies differ, takes each credit limit from the book that has the resulting one. */
function alignCreditLimits(
  result: BookCopy,
  now: BookCopy,
  then: BookCopy,
): void {
  if (businessOf(now).currency === businessOf(then).currency) return;
  const source = [now, then].find(
    copy => businessOf(copy).currency === businessOf(result).currency,
  );
  for (const party of recordsOf(result, 'parties')) {
    const { creditLimitMinor, creditLimitCurrency } =
      source?.parties.get(party.id) ?? {};
    putIn(result, 'parties', {
      ...party,
      creditLimitMinor,
      creditLimitCurrency,
    });
  }
}

/** Deletes each entry of a deleted party that no longer fits the book, so that restoring the party does not bring it back. */
function deleteMismatchedEntries(result: BookCopy): void {
  const { currency } = businessOf(result);
  for (const entry of recordsOf(result, 'entries')) {
    const party = entry.partyId && result.parties.get(entry.partyId);
    if (entry.deleted || !party || !party.deleted) continue;
    if (entry.currency !== currency || entry.partyType !== party.type)
      putIn(result, 'entries', { ...entry, deleted: true });
  }
}

/** What the book `now` becomes when the backup `then` is restored. */
export function restored(
  now: BookCopy,
  then: BookCopy,
  mode: RestoreMode,
): BookCopy {
  const result =
    mode === 'merge'
      ? merged(now, joinNamesakes(now, then))
      : replaced(now, then);
  renameNamesakes(result, mode === 'merge' ? now : then);
  alignCurrency(result);
  alignPartyTypes(result);
  alignCreditLimits(result, now, then);
  deleteMismatchedEntries(result);
  return result;
}

/** The writes that turn one book into the other, each record after those that it names. */
export function editsBetween(now: BookCopy, result: BookCopy): RestoreEdit[] {
  return COLLECTIONS.flatMap(collection =>
    recordsOf(result, collection)
      .flatMap(record => {
        const before = now[collection].get(record.id);
        const isSame =
          before === record ||
          (before && differingFields(before, record).length === 0);
        return isSame ? [] : { collection, record, overEditId: before?.editId };
      })
      .sort((a, b) => (a.record.id < b.record.id ? -1 : 1)),
  );
}
