import type { BookSummary } from './protocol';
import { sumOf } from '../money/amounts';
import {
  accountsEffectMinor,
  cashAccountIds,
  outstanding,
  partyEffectMinor,
} from '../ledger/postings';
import {
  type Business,
  BUSINESS_ID,
  type Collection,
  COLLECTIONS,
  type Entry,
  getOwner,
  type Records,
} from '../records';

/** A whole book in memory, deleted records too. */
export type BookCopy = { [C in Collection]: Map<string, Records[C]> };

/** Empty, or with the records of another. Records are shared, so replace one rather than change it. */
export function newCopy(from?: BookCopy): BookCopy {
  return Object.fromEntries(
    COLLECTIONS.map(name => [name, new Map<string, unknown>(from?.[name])]),
  ) as BookCopy;
}

export function putIn<C extends Collection>(
  copy: BookCopy,
  collection: C,
  record: Records[C],
): void {
  copy[collection].set(record.id, record);
}

export function recordsOf<C extends Collection>(
  copy: BookCopy,
  collection: C,
): Records[C][] {
  return [...copy[collection].values()];
}

export function businessOf(copy: BookCopy): Business {
  const business = copy.business.get(BUSINESS_ID);
  if (!business) throw new Error('The book has no Business record.');
  return business;
}

/** Whether a record is in the book, and not in the bin by itself or with the party or entry that holds it. */
export function isLive(
  copy: BookCopy,
  collection: Collection,
  id: string,
): boolean {
  const record = copy[collection].get(id);
  return record !== undefined && !isHidden(copy, collection, record);
}

/** An owner that has not reached the cloud yet hides nothing. */
function isHidden(
  copy: BookCopy,
  collection: Collection,
  record: Records[Collection],
): boolean {
  if (record.deleted) return true;
  const ownerRef = getOwner(collection, record);
  const owner = ownerRef && copy[ownerRef.collection].get(ownerRef.id);
  return ownerRef && owner ? isHidden(copy, ownerRef.collection, owner) : false;
}

export function liveRecords<C extends Collection>(
  copy: BookCopy,
  collection: C,
): Records[C][] {
  return recordsOf(copy, collection).filter(({ id }) =>
    isLive(copy, collection, id),
  );
}

/** By party id. */
export function balancesMinor(entries: readonly Entry[]): Map<string, number> {
  const balances = new Map<string, number>();
  for (const entry of entries)
    if (entry.partyId)
      balances.set(
        entry.partyId,
        (balances.get(entry.partyId) ?? 0) + partyEffectMinor(entry),
      );
  return balances;
}

export function summarise(copy: BookCopy): BookSummary {
  const entries = liveRecords(copy, 'entries');
  const balances = balancesMinor(entries);
  const parties = liveRecords(copy, 'parties').map(({ id, type }) => ({
    type,
    balanceMinor: balances.get(id) ?? 0,
  }));
  const cash = cashAccountIds(recordsOf(copy, 'accounts'));
  return {
    currency: businessOf(copy).currency,
    parties: parties.length,
    entries: entries.length,
    photos: liveRecords(copy, 'attachments').length,
    toReceiveMinor: outstanding(parties, 'customer').owedMinor,
    toPayMinor: outstanding(parties, 'supplier').owedMinor,
    cashInHandMinor: sumOf(entries, entry => accountsEffectMinor(entry, cash)),
  };
}
