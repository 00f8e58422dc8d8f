import { sumDaybook } from '../../database';
import type { Period } from '../../domain/calendar/days';
import { moneyDirection } from '../../domain/ledger/postings';
import type { Entry } from '../../domain/records';
import {
  ENTRY_FILTERS,
  type EntryFilterName,
  getTotalledFilters,
  SUMMARY_FILTERS,
} from '../../domain/search/entryFilters';
import { formatEntryNumber } from '../../i18n/billWords';
import { ReportStopped } from '../request';
import type { Row } from '../table';
import { entryWords } from '../words';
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

function getAmountColumns(filter: EntryFilterName | undefined): AmountColumn[] {
  if (filter) return [{ filter, key: 'amount' }];
  return SUMMARY_FILTERS.map(name => ({
    filter: name,
    key: SUMMARY_COLUMN_KEYS[name],
  }));
}

/** An amount that no column counts, such as a transfer or a discount, goes under `other`. */
function fillAmounts(
  row: Row<ColumnKey>,
  entry: Entry,
  columns: readonly AmountColumn[],
): void {
  let isCounted = false;
  for (const { filter, key } of columns) {
    const amountMinor = ENTRY_FILTERS[filter](entry);
    row[key] = amountMinor;
    isCounted ||= amountMinor !== undefined;
  }
  row.other = isCounted ? entry.discountMinor : entry.amountMinor;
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
        ({ entry, party }, names) => {
          const row = {
            date: { day: entry.date },
            name: party?.name ?? names.category(entry.categoryId),
            details: [
              describeEntry(entry),
              formatEntryNumber(t, entry),
              moneyDirection(entry) !== 0 && names.accountsOf(entry),
              entry.note,
            ]
              .filter(Boolean)
              .join(' · '),
          };
          fillAmounts(row, entry, amountColumns);
          return row;
        },
      );
      const totals = amountColumns.map(column => ({
        ...column,
        amountMinor: sumColumn(rows, column.key),
      }));
      return {
        subject: filter && t(`daybook.filters.${filter}`),
        columns: columnsOf(t, [
          'date',
          'name',
          'details',
          ...amountKeys,
          ...(filter ? [] : (['other'] as const)),
        ]),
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
