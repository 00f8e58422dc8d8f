import { movesOf } from '../../domain/cash/cashflow';
import { cashbookOf } from '../derived/cashbook';
import { createLivePredicate } from '../derived/deletedParties';
import { postingOf } from '../derived/postingRows';
import type { Posting } from '../../domain/ledger/postings';
import type { Transaction } from '../transaction';
import { type AccountScope, accountsIn } from './cashFigures';
import {
  type Cursor,
  getCountedPeriod,
  type Listing,
  remainingRange,
} from './pages';

const STRIDE = 1000;

/** Counts a stretch of the cashbook from its list alone, which is far quicker than reading the entries. */
export async function countCashLines(
  tx: Transaction,
  listing: Listing & { scope: AccountScope },
  counts: (posting: Posting) => boolean,
  cursor?: Cursor,
): Promise<{ count: number; next?: Cursor }> {
  const period = getCountedPeriod(tx, listing.period);
  const [accountIds, isLive, rows] = await Promise.all([
    accountsIn(tx, listing.scope),
    createLivePredicate(tx),
    cashbookOf(tx).range({
      ...remainingRange({ ...listing, period }, cursor),
      limit: STRIDE,
    }),
  ]);
  const counted = rows
    .map(postingOf)
    .filter(
      posting =>
        isLive(posting) &&
        counts(posting) &&
        movesOf(posting).some(({ accountId }) => accountIds.has(accountId)),
    );
  const last = rows[STRIDE - 1];
  return { count: counted.length, next: last && { place: last } };
}
