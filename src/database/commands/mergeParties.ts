import { lookAlikes } from '../../domain/ledger/partyList';
import {
  findReferringFields,
  MAX_NOTE,
  type Party,
  partySchema,
  type RecordRef,
  type Repeat,
} from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { differingFields, getChanges } from '../../domain/records/versions';
import { groupBy } from '../../utils/groupBy';
import type { Book } from '../book';
import { repeatRows } from '../derived/repeatDays';
import { type Job, type JobControls, runJob } from '../job';
import { editRecord, replaceRecord } from '../putRecord';
import { findPartyRecords } from '../queries/partyRecords';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { moveToBin, restoreFromBin } from './bin';
import { editParty } from './parties';
import { endRepeat, skipStoppedDays } from './repeats';

export interface MergePair {
  /** The party whose ledger is emptied, and which then goes to the bin. */
  sourceId: string;
  targetId: string;
}

/** What a merge changed, for `undoPartyMerge`. */
export interface PartyMerge extends MergePair {
  movedRefs: RecordRef[];
  /** As they were before the merge ended them. */
  endedRepeats: Repeat[];
  targetBefore: Party;
  targetAfter: Party;
}

/** Points each of `refs` that refers to `sourceId` at `targetId`. */
async function reassignRecords(
  tx: Transaction,
  job: Job,
  refs: readonly RecordRef[],
  { sourceId, targetId }: MergePair,
): Promise<void> {
  const source: RecordRef = { collection: 'parties', id: sourceId };
  for (const [collection, items] of groupBy(refs, ref => ref.collection)) {
    // Each edit adds to the entry's earlier versions, which would otherwise be read one call at a time.
    if (collection === 'entries')
      await tx.getMany(items.map(({ id }) => tx.keys.versions(id)));
    await job.forEach(collection, items, async ({ id }) => {
      const record = await getRecord(tx, collection, id);
      if (!record) return;
      const changes = findReferringFields(collection, record, source).map(
        field => [field, targetId],
      );
      if (changes.length === 0) return;
      await skipStoppedDays(tx, collection, id);
      await editRecord(tx, collection, { ...Object.fromEntries(changes), id });
    });
  }
}

function combinePhones(source: Party, target: Party): string | undefined {
  if (!source.phone || !target.phone) return target.phone ?? source.phone;
  if (lookAlikes([source], target).samePhone) return target.phone;
  const bothPhones = `${target.phone}, ${source.phone}`;
  return partySchema.shape.phone.safeParse(bothPhones).data ?? target.phone;
}

/** Returns `target` with the details that only `source` has. Phones and notes that do not fit together stay with `source`, in the bin. */
function combineParties(source: Party, target: Party): Party {
  const notes = [...new Set([target.notes, source.notes])]
    .filter(Boolean)
    .join('\n');
  return {
    ...source,
    ...target,
    phone: combinePhones(source, target),
    creditLimitMinor: target.creditLimitMinor ?? source.creditLimitMinor,
    creditDays: target.creditDays ?? source.creditDays,
    notes: notes.length <= MAX_NOTE ? notes : (target.notes ?? source.notes),
    archived: source.archived && target.archived,
  };
}

/** Ends an archived party's repeats if the other party has its own, so that a merge does not start them beside those. */
async function endSupersededRepeats(
  tx: Transaction,
  parties: readonly Party[],
): Promise<Repeat[]> {
  const running = (await repeatRows.getAll(tx))
    .map(({ repeat }) => repeat)
    .filter(({ until }) => !until || until >= tx.today);
  const listRepeats = (isArchived: boolean): Repeat[] =>
    running.filter(({ partyId }) =>
      parties.some(
        ({ id, archived }) => id === partyId && archived === isArchived,
      ),
    );
  const superseded = listRepeats(false).length > 0 ? listRepeats(true) : [];
  for (const { id } of superseded) await endRepeat(tx, id);
  return superseded;
}

/** Moves all that refers to one party to another, deleted records too, as part of a job. */
export async function mergePartiesInJob(
  tx: Transaction,
  job: Job,
  { sourceId, targetId }: MergePair,
): Promise<PartyMerge> {
  const source = await requireRecord(tx, 'parties', sourceId);
  const targetBefore = await requireRecord(tx, 'parties', targetId);
  if (sourceId === targetId) refuse('record', 'invalid');
  if (source.deleted || targetBefore.deleted) refuse('record', 'partyInBin');
  if (source.type !== targetBefore.type) refuse('record', 'mergeTypesDiffer');

  for (const id of [sourceId, targetId])
    await skipStoppedDays(tx, 'parties', id);
  const endedRepeats = await endSupersededRepeats(tx, [source, targetBefore]);
  const movedRefs = await findPartyRecords(tx, sourceId);
  await reassignRecords(tx, job, movedRefs, { sourceId, targetId });
  const targetAfter = await replaceRecord(
    tx,
    'parties',
    combineParties(source, targetBefore),
  );
  await moveToBin(tx, 'parties', sourceId, { mergedInto: targetId });
  return {
    sourceId,
    targetId,
    movedRefs,
    endedRepeats,
    targetBefore,
    targetAfter,
  };
}

/** Merges two ledgers of one person, as one job. */
export async function mergeParties(
  book: Book,
  pair: MergePair,
  options?: JobControls,
): Promise<PartyMerge> {
  const refs = await book.read(tx => findPartyRecords(tx, pair.sourceId));
  return runJob(book, { ...options, itemCount: refs.length }, (tx, job) =>
    mergePartiesInJob(tx, job, pair),
  );
}

/** Separates the two ledgers again. What was added or edited since the merge is kept. */
export function undoPartyMerge(
  book: Book,
  {
    sourceId,
    targetId,
    movedRefs,
    endedRepeats,
    targetBefore,
    targetAfter,
  }: PartyMerge,
): Promise<void> {
  return runJob(book, { itemCount: movedRefs.length }, async (tx, job) => {
    await restoreFromBin(tx, 'parties', sourceId);
    await reassignRecords(tx, job, movedRefs, {
      sourceId: targetId,
      targetId: sourceId,
    });
    for (const { id, until } of endedRepeats)
      await editRecord(tx, 'repeats', { id, until });
    const target = await requireRecord(tx, 'parties', targetId);
    const reverted = getChanges(targetAfter, targetBefore);
    for (const field of differingFields(targetAfter, target))
      delete reverted[field];
    await editParty(tx, { ...reverted, id: targetId });
  });
}
