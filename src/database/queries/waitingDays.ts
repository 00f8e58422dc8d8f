import type { Day } from '../../domain/calendar/days';
import { getOccurrenceId } from '../../domain/repeats/occurrences';
import {
  getOccurrenceMinor,
  type RoundChoice,
} from '../../domain/repeats/round';
import type { Transaction } from '../transaction';
import { listWaitingRepeats, roundAdjustments } from './repeats';

export interface WaitingSummary {
  todayCount: number;
  /** The days before today on which something waits, in order. */
  missedDays: Day[];
}

/** A day's round as it would be recorded now. */
export interface WaitingDay {
  day: Day;
  choices: RoundChoice[];
  entryCount: number;
  totalMinor: number;
  /** The repeats that cannot be recorded until they are fixed. They are among `choices`, since they can be skipped. */
  problemCount: number;
}

export async function getWaitingSummary(
  tx: Transaction,
  today: Day,
): Promise<WaitingSummary> {
  let todayCount = 0;
  const missedDays = new Set<Day>();
  for (const { days } of await listWaitingRepeats(tx, today))
    for (const day of days) {
      if (day === today) todayCount++;
      else missedDays.add(day);
    }
  return { todayCount, missedDays: [...missedDays].sort() };
}

/** Returns each day up to `through` on which something waits, in order, with the owner's adjustments applied. */
export async function listWaitingDays(
  tx: Transaction,
  through: Day,
): Promise<WaitingDay[]> {
  const [waitingRepeats, adjustments] = await Promise.all([
    listWaitingRepeats(tx, through),
    roundAdjustments.get(tx),
  ]);
  const waitingByDay = new Map<Day, WaitingDay>();
  for (const { repeat, problem, days } of waitingRepeats)
    for (const day of days) {
      const waiting = waitingByDay.get(day) ?? {
        day,
        choices: [],
        entryCount: 0,
        totalMinor: 0,
        problemCount: 0,
      };
      waitingByDay.set(day, waiting);
      const occurrence = { repeatId: repeat.id, day };
      const adjustment = adjustments?.[getOccurrenceId(occurrence)];
      waiting.choices.push({ ...occurrence, ...adjustment });
      if (adjustment?.isSkipped) continue;
      if (problem) {
        waiting.problemCount++;
      } else {
        waiting.entryCount++;
        waiting.totalMinor += getOccurrenceMinor(repeat, adjustment);
      }
    }
  return [...waitingByDay.values()].sort((a, b) => (a.day < b.day ? -1 : 1));
}
