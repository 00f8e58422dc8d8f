import { sumOf } from '../../domain/money/amounts';
import { currencyOf } from '../../domain/money/currencies';
import { formatMoney } from '../../i18n/money';
import type { Column, Row } from '../table';
import {
  CELL_PADDING_PT,
  FONT_PT,
  TABLE_WIDTH_PT,
  textWidthPt,
} from './pageLayout';

/** `widthPt` is relative to FONT_PT, so at a smaller font size a table's widths add up to more than the page's. */
type SizedColumn = Column & { widthPt: number };

export interface TableLayout {
  columns: SizedColumn[];
  /** Printed under the text of the first text column. */
  stackedColumns: Column[];
  fontSizePt: number;
  keepZeroDecimals: boolean;
  wrapsAmounts: boolean;
}

/** Android's web view enlarges any font below 8px. */
const MIN_FONT_PT = 6;
const MAX_TABLE_WIDTH_PT = (TABLE_WIDTH_PT * FONT_PT) / MIN_FONT_PT;
const FIXED_WIDTHS_PT = { day: 64, count: 40 };
const MIN_MONEY_WIDTH_PT = 56;
/** Text wraps into lines no narrower than this. */
const MIN_LINE_WIDTH_PT = 80;
/** Fits a bank transfer's 22-character reference. A wider word may be split. */
const MAX_WORD_WIDTH_PT = 125;
const SPARE_WIDTH_SHARES = { name: 1, note: 1.4, day: 0, count: 0, money: 0 };

export const isTextColumn = ({ holds }: Column): boolean =>
  holds === 'name' || holds === 'note';

const sumWidthsPt = (columns: readonly SizedColumn[]): number =>
  sumOf(columns, column => column.widthPt);

const getMaxWidthPt = (texts: readonly string[]): number =>
  [...new Set(texts)].reduce(
    (max, text) => Math.max(max, textWidthPt(text)),
    0,
  );

const listAmounts = (rows: readonly Row[], { key }: Column): number[] =>
  rows.map(row => row[key]).filter(cell => typeof cell === 'number');

function getMinWidthPt(
  column: Column,
  rows: readonly Row[],
  formatAmount: (amountMinor: number) => string,
): number {
  const { key, title, holds } = column;
  if (holds === 'day' || holds === 'count') return FIXED_WIDTHS_PT[holds];
  if (holds === 'money') {
    const amounts = listAmounts(rows, column);
    const extremes = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
    const amountPt = getMaxWidthPt(extremes.map(formatAmount));
    return Math.max(MIN_MONEY_WIDTH_PT, amountPt + 2 * CELL_PADDING_PT);
  }
  const texts = [title, ...rows.map(row => row[key])].filter(
    cell => typeof cell === 'string',
  );
  const words = texts.join(' ').split(/\s/);
  const linePt = Math.min(getMaxWidthPt(texts), MIN_LINE_WIDTH_PT);
  const wordPt = Math.min(getMaxWidthPt(words), MAX_WORD_WIDTH_PT);
  return Math.ceil(Math.max(linePt, wordPt)) + 2 * CELL_PADDING_PT;
}

/** While `columns` exceed the page, merges text columns into the first one: the optional ones, and then all. */
function stackColumns(
  columns: SizedColumn[],
): Pick<TableLayout, 'columns' | 'stackedColumns'> {
  const [primary, ...secondary] = columns.filter(isTextColumn);
  const stack = (stackedColumns: SizedColumn[]) => ({
    stackedColumns,
    columns: columns
      .filter(column => !stackedColumns.includes(column))
      .map(column =>
        column === primary
          ? {
              ...column,
              widthPt: Math.max(
                column.widthPt,
                ...stackedColumns.map(({ widthPt }) => widthPt),
              ),
            }
          : column,
      ),
  });
  return (
    [stack([]), stack(secondary.filter(column => column.isOptional))].find(
      candidate => sumWidthsPt(candidate.columns) <= TABLE_WIDTH_PT,
    ) ?? stack(secondary)
  );
}

/**
 * Fits a table to the page's width. Each step is taken only if the last was not enough: stack the text columns,
 * drop decimals that are all zero, reduce the font size, and wrap the amounts.
 */
export function layOutTable(
  allColumns: readonly Column[],
  rows: readonly Row[],
  currency: string,
  keepZeroDecimals = true,
): TableLayout {
  const { columns, stackedColumns } = stackColumns(
    allColumns.map(column => ({
      ...column,
      widthPt: getMinWidthPt(column, rows, amountMinor =>
        formatMoney(amountMinor, currency, { keepZeroDecimals }),
      ),
    })),
  );
  const minWidthPt = sumWidthsPt(columns);
  const unitMinor = 10 ** currencyOf(currency).decimals;
  const hasFraction = (column: Column): boolean =>
    listAmounts(rows, column).some(amount => amount % unitMinor !== 0);
  if (
    keepZeroDecimals &&
    minWidthPt > TABLE_WIDTH_PT &&
    !columns.some(hasFraction)
  )
    return layOutTable(allColumns, rows, currency, false);

  const tableWidthPt = Math.min(
    Math.max(minWidthPt, TABLE_WIDTH_PT),
    MAX_TABLE_WIDTH_PT,
  );
  const wrapsAmounts = minWidthPt > tableWidthPt;
  // Text columns share any spare width, and money columns any shortfall.
  const getShare = ({ holds, widthPt }: SizedColumn): number => {
    if (!wrapsAmounts) return SPARE_WIDTH_SHARES[holds];
    return holds === 'money' ? widthPt - MIN_MONEY_WIDTH_PT : 0;
  };
  const sharePt = (tableWidthPt - minWidthPt) / sumOf(columns, getShare);
  return {
    columns: columns.map(column => ({
      ...column,
      widthPt: column.widthPt + getShare(column) * sharePt,
    })),
    stackedColumns,
    fontSizePt: (FONT_PT * TABLE_WIDTH_PT) / tableWidthPt,
    keepZeroDecimals,
    wrapsAmounts,
  };
}
