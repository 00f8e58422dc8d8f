import type { Day } from '../../domain/calendar/days';
import type { PartyType } from '../../domain/records';
import type { Action } from '../cells/actions';
import type { Reading } from '../reading';
import type { Row } from '../rows/row';

/** One change to a party's or an account's balance. A row may hold several. */
export interface Movement {
  row: Row;
  date: Day;
  /** Absent for a cashbook entry. */
  party?: { name: string; type?: PartyType };
  /** For a party, positive is owed to the shop. For an account, positive is money in. */
  signedMinor: number;
  action?: Action;
  /** The part of a bill that was paid with it. */
  paidMinor?: number;
  /** Set where the figure states a balance: `opening` before the file's entries, or `current` as of the export. */
  states?: 'opening' | 'current';
  /** The account's name in the file. Empty is the main cash account. */
  account: string;
  toAccount?: string;
}

/** A transfer's account cell names both accounts: `Cash → Bank`. */
export function splitAccounts(
  row: Row,
): Pick<Movement, 'account' | 'toAccount'> {
  const [account = '', toAccount] = row.account.split(/ ?(?:→|->) ?/);
  return { account, toAccount };
}

/** Returns `signedMinor` less what was paid with it. */
export function getUnpaidMinor({
  signedMinor,
  paidMinor = 0,
}: Movement): number {
  return signedMinor - Math.sign(signedMinor) * paidMinor;
}

/**
 * Returns a function that gives a typed row's amount without the sign that its type always has in this file.
 * So `Expense −50` is 50 where expenses are negative, and a reversal where they are positive.
 */
export function createAmountReader(rows: readonly Row[]): (row: Row) => number {
  const positiveLeads = new Map<unknown, number>();
  const getKey = (row: Row): unknown => row.side ?? row.action;
  for (const row of rows)
    positiveLeads.set(
      getKey(row),
      (positiveLeads.get(getKey(row)) ?? 0) +
        Math.sign(row.amounts.amount ?? 0),
    );
  return row =>
    (row.amounts.amount ?? 0) *
    ((positiveLeads.get(getKey(row)) ?? 0) < 0 ? -1 : 1);
}

/** Asks what a type means. `asColumns` leaves the direction to the row's columns or sign. */
export function askType(
  { questions }: Reading,
  row: Row,
  options: readonly Action[],
  hasDirection: boolean,
): Action | undefined {
  const answer = questions.ask<Action | 'asColumns'>({
    kind: 'type',
    key: row.typeText.toLowerCase(),
    subject: row.typeText,
    options: hasDirection
      ? ['asColumns', ...options, 'skip']
      : [...options, 'skip'],
    suggested: hasDirection ? 'asColumns' : 'skip',
  });
  return answer === 'asColumns' ? undefined : answer;
}

/** The side that a row’s columns or its Dr/Cr mark give it, or 0. */
export function getColumnSide({ amounts, side, sidedRoles }: Row): number {
  return (
    Math.sign((amounts.debit ?? 0) - (amounts.credit ?? 0)) ||
    side ||
    (sidedRoles?.includes('amount') ? Math.sign(amounts.amount ?? 0) : 0)
  );
}
