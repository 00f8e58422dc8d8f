import type { Posting } from '../ledger/postings';
import { sumOf } from '../money/amounts';
import { addToSum } from './cashflow';
import { getSignedMinor } from './balanceEntries';

/** Returns what a party's entry adds to the value of the goods traded: a bill's amount, or minus a return or a discount. */
function getGoodsMinor({
  kind,
  reason,
  amountMinor,
  discountMinor,
}: Posting): number | undefined {
  if (kind === 'credit') return reason ? undefined : amountMinor;
  if (reason === 'return' || reason === 'discount') return -amountMinor;
  return discountMinor ? -discountMinor : undefined;
}

/** For each figure, what a posting adds to it, or undefined if the posting has no part in it. */
export const TRADING_RULES = {
  sales(posting) {
    if (posting.partyType === 'customer') return getGoodsMinor(posting);
    const isCounterSale = posting.kind === 'cash_in' && !posting.reason;
    return isCounterSale ? posting.amountMinor : undefined;
  },
  purchases(posting) {
    if (posting.partyType !== 'supplier') return undefined;
    return posting.reason === 'write_off'
      ? -posting.amountMinor
      : getGoodsMinor(posting);
  },
  expenses({ kind, reason, partyType, amountMinor }) {
    const isBadDebt = partyType === 'customer' && reason === 'write_off';
    return kind === 'expense' || isBadDebt ? amountMinor : undefined;
  },
  uncategorisedCashOut: ({ kind, reason, amountMinor }) =>
    kind === 'cash_out' && !reason ? amountMinor : undefined,
  drawerDifferences: posting =>
    posting.reason === 'count' ? getSignedMinor(posting) : undefined,
} satisfies Record<string, (posting: Posting) => number | undefined>;

export type TradingFigure = keyof typeof TRADING_RULES;

/** The figures that make up sales less costs. */
export const RESULT_FIGURES = ['sales', 'purchases', 'expenses'] as const;
/** The figures that are shown apart from it. */
export const EXCLUDED_FIGURES = [
  'uncategorisedCashOut',
  'drawerDifferences',
] as const;
export const TRADING_FIGURES = [...RESULT_FIGURES, ...EXCLUDED_FIGURES];

export type ResultFigure = (typeof RESULT_FIGURES)[number];

/** Minor units by figure. A figure of 0 is absent. */
export type TradingSums = Partial<Record<TradingFigure, number>>;

/** Adds `posting` to the one figure that it counts toward, if any. With `sign` −1 it is subtracted. */
export function addToTradingSums(
  sums: TradingSums,
  posting: Posting,
  sign: 1 | -1,
): void {
  for (const figure of TRADING_FIGURES) {
    const amountMinor = TRADING_RULES[figure](posting);
    if (amountMinor) return addToSum(sums, figure, sign * amountMinor);
  }
}

export interface TradingTotals {
  amountsMinor: Record<TradingFigure, number>;
  /** Purchases and expenses. */
  costsMinor: number;
  /** Sales less costs. */
  resultMinor: number;
}

export function sumTrading(parts: readonly TradingSums[]): TradingTotals {
  const amountsMinor = Object.fromEntries(
    TRADING_FIGURES.map(figure => [
      figure,
      sumOf(parts, part => part[figure] ?? 0),
    ]),
  ) as Record<TradingFigure, number>;
  const costsMinor = amountsMinor.purchases + amountsMinor.expenses;
  return {
    amountsMinor,
    costsMinor,
    resultMinor: amountsMinor.sales - costsMinor,
  };
}
