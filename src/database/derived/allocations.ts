import isEqual from 'fast-deep-equal';
import { sumOf } from '../../domain/money/amounts';
import type { Allocation } from '../../domain/records';
import { groupBy } from '../../utils/groupBy';
import { DamageError } from '../errors';
import { SortedList } from '../sortedList';
import { getExisting } from '../stored';
import type { Transaction } from '../transaction';
import { getLedgerKey, type Ledger, ledgerOf } from './ledgerList';
import {
  CELL,
  getPayableMinor,
  getUnallocatedCreditMinor,
  type LedgerRow,
  replaceCell,
  toLedgerRow,
} from './ledgerRows';

/** `appliedMinor` is how much of `amountMinor` covers the bill: less if the bill is overpaid, and 0 while it is not in the ledger. */
export type AllocationRow = readonly [
  billCreatedAt: number,
  billId: string,
  paymentCreatedAt: number,
  paymentId: string,
  amountMinor: number,
  appliedMinor: number,
];

/** An entry as the ledgers' index sees it. Its `row` has nothing allocated yet. */
export interface LedgerItem {
  partyId: string;
  row: LedgerRow;
  allocations: readonly Allocation[] | undefined;
}

export interface RowChanges<Row = LedgerRow> {
  removed: Row[];
  added: Row[];
}

/** The `billCreatedAt` of an allocation whose bill is not in the ledger. Every new bill looks for such rows, so they sort into the list's tail. */
const ABSENT_BILL_CREATED_AT = Number.MAX_SAFE_INTEGER;
const PAGE_SIZE = 16;

/** The allocations of one party's undeleted payments. Bills are in order of creation, so those that are paid together share pages. */
export function getAllocationList(
  tx: Transaction,
  partyId: string,
): SortedList<AllocationRow> {
  return new SortedList<AllocationRow>(
    tx,
    tx.keys.derived(`allocations/${partyId}`),
    { keyLength: 4, measure: () => [] },
    PAGE_SIZE,
  );
}

/** Returns a bill's allocations, without those of payments that were created before `fromCreatedAt`. */
export function readBillAllocations(
  list: SortedList<AllocationRow>,
  billCreatedAt: number,
  billId: string,
  fromCreatedAt = 0,
): Promise<AllocationRow[]> {
  const prefix = [billCreatedAt, billId];
  return list.range({
    above: [...prefix, fromCreatedAt],
    below: [...prefix, Infinity],
  });
}

function findBill(
  rowsById: ReadonlyMap<string, LedgerRow>,
  id: string,
): LedgerRow | undefined {
  const row = rowsById.get(id);
  return row?.[CELL.kind] === 'credit' ? row : undefined;
}

function getBillCreatedAt(bill: LedgerRow | undefined): number {
  return bill ? bill[CELL.createdAt] : ABSENT_BILL_CREATED_AT;
}

function toAllocationRows({
  row,
  allocations = [],
}: LedgerItem): AllocationRow[] {
  return allocations.map(({ billId, amountMinor }) => [
    ABSENT_BILL_CREATED_AT,
    billId,
    row[CELL.createdAt],
    row[CELL.id],
    amountMinor,
    0,
  ]);
}

function compareByPayment(
  [, , aCreatedAt, aId]: AllocationRow,
  [, , bCreatedAt, bId]: AllocationRow,
): number {
  return aCreatedAt - bCreatedAt || (aId < bId ? -1 : 1);
}

/** Returns one bill's allocations, applied in their payments' order of creation until `availableMinor` is used up. */
function applyToBill(
  rows: readonly AllocationRow[],
  bill: LedgerRow | undefined,
  availableMinor: number,
): AllocationRow[] {
  const applied: AllocationRow[] = [];
  let remainingMinor = availableMinor;
  for (const row of [...rows].sort(compareByPayment)) {
    const [, billId, paymentCreatedAt, paymentId, amountMinor] = row;
    const appliedMinor = Math.min(amountMinor, remainingMinor);
    applied.push([
      getBillCreatedAt(bill),
      billId,
      paymentCreatedAt,
      paymentId,
      amountMinor,
      appliedMinor,
    ]);
    remainingMinor -= appliedMinor;
  }
  return applied;
}

