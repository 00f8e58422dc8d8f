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
/** What this version of the app pulled and could not parse. */
export interface UnreadableRecords {
  appVersion: string;
  /** The earliest `serverTime` among them. */
  sinceMs: number;
  /** `collection/id` of each record, or `jobs/id` of a journal. */
  paths: string[];
  /** There were more than `paths` lists. */
  hasUnlisted?: boolean;
}

/**
 * By collection, the server time before which everything has been pulled. `unreadable` is in the same
 * value, so that losing it also loses the cursors that passed those records.
 */
export const pullState = bookValue<
  ByCollection & { unreadable?: UnreadableRecords }
>('sync/cursors');
/** The journals in the cloud whose revisions are all in this book. They are removed once nothing is unsent. */
export const heldJournals =
  bookValue<{ id: string; chunkCount: number; uploadedCount: number }[]>(
    'sync/journals',
  );
/** Set by each job until its records, which must reach the cloud together, have been published there. */
export const unsentJobId = bookValue<string>('sync/unsentJob');
export const mergeSteps = bookValue<MergeStep[]>('sync/mergeSteps');
/** The owner's answer to entries in two currencies, until the converted entries are in the cloud. */
export const chosenCurrency = bookValue<string>('sync/chosenCurrency');
/** By the phone's clock. */
export const lastSyncAtMs = bookValue<number>('sync/lastAt');

type Format1PartyCheck = readonly [
  partyId: string,
  reason: 'type' | 'deletedElsewhere' | 'unseenEntry',
  editId: string,
];

/** Format 1 kept its pending consistency checks apart from the records, in these two values. */
export const format1CurrencyCheck = bookValue<boolean>('sync/currencyInDoubt');

export function getFormat1PartyChecks(
  tx: Transaction,
): SortedList<Format1PartyCheck> {
  return new SortedList(tx, tx.keys.local('sync/doubts'), {
    keyLength: 3,
    measure: () => [],
  });
}
