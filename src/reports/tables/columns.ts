import type { TFunction } from 'i18next';
import type { Column, Figure } from '../table';

const HOLDS = {
  date: 'day',
  dueDate: 'day',
  details: 'name',
  phone: 'name',
  account: 'name',
  category: 'name',
  name: 'note',
  note: 'note',
  previous: 'money',
  opening: 'money',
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
} as const;

export type ColumnKey = keyof typeof HOLDS;

/** What a credit, a payment and a debt are called on each side of the counter. */
export const PARTY_COLUMNS = {
  customer: { credit: 'gave', payment: 'got', owed: 'toReceive' },
  supplier: { credit: 'purchase', payment: 'paid', owed: 'toPay' },
} as const;

export function columnsOf(
  t: TFunction,
  keys: readonly ColumnKey[],
): Column<ColumnKey>[] {
  return keys.map(key => ({
    key,
    title: t(`reports.columns.${key}`),
    holds: HOLDS[key],
    csvOnly: key === 'previous',
  }));
}

/** Totals that go by their columns' names, in the order given. */
export function figuresOf(
  t: TFunction,
  amounts: Partial<Record<ColumnKey, number>>,
): Figure[] {
  return Object.entries(amounts).map(([key, amountMinor]) => ({
    label: t(`reports.columns.${key as ColumnKey}`),
    amountMinor,
  }));
}
