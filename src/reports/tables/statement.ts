import type { TFunction } from 'i18next';
import {
  type LedgerLine,
  ledgerPage,
  type LedgerTotals,
  ledgerTotals,
  requireRecord,
} from '../../database';
import type { Period } from '../../domain/calendar/days';
import {
  getLedgerAmounts,
  type LedgerAmounts,
  moneyDirection,
  partyEffectMinor,
} from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import type { PartyType } from '../../domain/records';
import { formatAllocatedBills, formatEntryNumber } from '../../i18n/billWords';
import { formatMoney } from '../../i18n/money';
import { readTurn } from '../job';
import type { Figure, Row } from '../table';
import { type CatalogNames, entryWords } from '../words';
import { type ColumnKey, columnsOf, figuresOf, PARTY_COLUMNS } from './columns';
import { type Movement, withBalances } from './movements';
import { readLines } from './readLines';
import type { Report } from './report';

/** Paper is narrow, so there the details say these. */
const CSV_ONLY_KEYS: readonly ColumnKey[] = [
  'previous',
  'openingAdded',
  'billNumber',
  'reference',
];

const AMOUNT_FIELDS = [
  'openingAddedMinor',
  'creditMinor',
  'paidMinor',
  'adjustedMinor',
] as const;

interface StatementLine extends Movement {
  amounts: LedgerAmounts;
}

function getAmountCells(
  type: PartyType,
  amounts: LedgerAmounts,
): Partial<Record<ColumnKey, number>> {
  const { credit, payment } = PARTY_COLUMNS[type];
  return {
    openingAdded: amounts.openingAddedMinor,
    [credit]: amounts.creditMinor,
    [payment]: amounts.paidMinor,
    adjusted: amounts.adjustedMinor,
  };
}

function getFigures(
  t: TFunction,
  type: PartyType,
  totals: LedgerTotals,
): Figure[] {
  const { owed } = PARTY_COLUMNS[type];
  return figuresOf(t, {
    previous: totals.openingMinor,
    ...getAmountCells(type, totals),
    [totals.closingMinor < 0 ? 'advance' : owed]: Math.abs(totals.closingMinor),
  });
}

function createLineMapper(
  t: TFunction,
  type: PartyType,
): (line: LedgerLine, names: CatalogNames) => StatementLine {
  const getReasonName = entryWords(t);
  const paidNowLabel = t('bills.paidNow');
  const { credit, payment } = PARTY_COLUMNS[type];
  return ({ entry, date, allocatedBills }, names) => {
    const account =
      moneyDirection(entry) === 0 ? '' : ` (${names.accountsOf(entry)})`;
    const title =
      entry.reason === 'opening'
        ? `${getReasonName(entry)}: ${formatMoney(entry.amountMinor, entry.currency)}`
        : getReasonName(entry);
    const details = entry.paidNowMinor
      ? [title, formatEntryNumber(t, entry), paidNowLabel + account]
      : [
          title + account,
          formatEntryNumber(t, entry),
          formatAllocatedBills(t, allocatedBills),
        ];
    const amounts = getLedgerAmounts(entry);
    const row: Row<ColumnKey> = {
      date: { day: date },
      details: details.filter(Boolean).join(', '),
      note: entry.note,
      dueDate: entry.dueDate && { day: entry.dueDate },
      billNumber: entry.billNumber,
      reference: entry.reference,
      openingAdded: amounts.openingAddedMinor || undefined,
      [credit]: amounts.creditMinor || undefined,
      [payment]: amounts.paidMinor || undefined,
      adjusted: amounts.adjustedMinor || undefined,
    };
    return { row, amounts, effectMinor: partyEffectMinor(entry) };
  };
}

function matchesTotals(lines: StatementLine[], totals: LedgerTotals): boolean {
  return AMOUNT_FIELDS.every(
    field => sumOf(lines, ({ amounts }) => amounts[field]) === totals[field],
  );
}

export function statement(partyId: string, period: Period): Report {
  return {
    figures: reading =>
      readTurn(reading, async tx =>
        getFigures(
          reading.t,
          (await requireRecord(tx, 'parties', partyId)).type,
          await ledgerTotals(tx, partyId, period),
        ),
      ),

    async contents(reading) {
      const { t } = reading;
      const { type, name } = await readTurn(reading, tx =>
        requireRecord(tx, 'parties', partyId),
      );
      const { credit, payment } = PARTY_COLUMNS[type];
      const { lines, totals } = await readLines(reading, {
        count: async tx => ({
          count: (await ledgerTotals(tx, partyId, period)).entries,
        }),
        page: (tx, request) =>
          ledgerPage(tx, partyId, { period, oldestFirst: true }, request),
        keep: createLineMapper(t, type),
        totals: tx => ledgerTotals(tx, partyId, period),
        addsUp: matchesTotals,
      });
      const rows = withBalances(lines, totals.openingMinor);
      return {
        subject: name,
        columns: columnsOf(
          t,
          [
            'date',
            'details',
            'note',
            'dueDate',
            'previous',
            'openingAdded',
            credit,
            payment,
            'adjusted',
            'balance',
            'billNumber',
            'reference',
          ],
          rows,
          CSV_ONLY_KEYS,
        ),
        figures: getFigures(t, type, totals),
        hasEntries: lines.length > 0,
        opening: {
          details: t('reports.columns.previous'),
          balance: totals.openingMinor,
        },
        rows,
        closing: {
          details: t('reports.columns.closing'),
          previous: totals.openingMinor,
          ...getAmountCells(type, totals),
          balance: totals.closingMinor,
        },
      };
    },
  };
}
