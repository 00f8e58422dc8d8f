import {
  addDays,
  type Day,
  dayAt,
  daysOf,
  monthOf,
  monthPeriod,
} from '../../domain/calendar/days';
import { getDaybookList } from '../derived/daybook';
import { readLivePostings } from '../derived/deletedParties';
import { getDigests } from '../derived/digests';
import { getTotals } from '../derived/totals';
import type { Transaction } from '../transaction';

/** Returns false only if no entry is dated `from` or later. It takes one call to storage, where the day book takes one for each level. */
async function mayHaveEntriesFrom(
  tx: Transaction,
  from: Day,
): Promise<boolean> {
  const month = monthOf(from);
  const [totals, digests] = await Promise.all([
    getTotals(tx),
    getDigests(tx, daysOf({ from, to: monthPeriod(month).to })),
  ]);
  return (
    digests.some(Boolean) ||
    Object.keys(totals.entries).some(each => each > month)
  );
}

/** Returns the ids of the entries dated after today, oldest first. Only a wrong clock makes them. */
export async function listFutureEntryIds(
  tx: Transaction,
  limit: number,
): Promise<string[]> {
  const tomorrow = addDays(dayAt(tx.nowMs), 1);
  if (!(await mayHaveEntriesFrom(tx, tomorrow))) return [];
  const postings = await readLivePostings(tx, getDaybookList(tx), {
    above: [tomorrow],
    limit,
  });
  return postings.map(({ id }) => id);
}
