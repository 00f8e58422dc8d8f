import {
  getManyStored,
  getStored,
  putStored,
  type Transaction,
} from '../database';
import { addToEditLog, REPAIRS } from '../database/editLog';
import { type Collection, type Count, parseRecord } from '../domain/records';
import type { CloudDocument, Revision } from './cloud';
import { noteDoubts, prefetchOwners } from './doubts';
import {
  isDifferenceOfCount,
  listOwnCounts,
  queueCountChecks,
} from './drawerCounts';
import { adopted, resolve } from './resolve';
import { requireLink, type Run } from './run';
import { stamp } from './stamp';

/** Absent if this version of the app does not understand the document. */
export function revisionOf<C extends Collection>(
  collection: C,
  { fields, rev }: CloudDocument,
): Revision<C> | undefined {
  const record = parseRecord(collection, fields);
  return record && { collection, record, rev };
}

/** Gives whether the revision was news. */
async function receiveOne(
  tx: Transaction,
  run: Run,
  theirs: Revision,
  ownCounts: readonly Count[],
): Promise<boolean> {
  const { collection, record, rev } = theirs;
  const ours = await getStored(tx, collection, record.id);
  if (rev <= (ours?.marks?.rev ?? 0)) return false;

  const { kept, loser } =
    ours && ours.syncState !== 'synced'
      ? resolve(stamp(ours, run.clock, tx.nowMs), theirs)
      : { kept: adopted(theirs), loser: undefined };
  await putStored(tx, collection, kept);
  if (loser && !(await isDifferenceOfCount(tx, loser)))
    await addToEditLog(tx, 'lost', collection, loser);
  if (kept.syncState === 'synced') {
    await noteDoubts(tx, collection, ours?.record, record);
    await queueCountChecks(tx, run, ownCounts, ours?.record, theirs);
    const repair = REPAIRS.find(kind => record.editId.startsWith(`${kind}-`));
    if (repair) await addToEditLog(tx, repair, collection, record);
  }
  return true;
}

/** Brings documents into the book, and gives those that it could not read. Receiving one twice changes nothing. */
export async function receive(
  run: Run,
  collection: Collection,
  documents: readonly CloudDocument[],
): Promise<CloudDocument[]> {
  const unreadable: CloudDocument[] = [];
  await run.book.writeInBatches(documents, async (tx, batch) => {
    const revisions: Revision[] = [];
    for (const pulled of batch) {
      const revision = revisionOf(collection, pulled);
      if (revision) revisions.push(revision);
      else unreadable.push(pulled);
    }
    const ids = batch.map(({ id }) => id);
    await Promise.all([
      requireLink(tx, run),
      getManyStored(tx, collection, ids),
      prefetchOwners(tx, revisions),
    ]);
    const ownCounts = collection === 'entries' ? await listOwnCounts(tx) : [];
    for (const revision of revisions)
      if (await receiveOne(tx, run, revision, ownCounts)) run.counts.received++;
  });
  return unreadable;
}
