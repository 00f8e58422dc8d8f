import {
  addMonths,
  type Day,
  daysBetween,
  type Month,
  monthOf,
} from '../calendar/days';

/** `opened` means that the bill was handed to another app, which does not say whether it was sent. */
export type BillOutcome = 'opened' | 'skipped';

/** How far one month's bills have got. */
export interface BillRun {
  month: Month;
  payByDay?: Day;
  outcomes: Partial<Record<string, BillOutcome>>;
}

export interface LastBillRun {
  month: Month;
  changedOn: Day;
}

export interface BillProgress {
  openedCount: number;
  skippedCount: number;
  waitingCount: number;
  nextPartyId?: string;
}

/** From this day of a month on, bills are for that month. Before it, they are for the one before. */
const MONTH_END_DAY = 26;
const RESUME_DAYS = 7;

/**
 * Returns the month of a run that was in use recently, or else the month that has just ended or is ending.
 * A book whose `firstEntryMonth` is this month has no earlier one to bill.
 */
export function getBillingMonth(
  today: Day,
  lastRun?: LastBillRun,
  firstEntryMonth?: Month,
): Month {
  if (
    lastRun &&
    lastRun.changedOn <= today &&
    daysBetween(lastRun.changedOn, today) <= RESUME_DAYS
  )
    return lastRun.month;
  if (firstEntryMonth === monthOf(today)) return firstEntryMonth;
  const isMonthEnd = Number(today.slice(8)) >= MONTH_END_DAY;
  return addMonths(monthOf(today), isMonthEnd ? 0 : -1);
}

export function getBillProgress(
  debtors: readonly { id: string }[],
  { outcomes }: BillRun,
): BillProgress {
  const listWith = (outcome: BillOutcome | undefined) =>
    debtors.filter(({ id }) => outcomes[id] === outcome);
  const waiting = listWith(undefined);
  return {
    openedCount: listWith('opened').length,
    skippedCount: listWith('skipped').length,
    waitingCount: waiting.length,
    nextPartyId: waiting[0]?.id,
  };
}

export function omitSkipped({ outcomes }: BillRun): BillRun['outcomes'] {
  return Object.fromEntries(
    Object.entries(outcomes).filter(([, outcome]) => outcome !== 'skipped'),
  );
}
