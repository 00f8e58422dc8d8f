import { movesOf } from '../cash/cashflow';
import { TRADING_RULES } from '../cash/trading';
import {
  cashAccountIds,
  getAccountEffectMinor,
  getLedgerAmounts,
  type Posting,
} from '../ledger/postings';
import { sumOf } from '../money/amounts';
import type { Account } from '../records';

/** Returns what `posting` adds to the filter's total, which may be zero or negative, or undefined to leave the entry out. */
type EntryFilter = (posting: Posting) => number | undefined;

/** Returns the money that came into the shop, or a negative amount for money that left it. */
function getMoneyMovedMinor(posting: Posting): number {
  if (posting.reason === 'opening' || posting.kind === 'transfer') return 0;
  return getAccountEffectMinor(posting);
}

const keepPositive = (amountMinor: number): number | undefined =>
  amountMinor > 0 ? amountMinor : undefined;

const selectAmountIf =
  (predicate: (posting: Posting) => boolean): EntryFilter =>
  posting =>
    predicate(posting) ? posting.amountMinor : undefined;

const isBill = ({ kind, reason }: Posting): boolean =>
  kind === 'credit' && !reason;

/** The filters of All entries. Each is named under `daybook.filters` in the strings. */
export const ENTRY_FILTERS = {
  creditSales: selectAmountIf(
    posting => isBill(posting) && posting.partyType === 'customer',
  ),
  supplierBills: selectAmountIf(
    posting => isBill(posting) && posting.partyType === 'supplier',
  ),
  helper: posting =>
    posting.byHelper ? getMoneyMovedMinor(posting) : undefined,
  moneyIn: posting => keepPositive(getMoneyMovedMinor(posting)),
  moneyOut: posting => keepPositive(-getMoneyMovedMinor(posting)),
  collected: posting =>
    posting.partyType === 'customer'
      ? keepPositive(getMoneyMovedMinor(posting))
      : undefined,
  reductions: posting =>
    posting.kind === 'payment'
      ? keepPositive(getLedgerAmounts(posting).adjustedMinor)
      : undefined,
  transfers: selectAmountIf(({ kind }) => kind === 'transfer'),
  ...TRADING_RULES,
} satisfies Record<string, EntryFilter>;

export type EntryFilterName = keyof typeof ENTRY_FILTERS;

/** The filters that the screen offers. Any other is reached through the route's `filter`. */
export const OFFERED_FILTERS: readonly EntryFilterName[] = [
  'creditSales',
  'collected',
  'supplierBills',
  'moneyIn',
  'moneyOut',
  'reductions',
  'transfers',
];

/** The totals of a list that has no filter. */
export const SUMMARY_FILTERS = [
  'creditSales',
  'supplierBills',
  'moneyIn',
  'moneyOut',
] as const;

export interface EntryTotals {
  entryCount: number;
  amountsMinor: Partial<Record<EntryFilterName, number>>;
  /** Set only by the filter `helper`. */
  takenMinorByAccount?: Record<string, number>;
}

export function createEntryTotals(): EntryTotals {
  return { entryCount: 0, amountsMinor: {} };
}

/** Returns the filters whose totals a list shows. */
export function getTotalledFilters(
  filter: EntryFilterName | undefined,
): readonly EntryFilterName[] {
  if (filter === 'helper') return [filter, 'creditSales'];
  return filter ? [filter] : SUMMARY_FILTERS;
}

export function addToEntryTotals(
  totals: EntryTotals,
  posting: Posting,
  filter?: EntryFilterName,
): void {
  totals.entryCount++;
  for (const name of getTotalledFilters(filter))
    totals.amountsMinor[name] =
      (totals.amountsMinor[name] ?? 0) + (ENTRY_FILTERS[name](posting) ?? 0);
  if (filter !== 'helper') return;
  const takenMinor = (totals.takenMinorByAccount ??= {});
  for (const { accountId, amountMinor } of movesOf(posting))
    takenMinor[accountId] = (takenMinor[accountId] ?? 0) + amountMinor;
}

/** Returns what the helper's entries put into cash accounts. */
export function getCashTakenMinor(
  { takenMinorByAccount }: EntryTotals,
  accounts: readonly Account[],
): number {
  return sumOf(
    [...cashAccountIds(accounts)],
    id => takenMinorByAccount?.[id] ?? 0,
  );
}
