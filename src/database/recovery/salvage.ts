import type { Posting } from '../../domain/ledger/postings';
import {
  type Collection,
  type Entry,
  parseRecord,
  type RecordRef,
  type Records,
} from '../../domain/records';
import {
  BUILT_IN_CATEGORIES,
  MAIN_CASH,
  UNTOUCHED_STAMP,
} from '../../domain/records/builtIns';
import { cashbookOf } from '../derived/cashbook';
import { readPartyPostings } from '../derived/ledgerList';
import { getProfileFields } from '../derived/partyRows';
import { postingOf } from '../derived/postingRows';
import { queuedIds } from '../derived/queues';
import { getRecordList } from '../derived/recordList';
import { ignoreDamage } from '../errors';
import { listParties } from '../queries/parties';
import type { Transaction } from '../transaction';
import type { LostRecord } from './lostRecords';

// Here `oldIndexes` is a transaction on the indexes from before the rebuild, any of which may be damaged too.

const UNKNOWN_NAME = '?';

/** Returns any entry that refers to the lost record. */
type FindReferringEntry = () => Promise<Entry | undefined>;

/** Returns the fields of a placeholder for a record that entries need. */
async function getPlaceholderFields(
  oldIndexes: Transaction,
  { collection, id }: RecordRef,
  findEntry: FindReferringEntry,
): Promise<object | undefined> {
  const common = { createdAt: 0, name: UNKNOWN_NAME };
  const listed = { ...common, archived: false, deleted: false };
  switch (collection) {
    case 'business':
      return {
        ...common,
        ownerName: UNKNOWN_NAME,
        currency: (await findEntry())?.currency ?? 'INR',
      };
    case 'accounts':
      return id === MAIN_CASH.id
        ? MAIN_CASH
        : { ...listed, kind: 'other', isDefaultCash: false };
    case 'categories':
      return (
        BUILT_IN_CATEGORIES.find(category => category.id === id) ?? {
          ...listed,
          builtIn: false,
        }
      );
    case 'parties':
      return {
        ...listed,
        type: (await findEntry())?.partyType ?? 'customer',
        ...(await ignoreDamage(getProfileFields(oldIndexes, id))),
      };
    default:
      return undefined;
  }
}

/** Returns a record to store for `ref`: an exact copy from an index, or a placeholder that loses to any version in the cloud. */
export async function findSubstitute(
  oldIndexes: Transaction,
  ref: RecordRef,
  findEntry: FindReferringEntry,
): Promise<{ record: Records[Collection] | undefined; isExact: boolean }> {
  const copies = await ignoreDamage(getRecordList(oldIndexes, ref.collection));
  const copy = copies?.find(({ id }) => id === ref.id);
  if (copy) return { record: copy, isExact: true };
  const fields = await getPlaceholderFields(oldIndexes, ref, findEntry);
  return {
    record:
      fields &&
      parseRecord(ref.collection, {
        ...fields,
        ...UNTOUCHED_STAMP,
        id: ref.id,
      }),
    isExact: false,
  };
}

async function readPostingsById(
  oldIndexes: Transaction,
): Promise<Map<string, Posting>> {
  const parties = (await ignoreDamage(listParties(oldIndexes))) ?? [];
  const reads = [
    cashbookOf(oldIndexes)
      .range()
      .then(rows => rows.map(postingOf)),
    ...parties.map(({ id }) => readPartyPostings(oldIndexes, id)),
  ];
  const lists = await Promise.all(reads.map(ignoreDamage));
  const postings = lists.flatMap(list => list ?? []);
  return new Map(postings.map(posting => [posting.id, posting]));
}

/** Returns what the old indexes know of each lost record. */
export async function describeLostRecords(
  oldIndexes: Transaction,
  refs: readonly RecordRef[],
): Promise<LostRecord[]> {
  const [postings, unsentIds, refusedIds] = await Promise.all([
    readPostingsById(oldIndexes),
    ignoreDamage(queuedIds(oldIndexes, 'unsent')),
    ignoreDamage(queuedIds(oldIndexes, 'refused')),
  ]);
  const waitingIds = new Set([...(unsentIds ?? []), ...(refusedIds ?? [])]);
  return refs.map(ref => ({
    ...ref,
    posting: ref.collection === 'entries' ? postings.get(ref.id) : undefined,
    wasUnsent: waitingIds.has(ref.id),
  }));
}
