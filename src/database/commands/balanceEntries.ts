import {
  type Drawer,
  getAccountOpeningId,
  getCountId,
} from '../../domain/cash/balanceEntries';
import { BUSINESS_ID, type Entry, type Patch } from '../../domain/records';
import { getRecord, requireRecord } from '../stored';
import type { Transaction } from '../transaction';

export interface BalanceEntryTarget
  extends Drawer, Pick<Entry, 'createdAt' | 'enteredAt'> {
  reason: 'opening' | 'count';
  /** 0 for no entry. */
  signedMinor: number;
}

function matchesTarget(entry: Entry, target: BalanceEntryTarget): boolean {
  return (
    entry.reason === target.reason &&
    entry.accountId === target.accountId &&
    (target.reason === 'opening' || entry.date === target.date)
  );
}

/** Skips each id whose entry the owner has edited into something else, such as an expense. Every phone skips the same ones. */
async function findDerivedId(
  tx: Transaction,
  target: BalanceEntryTarget,
): Promise<string> {
  const baseId =
    target.reason === 'count'
      ? getCountId(target)
      : getAccountOpeningId(target.accountId);
  for (let index = 0; ; index++) {
    const id = index === 0 ? baseId : `${baseId}-${index}`;
    const entry = await getRecord(tx, 'entries', id);
    if (!entry || matchesTarget(entry, target)) return id;
  }
}

/** Returns the patches that replace `existing`, the live entries that stand for `target`, with one entry or none. */
export async function planBalanceEntry(
  tx: Transaction,
  target: BalanceEntryTarget,
  existing: readonly Entry[],
): Promise<Patch<Entry>[]> {
  const toDeletion = ({ id }: Entry): Patch<Entry> => ({
    id,
    deleted: true,
    deletedAt: tx.nowMs,
  });
  const { signedMinor, ...fields } = target;
  if (signedMinor === 0) return existing.map(toDeletion);

  const onlyEntry = existing.length === 1 ? existing[0] : undefined;
  const id = onlyEntry?.id ?? (await findDerivedId(tx, target));
  const { currency } = await requireRecord(tx, 'business', BUSINESS_ID);
  return [
    {
      ...fields,
      id,
      kind: signedMinor > 0 ? 'cash_in' : 'cash_out',
      amountMinor: Math.abs(signedMinor),
      amountExpression: undefined,
      enteredAt: target.enteredAt,
      currency,
      note: onlyEntry?.note ?? '',
      deleted: false,
      deletedAt: undefined,
    },
    ...existing.filter(entry => entry.id !== id).map(toDeletion),
  ];
}
