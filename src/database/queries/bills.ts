import type { Day } from '../../domain/calendar/days';
import { sumOf } from '../../domain/money/amounts';
import type { Entry } from '../../domain/records';
import { findBillIds } from '../derived/billNumbers';
import {
  type Ledger,
  ledgerOf,
  readLedgerSums,
  readOpenings,
} from '../derived/ledgerList';
import {
  CELL,
  getRowDate,
  isOpeningRow,
  type LedgerRow,
  SUM,
  toLedgerRow,
} from '../derived/ledgerRows';
import { getExisting, getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { type EntryLine, entryLines } from './entries';
import { getEntryCover, getLeftMinor } from './entryCover';
import { type Page, type PageRequest, SCREENFUL } from './pages';

interface DatedLine extends EntryLine {
  /** The day that the entry counts from. Only an opening balance's can differ from `entry.date`. */
  date: Day;
}

export interface BillLine extends DatedLine {
  /** How much of a credit nothing covers. 0 for a payment. */
  leftMinor: number;
}

export async function readDatedLines(
  tx: Transaction,
  ledger: Ledger,
  rows: readonly LedgerRow[],
): Promise<DatedLine[]> {
  const [lines, openings] = await Promise.all([
    entryLines(
      tx,
      rows.map(row => row[CELL.id]),
    ),
    rows.some(isOpeningRow) ? readOpenings(ledger) : [],
  ]);
  const openingDates = new Map(
    openings.map(row => [row[CELL.id], getRowDate(row)]),
  );
  return lines.map(line => ({
    ...line,
    date: openingDates.get(line.entry.id) ?? line.entry.date,
  }));
}

/** The bills that are not wholly covered, in the order in which unallocated payments cover them. */
export async function openBillsPage(
  tx: Transaction,
  partyId: string,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<BillLine>> {
  const ledger = ledgerOf(tx, partyId);
  const sums = await readLedgerSums(ledger);
  const startMinor = cursor?.carriedMinor ?? sums.unallocatedPayments;
  const bills = await ledger.spanning(
    SUM.unallocatedCredits,
    startMinor,
    sums.unallocatedCredits,
    limit,
  );
  const lines = await readDatedLines(
    tx,
    ledger,
    bills.map(({ row }) => row),
  );
  const endMinor = startMinor + sumOf(bills, bill => bill.part);
  return {
    lines: lines.map((line, index) => ({
      ...line,
      leftMinor: bills[index]?.part ?? 0,
    })),
    next:
      endMinor < sums.unallocatedCredits
        ? { place: [], carriedMinor: endMinor }
        : undefined,
  };
}

/**
 * The bills that the payment `paymentId`, saved or not, can be chosen for. The bills that it covers now come
 * first, with its part added back to `leftMinor`, and then the party's other open bills.
 */
export async function payableBillsPage(
  tx: Transaction,
  partyId: string,
  paymentId: string,
  request: PageRequest = {},
): Promise<Page<BillLine>> {
  const [page, cover] = await Promise.all([
    openBillsPage(tx, partyId, request),
    getEntryCover(tx, paymentId),
  ]);
  const covered = (cover?.paidFor ?? []).filter(
    ({ entry }) => entry.partyId === partyId,
  );
  const excludedIds = new Set([
    paymentId,
    ...covered.map(({ entry }) => entry.id),
  ]);
  const otherLines = page.lines.filter(
    ({ entry }) => !excludedIds.has(entry.id),
  );
  if (request.cursor) return { ...page, lines: otherLines };

  const datedLines = await readDatedLines(
    tx,
    ledgerOf(tx, partyId),
    covered.map(({ entry }) => toLedgerRow(entry)),
  );
  const coveredLines = await Promise.all(
    datedLines.map(async (line, index) => ({
      ...line,
      leftMinor:
        (await getLeftMinor(tx, line.entry)) +
        (covered[index]?.amountMinor ?? 0),
    })),
  );
  return { ...page, lines: [...coveredLines, ...otherLines] };
}

/** Returns the bills that a payment was chosen for, without those that are deleted or belong to another party. */
export async function listAllocatedBills(
  tx: Transaction,
  { partyId, allocations }: Pick<Entry, 'partyId' | 'allocations'>,
): Promise<Entry[]> {
  if (!allocations) return [];
  const stored = await getExisting(
    tx,
    'entries',
    allocations.map(({ billId }) => billId),
  );
  return stored
    .map(({ record }) => record)
    .filter(
      bill =>
        bill.kind === 'credit' && bill.partyId === partyId && !bill.deleted,
    );
}

/** Returns the party's latest undeleted bill, other than `exceptId`, whose number is `billNumber` apart from case, spaces and dashes. */
export async function findBillByNumber(
  tx: Transaction,
  partyId: string,
  billNumber: string,
  exceptId?: string,
): Promise<Entry | undefined> {
  const ids = await findBillIds(tx, partyId, billNumber, 2);
  return getRecord(
    tx,
    'entries',
    ids.find(id => id !== exceptId),
  );
}
