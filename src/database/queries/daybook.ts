import {
  addDays,
  type Day,
  daysOf,
  monthOf,
  monthPeriod,
  type Period,
} from '../../domain/calendar/days';
import { movesOf } from '../../domain/cash/cashflow';
import type { Posting } from '../../domain/ledger/postings';
import type { Entry } from '../../domain/records';
import {
  addToEntryTotals,
  createEntryTotals,
  ENTRY_FILTERS,
  type EntryFilterName,
  type EntryTotals,
} from '../../domain/search/entryFilters';
import {
  type EntrySearch,
  matchesSearch,
  type SearchTerm,
} from '../../domain/search/entrySearch';
import { yieldToEventLoop } from '../../utils/eventLoop';
import type { Book } from '../book';
import { listNumberedBills } from '../derived/billNumbers';
import {
  type DaybookRow,
  getDaybookList,
  getRowTags,
  SEARCH_TEXT_CELL,
} from '../derived/daybook';
import { createLivePredicate } from '../derived/deletedParties';
import { createDigestPredicate, filterByDigest } from '../derived/digests';
import { postingOf } from '../derived/postingRows';
import type { Transaction } from '../transaction';
import { listAllocatedBills } from './bills';
import { entriesByMonth } from './business';
import { type AccountScope, accountsIn } from './cashFigures';
import { type EntryLine, entryLines } from './entries';
import {
  type Cursor,
  getCountedPeriod,
  type Listing,
  type Page,
  type PageRequest,
  remainingRange,
  SCREENFUL,
} from './pages';

/** Entries of every kind. Each optional field narrows the list. */
export interface DaybookListing extends Listing {
  filter?: EntryFilterName;
  search?: EntrySearch;
  partyId?: string;
  /** Keeps the entries that moved money in these accounts. */
  scope?: AccountScope;
}

export interface DaybookLine extends EntryLine {
  /** The bills that a payment was chosen for. Set only in a listing of one party. */
  allocatedBills?: Entry[];
}

export interface DaybookTotals {
  period: EntryTotals;
  byDay: Map<Day, EntryTotals>;
}

// These two bound the work of one page, so that a keystroke or a save never waits long behind it.
const MAX_ROWS_PER_PAGE = 256;
const MAX_DIGEST_MONTHS_PER_PAGE = 12;

const contains = ({ from, to }: Period, day: Day): boolean =>
  day >= from && day <= to;

const getCursorDay = (cursor: Cursor): Day => cursor.place[0] as Day;

/** Sets `billIds` on each term that has a digit, in a search of one party's entries. */
async function resolveBillNumbers(
  tx: Transaction,
  listing: DaybookListing,
): Promise<DaybookListing> {
  const { search, partyId } = listing;
  const hasDigit = ({ key }: SearchTerm): boolean => /\d/.test(key);
  if (!partyId || !search?.alternatives.flat().some(hasDigit)) return listing;
  const bills = await listNumberedBills(tx, partyId);
  const resolveTerm = (term: SearchTerm): SearchTerm => {
    if (!hasDigit(term)) return term;
    const matches = bills.filter(bill => bill.numberKey.includes(term.key));
    return { ...term, billIds: new Set(matches.map(bill => bill.id)) };
  };
  const alternatives = search.alternatives.map(terms => terms.map(resolveTerm));
  return { ...listing, search: { ...search, alternatives } };
}

/** Returns the periods to read next, in order, and the cursor that follows them. A search gets only the days whose digests may match. */
async function findPeriodsToRead(
  tx: Transaction,
  { oldestFirst, search, partyId, ...listing }: DaybookListing,
  cursor: Cursor | undefined,
): Promise<{ periods: Period[]; next?: Cursor }> {
  const period = getCountedPeriod(tx, listing.period);
  if (!search) return { periods: [period] };
  const putInOrder = <Item>(items: Item[]): Item[] =>
    oldestFirst ? items : items.reverse();
  const remaining = cursor
    ? { ...period, [oldestFirst ? 'from' : 'to']: getCursorDay(cursor) }
    : period;
  const monthRange = {
    from: monthOf(remaining.from),
    to: monthOf(remaining.to),
  };
  const months = putInOrder(await entriesByMonth(tx))
    .map(({ month }) => month)
    .filter(month => contains(monthRange, month));
  const pageMonths = months.slice(0, MAX_DIGEST_MONTHS_PER_PAGE);
  const mayMatch = createDigestPredicate(search, partyId);
  const days = (await filterByDigest(tx, pageMonths, mayMatch))
    .flatMap(month => putInOrder(daysOf(monthPeriod(month))))
    .filter(day => contains(remaining, day));
  const periods = (await filterByDigest(tx, days, mayMatch)).map(day => ({
    from: day,
    to: day,
  }));

  const lastMonth = pageMonths.at(-1);
  if (!lastMonth || months.length === pageMonths.length) return { periods };
  const { from, to } = monthPeriod(lastMonth);
  return { periods, next: { place: [oldestFirst ? addDays(to, 1) : from] } };
}

