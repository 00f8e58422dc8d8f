import type { Day, Period } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import { getAllocationList, readBillAllocations } from '../derived/allocations';
import {
  getBalanceMinor,
  getPeriodBounds,
  ledgerOf,
  readLedgerSums,
  readOpenings,
} from '../derived/ledgerList';
import {
  CELL,
  getPayableMinor,
  type LedgerRow,
  toPosting,
} from '../derived/ledgerRows';
import { getExisting } from '../stored';
import type { Transaction } from '../transaction';
import { type Cursor, getCountedPeriod, type Page } from './pages';

/** A bill as it stood at the end of a day. An opening balance has the date that it counts from. */
export interface ClosingBill extends Posting {
  leftMinor: number;
  isDisputed: boolean;
}

const ROWS_PER_PAGE = 64;

/** Returns what is left of `row` after its Paid now and the allocations of payments dated up to `lastDay`. 0 for a payment. */
async function readUnallocatedMinor(
  tx: Transaction,
  partyId: string,
  row: LedgerRow,
  lastDay: Day,
): Promise<number> {
  const payableMinor = getPayableMinor(row);
  if (payableMinor === 0 || row[CELL.allocatedMinor] === 0) return payableMinor;
  const allocations = await readBillAllocations(
    getAllocationList(tx, partyId),
    row[CELL.createdAt],
    row[CELL.id],
  );
  const amountsByPaymentId = new Map(
    allocations.map(([, , , paymentId, amountMinor]) => [
      paymentId,
      amountMinor,
    ]),
  );
  const payments = await getExisting(tx, 'entries', [
    ...amountsByPaymentId.keys(),
  ]);
  const allocatedMinor = sumOf(
    payments.filter(({ record }) => record.date <= lastDay),
    ({ record }) => amountsByPaymentId.get(record.id) ?? 0,
  );
  return Math.max(0, payableMinor - allocatedMinor);
}

/**
 * Returns a page of the party's bills that were open at the end of `period`, newest first. Unallocated payments
 * cover the oldest bills, so the open ones are the newest whose unallocated parts add up to the closing balance.
 */
export async function getClosingBillsPage(
  tx: Transaction,
  partyId: string,
  period: Period,
  cursor?: Cursor,
): Promise<Page<ClosingBill>> {
  const countedPeriod = getCountedPeriod(tx, period);
  const ledger = ledgerOf(tx, partyId);
  const openings = await readOpenings(ledger);
  const below = cursor?.place ?? getPeriodBounds(countedPeriod, openings).below;
  let remainingMinor =
    cursor?.carriedMinor ??
    getBalanceMinor(await readLedgerSums(ledger, below));
  const rows = await ledger.range({
    below,
    descending: true,
    limit: ROWS_PER_PAGE,
  });
  const unallocatedAmounts = await Promise.all(
    rows.map(row => readUnallocatedMinor(tx, partyId, row, countedPeriod.to)),
  );

  const lines: ClosingBill[] = [];
  for (const [index, row] of rows.entries()) {
    const leftMinor = Math.min(remainingMinor, unallocatedAmounts[index] ?? 0);
    if (leftMinor <= 0) continue;
    remainingMinor -= leftMinor;
    const datedRow =
      openings.find(opening => opening[CELL.id] === row[CELL.id]) ?? row;
    lines.push({
      ...toPosting(datedRow, partyId),
      leftMinor,
      isDisputed: row[CELL.isDisputed] === 1,
    });
  }
  const lastRow = rows[ROWS_PER_PAGE - 1];
  if (!lastRow || remainingMinor <= 0) return { lines };
  return { lines, next: { place: lastRow, carriedMinor: remainingMinor } };
}
