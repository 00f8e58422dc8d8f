import {
  listMonths,
  type Month,
  monthOf,
  monthPeriod,
  type Period,
} from '../../domain/calendar/days';
import {
  sumTrading,
  type TradingSums,
  type TradingTotals,
} from '../../domain/cash/trading';
import { getTradingKey } from '../derived/totals';
import type { Transaction } from '../transaction';
import { entriesByMonth } from './business';
import { getCountedPeriod } from './pages';

export interface TradingMonth extends TradingTotals {
  month: Month;
}

/** Returns the totals of each whole month that `period` touches, oldest first. It reads one small value a month. */
export async function listTradingMonths(
  tx: Transaction,
  period: Period,
): Promise<TradingMonth[]> {
  const activeMonths = (await entriesByMonth(tx)).map(({ month }) => month);
  return Promise.all(
    listMonths(period).map(async month => {
      const lastMonth = monthOf(getCountedPeriod(tx, monthPeriod(month)).to);
      const sums = await tx.getMany<TradingSums>(
        activeMonths
          .filter(active => active >= month && active <= lastMonth)
          .map(active => getTradingKey(tx, active)),
      );
      return { month, ...sumTrading(sums.map(each => each ?? {})) };
    }),
  );
}

/** Returns the totals of the whole months that `period` touches. */
export async function getTradingTotals(
  tx: Transaction,
  period: Period,
): Promise<TradingTotals> {
  const months = await listTradingMonths(tx, period);
  return sumTrading(months.map(month => month.amountsMinor));
}
