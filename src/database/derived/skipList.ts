import type { Day, Period } from '../../domain/calendar/days';
import { getSkipPeriod } from '../../domain/repeats/schedule';
import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import type { Index } from './types';

type SkipRow = readonly [to: Day, id: string, from: Day, repeatId: string];

export interface SkipSummary extends Period {
  id: string;
  repeatId: string;
}

/** Sorted by last day, so that the current skips are read without the past ones. */
function getSkipList(tx: Transaction): SortedList<SkipRow> {
  return new SortedList(tx, tx.keys.derived('skips'), {
    keyLength: 2,
    measure: () => [1],
  });
}

/** Returns the skips that end on or after `day`, the one that ends last at the end. */
export async function listSkipsFrom(
  tx: Transaction,
  day: Day,
): Promise<SkipSummary[]> {
  const rows = await getSkipList(tx).range({ above: [day] });
  return rows.map(([to, id, from, repeatId]) => ({ id, repeatId, from, to }));
}

export const skipList: Index<'skips', SkipRow> = {
  toRow({ record }) {
    const period = getSkipPeriod(record);
    return period && [period.to, record.id, period.from, record.repeatId];
  },
  update: (tx, removed, added) => getSkipList(tx).update(removed, added),
};
