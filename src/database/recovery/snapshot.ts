import {
  ALL_TIME,
  daysOf,
  monthOf,
  monthPeriod,
} from '../../domain/calendar/days';
import { summarise } from '../../domain/cash/cashflow';
import { sumTrading, type TradingSums } from '../../domain/cash/trading';
import type { PartySummary } from '../../domain/ledger/partyList';
import { COLLECTIONS } from '../../domain/records';
import { getEffectiveOpenings } from '../derived/accountOpenings';
import { getAllocationList } from '../derived/allocations';
import { getBillNumberList } from '../derived/billNumbers';
import { cashbookOf } from '../derived/cashbook';
import { getCountList } from '../derived/counts';
import { getDaybookList } from '../derived/daybook';
import { deletedPartyIds } from '../derived/deletedParties';
import { attachmentIdsByEntry } from '../derived/entryAttachments';
import { ledgerOf } from '../derived/ledgerList';
import { type QueueName, queuedIds, QUEUES } from '../derived/queues';
import { getRecordList } from '../derived/recordList';
import { listUnsettledDays, repeatRows } from '../derived/repeatDays';
import { listSkipsFrom } from '../derived/skipList';
import { getTotals, getTradingKey } from '../derived/totals';
import { getUndatedDuesByParty } from '../derived/undatedDues';
import { entriesByMonth } from '../queries/business';
import {
  type AccountBalances,
  accountBalances,
  getTallies,
} from '../queries/cashFigures';
import { listParties } from '../queries/parties';
import type { Transaction } from '../transaction';

/** The fields that are not named are only compared. */
interface Snapshot extends Record<string, unknown> {
  parties: PartySummary[];
  accounts: AccountBalances['accounts'];
  months: { entries: number }[];
}

async function readRepeats(tx: Transaction) {
  const rows = (await repeatRows.getAll(tx)).sort((a, b) =>
    a.repeat.id < b.repeat.id ? -1 : 1,
  );
  const skips = await listSkipsFrom(tx, ALL_TIME.from);
  const { to } = monthPeriod(monthOf(tx.today));
  const unsettledDays = await Promise.all(
    rows.map(({ repeat }) =>
      listUnsettledDays(tx, repeat, { from: repeat.from, to }),
    ),
  );
  return { rows, skips, unsettledDays };
}

/** Reads every figure and list, in a form that does not depend on the order in which records were written. */
export async function readSnapshot(tx: Transaction): Promise<Snapshot> {
  const parties = (await listParties(tx)).sort((a, b) =>
    a.id < b.id ? -1 : 1,
  );
  const { accounts } = await accountBalances(tx);
  const months = await entriesByMonth(tx);
  const tallies = await getTallies(
    tx,
    months.flatMap(({ month }) => [month, ...daysOf(monthPeriod(month))]),
  );
  const tradingSums = await tx.getMany<TradingSums>(
    months.map(({ month }) => getTradingKey(tx, month)),
  );
  const totals = await getTotals(tx);
  const partyIds = parties.map(({ id }) => id);
  const undatedDuesByParty = await getUndatedDuesByParty(tx);
  const lists = [
    cashbookOf(tx),
    getDaybookList(tx),
    getBillNumberList(tx),
    getCountList(tx),
    ...partyIds.flatMap(id => [ledgerOf(tx, id), getAllocationList(tx, id)]),
  ];
  return {
    parties,
    deletedPartyIds: (await deletedPartyIds.getShards(tx))
      .flatMap(Object.keys)
      .sort(),
    undatedDues: partyIds.map(id => undatedDuesByParty.get(id)),
    accounts,
    months,
    summaries: accounts.map(({ id }) =>
      tallies.map(tally => summarise(0, [tally], new Set([id]))),
    ),
    trading: tradingSums.map(sums => sumTrading([sums ?? {}])),
    openings: getEffectiveOpenings(totals).sort((a, b) =>
      a.id < b.id ? -1 : 1,
    ),
    uses: totals.uses,
    repeats: await readRepeats(tx),
    attachmentIds: (await attachmentIdsByEntry.getAll(tx)).flat().sort(),
    recordLists: await Promise.all(
      COLLECTIONS.map(collection => getRecordList(tx, collection)),
    ),
    rows: await Promise.all(lists.map(list => list.range())),
    sums: await Promise.all(lists.map(list => list.sums())),
    queues: await Promise.all(
      Object.keys(QUEUES).map(name => queuedIds(tx, name as QueueName)),
    ),
  };
}
