import { FOLLOW_UPS, type FollowUp, followUp } from './bills';
import type { Day } from './days';
import { sumOf } from './money';
import type { PartySummary } from './partyList';
import type { PartyType } from './records';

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

/** The late, then those due today, then the quiet, each with the largest amount first. */
export function byUrgency(lines: readonly FollowUpLine[]): FollowUpLine[] {
  return FOLLOW_UPS.flatMap(why =>
    lines
      .filter(line => line.why === why)
      .sort((a, b) => b.amountMinor - a.amountMinor),
  );
}

export function totalOf(
  lines: readonly FollowUpLine[],
  why?: FollowUp,
): { count: number; amountMinor: number } {
  const counted = lines.filter(line => !why || line.why === why);
  return {
    count: counted.length,
    amountMinor: sumOf(counted, line => line.amountMinor),
  };
}
