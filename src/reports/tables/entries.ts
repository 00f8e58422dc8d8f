import {
  type DaybookListing,
  type EntryLine,
  getDaybookPage,
  scanDaybook,
  sumDaybook,
} from '../../database';
import type { Period } from '../../domain/calendar/days';
import { movesOf } from '../../domain/cash/cashflow';
import { sumOf } from '../../domain/money/amounts';
import type { Entry } from '../../domain/records';
import {
  ENTRY_FILTERS,
  type EntryFilterName,
  getTotalledFilters,
  SUMMARY_FILTERS,
} from '../../domain/search/entryFilters';
import { formatEntryNumber } from '../../i18n/billWords';
import type { Reading } from '../job';
import { ReportStopped } from '../request';
import type { Row } from '../table';
import { type CatalogNames, entryWords } from '../words';
import { type ColumnKey, columnsOf } from './columns';
import { readLines } from './readLines';
import type { Report } from './report';

type AmountColumn = { filter: EntryFilterName; key: ColumnKey };
type Amounts = Partial<Record<ColumnKey, number>>;

const SUMMARY_COLUMN_KEYS = {
  creditSales: 'creditSale',
  supplierBills: 'purchase',
  moneyIn: 'in',
  moneyOut: 'out',
} as const;

function getAmountColumns(filter: EntryFilterName | undefined): AmountColumn[] {
  if (filter) return [{ filter, key: 'amount' }];
  return SUMMARY_FILTERS.map(name => ({
    filter: name,
    key: SUMMARY_COLUMN_KEYS[name],
  }));
}

/** An amount that no column counts, such as a transfer or a discount, goes under `other`. */
function getAmounts(entry: Entry, columns: readonly AmountColumn[]): Amounts {
  const amounts: Amounts = {};
  for (const { filter, key } of columns)
    amounts[key] = ENTRY_FILTERS[filter](entry);
  const isCounted = columns.some(({ key }) => amounts[key] !== undefined);
  return {
    ...amounts,
    other: isCounted ? entry.discountMinor : entry.amountMinor,
  };
}

export const sumColumn = (
  rows: readonly Row<ColumnKey>[],
  key: ColumnKey,
): number => sumOf(rows, row => Number(row[key] ?? 0));

/** Returns a row for each entry of `listing`. */
export async function readDaybookRows(
  reading: Reading,
  listing: DaybookListing,
  toRow: (line: EntryLine, names: CatalogNames) => Row<ColumnKey>,
): Promise<Row<ColumnKey>[]> {
  const { lines } = await readLines(reading, {
    async count(tx, cursor) {
      const page = await scanDaybook(tx, listing, { cursor });
      return { count: page.lines.length, next: page.next };
    },
    page: (tx, request) => getDaybookPage(tx, listing, request),
    keep: (line, names) => ({ id: line.entry.id, row: toRow(line, names) }),
    // The totals are those of the rows, so only an entry that was missed or read twice calls for another reading.
    totals: async () => ({}),
    addsUp: (read, _totals, expectedCount) =>
      read.length === expectedCount &&
      new Set(read.map(({ id }) => id)).size === expectedCount,
  });
  return lines.map(({ row }) => row);
}

/** The day book: every entry of `period` that passes `filter`. */
export function createEntriesReport(
  period: Period,
  filter?: EntryFilterName,
): Report {
  const listing = { period, filter, oldestFirst: true };
  const amountColumns = getAmountColumns(filter);
  const amountKeys = amountColumns.map(column => column.key);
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
      const rows = await readDaybookRows(
        reading,
        listing,
        ({ entry, party }, names) => ({
          date: { day: entry.date },
          name: party?.name ?? names.category(entry.categoryId),
          details: [
            describeEntry(entry),
            formatEntryNumber(t, entry),
            movesOf(entry).length > 0 && names.accountsOf(entry),
            entry.note,
          ]
            .filter(Boolean)
            .join(' · '),
          ...getAmounts(entry, amountColumns),
        }),
      );
      return {
        subject: filter && t(`daybook.filters.${filter}`),
        columns: columnsOf(t, [
          'date',
          'name',
          'details',
          ...amountKeys,
          ...(filter ? [] : (['other'] as const)),
        ]),
        figures: amountColumns.map(column => ({
          label: t(`daybook.filters.${column.filter}`),
          amountMinor: sumColumn(rows, column.key),
        })),
        hasEntries: rows.length > 0,
        rows,
        closing: {
          name: t('reports.total'),
          ...Object.fromEntries(
            amountKeys.map(key => [key, sumColumn(rows, key)]),
          ),
        },
      };
    },
  };
}
