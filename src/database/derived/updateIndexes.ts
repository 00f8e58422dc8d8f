import isEqual from 'fast-deep-equal';
import {
  type Collection,
  COLLECTIONS,
  getDefinition,
  getOwner,
  type IndexName,
} from '../../domain/records';
import { groupBy } from '../../utils/groupBy';
import { getManyStored, type Stored } from '../stored';
import type { Transaction } from '../transaction';
import { billNumbers } from './billNumbers';
import { cashbook, updateFiguresForParties } from './cashbook';
import { countList } from './counts';
import { daybook } from './daybook';
import { deletedParties } from './deletedParties';
import { entryAttachments } from './entryAttachments';
import { entryUses } from './entryUses';
import { ledgers } from './ledgers';
import { partyProfiles } from './partyRows';
import { QUEUES } from './queues';
import { recordIds } from './recordIds';
import { recordList } from './recordList';
import { repeatDays } from './repeatDays';
import { revisionSums } from './revisionSums';
import { skipList } from './skipList';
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
  deletedParties,
  ledgers,
  billNumbers,
  cashbook,
  countList,
  daybook,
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

interface IndexRows {
  index: Index<Collection>;
  removed: unknown[];
  added: unknown[];
}

/** Collects the rows that record changes remove from and add to each index, then applies each index's rows at once. */
export class IndexBatch {
  private readonly rowsByIndex = new Map<Index<Collection>, IndexRows>();

  /** `deletedPartyIds` holds the deleted parties among those that the changed entries belong to. */
  constructor(
    private readonly deletedPartyIds: ReadonlySet<string | undefined>,
  ) {}

  add(changes: readonly RecordChange[]): void {
    groupBy(changes, change => change.collection).forEach((group, collection) =>
      this.addToCollection(collection, group),
    );
  }

  private addToCollection(
    collection: Collection,
    changes: readonly RecordChange[],
  ): void {
    const isLive = (stored: Stored | undefined): boolean =>
      stored !== undefined &&
      !stored.record.deleted &&
      !this.deletedPartyIds.has(getOwningPartyId(collection, stored));
    const items = changes.map(({ before, after }) => ({
      before,
      after,
      isLiveBefore: isLive(before),
      isLiveAfter: isLive(after),
    }));
    INDEXES_BY_COLLECTION.get(collection)?.forEach(index => {
      const rows = this.rowsByIndex.get(index) ?? {
        index,
        removed: [],
        added: [],
      };
      const { removed, added } = rows;
      const { toRow } = index;
      items.forEach(item => {
        const newRow = toRow(item.after, item.isLiveAfter, collection);
        if (item.before) {
          const oldRow = toRow(item.before, item.isLiveBefore, collection);
          if (isEqual(oldRow, newRow)) return;
          if (oldRow !== undefined) removed.push(oldRow);
        }
        if (newRow !== undefined) added.push(newRow);
      });
      if (removed.length + added.length > 0) this.rowsByIndex.set(index, rows);
    });
  }

  /** The indexes update concurrently, so that their reads share calls to storage. */
  async apply(tx: Transaction): Promise<void> {
    await Promise.all(
      [...this.rowsByIndex.values()].map(({ index, removed, added }) =>
        index.update(tx, removed, added),
      ),
    );
    this.rowsByIndex.clear();
  }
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
  const selectIds = (isDeleted: boolean): string[] =>
    toggledParties.flatMap(({ id, deleted }) =>
      deleted === isDeleted ? id : [],
    );
  // First the entries as they were follow their parties, and then they change.
  if (toggledParties.length > 0)
    await updateFiguresForParties(tx, selectIds(true), selectIds(false));
  const batch = new IndexBatch(await findDeletedPartyIds(tx, changes));
  batch.add(changes);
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