function subtractRows(
  rows: readonly AllocationRow[],
  others: readonly AllocationRow[],
): AllocationRow[] {
  if (rows.length === 0 || others.length === 0) return [...rows];
  const otherTexts = new Set(others.map(String));
  return rows.filter(row => !otherTexts.has(String(row)));
}

function mapById(rows: readonly LedgerRow[]): Map<string, LedgerRow> {
  return new Map(rows.map(row => [row[CELL.id], row]));
}

/** Whether an edit from `before` to `after` leaves every allocation as it is. */
function keepsAllocations(before: LedgerItem, after: LedgerItem): boolean {
  return (
    before.row[CELL.kind] === after.row[CELL.kind] &&
    before.row[CELL.createdAt] === after.row[CELL.createdAt] &&
    getPayableMinor(before.row) === getPayableMinor(after.row) &&
    isEqual(before.allocations, after.allocations)
  );
}

/** Returns `items` without the edits that leave every allocation as it is, such as a change of date. */
function selectAllocationItems({
  removed,
  added,
}: RowChanges<LedgerItem>): RowChanges<LedgerItem> {
  const removedById = new Map(removed.map(item => [item.row[CELL.id], item]));
  const keptIds = new Set<string>();
  for (const after of added) {
    const before = removedById.get(after.row[CELL.id]);
    if (before && keepsAllocations(before, after))
      keptIds.add(after.row[CELL.id]);
  }
  const isSelected = ({ row }: LedgerItem): boolean =>
    !keptIds.has(row[CELL.id]);
  return {
    removed: removed.filter(isSelected),
    added: added.filter(isSelected),
  };
}

/** One batch of changes to a party's entries. It reads the ledger as it was before the batch. */
class AllocationUpdate {
  private readonly ledger: Ledger;
  private readonly list: SortedList<AllocationRow>;
  private readonly removedById: Map<string, LedgerRow>;
  private readonly addedById: Map<string, LedgerRow>;
  /** The rows that `readUnchangedRows` has found so far. */
  private readonly unchangedById = new Map<string, LedgerRow>();

  constructor(
    private readonly tx: Transaction,
    private readonly partyId: string,
    private readonly items: RowChanges<LedgerItem>,
  ) {
    this.ledger = ledgerOf(tx, partyId);
    this.list = getAllocationList(tx, partyId);
    this.removedById = mapById(items.removed.map(({ row }) => row));
    this.addedById = mapById(items.added.map(({ row }) => row));
  }

  async run(): Promise<RowChanges> {
    const { removed, added } = await this.findAllocationChanges();
    await this.list.update(removed, added);
    const changesById = new Map<string, number>();
    const countRows = (rows: AllocationRow[], sign: 1 | -1): void => {
      for (const [, billId, , paymentId, , appliedMinor] of rows)
        for (const id of [billId, paymentId])
          changesById.set(id, (changesById.get(id) ?? 0) + sign * appliedMinor);
    };
    countRows(removed, -1);
    countRows(added, 1);
    return this.findLedgerChanges(changesById);
  }

  /**
   * Returns each bill that `items` change or name, with the `createdAt` of the first payment to apply afresh.
   * Payments apply in order of creation, so on an unchanged bill the earlier ones stand.
   */
  private findAffectedBills(items: readonly LedgerItem[]): Map<string, number> {
    const startsByBill = new Map<string, number>();
    for (const { row, allocations = [] } of items) {
      if (row[CELL.kind] === 'credit') startsByBill.set(row[CELL.id], 0);
      for (const { billId } of allocations) {
        const start = this.isChanged(billId) ? 0 : row[CELL.createdAt];
        startsByBill.set(
          billId,
          Math.min(start, startsByBill.get(billId) ?? start),
        );
      }
    }
    return startsByBill;
  }

