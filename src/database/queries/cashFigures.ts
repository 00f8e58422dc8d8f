import {
  type CashSummary,
  summarise,
  type Tally,
} from '../../domain/cash/cashflow';
import { chunks } from '../../utils/chunks';
import {
  addMonths,
  type Day,
  daysOf,
  type Month,
  monthOf,
  monthPeriod,
  type Period,
} from '../../domain/calendar/days';
import { sumOf } from '../../domain/money/amounts';
import { cashAccountIds } from '../../domain/ledger/postings';
import type { Account } from '../../domain/records';
import { getTallyKey, getTotals } from '../derived/totals';
import type { Transaction } from '../transaction';
import { getCatalog } from './catalog';
import { getCountedPeriod, type Listing } from './pages';

/** Every account of kind cash, every account, or one. */
export type AccountScope = 'cash' | 'all' | { accountId: string };

export async function accountsIn(
  tx: Transaction,
  scope: AccountScope,
): Promise<Set<string>> {
  if (typeof scope === 'object') return new Set([scope.accountId]);
  const { accounts } = await getCatalog(tx);
  return scope === 'cash'
    ? cashAccountIds(accounts)
    : new Set(accounts.map(({ id }) => id));
}

/** What the accounts hold now or, given a month, as it began. For the scope `cash` that is cash in hand. */
export async function accountsBalanceMinor(
  tx: Transaction,
  scope: AccountScope,
  before?: Month,
): Promise<number> {
  const [{ netMinor }, accountIds] = await Promise.all([
    getTotals(tx),
    accountsIn(tx, scope),
  ]);
  return sumOf(accountIds, id => {
    const months = netMinor[id] ?? {};
    let balanceMinor = 0;
    for (const month in months)
      if (!before || month < before) balanceMinor += months[month] ?? 0;
    return balanceMinor;
  });
}

/** Returns the months of a period that have entries, oldest first, and the period without the days after the last entry. */
async function getActiveSpan(
  tx: Transaction,
  { from, to }: Period,
): Promise<{ months: Month[]; activePeriod: Period }> {
  const { entries, lastDay } = await getTotals(tx);
  const [first, last] = [monthOf(from), monthOf(to)];
  return {
    months: Object.keys(entries)
      .filter(month => month >= first && month <= last)
      .sort(),
    activePeriod: { from, to: to < lastDay ? to : lastDay },
  };
}

function daysShared(one: Period, other: Period): Day[] {
  return daysOf({
    from: one.from > other.from ? one.from : other.from,
    to: one.to < other.to ? one.to : other.to,
  });
}

export async function getTallies(
  tx: Transaction,
  stretches: readonly (Day | Month)[],
): Promise<Tally[]> {
  return (
    await tx.getMany<Tally>(stretches.map(period => getTallyKey(tx, period)))
  ).map(tally => tally ?? {});
}

/** One tally for each whole month of a period, and one for each day of the months at its ends. */
async function talliesOf(tx: Transaction, period: Period): Promise<Tally[]> {
  const { months, activePeriod } = await getActiveSpan(tx, period);
  const stretches = months.flatMap(month => {
    const whole = monthPeriod(month);
    return period.from <= whole.from && whole.to <= period.to
      ? [month]
      : daysShared(activePeriod, whole);
  });
  return getTallies(tx, stretches);
}

/** Loads the tallies of a month and of its days in one call to storage. */
export async function prefetchTallies(
  tx: Transaction,
  month: Month,
): Promise<void> {
  const { activePeriod } = await getActiveSpan(tx, monthPeriod(month));
  await tx.prefetch(
    [month, ...daysOf(activePeriod)].map(period => getTallyKey(tx, period)),
  );
}

const DAYS_AT_A_TIME = 8;

/** The first day whose tally passes `holds`, and that `accepts` then takes. A month that does not pass is skipped whole. */
export async function findDay(
  tx: Transaction,
  { period, oldestFirst }: Listing,
  holds: (tally: Tally) => boolean,
  accepts: (day: Day) => boolean | Promise<boolean> = () => true,
): Promise<Day | undefined> {
  const inOrder = (items: string[]) => (oldestFirst ? items : items.reverse());
  const { months, activePeriod } = await getActiveSpan(tx, period);
  for (const month of inOrder(months)) {
    if (!(await getTallies(tx, [month])).some(holds)) continue;
    const monthDays = inOrder(daysShared(activePeriod, monthPeriod(month)));
    for (const days of chunks(monthDays, DAYS_AT_A_TIME)) {
      const passed = (await getTallies(tx, days)).map(holds);
      for (const [index, day] of days.entries())
        if (passed[index] && (await accepts(day))) return day;
    }
  }
  return undefined;
}

/** What the accounts held as a day began. It works back from the month's end, since the day asked for is mostly today. */
export async function broughtForwardMinor(
  tx: Transaction,
  scope: AccountScope,
  day: Day,
): Promise<number> {
  const month = monthOf(day);
  if (day.endsWith('-01')) return accountsBalanceMinor(tx, scope, month);
  const monthClosedMinor = await accountsBalanceMinor(
    tx,
    scope,
    addMonths(month, 1),
  );
  const rest = await talliesOf(tx, { from: day, to: monthPeriod(month).to });
  return (
    monthClosedMinor -
    summarise(0, rest, await accountsIn(tx, scope)).closingMinor
  );
}

export async function cashSummary(
  tx: Transaction,
  scope: AccountScope,
  period: Period,
): Promise<CashSummary> {
  return summarise(
    ...(await Promise.all([
      broughtForwardMinor(tx, scope, period.from),
      talliesOf(tx, getCountedPeriod(tx, period)),
      accountsIn(tx, scope),
    ])),
  );
}

export interface AccountBalances {
  accounts: (Account & { balanceMinor: number })[];
  totalMinor: number;
}

export async function accountBalances(
  tx: Transaction,
): Promise<AccountBalances> {
  const { accounts } = await getCatalog(tx);
  return {
    accounts: await Promise.all(
      accounts.map(async account => ({
        ...account,
        balanceMinor: await accountsBalanceMinor(tx, { accountId: account.id }),
      })),
    ),
    totalMinor: await accountsBalanceMinor(tx, 'all'),
  };
}
