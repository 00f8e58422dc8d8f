import { addDays, type Day, type Period } from '../../domain/calendar/days';
import {
  type Drawer,
  getCountId,
  getSignedMinor,
} from '../../domain/cash/balanceEntries';
import { flowsIn, type Tally } from '../../domain/cash/cashflow';
import type { DrawerDay } from '../../domain/cash/drawer';
import type { Posting } from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import type { Count, Entry } from '../../domain/records';
import { getEffectiveOpenings } from '../derived/accountOpenings';
import { cashbookOf } from '../derived/cashbook';
import { getCountList } from '../derived/counts';
import { postingOf, rangeOf } from '../derived/postingRows';
import { getTotals } from '../derived/totals';
import type { Range } from '../sortedList';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { cashSummary, findDay, getTallies } from './cashFigures';
import { entryLines } from './entries';
import { getCountedPeriod } from './pages';

export type CountLine = Pick<
  Count,
  'id' | 'accountId' | 'date' | 'countedMinor'
>;

/** Returns the counts of one account in a period, oldest first unless `descending`. */
export async function listCounts(
  tx: Transaction,
  accountId: string,
  { from, to }: Period,
  options?: Pick<Range, 'limit' | 'descending'>,
): Promise<CountLine[]> {
  const rows = await getCountList(tx).range({
    above: [accountId, from],
    below: [accountId, addDays(to, 1)],
    ...options,
  });
  return rows.map(([, date, id, countedMinor]) => ({
    id,
    accountId,
    date,
    countedMinor,
  }));
}

export async function getCount(
  tx: Transaction,
  drawer: Drawer,
): Promise<Count | undefined> {
  const count = await getRecord(tx, 'counts', getCountId(drawer));
  return count?.deleted ? undefined : count;
}

/** The entries that record a drawer as over or short, oldest first. Those of format 1 have no count. */
export async function listDifferenceEntries(
  tx: Transaction,
  { accountId, date }: Drawer,
): Promise<Entry[]> {
  const rows = await cashbookOf(tx).range(rangeOf({ from: date, to: date }));
  const ids = rows
    .map(postingOf)
    .filter(each => each.reason === 'count' && each.accountId === accountId)
    .map(({ id }) => id);
  return (await entryLines(tx, ids)).map(({ entry }) => entry);
}

function sumDifferences(tally: Tally, accountId: string): number {
  const { drawerOver = 0, drawerShort = 0 } = tally[accountId] ?? {};
  return drawerOver + drawerShort;
}

/** Over if positive, short if negative. */
export async function getDifferenceMinor(
  tx: Transaction,
  { accountId, date }: Drawer,
): Promise<number> {
  const tallies = await getTallies(tx, [date]);
  return sumOf(tallies, tally => sumDifferences(tally, accountId));
}

/** Returns the account's first day, from `from` to today, that has a count or a difference. */
export async function findNextCount(
  tx: Transaction,
  accountId: string,
  from: Day,
): Promise<(Drawer & { differenceMinor: number }) | undefined> {
  const period = getCountedPeriod(tx, { from, to: tx.today });
  const [count] = await listCounts(tx, accountId, period, { limit: 1 });
  const differenceDate = await findDay(
    tx,
    { period: { from, to: count?.date ?? period.to }, oldestFirst: true },
    tally =>
      flowsIn(tally, [accountId]).some(
        flow => flow === 'drawerOver' || flow === 'drawerShort',
      ),
  );
  const date = differenceDate ?? count?.date;
  if (!date) return undefined;
  const drawer = { accountId, date };
  return { ...drawer, differenceMinor: await getDifferenceMinor(tx, drawer) };
}

/** Returns the account's opening balances that do not count yet on the drawer's day. */
export async function listLaterOpenings(
  tx: Transaction,
  { accountId, date }: Drawer,
): Promise<Posting[]> {
  return getEffectiveOpenings(await getTotals(tx)).filter(
    opening => opening.accountId === accountId && opening.date > date,
  );
}

/** An opening balance comes before a count too, so one with a later date is part of what is expected. */
export async function getDrawerDay(
  tx: Transaction,
  drawer: Drawer,
): Promise<DrawerDay> {
  const { accountId, date } = drawer;
  const period = getCountedPeriod(tx, { from: date, to: date });
  const [summary, bookedMinor, laterOpenings] = await Promise.all([
    cashSummary(tx, { accountId }, period),
    getDifferenceMinor(tx, drawer),
    listLaterOpenings(tx, { accountId, date: period.to }),
  ]);
  const laterMinor = sumOf(laterOpenings, getSignedMinor);
  return {
    expectedMinor: summary.closingMinor + laterMinor - bookedMinor,
    bookedMinor,
  };
}
