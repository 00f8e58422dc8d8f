import {
  categoryOfFlow,
  type Flow,
  flowsIn,
  movesOf,
  netMinor,
  summarise,
} from '../../domain/cash/cashflow';
import {
  addDays,
  type Day,
  type Month,
  monthPeriod,
} from '../../domain/calendar/days';
import { accountsEffectMinor } from '../../domain/ledger/postings';
import type { Entry } from '../../domain/records';
import { cashbookOf } from '../derived/cashbook';
import { postingOf, rangeOf } from '../derived/postingRows';
import type { Transaction } from '../transaction';
import {
  type AccountScope,
  accountsIn,
  broughtForwardMinor,
  findDay,
  getTallies,
} from './cashFigures';
import { type EntryLine, entryLines } from './entries';
import {
  type Cursor,
  type Listing,
  type Page,
  type PageRequest,
  remainingRange,
  SCREENFUL,
} from './pages';

export interface CashListing extends Listing {
  scope: AccountScope;
  /** Just the entries behind one figure of a summary, or behind all its expenses. */
  only?: Flow | 'expenses';
}

interface Movement {
  /** What the entry added to the accounts in scope. 0 for a transfer between two of them. */
  effectMinor: number;
  /** What those accounts held after it. */
  balanceMinor: number;
}

export interface CashLine extends EntryLine, Movement {}

export interface CashbookLine extends CashLine {
  /** What the day opened with. It is true of a day's newest line, whose balance is what the day closed with. */
  openedMinor: number;
}

/** A page ends after passing over this many rows, so that a save never waits long behind it. */
const MAX_ROWS_SKIPPED = 500;

/** Walks the list only on days whose tallies have something to show, so that a quiet account or a rare category stays cheap. */
async function movementsPage(
  tx: Transaction,
  { scope, period, oldestFirst, only }: CashListing,
  start: Cursor | undefined,
  limit: number,
): Promise<Page<Movement & { id: string }>> {
  const accountIds = await accountsIn(tx, scope);
  const isWanted = (flow: Flow): boolean =>
    only === 'expenses'
      ? Boolean(categoryOfFlow(flow))
      : !only || flow === only;
  const lines: (Movement & { id: string })[] = [];
  let { place, carriedMinor } = start ?? {};
  let skipped = 0;

  const fillsPage = async (day: Day): Promise<boolean> => {
    const resumed = place?.[0] === day ? { place } : undefined;
    // Under `only`, other money may have moved on the days passed over.
    if (carriedMinor === undefined || (only && !resumed))
      carriedMinor = await broughtForwardMinor(
        tx,
        scope,
        oldestFirst ? day : addDays(day, 1),
      );
    const listing = { period: { from: day, to: day }, oldestFirst };
    const rows = await cashbookOf(tx).range({
      ...remainingRange(listing, resumed),
      limit,
    });
    for (const row of rows) {
      place = row;
      const posting = postingOf(row);
      const effectMinor = accountsEffectMinor(posting, accountIds);
      const balanceMinor = carriedMinor + (oldestFirst ? effectMinor : 0);
      carriedMinor += oldestFirst ? effectMinor : -effectMinor;
      const shows = movesOf(posting).some(
        ({ accountId, flow }) => accountIds.has(accountId) && isWanted(flow),
      );
      if (shows) lines.push({ id: posting.id, effectMinor, balanceMinor });
      else skipped++;
      if (lines.length === limit || skipped === MAX_ROWS_SKIPPED) return true;
    }
    return rows.length === limit && fillsPage(day);
  };

  const remaining = {
    ...period,
    ...(place && { [oldestFirst ? 'from' : 'to']: place[0] }),
  };
  const filled = await findDay(
    tx,
    { period: remaining, oldestFirst },
    tally => flowsIn(tally, accountIds).some(isWanted),
    fillsPage,
  );
  return { lines, next: filled && place ? { place, carriedMinor } : undefined };
}

/** The entries that moved money in some accounts. */
export async function cashPage(
  tx: Transaction,
  listing: CashListing,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<CashLine>> {
  const page = await movementsPage(tx, listing, cursor, limit);
  const entries = await entryLines(
    tx,
    page.lines.map(({ id }) => id),
  );
  const lines = page.lines.map(({ effectMinor, balanceMinor }, index) => ({
    ...(entries[index] as EntryLine),
    effectMinor,
    balanceMinor,
  }));
  return { ...page, lines };
}

/** A month of the cashbook, newest first. */
export async function cashbookPage(
  tx: Transaction,
  scope: AccountScope,
  month: Month,
  request?: PageRequest,
): Promise<Page<CashbookLine>> {
  const [page, accountIds] = await Promise.all([
    cashPage(tx, { scope, period: monthPeriod(month) }, request),
    accountsIn(tx, scope),
  ]);
  const days = [...new Set(page.lines.map(({ entry }) => entry.date))];
  const nets = (await getTallies(tx, days)).map(tally =>
    netMinor(summarise(0, [tally], accountIds)),
  );
  const lines = page.lines.map(line => ({
    ...line,
    openedMinor: line.balanceMinor - (nets[days.indexOf(line.entry.date)] ?? 0),
  }));
  return { ...page, lines };
}

/** The entries that booked a day's count of one account as over or short, oldest first. */
export async function drawerCounts(
  tx: Transaction,
  accountId: string,
  day: Day,
): Promise<Entry[]> {
  const rows = await cashbookOf(tx).range(rangeOf({ from: day, to: day }));
  const ids = rows
    .map(postingOf)
    .filter(each => each.reason === 'count' && each.accountId === accountId)
    .map(({ id }) => id);
  return (await entryLines(tx, ids)).map(({ entry }) => entry);
}
