import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import { POSTING_KEY_LENGTH, type PostingRow } from './postingRows';

/** Every undeleted entry that moved money, in the book's order. */
export function cashbookOf(tx: Transaction): SortedList<PostingRow> {
  return new SortedList(tx, tx.keys.cashbook(), {
    keyLength: POSTING_KEY_LENGTH,
    measure: () => [],
  });
}
