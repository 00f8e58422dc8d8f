import type { Day, Period } from '../calendar/days';
import { sumOf } from '../money/amounts';
import type { Entry, Repeat } from '../records';
import {
  type Adjustments,
  getOccurrenceMinor,
  type RepeatProblem,
  type RoundChoice,
} from './round';

/** A repeat on one day. With neither `entry` nor `skip`, it is waiting. */
export interface RoundItem {
  repeat: Repeat;
  day: Day;
  occurrenceId: string;
  problem?: RepeatProblem;
  /** It may be in the bin. */
  entry?: Entry;
  skip?: Period;
}

/** What recording would do now. */
export interface RoundSummary {
  /** One for each waiting item. An item with a problem is not recorded, but can be skipped. */
  choices: RoundChoice[];
  entryCount: number;
  totalMinor: number;
  problemCount: number;
}

export function summariseRound(
  items: readonly RoundItem[],
  adjustments: Adjustments,
): RoundSummary {
  const summary: RoundSummary = {
    choices: [],
    entryCount: 0,
    totalMinor: 0,
    problemCount: 0,
  };
  for (const { repeat, day, occurrenceId, problem, entry, skip } of items) {
    if (entry || skip) continue;
    const adjustment = adjustments[occurrenceId];
    summary.choices.push({ repeatId: repeat.id, day, ...adjustment });
    if (adjustment?.isSkipped) continue;
    if (problem) {
      summary.problemCount++;
    } else {
      summary.entryCount++;
      summary.totalMinor += getOccurrenceMinor(repeat, adjustment);
    }
  }
  return summary;
}

export function combineRounds(rounds: readonly RoundSummary[]): RoundSummary {
  return {
    choices: rounds.flatMap(round => round.choices),
    entryCount: sumOf(rounds, round => round.entryCount),
    totalMinor: sumOf(rounds, round => round.totalMinor),
    problemCount: sumOf(rounds, round => round.problemCount),
  };
}

/** Adds up the entries of `items` that are in the book. */
export function summariseRecorded(
  items: readonly RoundItem[],
): Pick<RoundSummary, 'entryCount' | 'totalMinor'> {
  const entries = items.flatMap(({ entry }) =>
    entry && !entry.deleted ? [entry] : [],
  );
  return {
    entryCount: entries.length,
    totalMinor: sumOf(entries, entry => entry.amountMinor),
  };
}
