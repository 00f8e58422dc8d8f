import { type CashSummary, summarise, type Tally } from '../../domain/cashflow';
import {
  addMonths,
  type Day,
  daysOf,
  type Month,
  monthOf,
  monthPeriod,
  type Period,
} from '../../domain/days';
import { sumOf } from '../../domain/money';
import { cashAccountIds } from '../../domain/postings';
import { getTotals } from '../derived/totals';
import type { Transaction } from '../transaction';
import { getCatalog } from './catalog';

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
    return sumOf(Object.keys(months), month =>
      !before || month < before ? (months[month] ?? 0) : 0,
    );
  });
}

/** One tally for each whole month of a period, and one for each day of the months at its ends. */
async function talliesOf(
  tx: Transaction,
  { from, to }: Period,
): Promise<Tally[]> {
  const [first, last] = [monthOf(from), monthOf(to)];
  const months = Object.keys((await getTotals(tx)).entries).filter(
    month => month >= first && month <= last,
  );
  const stretches = months.flatMap(month => {
    const whole = monthPeriod(month);
    if (from <= whole.from && whole.to <= to) return [month];
    return daysOf({
      from: from > whole.from ? from : whole.from,
      to: to < whole.to ? to : whole.to,
    });
  });
  return (await tx.getMany<Tally>(stretches.map(tx.keys.tally))).map(
    tally => tally ?? {},
  );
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
      talliesOf(tx, period),
      accountsIn(tx, scope),
    ])),
  );
}
