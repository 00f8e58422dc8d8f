import {
  cashSummary,
  getCatalog,
  getTradingTotals,
  listTradingMonths,
  requireRecord,
  type TradingMonth,
  type Transaction,
} from '../../database';
import type { Period } from '../../domain/calendar/days';
import type { CashSummary } from '../../domain/cash/cashflow';
import type { TradingTotals } from '../../domain/cash/trading';
import { type Account, type Business, BUSINESS_ID } from '../../domain/records';

/** The book's own figures for a year, which the workbook's sheets must add up to. */
export interface YearTotals {
  business: Business;
  period: Period;
  months: TradingMonth[];
  trading: TradingTotals;
  accounts: { account: Account; summary: CashSummary }[];
}

export async function readYearTotals(
  tx: Transaction,
  period: Period,
): Promise<YearTotals> {
  const [business, months, catalog] = await Promise.all([
    requireRecord(tx, 'business', BUSINESS_ID),
    listTradingMonths(tx, period),
    getCatalog(tx),
  ]);
  return {
    business,
    period,
    months,
    trading: await getTradingTotals(tx, period),
    accounts: await Promise.all(
      catalog.accounts.map(async account => ({
        account,
        summary: await cashSummary(tx, { accountId: account.id }, period),
      })),
    ),
  };
}
