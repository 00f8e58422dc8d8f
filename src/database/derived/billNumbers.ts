import { getNameKey } from '../../utils/text';
import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import type { Index } from './types';

type BillNumberRow = readonly [
  partyId: string,
  numberKey: string,
  createdAt: number,
  id: string,
];

/** The undeleted bills that have a number: by party, then by the number without its case, spaces and dashes. */
export function getBillNumberList(tx: Transaction): SortedList<BillNumberRow> {
  return new SortedList(tx, tx.keys.derived('billNumbers'), {
    keyLength: 4,
    measure: () => [],
  });
}

/** Returns the ids of a party's latest `limit` bills that have `billNumber`, newest first. */
export async function findBillIds(
  tx: Transaction,
  partyId: string,
  billNumber: string,
  limit: number,
): Promise<string[]> {
  const prefix = [partyId, getNameKey(billNumber)];
  const rows = await getBillNumberList(tx).range({
    above: prefix,
    below: [...prefix, Infinity],
    descending: true,
    limit,
  });
  return rows.map(([, , , id]) => id);
}

export async function listNumberedBills(
  tx: Transaction,
  partyId: string,
): Promise<{ id: string; numberKey: string }[]> {
  // A space sorts before every character of an id.
  const rows = await getBillNumberList(tx).range({
    above: [partyId],
    below: [`${partyId} `],
  });
  return rows.map(([, numberKey, , id]) => ({ id, numberKey }));
}

export const billNumbers: Index<'entries', BillNumberRow> = {
  toRow: ({ record: { partyId, billNumber, createdAt, id, deleted } }) =>
    partyId && billNumber && !deleted
      ? [partyId, getNameKey(billNumber), createdAt, id]
      : undefined,
  update: (tx, removed, added) => getBillNumberList(tx).update(removed, added),
};
