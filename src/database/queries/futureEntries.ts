import { addDays, dayAt } from '../../domain/calendar/days';
import { getDaybookList } from '../derived/daybook';
import type { Transaction } from '../transaction';

/** Returns the ids of the entries dated after today, oldest first. Only a wrong clock makes them. */
export async function listFutureEntryIds(
  tx: Transaction,
  limit: number,
): Promise<string[]> {
  const rows = await getDaybookList(tx).range({
    above: [addDays(dayAt(tx.nowMs), 1)],
    limit,
  });
  return rows.map(([, , id]) => id);
}
