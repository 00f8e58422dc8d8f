import { type Month, monthOf } from '../../domain/calendar/days';
import { addToSum } from '../../domain/cash/cashflow';
import {
  TRADING_FIGURES,
  TRADING_RULES,
  type TradingFigure,
  type TradingSums,
} from '../../domain/cash/trading';
import { groupBy } from '../../utils/groupBy';
import type { Transaction } from '../transaction';
import type { Index } from './types';

type TradingRow = readonly [
  month: Month,
  figure: TradingFigure,
  amountMinor: number,
];

export function getTradingKey(tx: Transaction, month: Month): string {
  return tx.keys.derived(`trading/${month}`);
}

async function addRows(
  tx: Transaction,
  rows: readonly TradingRow[],
  sign: 1 | -1,
): Promise<void> {
  await Promise.all(
    [...groupBy(rows, row => row[0])].map(async ([month, monthRows]) => {
      const sums = await tx.edit<TradingSums>(getTradingKey(tx, month), {});
      for (const [, figure, amountMinor] of monthRows)
        addToSum(sums, figure, sign * amountMinor);
    }),
  );
}

/** Each month's sales, purchases and expenses, and what is shown apart. An entry counts toward one figure at most. */
export const tradingSums: Index<'entries', TradingRow> = {
  toRow({ record }, isLive) {
    if (!isLive) return undefined;
    for (const figure of TRADING_FIGURES) {
      const amountMinor = TRADING_RULES[figure](record);
      if (amountMinor) return [monthOf(record.date), figure, amountMinor];
    }
    return undefined;
  },
  async update(tx, removed, added) {
    await addRows(tx, removed, -1);
    await addRows(tx, added, 1);
  },
};
