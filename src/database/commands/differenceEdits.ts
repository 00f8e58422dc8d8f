import { getSignedMinor } from '../../domain/cash/balanceEntries';
import type { Entry } from '../../domain/records';
import { editRecord } from '../putRecord';
import { getCount } from '../queries/drawer';
import type { Transaction } from '../transaction';

async function addToCount(
  tx: Transaction,
  entry: Entry | undefined,
  sign: 1 | -1,
): Promise<void> {
  if (entry?.reason !== 'count' || entry.deleted) return;
  const count = await getCount(tx, entry);
  if (count)
    await editRecord(tx, 'counts', {
      id: count.id,
      differenceMinor: count.differenceMinor + sign * getSignedMinor(entry),
    });
}

/** Carries the owner's change of a difference entry over to its count. Otherwise sync would undo the change. */
export async function updateCountForEntry(
  tx: Transaction,
  before: Entry | undefined,
  after: Entry,
): Promise<void> {
  const isDifference = before?.reason === 'count' || after.reason === 'count';
  if (!isDifference || before?.editId === after.editId) return;
  await addToCount(tx, before, -1);
  await addToCount(tx, after, 1);
}
