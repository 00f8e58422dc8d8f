import { addDays } from '../../domain/calendar/days';
import { getDaybookList } from '../derived/daybook';
import { readLivePostings } from '../derived/deletedParties';
import { getTotals } from '../derived/totals';
import type { Transaction } from '../transaction';

/** Returns the ids of the entries dated after today, oldest first. Only a wrong clock makes them. */
export async function listFutureEntryIds(
  tx: Transaction,
  limit: number,
): Promise<string[]> {
  if ((await getTotals(tx)).lastDay <= tx.today) return [];
  const postings = await readLivePostings(tx, getDaybookList(tx), {
    above: [addDays(tx.today, 1)],
    limit,
  });
  return postings.map(({ id }) => id);
}
