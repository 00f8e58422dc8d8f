import type { Day } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import type { Entry, EntryKind, PartyType, Reason } from '../../domain/records';
import { getLinkedMinor } from './postingRows';

/** The `sortDate` of opening balances, which sorts before every day. */
export const OPENING_SORT_DATE = '';

/** An entry as its party's ledger lists it. The first three cells are the ledger's order. */
export type LedgerRow = readonly [
  sortDate: Day,
  createdAt: number,
  id: string,
  kind: EntryKind,
  amountMinor: number,
  reason: Reason | null,
  accountId: string,
  partyType: PartyType | null,
  dueDate: Day | null,
  /** A credit's Paid now, or a payment's discount. */
  linkedMinor: number,
  /** How much of a bill allocations cover, or how much of a payment covers its chosen bills. */
  allocatedMinor: number,
  isDisputed: 0 | 1,
  openingDate: Day | null,
];

export const CELL = {
  sortDate: 0,
  createdAt: 1,
  id: 2,
  kind: 3,
  amountMinor: 4,
  reason: 5,
  accountId: 6,
  partyType: 7,
  dueDate: 8,
  linkedMinor: 9,
  allocatedMinor: 10,
  isDisputed: 11,
  openingDate: 12,
} as const;

/** The columns of `measureRow`. Unallocated credits less unallocated payments is the balance. */
export const SUM = {
  credits: 0,
  paid: 1,
  adjusted: 2,
  paymentCount: 3,
  rowCount: 4,
  unallocatedCredits: 5,
  unallocatedPayments: 6,
} as const;

/** Returns the row of `entry` with nothing allocated. */
export function toLedgerRow(entry: Entry): LedgerRow {
  const isOpening = entry.reason === 'opening';
  return [
    isOpening ? OPENING_SORT_DATE : entry.date,
    entry.createdAt,
    entry.id,
    entry.kind,
    entry.amountMinor,
    entry.reason ?? null,
    entry.accountId,
    entry.partyType ?? null,
    entry.dueDate ?? null,
    getLinkedMinor(entry),
    0,
    entry.disputed ? 1 : 0,
    isOpening ? entry.date : null,
  ];
}

export function replaceCell<Cell extends number>(
  row: LedgerRow,
  cell: Cell,
  value: LedgerRow[Cell],
): LedgerRow {
  const copy: [...LedgerRow] = [...row];
  return Object.assign(copy, { [cell]: value });
}

export function isOpeningRow(row: LedgerRow): boolean {
  return row[CELL.sortDate] === OPENING_SORT_DATE;
}

export function getRowDate(row: LedgerRow): Day {
  return row[CELL.openingDate] ?? row[CELL.sortDate];
}

export function toPosting(row: LedgerRow, partyId: string): Posting {
  const kind = row[CELL.kind];
  const linkedMinor = row[CELL.linkedMinor] || undefined;
  return {
    id: row[CELL.id],
    date: getRowDate(row),
    createdAt: row[CELL.createdAt],
    kind,
    amountMinor: row[CELL.amountMinor],
    reason: row[CELL.reason] ?? undefined,
    accountId: row[CELL.accountId],
    partyId,
    partyType: row[CELL.partyType] ?? undefined,
    dueDate: row[CELL.dueDate] ?? undefined,
    paidNowMinor: kind === 'credit' ? linkedMinor : undefined,
    discountMinor: kind === 'payment' ? linkedMinor : undefined,
  };
}

/** Returns what a bill leaves to pay after its own Paid now. 0 for a payment. */
export function getPayableMinor(row: LedgerRow): number {
  return row[CELL.kind] === 'credit'
    ? Math.max(0, row[CELL.amountMinor] - row[CELL.linkedMinor])
    : 0;
}

/** Returns the part of a bill that is left for unallocated payments to cover. 0 for a payment. */
export function getUnallocatedCreditMinor(row: LedgerRow): number {
  return row[CELL.kind] === 'credit'
    ? getPayableMinor(row) - row[CELL.allocatedMinor]
    : 0;
}

/** Returns the part of an entry that covers the oldest bills. For a credit, that is its Paid now beyond its own amount. */
export function getUnallocatedPaymentMinor(row: LedgerRow): number {
  const amountMinor = row[CELL.amountMinor];
  const linkedMinor = row[CELL.linkedMinor];
  return row[CELL.kind] === 'credit'
    ? Math.max(0, linkedMinor - amountMinor)
    : amountMinor + linkedMinor - row[CELL.allocatedMinor];
}

/** Returns the figures of `SUM`, in its order. Paid now counts in `paymentCount` only if it pays toward other bills. */
export function measureRow(row: LedgerRow): number[] {
  const amountMinor = row[CELL.amountMinor];
  const linkedMinor = row[CELL.linkedMinor];
  const paymentMinor = getUnallocatedPaymentMinor(row);
  if (row[CELL.kind] === 'credit')
    return [
      amountMinor,
      linkedMinor,
      0,
      paymentMinor > 0 ? 1 : 0,
      1,
      getUnallocatedCreditMinor(row),
      paymentMinor,
    ];
  return row[CELL.reason]
    ? [0, 0, amountMinor, 0, 1, 0, paymentMinor]
    : [0, amountMinor, linkedMinor, 1, 1, 0, paymentMinor];
}
