import { addDays, type Day, daysBetween } from '../../domain/calendar/days';
import { editRecord } from '../putRecord';
import { getCount } from '../queries/drawer';
import { requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { saveEntry } from './entries';

/** Moves entries that a wrong clock dated to `date`. A bill keeps its days of credit, and a count of the wrong day is dropped. */
export async function correctEntryDates(
  tx: Transaction,
  entryIds: readonly string[],
  date: Day,
): Promise<void> {
  for (const id of entryIds) {
    const entry = await requireRecord(tx, 'entries', id);
    const count = await getCount(tx, entry);
    if (count)
      await editRecord(tx, 'counts', {
        id: count.id,
        deleted: true,
        deletedAt: tx.nowMs,
      });
    const dueDate =
      entry.dueDate && addDays(date, daysBetween(entry.date, entry.dueDate));
    await saveEntry(tx, { id, date, dueDate });
  }
}
