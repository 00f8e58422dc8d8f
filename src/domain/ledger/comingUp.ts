import {
  addDays,
  type Day,
  dayFromNumber,
  dayNumber,
  type Period,
} from '../calendar/days';
import type { PartyType } from '../records';
import { overdueMinor } from './bills';
import type { PartySummary } from './partyList';

const WEEK_DAYS = 7;

export interface PartyDue {
  party: PartySummary;
  day: Day;
  amountMinor: number;
}

/** What the parties of one type owe by some day. */
export interface DueSummary {
  partyCount: number;
  amountMinor: number;
  /** The party with the largest amount. */
  topName?: string;
}

/** Today and the six days after it. */
export function getComingWeek(today: Day): Period {
  return { from: today, to: addDays(today, WEEK_DAYS - 1) };
}

/** Returns what is left of the bills that fall due in `period`, by party and day, in no order. */
export function listPartyDues(
  parties: readonly PartySummary[],
  period: Period,
): PartyDue[] {
  const firstDay = dayNumber(period.from);
  const lastDay = dayNumber(period.to);
  const dues: PartyDue[] = [];
  for (const party of parties)
    party.dues.days.forEach((dueDay, index) => {
      if (dueDay < firstDay || dueDay > lastDay) return;
      const amountMinor = party.dues.amountsMinor[index] ?? 0;
      dues.push({ party, day: dayFromNumber(dueDay), amountMinor });
    });
  return dues;
}

/** Adds up the bills that are due on or before `day`. */
export function summariseDues(
  parties: readonly PartySummary[],
  type: PartyType,
  day: Day,
): DueSummary {
  const nextDay = addDays(day, 1);
  const summary: DueSummary = { partyCount: 0, amountMinor: 0 };
  let topMinor = 0;
  for (const party of parties) {
    const dueMinor = party.type === type ? overdueMinor(party, nextDay) : 0;
    if (dueMinor === 0) continue;
    summary.partyCount++;
    summary.amountMinor += dueMinor;
    if (dueMinor > topMinor) {
      topMinor = dueMinor;
      summary.topName = party.name;
    }
  }
  return summary;
}

/** Returns the earliest of the open bills' due dates and of `repeatDays`. */
export function findFirstDueDay(
  parties: readonly PartySummary[],
  repeatDays: readonly Day[],
): Day | undefined {
  let firstDay = Infinity;
  for (const { dues } of parties)
    firstDay = Math.min(firstDay, dues.days[0] ?? Infinity);
  for (const day of repeatDays) firstDay = Math.min(firstDay, dayNumber(day));
  return firstDay === Infinity ? undefined : dayFromNumber(firstDay);
}
