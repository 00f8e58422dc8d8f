import {
  deferIndexUpdates,
  getManyStored,
  getStored,
  putStored,
  type Stored,
  type Transaction,
} from '../database';
import { addToEditLog, REPAIRS } from '../database/editLog';
import {
  type Collection,
  type Count,
  parseRecord,
  type Version,
} from '../domain/records';
import { chunks } from '../utils/chunks';
import { groupBy } from '../utils/groupBy';
import { isRepairEdit } from './amend';
import type { CloudDocument, Revision } from './cloud';
import { prefetchOwners, queueChecks } from './consistencyChecks';
import { repairCurrency } from './currencyConflict';
import {
  isDifferenceOfCount,
  listOwnCounts,
  queueCountChecks,
} from './drawerCounts';
import { logHiddenPhotos } from './hiddenPhotos';
import { adopted, meaningfulDifferences, resolve } from './resolve';
import { requireLink, type Run, writeWithCounts } from './run';
import { stamp, wasDeletedHere } from './stamp';
import { updateUnreadable } from './unreadable';

/** The rules allow as many. */
const MAX_LOST_EDIT_IDS = 10;
/** Bounds the memory of one index update. */
const RECORDS_PER_INDEX_UPDATE = 1000;

export type Resolution = ReturnType<typeof resolve>;

/** Returns what to store for `theirs`, or undefined if the book has it already. */
type Resolver = (
  ours: Stored | undefined,
  theirs: Revision,
) => Resolution | undefined;

/** Returns undefined if this version of the app does not understand the document. */
export function parseRevision<C extends Collection>(
  collection: C,
  {
    fields,
    rev,
    lostEditIds,
  }: Pick<CloudDocument, 'fields' | 'rev' | 'lostEditIds'>,
): Revision<C> | undefined {
  const record = parseRecord(collection, fields);
  // The rules check only the length of this list.
  const validIds = lostEditIds?.filter(id => typeof id === 'string');
  return record && { collection, record, rev, lostEditIds: validIds };
}

export function getStoredAtMs({ serverTime }: CloudDocument): number {
  return serverTime.seconds * 1000 + Math.floor(serverTime.nanoseconds / 1e6);
}

function getLostEditIds(
  ours: Stored | undefined,
  theirs: Revision,
  { kept, loser }: Resolution,
): string[] | undefined {
  if (kept.syncState === 'synced') return theirs.lostEditIds;
  const editIds = [
    ours?.marks?.lostEditIds,
    theirs.lostEditIds,
    loser?.editId,
  ].flatMap(ids => ids ?? []);
  return editIds.length > 0
    ? [...new Set(editIds)].slice(-MAX_LOST_EDIT_IDS)
    : undefined;
}

/** An unsent deletion that beats a live version is new to the cloud, however long ago it was first made. */
function renewDeletion({ kept, loser }: Resolution): Stored['record'] {
  const { record, syncState } = kept;
  // A `deletedAt` of 0 marks a record that bypasses the bin.
  return syncState === 'local' && record.deletedAt && loser?.deleted === false
    ? { ...record, deletedAt: Math.max(record.deletedAt, record.updatedAt) }
    : record;
}

async function storeResolution(
  tx: Transaction,
  run: Run,
  ownCounts: readonly Count[],
  { ours, theirs }: { ours?: Stored; theirs: Revision },
  resolution: Resolution,
): Promise<void> {
  const { collection, record } = theirs;
  const { kept, loser } = resolution;
  const keepsOurDeletion =
    wasDeletedHere(ours) && kept.record.deleted && isRepairEdit(kept.record);
  await putStored(tx, collection, {
    ...kept,
    record: renewDeletion(resolution),
    marks: {
      ...kept.marks,
      lostEditIds: getLostEditIds(ours, theirs, resolution),
      checks: ours?.marks?.checks,
      ...(keepsOurDeletion && { deletedHere: true }),
    },
  });
  if (
    loser &&
    !(await isDifferenceOfCount(tx, {
      collection: theirs.collection,
      record: loser,
    } as Version))
  )
    await addToEditLog(tx, 'lost', collection, loser);
  if (kept.record.editId !== record.editId) return;

  await queueChecks(tx, collection, ours, record);
  await queueCountChecks(tx, run, ownCounts, collection, {
    before: ours,
    after: kept,
  });
  await logHiddenPhotos(tx, ours, theirs);
  const repair = REPAIRS.find(kind => record.editId.startsWith(`${kind}-`));
  if (repair) await addToEditLog(tx, repair, collection, record);
}

