import type { TFunction } from 'i18next';
import { type CashSummary, flowMinor } from '../../domain/cash/cashflow';
import {
  EXCLUDED_FIGURES,
  RESULT_FIGURES,
  type TradingTotals,
} from '../../domain/cash/trading';
import { sumOf } from '../../domain/money/amounts';
import { PARTY_TYPES, type PartyType } from '../../domain/records';
import { nameOf } from '../../i18n/bookWords';
import { monthName } from '../../i18n/dayWords';
import type { Cell } from '../table';
import type { PartyTotals } from '../tables/partySummary';
import {
  BLANK_ROW,
  createTitleRows,
  type Sheet,
  type SheetRow,
} from '../writers/xlsx/sheet';
import type { YearTotals } from './totals';

export type PartiesByType = Record<PartyType, PartyTotals[]>;

const ACCOUNT_COLUMNS = [
  ['opening', 'openingMinor'],
  ['openingAdded', 'addedMinor'],
  ['in', 'inMinor'],
  ['out', 'outMinor'],
  ['closing', 'closingMinor'],
] as const;

function createMonthRows(
  t: TFunction,
  { months, trading }: YearTotals,
): SheetRow[] {
  const getCells = ({ amountsMinor, resultMinor }: TradingTotals): Cell[] => [
    ...RESULT_FIGURES.map(figure => amountsMinor[figure]),
    resultMinor,
    ...EXCLUDED_FIGURES.map(figure => amountsMinor[figure]),
  ];
  const titles = [
    t('cashbook.month'),
    ...RESULT_FIGURES.map(figure => t(`daybook.filters.${figure}`)),
    t('reports.trading.result'),
    ...EXCLUDED_FIGURES.map(figure => t(`daybook.filters.${figure}`)),
  ];
  return [
    { cells: titles, style: 'header' },
    ...months.map(totals => ({
      cells: [monthName(t, totals.month), ...getCells(totals)],
    })),
    { cells: [t('reports.total'), ...getCells(trading)], style: 'bold' },
    { cells: [t('reports.trading.notProfit')] },
    { cells: [t('reports.trading.leftOut')] },
  ];
}

function createAccountRows(t: TFunction, { accounts }: YearTotals): SheetRow[] {
  const summaries = accounts.map(({ summary }) => summary);
  const getCells = (group: CashSummary[]): Cell[] =>
    ACCOUNT_COLUMNS.map(([, field]) => sumOf(group, summary => summary[field]));
  const titles = ACCOUNT_COLUMNS.map(([key]) => t(`reports.columns.${key}`));
  return [
    { cells: [t('reports.columns.account'), ...titles], style: 'header' },
    ...accounts.map(({ account, summary }) => ({
      cells: [nameOf(t, account), ...getCells([summary])],
    })),
    { cells: [t('reports.total'), ...getCells(summaries)], style: 'bold' },
    BLANK_ROW,
    ...(['ownerIn', 'ownerOut'] as const).map(flow => ({
      cells: [
        t(`cashbook.flows.${flow}`),
        sumOf(summaries, summary => flowMinor(summary, flow)),
      ],
    })),
  ];
}

function createPartyRows(t: TFunction, parties: PartiesByType): SheetRow[] {
  const titles = (
    ['name', 'opening', 'closing', 'advance', 'unpaid'] as const
  ).map(key => t(`reports.columns.${key}`));
  return [
    { cells: titles, style: 'header' },
    ...PARTY_TYPES.map(type => ({
      cells: [
        t(`common.parties.${type}`),
        sumOf(parties[type], party => party.openingMinor),
        sumOf(parties[type], party => party.closingMinor),
        sumOf(parties[type], party => Math.max(0, -party.closingMinor)),
        sumOf(parties[type], party => Math.max(0, party.closingMinor)),
      ],
    })),
  ];
}

export function createSummarySheet(
  t: TFunction,
  totals: YearTotals,
  parties: PartiesByType,
): Sheet {
  const title = t('reports.year.summary');
  const titleRows = createTitleRows(t, { ...totals, title });
  return {
    name: title,
    columnTypes: ['name', 'money', 'money', 'money', 'money', 'money', 'money'],
    frozenRowCount: titleRows.length,
    rows: [
      ...titleRows,
      ...createMonthRows(t, totals),
      BLANK_ROW,
      ...createAccountRows(t, totals),
      BLANK_ROW,
      ...createPartyRows(t, parties),
    ],
  };
}
