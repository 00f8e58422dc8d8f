import {
  type Day,
  type Month,
  monthPeriod,
  type Period,
} from '../../domain/calendar/days';
import {
  type CashSummary,
  flowsIn,
  summarise,
} from '../../domain/cash/cashflow';
import { cashbookOf } from '../derived/cashbook';
import type { Transaction } from '../transaction';
import { type CashLine, cashPage } from './cashbook';
import {
  type AccountBalances,
  accountBalances,
  type AccountScope,
  accountsBalanceMinor,
  accountsIn,
  cashSummary,
  getTallies,
  prefetchTallies,
} from './cashFigures';
import { type CountLine, listCounts } from './drawer';
import {
  type Cursor,
  getCountedPeriod,
  type Page,
  type PageRequest,
  remainingRange,
  SCREENFUL,
} from './pages';

export interface CashbookFigures extends AccountBalances {
  balanceMinor: number;
  today: CashSummary;
  month: CashSummary;
}

/** All that the cashbook shows around its list. */
export async function cashbookFigures(
  tx: Transaction,
  scope: AccountScope,
  shownMonth: Month,
  day: Day,
): Promise<CashbookFigures> {
  const [balances, balanceMinor, today, month] = await Promise.all([
    accountBalances(tx),
    accountsBalanceMinor(tx, scope),
    cashSummary(tx, scope, { from: day, to: day }),
    cashSummary(tx, scope, monthPeriod(shownMonth)),
  ]);
  return { ...balances, balanceMinor, today, month };
}

export interface CheckedCount extends CountLine {
  /** False if entries have changed since, so that the book ends the day at another figure. */
  isCurrent: boolean;
}

export interface CashbookLine {
  date: Day;
  /** The day's counts of the accounts in scope. */
  counts: CheckedCount[];
  /** Absent for a day that was counted and moved no money. */
  movement?: CashLine;
  /** What the day opened with. It is true of a day's newest line. */
  openedMinor?: number;
}

/** Returns the days of `month` from the cursor that ends a page to the one that starts it. */
function getPagePeriod(month: Month, start?: Cursor, end?: Cursor): Period {
  const { from, to } = monthPeriod(month);
  return {
    from: end ? (end.place[0] as Day) : from,
    to: start ? (start.place[0] as Day) : to,
  };
}

/** Loads at once the tallies and the rows that a month's first page reads one after another. */
function prefetchMonth(tx: Transaction, month: Month): Promise<unknown> {
  const period = monthPeriod(month);
  return Promise.all([
    prefetchTallies(tx, month),
    cashbookOf(tx).range({
      ...remainingRange({ period }, undefined),
      // Some rows belong to accounts that are out of scope.
      limit: 2 * SCREENFUL,
    }),
  ]);
}

async function checkCount(
  tx: Transaction,
  count: CountLine,
): Promise<CheckedCount> {
  const { accountId, date, countedMinor } = count;
  const period = getCountedPeriod(tx, { from: date, to: date });
  const { closingMinor } = await cashSummary(tx, { accountId }, period);
  return { ...count, isCurrent: closingMinor === countedMinor };
}

/** A month of the cashbook, newest first. */
export async function cashbookPage(
  tx: Transaction,
  scope: AccountScope,
  month: Month,
  request?: PageRequest,
): Promise<Page<CashbookLine>> {
  const accountIds = await accountsIn(tx, scope);
  const period = monthPeriod(month);
  const [page, countsByAccount] = await Promise.all([
    cashPage(tx, { scope, period }, request),
    Promise.all([...accountIds].map(id => listCounts(tx, id, period))),
    request?.cursor ? undefined : prefetchMonth(tx, month),
  ]);
  const { from, to } = getPagePeriod(month, request?.cursor, page.next);
  const pageCounts = await Promise.all(
    countsByAccount
      .flat()
      .filter(({ date }) => date >= from && date <= to)
      .map(count => checkCount(tx, count)),
  );
  const days = [
    ...new Set([...page.lines, ...pageCounts].map(({ date }) => date)),
  ]
    .sort()
    .reverse();
  const tallies = await getTallies(tx, days);

  const lines = days.flatMap((date, index): CashbookLine[] => {
    const tally = tallies[index] ?? {};
    const counts = pageCounts.filter(count => count.date === date);
    if (flowsIn(tally, accountIds).length === 0) return [{ date, counts }];
    const changeMinor = summarise(0, [tally], accountIds).closingMinor;
    return page.lines
      .filter(movement => movement.date === date)
      .map(movement => ({
        date,
        counts,
        movement,
        openedMinor: movement.balanceMinor - changeMinor,
      }));
  });
  return { lines, next: page.next };
}
