import type { Day } from '../../domain/calendar/days';
import { getOccurrenceId } from '../../domain/repeats/occurrences';
import {
  type RoundSummary,
  summariseRound,
} from '../../domain/repeats/roundSummary';
import { groupBy } from '../../utils/groupBy';
import type { Transaction } from '../transaction';
import { listWaitingRepeats, roundAdjustments } from './repeats';

export interface WaitingSummary {
  todayCount: number;
  /** The days before today on which something waits, in order. */
  missedDays: Day[];
}

export interface WaitingDay extends RoundSummary {
  day: Day;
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
  const [waitingRepeats, adjustments = {}] = await Promise.all([
    listWaitingRepeats(tx, through),
    roundAdjustments.get(tx),
  ]);
  const items = waitingRepeats.flatMap(({ repeat, problem, days }) =>
    days.map(day => ({
      repeat,
      problem,
      day,
      occurrenceId: getOccurrenceId({ repeatId: repeat.id, day }),
    })),
  );
  return [...groupBy(items, ({ day }) => day)]
    .map(([day, dayItems]) => ({
      day,
      ...summariseRound(dayItems, adjustments),
    }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}
