import {
  addDays,
  ALL_TIME,
  type Month,
  monthPeriod,
  type Period,
} from '../../domain/calendar/days';
import { type PartySummary, sortParties } from '../../domain/ledger/partyList';
import type { LedgerAmounts } from '../../domain/ledger/postings';
import {
  type BillFigures,
  type BillItem,
  getBillRows,
  toBillItems,
} from '../../domain/messages/monthlyBill';
import { owesUs } from '../../domain/messages/reminders';
import type { Transaction } from '../transaction';
import { ledgerPage, ledgerTotals } from './ledger';
import type { Cursor } from './pages';
import { getPartyDetail, listParties, type PartyDetail } from './parties';

/** The amount to pay is `party.balanceMinor`. */
export interface MonthlyBill extends BillFigures {
  party: PartyDetail;
}

const PAGE_SIZE = 200;
const NO_AMOUNTS: LedgerAmounts = {
  openingAddedMinor: 0,
  creditMinor: 0,
  paidMinor: 0,
  adjustedMinor: 0,
};

/** Returns every customer who owes, late or not, by name. */
export async function listDebtors(tx: Transaction): Promise<PartySummary[]> {
  return sortParties((await listParties(tx)).filter(owesUs), 'name');
}

async function listBillItems(
  tx: Transaction,
  partyId: string,
  period: Period,
): Promise<BillItem[]> {
  const items: BillItem[] = [];
  let cursor: Cursor | undefined;
  do {
    const page = await ledgerPage(
      tx,
      partyId,
      { period, oldestFirst: true },
      { cursor, limit: PAGE_SIZE },
    );
    for (const { entry, date } of page.lines)
      items.push(...toBillItems(entry, date));
    cursor = page.next;
  } while (cursor);
  return items;
}

/** Returns undefined while the party is in the bin. */
export async function getMonthlyBill(
  tx: Transaction,
  partyId: string,
  month: Month,
): Promise<MonthlyBill | undefined> {
  const party = await getPartyDetail(tx, partyId);
  if (!party) return undefined;
  const period = monthPeriod(month);
  const { today } = tx;
  const hasEnded = period.to < today;
  const laterPeriod = { from: addDays(period.to, 1), to: ALL_TIME.to };
  const [{ openingMinor }, items, since] = await Promise.all([
    ledgerTotals(tx, partyId, period),
    listBillItems(tx, partyId, period),
    hasEnded ? ledgerTotals(tx, partyId, laterPeriod) : NO_AMOUNTS,
  ]);
  return {
    party,
    month,
    closingDay: hasEnded ? period.to : today,
    items,
    rows: getBillRows(openingMinor, items, since),
  };
}
