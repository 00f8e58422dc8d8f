import type { RestoreMode } from './protocol';
import {
  type BookCopy,
  businessOf,
  isLive,
  liveRecords,
  putIn,
  recordsOf,
} from './copy';
import { merged } from './merge';
import { replaced } from './replace';
import { currencyOf } from '../money/currencies';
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

function byParty(entries: readonly Entry[]): Map<string | undefined, Entry[]> {
  const groups = new Map<string | undefined, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.partyId) ?? [];
    groups.set(entry.partyId, group);
    group.push(entry);
  }
  return groups;
}

/** The wanted currency or party type, unless the entries were all made under another. */
function madeUnder<Field extends 'currency' | 'partyType'>(
  entries: readonly Entry[],
  field: Field,
  wanted: NonNullable<Entry[Field]>,
): NonNullable<Entry[Field]> {
  return entries.some(entry => entry[field] === wanted)
    ? wanted
    : (entries[0]?.[field] ?? wanted);
}

/** Entries fix the currency and their party's type: those that count or, if none does, those in the bin. */
function keepMeanings(result: BookCopy, now: BookCopy, then: BookCopy): void {
  const all = recordsOf(result, 'entries');
  const live = liveRecords(result, 'entries');
  const business = businessOf(result);
  const currency = madeUnder(
    live.length > 0 ? live : all,
    'currency',
    business.currency,
  );
  putIn(result, 'business', { ...business, currency });

  // A credit limit is in minor units, so it holds only among currencies with as many decimals.
  const alike = [now, then].filter(
    copy =>
      currencyOf(businessOf(copy).currency).decimals ===
      currencyOf(currency).decimals,
  );
  const [allOf, liveOf] = [byParty(all), byParty(live)];
  for (const party of recordsOf(result, 'parties')) {
    const entries = liveOf.get(party.id) ?? allOf.get(party.id) ?? [];
    const limited = alike.length < 2 ? alike[0]?.parties.get(party.id) : party;
    putIn(result, 'parties', {
      ...party,
      type: madeUnder(entries, 'partyType', party.type),
      creditLimitMinor: limited?.creditLimitMinor,
    });
  }

  // Taken out of the bin, these would give a wrong figure, so they go past it. The safety backup has them.
  const fits = (entry: Entry, copy: BookCopy): boolean =>
    entry.currency === businessOf(copy).currency &&
    entry.partyType === copy.parties.get(entry.partyId ?? '')?.type;
  for (const entry of all)
    if (
      !isLive(result, 'entries', entry.id) &&
      fits(entry, now) &&
      !fits(entry, result)
    )
      putIn(result, 'entries', { ...entry, deleted: true, deletedAt: 0 });
}

/** What the book `now` becomes when the backup `then` is restored. */
export function restored(
  now: BookCopy,
  then: BookCopy,
  mode: RestoreMode,
): BookCopy {
  const result = mode === 'merge' ? merged(now, then) : replaced(now, then);
  keepMeanings(result, now, then);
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
