import { moneyDirection } from '../../domain/ledger/postings';
import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import {
  POSTING_KEY_LENGTH,
  postingOf,
  type PostingRow,
  rowOf,
} from './postingRows';
import { countPostings } from './totals';
import type { Index } from './types';

/** Every live entry that moved money, in the book's order. */
export function cashbookOf(tx: Transaction): SortedList<PostingRow> {
  return new SortedList(tx, tx.keys.derived('cashbook'), {
    keyLength: POSTING_KEY_LENGTH,
    measure: () => [],
  });
}

function movesMoney(row: PostingRow): boolean {
  return moneyDirection(postingOf(row)) !== 0;
}

/** The cashbook's list, and the figures of each day, month and account. */
export const cashbook: Index<'entries', PostingRow> = {
  toRow: ({ record }, isLive) => (isLive ? rowOf(record) : undefined),
  update: (tx, removed, added) =>
    Promise.all([
      cashbookOf(tx).update(
        removed.filter(movesMoney),
        added.filter(movesMoney),
      ),
      countPostings(tx, removed.map(postingOf), added.map(postingOf)),
    ]),
};
