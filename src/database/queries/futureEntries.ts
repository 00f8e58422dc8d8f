import { addDays, type Day } from '../../domain/calendar/days';
import { getDaybookList } from '../derived/daybook';
import type { Transaction } from '../transaction';

/** Returns the ids of the entries dated after `today`, oldest first. Only a wrong clock makes them. */
export async function listFutureEntryIds(
  tx: Transaction,
  today: Day,
  limit: number,
): Promise<string[]> {
  const rows = await getDaybookList(tx).range({
    above: [addDays(today, 1)],
    limit,
  });
  return rows.map(([, , id]) => id);
}
