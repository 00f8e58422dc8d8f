import {
  type Day,
  dayFromNumber,
  dayNumber,
  daysBetween,
} from '../calendar/days';
import { sumOf } from '../money/amounts';
import type { Allocation, Entry } from '../records';

/** The unpaid amount for each day (a `dayNumber`), earliest first. Parallel arrays parse faster than pairs. */
export interface Dues {
  days: readonly number[];
  amountsMinor: readonly number[];
}

export const NO_DUES: Dues = { days: [], amountsMinor: [] };

/** Where a party stands. */
export interface Standing {
  balanceMinor: number;
  /** By due date, without disputed bills. */
  dues: Dues;
  /** What is left of its disputed bills. */
  disputedMinor?: number;
  /** While it owes: the later of its last payment and its oldest open bill. */
  unpaidSince?: Day;
}

export const FOLLOW_UPS = ['late', 'dueToday', 'quiet'] as const;
export type FollowUp = (typeof FOLLOW_UPS)[number];

const QUIET_DAYS = 30;

/**
 * Unallocated payments cover bills oldest first. So a bill is open by as much as the bills up to and
 * including it exceed all of those payments. All three amounts are net of allocations.
 */
export function uncoveredMinor(
  amountMinor: number,
  creditsThroughMinor: number,
  allPaymentsMinor: number,
): number {
  return Math.max(
    0,
    Math.min(amountMinor, creditsThroughMinor - allPaymentsMinor),
  );
}

/** Returns `dues` with the signed amounts of `changesByDay` added. */
export function addToDues(
  dues: Dues,
  changesByDay: ReadonlyMap<Day, number>,
): Dues {
  const days = [...dues.days];
  const amountsMinor = [...dues.amountsMinor];
  changesByDay.forEach((changeMinor, dueDate) => {
    const dueDay = dayNumber(dueDate);
    let index = days.lastIndexOf(dueDay);
    if (index < 0) {
      index = days.length;
      while ((days[index - 1] ?? -Infinity) > dueDay) index--;
      days.splice(index, 0, dueDay);
      amountsMinor.splice(index, 0, 0);
    }
    amountsMinor[index] = (amountsMinor[index] ?? 0) + changeMinor;
    if (amountsMinor[index] === 0) {
      days.splice(index, 1);
      amountsMinor.splice(index, 1);
    }
  });
  return { days, amountsMinor };
}

export function nextDue({ dues }: Standing): Day | undefined {
  const firstDay = dues.days[0];
  return firstDay === undefined ? undefined : dayFromNumber(firstDay);
}

/** 0 up to and including the due date. */
export function daysLate(dueDate: Day | undefined, today: Day): number {
  return dueDate && today > dueDate ? daysBetween(dueDate, today) : 0;
}

/** Returns how late an open bill is. One that is disputed or has no due date is never late. */
export function getBillDaysLate(
  { dueDate, disputed }: Pick<Entry, 'dueDate' | 'disputed'>,
  today: Day,
): number {
  return disputed ? 0 : daysLate(dueDate, today);
}

export function overdueMinor({ dues }: Standing, today: Day): number {
  const todayNumber = dayNumber(today);
  let totalMinor = 0;
  for (let index = 0; (dues.days[index] ?? Infinity) < todayNumber; index++)
    totalMinor += dues.amountsMinor[index] ?? 0;
  return totalMinor;
}

/** Why a party needs attention today, and for how much. */
export function followUp(
  party: Standing,
  today: Day,
): { why: FollowUp; amountMinor: number } | undefined {
  if (party.balanceMinor <= 0) return undefined;
  const lateMinor = overdueMinor(party, today);
  if (lateMinor > 0) return { why: 'late', amountMinor: lateMinor };
  if (party.dues.days[0] === dayNumber(today))
    return { why: 'dueToday', amountMinor: party.dues.amountsMinor[0] ?? 0 };
  const amountMinor =
    party.balanceMinor -
    sumOf(party.dues.amountsMinor, Number) -
    (party.disputedMinor ?? 0);
  const quiet =
    party.unpaidSince && daysBetween(party.unpaidSince, today) >= QUIET_DAYS;
  return quiet && amountMinor > 0 ? { why: 'quiet', amountMinor } : undefined;
}

/** Returns the amount and the allocations of a payment that clears exactly `bills`. */
export function createPaymentForBills(
  bills: readonly { entry: Pick<Entry, 'id'>; leftMinor: number }[],
): { amountMinor: number; allocations: Allocation[] } {
  return {
    amountMinor: sumOf(bills, bill => bill.leftMinor),
    allocations: bills.map(({ entry, leftMinor }) => ({
      billId: entry.id,
      amountMinor: leftMinor,
    })),
  };
}
