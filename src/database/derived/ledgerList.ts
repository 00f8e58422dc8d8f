import {
  addDays,
  ALL_TIME,
  type Day,
  type Period,
} from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import { SortedList, type SortKey } from '../sortedList';
import type { Transaction } from '../transaction';
import {
  CELL,
  getRowDate,
  type LedgerRow,
  measureRow,
  OPENING_SORT_DATE,
  replaceCell,
  SUM,
  toPosting,
} from './ledgerRows';

export type Ledger = SortedList<LedgerRow>;

export type LedgerSums = Record<keyof typeof SUM, number>;

const SHAPE = { keyLength: 3, measure: measureRow };

/** Sorts after the opening balances, and before every other row. */
const END_OF_OPENINGS: SortKey = [ALL_TIME.from];

export function getLedgerKey(tx: Transaction, partyId: string): string {
  return tx.keys.derived(`ledger/${partyId}`);
}

/** One party's undeleted entries: its opening balances in order of creation, then the rest in the book's order. */
export function ledgerOf(tx: Transaction, partyId: string): Ledger {
  return new SortedList(tx, getLedgerKey(tx, partyId), SHAPE);
}

/** Returns a party's undeleted entries, whether or not the party is in the bin. */
export async function readPartyPostings(
  tx: Transaction,
  partyId: string,
  limit?: number,
): Promise<Posting[]> {
  const rows = await ledgerOf(tx, partyId).range({ limit });
  return rows.map(row => toPosting(row, partyId));
}

/** Returns the sums of the rows before `below`, or of all rows. */
export async function readLedgerSums(
  ledger: Ledger,
  below?: SortKey,
): Promise<LedgerSums> {
  const sums = await ledger.sums(below);
  return {
    credits: sums[SUM.credits] ?? 0,
    paid: sums[SUM.paid] ?? 0,
    adjusted: sums[SUM.adjusted] ?? 0,
    paymentCount: sums[SUM.paymentCount] ?? 0,
    rowCount: sums[SUM.rowCount] ?? 0,
    unallocatedCredits: sums[SUM.unallocatedCredits] ?? 0,
    unallocatedPayments: sums[SUM.unallocatedPayments] ?? 0,
  };
}

export function getBalanceMinor({
  credits,
  paid,
  adjusted,
}: LedgerSums): number {
  return credits - paid - adjusted;
}

/** Returns an exclusive lower bound that lets `row` into a range. */
export function getKeyBefore([sortDate, createdAt]: LedgerRow): SortKey {
  return [sortDate, createdAt];
}

/** Returns a key between `row` and the next row. A space sorts before every character of an id. */
export function getKeyAfter([sortDate, createdAt, id]: LedgerRow): SortKey {
  return [sortDate, createdAt, `${id} `];
}

/** Returns the opening balances, each dated on the day that it counts from: its own or any later row's, whichever is earliest. */
export async function readOpenings(ledger: Ledger): Promise<LedgerRow[]> {
  const rows = await ledger.range({ below: END_OF_OPENINGS, descending: true });
  if (rows.length === 0) return [];
  const [firstOtherRow] = await ledger.range({
    above: END_OF_OPENINGS,
    limit: 1,
  });
  const openings: LedgerRow[] = [];
  let earliestDate = firstOtherRow ? getRowDate(firstOtherRow) : ALL_TIME.to;
  for (const row of rows) {
    if (getRowDate(row) < earliestDate) earliestDate = getRowDate(row);
    openings.push(replaceCell(row, CELL.openingDate, earliestDate));
  }
  return openings.reverse();
}

/** Returns the bounds of the rows that count within `period`. `openings` is the result of `readOpenings`. */
export function getPeriodBounds(
  { from, to }: Period,
  openings: readonly LedgerRow[],
): { above: SortKey; below: SortKey } {
  const getStartKey = (day: Day): SortKey => {
    const earlierOpenings = openings.filter(row => getRowDate(row) < day);
    if (earlierOpenings.length === openings.length) return [day];
    const lastEarlier = earlierOpenings.at(-1);
    return lastEarlier ? getKeyAfter(lastEarlier) : [OPENING_SORT_DATE];
  };
  return { above: getStartKey(from), below: getStartKey(addDays(to, 1)) };
}
