import type { TFunction } from 'i18next';
import type { Period } from '../../domain/calendar/days';
import {
  RESULT_FIGURES,
  type ResultFigure,
  TRADING_RULES,
} from '../../domain/cash/trading';
import { PARTY_TYPES } from '../../domain/records';
import { nameOf } from '../../i18n/bookWords';
import { groupBy } from '../../utils/groupBy';
import { partOf, type Reading } from '../job';
import type { Contents } from '../table';
import { cashbook } from '../tables/cashbook';
import { type ColumnKey, columnsOf, sumColumn } from '../tables/columns';
import { readDaybookRows } from '../tables/daybookRows';
import { readBillContents, readClosingBills } from '../tables/openBills';
import { createPartyContents } from '../tables/partySummary';
import { entryWords } from '../words';
import type { PartiesByType } from './summarySheet';
import type { YearTotals } from './totals';

/** A sheet after the summary. */
export interface Section {
  title: string;
  /** Its share of the progress bar, relative to the other sections. */
  weight: number;
  /** Returns undefined if the rows do not add up to the summary's figure. */
  read(reading: Reading): Promise<Contents | undefined>;
}

const TRADING_COLUMNS: Record<ResultFigure, ColumnKey[]> = {
  sales: ['date', 'name', 'details', 'billNumber', 'note', 'account', 'amount'],
  purchases: ['date', 'name', 'details', 'billNumber', 'note', 'amount'],
  expenses: ['date', 'category', 'note', 'account', 'amount'],
};

/** Returns the entries behind `figure`, each with the signed amount that it adds. */
async function readTradingContents(
  reading: Reading,
  period: Period,
  figure: ResultFigure,
): Promise<Contents<ColumnKey>> {
  const { t } = reading;
  const describeEntry = entryWords(t);
  const isExpenses = figure === 'expenses';
  const listing = { period, filter: figure, oldestFirst: true };
  const rows = await readDaybookRows(
    reading,
    listing,
    ({ entry, party }, names) => {
      // Of a payment with a discount, only the discount counts.
      const details = describeEntry(
        entry.discountMinor ? { ...entry, reason: 'discount' } : entry,
      );
      const date = { day: entry.date };
      const account = party ? undefined : names.accountsOf(entry);
      const amount = TRADING_RULES[figure](entry);
      const { note, billNumber } = entry;
      if (!isExpenses)
        return {
          date,
          name: party?.name,
          details,
          billNumber,
          note,
          account,
          amount,
        };
      return {
        date,
        category: names.category(entry.categoryId) ?? details,
        note: [party?.name, note].filter(Boolean).join(' · '),
        account,
        amount,
      };
    },
  );
  const total = t('reports.total');
  const rowsByCategory = groupBy(isExpenses ? rows : [], row => row.category);
  return {
    columns: columnsOf(t, TRADING_COLUMNS[figure], rows),
    figures: [],
    hasEntries: rows.length > 0,
    rows,
    closing: {
      name: total,
      category: total,
      amount: sumColumn(rows, 'amount'),
    },
    breakdown: [...rowsByCategory].map(([category, group]) => ({
      category,
      amount: sumColumn(group, 'amount'),
    })),
  };
}

export function listSections(
  t: TFunction,
  { period, trading, accounts }: YearTotals,
  parties: PartiesByType,
): Section[] {
  const tradingSections = RESULT_FIGURES.map((figure): Section => ({
    title: t(`daybook.filters.${figure}`),
    weight: figure === 'sales' ? 30 : 10,
    async read(reading) {
      const contents = await readTradingContents(reading, period, figure);
      return contents.closing.amount === trading.amountsMinor[figure]
        ? contents
        : undefined;
    },
  }));
  const accountSections = accounts.map(({ account, summary }): Section => ({
    title: t('reports.year.accountBook', { account: nameOf(t, account) }),
    weight: 30 / accounts.length,
    async read(reading) {
      const contents = await cashbook(
        { accountId: account.id },
        period,
        // The import reads sheets as one cashbook only if they have the same columns.
        ['billNumber', 'reference'],
      ).contents(reading);
      return contents.closing.balance === summary.closingMinor
        ? contents
        : undefined;
    },
  }));
  const partySections = PARTY_TYPES.map((type): Section => ({
    title: t(`common.parties.${type}`),
    weight: 1,
    read: async () => createPartyContents(t, type, parties[type], ['closing']),
  }));
  const billSections = PARTY_TYPES.map((type): Section => ({
    title: t(`reports.year.openBills.${type}`),
    weight: 6,
    async read(reading) {
      const bills = await readClosingBills(
        partOf(reading, 0, 0.5),
        parties[type],
        period,
      );
      return (
        bills &&
        readBillContents(partOf(reading, 0.5, 1), type, bills, period.to)
      );
    },
  }));
  return [
    ...tradingSections,
    ...accountSections,
    ...partySections,
    ...billSections,
  ];
}
