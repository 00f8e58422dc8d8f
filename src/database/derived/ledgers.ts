import type { Day } from '../../domain/calendar/days';
import { addToDues, NO_DUES } from '../../domain/ledger/bills';
import { groupBy } from '../../utils/groupBy';
import type { Transaction } from '../transaction';
import {
  type LedgerItem,
  type RowChanges,
  updateAllocations,
} from './allocations';
import { type Cover, findOpenAmountChanges, readCover } from './cover';
import { getBalanceMinor, type Ledger, ledgerOf } from './ledgerList';
import { CELL, getRowDate, SUM, toLedgerRow } from './ledgerRows';
import {
  BALANCE,
  DISPUTED,
  DUES,
  editPartyRow,
  LAST_ENTRY_AT,
  LAST_ENTRY_DATE,
  UNPAID_SINCE,
} from './partyRows';
import type { Index } from './types';
import { addToUndatedDues } from './undatedDues';

/** Returns the later of the last payment's date and the oldest open bill's, or null if no bill is open. */
async function findUnpaidSince(
  ledger: Ledger,
  { sums: { paymentCount }, boundary }: Cover,
): Promise<Day | null> {
  if (!boundary) return null;
  const [lastPayment] = await ledger.spanning(
    SUM.paymentCount,
    paymentCount - 1,
    paymentCount,
  );
  const billDate = getRowDate(boundary.row);
  const paymentDate = lastPayment ? getRowDate(lastPayment.row) : billDate;
  return paymentDate > billDate ? paymentDate : billDate;
}

/** Updates one party's allocations, ledger, dues and Home row. */
async function updateLedger(
  tx: Transaction,
  partyId: string,
  items: RowChanges<LedgerItem>,
): Promise<void> {
  const ledger = ledgerOf(tx, partyId);
  const [partyRow, oldCover, rows] = await Promise.all([
    editPartyRow(tx, partyId),
    readCover(ledger),
    updateAllocations(tx, partyId, items),
  ]);
  await ledger.update(rows.removed, rows.added);
  const cover = await readCover(ledger);
  const [changes, unpaidSince, [lastRow]] = await Promise.all([
    findOpenAmountChanges(ledger, rows, oldCover, cover),
    findUnpaidSince(ledger, cover),
    ledger.range({ descending: true, limit: 1 }),
  ]);

  const dues = addToDues(partyRow[DUES] ?? NO_DUES, changes.byDueDate);
  partyRow[DUES] = dues.days.length > 0 ? dues : null;
  partyRow[BALANCE] = getBalanceMinor(cover.sums);
  partyRow[LAST_ENTRY_DATE] = lastRow ? getRowDate(lastRow) : null;
  partyRow[LAST_ENTRY_AT] = lastRow?.[CELL.createdAt] ?? 0;
  partyRow[UNPAID_SINCE] = unpaidSince;
  partyRow[DISPUTED] += changes.disputedMinor;
  await addToUndatedDues(tx, partyId, changes.byBillDate);
}

/** A deleted party keeps its ledger, which says what restoring it brings back. */
export const ledgers: Index<'entries', LedgerItem> = {
  toRow: ({ record }) =>
    record.partyId && !record.deleted
      ? {
          partyId: record.partyId,
          row: toLedgerRow(record),
          allocations: record.allocations,
        }
      : undefined,
  update(tx, removed, added) {
    const removedByParty = groupBy(removed, ({ partyId }) => partyId);
    const addedByParty = groupBy(added, ({ partyId }) => partyId);
    const partyIds = new Set([
      ...removedByParty.keys(),
      ...addedByParty.keys(),
    ]);
    return Promise.all(
      [...partyIds].map(id =>
        updateLedger(tx, id, {
          removed: removedByParty.get(id) ?? [],
          added: addedByParty.get(id) ?? [],
        }),
      ),
    );
  },
};
