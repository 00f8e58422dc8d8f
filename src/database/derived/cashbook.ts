import { isAccountOpening } from '../../domain/cash/balanceEntries';
import { moneyDirection, type Posting } from '../../domain/ledger/postings';
import { SortedList } from '../sortedList';
import type { Transaction } from '../transaction';
import { updateOpenings } from './accountOpenings';
import { readPartyPostings } from './ledgerList';
import {
  POSTING_KEY_LENGTH,
  postingOf,
  type PostingRow,
  rowOf,
} from './postingRows';
import { advanceLastDay, countPostings, type PostingChanges } from './totals';
import type { Index } from './types';

/** Every undeleted entry that moved money, in the book's order. Those of deleted parties are among them. */
export function cashbookOf(tx: Transaction): SortedList<PostingRow> {
  return new SortedList(tx, tx.keys.derived('cashbook'), {
    keyLength: POSTING_KEY_LENGTH,
    measure: () => [],
  });
}

interface CashbookItem {
  row: PostingRow;
  /** Whether the list holds `row` as it is. An account's opening balance is listed under the day that it counts from. */
  isListed: boolean;
  isLive: boolean;
}

/** Applies changes of live postings to the figures. Returns the resulting changes to the effective opening balances. */
async function updateFigures(
  tx: Transaction,
  { removed, added }: PostingChanges,
): Promise<PostingChanges> {
  const selectChanges = (
    predicate: (posting: Posting) => boolean,
  ): PostingChanges => ({
    removed: removed.filter(predicate),
    added: added.filter(predicate),
  });
  const others = selectChanges(posting => !isAccountOpening(posting));
  await advanceLastDay(tx, added);
  await countPostings(tx, others);
  const openings = await updateOpenings(
    tx,
    selectChanges(isAccountOpening),
    others,
  );
  await countPostings(tx, openings);
  return openings;
}

function updateOpeningRows(
  tx: Transaction,
  { removed, added }: PostingChanges,
): Promise<void> {
  return cashbookOf(tx).update(removed.map(rowOf), added.map(rowOf));
}

/** Takes the entries of `deletedIds` out of the figures, and puts those of `restoredIds` back. It reads only their ledgers. */
export async function updateFiguresForParties(
  tx: Transaction,
  deletedIds: readonly string[],
  restoredIds: readonly string[],
): Promise<void> {
  const readPostings = async (ids: readonly string[]): Promise<Posting[]> =>
    (await Promise.all(ids.map(id => readPartyPostings(tx, id)))).flat();
  const [removed, added] = await Promise.all([
    readPostings(deletedIds),
    readPostings(restoredIds),
  ]);
  await updateOpeningRows(tx, await updateFigures(tx, { removed, added }));
}

function getListedRows(items: readonly CashbookItem[]): PostingRow[] {
  return items.filter(item => item.isListed).map(item => item.row);
}

function getLivePostings(items: readonly CashbookItem[]): Posting[] {
  return items.filter(item => item.isLive).map(item => postingOf(item.row));
}

/** The cashbook's list, and the figures of each day, month and account. */
export const cashbook: Index<'entries', CashbookItem> = {
  toRow: ({ record }, isLive) =>
    record.deleted
      ? undefined
      : {
          row: rowOf(record),
          isListed: moneyDirection(record) !== 0 && !isAccountOpening(record),
          isLive,
        },
  async update(tx, removed, added) {
    const [openings] = await Promise.all([
      updateFigures(tx, {
        removed: getLivePostings(removed),
        added: getLivePostings(added),
      }),
      cashbookOf(tx).update(getListedRows(removed), getListedRows(added)),
    ]);
    await updateOpeningRows(tx, openings);
  },
};
