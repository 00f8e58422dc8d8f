import { getSignedMinor } from '../../domain/cash/balanceEntries';
import { partyEffectMinor } from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import type { DecimalSign } from '../../domain/money/separators';
import { type Entry, pickEntryInput } from '../../domain/records';
import { getChanges } from '../../domain/records/versions';
import { UNDONE_FIELDS } from '../../domain/repeats/occurrences';
import {
  type Adjustments,
  createOccurrenceEntry,
  type RoundChoice,
} from '../../domain/repeats/round';
import type { Book } from '../book';
import { type JobControls, runJob } from '../job';
import { editRecord, replaceRecord } from '../putRecord';
import { getAccountOpening } from '../queries/accountOpenings';
import {
  type InclusionQuestion,
  listPartyOpenings,
} from '../queries/inclusion';
import { roundAdjustments } from '../queries/repeats';
import {
  findRoundQuestions,
  getQuestionKey,
  type PlannedEntry,
  planRound,
  type RoundPlan,
  type RoundQuestion,
} from '../queries/roundPlan';
import { getManyStored, getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { saveEntry } from './entries';
import { includeInFigure } from './inclusion';
import { skipRepeat } from './repeats';

export interface RoundOptions extends JobControls {
  /** For the `1.5 × 56` that an entry shows. */
  decimalSign?: DecimalSign;
  /** The questions of `findRoundQuestions` that were answered Yes. */
  inclusions?: readonly InclusionQuestion[];
}

interface AppliedInclusion {
  question: RoundQuestion;
  /** The opening balance's entries before the change. Empty for a drawer difference. */
  openings: Entry[];
}

/** What `recordRound` wrote, for `undoRound`. */
export interface RecordedRound {
  entries: Entry[];
  skipIds: string[];
  inclusions: AppliedInclusion[];
}

/** Reads in two calls the records that saving would read one at a time. */
async function prefetchRecords(
  tx: Transaction,
  { entries, skips }: RoundPlan,
): Promise<void> {
  const partyIds = entries.flatMap(({ repeat }) => repeat.partyId ?? []);
  const repeatIds = skips.map(({ repeatId }) => repeatId);
  await getManyStored(tx, 'parties', [...new Set(partyIds)]);
  await getManyStored(tx, 'repeats', [...new Set(repeatIds)]);
}

async function saveOccurrence(
  tx: Transaction,
  { id, repeat, choice }: PlannedEntry,
  decimalSign: DecimalSign | undefined,
): Promise<Entry> {
  const party = await getRecord(tx, 'parties', repeat.partyId);
  const input = createOccurrenceEntry(
    repeat,
    choice,
    party?.creditDays,
    decimalSign,
  );
  // A waiting occurrence has a record only if it was undone. Nothing of that version is kept.
  const undone = await getRecord(tx, 'entries', id);
  if (undone)
    await editRecord(tx, 'entries', {
      ...getChanges(pickEntryInput(undone), input),
      id,
      currency: repeat.currency,
      partyType: repeat.partyType,
      edited: undefined,
      byHelper: undefined,
      deleted: false,
      deletedAt: undefined,
    });
  return saveEntry(tx, input);
}

/** Asks the questions again, so that each figure changes by exactly the entries that `plan` records. */
async function readInclusions(
  tx: Transaction,
  plan: RoundPlan,
  answered: readonly InclusionQuestion[],
): Promise<AppliedInclusion[]> {
  if (answered.length === 0) return [];
  const answeredKeys = new Set(answered.map(getQuestionKey));
  const questions = (await findRoundQuestions(tx, plan)).filter(question =>
    answeredKeys.has(getQuestionKey(question)),
  );
  return Promise.all(
    questions.map(async question => ({
      question,
      openings: await listOpenings(tx, question),
    })),
  );
}

async function listOpenings(
  tx: Transaction,
  { figure, ownerId }: InclusionQuestion,
): Promise<Entry[]> {
  if (figure === 'difference') return [];
  return figure === 'partyOpening'
    ? listPartyOpenings(tx, ownerId)
    : (await getAccountOpening(tx, ownerId)).entries;
}

async function sumOpenings(
  tx: Transaction,
  question: InclusionQuestion,
): Promise<number> {
  return sumOf(
    await listOpenings(tx, question),
    question.figure === 'partyOpening' ? partyEffectMinor : getSignedMinor,
  );
}

/** Adds the undone entries' effect back to the figure as it now stands. The entries of `keptIds` stay included. */
async function revertInclusion(
  tx: Transaction,
  { question, openings }: AppliedInclusion,
  keptIds: ReadonlySet<string>,
): Promise<void> {
  const undoneMinor = sumOf(
    question.parts.filter(({ entryId }) => !keptIds.has(entryId)),
    part => part.effectMinor,
  );
  const currentMinor = await sumOpenings(tx, question);
  // Reaching zero deletes an opening balance, and a change of sign clears its due date.
  for (const opening of openings) await replaceRecord(tx, 'entries', opening);
  const restoredMinor = (await sumOpenings(tx, question)) - currentMinor;
  const effectMinor = restoredMinor - undoneMinor;
  if (effectMinor !== 0)
    await includeInFigure(tx, { ...question, effectMinor });
}

/** Drops the adjustments of earlier recordings. Those of this one stay, so that Undo gives the round back as it was. */
async function pruneAdjustments(
  tx: Transaction,
  waitingIds: ReadonlySet<string>,
): Promise<void> {
  const adjustments = Object.entries((await roundAdjustments.get(tx)) ?? {});
  roundAdjustments.set(
    tx,
    Object.fromEntries(adjustments.filter(([id]) => waitingIds.has(id))),
  );
}

export async function saveAdjustments(
  tx: Transaction,
  changes: Adjustments,
): Promise<void> {
  const adjustments = await roundAdjustments.get(tx);
  roundAdjustments.set(tx, { ...adjustments, ...changes });
}

/** Records or skips each of `choices` that is still waiting, as one job. */
export function recordRound(
  book: Book,
  choices: readonly RoundChoice[],
  { decimalSign, inclusions: answered = [], ...options }: RoundOptions = {},
): Promise<RecordedRound> {
  const itemCount = choices.length;
  return runJob(book, { ...options, itemCount }, async (tx, job) => {
    const plan = await planRound(tx, choices);
    const inclusions = await readInclusions(tx, plan, answered);
    await prefetchRecords(tx, plan);
    const entries: Entry[] = [];
    await job.forEach('entries', plan.entries, async planned => {
      entries.push(await saveOccurrence(tx, planned, decimalSign));
    });
    await job.forEach('skips', plan.skips, skip =>
      skipRepeat(tx, skip.repeatId, skip, skip.id),
    );
    for (const { question } of inclusions) await includeInFigure(tx, question);
    await pruneAdjustments(tx, plan.waitingIds);
    return { entries, skipIds: plan.skips.map(({ id }) => id), inclusions };
  });
}

/** Makes a recorded round wait again. Its entries bypass the bin, except those changed since, which are kept. */
export function undoRound(
  book: Book,
  { entries, skipIds, inclusions }: RecordedRound,
): Promise<void> {
  const itemCount = entries.length + skipIds.length;
  return runJob(book, { itemCount }, async (tx, job) => {
    const keptIds = new Set<string>();
    await job.forEach('entries', entries, async ({ id, editId }) => {
      const entry = await getRecord(tx, 'entries', id);
      if (!entry || entry.deleted) return;
      if (entry.editId !== editId) {
        keptIds.add(id);
        return;
      }
      await editRecord(tx, 'entries', { id, ...UNDONE_FIELDS });
    });
    await job.forEach(
      'skips',
      skipIds.map(id => ({ id, dayCount: 0 })),
      patch => editRecord(tx, 'skips', patch),
    );
    for (const inclusion of inclusions)
      await revertInclusion(tx, inclusion, keptIds);
  });
}
