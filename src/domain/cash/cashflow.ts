import {
  getMovedMinor,
  moneyDirection,
  type Posting,
} from '../ledger/postings';
import { totalOf } from './shares';

/** Where money came from or went, other than a category. Each goes one way only. */
export type Source =
  | 'cashIn'
  | 'cashOut'
  | 'customerPayments'
  | 'supplierPayments'
  | 'loansTaken'
  | 'loansGiven'
  | 'refundsGot'
  | 'refundsGiven'
  | 'ownerIn'
  | 'ownerOut'
  | 'drawerOver'
  | 'drawerShort';

/** Each sign has its own flow, so that two opening balances never cancel out of a tally. */
type OpeningFlow = 'opening' | 'negativeOpening';

/** A source, an expense category, an opening balance, or one side of a transfer. */
export type Flow =
  | Source
  | `expense:${string}`
  | OpeningFlow
  | `to:${string}`
  | `from:${string}`;

/** Signed minor units, by account and flow, for some stretch of time. */
export type Tally = Record<string, Partial<Record<Flow, number>>>;

export interface FlowTotal {
  flow: Flow;
  /** Positive, whichever way it went. */
  amountMinor: number;
}

/** Always adds up: opening + added + in − out = closing. */
export interface CashSummary {
  /** What the day before the period closed with. */
  openingMinor: number;
  /** The opening balances that count from a day of the period. It may be negative. */
  addedMinor: number;
  inMinor: number;
  outMinor: number;
  closingMinor: number;
  /** Where money came from and went, largest first, without transfers and opening balances. */
  sources: FlowTotal[];
  spending: FlowTotal[];
}

export function expenseFlow(categoryId: string): Flow {
  return `expense:${categoryId}`;
}

export function categoryOfFlow(flow: Flow): string | undefined {
  return /^expense:(.+)/.exec(flow)?.[1];
}

export function isOpeningFlow(flow: Flow): flow is OpeningFlow {
  return flow === 'opening' || flow === 'negativeOpening';
}

/** The flow of an entry that moves money, seen from its own account. */
function flowOf(posting: Posting): Flow {
  if (posting.categoryId) return expenseFlow(posting.categoryId);
  if (posting.toAccountId) return `to:${posting.toAccountId}`;
  const comesIn = moneyDirection(posting) > 0;
  switch (posting.reason) {
    case 'opening':
      return comesIn ? 'opening' : 'negativeOpening';
    case 'loan':
      return comesIn ? 'loansTaken' : 'loansGiven';
    case 'refund':
      return comesIn ? 'refundsGot' : 'refundsGiven';
    case 'owner':
      return comesIn ? 'ownerIn' : 'ownerOut';
    case 'count':
      return comesIn ? 'drawerOver' : 'drawerShort';
    default:
      if (posting.partyId)
        return comesIn ? 'customerPayments' : 'supplierPayments';
      return comesIn ? 'cashIn' : 'cashOut';
  }
}

/** Adds to a sum, and forgets one that comes to nothing. */
export function addToSum<Name extends string>(
  sums: Partial<Record<Name, number>>,
  name: Name,
  amount: number,
): void {
  const sum = (sums[name] ?? 0) + amount;
  if (sum === 0) delete sums[name];
  else sums[name] = sum;
}

/** Each account that an entry touches, with its flow and signed amount. */
export function movesOf(
  posting: Posting,
): { accountId: string; flow: Flow; amountMinor: number }[] {
  const direction = moneyDirection(posting);
  if (direction === 0) return [];
  const { accountId, toAccountId } = posting;
  const amountMinor = getMovedMinor(posting);
  const own = {
    accountId,
    flow: flowOf(posting),
    amountMinor: direction * amountMinor,
  };
  return toAccountId
    ? [own, { accountId: toAccountId, flow: `from:${accountId}`, amountMinor }]
    : [own];
}

/** The flows in which some accounts had money move. */
export function flowsIn(tally: Tally, accountIds: Iterable<string>): Flow[] {
  return [...accountIds].flatMap(id => Object.keys(tally[id] ?? {}) as Flow[]);
}

/** Sums a period's tallies for some accounts taken together. A transfer between two of them is neither in nor out. */
export function summarise(
  broughtForwardMinor: number,
  tallies: readonly Tally[],
  accountIds: ReadonlySet<string>,
): CashSummary {
  const flows: Partial<Record<Flow, number>> = {};
  const sumsIn = (sums: typeof flows = {}) =>
    Object.entries(sums) as [Flow, number][];
  for (const tally of tallies) {
    for (const accountId of accountIds) {
      for (const [flow, amountMinor] of sumsIn(tally[accountId]))
        addToSum(flows, flow, amountMinor);
    }
  }

  const summary: CashSummary = {
    openingMinor: broughtForwardMinor,
    addedMinor: 0,
    inMinor: 0,
    outMinor: 0,
    closingMinor: broughtForwardMinor,
    sources: [],
    spending: [],
  };
  for (const [flow, signedMinor] of sumsIn(flows).sort(
    ([a, x], [b, y]) => Math.abs(y) - Math.abs(x) || (a < b ? -1 : 1),
  )) {
    const otherAccountId = /^(?:to|from):(.+)/.exec(flow)?.[1];
    if (otherAccountId && accountIds.has(otherAccountId)) continue;
    summary.closingMinor += signedMinor;
    if (isOpeningFlow(flow)) {
      summary.addedMinor += signedMinor;
      continue;
    }
    const amountMinor = Math.abs(signedMinor);
    summary[signedMinor > 0 ? 'inMinor' : 'outMinor'] += amountMinor;
    if (!otherAccountId)
      summary[signedMinor > 0 ? 'sources' : 'spending'].push({
        flow,
        amountMinor,
      });
  }
  return summary;
}

/** A summary's expenses by category, largest first. */
export function expensesOf({
  spending,
}: CashSummary): { categoryId: string; amountMinor: number }[] {
  return spending.flatMap(({ flow, amountMinor }) => {
    const categoryId = categoryOfFlow(flow);
    return categoryId ? [{ categoryId, amountMinor }] : [];
  });
}

export function netMinor({ inMinor, outMinor }: CashSummary): number {
  return inMinor - outMinor;
}

/** In less out, without transfers. */
export function getSurplusMinor({ sources, spending }: CashSummary): number {
  return totalOf(sources) - totalOf(spending);
}

/** The part of a summary's in and out that only moved between the owner's accounts. */
export function transfersOf(
  summary: CashSummary,
): Pick<CashSummary, 'inMinor' | 'outMinor'> {
  return {
    inMinor: summary.inMinor - totalOf(summary.sources),
    outMinor: summary.outMinor - totalOf(summary.spending),
  };
}

/** How much came from one source, or went on one kind of spending. */
export function flowMinor(
  { sources, spending }: CashSummary,
  wanted: Flow,
): number {
  return totalOf(
    [...sources, ...spending].filter(({ flow }) => flow === wanted),
  );
}