async function storeBatch(
  tx: Transaction,
  run: Run,
  revisions: readonly Revision[],
  resolveRevision: Resolver,
): Promise<void> {
  const groups = groupBy(revisions, revision => revision.collection);
  await Promise.all([
    prefetchOwners(tx, revisions),
    ...[...groups].map(([collection, group]) =>
      getManyStored(
        tx,
        collection,
        group.map(({ record }) => record.id),
      ),
    ),
  ]);
  const ownCounts = groups.has('entries') ? await listOwnCounts(tx) : [];
  for (const theirs of revisions) {
    const ours = await getStored(tx, theirs.collection, theirs.record.id);
    const resolution = resolveRevision(ours, theirs);
    if (!resolution) continue;
    await storeResolution(tx, run, ownCounts, { ours, theirs }, resolution);
    run.counts.received++;
  }
}

/** Stores other phones' revisions as `resolveRevision` decides. */
export async function storeRevisions(
  tx: Transaction,
  run: Run,
  revisions: readonly Revision[],
  resolveRevision: Resolver,
): Promise<void> {
  for (const batch of chunks(revisions, RECORDS_PER_INDEX_UPDATE))
    await deferIndexUpdates(tx, () =>
      storeBatch(tx, run, batch, resolveRevision),
    );
}

function createPullResolver({ clock }: Run, phoneNowMs: number): Resolver {
  return (ours, theirs) => {
    if (theirs.rev <= (ours?.marks?.rev ?? 0)) return undefined;
    if (!ours) return { kept: adopted(theirs) };
    if (ours.syncState !== 'synced')
      return resolve(stamp(ours, clock, phoneNowMs), theirs);
    const hasLost =
      theirs.lostEditIds?.includes(ours.record.editId) &&
      meaningfulDifferences(theirs.collection, ours.record, theirs.record)
        .length > 0;
    return { kept: adopted(theirs), loser: hasLost ? ours.record : undefined };
  };
}

/** Stores documents, and returns those that it could not parse. Storing one twice changes nothing. */
export async function storeDocuments(
  tx: Transaction,
  run: Run,
  collection: Collection,
  documents: readonly CloudDocument[],
): Promise<CloudDocument[]> {
  const revisions: Revision[] = [];
  const unreadable: CloudDocument[] = [];
  for (const document of documents) {
    const revision = parseRevision(collection, document);
    if (revision) revisions.push(revision);
    else unreadable.push(document);
  }
  await storeRevisions(tx, run, revisions, createPullResolver(run, tx.nowMs));
  const parsedPaths = new Set(
    revisions.map(({ record }) => `${collection}/${record.id}`),
  );
  const unreadableCount = await updateUnreadable(
    tx,
    run,
    unreadable.map(document => ({
      path: `${collection}/${document.id}`,
      storedAtMs: getStoredAtMs(document),
    })),
    path => parsedPaths.has(path),
  );
  run.counts.unreadable += unreadableCount;
  return unreadable;
}

/** Stores one document outside a pull. Returns false if it cannot be parsed. */
export function receiveDocument(
  run: Run,
  collection: Collection,
  document: CloudDocument,
): Promise<boolean> {
  return writeWithCounts(run, async tx => {
    await requireLink(tx, run);
    const unreadable = await storeDocuments(tx, run, collection, [document]);
    await repairCurrency(tx, run);
    return unreadable.length === 0;
  });
}
