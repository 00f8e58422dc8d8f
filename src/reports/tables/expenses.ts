import type { TFunction } from 'i18next';
import {
  type AccountScope,
  cashPage,
  cashSummary,
  type Transaction,
} from '../../database';
import { countCashLines } from '../../database/queries/cashCount';
import { addToSum, expenseFlow, expensesOf } from '../../domain/cash/cashflow';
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

/** The expenses paid from `scope`, of one category if `onlyCategoryId` is given. */
export function createExpensesReport(
  period: Period,
  scope: AccountScope = 'all',
  onlyCategoryId?: string,
): Report {
  const listing = {
    scope,
    only: onlyCategoryId ? expenseFlow(onlyCategoryId) : 'expenses',
    period,
    oldestFirst: true,
  } as const;
  const isListed = ({ categoryId }: { categoryId?: string }): boolean =>
    onlyCategoryId ? categoryId === onlyCategoryId : categoryId !== undefined;
  const byCategory = async (tx: Transaction) =>
    expensesOf(await cashSummary(tx, scope, period)).filter(isListed);
  return {
    figures: async reading =>
      expenseFigures(reading.t, await readTurn(reading, byCategory)),

    async contents(reading) {
      const { t } = reading;
      const { lines, totals, names } = await readLines(reading, {
        count: (tx, cursor) => countCashLines(tx, listing, isListed, cursor),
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
      const filterNames = [
        names.category(onlyCategoryId),
        scope !== 'all' && names.scope(scope),
      ];
      return {
        subject: filterNames.filter(Boolean).join(', ') || undefined,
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
