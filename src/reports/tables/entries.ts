import type { TFunction } from 'i18next';
import { type EntryLine, sumDaybook } from '../../database';
import type { Period } from '../../domain/calendar/days';
import { moneyDirection } from '../../domain/ledger/postings';
import type { Entry, PartyType } from '../../domain/records';
import {
  ENTRY_FILTERS,
  type EntryFilterName,
  getTotalledFilters,
  SUMMARY_FILTERS,
} from '../../domain/search/entryFilters';
import type { EntrySearch } from '../../domain/search/entrySearch';
import { formatEntryNumber } from '../../i18n/billWords';
import { ReportStopped } from '../request';
import type { Row } from '../table';
import { type CatalogNames, entryWords } from '../words';
import { type ColumnKey, columnsOf, sumColumn } from './columns';
import { readDaybookRows } from './daybookRows';
import type { Report } from './report';

type AmountColumn = { filter: EntryFilterName; key: ColumnKey };

const SUMMARY_COLUMN_KEYS = {
  creditSales: 'creditSale',
  supplierBills: 'purchase',
  moneyIn: 'in',
  moneyOut: 'out',
} as const;

const SUMMARY_COLUMNS = SUMMARY_FILTERS.map((filter): AmountColumn => ({
  filter,
  key: SUMMARY_COLUMN_KEYS[filter],
}));

const ENTRY_AMOUNT_KEYS: ColumnKey[] = [
  ...SUMMARY_COLUMNS.map(({ key }) => key),
  'other',
];

/** A page has room for few columns. A spreadsheet has the whole entry, one fact to a column. */
function listColumnKeys(isPrinted: boolean, hasFilter: boolean): ColumnKey[] {
  const filterKeys: ColumnKey[] = hasFilter ? ['amount'] : [];
  if (isPrinted)
    return [
      'date',
      'name',
      'details',
      ...(hasFilter ? filterKeys : ENTRY_AMOUNT_KEYS),
    ];
  return [
    'date',
    'name',
    'phone',
    'partyType',
    'entryType',
    ...filterKeys,
    'category',
    'account',
    'billNumber',
    'reference',
    'dueDate',
    'note',
    ...ENTRY_AMOUNT_KEYS,
  ];
}

function buildPrintedRow(
  t: TFunction,
  { entry, party }: EntryLine,
  names: CatalogNames,
  entryType: string,
): Row<ColumnKey> {
  return {
    date: { day: entry.date },
    name: party?.name ?? names.category(entry.categoryId),
    details: [
      entryType,
      formatEntryNumber(t, entry),
      moneyDirection(entry) !== 0 && names.accountsOf(entry),
      entry.note,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

function buildSpreadsheetRow(
  partyTypeNames: Record<PartyType, string>,
  { entry, party }: EntryLine,
  names: CatalogNames,
  entryType: string,
): Row<ColumnKey> {
  return {
    date: { day: entry.date },
    name: party?.name,
    phone: party?.phone,
    partyType: entry.partyType && partyTypeNames[entry.partyType],
    entryType,
    category: names.category(entry.categoryId),
    account: moneyDirection(entry) === 0 ? undefined : names.accountsOf(entry),
    billNumber: entry.billNumber,
    reference: entry.reference,
    dueDate: entry.dueDate && { day: entry.dueDate },
    note: entry.note,
  };
}

/** An amount that no column counts, such as a transfer or a discount, goes under `other`. */
function fillAmounts(row: Row<ColumnKey>, entry: Entry): void {
  let isCounted = false;
  for (const { filter, key } of SUMMARY_COLUMNS) {
    const amountMinor = ENTRY_FILTERS[filter](entry);
    row[key] = amountMinor;
    isCounted ||= amountMinor !== undefined;
  }
  row.other = isCounted ? entry.discountMinor : entry.amountMinor;
}

/** The day book: every entry of `period` that passes `filter` and matches `search`. */
export function createEntriesReport(
  period: Period,
  filter?: EntryFilterName,
  search?: EntrySearch,
): Report {
  const listing = { period, filter, search, oldestFirst: true };
  const totalledColumns: AmountColumn[] = filter
    ? [{ filter, key: 'amount' }]
    : SUMMARY_COLUMNS;
  return {
    async figures({ book, t, signal }) {
      const totals = await sumDaybook(book, listing, signal);
      if (!totals) throw new ReportStopped('cancelled');
      return getTotalledFilters(filter).map(name => ({
        label: t(`daybook.filters.${name}`),
        amountMinor: totals.period.amountsMinor[name] ?? 0,
      }));
    },

    async contents(reading) {
      const { t } = reading;
      const describeEntry = entryWords(t);
      const isPrinted = reading.format === 'pdf';
      const partyTypeNames = {
        customer: t('common.party.customer'),
        supplier: t('common.party.supplier'),
      };
      const rows = await readDaybookRows(reading, listing, (line, names) => {
        const entryType = describeEntry(line.entry);
        const row = isPrinted
          ? buildPrintedRow(t, line, names, entryType)
          : buildSpreadsheetRow(partyTypeNames, line, names, entryType);
        fillAmounts(row, line.entry);
        row.amount = filter && ENTRY_FILTERS[filter](line.entry);
        return row;
      });
      const totals = totalledColumns.map(column => ({
        ...column,
        amountMinor: sumColumn(rows, column.key),
      }));
      const filterNames = [
        filter && t(`daybook.filters.${filter}`),
        search && `“${search.typedText}”`,
      ];
      return {
        subject: filterNames.filter(Boolean).join(', ') || undefined,
        columns: columnsOf(
          t,
          listColumnKeys(isPrinted, filter !== undefined),
          rows,
        ),
        figures: totals.map(total => ({
          label: t(`daybook.filters.${total.filter}`),
          amountMinor: total.amountMinor,
        })),
        hasEntries: rows.length > 0,
        rows,
        closing: {
          name: t('reports.total'),
          ...Object.fromEntries(
            totals.map(({ key, amountMinor }) => [key, amountMinor]),
          ),
        },
      };
    },
  };
}
