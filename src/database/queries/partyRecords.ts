import {
  type Collection,
  COLLECTIONS,
  findReferringFields,
  listReferenceFields,
  type Party,
  type RecordRef,
} from '../../domain/records';
import { readPartyPostings } from '../derived/ledgerList';
import { ENTRY_RECORDS, getPartyRow } from '../derived/partyRows';
import { readQueue } from '../derived/queues';
import { getRecord, listStored } from '../stored';
import type { Transaction } from '../transaction';

/** Entries are too many to scan, so they come from the party's ledger and from the bin. */
export async function findEntryIds(
  tx: Transaction,
  partyId: string,
): Promise<string[]> {
  const [postings, partyRow] = await Promise.all([
    readPartyPostings(tx, partyId),
    getPartyRow(tx, partyId),
  ]);
  const hasDeletedEntries = (partyRow?.[ENTRY_RECORDS] ?? 0) > postings.length;
  const binned = hasDeletedEntries ? await readQueue(tx, 'bin', {}) : [];
  const deletedIds = binned.flatMap(({ collection, record }) =>
    collection === 'entries' && record.partyId === partyId ? [record.id] : [],
  );
  return postings.map(({ id }) => id).concat(deletedIds);
}

async function findIds(
  tx: Transaction,
  collection: Collection,
  partyId: string,
): Promise<string[]> {
  if (collection === 'entries') return findEntryIds(tx, partyId);
  if (listReferenceFields(collection, 'parties').length === 0) return [];
  const party: RecordRef = { collection: 'parties', id: partyId };
  return (await listStored(tx, collection))
    .filter(
      ({ record }) => findReferringFields(collection, record, party).length > 0,
    )
    .map(({ record }) => record.id);
}

/** Returns every record, deleted ones too, that refers to a party through a declared reference. */
export async function findPartyRecords(
  tx: Transaction,
  partyId: string,
): Promise<RecordRef[]> {
  const refs = await Promise.all(
    COLLECTIONS.map(async collection =>
      (await findIds(tx, collection, partyId)).map(id => ({ collection, id })),
    ),
  );
  return refs.flat();
}

/** Returns the live party that holds the ledger of the deleted party `sourceId`, after any number of merges. */
export async function findMergeTarget(
  tx: Transaction,
  sourceId: string,
): Promise<Party | undefined> {
  const chainIds = new Set([sourceId]);
  for (const id of chainIds) {
    const targetId = (await getRecord(tx, 'parties', id))?.mergedInto;
    const target = await getRecord(tx, 'parties', targetId);
    if (!target?.deleted) return target;
    chainIds.add(target.id);
  }
  return undefined;
}
