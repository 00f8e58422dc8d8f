import { type Flow, flowOf } from '../../domain/cashflow';
import { addDays } from '../../domain/days';
import { accountsEffectMinor, type Posting } from '../../domain/postings';
import { cashbookOf } from '../derived/cashbook';
import { postingOf } from '../derived/postingRows';
import { getTotals } from '../derived/totals';
import type { Transaction } from '../transaction';
import {
  type AccountScope,
  accountsIn,
  broughtForwardMinor,
} from './cashFigures';
import { type EntryLine, entryLines } from './entries';
import {
  type Listing,
  type Page,
  type PageRequest,
  remainingRange,
  SCREENFUL,
} from './pages';

export interface CashListing extends Listing {
  scope: AccountScope;
  /** Just the entries behind one figure of a summary, or behind all its expenses. */
  only?: Flow | 'expenses';
  matches?: (line: EntryLine) => boolean;
}

export interface CashLine extends EntryLine {
  /** What the entry added to the accounts in scope. 0 for a transfer between two of them. */
  effectMinor: number;
  /** What those accounts held after it. */
  balanceMinor: number;
}

/** How many rows a page looks through once the first screenful has not been enough. */
const SEARCH_STRIDE = 200;

/** The entries that moved money in some accounts. A page is what passes the filters among the next rows. */
export async function cashPage(
  tx: Transaction,
  listing: CashListing,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<CashLine>> {
  const { scope, period, oldestFirst, only, matches } = listing;
  const stride =
    cursor && (only || matches || typeof scope === 'object')
      ? Math.max(limit, SEARCH_STRIDE)
      : limit;
  const [accountIds, { binnedPartyIds }, rows, startMinor] = await Promise.all([
    accountsIn(tx, scope),
    getTotals(tx),
    cashbookOf(tx).range({ ...remainingRange(listing, cursor), limit: stride }),
    cursor?.carriedMinor ??
      broughtForwardMinor(
        tx,
        scope,
        oldestFirst ? period.from : addDays(period.to, 1),
      ),
  ]);
  const binned = new Set<string | undefined>(binnedPartyIds);
  const inScope = ({
    accountId,
    toAccountId = accountId,
    partyId,
  }: Posting): boolean =>
    (accountIds.has(accountId) || accountIds.has(toAccountId)) &&
    !binned.has(partyId);
  const wanted = (posting: Posting): boolean =>
    !only ||
    (only === 'expenses'
      ? posting.kind === 'expense'
      : flowOf(posting) === only);

  let carriedMinor = startMinor;
  const figures = rows
    .map(postingOf)
    .filter(inScope)
    .flatMap(posting => {
      const effectMinor = accountsEffectMinor(posting, accountIds);
      const balanceMinor = oldestFirst
        ? carriedMinor + effectMinor
        : carriedMinor;
      carriedMinor += oldestFirst ? effectMinor : -effectMinor;
      return wanted(posting)
        ? [{ id: posting.id, effectMinor, balanceMinor }]
        : [];
    });
  const entries = await entryLines(
    tx,
    figures.map(({ id }) => id),
  );
  const lines = figures.map(({ effectMinor, balanceMinor }, index) => ({
    ...(entries[index] as EntryLine),
    effectMinor,
    balanceMinor,
  }));
  const last = rows[stride - 1];
  return {
    lines: matches ? lines.filter(matches) : lines,
    next: last && { place: last, carriedMinor },
  };
}
