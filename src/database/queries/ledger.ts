import { ALL_TIME, type Period } from '../../domain/calendar/days';
import { uncoveredMinor } from '../../domain/ledger/bills';
import {
  accountsEffectMinor,
  type LedgerAmounts,
  partyEffectMinor,
} from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import type { Account, Entry } from '../../domain/records';
import {
  getBalanceMinor,
  getKeyAfter,
  getPeriodBounds,
  ledgerOf,
  readLedgerSums,
  readOpenings,
  readPartyPostings,
} from '../derived/ledgerList';
import {
  getRowDate,
  getUnallocatedCreditMinor,
  type LedgerRow,
  toLedgerRow,
} from '../derived/ledgerRows';
import { requireRecord } from '../stored';
import type { Transaction } from '../transaction';
import { type BillLine, listAllocatedBills, readDatedLines } from './bills';
import { getCatalog } from './catalog';
import {
  getCountedPeriod,
  type Listing,
  type Page,
  type PageRequest,
  SCREENFUL,
} from './pages';
import { getPartyDetail, type PartyDetail } from './parties';

export interface LedgerLine extends BillLine {
  /** The party's balance after this entry. */
  balanceMinor: number;
  /** The bills that a payment was chosen for. */
  allocatedBills: Entry[];
}

/** Always adds up: opening + openingAdded + credit − paid − adjusted = closing. */
export interface LedgerTotals extends LedgerAmounts {
  /** The balance as the period began. */
  openingMinor: number;
  closingMinor: number;
  entries: number;
}

