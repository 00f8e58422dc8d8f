import type { Day } from '../../domain/calendar/days';
import type { CashSummary } from '../../domain/cash/cashflow';
import {
  type CreditChange,
  getCreditChange,
} from '../../domain/cash/dayCredit';
import { sumOf } from '../../domain/money/amounts';
import type { Account } from '../../domain/records';
import { getDaybookList } from '../derived/daybook';
import { readLivePostings } from '../derived/deletedParties';
import { rangeOf } from '../derived/postingRows';
import type { Transaction } from '../transaction';
import { type AccountScope, accountsIn, cashSummary } from './cashFigures';
import { getCatalog } from './catalog';
import { getCountedPeriod } from './pages';

export interface DaySummary {
  scope: AccountScope;
  date: Day;
  summary: CashSummary;
  /** The accounts outside `scope` that hold money or moved some that day. */
  otherAccounts: { account: Account; summary: CashSummary }[];
  credit: CreditChange;
}

export async function getDaySummary(
  tx: Transaction,
  scope: AccountScope,
  date: Day,
): Promise<DaySummary> {
  const period = getCountedPeriod(tx, { from: date, to: date });
  const [summary, accountIds, { accounts }, postings] = await Promise.all([
    cashSummary(tx, scope, period),
    accountsIn(tx, scope),
    getCatalog(tx),
    readLivePostings(tx, getDaybookList(tx), rangeOf(period)),
  ]);
  const otherAccounts = await Promise.all(
    accounts
      .filter(({ id }) => !accountIds.has(id))
      .map(async account => ({
        account,
        summary: await cashSummary(tx, { accountId: account.id }, period),
      })),
  );
  const changes = postings.map(getCreditChange);
  return {
    scope,
    date,
    summary,
    otherAccounts: otherAccounts.filter(
      ({ summary: { inMinor, outMinor, closingMinor } }) =>
        inMinor > 0 || outMinor > 0 || closingMinor !== 0,
    ),
    credit: {
      givenMinor: sumOf(changes, change => change.givenMinor),
      collectedMinor: sumOf(changes, change => change.collectedMinor),
    },
  };
}
