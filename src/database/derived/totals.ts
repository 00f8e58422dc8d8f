import { addToSum, movesOf, type Tally } from '../../domain/cash/cashflow';
import { type Month, monthOf } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import type { Transaction } from '../transaction';

type Sums<Name extends string = string> = Partial<Record<Name, number>>;

export interface Totals {
  /** Net movement, by account and month. */
  netMinor: Record<string, Sums<Month>>;
  /** The entries that count, by month. */
  entries: Sums<Month>;
  /** The entries that name each account and category, deleted ones too, since those can come back. */
  uses: { accounts: Sums; categories: Sums };
  /** The entries that are an account's opening balance. */
  openingIds: string[];
  /** Their entries stay in the cashbook's list, which skips them as it is read. */
  binnedPartyIds: string[];
  lastCreatedAt: number;
}

const noTotals = (): Totals => ({
  netMinor: {},
  entries: {},
  uses: { accounts: {}, categories: {} },
  openingIds: [],
  binnedPartyIds: [],
  lastCreatedAt: 0,
});

export async function getTotals(tx: Transaction): Promise<Totals> {
  return (await tx.get<Totals>(tx.keys.totals())) ?? noTotals();
}

export function editTotals(tx: Transaction): Promise<Totals> {
  return tx.edit(tx.keys.totals(), noTotals());
}

/** Puts postings into the figures of their days, months and accounts, or takes them out. */
export async function countPostings(
  tx: Transaction,
  postings: readonly Posting[],
  sign: 1 | -1,
): Promise<void> {
  const tallyKeys = ({ date }: Posting): string[] => [
    tx.keys.tally(date),
    tx.keys.tally(monthOf(date)),
  ];
  await tx.getMany([...new Set(postings.flatMap(tallyKeys))]);
  const totals = await editTotals(tx);
  for (const posting of postings) {
    const month = monthOf(posting.date);
    addToSum(totals.entries, month, sign);
    for (const { accountId, flow, amountMinor } of movesOf(posting)) {
      addToSum((totals.netMinor[accountId] ??= {}), month, sign * amountMinor);
      for (const key of tallyKeys(posting)) {
        const tally = await tx.edit<Tally>(key, {});
        addToSum((tally[accountId] ??= {}), flow, sign * amountMinor);
      }
    }
  }
}