export async function ledgerPage(
  tx: Transaction,
  partyId: string,
  { period, oldestFirst }: Listing,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<LedgerLine>> {
  const ledger = ledgerOf(tx, partyId);
  const readRows = (openings: LedgerRow[]): Promise<LedgerRow[]> => {
    const bounds = getPeriodBounds(getCountedPeriod(tx, period), openings);
    if (cursor) bounds[oldestFirst ? 'above' : 'below'] = cursor.place;
    return ledger.range({ ...bounds, descending: !oldestFirst, limit });
  };
  // Both ends of the list are read in the same calls to storage.
  const [openings, rowsWithoutOpenings] = await Promise.all([
    readOpenings(ledger),
    readRows([]),
  ]);
  const rows =
    openings.length > 0 ? await readRows(openings) : rowsWithoutOpenings;
  const lastRow = rows[limit - 1];
  if (!oldestFirst) rows.reverse();
  if (!rows[0]) return { lines: [] };

  const [{ unallocatedPayments }, before, datedLines] = await Promise.all([
    readLedgerSums(ledger),
    readLedgerSums(ledger, rows[0]),
    readDatedLines(tx, ledger, rows),
  ]);
  const billsByLine = await Promise.all(
    datedLines.map(({ entry }) => listAllocatedBills(tx, entry)),
  );
  const lines: LedgerLine[] = [];
  let creditsMinor = before.unallocatedCredits;
  let balanceMinor = getBalanceMinor(before);
  for (const [index, line] of datedLines.entries()) {
    const creditMinor = getUnallocatedCreditMinor(rows[index] as LedgerRow);
    balanceMinor += partyEffectMinor(line.entry);
    creditsMinor += creditMinor;
    lines.push({
      ...line,
      balanceMinor,
      leftMinor: uncoveredMinor(creditMinor, creditsMinor, unallocatedPayments),
      allocatedBills: billsByLine[index] ?? [],
    });
  }
  return {
    lines: oldestFirst ? lines : lines.reverse(),
    next: lastRow && { place: lastRow },
  };
}

export async function ledgerTotals(
  tx: Transaction,
  partyId: string,
  chosenPeriod: Period,
): Promise<LedgerTotals> {
  const period = getCountedPeriod(tx, chosenPeriod);
  const ledger = ledgerOf(tx, partyId);
  const openings = await readOpenings(ledger);
  const { above, below } = getPeriodBounds(period, openings);
  const lastOpening = openings
    .filter(
      row => getRowDate(row) >= period.from && getRowDate(row) <= period.to,
    )
    .at(-1);
  const [start, end] = await Promise.all([
    readLedgerSums(ledger, above),
    readLedgerSums(ledger, below),
  ]);
  const afterOpenings = lastOpening
    ? await readLedgerSums(ledger, getKeyAfter(lastOpening))
    : start;
  return {
    openingMinor: getBalanceMinor(start),
    openingAddedMinor: getBalanceMinor(afterOpenings) - getBalanceMinor(start),
    creditMinor: end.credits - afterOpenings.credits,
    paidMinor: end.paid - afterOpenings.paid,
    adjustedMinor: end.adjusted - afterOpenings.adjusted,
    closingMinor: getBalanceMinor(end),
    entries: end.rowCount - start.rowCount,
  };
}

/** The party's balance just after an entry, as its ledger shows it. Absent for an entry with no party. */
export async function balanceAfterMinor(
  tx: Transaction,
  entryId: string,
): Promise<number | undefined> {
  const entry = await requireRecord(tx, 'entries', entryId);
  if (!entry.partyId) return undefined;
  const before = await readLedgerSums(
    ledgerOf(tx, entry.partyId),
    toLedgerRow(entry),
  );
  return getBalanceMinor(before) + partyEffectMinor(entry);
}

export interface PartyDeletionEffect {
  entries: number;
  /** The accounts whose balance would change. */
  accountChanges: { account: Account; changeMinor: number }[];
}

/** What deleting a party would take with it. It reads the party's whole ledger. */
export async function partyDeletionEffect(
  tx: Transaction,
  partyId: string,
): Promise<PartyDeletionEffect> {
  const [{ accounts }, postings] = await Promise.all([
    getCatalog(tx),
    readPartyPostings(tx, partyId),
  ]);
  const accountChanges = accounts.map(account => {
    const accountIds = new Set([account.id]);
    return {
      account,
      changeMinor: -sumOf(postings, posting =>
        accountsEffectMinor(posting, accountIds),
      ),
    };
  });
  return {
    entries: postings.length,
    accountChanges: accountChanges.filter(
      ({ changeMinor }) => changeMinor !== 0,
    ),
  };
}

export interface LedgerFigures {
  party: PartyDetail;
  totals: LedgerTotals;
}

/** What a ledger shows above and below its rows. Absent while the party is in the bin. */
export async function ledgerFigures(
  tx: Transaction,
  partyId: string,
): Promise<LedgerFigures | undefined> {
  const [party, totals] = await Promise.all([
    getPartyDetail(tx, partyId),
    ledgerTotals(tx, partyId, ALL_TIME),
  ]);
  return party && { party, totals };
}

export interface MergePreview {
  ledgers: [LedgerFigures, LedgerFigures];
  balanceMinor: number;
  entryCount: number;
  /** Both ledgers have an opening balance, which may be one debt entered twice. */
  hasTwoOpenings: boolean;
}

/** Returns what merging two ledgers would give. Undefined while either party is in the bin. */
export async function getMergePreview(
  tx: Transaction,
  partyId: string,
  otherPartyId: string,
): Promise<MergePreview | undefined> {
  const [first, second] = await Promise.all([
    ledgerFigures(tx, partyId),
    ledgerFigures(tx, otherPartyId),
  ]);
  if (!first || !second) return undefined;
  const ledgers: MergePreview['ledgers'] = [first, second];
  return {
    ledgers,
    balanceMinor: sumOf(ledgers, ({ party }) => party.balanceMinor),
    entryCount: sumOf(ledgers, ({ totals }) => totals.entries),
    hasTwoOpenings: ledgers.every(
      ({ totals }) => totals.openingAddedMinor !== 0,
    ),
  };
}
