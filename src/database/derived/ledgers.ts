import { addToDues } from '../../domain/ledger/bills';
import type { Day } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import { groupBy } from '../../utils/groupBy';
import { type ListShape, SortedList, type SortKey } from '../sortedList';
import type { Transaction } from '../transaction';
import { DUE_AMOUNTS, DUE_DAYS, editPartyRow, FIGURES } from './partyRows';
import {
  getKeyAfter,
  getKeyBefore,
  POSTING_KEY_LENGTH,
  postingOf,
  type PostingRow,
  rowOf,
} from './postingRows';
import type { Index } from './types';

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
  return new SortedList(tx, tx.keys.derived(`ledger/${partyId}`), shape);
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

/** Where payments stop covering credits: the oldest open bill, and how much of it is paid. Undefined if no bill is open. */
type CoverBoundary = { row: PostingRow; coveredMinor: number } | undefined;

function getCreditMinor(row: PostingRow): number {
  return shape.measure(row)[CREDITS] ?? 0;
}

async function findCoverBoundary(
  ledger: SortedList<PostingRow>,
  sums: readonly number[],
): Promise<CoverBoundary> {
  const [oldestOpenBill] = await ledger.spanning(
    CREDITS,
    sums[PAYMENTS] ?? 0,
    Infinity,
    1,
  );
  if (!oldestOpenBill) return undefined;
  const { row, part } = oldestOpenBill;
  return { row, coveredMinor: getCreditMinor(row) - part };
}

/** Returns how much of `row` is open if payments reach to `boundary`. */
function getOpenMinor(
  ledger: SortedList<PostingRow>,
  row: PostingRow,
  boundary: CoverBoundary,
): number {
  if (!boundary) return 0;
  const order = ledger.compare(row, boundary.row);
  if (order < 0) return 0;
  return getCreditMinor(row) - (order === 0 ? boundary.coveredMinor : 0);
}

/** Returns the rows from one boundary to the other, both included. It may add a few beyond them. */
async function readRowsBetween(
  ledger: SortedList<PostingRow>,
  a: CoverBoundary,
  b: CoverBoundary,
): Promise<PostingRow[]> {
  const [first, last] = [a, b]
    .flatMap(boundary => (boundary ? [boundary.row] : []))
    .sort((x, y) => ledger.compare(x, y));
  if (!first) return [];
  if (b && last && ledger.compare(first, last) === 0) return [b.row];
  return ledger.range({
    above: getKeyBefore(first),
    below: last && getKeyAfter(last),
  });
}

/** Returns the later of the last payment's date and the oldest open bill's, or null if no bill is open. */
async function findUnpaidSince(
  ledger: SortedList<PostingRow>,
  sums: readonly number[],
  boundary: CoverBoundary,
): Promise<Day | null> {
  if (!boundary) return null;
  const paymentCount = sums[MONEY_PAYMENTS] ?? 0;
  const [lastPayment] = await ledger.spanning(
    MONEY_PAYMENTS,
    paymentCount - 1,
    paymentCount,
  );
  const billDate = postingOf(boundary.row).date;
  const paymentDate = lastPayment ? postingOf(lastPayment.row).date : billDate;
  return paymentDate > billDate ? paymentDate : billDate;
}

/** Updates one party's ledger and Home row. Of its open bills, it reads only those that the change opens or covers. */
async function updateLedger(
  tx: Transaction,
  partyId: string,
  removed: readonly PostingRow[],
  added: readonly PostingRow[],
): Promise<void> {
  const ledger = ledgerOf(tx, partyId);
  const [partyRow, oldSums] = await Promise.all([
    editPartyRow(tx, partyId),
    ledger.sums(),
  ]);
  const oldBoundary = await findCoverBoundary(ledger, oldSums);
  await ledger.update(removed, added);
  const sums = await ledger.sums();
  const newBoundary = await findCoverBoundary(ledger, sums);
  const [crossedRows, unpaidSince, [lastRow]] = await Promise.all([
    readRowsBetween(ledger, oldBoundary, newBoundary),
    findUnpaidSince(ledger, sums, newBoundary),
    ledger.range({ descending: true, limit: 1 }),
  ]);

  const changesByDueDate = new Map<Day, number>();
  const countOpenParts = (
    rows: readonly PostingRow[],
    boundary: CoverBoundary,
    sign: 1 | -1,
  ): void => {
    for (const row of rows) {
      const openMinor = getOpenMinor(ledger, row, boundary);
      const dueDate = openMinor !== 0 && postingOf(row).dueDate;
      if (dueDate)
        changesByDueDate.set(
          dueDate,
          (changesByDueDate.get(dueDate) ?? 0) + sign * openMinor,
        );
    }
  };
  // First the rows change under the old boundary, then the boundary moves over the rows between the two.
  countOpenParts(removed, oldBoundary, -1);
  countOpenParts(added, oldBoundary, 1);
  countOpenParts(crossedRows, oldBoundary, -1);
  countOpenParts(crossedRows, newBoundary, 1);

  const dues = addToDues(
    { days: partyRow[DUE_DAYS], amountsMinor: partyRow[DUE_AMOUNTS] },
    changesByDueDate,
  );
  const lastPosting = lastRow && postingOf(lastRow);
  partyRow[DUE_DAYS] = dues.days;
  partyRow[DUE_AMOUNTS] = dues.amountsMinor;
  partyRow[FIGURES] = [
    (sums[CREDITS] ?? 0) - (sums[PAYMENTS] ?? 0),
    lastPosting?.date ?? null,
    lastPosting?.createdAt ?? 0,
    unpaidSince,
  ];
}

/** A deleted party keeps its ledger, which says what restoring it brings back. */
export const ledgers: Index<'entries', { partyId: string; row: PostingRow }> = {
  toRow: ({ record }) =>
    record.partyId && !record.deleted
      ? { partyId: record.partyId, row: rowOf(record) }
      : undefined,
  update(tx, removed, added) {
    const removedByParty = groupBy(removed, ({ partyId }) => partyId);
    const addedByParty = groupBy(added, ({ partyId }) => partyId);
    const getRows = (items: typeof added = []): PostingRow[] =>
      items.map(({ row }) => row);
    const partyIds = new Set([
      ...removedByParty.keys(),
      ...addedByParty.keys(),
    ]);
    return Promise.all(
      [...partyIds].map(id =>
        updateLedger(
          tx,
          id,
          getRows(removedByParty.get(id)),
          getRows(addedByParty.get(id)),
        ),
      ),
    );
  },
};
