import type { TFunction } from 'i18next';
import { type AccountScope, cashPage, cashSummary } from '../../database';
import { countCashLines } from '../../database/queries/cashCount';
import type { CashSummary } from '../../domain/cash/cashflow';
import type { Period } from '../../domain/calendar/days';
import { formatMoney } from '../../i18n/money';
import { readTurn } from '../job';
import { entryWords } from '../words';
import { type ColumnKey, columnsOf, figuresOf, sumColumn } from './columns';
import { type Movement, withBalances } from './movements';
import { readLines } from './readLines';
import type { Report } from './report';

const cashFigures = (t: TFunction, summary: CashSummary) =>
  figuresOf(t, {
    opening: summary.openingMinor,
    openingAdded: summary.addedMinor,
    in: summary.inMinor,
    out: summary.outMinor,
    closing: summary.closingMinor,
  });

function matchesSummary(lines: Movement[], summary: CashSummary): boolean {
  const rows = lines.map(({ row }) => row);
  return (
    sumColumn(rows, 'openingAdded') === summary.addedMinor &&
    sumColumn(rows, 'in') === summary.inMinor &&
    sumColumn(rows, 'out') === summary.outMinor
  );
}

export function cashbook(
  scope: AccountScope,
  period: Period,
  requiredKeys?: readonly ColumnKey[],
): Report {
  const listing = { scope, period, oldestFirst: true };
  return {
    figures: reading =>
      readTurn(reading, async tx =>
        cashFigures(reading.t, await cashSummary(tx, scope, period)),
      ),

    async contents(reading) {
      const { t } = reading;
      const wordsFor = entryWords(t);
      const { lines, totals, names } = await readLines(reading, {
        count: (tx, cursor) => countCashLines(tx, listing, () => true, cursor),
        page: (tx, request) => cashPage(tx, listing, request),
        keep({ entry, party, date, effectMinor }, names): Movement {
          const isOpening = entry.reason === 'opening';
          const movedMinor = isOpening ? 0 : effectMinor;
          // An opening balance, or a transfer between two of the report's accounts, is neither in nor out.
          const about =
            movedMinor === 0
              ? formatMoney(effectMinor || entry.amountMinor, entry.currency)
              : (party?.name ?? names.category(entry.categoryId));
          const row = {
            date: { day: date },
            details: about ? `${wordsFor(entry)}: ${about}` : wordsFor(entry),
            note: entry.note,
            account: names.accountsOf(entry),
            billNumber: entry.billNumber,
            reference: entry.reference,
            openingAdded: isOpening ? effectMinor : undefined,
            in: movedMinor > 0 ? movedMinor : undefined,
            out: movedMinor < 0 ? -movedMinor : undefined,
          };
          return { row, effectMinor };
        },
        totals: tx => cashSummary(tx, scope, period),
        addsUp: matchesSummary,
      });
      const rows = withBalances(lines, totals.openingMinor);
      return {
        subject: names.scope(scope),
        columns: columnsOf(
          t,
          [
            'date',
            'details',
            'note',
            'account',
            'previous',
            'openingAdded',
            // After `openingAdded`, since a CSV keeps its optional columns in this order.
            'billNumber',
            'reference',
            'in',
            'out',
            'balance',
          ],
          rows,
          ['previous', 'openingAdded'],
          requiredKeys,
        ),
        figures: cashFigures(t, totals),
        hasEntries: lines.length > 0,
        opening: {
          details: t('reports.columns.opening'),
          account: typeof scope === 'object' ? names.scope(scope) : undefined,
          balance: totals.openingMinor,
        },
        rows,
        closing: {
          details: t('reports.columns.closing'),
          previous: totals.openingMinor,
          openingAdded: totals.addedMinor,
          in: totals.inMinor,
          out: totals.outMinor,
          balance: totals.closingMinor,
        },
      };
    },
  };
}
