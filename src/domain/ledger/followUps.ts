import { FOLLOW_UPS, type FollowUp, followUp, overdueMinor } from './bills';
import type { Day } from '../calendar/days';
import type { PartySummary } from './partyList';
import type { PartyType } from '../records';
import { totalOf } from '../cash/shares';

export interface FollowUpLine {
  party: PartySummary;
  why: FollowUp;
  amountMinor: number;
}

/** Who needs attention today, in no order. */
export function followUpsAmong(
  parties: readonly PartySummary[],
  type: PartyType,
  today: Day,
): FollowUpLine[] {
  const lines: FollowUpLine[] = [];
  for (const party of parties) {
    const found = party.type === type && followUp(party, today);
    if (found)
      lines.push({ party, why: found.why, amountMinor: found.amountMinor });
  }
  return lines;
}

export interface FollowUpSummary {
  /** The overdue parties or, if `lateMinor` is 0, all that need a follow-up. */
  partyCount: number;
  lateMinor: number;
}

export function summariseFollowUps(
  parties: readonly PartySummary[],
  type: PartyType,
  today: Day,
): FollowUpSummary {
  let partyCount = 0;
  let lateMinor = 0;
  for (const party of parties) {
    const partyLateMinor = party.type === type ? overdueMinor(party, today) : 0;
    if (partyLateMinor > 0) partyCount++;
    lateMinor += partyLateMinor;
  }
  if (lateMinor === 0) partyCount = followUpsAmong(parties, type, today).length;
  return { partyCount, lateMinor };
}

/** The late, then those due today, then the quiet, each with the largest amount first. */
export function byUrgency(lines: readonly FollowUpLine[]): FollowUpLine[] {
  return FOLLOW_UPS.flatMap(why =>
    lines
      .filter(line => line.why === why)
      .sort((a, b) => b.amountMinor - a.amountMinor),
  );
}

export function sumFollowUpsMinor(
  lines: readonly FollowUpLine[],
  why?: FollowUp,
): number {
  return totalOf(lines.filter(line => !why || line.why === why));
}
