import type { TFunction } from 'i18next';
import {
  getLogoUri,
  getPartySummary,
  type LedgerLine,
  ledgerPage,
  type LedgerTotals,
  ledgerTotals,
  requireRecord,
  type Transaction,
} from '../../database';
import { dayAt, type Period } from '../../domain/calendar/days';
import {
  getLedgerAmounts,
  type LedgerAmounts,
  moneyDirection,
  partyEffectMinor,
} from '../../domain/ledger/postings';
import { owesUs } from '../../domain/messages/reminders';
import { sumOf } from '../../domain/money/amounts';
import type { Entry, PartyType } from '../../domain/records';
import { formatAllocatedBills, formatEntryNumber } from '../../i18n/billWords';
import { dayName } from '../../i18n/dayWords';
import { formatMoney } from '../../i18n/money';
import { formatReasonForParty } from '../../i18n/paperWords';
import { readTurn } from '../job';
import type { Figure, Letter, Row } from '../table';
import { type CatalogNames, entryWords } from '../words';
import {
  type ColumnKey,
  type ColumnTitles,
  columnsOf,
  figuresOf,
  PARTY_COLUMNS,
} from './columns';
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

/** Returns the titles for the party's own copy, where Gave, Got and To receive would read backwards. */
function getTitlesForParty(t: TFunction, type: PartyType): ColumnTitles {
  const { credit, payment, owed } = PARTY_COLUMNS[type];
  return {
    [credit]: t(`papers.${type}.columns.credit`),
    [payment]: t(`papers.${type}.columns.payment`),
    [owed]: t(`papers.${type}.columns.owed`),
    advance: t(`papers.${type}.columns.advance`),
  };
}

async function readLetter(
  tx: Transaction,
  t: TFunction,
  partyId: string,
): Promise<Letter> {
  const [logoUri, party] = await Promise.all([
    getLogoUri(tx),
    getPartySummary(tx, partyId),
  ]);
  if (!party || !owesUs(party)) return { logoUri };
  const label = t('papers.payAsOn', { day: dayName(t, dayAt(tx.nowMs)) });
  return {
    logoUri,
    paymentRequest: { label, amountMinor: party.balanceMinor },
  };
}

function getFigures(
  t: TFunction,
  type: PartyType,
  totals: LedgerTotals,
  titles?: ColumnTitles,
): Figure[] {
  const { owed } = PARTY_COLUMNS[type];
  return figuresOf(
    t,
    {
      previous: totals.openingMinor,
      ...getAmountCells(type, totals),
      [totals.closingMinor < 0 ? 'advance' : owed]: Math.abs(
        totals.closingMinor,
      ),
    },
    titles,
  );
}

function createLineMapper(
  t: TFunction,
  type: PartyType,
  getReasonName: (entry: Entry) => string,
): (line: LedgerLine, names: CatalogNames) => StatementLine {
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
      // A PDF goes to the party. A spreadsheet stays with the shop.
      const isForParty = reading.format === 'pdf';
      const titles = isForParty ? getTitlesForParty(t, type) : {};
      const getReasonName = entryWords(
        t,
        isForParty ? formatReasonForParty : undefined,
      );
      const { lines, totals } = await readLines(reading, {
        count: async tx => ({
          count: (await ledgerTotals(tx, partyId, period)).entries,
        }),
        page: (tx, request) =>
          ledgerPage(tx, partyId, { period, oldestFirst: true }, request),
        keep: createLineMapper(t, type, getReasonName),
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
        ).map(column => ({
          ...column,
          title: titles[column.key] ?? column.title,
        })),
        figures: getFigures(t, type, totals, titles),
        letter: isForParty
          ? await readTurn(reading, tx => readLetter(tx, t, partyId))
          : undefined,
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
