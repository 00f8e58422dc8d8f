import type { Day } from '../../domain/calendar/days';
import type { RowChanges } from './allocations';
import {
  getKeyAfter,
  getKeyBefore,
  type Ledger,
  type LedgerSums,
  readLedgerSums,
  readOpenings,
} from './ledgerList';
import {
  CELL,
  getRowDate,
  getUnallocatedCreditMinor,
  isOpeningRow,
  type LedgerRow,
  SUM,
} from './ledgerRows';

/** Where unallocated payments stop covering bills: the oldest open bill, and how much of it they cover. */
interface CoverBoundary {
  row: LedgerRow;
  coveredMinor: number;
}

export interface Cover {
  sums: LedgerSums;
  /** Undefined if no bill is open. */
  boundary?: CoverBoundary;
  /** The result of `readOpenings` if an opening balance is open, and otherwise empty. */
  openings: LedgerRow[];
}

export async function readCover(ledger: Ledger): Promise<Cover> {
  const sums = await readLedgerSums(ledger);
  const [oldestOpenBill] = await ledger.spanning(
    SUM.unallocatedCredits,
    sums.unallocatedPayments,
    Infinity,
    1,
  );
  if (!oldestOpenBill) return { sums, openings: [] };
  const { row, part } = oldestOpenBill;
  const openings = isOpeningRow(row) ? await readOpenings(ledger) : [];
  return {
    sums,
    openings,
    boundary: {
      row: openings.find(opening => opening[CELL.id] === row[CELL.id]) ?? row,
      coveredMinor: getUnallocatedCreditMinor(row) - part,
    },
  };
}

/** Signed changes in what is left of a party's bills. Each bill counts in one of the three. */
class OpenAmountChanges {
  readonly byDueDate = new Map<Day, number>();
  readonly byBillDate = new Map<Day, number>();
  disputedMinor = 0;

  constructor(private readonly ledger: Ledger) {}

  /** Adds or subtracts what is open of `rows` if payments reach to `boundary`. */
  countRows(
    rows: readonly LedgerRow[],
    { boundary }: Cover,
    sign: 1 | -1,
  ): void {
    if (!boundary) return;
    for (const row of rows) {
      const order = this.ledger.compare(row, boundary.row);
      if (order < 0) continue;
      const openMinor =
        getUnallocatedCreditMinor(row) -
        (order === 0 ? boundary.coveredMinor : 0);
      if (openMinor !== 0) this.addAmount(row, sign * openMinor);
    }
  }

  private addAmount(row: LedgerRow, changeMinor: number): void {
    if (row[CELL.isDisputed]) {
      this.disputedMinor += changeMinor;
      return;
    }
    const dueDate = row[CELL.dueDate];
    const changes = dueDate ? this.byDueDate : this.byBillDate;
    const day = dueDate ?? getRowDate(row);
    const totalMinor = (changes.get(day) ?? 0) + changeMinor;
    if (totalMinor === 0) changes.delete(day);
    else changes.set(day, totalMinor);
  }
}

/** Returns the rows from one boundary to the other, both included. It may add a few before them. */
async function readRowsBetween(
  ledger: Ledger,
  before: CoverBoundary | undefined,
  after: CoverBoundary | undefined,
): Promise<LedgerRow[]> {
  const [first, last] = [before, after]
    .flatMap(boundary => (boundary ? [boundary.row] : []))
    .sort((a, b) => ledger.compare(a, b));
  if (!first) return [];
  if (after && last && ledger.compare(first, last) === 0) return [after.row];
  return ledger.range({
    above: getKeyBefore(first),
    below: last && getKeyAfter(last),
  });
}

/** `ledger` already holds the changed rows. Of its open bills, this reads only those that the change opens or covers. */
export async function findOpenAmountChanges(
  ledger: Ledger,
  { removed, added }: RowChanges,
  before: Cover,
  after: Cover,
): Promise<OpenAmountChanges> {
  const omitOpenings = (rows: readonly LedgerRow[]): LedgerRow[] =>
    rows.filter(row => !isOpeningRow(row));
  const crossedRows = omitOpenings(
    await readRowsBetween(ledger, before.boundary, after.boundary),
  );
  const changes = new OpenAmountChanges(ledger);
  // Another entry can change the day that an opening balance counts from, so all are counted afresh.
  changes.countRows(before.openings, before, -1);
  changes.countRows(after.openings, after, 1);
  // First the rows change under the old boundary, then the boundary moves over the rows between the two.
  changes.countRows(omitOpenings(removed), before, -1);
  changes.countRows(omitOpenings(added), before, 1);
  changes.countRows(crossedRows, before, -1);
  changes.countRows(crossedRows, after, 1);
  return changes;
}
