import {
  balanceAfterMinor,
  getPartySummary,
  getRecord,
  listAllocatedBills,
  type Transaction,
} from '../../database';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { Entry } from '../../domain/records';

export interface Receipt {
  entry: Entry;
  party?: PartySummary;
  balanceAfterMinor?: number;
  /** The bills that a payment was chosen for. */
  allocatedBills: Entry[];
}

/** An entry that is in the bin, alone or with its party, has no receipt. */
export async function readReceipt(
  tx: Transaction,
  entryId: string,
): Promise<Receipt | undefined> {
  const entry = await getRecord(tx, 'entries', entryId);
  const party = await getPartySummary(tx, entry?.partyId);
  if (!entry || entry.deleted || (entry.partyId && !party)) return undefined;
  return {
    entry,
    party,
    balanceAfterMinor: await balanceAfterMinor(tx, entryId),
    allocatedBills: await listAllocatedBills(tx, entry),
  };
}
