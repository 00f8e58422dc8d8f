import { getSearchTags, getSearchText } from '../../domain/search/entrySearch';
import { groupBy } from '../../utils/groupBy';
import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import { addToDigests, collectTerms } from './digests';
import {
  POSTING_KEY_LENGTH,
  postingOf,
  type PostingRow,
  rowOf,
} from './postingRows';
import type { Index } from './types';

export type DaybookRow = readonly [
  ...PostingRow,
  searchText: string,
  ...searchTags: string[],
];

export const SEARCH_TEXT_CELL = 14;

export function getRowTags(row: DaybookRow): string[] {
  return row.slice(SEARCH_TEXT_CELL + 1) as string[];
}

/** Every undeleted entry, by date and time of creation. Those of deleted parties are among them. */
export function getDaybookList(tx: Transaction): SortedList<DaybookRow> {
  return new SortedList(tx, tx.keys.derived('daybook'), {
    keyLength: POSTING_KEY_LENGTH,
    measure: () => [],
  });
}

export const daybook: Index<'entries', DaybookRow> = {
  toRow: ({ record }) =>
    record.deleted
      ? undefined
      : [...rowOf(record), getSearchText(record), ...getSearchTags(record)],
  update: (tx, removed, added) =>
    Promise.all([
      getDaybookList(tx).update(removed, added),
      addToDigests(
        tx,
        [...groupBy(added, row => row[0])].map(([day, rows]) =>
          collectTerms(
            day,
            rows.map(postingOf),
            rows.map(row => row[SEARCH_TEXT_CELL]),
          ),
        ),
      ),
    ]),
};
