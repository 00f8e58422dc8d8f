import {
  type Binnable,
  type Book,
  editRecord,
  getRecord,
  type Job,
  mergePartiesInJob,
  runJob,
  setAccountOpening,
  type Transaction,
} from '../database';
import { type MergeStep, mergeSteps } from '../database/syncValues';
import { joinCatalogRecords } from './catalogJoin';

async function deleteRecord(
  tx: Transaction,
  collection: Binnable,
  id: string,
): Promise<void> {
  const record = await getRecord(tx, collection, id);
  if (record && !record.deleted)
    await editRecord(tx, collection, {
      id,
      deleted: true,
      deletedAt: tx.nowMs,
    });
}

/** Leaves the two apart if either was deleted or changed type after the owner chose. */
async function joinParties(
  tx: Transaction,
  job: Job,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const source = await getRecord(tx, 'parties', sourceId);
  const target = await getRecord(tx, 'parties', targetId);
  if (
    source?.deleted === false &&
    target?.deleted === false &&
    source.type === target.type
  )
    await mergePartiesInJob(tx, job, { sourceId, targetId });
}

async function applyChoices(
  tx: Transaction,
  job: Job,
  steps: readonly MergeStep[],
): Promise<void> {
  // Deletions come first, so that no entry is moved to a party that is on its way to the bin.
  for (const step of steps)
    if ('bin' in step) await deleteRecord(tx, step.bin, step.id);
  for (const step of steps) {
    if ('openingAccountId' in step)
      await setAccountOpening(tx, step.openingAccountId, step);
    if ('joinPartyId' in step)
      await joinParties(tx, job, step.joinPartyId, step.intoPartyId);
  }
}

/** Does what the user chose, once both books are on the phone. It can stop at any step and run again. */
export async function takeMergeSteps(book: Book): Promise<void> {
  const steps = await book.read(mergeSteps.get);
  if (!steps) return;
  const catalogJoins = steps.filter(step => 'sourceId' in step);
  if (steps.length > catalogJoins.length)
    await runJob(book, { itemCount: steps.length }, async (tx, job) => {
      await applyChoices(tx, job, steps);
      mergeSteps.set(tx, catalogJoins);
    });
  for (const join of catalogJoins)
    await joinCatalogRecords(book, join, editRecord);
  await book.write(tx => mergeSteps.set(tx, undefined));
}
