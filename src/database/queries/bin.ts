import { BIN_DAYS, daysLeftInBin } from '../../domain/records/bin';
import { DAY_MS } from '../../domain/calendar/days';
import type { Binnable, Party } from '../../domain/records';
import { getBinTimeMs } from '../binClock';
import { type Queued, readQueue } from '../derived/queues';
import { getTotals } from '../derived/totals';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { type Page, type PageRequest, SCREENFUL } from './pages';

export type BinLine = Extract<Queued, { collection: Binnable }> & {
  daysLeft: number;
  /** An entry's or a repeat's party. */
  party?: Party;
};

/** What can still be restored, latest deletion first. */
export async function binPage(
  tx: Transaction,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<BinLine>> {
  const nowMs = await getBinTimeMs(tx);
  const items = await readQueue(tx, 'bin', {
    above: [0, nowMs - BIN_DAYS * DAY_MS + 1],
    below: cursor?.place,
    descending: true,
    limit,
  });
  // One that another phone put to use is listed as archived, until sync takes it out of the bin.
  const { uses } = await getTotals(tx);
  const isArchived = ({ collection, record }: Queued): boolean =>
    (collection === 'accounts' || collection === 'categories') &&
    Boolean(uses[collection][record.id]);
  const lines = items
    .filter(item => !isArchived(item))
    .map(async item => ({
      ...item,
      daysLeft: daysLeftInBin(item.place[1], nowMs),
      party:
        item.collection === 'entries' || item.collection === 'repeats'
          ? await getRecord(tx, 'parties', item.record.partyId)
          : undefined,
    }));
  const last = items[limit - 1];
  return {
    lines: (await Promise.all(lines)) as BinLine[],
    next: last && { place: last.place },
  };
}
