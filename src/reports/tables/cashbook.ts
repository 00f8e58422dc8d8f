import type { TFunction } from 'i18next';
import { type AccountScope, cashPage, cashSummary } from '../../database';
import { countCashLines } from '../../database/queries/cashCount';
import type { CashSummary } from '../../domain/cash/cashflow';
import type { Period } from '../../domain/calendar/days';
import { formatMoney } from '../../i18n/money';
import type { Posting } from '../../domain/ledger/postings';
import { readTurn } from '../job';
import { entryWords } from '../words';
import { columnsOf, figuresOf } from './columns';
import { addUpTo, withBalances } from './movements';
import { readLines } from './readLines';
import type { Report } from './report';

/** An account's opening balance counts toward the period's opening, so it is no row. */
const isMovement = ({ reason }: Posting): boolean => reason !== 'opening';

const cashFigures = (t: TFunction, summary: CashSummary) =>
  figuresOf(t, {
    opening: summary.openingMinor,
    in: summary.inMinor,
    out: summary.outMinor,
    closing: summary.closingMinor,
  });

export function cashbook(scope: AccountScope, period: Period): Report {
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
        count: (tx, cursor) => countCashLines(tx, listing, isMovement, cursor),
        async page(tx, request) {
          const { lines: all, next } = await cashPage(tx, listing, request);
          return { lines: all.filter(({ entry }) => isMovement(entry)), next };
        },
        keep({ entry, party, effectMinor }, names) {
          // A transfer between two of the report's accounts is neither in nor out, so its amount goes here.
          const about =
            effectMinor === 0
              ? formatMoney(entry.amountMinor, entry.currency)
              : (party?.name ?? names.category(entry.categoryId));
          const row = {
            date: { day: entry.date },
            details: about ? `${wordsFor(entry)}: ${about}` : wordsFor(entry),
            note: entry.note,
            account: names.accountsOf(entry),
            in: effectMinor > 0 ? effectMinor : undefined,
            out: effectMinor < 0 ? -effectMinor : undefined,
          };
          return { row, effectMinor };
        },
        totals: tx => cashSummary(tx, scope, period),
        addsUp: (read, { inMinor, outMinor }) =>
          addUpTo(read, inMinor, outMinor),
      });
      return {
        subject: names.scope(scope),
        columns: columnsOf(t, [
          'date',
          'details',
          'note',
          'account',
          'previous',
          'in',
          'out',
          'balance',
        ]),
        figures: cashFigures(t, totals),
        hasEntries: lines.length > 0,
        opening: {
          details: t('reports.columns.opening'),
          balance: totals.openingMinor,
        },
        rows: withBalances(lines, totals.openingMinor),
        closing: {
          details: t('reports.columns.closing'),
          previous: totals.openingMinor,
          in: totals.inMinor,
          out: totals.outMinor,
          balance: totals.closingMinor,
        },
      };
    },
  };
}
