import type { TFunction } from 'i18next';
import type { Detail } from '../../components/DetailRow';
import type { Catalog } from '../../database';
import type { Day } from '../../domain/calendar/days';
import { getBillDaysLate } from '../../domain/ledger/bills';
import { moneyDirection } from '../../domain/ledger/postings';
import type { Entry } from '../../domain/records';
import { formatEntryNumber } from '../../i18n/billWords';
import { nameIn, reasonName } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';
import { formatMoney } from '../../i18n/money';

type Fact = readonly [label: string, value: string | false | 0 | undefined];

export function omitEmptyFacts(facts: readonly Fact[]): Detail[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** Names a bill or a payment in a list of them: `Bill 1102`, `Tea leaves`, `Payment · Ref 447102`. */
export function getEntryTitle(t: TFunction, entry: Entry): string {
  const number = formatEntryNumber(t, entry);
  const reason = reasonName(t, entry);
  if (entry.kind === 'credit') return number || entry.note || reason;
  return number ? `${reason} · ${number}` : reason;
}

/** For an open bill: `disputed`, `7 days late` or `due 16 Jan`. */
export function getBillStatus(
  t: TFunction,
  bill: Entry,
  today: Day,
): string | undefined {
  if (bill.disputed) return t('entry.billStatus.disputed');
  const count = getBillDaysLate(bill, today);
  if (count > 0) return t('dues.daysLate', { count });
  return (
    bill.dueDate &&
    t('entry.billStatus.due', { day: dayName(t, bill.dueDate, today) })
  );
}

/** An entry's number, accounts, category and second half. */
export function getPostingFacts(
  t: TFunction,
  entry: Entry,
  { accounts, categories }: Catalog,
): Fact[] {
  const { paidNowMinor, discountMinor, currency } = entry;
  const account = nameIn(t, accounts, entry.accountId);
  return [
    [t('entry.billNumber.label'), entry.billNumber],
    [t('entry.reference.label'), entry.reference],
    [
      t(entry.toAccountId ? 'entry.fromAccount' : 'entry.accountId'),
      !paidNowMinor && moneyDirection(entry) !== 0 && account,
    ],
    [t('entry.toAccountId'), nameIn(t, accounts, entry.toAccountId)],
    [t('entry.categoryId'), nameIn(t, categories, entry.categoryId)],
    [
      t('entry.paidNowBy', { account }),
      paidNowMinor && formatMoney(paidNowMinor, currency),
    ],
    [
      t('entry.discount'),
      discountMinor && formatMoney(discountMinor, currency),
    ],
  ];
}

/** An entry's fields in words, apart from its amount and party. Empty ones are left out. */
export function entryFacts(
  t: TFunction,
  entry: Entry,
  catalog: Catalog,
): Detail[] {
  return omitEmptyFacts([
    [t('entry.reason'), entry.reason && reasonName(t, entry)],
    [t('entry.date'), dayName(t, entry.date)],
    [t('entry.dueDate'), entry.dueDate && dayName(t, entry.dueDate)],
    ...getPostingFacts(t, entry, catalog),
    [
      t('entry.bills.name'),
      entry.allocations &&
        t('entry.bills.chosenCount', { number: entry.allocations.length }),
    ],
    [t('entry.disputed'), entry.disputed && t('entry.yes')],
    [t('entry.note'), entry.note],
  ]);
}