  private async findAllocationChanges(): Promise<RowChanges<AllocationRow>> {
    const { list, unchangedById } = this;
    const { removed, added } = selectAllocationItems(this.items);
    const startsByBill = this.findAffectedBills(removed.concat(added));
    const billIds = [...startsByBill.keys()];
    if (billIds.length === 0) return { removed: [], added: [] };
    const [isListEmpty] = await Promise.all([
      list.isEmpty(),
      this.readUnchangedRows(billIds),
    ]);
    const readOldRows = (id: string): Promise<AllocationRow[]> => {
      const bill =
        findBill(this.removedById, id) ?? findBill(unchangedById, id);
      return readBillAllocations(
        list,
        getBillCreatedAt(bill),
        id,
        startsByBill.get(id),
      );
    };
    const oldRows = isListEmpty
      ? []
      : (await Promise.all(billIds.map(readOldRows))).flat();

    const oldRowsByBill = groupBy(oldRows, ([, billId]) => billId);
    const getAvailableMinor = (id: string): number => {
      const changedBill = findBill(this.addedById, id);
      if (changedBill) return getPayableMinor(changedBill);
      const bill = findBill(unchangedById, id);
      const releasedMinor = sumOf(
        oldRowsByBill.get(id) ?? [],
        ([, , , , , appliedMinor]) => appliedMinor,
      );
      return bill ? getUnallocatedCreditMinor(bill) + releasedMinor : 0;
    };
    const removedIds = new Set(removed.map(({ row }) => row[CELL.id]));
    const rowsByBill = groupBy(
      oldRows
        .filter(([, , , paymentId]) => !removedIds.has(paymentId))
        .concat(added.flatMap(toAllocationRows)),
      ([, billId]) => billId,
    );
    const newRows = [...rowsByBill].flatMap(([id, rows]) =>
      applyToBill(
        rows,
        findBill(this.addedById, id) ?? findBill(unchangedById, id),
        getAvailableMinor(id),
      ),
    );
    return {
      removed: subtractRows(oldRows, newRows),
      added: subtractRows(newRows, oldRows),
    };
  }

  /** `changesById` holds the change in each entry's `allocatedMinor`. */
  private async findLedgerChanges(
    changesById: ReadonlyMap<string, number>,
  ): Promise<RowChanges> {
    const [storedRows, otherRows] = await Promise.all([
      this.readStoredRows([...this.removedById.values()]),
      this.readUnchangedRows(
        [...changesById.keys()].filter(id => changesById.get(id) !== 0),
      ),
    ]);
    const removed = [...storedRows, ...otherRows];
    const oldRowsById = mapById(removed);
    const added = [...this.addedById.values(), ...otherRows].map(row => {
      const id = row[CELL.id];
      const allocatedMinor =
        (oldRowsById.get(id)?.[CELL.allocatedMinor] ?? 0) +
        (changesById.get(id) ?? 0);
      return replaceCell(row, CELL.allocatedMinor, allocatedMinor);
    });
    return { removed, added };
  }

  private isChanged(id: string): boolean {
    return this.addedById.has(id) || this.removedById.has(id);
  }

  /** Returns the ledger's rows for those of `ids` that it holds and that this batch does not change. */
  private async readUnchangedRows(
    ids: readonly string[],
  ): Promise<LedgerRow[]> {
    const { unchangedById } = this;
    const unreadIds = ids.filter(
      id => !this.isChanged(id) && !unchangedById.has(id),
    );
    // A rebuild starts from an empty ledger, and must not read a record that it has set aside.
    if (unreadIds.length > 0 && !(await this.ledger.isEmpty())) {
      const stored = await getExisting(this.tx, 'entries', unreadIds);
      const rows = await this.readStoredRows(
        stored
          .filter(
            ({ record }) => record.partyId === this.partyId && !record.deleted,
          )
          .map(({ record }) => toLedgerRow(record)),
      );
      for (const row of rows) unchangedById.set(row[CELL.id], row);
    }
    return ids
      .map(id => unchangedById.get(id))
      .filter(row => row !== undefined);
  }

  private readStoredRows(keys: readonly LedgerRow[]): Promise<LedgerRow[]> {
    return Promise.all(
      keys.map(async key => {
        const row = await this.ledger.find(key);
        if (!row) throw new DamageError(getLedgerKey(this.tx, this.partyId));
        return row;
      }),
    );
  }
}

/**
 * Updates a party's allocations for a batch of changed entries, before its ledger is updated. Returns the ledger rows
 * to remove and to add: those of `items`, and those of other entries whose `allocatedMinor` changes with them.
 */
export async function updateAllocations(
  tx: Transaction,
  partyId: string,
  items: RowChanges<LedgerItem>,
): Promise<RowChanges> {
  const hasAllocations =
    items.added.some(({ allocations }) => allocations) ||
    !(await getAllocationList(tx, partyId).isEmpty());
  if (hasAllocations) return new AllocationUpdate(tx, partyId, items).run();
  return {
    removed: items.removed.map(({ row }) => row),
    added: items.added.map(({ row }) => row),
  };
}