async function createPredicate(
  tx: Transaction,
  { filter, search, partyId, scope }: DaybookListing,
): Promise<(posting: Posting, row: DaybookRow) => boolean> {
  const [accountIds, isLive] = await Promise.all([
    scope && accountsIn(tx, scope),
    createLivePredicate(tx),
  ]);
  return (posting, row) =>
    isLive(posting) &&
    (!partyId || posting.partyId === partyId) &&
    (!accountIds ||
      movesOf(posting).some(move => accountIds.has(move.accountId))) &&
    (!filter || ENTRY_FILTERS[filter](posting) !== undefined) &&
    (!search ||
      matchesSearch(search, posting, row[SEARCH_TEXT_CELL], getRowTags(row)));
}

/** Returns a page of the listing's postings, from the index alone. */
export async function scanDaybook(
  tx: Transaction,
  listing: DaybookListing,
  { cursor, limit = MAX_ROWS_PER_PAGE }: PageRequest = {},
): Promise<Page<Posting>> {
  // Cached pages resolve in microtasks, so without this a long scan would never let input through.
  if (cursor) await yieldToEventLoop();
  const resolved = await resolveBillNumbers(tx, listing);
  const [{ periods, next }, isListed] = await Promise.all([
    findPeriodsToRead(tx, resolved, cursor),
    createPredicate(tx, resolved),
  ]);
  const lines: Posting[] = [];
  let rowBudget = MAX_ROWS_PER_PAGE;
  for (const period of periods) {
    const start =
      cursor && contains(period, getCursorDay(cursor)) ? cursor : undefined;
    const rows = await getDaybookList(tx).range({
      ...remainingRange({ ...listing, period }, start),
      limit: rowBudget,
    });
    for (const row of rows) {
      const posting = postingOf(row);
      if (isListed(posting, row)) lines.push(posting);
      rowBudget--;
      if (lines.length === limit || rowBudget === 0)
        return { lines, next: { place: row } };
    }
  }
  return { lines, next };
}

export async function getDaybookPage(
  tx: Transaction,
  listing: DaybookListing,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<DaybookLine>> {
  const page = await scanDaybook(tx, listing, { cursor, limit });
  const ids = page.lines.map(posting => posting.id);
  const lines = await entryLines(tx, ids);
  const addBills = async (line: EntryLine): Promise<DaybookLine> => ({
    ...line,
    allocatedBills: await listAllocatedBills(tx, line.entry),
  });
  return {
    lines: listing.partyId ? await Promise.all(lines.map(addBills)) : lines,
    next: page.next,
  };
}

/** Adds up the listing in many short reads. Returns undefined if `signal` is aborted. */
export async function sumDaybook(
  book: Book,
  listing: DaybookListing,
  signal?: AbortSignal,
): Promise<DaybookTotals | undefined> {
  const totals: DaybookTotals = {
    period: createEntryTotals(),
    byDay: new Map(),
  };
  let cursor: Cursor | undefined;
  do {
    const page = await book.read(tx => scanDaybook(tx, listing, { cursor }));
    if (signal?.aborted) return undefined;
    for (const posting of page.lines) {
      const dayTotals = totals.byDay.get(posting.date) ?? createEntryTotals();
      totals.byDay.set(posting.date, dayTotals);
      addToEntryTotals(dayTotals, posting, listing.filter);
      addToEntryTotals(totals.period, posting, listing.filter);
    }
    cursor = page.next;
  } while (cursor);
  return totals;
}
