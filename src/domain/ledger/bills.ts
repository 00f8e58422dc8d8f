import {
  type Day,
  dayFromNumber,
  dayNumber,
  daysBetween,
} from '../calendar/days';

/** The unpaid amount for each due date (a `dayNumber`), earliest first. Parallel arrays parse faster than pairs. */
export interface Dues {
  days: readonly number[];
  amountsMinor: readonly number[];
}

/** Where a party stands. */
export interface Standing {
  balanceMinor: number;
  dues: Dues;
  /** While it owes: the later of its last payment and its oldest open bill. */
  unpaidSince?: Day;
}

export const AGEING_BANDS = [
  'notDue',
  'upTo30',
  'upTo60',
  'upTo90',
  'over90',
  'noDueDate',
] as const;
export type AgeingBand = (typeof AGEING_BANDS)[number];
export type Ageing = Record<AgeingBand, number>;

export const FOLLOW_UPS = ['late', 'dueToday', 'quiet'] as const;
export type FollowUp = (typeof FOLLOW_UPS)[number];

export const QUIET_DAYS = 30;

/**
 * Payments cover credits oldest first. So a credit is open by as much as the credits
 * up to and including it exceed all that was ever paid.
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

/** Returns `dues` with the signed amounts of `changesByDueDate` added. */
export function addToDues(
  dues: Dues,
  changesByDueDate: ReadonlyMap<Day, number>,
): Dues {
  const days = [...dues.days];
  const amountsMinor = [...dues.amountsMinor];
  changesByDueDate.forEach((changeMinor, dueDate) => {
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

export function overdueMinor({ dues }: Standing, today: Day): number {
  const todayNumber = dayNumber(today);
  let totalMinor = 0;
  for (let index = 0; (dues.days[index] ?? Infinity) < todayNumber; index++)
    totalMinor += dues.amountsMinor[index] ?? 0;
  return totalMinor;
}

function bandOf(days: number): AgeingBand {
  if (days <= 0) return 'notDue';
  if (days <= 30) return 'upTo30';
  if (days <= 60) return 'upTo60';
  return days <= 90 ? 'upTo90' : 'over90';
}

export function isLateBand(band: AgeingBand): boolean {
  return band !== 'notDue' && band !== 'noDueDate';
}

/** The bands add up to what the parties owe. */
export function ageing(parties: readonly Standing[], today: Day): Ageing {
  const bands: Ageing = {
    notDue: 0,
    upTo30: 0,
    upTo60: 0,
    upTo90: 0,
    over90: 0,
    noDueDate: 0,
  };
  const todayNumber = dayNumber(today);
  for (const { balanceMinor, dues } of parties) {
    bands.noDueDate += Math.max(0, balanceMinor);
    dues.days.forEach((dueDay, index) => {
      const leftMinor = dues.amountsMinor[index] ?? 0;
      bands[bandOf(todayNumber - dueDay)] += leftMinor;
      bands.noDueDate -= leftMinor;
    });
  }
  return bands;
}

/** The band to look at first: the latest that holds anything, or else any that does. */
export function worstBand(bands: Ageing): AgeingBand | undefined {
  const held = AGEING_BANDS.filter(band => bands[band] > 0);
  return held.filter(isLateBand).at(-1) ?? held[0];
}

/** The parties behind one band's figure, largest first. */
export function partiesInBand<Party extends Standing>(
  parties: readonly Party[],
  band: AgeingBand,
  today: Day,
): { party: Party; amountMinor: number }[] {
  return parties
    .map(party => ({ party, amountMinor: ageing([party], today)[band] }))
    .filter(({ amountMinor }) => amountMinor > 0)
    .sort((a, b) => b.amountMinor - a.amountMinor);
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
  const amountMinor = ageing([party], today).noDueDate;
  const quiet =
    party.unpaidSince && daysBetween(party.unpaidSince, today) >= QUIET_DAYS;
  return quiet && amountMinor > 0 ? { why: 'quiet', amountMinor } : undefined;
}
