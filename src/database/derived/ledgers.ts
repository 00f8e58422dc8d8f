import { addToDues } from '../../domain/ledger/bills';
import type { Day } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import { type ListShape, SortedList, type SortKey } from '../sortedList';
import type { Transaction } from '../transaction';
import { DUE_AMOUNTS, DUE_DAYS, editPartyRow, FIGURES } from './partyRows';
import {
  POSTING_KEY_LENGTH,
  postingOf,
  type PostingRow,
  rowOf,
} from './postingRows';

const [CREDITS, PAYMENTS, MONEY_PAYMENTS, ROWS] = [0, 1, 2, 3];

const shape: ListShape<PostingRow> = {
  keyLength: POSTING_KEY_LENGTH,
  measure: row =>
    row[3] === 'credit' ? [row[4], 0, 0, 1] : [0, row[4], row[5] ? 0 : 1, 1],
};

export interface LedgerSums {
  creditMinor: number;
  paymentMinor: number;
  entries: number;
}

export interface OpenPart extends Posting {
  leftMinor: number;
}

/** One party's undeleted entries, in the book's order. */
export function ledgerOf(
  tx: Transaction,
  partyId: string,
): SortedList<PostingRow> {
  return new SortedList(tx, tx.keys.ledger(partyId), shape);
}

export async function ledgerSums(
  ledger: SortedList<PostingRow>,
  below?: SortKey,
): Promise<LedgerSums> {
  const sums = await ledger.sums(below);
  return {
    creditMinor: sums[CREDITS] ?? 0,
    paymentMinor: sums[PAYMENTS] ?? 0,
    entries: sums[ROWS] ?? 0,
  };
}

/** With a party's credits laid end to end, oldest first: those that lie on a stretch of that line. */
export async function creditsOn(
  ledger: SortedList<PostingRow>,
  startMinor: number,
  lengthMinor: number,
  limit?: number,
): Promise<OpenPart[]> {
  const found = await ledger.spanning(
    CREDITS,
    startMinor,
    startMinor + lengthMinor,
    limit,
  );
  return found.map(({ row, part }) => ({ ...postingOf(row), leftMinor: part }));
}

/**
 * Returns the credit amounts that `posting` opens (a credit) or covers (a payment). `ledger` and its
 * payment total `paymentMinor` must include `posting`. A credit dated among paid bills reopens later ones.
 */
async function findAffectedCredits(
  ledger: SortedList<PostingRow>,
  posting: Posting,
  paymentMinor: number,
): Promise<OpenPart[]> {
  const startMinor =
    posting.kind === 'credit'
      ? Math.max(
          paymentMinor,
          (await ledgerSums(ledger, rowOf(posting))).creditMinor,
        )
      : paymentMinor - posting.amountMinor;
  return creditsOn(ledger, startMinor, posting.amountMinor);
}

/** Returns the later of the last payment's date and the oldest open bill's, or null if no bill is open. */
async function findUnpaidSince(
  ledger: SortedList<PostingRow>,
  sums: readonly number[],
): Promise<Day | null> {
  const paymentCount = sums[MONEY_PAYMENTS] ?? 0;
  const [[oldestOpenBill], [lastPayment]] = await Promise.all([
    creditsOn(ledger, sums[PAYMENTS] ?? 0, 1),
    ledger.spanning(MONEY_PAYMENTS, paymentCount - 1, paymentCount),
  ]);
  if (!oldestOpenBill) return null;
  const lastPaymentDate = lastPayment?.row[0] ?? '';
  return lastPaymentDate > oldestOpenBill.date
    ? lastPaymentDate
    : oldestOpenBill.date;
}

/** Puts an entry into its party's ledger and Home row, or takes it out. */
export async function postToLedger(
  tx: Transaction,
  partyId: string,
  posting: Posting,
  sign: 1 | -1,
): Promise<void> {
  const ledger = ledgerOf(tx, partyId);
  if (sign > 0) await ledger.insert(rowOf(posting));
  let sums = await ledger.sums();
  const affectedCredits = await findAffectedCredits(
    ledger,
    posting,
    sums[PAYMENTS] ?? 0,
  );
  if (sign < 0) {
    await ledger.remove(rowOf(posting));
    sums = await ledger.sums();
  }

  const [row, [last]] = await Promise.all([
    editPartyRow(tx, partyId),
    ledger.range({ descending: true, limit: 1 }),
  ]);
  // The most common entry, a later credit to a party that already owes, cannot change this date.
  const previousUnpaidSince = row[FIGURES][3];
  const isLaterCredit =
    sign > 0 &&
    posting.kind === 'credit' &&
    previousUnpaidSince !== null &&
    posting.date >= previousUnpaidSince;
  const unpaidSince = isLaterCredit
    ? previousUnpaidSince
    : await findUnpaidSince(ledger, sums);
  const opens = (posting.kind === 'credit') === sign > 0;
  const dues = addToDues(
    { days: row[DUE_DAYS], amountsMinor: row[DUE_AMOUNTS] },
    affectedCredits,
    opens ? 1 : -1,
  );
  row[DUE_DAYS] = dues.days;
  row[DUE_AMOUNTS] = dues.amountsMinor;
  row[FIGURES] = [
    (sums[CREDITS] ?? 0) - (sums[PAYMENTS] ?? 0),
    last?.[0] ?? null,
    last?.[1] ?? 0,
    unpaidSince,
  ];
}
