import type { Day } from '../domain/calendar/days';
import type { Collection } from '../domain/records';
import { bookValue } from './localValues';
import { SortedList } from './sortedList';
import type { Transaction } from './transaction';

export interface Link {
  uid: string;
  email: string;
}

/** Replaces the phone's account or category `sourceId` with the cloud's `targetId`, which has the same name. */
export interface CatalogJoin {
  collection: 'accounts' | 'categories';
  sourceId: string;
  targetId: string;
}

/** What to do with a duplicate when merging two books. */
export type MergeStep =
  | CatalogJoin
  | { openingAccountId: string; amountMinor: number; date: Day }
  | { bin: 'parties' | 'entries'; id: string }
  | { joinPartyId: string; intoPartyId: string };

type ByCollection = Partial<Record<Collection, number>>;

/** The cloud account that this book syncs with. It outlasts signing out. */
export const bookLink = bookValue<Link>('sync/link');
/** True until every record has been queued again after unlinking. */
export const unlinking = bookValue<boolean>('sync/unlinking');
/** Everything that the server stored before this time has been pulled. */
export const cursorsMs = bookValue<ByCollection>('sync/cursors');
/** Set by each job until its records, which must reach the cloud together, have been published there. */
export const unsentJobId = bookValue<string>('sync/unsentJob');
export const mergeSteps = bookValue<MergeStep[]>('sync/mergeSteps');
/** By count id, the counts to reconcile after a pull. `unseenMinor` holds only for the count that was taken at `createdAt`. */
export const countChecks =
  bookValue<Record<string, { createdAt: number; unseenMinor: number }>>(
    'sync/countChecks',
  );
export const currencyInDoubt = bookValue<boolean>('sync/currencyInDoubt');
/** By the phone's clock. */
export const lastSyncAtMs = bookValue<number>('sync/lastAt');

/** `editId` is the version of the party that raised the doubt. */
export type PartyDoubt = readonly [
  partyId: string,
  why: 'type' | 'deletedElsewhere' | 'unseenEntry',
  editId: string,
];

/** Parties that may disagree with their entries. They are looked at once a pull is whole. */
export function partyDoubts(tx: Transaction): SortedList<PartyDoubt> {
  return new SortedList(tx, tx.keys.local('sync/doubts'), {
    keyLength: 3,
    measure: () => [],
  });
}

export async function addPartyDoubt(
  tx: Transaction,
  doubt: PartyDoubt,
): Promise<void> {
  const [partyId, why, editId] = doubt;
  const known = await partyDoubts(tx).range({
    above: [partyId, why],
    below: [partyId, why, '~'],
  });
  if (!known.some(row => row[2] === editId))
    await partyDoubts(tx).insert(doubt);
}

export { readPartyPostings as partyPostings } from './derived/ledgerList';
