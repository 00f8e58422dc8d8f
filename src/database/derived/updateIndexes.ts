import isEqual from 'fast-deep-equal';
import {
  type Collection,
  COLLECTIONS,
  getDefinition,
  getOwner,
  type IndexName,
} from '../../domain/records';
import { getListed, getManyStored, type Stored } from '../stored';
import type { Transaction } from '../transaction';
import { billNumbers } from './billNumbers';
import { cashbook } from './cashbook';
import { countList } from './counts';
import { daybook } from './daybook';
import { entryAttachments } from './entryAttachments';
import { entryUses } from './entryUses';
import { readPartyPostings } from './ledgerList';
import { ledgers } from './ledgers';
import { partyProfiles } from './partyRows';
import { QUEUES } from './queues';
import { recordIds } from './recordIds';
import { recordList } from './recordList';
import { repeatDays } from './repeatDays';
import { revisionSums } from './revisionSums';
import { skipList } from './skipList';
import { tradingSums } from './tradingSums';
import type { Index } from './types';

type CollectionsWithIndex<Name> = {
  [C in Collection]: Name extends IndexName<C> ? C : never;
}[Collection];

/** The indexes that the collections' definitions name. */
const NAMED_INDEXES: {
  [Name in IndexName]: Index<CollectionsWithIndex<Name>>;
} = {
  recordList,
  partyProfiles,
  ledgers,
  billNumbers,
  cashbook,
  countList,
  daybook,
  tradingSums,
  entryUses,
  entryAttachments,
  repeatDays,
  skipList,
  uploads: QUEUES.uploads,
  uploaded: QUEUES.uploaded,
};

const COMMON_INDEXES: Index<Collection>[] = [
  recordIds,
  revisionSums,
  QUEUES.unsent,
  QUEUES.refused,
  QUEUES.checks,
  QUEUES.bin,
];

const INDEXES_BY_COLLECTION = new Map(
  COLLECTIONS.map(collection => [
    collection,
    COMMON_INDEXES.concat(
      getDefinition(collection).indexes.map(
        name => NAMED_INDEXES[name as IndexName] as Index<Collection>,
      ),
    ),
  ]),
);

export interface RecordChange {
  collection: Collection;
  before: Stored | undefined;
  after: Stored;
}

/** Returns the party whose deletion takes the record out of the indexes. Only entries have one. */
function getOwningPartyId(
  collection: Collection,
  { record }: Stored,
): string | undefined {
  return collection === 'entries'
    ? getOwner<Collection>(collection, record)?.id
    : undefined;
}

/** Collects the rows that record changes remove from and add to each index, then applies each index's rows at once. */
export class IndexBatch {
  private readonly rowsByIndex = new Map<
    Index<Collection>,
    { removed: unknown[]; added: unknown[] }
  >();

  /** The sets hold the deleted parties, before and after the changes, among those that the changed entries belong to. */
  constructor(
    private readonly deletedPartyIdsBefore: ReadonlySet<string | undefined>,
    private readonly deletedPartyIdsAfter: ReadonlySet<string | undefined>,
  ) {}

  add({ collection, before, after }: RecordChange): void {
    const wasLive =
      before !== undefined &&
      !before.record.deleted &&
      !this.deletedPartyIdsBefore.has(getOwningPartyId(collection, before));
    const isLive =
      !after.record.deleted &&
      !this.deletedPartyIdsAfter.has(getOwningPartyId(collection, after));
    INDEXES_BY_COLLECTION.get(collection)?.forEach(index => {
      const oldRow = before && index.toRow(before, wasLive, collection);
      const newRow = index.toRow(after, isLive, collection);
      if (isEqual(oldRow, newRow)) return;
      let rows = this.rowsByIndex.get(index);
      if (!rows) {
        rows = { removed: [], added: [] };
        this.rowsByIndex.set(index, rows);
      }
      if (oldRow !== undefined) rows.removed.push(oldRow);
      if (newRow !== undefined) rows.added.push(newRow);
    });
  }

