import { addDays, type Day, type Period } from '../../domain/calendar/days';
import {
  type DueSummary,
  getComingWeek,
  listPartyDues,
  summariseDues,
} from '../../domain/ledger/comingUp';
import type { PartySummary } from '../../domain/ledger/partyList';
import { moneyDirection } from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import type { PartyType, Repeat } from '../../domain/records';
import { getOccurrenceMinor } from '../../domain/repeats/round';
import { listUnsettledDays } from '../derived/repeatDays';
import type { Transaction } from '../transaction';
import { listParties } from './parties';
import { listRunningRepeats } from './repeats';

/** A party's bills that fall due on one day, or a repeating expense. */
export type ComingUpLine = { day: Day; amountMinor: number } & (
  | { party: PartySummary; repeat?: undefined }
  | { party?: undefined; repeat: Repeat }
);

export interface ComingUp {
  /** By day, and then the largest first. */
  lines: ComingUpLine[];
  collectMinor: number;
  payMinor: number;
  /** What was due before today. It is in neither total. */
  late: Record<PartyType, DueSummary>;
}

export function isToCollect({ party }: ComingUpLine): boolean {
  return party?.type === 'customer';
}

async function listRepeatingExpenses(
  tx: Transaction,
  period: Period,
): Promise<ComingUpLine[]> {
  const linesByRepeat = await Promise.all(
    (await listRunningRepeats(tx, period.to))
      .filter(({ repeat }) => moneyDirection(repeat) < 0)
      .map(async ({ repeat }) => {
        const days = await listUnsettledDays(tx, repeat, period);
        const amountMinor = getOccurrenceMinor(repeat);
        return days.map(day => ({ repeat, day, amountMinor }));
      }),
  );
  return linesByRepeat.flat();
}

function compareLines(a: ComingUpLine, b: ComingUpLine): number {
  if (a.day === b.day) return b.amountMinor - a.amountMinor;
  return a.day < b.day ? -1 : 1;
}

export async function getComingUp(
  tx: Transaction,
  today: Day,
): Promise<ComingUp> {
  const week = getComingWeek(today);
  const [parties, expenses] = await Promise.all([
    listParties(tx),
    listRepeatingExpenses(tx, week),
  ]);
  const lines = expenses.concat(listPartyDues(parties, week));
  const yesterday = addDays(today, -1);
  return {
    lines: lines.sort(compareLines),
    collectMinor: sumOf(lines, line =>
      isToCollect(line) ? line.amountMinor : 0,
    ),
    payMinor: sumOf(lines, line => (isToCollect(line) ? 0 : line.amountMinor)),
    late: {
      customer: summariseDues(parties, 'customer', yesterday),
      supplier: summariseDues(parties, 'supplier', yesterday),
    },
  };
}
