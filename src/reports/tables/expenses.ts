import type { TFunction } from 'i18next';
import { cashPage, cashSummary, type Transaction } from '../../database';
import { countCashLines } from '../../database/queries/cashCount';
import { addToSum, expensesOf } from '../../domain/cash/cashflow';
import type { Period } from '../../domain/calendar/days';
import { totalOf } from '../../domain/cash/shares';
import { readTurn } from '../job';
import { columnsOf } from './columns';
import { readLines } from './readLines';
import type { Report } from './report';

type Amounts = { amountMinor: number }[];

const expenseFigures = (t: TFunction, categories: Amounts) => [
  { label: t('reports.totalExpenses'), amountMinor: totalOf(categories) },
];

export function expenses(period: Period): Report {
  const listing = {
    scope: 'all',
    only: 'expenses',
    period,
    oldestFirst: true,
  } as const;
  const byCategory = async (tx: Transaction) =>
    expensesOf(await cashSummary(tx, 'all', period));
  return {
    figures: async reading =>
      expenseFigures(reading.t, await readTurn(reading, byCategory)),

    async contents(reading) {
      const { t } = reading;
      const { lines, totals, names } = await readLines(reading, {
        count: (tx, cursor) =>
          countCashLines(tx, listing, ({ kind }) => kind === 'expense', cursor),
        page: (tx, request) => cashPage(tx, listing, request),
        keep: ({ entry }, names) => ({
          categoryId: entry.categoryId ?? '',
          date: { day: entry.date },
          category: names.category(entry.categoryId),
          note: entry.note,
          account: names.accountsOf(entry),
          amount: entry.amountMinor,
        }),
        totals: byCategory,
        addsUp(read, categories) {
          const gaps = {};
          for (const { categoryId, amountMinor } of categories)
            addToSum(gaps, categoryId, amountMinor);
          for (const { categoryId, amount } of read)
            addToSum(gaps, categoryId, -amount);
          return Object.keys(gaps).length === 0;
        },
      });
      return {
        columns: columnsOf(t, [
          'date',
          'category',
          'note',
          'account',
          'amount',
        ]),
        figures: expenseFigures(t, totals),
        hasEntries: lines.length > 0,
        rows: lines,
        closing: { category: t('reports.total'), amount: totalOf(totals) },
        breakdown: totals.map(({ categoryId, amountMinor }) => ({
          category: names.category(categoryId),
          amount: amountMinor,
        })),
      };
    },
  };
}
