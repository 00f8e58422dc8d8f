import isEqual from 'fast-deep-equal';
import { daysOf, monthPeriod } from '../../domain/calendar/days';
import { summarise } from '../../domain/cash/cashflow';
import type { PartySummary } from '../../domain/ledger/partyList';
import { sumOf } from '../../domain/money/amounts';
import type { Account } from '../../domain/records';
import type { Book } from '../book';
import { getAllocationList } from '../derived/allocations';
import { getBillNumberList } from '../derived/billNumbers';
import { cashbookOf } from '../derived/cashbook';
import { getDaybookList } from '../derived/daybook';
import { ledgerOf } from '../derived/ledgerList';
import { undatedDuesByParty } from '../derived/ledgers';
import { type QueueName, queuedIds, QUEUES } from '../derived/queues';
import { entriesByMonth } from '../queries/business';
import { accountBalances, getTallies } from '../queries/cashFigures';
import { listParties } from '../queries/parties';
import type { Transaction } from '../transaction';

export interface Correction<Subject> {
  subject: Subject;
  /** Undefined if the subject was not listed at all. */
  beforeMinor?: number;
  afterMinor: number;
}

export interface BookCheck {
  entryCount: number;
  /** Whether any stored figure or list was damaged, or differed from the records. */
  wasRepaired: boolean;
  parties: Correction<PartySummary>[];
  accounts: Correction<Account>[];
}

/** Reads every figure and list, in a form that does not depend on the order in which records were written. */
async function readSnapshot(tx: Transaction) {
  const parties = (await listParties(tx)).sort((a, b) =>
    a.id < b.id ? -1 : 1,
  );
  const { accounts } = await accountBalances(tx);
  const months = await entriesByMonth(tx);
  const tallies = await getTallies(
    tx,
    months.flatMap(({ month }) => [month, ...daysOf(monthPeriod(month))]),
  );
  const partyIds = parties.map(({ id }) => id);
  const lists = [
    cashbookOf(tx),
    getDaybookList(tx),
    getBillNumberList(tx),
    ...partyIds.flatMap(id => [ledgerOf(tx, id), getAllocationList(tx, id)]),
  ];
  return {
    parties,
    undatedDues: await undatedDuesByParty.getMany(tx, partyIds),
    accounts,
    months,
    summaries: accounts.map(({ id }) =>
      tallies.map(tally => summarise(0, [tally], new Set([id]))),
    ),
    rows: await Promise.all(lists.map(list => list.range())),
    sums: await Promise.all(lists.map(list => list.sums())),
    queues: await Promise.all(
      Object.keys(QUEUES).map(name => queuedIds(tx, name as QueueName)),
    ),
  };
}

function findCorrections<Subject extends { id: string; balanceMinor: number }>(
  before: readonly Subject[],
  after: readonly Subject[],
): Correction<Subject>[] {
  const balancesBefore = new Map(
    before.map(({ id, balanceMinor }) => [id, balanceMinor]),
  );
  return after
    .map(subject => ({
      subject,
      beforeMinor: balancesBefore.get(subject.id),
      afterMinor: subject.balanceMinor,
    }))
    .filter(({ beforeMinor, afterMinor }) => beforeMinor !== afterMinor);
}

/** Recomputes every figure from the records, stores the result, and returns what differed. */
export async function checkBook(book: Book): Promise<BookCheck> {
  const { before, after } = await book.readAroundRebuild(readSnapshot);
  return {
    entryCount: sumOf(after.months, month => month.entries),
    wasRepaired: !isEqual(before, after),
    parties: before ? findCorrections(before.parties, after.parties) : [],
    accounts: before ? findCorrections(before.accounts, after.accounts) : [],
  };
}
