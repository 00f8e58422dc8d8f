import type { Day, Month } from '../calendar/days';
import { type LedgerAmounts, partyEffectMinor } from '../ledger/postings';
import { sumOf } from '../money/amounts';
import type { Entry, Reason } from '../records';

export type BillItemKind =
  Exclude<Reason, 'count' | 'owner'> | 'credit' | 'payment';

/** One amount in a bill's list of entries. It is negative if it lowers the balance. */
export interface BillItem {
  kind: BillItemKind;
  date: Day;
  amountMinor: number;
  /** Absent for an entry's second half: its Paid now or its discount. */
  entry?: Entry;
}

const BALANCE_ROWS = [
  'previous',
  'previousAdvance',
  'closing',
  'closingAdvance',
] as const;

export interface BillRow {
  kind:
    | (typeof BALANCE_ROWS)[number]
    | 'opening'
    | 'purchases'
    | 'loans'
    | 'paid'
    | 'adjusted'
    | 'addedSince'
    | 'paidSince'
    | 'adjustedSince';
  amountMinor: number;
}

export interface BillFigures {
  month: Month;
  /** The month's last day, or today while the month runs. */
  closingDay: Day;
  items: BillItem[];
  /** They lead from the previous balance to today's. */
  rows: BillRow[];
}

/** False for a row that is a change of the balance. */
export function isBalanceRow({ kind }: BillRow): boolean {
  return BALANCE_ROWS.some(balanceKind => balanceKind === kind);
}

/** Splits a customer's `entry`, which counts from `date`, into its halves. */
export function toBillItems(entry: Entry, date: Day): BillItem[] {
  const { kind, reason, amountMinor, paidNowMinor, discountMinor } = entry;
  const items: BillItem[] = [
    {
      kind: (reason ?? kind) as BillItemKind,
      date,
      amountMinor: partyEffectMinor({ kind, amountMinor }),
      entry,
    },
  ];
  if (paidNowMinor)
    items.push({ kind: 'payment', date, amountMinor: -paidNowMinor });
  if (discountMinor)
    items.push({ kind: 'discount', date, amountMinor: -discountMinor });
  return items;
}

export function countPurchases(items: readonly BillItem[]): number {
  return items.filter(({ kind }) => kind === 'credit').length;
}

const omitZeroRows = (rows: BillRow[]): BillRow[] =>
  rows.filter(({ amountMinor }) => amountMinor !== 0);

/** Sums a month's `items`. The balance at the month's end has a row only if something happened `since`. */
export function getBillRows(
  previousMinor: number,
  items: readonly BillItem[],
  since: LedgerAmounts,
): BillRow[] {
  const sumItems = (...kinds: BillItemKind[]): number =>
    sumOf(items, item => (kinds.includes(item.kind) ? item.amountMinor : 0));
  const closingMinor = previousMinor + sumOf(items, item => item.amountMinor);
  const monthRows: BillRow[] = [
    {
      kind: previousMinor < 0 ? 'previousAdvance' : 'previous',
      amountMinor: previousMinor,
    },
    ...omitZeroRows([
      { kind: 'opening', amountMinor: sumItems('opening') },
      { kind: 'purchases', amountMinor: sumItems('credit') },
      { kind: 'loans', amountMinor: sumItems('loan', 'refund') },
      { kind: 'paid', amountMinor: sumItems('payment') },
      {
        kind: 'adjusted',
        amountMinor: sumItems('discount', 'return', 'write_off'),
      },
    ]),
  ];
  const laterRows = omitZeroRows([
    { kind: 'opening', amountMinor: since.openingAddedMinor },
    { kind: 'addedSince', amountMinor: since.creditMinor },
    { kind: 'paidSince', amountMinor: -since.paidMinor },
    { kind: 'adjustedSince', amountMinor: -since.adjustedMinor },
  ]);
  if (laterRows.length === 0) return monthRows;
  return [
    ...monthRows,
    {
      kind: closingMinor < 0 ? 'closingAdvance' : 'closing',
      amountMinor: closingMinor,
    },
    ...laterRows,
  ];
}
