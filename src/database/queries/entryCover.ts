import { uncoveredMinor } from '../../domain/ledger/bills';
import { sumOf } from '../../domain/money/amounts';
import { type Entry, MAX_ALLOCATIONS } from '../../domain/records';
import { groupBy } from '../../utils/groupBy';
import { getAllocationList, readBillAllocations } from '../derived/allocations';
import { ledgerOf, readLedgerSums } from '../derived/ledgerList';
import {
  CELL,
  getUnallocatedCreditMinor,
  getUnallocatedPaymentMinor,
  SUM,
  toLedgerRow,
} from '../derived/ledgerRows';
import { getExisting, getListed, getRecord } from '../stored';
import type { Transaction } from '../transaction';

/** The other entry, and how much of the bill the payment covers. */
export interface CoverLine {
  entry: Entry;
  amountMinor: number;
  /** Whether the bill was chosen, and not just the oldest. */
  isAllocated: boolean;
}

export interface EntryCover {
  /** How much of a bill nothing covers. 0 for a payment. */
  leftMinor: number;
  /** What covers a bill, besides its own Paid now. */
  paidBy: CoverLine[];
  /** The bills that a payment covers, or that a Paid now larger than its sale does. */
  paidFor: CoverLine[];
  /** The sum of the lines that a very long list leaves out. */
  unlistedMinor: number;
  /** How much of a payment covers no bill. */
  advanceMinor: number;
}

type CoverPart = Omit<CoverLine, 'entry'> & { id: string };

/** An entry's unallocated amount, laid against the other side's: a bill's against the payments, or a payment's against the bills. */
interface UnallocatedSpan {
  isBill: boolean;
  startMinor: number;
  matchedMinor: number;
  unmatchedMinor: number;
}

/** Returns undefined if `entry` is in no ledger. */
async function findUnallocatedSpan(
  tx: Transaction,
  entry: Entry,
): Promise<UnallocatedSpan | undefined> {
  if (!entry.partyId) return undefined;
  const ledger = ledgerOf(tx, entry.partyId);
  const key = toLedgerRow(entry);
  const [row, before, total] = await Promise.all([
    ledger.find(key),
    readLedgerSums(ledger, key),
    readLedgerSums(ledger),
  ]);
  if (!row) return undefined;
  const paymentMinor = getUnallocatedPaymentMinor(row);
  const isBill = entry.kind === 'credit' && paymentMinor === 0;
  const [startMinor, lengthMinor, otherSideMinor] = isBill
    ? [
        before.unallocatedCredits,
        getUnallocatedCreditMinor(row),
        total.unallocatedPayments,
      ]
    : [before.unallocatedPayments, paymentMinor, total.unallocatedCredits];
  const unmatchedMinor = uncoveredMinor(
    lengthMinor,
    startMinor + lengthMinor,
    otherSideMinor,
  );
  return {
    isBill,
    startMinor,
    matchedMinor: lengthMinor - unmatchedMinor,
    unmatchedMinor,
  };
}

/** Returns how much of a stored bill nothing covers. 0 for any other entry. */
export async function getLeftMinor(
  tx: Transaction,
  entry: Entry,
): Promise<number> {
  const span = await findUnallocatedSpan(tx, entry);
  return span?.isBill ? span.unmatchedMinor : 0;
}

async function readAllocatedParts(
  tx: Transaction,
  partyId: string,
  { id, kind, createdAt, allocations = [] }: Entry,
): Promise<CoverPart[]> {
  const list = getAllocationList(tx, partyId);
  const bills = await getExisting(
    tx,
    'entries',
    allocations.map(({ billId }) => billId),
  );
  const rows =
    kind === 'credit'
      ? await readBillAllocations(list, createdAt, id)
      : await Promise.all(
          bills.map(({ record }) =>
            list.find([record.createdAt, record.id, createdAt, id]),
          ),
        );
  return rows
    .filter(row => row !== undefined)
    .map(([, billId, , paymentId, , appliedMinor]) => ({
      id: kind === 'credit' ? paymentId : billId,
      amountMinor: appliedMinor,
      isAllocated: true,
    }))
    .filter(({ amountMinor }) => amountMinor > 0);
}

/** Joins the parts that name the same entry. */
async function readCoverLines(
  tx: Transaction,
  parts: readonly CoverPart[],
): Promise<CoverLine[]> {
  const partsById = groupBy(parts, ({ id }) => id);
  const stored = await getListed(
    tx,
    [...partsById.keys()].map(id => ({ collection: 'entries' as const, id })),
  );
  return stored.map(({ record }) => {
    const entryParts = partsById.get(record.id) ?? [];
    return {
      entry: record,
      amountMinor: sumOf(entryParts, part => part.amountMinor),
      isAllocated: entryParts.some(part => part.isAllocated),
    };
  });
}

/** Returns what paid a bill or what a payment paid, in the ledger's order. Undefined if the entry is absent, deleted or has no party. */
export async function getEntryCover(
  tx: Transaction,
  entryId: string,
): Promise<EntryCover | undefined> {
  const entry = await getRecord(tx, 'entries', entryId);
  const span = entry && (await findUnallocatedSpan(tx, entry));
  if (!entry?.partyId || !span) return undefined;
  const { isBill, startMinor, matchedMinor, unmatchedMinor } = span;
  const ledger = ledgerOf(tx, entry.partyId);
  const [allocatedParts, matches] = await Promise.all([
    readAllocatedParts(tx, entry.partyId, entry),
    ledger.spanning(
      isBill ? SUM.unallocatedPayments : SUM.unallocatedCredits,
      startMinor,
      startMinor + matchedMinor,
      MAX_ALLOCATIONS,
    ),
  ]);
  const lines = await readCoverLines(tx, [
    ...allocatedParts,
    ...matches.map(({ row, part }) => ({
      id: row[CELL.id],
      amountMinor: part,
      isAllocated: false,
    })),
  ]);
  lines.sort((a, b) =>
    ledger.compare(toLedgerRow(a.entry), toLedgerRow(b.entry)),
  );
  const unlistedMinor = matchedMinor - sumOf(matches, match => match.part);
  return {
    leftMinor: isBill ? unmatchedMinor : 0,
    paidBy: isBill ? lines : [],
    paidFor: isBill ? [] : lines,
    unlistedMinor,
    advanceMinor: isBill ? 0 : unmatchedMinor,
  };
}
