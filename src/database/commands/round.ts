import { dayAt, type Period } from '../../domain/calendar/days';
import type { DecimalSign } from '../../domain/money/separators';
import { type Entry, pickEntryInput, type Repeat } from '../../domain/records';
import { newId } from '../../domain/records/ids';
import { refuse } from '../../domain/records/refusal';
import { getChanges } from '../../domain/records/versions';
import { getOccurrenceId } from '../../domain/repeats/occurrences';
import {
  type Adjustment,
  type Adjustments,
  createOccurrenceEntry,
  MAX_ROUND_ENTRIES,
  type RoundChoice,
} from '../../domain/repeats/round';
import type { Book } from '../book';
import { type JobOptions, runJob } from '../job';
import { editRecord } from '../putRecord';
import {
  listWaitingRepeats,
  roundAdjustments,
  type WaitingRepeat,
} from '../queries/repeats';
import { getManyStored, getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { saveEntry } from './entries';
import { skipRepeat } from './repeats';

export interface RoundOptions extends Omit<JobOptions, 'itemCount'> {
  /** For the `1.5 × 56` that an entry shows. */
  decimalSign?: DecimalSign;
}

/** What `recordRound` wrote, for `undoRound`. */
export interface RecordedRound {
  entries: Entry[];
  skipIds: string[];
}

interface PlannedEntry {
  id: string;
  repeat: Repeat;
  choice: RoundChoice;
}

interface PlannedSkip extends Period {
  id: string;
  repeatId: string;
}

interface RoundPlan {
  entries: PlannedEntry[];
  skips: PlannedSkip[];
  /** The id of every waiting occurrence, chosen or not. */
  waitingIds: Set<string>;
}

/** Leaves out the choices that no longer wait, or cannot be recorded. Successive skipped days of a repeat become one skip. */
function planRound(
  waitingRepeats: readonly WaitingRepeat[],
  choices: readonly RoundChoice[],
): RoundPlan {
  const choicesById = new Map(
    choices.map(choice => [getOccurrenceId(choice), choice]),
  );
  const plan: RoundPlan = { entries: [], skips: [], waitingIds: new Set() };
  for (const { repeat, problem, days } of waitingRepeats) {
    let openSkip: PlannedSkip | undefined;
    for (const day of days) {
      const id = getOccurrenceId({ repeatId: repeat.id, day });
      const choice = choicesById.get(id);
      plan.waitingIds.add(id);
      if (!choice?.isSkipped) {
        openSkip = undefined;
        if (choice && !problem) plan.entries.push({ id, repeat, choice });
      } else if (openSkip) {
        openSkip.to = day;
      } else {
        openSkip = { id: newId(), repeatId: repeat.id, from: day, to: day };
        plan.skips.push(openSkip);
      }
    }
  }
  return plan;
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
  decimalSign: DecimalSign,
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
      deleted: false,
      deletedAt: undefined,
    });
  return saveEntry(tx, input);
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
  changes: Record<string, Adjustment>,
): Promise<void> {
  const adjustments: Adjustments | undefined = await roundAdjustments.get(tx);
  roundAdjustments.set(tx, { ...adjustments, ...changes });
}

/** Records or skips each of `choices` that is still waiting, as one job. */
export function recordRound(
  book: Book,
  choices: readonly RoundChoice[],
  { decimalSign = '.', ...options }: RoundOptions = {},
): Promise<RecordedRound> {
  const itemCount = choices.length;
  return runJob(book, { ...options, itemCount }, async (tx, job) => {
    const plan = planRound(
      await listWaitingRepeats(tx, dayAt(tx.nowMs)),
      choices,
    );
    if (plan.entries.length > MAX_ROUND_ENTRIES)
      refuse('record', 'roundTooLarge');
    await prefetchRecords(tx, plan);
    const entries: Entry[] = [];
    await job.forEach('entries', plan.entries, async planned => {
      entries.push(await saveOccurrence(tx, planned, decimalSign));
    });
    await job.forEach('skips', plan.skips, skip =>
      skipRepeat(tx, skip.repeatId, skip, skip.id),
    );
    await pruneAdjustments(tx, plan.waitingIds);
    return { entries, skipIds: plan.skips.map(({ id }) => id) };
  });
}

/** Makes a recorded round wait again. Its entries bypass the bin, except those changed since, which are kept. */
export function undoRound(
  book: Book,
  { entries, skipIds }: RecordedRound,
): Promise<void> {
  const itemCount = entries.length + skipIds.length;
  return runJob(book, { itemCount }, async (tx, job) => {
    await job.forEach('entries', entries, async ({ id, editId }) => {
      if ((await getRecord(tx, 'entries', id))?.editId !== editId) return;
      await editRecord(tx, 'entries', {
        id,
        recording: 'undone',
        deleted: true,
        deletedAt: 0,
      });
    });
    await job.forEach(
      'skips',
      skipIds.map(id => ({ id, dayCount: 0 })),
      patch => editRecord(tx, 'skips', patch),
    );
  });
}
