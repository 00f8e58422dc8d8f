import { uncoveredMinor } from '../../domain/ledger/bills';
import type { Period } from '../../domain/calendar/days';
import { sumOf } from '../../domain/money/amounts';
import {
  accountsEffectMinor,
  cashAccountIds,
  partyEffectMinor,
} from '../../domain/ledger/postings';
import {
  creditsOn,
  ledgerOf,
  type LedgerSums,
  ledgerSums,
} from '../derived/ledgers';
import { postingOf, rangeOf, rowOf } from '../derived/postingRows';
import { requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { getCatalog } from './catalog';
import { type EntryLine, entryLines } from './entries';
import {
  type Listing,
  type Page,
  type PageRequest,
  remainingRange,
  SCREENFUL,
} from './pages';
import { getPartyDetail, type PartyDetail } from './parties';

export interface BillLine extends EntryLine {
  /** How much of a credit no payment covers. 0 for a payment. */
  leftMinor: number;
}

export interface LedgerLine extends BillLine {
  /** The party's balance after this entry. */
  balanceMinor: number;
}

export interface LedgerTotals extends LedgerSums {
  openingMinor: number;
  closingMinor: number;
}

export async function ledgerPage(
  tx: Transaction,
  partyId: string,
  listing: Listing,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<LedgerLine>> {
  const ledger = ledgerOf(tx, partyId);
  const rows = await ledger.range({
    ...remainingRange(listing, cursor),
    limit,
  });
  const last = rows[limit - 1];
  if (!listing.oldestFirst) rows.reverse();
  if (!rows[0]) return { lines: [] };

  const { paymentMinor: allPaymentsMinor } = await ledgerSums(ledger);
  const before = await ledgerSums(ledger, rows[0]);
  let creditsMinor = before.creditMinor;
  let balanceMinor = before.creditMinor - before.paymentMinor;
  const lines = (
    await entryLines(
      tx,
      rows.map(row => row[2]),
    )
  ).map(line => {
    const effectMinor = partyEffectMinor(line.entry);
    const creditMinor = Math.max(0, effectMinor);
    balanceMinor += effectMinor;
    creditsMinor += creditMinor;
    return {
      ...line,
      balanceMinor,
      leftMinor: uncoveredMinor(creditMinor, creditsMinor, allPaymentsMinor),
    };
  });
  return {
    lines: listing.oldestFirst ? lines : lines.reverse(),
    next: last && { place: last },
  };
}

export async function ledgerTotals(
  tx: Transaction,
  partyId: string,
  period: Period,
): Promise<LedgerTotals> {
  const ledger = ledgerOf(tx, partyId);
  const { above, below } = rangeOf(period);
  const [start, end] = await Promise.all([
    ledgerSums(ledger, above),
    ledgerSums(ledger, below),
  ]);
  return {
    openingMinor: start.creditMinor - start.paymentMinor,
    creditMinor: end.creditMinor - start.creditMinor,
    paymentMinor: end.paymentMinor - start.paymentMinor,
    closingMinor: end.creditMinor - end.paymentMinor,
    entries: end.entries - start.entries,
  };
}

/** The party's balance just after an entry, as its ledger shows it. Absent for an entry with no party. */
export async function balanceAfterMinor(
  tx: Transaction,
  entryId: string,
): Promise<number | undefined> {
  const entry = await requireRecord(tx, 'entries', entryId);
  if (!entry.partyId) return undefined;
  const before = await ledgerSums(ledgerOf(tx, entry.partyId), rowOf(entry));
  return before.creditMinor - before.paymentMinor + partyEffectMinor(entry);
}

/** The credits that payments have not wholly covered, oldest first. */
export async function openBillsPage(
  tx: Transaction,
  partyId: string,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<BillLine>> {
  const ledger = ledgerOf(tx, partyId);
  const { creditMinor, paymentMinor } = await ledgerSums(ledger);
  const startMinor = cursor?.carriedMinor ?? paymentMinor;
  const bills = await creditsOn(ledger, startMinor, creditMinor, limit);
  const lines = await entryLines(
    tx,
    bills.map(({ id }) => id),
  );
  const endMinor = startMinor + sumOf(bills, bill => bill.leftMinor);
  return {
    lines: lines.map((line, index) => ({
      ...line,
      leftMinor: bills[index]?.leftMinor ?? 0,
    })),
    next:
      endMinor < creditMinor
        ? { place: [], carriedMinor: endMinor }
        : undefined,
  };
}

/** What deleting a party would take with it. It reads the party's whole ledger. */
export async function partyDeletionEffect(
  tx: Transaction,
  partyId: string,
): Promise<{ entries: number; cashChangeMinor: number }> {
  const cash = cashAccountIds((await getCatalog(tx)).accounts);
  const rows = await ledgerOf(tx, partyId).range();
  return {
    entries: rows.length,
    cashChangeMinor:
      0 - sumOf(rows, row => accountsEffectMinor(postingOf(row), cash)),
  };
}

/** What a ledger shows above and below its rows. Absent while the party is in the bin. */
export async function ledgerFigures(
  tx: Transaction,
  partyId: string,
): Promise<{ party: PartyDetail; totals: LedgerSums } | undefined> {
  const [party, totals] = await Promise.all([
    getPartyDetail(tx, partyId),
    ledgerSums(ledgerOf(tx, partyId)),
  ]);
  return party && { party, totals };
}
