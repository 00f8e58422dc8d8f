import isEqual from 'fast-deep-equal';
import {
  type Day,
  daysOf,
  monthOf,
  monthPeriod,
} from '../../domain/calendar/days';
import {
  flowsIn,
  isOpeningFlow,
  movesOf,
  type Tally,
} from '../../domain/cash/cashflow';
import { moneyDirection, type Posting } from '../../domain/ledger/postings';
import type { Transaction } from '../transaction';
import { postingOf, rowOf } from './postingRows';
import {
  editTotals,
  getTallyKey,
  type PostingChanges,
  type Totals,
} from './totals';

/** Returns the opening balances as the cashbook counts them: no later than their account's first movement, and first in their day. */
export function getEffectiveOpenings(totals: Totals): Posting[] {
  return totals.openingRows.map(postingOf).map(opening => {
    const firstDay = totals.firstDays[opening.accountId];
    return {
      ...opening,
      date: firstDay && firstDay < opening.date ? firstDay : opening.date,
      createdAt: opening.createdAt - Number.MAX_SAFE_INTEGER,
    };
  });
}

/** Returns the first day, from the month of `fromDay` on, on which money moved in an account. */
async function findFirstDay(
  tx: Transaction,
  totals: Totals,
  accountId: string,
  fromDay: Day,
): Promise<Day | undefined> {
  const hasMovement = (tally: Tally = {}): boolean =>
    flowsIn(tally, [accountId]).some(flow => !isOpeningFlow(flow));
  for (const month of Object.keys(totals.entries).sort()) {
    if (month < monthOf(fromDay)) continue;
    if (!hasMovement(await tx.get(getTallyKey(tx, month)))) continue;
    const days = daysOf(monthPeriod(month));
    const tallies = await tx.getMany<Tally>(
      days.map(day => getTallyKey(tx, day)),
    );
    return days[tallies.findIndex(tally => hasMovement(tally))];
  }
  return undefined;
}

async function updateFirstDays(
  tx: Transaction,
  totals: Totals,
  { removed, added }: PostingChanges,
): Promise<void> {
  const { firstDays } = totals;
  const knownDays = Object.values(firstDays);
  const staleDaysByAccount = new Map<string, Day>();
  for (const posting of removed.filter(({ date }) => knownDays.includes(date)))
    for (const { accountId } of movesOf(posting))
      if (firstDays[accountId] === posting.date)
        staleDaysByAccount.set(accountId, posting.date);
  for (const [accountId, day] of staleDaysByAccount)
    firstDays[accountId] = await findFirstDay(tx, totals, accountId, day);
  const lowerFirstDay = (accountId: string, day: Day): void => {
    const firstDay = firstDays[accountId];
    if (!firstDay || day < firstDay) firstDays[accountId] = day;
  };
  added.forEach(posting => {
    if (moneyDirection(posting) === 0) return;
    lowerFirstDay(posting.accountId, posting.date);
    if (posting.toAccountId) lowerFirstDay(posting.toAccountId, posting.date);
  });
}

/** Applies changes to the openings and to the other entries, whose tallies must be current. Returns the changes to the effective openings. */
export async function updateOpenings(
  tx: Transaction,
  openings: PostingChanges,
  movements: PostingChanges,
): Promise<PostingChanges> {
  const totals = await editTotals(tx);
  const before = getEffectiveOpenings(totals);
  totals.openingRows = subtract(
    totals.openingRows,
    openings.removed.map(rowOf),
  ).concat(openings.added.map(rowOf));
  await updateFirstDays(tx, totals, movements);
  const after = getEffectiveOpenings(totals);
  return { removed: subtract(before, after), added: subtract(after, before) };
}

function subtract<Item>(
  items: readonly Item[],
  others: readonly Item[],
): Item[] {
  return items.filter(item => !others.some(other => isEqual(item, other)));
}
