import {
  categoryOfFlow,
  type Flow,
  flowsIn,
  movesOf,
} from '../../domain/cash/cashflow';
import { addDays, type Day } from '../../domain/calendar/days';
import {
  accountsEffectMinor,
  type Posting,
} from '../../domain/ledger/postings';
import { cashbookOf } from '../derived/cashbook';
import {
  createLivePredicate,
  type LivePredicate,
} from '../derived/deletedParties';
import { postingOf } from '../derived/postingRows';
import type { Transaction } from '../transaction';
import {
  type AccountScope,
  accountsIn,
  broughtForwardMinor,
  findDay,
} from './cashFigures';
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

export interface CashListing extends Listing {
  scope: AccountScope;
  /** Just the entries behind one figure of a summary, or behind all its expenses. */
  only?: Flow | 'expenses';
}

interface Movement {
  /** The day from which the entry counts. For an opening balance it may be before the entry's date. */
  date: Day;
  /** What the entry added to the accounts in scope. 0 for a transfer between two of them. */
  effectMinor: number;
  /** What those accounts held after it. */
  balanceMinor: number;
}

type ScannedLine = Movement & Pick<Posting, 'id' | 'partyId'>;

export interface CashLine extends EntryLine, Movement {}

/** A page ends after passing over this many rows, so that a save never waits long behind it. */
const MAX_ROWS_SKIPPED = 500;

/** Collects one page of a listing, a day at a time. */
class MovementScan {
  readonly lines: ScannedLine[] = [];
  /** The last row that was passed, and the balance on its far side. */
  cursor: Cursor | undefined;
  private skippedCount = 0;

  constructor(
    private readonly tx: Transaction,
    private readonly listing: CashListing,
    private readonly accountIds: ReadonlySet<string>,
    private readonly isLive: LivePredicate,
    private readonly limit: number,
    start: Cursor | undefined,
  ) {
    this.cursor = start;
  }

  isListed(flow: Flow): boolean {
    const { only } = this.listing;
    if (only === 'expenses') return categoryOfFlow(flow) !== undefined;
    return !only || flow === only;
  }

  /** Returns true once the page is full. */
  async readDay(day: Day): Promise<boolean> {
    const { tx, limit } = this;
    const { scope, oldestFirst, only } = this.listing;
    const resumed = this.cursor?.place[0] === day ? this.cursor : undefined;
    // Under `only`, other money may have moved on the days passed over.
    const previous = only ? resumed : this.cursor;
    let carriedMinor =
      previous?.carriedMinor ??
      (await broughtForwardMinor(
        tx,
        scope,
        oldestFirst ? day : addDays(day, 1),
      ));
    const rows = await cashbookOf(tx).range({
      ...remainingRange(
        { period: { from: day, to: day }, oldestFirst },
        resumed,
      ),
      limit,
    });
    for (const row of rows) {
      carriedMinor = this.addPosting(postingOf(row), carriedMinor);
      this.cursor = { place: row, carriedMinor };
      if (this.lines.length === limit || this.skippedCount === MAX_ROWS_SKIPPED)
        return true;
    }
    return rows.length === limit && this.readDay(day);
  }

  /** Returns the balance to carry to the next row. */
  private addPosting(posting: Posting, carriedMinor: number): number {
    if (!this.isLive(posting)) {
      this.skippedCount++;
      return carriedMinor;
    }
    const { accountIds } = this;
    const { oldestFirst } = this.listing;
    const effectMinor = accountsEffectMinor(posting, accountIds);
    const balanceMinor = carriedMinor + (oldestFirst ? effectMinor : 0);
    const isListed = movesOf(posting).some(
      ({ accountId, flow }) => accountIds.has(accountId) && this.isListed(flow),
    );
    const { id, partyId, date } = posting;
    if (isListed)
      this.lines.push({ id, partyId, date, effectMinor, balanceMinor });
    else this.skippedCount++;
    return oldestFirst ? balanceMinor : balanceMinor - effectMinor;
  }
}

/** Walks the list only on days whose tallies have something to show, so that a quiet account or a rare category stays cheap. */
async function movementsPage(
  tx: Transaction,
  listing: CashListing,
  start: Cursor | undefined,
  limit: number,
): Promise<Page<ScannedLine>> {
  const { oldestFirst } = listing;
  const [accountIds, isLive] = await Promise.all([
    accountsIn(tx, listing.scope),
    createLivePredicate(tx),
  ]);
  const scan = new MovementScan(tx, listing, accountIds, isLive, limit, start);
  const period = {
    ...getCountedPeriod(tx, listing.period),
    ...(start && { [oldestFirst ? 'from' : 'to']: start.place[0] }),
  };
  const lastDay = await findDay(
    tx,
    { period, oldestFirst },
    tally => flowsIn(tally, accountIds).some(flow => scan.isListed(flow)),
    day => scan.readDay(day),
  );
  return { lines: scan.lines, next: lastDay ? scan.cursor : undefined };
}

/** The entries that moved money in some accounts. */
export async function cashPage(
  tx: Transaction,
  listing: CashListing,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<CashLine>> {
  const page = await movementsPage(tx, listing, cursor, limit);
  const partyIds = page.lines.flatMap(({ partyId }) => partyId ?? []);
  const [entries] = await Promise.all([
    entryLines(
      tx,
      page.lines.map(({ id }) => id),
    ),
    tx.prefetch(partyIds.map(id => tx.keys.record('parties', id))),
  ]);
  const lines = page.lines.map(
    ({ date, effectMinor, balanceMinor }, index) => ({
      ...(entries[index] as EntryLine),
      date,
      effectMinor,
      balanceMinor,
    }),
  );
  return { ...page, lines };
}
