import { addDays, type Day, daysBetween } from '../../domain/calendar/days';
import type { Entry } from '../../domain/records';
import {
  getOccurrenceId,
  parseOccurrenceId,
  UNDONE_FIELDS,
} from '../../domain/repeats/occurrences';
import { editRecord, replaceRecord } from '../putRecord';
import { getCatalog } from '../queries/catalog';
import { getCount } from '../queries/drawer';
import { listAttachments } from '../queries/entries';
import { getEntryCover } from '../queries/entryCover';
import { getRecord, requireRecord } from '../stored';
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

async function isReferenced(
  tx: Transaction,
  entryId: string,
): Promise<boolean> {
  if ((await listAttachments(tx, entryId)).length > 0) return true;
  const cover = await getEntryCover(tx, entryId);
  return cover?.paidBy.some(({ isAllocated }) => isAllocated) ?? false;
}

/**
 * Makes a repeat's entry settle the day that it is now dated, so that the future day of its id waits again.
 * It keeps its id if that day has an entry of the repeat, or if another record refers to it.
 */
async function moveOccurrence(tx: Transaction, entry: Entry): Promise<void> {
  const occurrence = parseOccurrenceId(entry.id);
  if (!occurrence || occurrence.day <= tx.today) return;
  const id = getOccurrenceId({ ...occurrence, day: entry.date });
  if (await getRecord(tx, 'entries', id)) return;
  if (await isReferenced(tx, entry.id)) return;
  await replaceRecord(tx, 'entries', { ...entry, id });
  await editRecord(tx, 'entries', { id: entry.id, ...UNDONE_FIELDS });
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
    await moveOccurrence(tx, await saveEntry(tx, { id, date, dueDate }));
  }
}
