import type { Day } from '../../domain/calendar/days';
import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import type { Index } from './types';

export type CountRow = readonly [
  accountId: string,
  date: Day,
  id: string,
  countedMinor: number,
];

/** Every drawer count, by account and then by day. */
export function getCountList(tx: Transaction): SortedList<CountRow> {
  return new SortedList(tx, tx.keys.derived('counts'), {
    keyLength: 3,
    measure: () => [],
  });
}

export const countList: Index<'counts', CountRow> = {
  toRow: ({ record: { accountId, date, id, countedMinor } }, isLive) =>
    isLive ? [accountId, date, id, countedMinor] : undefined,
  update: (tx, removed, added) => getCountList(tx).update(removed, added),
};
