import { addDays, type Day, type Period } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import type { EntryKind, PartyType, Reason } from '../../domain/records';
import type { Range } from '../sortedList';

/** A posting as the cashbook lists it. The first three cells are the book's order. */
export type PostingRow = readonly [
  date: Day,
  createdAt: number,
  id: string,
  kind: EntryKind,
  amountMinor: number,
  reason: Reason | null,
  accountId: string,
  partyId: string | null,
  partyType: PartyType | null,
  dueDate: Day | null,
  categoryId: string | null,
  toAccountId: string | null,
  linkedMinor: number,
  byHelper: 0 | 1,
];

/** Any row that starts with a PostingRow's cells. */
export type PostingCells = readonly [...PostingRow, ...unknown[]];

export const POSTING_KEY_LENGTH = 3;

/** Returns a credit's Paid now or a payment's discount, or 0. */
export function getLinkedMinor(posting: Posting): number {
  return posting.paidNowMinor ?? posting.discountMinor ?? 0;
}

export function rowOf(posting: Posting): PostingRow {
  return [
    posting.date,
    posting.createdAt,
    posting.id,
    posting.kind,
    posting.amountMinor,
    posting.reason ?? null,
    posting.accountId,
    posting.partyId ?? null,
    posting.partyType ?? null,
    posting.dueDate ?? null,
    posting.categoryId ?? null,
    posting.toAccountId ?? null,
    getLinkedMinor(posting),
    posting.byHelper ? 1 : 0,
  ];
}

export function postingOf(row: PostingCells): Posting {
  return {
    date: row[0],
    createdAt: row[1],
    id: row[2],
    kind: row[3],
    amountMinor: row[4],
    reason: row[5] ?? undefined,
    accountId: row[6],
    partyId: row[7] ?? undefined,
    partyType: row[8] ?? undefined,
    dueDate: row[9] ?? undefined,
    categoryId: row[10] ?? undefined,
    toAccountId: row[11] ?? undefined,
    paidNowMinor: (row[3] === 'credit' && row[12]) || undefined,
    discountMinor: (row[3] === 'payment' && row[12]) || undefined,
    byHelper: row[13] === 1 || undefined,
  };
}

export function rangeOf({
  from,
  to,
}: Period): Required<Pick<Range, 'above' | 'below'>> {
  return { above: [from], below: [addDays(to, 1)] };
}
