import { cacheByList } from '../../utils/cacheByList';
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

interface OverdueScope {
  type: PartyType;
  today: Day;
}

type OverdueSummariser = (parties: readonly PartySummary[]) => FollowUpSummary;

/** Returns `summary` with what `parties` have overdue added or, with `sign` −1, subtracted. */
function addOverdue(
  summary: FollowUpSummary,
  parties: readonly PartySummary[],
  { type, today }: OverdueScope,
  sign: 1 | -1,
): FollowUpSummary {
  let { partyCount, lateMinor } = summary;
  for (const party of parties) {
    const partyLateMinor =
      party.type === type && party.balanceMinor > 0
        ? overdueMinor(party, today)
        : 0;
    if (partyLateMinor === 0) continue;
    partyCount += sign;
    lateMinor += sign * partyLateMinor;
  }
  return { partyCount, lateMinor };
}

function createOverdueSummariser(scope: OverdueScope): OverdueSummariser {
  return cacheByList(
    parties => addOverdue({ partyCount: 0, lateMinor: 0 }, parties, scope, 1),
    (previous, { removed, added }) =>
      addOverdue(addOverdue(previous, removed, scope, -1), added, scope, 1),
  );
}

const summarisersByType = new Map<
  PartyType,
  { today: Day; summarise: OverdueSummariser }
>();

/** Returns how many parties of `type` are overdue, and by how much. After a save it sums only the parties that changed. */
export function summariseOverdue(
  parties: readonly PartySummary[],
  type: PartyType,
  today: Day,
): FollowUpSummary {
  let cached = summarisersByType.get(type);
  if (cached?.today !== today) {
    cached = { today, summarise: createOverdueSummariser({ type, today }) };
    summarisersByType.set(type, cached);
  }
  return cached.summarise(parties);
}

export function summariseFollowUps(
  parties: readonly PartySummary[],
  type: PartyType,
  today: Day,
): FollowUpSummary {
  const overdue = summariseOverdue(parties, type, today);
  return overdue.lateMinor > 0
    ? overdue
    : { partyCount: followUpsAmong(parties, type, today).length, lateMinor: 0 };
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
