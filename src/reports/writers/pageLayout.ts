import { sumOf } from '../../domain/money/amounts';
import type { PageSize } from '../../services/files';
import type { Column } from '../table';

export const A4: PageSize = { widthPt: 595, heightPt: 842, marginPt: 30 };

export const FONT_PT = 8.5;
export const LINE_PT = 12;
export const CELL_PADDING_PT = 4;

const TABLE_WIDTH_PT = A4.widthPt - 2 * A4.marginPt;
/** Less than the page holds, since the heights below are estimates and phones' fonts differ. */
const ROWS_HEIGHT_PT = 675;
const FIXED_WIDTHS_PT = { day: 64, count: 40, name: 0, note: 0 };
const LEAST_MONEY_WIDTH_PT = 56;
const TEXT_SHARES = { name: 1, note: 1.4, day: 0, count: 0, money: 0 };

/** On the wide side: capitals, and the scripts from South India eastwards, take more room than the rest. */
function textWidthPt(text: string): number {
  const count = (letters: RegExp) => text.match(letters)?.length ?? 0;
  const ems =
    0.56 * text.length +
    0.14 * count(/[A-Z]/g) +
    0.3 * count(/[mw@%]/gi) +
    0.5 * count(/[\u0b80-\uffff]/g);
  return ems * FONT_PT;
}

/** An amount never wraps, so the columns of text share what the amounts and days leave. */
export function columnWidthsPt(
  columns: readonly Column[],
  widestAmount: (column: Column) => string,
): number[] {
  const fixed = columns.map(column => {
    if (column.holds !== 'money') return FIXED_WIDTHS_PT[column.holds];
    return Math.max(
      LEAST_MONEY_WIDTH_PT,
      0.56 * FONT_PT * widestAmount(column).length + 2 * CELL_PADDING_PT,
    );
  });
  const sharePt =
    (TABLE_WIDTH_PT - sumOf(fixed, Number)) /
    sumOf(columns, ({ holds }) => TEXT_SHARES[holds]);
  return columns.map(
    ({ holds }, index) => fixed[index] || TEXT_SHARES[holds] * sharePt,
  );
}

export function percentOfTable(widthPt: number): string {
  return `${((100 * widthPt) / TABLE_WIDTH_PT).toFixed(2)}%`;
}

export function linesOf(text: string, columnPt = TABLE_WIDTH_PT): number {
  const roomPt = columnPt - 2 * CELL_PADDING_PT;
  return sumOf(text.split('\n'), paragraph => {
    if (textWidthPt(paragraph) <= roomPt) return 1;
    let lines = 0;
    let usedPt = Infinity;
    for (const word of paragraph.split(' ')) {
      const wordPt = textWidthPt(word);
      usedPt += FONT_PT / 4 + wordPt;
      if (usedPt <= roomPt) continue;
      lines += Math.ceil(wordPt / roomPt);
      usedPt = wordPt % roomPt;
    }
    return lines;
  });
}

/** iOS prints a table's header on its first page only, so each page gets a table of its own. */
export function paginate<Printed extends { lines: number }>(
  rows: readonly Printed[],
  letterheadPt: number,
): Printed[][] {
  let page: Printed[] = [];
  const pages = [page];
  let usedPt = letterheadPt;
  for (const row of rows) {
    const heightPt = row.lines * LINE_PT + 2 * CELL_PADDING_PT + 0.75;
    if (usedPt + heightPt > ROWS_HEIGHT_PT && page.length > 0) {
      pages.push((page = []));
      usedPt = 0;
    }
    page.push(row);
    usedPt += heightPt;
  }
  return pages;
}
