import type { TFunction } from 'i18next';
import {
  ledgerPage,
  type LedgerTotals,
  ledgerTotals,
  requireRecord,
} from '../../database';
import type { Period } from '../../domain/calendar/days';
import { moneyDirection, partyEffectMinor } from '../../domain/ledger/postings';
import type { PartyType } from '../../domain/records';
import { readTurn } from '../job';
import type { Figure } from '../table';
import { entryWords } from '../words';
import { columnsOf, figuresOf, PARTY_COLUMNS } from './columns';
import { addUpTo, withBalances } from './movements';
import { readLines } from './readLines';
import type { Report } from './report';

function ledgerFigures(
  t: TFunction,
  type: PartyType,
  totals: LedgerTotals,
): Figure[] {
  const { credit, payment, owed } = PARTY_COLUMNS[type];
  return figuresOf(t, {
    previous: totals.openingMinor,
    [credit]: totals.creditMinor,
    [payment]: totals.paymentMinor,
    [totals.closingMinor < 0 ? 'advance' : owed]: Math.abs(totals.closingMinor),
  });
}

export function statement(partyId: string, period: Period): Report {
  return {
    figures: reading =>
      readTurn(reading, async tx =>
        ledgerFigures(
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
      const wordsFor = entryWords(t);
      const { lines, totals } = await readLines(reading, {
        count: async tx => ({
          count: (await ledgerTotals(tx, partyId, period)).entries,
        }),
        page: (tx, request) =>
          ledgerPage(tx, partyId, { period, oldestFirst: true }, request),
        keep: ({ entry }, names) => ({
          effectMinor: partyEffectMinor(entry),
          row: {
            date: { day: entry.date },
            details: moneyDirection(entry)
              ? `${wordsFor(entry)} (${names.accountsOf(entry)})`
              : wordsFor(entry),
            note: entry.note,
            dueDate: entry.dueDate && { day: entry.dueDate },
            [entry.kind === 'credit' ? credit : payment]: entry.amountMinor,
          },
        }),
        totals: tx => ledgerTotals(tx, partyId, period),
        addsUp: (read, { creditMinor, paymentMinor }) =>
          addUpTo(read, creditMinor, paymentMinor),
      });
      return {
        subject: name,
        columns: columnsOf(t, [
          'date',
          'details',
          'note',
          'dueDate',
          'previous',
          credit,
          payment,
          'balance',
        ]),
        figures: ledgerFigures(t, type, totals),
        hasEntries: lines.length > 0,
        opening: {
          details: t('reports.columns.previous'),
          balance: totals.openingMinor,
        },
        rows: withBalances(lines, totals.openingMinor),
        closing: {
          details: t('reports.columns.closing'),
          previous: totals.openingMinor,
          [credit]: totals.creditMinor,
          [payment]: totals.paymentMinor,
          balance: totals.closingMinor,
        },
      };
    },
  };
}
