import { addDays, type Day, daysBetween } from '../../domain/calendar/days';
import { editRecord } from '../putRecord';
import { getCatalog } from '../queries/catalog';
import { getCount } from '../queries/drawer';
import { requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { saveEntry } from './entries';

async function deleteCounts(tx: Transaction, date: Day): Promise<void> {
  for (const { id: accountId } of (await getCatalog(tx)).accounts) {
    const count = await getCount(tx, { accountId, date });
    if (count)
      await editRecord(tx, 'counts', {
        id: count.id,
        deleted: true,
        deletedAt: tx.nowMs,
      });
  }
}

/** Moves entries that a wrong clock dated to `date`. A bill keeps its days of credit, and the wrong day's counts are deleted. */
export async function correctEntryDates(
  tx: Transaction,
  entryIds: readonly string[],
  date: Day,
): Promise<void> {
  for (const id of entryIds) {
    const entry = await requireRecord(tx, 'entries', id);
    await deleteCounts(tx, entry.date);
    const dueDate =
      entry.dueDate && addDays(date, daysBetween(entry.date, entry.dueDate));
    await saveEntry(tx, { id, date, dueDate });
  }
}
