import type { TFunction } from 'i18next';
import { sumOf } from '../../domain/money/amounts';
import type { Column, Figure, Row } from '../table';

const HOLDS = {
  date: 'day',
  dueDate: 'day',
  details: 'name',
  entryType: 'name',
  partyType: 'name',
  phone: 'name',
  account: 'name',
  category: 'name',
  name: 'note',
  note: 'note',
  billNumber: 'name',
  reference: 'name',
  previous: 'money',
  opening: 'money',
  openingAdded: 'money',
  adjusted: 'money',
  gave: 'money',
  got: 'money',
  purchase: 'money',
  paid: 'money',
  in: 'money',
  out: 'money',
  amount: 'money',
  creditSale: 'money',
  other: 'money',
  balance: 'money',
  toReceive: 'money',
  toPay: 'money',
  advance: 'money',
  closing: 'money',
  unpaid: 'money',
  ageDays: 'count',
} as const;

export type ColumnKey = keyof typeof HOLDS;

/** Titles that replace the usual ones. */
export type ColumnTitles = Partial<Record<ColumnKey, string>>;

/** What a credit, a payment and a debt are called on each side of the counter. */
export const PARTY_COLUMNS = {
  customer: { credit: 'gave', payment: 'got', owed: 'toReceive' },
  supplier: { credit: 'purchase', payment: 'paid', owed: 'toPay' },
} as const;

const OPTIONAL_KEYS: readonly ColumnKey[] = [
  'billNumber',
  'reference',
  'openingAdded',
  'adjusted',
];

/** Leaves out each optional column that none of `rows` fills, unless it is in `requiredKeys`. */
export function columnsOf(
  t: TFunction,
  keys: readonly ColumnKey[],
  rows: readonly Row<ColumnKey>[] = [],
  csvOnlyKeys: readonly ColumnKey[] = ['previous'],
  requiredKeys: readonly ColumnKey[] = [],
): Column<ColumnKey>[] {
  return keys
    .map(key => ({
      key,
      title: t(`reports.columns.${key}`),
      holds: HOLDS[key],
      csvOnly: csvOnlyKeys.includes(key),
      isOptional: OPTIONAL_KEYS.includes(key) && !requiredKeys.includes(key),
    }))
    .filter(({ key, isOptional }) => !isOptional || rows.some(row => row[key]));
}

/** Totals that go by their columns' names, in the order given. An optional one that is 0 is left out. */
export function figuresOf(
  t: TFunction,
  amounts: Partial<Record<ColumnKey, number>>,
  titles: ColumnTitles = {},
): Figure[] {
  return Object.entries(amounts)
    .filter(
      ([key, amountMinor]) =>
        amountMinor !== 0 || !OPTIONAL_KEYS.includes(key as ColumnKey),
    )
    .map(([key, amountMinor]) => ({
      label:
        titles[key as ColumnKey] ?? t(`reports.columns.${key as ColumnKey}`),
      amountMinor,
    }));
}

export function sumColumn(
  rows: readonly Row<ColumnKey>[],
  key: ColumnKey,
): number {
  return sumOf(rows, row => Number(row[key] ?? 0));
}
