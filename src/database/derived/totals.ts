import { addToSum, movesOf, type Tally } from '../../domain/cash/cashflow';
import { type Day, type Month, monthOf } from '../../domain/calendar/days';
import type { Posting } from '../../domain/ledger/postings';
import { groupBy } from '../../utils/groupBy';
import type { Transaction } from '../transaction';
import type { PostingRow } from './postingRows';

type Sums<Name extends string = string> = Partial<Record<Name, number>>;

export interface Totals {
  /** Net movement, by account and month. */
  netMinor: Record<string, Sums<Month>>;
  /** The entries that count, by month. */
  entries: Sums<Month>;
  /** The entries that name each account and category, deleted ones too, since those can come back. */
  uses: { accounts: Sums; categories: Sums };
  /** Accounts' opening balances, under their own dates. */
  openingRows: PostingRow[];
  /** By account, the first day on which money moved, opening balances aside. */
  firstDays: Partial<Record<string, Day>>;
  lastCreatedAt: number;
}

const noTotals = (): Totals => ({
  netMinor: {},
  entries: {},
  uses: { accounts: {}, categories: {} },
  openingRows: [],
  firstDays: {},
  lastCreatedAt: 0,
});

export async function getTotals(tx: Transaction): Promise<Totals> {
  return (await tx.get<Totals>(tx.keys.derived('totals'))) ?? noTotals();
}

export function editTotals(tx: Transaction): Promise<Totals> {
  return tx.edit(tx.keys.derived('totals'), noTotals());
}

/** Returns a `createdAt` later than every entry's, so that entries keep their order even if the clock is set back. */
export async function takeCreationTime(tx: Transaction): Promise<number> {
  const totals = await editTotals(tx);
  totals.lastCreatedAt = Math.max(tx.nowMs, totals.lastCreatedAt + 1);
  return totals.lastCreatedAt;
}

export function getTallyKey(tx: Transaction, period: Day | Month): string {
  return tx.keys.derived(`tally/${period}`);
}

async function countDay(
  tx: Transaction,
  totals: Totals,
  day: Day,
  postings: readonly Posting[],
  sign: 1 | -1,
): Promise<void> {
  const month = monthOf(day);
  addToSum(totals.entries, month, sign * postings.length);
  const moves = postings.flatMap(movesOf);
  if (moves.length === 0) return;
  const tallies = await tx.editMany<Tally>(
    [getTallyKey(tx, day), getTallyKey(tx, month)],
    () => ({}),
  );
  for (const { accountId, flow, amountMinor } of moves) {
    addToSum((totals.netMinor[accountId] ??= {}), month, sign * amountMinor);
    for (const tally of tallies)
      addToSum((tally[accountId] ??= {}), flow, sign * amountMinor);
  }
}

/** Takes `removed` out of the figures of their days, months and accounts, and puts `added` in. */
export async function countPostings(
  tx: Transaction,
  removed: readonly Posting[],
  added: readonly Posting[],
): Promise<void> {
  const totals = await editTotals(tx);
  const countDays = (
    postings: readonly Posting[],
    sign: 1 | -1,
  ): Promise<void>[] =>
    [...groupBy(postings, posting => posting.date)].map(([day, dayPostings]) =>
      countDay(tx, totals, day, dayPostings, sign),
    );
  await Promise.all([...countDays(removed, -1), ...countDays(added, 1)]);
}
