import type { TFunction } from 'i18next';
import type { Day } from '../domain/calendar/days';
import type { Entry } from '../domain/records';
import { dayName } from './dayWords';

type NamedBill = Pick<Entry, 'billNumber' | 'date' | 'reason'>;

/** Returns `Bill 1102` or `Ref 447102`, or undefined for an entry that has neither. */
export function formatEntryNumber(
  t: TFunction,
  { billNumber, reference }: Pick<Entry, 'billNumber' | 'reference'>,
): string | undefined {
  if (billNumber) return t('bills.numbered', { number: billNumber });
  return reference && t('bills.referenced', { number: reference });
}

/**
 * Returns `for bill 1102`, `for bills 1102, 1107`, `for the bill of 22 Dec` or, where they cannot all be named
 * by at most `maxNamed` numbers, `for 3 bills`. Undefined if there are none.
 */
export function formatAllocatedBills(
  t: TFunction,
  bills: readonly NamedBill[],
  { today, maxNamed = Infinity }: { today?: Day; maxNamed?: number } = {},
): string | undefined {
  const [first] = bills;
  const count = bills.length;
  if (!first) return undefined;
  const numbers = bills.flatMap(({ billNumber }) => billNumber ?? []);
  if (numbers.length === count && count <= maxNamed)
    return t('bills.forNumbers', { count, numbers: numbers.join(', ') });
  if (count > 1) return t('bills.forSeveral', { billCount: count });
  return first.reason === 'opening'
    ? t('bills.forOpening')
    : t('bills.forDay', { day: dayName(t, first.date, today) });
}