  /** The indexes update concurrently, so that their reads share calls to storage. */
  async apply(tx: Transaction): Promise<void> {
    await Promise.all(
      [...this.rowsByIndex].map(([index, { removed, added }]) =>
        index.update(tx, removed, added),
      ),
    );
    this.rowsByIndex.clear();
  }
}

/** Returns a change that alters nothing for each entry of `partyIds` that `changes` lacks, so that its liveness is looked at again. */
async function touchEntriesOfParties(
  tx: Transaction,
  partyIds: readonly string[],
  changes: readonly RecordChange[],
): Promise<RecordChange[]> {
  const changedIds = new Set(
    changes.flatMap(({ collection, after }) =>
      collection === 'entries' ? [after.record.id] : [],
    ),
  );
  const postings = await Promise.all(
    partyIds.map(id => readPartyPostings(tx, id)),
  );
  const refs = postings
    .flat()
    .map(({ id }) => ({ collection: 'entries' as const, id }))
    .filter(({ id }) => !changedIds.has(id));
  return (await getListed(tx, refs)).map(stored => ({
    collection: 'entries',
    before: stored,
    after: stored,
  }));
}

async function findDeletedPartyIds(
  tx: Transaction,
  changes: readonly RecordChange[],
): Promise<Set<string>> {
  const partyIds = new Set<string | undefined>();
  for (const { collection, before, after } of changes) {
    partyIds.add(before && getOwningPartyId(collection, before));
    partyIds.add(getOwningPartyId(collection, after));
  }
  const parties = await getManyStored(
    tx,
    'parties',
    [...partyIds].filter(id => id !== undefined),
  );
  return new Set(
    parties.flatMap(party => (party?.record.deleted ? [party.record.id] : [])),
  );
}

/** `changes` has at most one change for a record, and the transaction already holds each `after`. */
async function applyChanges(
  tx: Transaction,
  changes: readonly RecordChange[],
): Promise<void> {
  const toggledParties = changes
    .filter(
      ({ collection, before, after }) =>
        collection === 'parties' &&
        Boolean(before?.record.deleted) !== after.record.deleted,
    )
    .map(({ after }) => after.record);
  const allChanges =
    toggledParties.length > 0
      ? changes.concat(
          await touchEntriesOfParties(
            tx,
            toggledParties.map(({ id }) => id),
            changes,
          ),
        )
      : changes;

  const deletedAfter = await findDeletedPartyIds(tx, allChanges);
  const deletedBefore = new Set(deletedAfter);
  for (const { id, deleted } of toggledParties) {
    if (deleted) deletedBefore.delete(id);
    else deletedBefore.add(id);
  }
  const batch = new IndexBatch(deletedBefore, deletedAfter);
  for (const change of allChanges) batch.add(change);
  await batch.apply(tx);
}

/** The changes, by record key, of each transaction that is inside `deferIndexUpdates`. */
const deferredChanges = new WeakMap<Transaction, Map<string, RecordChange>>();

/** Brings every index up to date with one record's change. Records may arrive in any order. */
export async function updateIndexes(
  tx: Transaction,
  recordKey: string,
  change: RecordChange,
): Promise<void> {
  const deferred = deferredChanges.get(tx);
  if (!deferred) return applyChanges(tx, [change]);
  const earlier = deferred.get(recordKey);
  deferred.set(
    recordKey,
    earlier ? { ...earlier, after: change.after } : change,
  );
}

/** Runs `work`, then updates the indexes once for all the records that it changed. */
export async function deferIndexUpdates(
  tx: Transaction,
  work: () => Promise<void>,
): Promise<void> {
  if (deferredChanges.has(tx)) return work();
  const changes = new Map<string, RecordChange>();
  deferredChanges.set(tx, changes);
  await work().finally(() => deferredChanges.delete(tx));
  await applyChanges(tx, [...changes.values()]);
}
