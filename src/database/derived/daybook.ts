import type { Day } from '../../domain/calendar/days';
import { getSearchText } from '../../domain/search/entrySearch';
import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import { addToDayDigests } from './dayDigests';
import { postingOf, type PostingRow, rowOf } from './postingRows';
import type { Index } from './types';

export type DaybookRow = readonly [
  date: Day,
  createdAt: number,
  id: string,
  searchText: string,
  posting: PostingRow,
];

/** Every live entry, by date and time of creation. */
export function getDaybookList(tx: Transaction): SortedList<DaybookRow> {
  return new SortedList(tx, tx.keys.derived('daybook'), {
    keyLength: 3,
    measure: () => [],
  });
}

export const daybook: Index<'entries', DaybookRow> = {
  toRow: ({ record }, isLive) =>
    isLive
      ? [
          record.date,
          record.createdAt,
          record.id,
          getSearchText(record),
          rowOf(record),
        ]
      : undefined,
  update: (tx, removed, added) =>
    Promise.all([
      getDaybookList(tx).update(removed, added),
      addToDayDigests(
        tx,
        added.map(([day, , , text, postingRow]) => ({
          day,
          text,
          posting: postingOf(postingRow),
        })),
      ),
    ]),
};
