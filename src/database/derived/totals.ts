import { addToSum, movesOf, type Tally } from '../../domain/cash/cashflow';
import {
  addToTradingSums,
  TRADING_FIGURES,
  type TradingSums,
} from '../../domain/cash/trading';
import {
  ALL_TIME,
  type Day,
  type Month,
  monthOf,
} from '../../domain/calendar/days';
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
  /** No live entry is dated after this day. It moves back only at a rebuild. */
  lastDay: Day;
  lastCreatedAt: number;
}

const noTotals = (): Totals => ({
  netMinor: {},
  entries: {},
  uses: { accounts: {}, categories: {} },
  openingRows: [],
  firstDays: {},
  lastDay: ALL_TIME.from,
  lastCreatedAt: 0,
});

export function getTotalsKey(tx: Transaction): string {
  return tx.keys.derived('totals');
}

export async function getTotals(tx: Transaction): Promise<Totals> {
  return (await tx.get<Totals>(getTotalsKey(tx))) ?? noTotals();
}

export function editTotals(tx: Transaction): Promise<Totals> {
  return tx.edit(getTotalsKey(tx), noTotals());
}

/** Returns a `createdAt` later than every entry's, so that entries keep their order even if the clock is set back. */
export async function takeCreationTime(tx: Transaction): Promise<number> {
  const totals = await editTotals(tx);
  totals.lastCreatedAt = Math.max(tx.nowMs, totals.lastCreatedAt + 1);
  return totals.lastCreatedAt;
}

export async function advanceLastDay(
  tx: Transaction,
  postings: readonly Posting[],
): Promise<void> {
  const totals = await editTotals(tx);
  for (const { date } of postings)
    if (date > totals.lastDay) totals.lastDay = date;
}

export function getTallyKey(tx: Transaction, period: Day | Month): string {
  return tx.keys.derived(`tally/${period}`);
}

export function getTradingKey(tx: Transaction, month: Month): string {
  return tx.keys.derived(`trading/${month}`);
}

export interface PostingChanges {
  removed: readonly Posting[];
  added: readonly Posting[];
}

/** What some postings of one day add to the figures, or with `sign` −1 take from them. */
interface DayChange {
  day: Day;
  sign: 1 | -1;
  postings: readonly Posting[];
}

function groupByDay(postings: readonly Posting[], sign: 1 | -1): DayChange[] {
  return [...groupBy(postings, posting => posting.date).values()].map(
    dayPostings => ({ day: dayPostings[0].date, sign, postings: dayPostings }),
  );
}

async function countMoves(
  tx: Transaction,
  totals: Totals,
  month: Month,
  changes: readonly DayChange[],
): Promise<void> {
  const days = changes
    .map(({ day, sign, postings }) => ({
      day,
      sign,
      moves: postings.flatMap(movesOf),
    }))
    .filter(({ moves }) => moves.length > 0);
  if (days.length === 0) return;
  const [monthTally = {}, ...dayTallies] = await tx.editMany<Tally>(
    [month, ...days.map(({ day }) => day)].map(each => getTallyKey(tx, each)),
    () => ({}),
  );
  days.forEach(({ sign, moves }, index) => {
    const dayTally = dayTallies[index] as Tally;
    moves.forEach(({ accountId, flow, amountMinor }) => {
      addToSum((totals.netMinor[accountId] ??= {}), month, sign * amountMinor);
      addToSum((monthTally[accountId] ??= {}), flow, sign * amountMinor);
      addToSum((dayTally[accountId] ??= {}), flow, sign * amountMinor);
    });
  });
}

async function countTrading(
  tx: Transaction,
  month: Month,
  changes: readonly DayChange[],
): Promise<void> {
  const changeSums: TradingSums = {};
  for (const { sign, postings } of changes)
    postings.forEach(posting => addToTradingSums(changeSums, posting, sign));
  const figures = TRADING_FIGURES.filter(figure => changeSums[figure]);
  if (figures.length === 0) return;
  const sums = await tx.edit<TradingSums>(getTradingKey(tx, month), {});
  for (const figure of figures) addToSum(sums, figure, changeSums[figure] ?? 0);
}

/** Takes `removed` out of the figures of their days, months and accounts, and puts `added` in. */
export async function countPostings(
  tx: Transaction,
  { removed, added }: PostingChanges,
): Promise<void> {
  if (removed.length + added.length === 0) return;
  const totals = await editTotals(tx);
  const changes = groupByDay(removed, -1).concat(groupByDay(added, 1));
  for (const { day, sign, postings } of changes)
    addToSum(totals.entries, monthOf(day), sign * postings.length);
  await Promise.all(
    [...groupBy(changes, ({ day }) => monthOf(day))].flatMap(
      ([month, monthChanges]) => [
        countMoves(tx, totals, month, monthChanges),
        countTrading(tx, month, monthChanges),
      ],
    ),
  );
}
