import type { Period } from '../../domain/calendar/days';
import type { Repeat } from '../../domain/records';
import { newId } from '../../domain/records/ids';
import { refuse } from '../../domain/records/refusal';
import { getOccurrenceId } from '../../domain/repeats/occurrences';
import {
  createOccurrenceEntry,
  MAX_ROUND_ENTRIES,
  movesMoney,
  type RoundChoice,
} from '../../domain/repeats/round';
import type { Transaction } from '../transaction';
import { findInclusionQuestions, type InclusionQuestion } from './inclusion';
import { listWaitingRepeats } from './repeats';

export interface PlannedEntry {
  id: string;
  repeat: Repeat;
  choice: RoundChoice;
}

interface PlannedSkip extends Period {
  id: string;
  repeatId: string;
}

export interface RoundPlan {
  entries: PlannedEntry[];
  skips: PlannedSkip[];
  /** The id of every waiting occurrence, chosen or not. */
  waitingIds: Set<string>;
}

export interface RoundQuestion extends InclusionQuestion {
  /** Each entry's part of `effectMinor`. */
  parts: { entryId: string; effectMinor: number }[];
}

/** Leaves out the choices that no longer wait, or cannot be recorded. Successive skipped days of a repeat become one skip. */
export async function planRound(
  tx: Transaction,
  choices: readonly RoundChoice[],
): Promise<RoundPlan> {
  const choicesById = new Map(
    choices.map(choice => [getOccurrenceId(choice), choice]),
  );
  const waitingRepeats = await listWaitingRepeats(tx, tx.today);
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
  if (plan.entries.length > MAX_ROUND_ENTRIES)
    refuse('record', 'roundTooLarge');
  return plan;
}

/** Equal for the questions about one stated balance. */
export function getQuestionKey({
  figure,
  ownerId,
  date,
}: InclusionQuestion): string {
  return `${figure}/${ownerId}/${date}`;
}

/** Returns one question for each opening balance or drawer difference that may already include some of the planned entries. */
export async function findRoundQuestions(
  tx: Transaction,
  { entries }: RoundPlan,
): Promise<RoundQuestion[]> {
  const { today } = tx;
  // Under its own id, an undone entry would count as an edit that changes nothing.
  const unusedId = newId();
  const questionsByEntry = await Promise.all(
    entries
      .filter(({ repeat, choice }) => choice.day < today || movesMoney(repeat))
      .map(async ({ id, repeat, choice }) => {
        const input = createOccurrenceEntry(repeat, choice);
        const questions = await findInclusionQuestions(tx, {
          ...input,
          id: unusedId,
        });
        return questions.map(question => ({
          question,
          entryId: id,
        }));
      }),
  );
  const questionsByKey = new Map<string, RoundQuestion>();
  for (const { question, entryId } of questionsByEntry.flat()) {
    const key = getQuestionKey(question);
    const total = questionsByKey.get(key) ?? {
      ...question,
      effectMinor: 0,
      parts: [],
    };
    total.effectMinor += question.effectMinor;
    total.parts.push({ entryId, effectMinor: question.effectMinor });
    questionsByKey.set(key, total);
  }
  return [...questionsByKey.values()];
}
