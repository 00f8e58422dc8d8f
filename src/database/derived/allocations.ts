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

/** The `billCreatedAt` of an allocation whose bill is not in the ledger. */
const ABSENT_BILL_CREATED_AT = -1;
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

export function readBillAllocations(
  list: SortedList<AllocationRow>,
  billCreatedAt: number,
  billId: string,
): Promise<AllocationRow[]> {
  const prefix = [billCreatedAt, billId];
  return list.range({ above: prefix, below: [...prefix, Infinity] });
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

/** Returns one bill's allocations, applied in their payments' order of creation until nothing is left of `bill`. */
function applyToBill(
  rows: readonly AllocationRow[],
  bill: LedgerRow | undefined,
): AllocationRow[] {
  const applied: AllocationRow[] = [];
  let remainingMinor = bill ? getPayableMinor(bill) : 0;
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
  const otherTexts = new Set(others.map(String));
  return rows.filter(row => !otherTexts.has(String(row)));
}

function mapById(rows: readonly LedgerRow[]): Map<string, LedgerRow> {
  return new Map(rows.map(row => [row[CELL.id], row]));
}

/** One batch of changes to a party's entries. It reads the ledger as it was before the batch. */
class AllocationUpdate {
  private readonly ledger: Ledger;
  private readonly list: SortedList<AllocationRow>;
  private readonly removedById: Map<string, LedgerRow>;
  private readonly addedById: Map<string, LedgerRow>;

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

  /** Applies afresh the allocations of each bill that changed, or that a changed payment names. */
  private async findAllocationChanges(): Promise<RowChanges<AllocationRow>> {
    const { list, items } = this;
    const affectedBillIds = new Set(
      [...items.removed, ...items.added].flatMap(({ row, allocations = [] }) =>
        row[CELL.kind] === 'credit'
          ? [row[CELL.id]]
          : allocations.map(({ billId }) => billId),
      ),
    );
    const unchangedById = mapById(
      await this.readUnchangedRows([...affectedBillIds]),
    );
    const readOldRows = (id: string): Promise<AllocationRow[]> => {
      const bill =
        findBill(this.removedById, id) ?? findBill(unchangedById, id);
      return readBillAllocations(list, getBillCreatedAt(bill), id);
    };
    const idsToRead = (await list.isEmpty()) ? [] : [...affectedBillIds];
    const oldRows = (await Promise.all(idsToRead.map(readOldRows))).flat();
    const rowsByBill = groupBy(
      oldRows
        .filter(([, , , paymentId]) => !this.removedById.has(paymentId))
        .concat(items.added.flatMap(toAllocationRows)),
      ([, billId]) => billId,
    );
    const newRows = [...rowsByBill].flatMap(([id, rows]) =>
      applyToBill(
        rows,
        findBill(this.addedById, id) ?? findBill(unchangedById, id),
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

  /** Returns the ledger's rows for those of `ids` that it holds and that this batch does not change. */
  private async readUnchangedRows(
    ids: readonly string[],
  ): Promise<LedgerRow[]> {
    // A rebuild starts from an empty ledger, and must not read a record that it has set aside.
    if (await this.ledger.isEmpty()) return [];
    const stored = await getExisting(
      this.tx,
      'entries',
      ids.filter(id => !this.addedById.has(id) && !this.removedById.has(id)),
    );
    return this.readStoredRows(
      stored
        .filter(
          ({ record }) => record.partyId === this.partyId && !record.deleted,
        )
        .map(({ record }) => toLedgerRow(record)),
    );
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
