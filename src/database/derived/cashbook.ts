import { isAccountOpening } from '../../domain/cash/balanceEntries';
import { moneyDirection, type Posting } from '../../domain/ledger/postings';
import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import { type PostingChanges, updateOpenings } from './accountOpenings';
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

function toMovementRows(postings: readonly Posting[]): PostingRow[] {
  return postings.filter(posting => moneyDirection(posting) !== 0).map(rowOf);
}

function applyChanges(
  tx: Transaction,
  { removed, added }: PostingChanges,
): Promise<unknown> {
  return Promise.all([
    cashbookOf(tx).update(toMovementRows(removed), toMovementRows(added)),
    countPostings(tx, removed, added),
  ]);
}

/** The cashbook's list, and the figures of each day, month and account. */
export const cashbook: Index<'entries', PostingRow> = {
  toRow: ({ record }, isLive) => (isLive ? rowOf(record) : undefined),
  async update(tx, removedRows, addedRows) {
    const removed = removedRows.map(postingOf);
    const added = addedRows.map(postingOf);
    const selectChanges = (
      predicate: (posting: Posting) => boolean,
    ): PostingChanges => ({
      removed: removed.filter(predicate),
      added: added.filter(predicate),
    });
    const openings = selectChanges(isAccountOpening);
    const others = selectChanges(posting => !isAccountOpening(posting));
    await applyChanges(tx, others);
    await applyChanges(tx, await updateOpenings(tx, openings, others));
  },
};
