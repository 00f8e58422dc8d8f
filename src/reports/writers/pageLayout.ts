import { sumOf } from '../../domain/money/amounts';
import type { PageSize } from '../../services/files';

export const A4: PageSize = { widthPt: 595, heightPt: 842, marginPt: 30 };

export const FONT_PT = 8.5;
export const LINE_PT = 12;
export const CELL_PADDING_PT = 4;
export const FIGURE_FONT_PT = 11;
export const FIGURE_PADDING_PT = 8;
const FIGURE_HEIGHT_PT = 40;

export const TABLE_WIDTH_PT = A4.widthPt - 2 * A4.marginPt;
/** Less than the page holds, since the heights below are estimates and phones' fonts differ. */
const ROWS_HEIGHT_PT = 675;

/** On the wide side: capitals, and the scripts from South India eastwards, take more room than the rest. Currency signs do not. */
export function textWidthPt(text: string): number {
  const count = (letters: RegExp) => text.match(letters)?.length ?? 0;
  const ems =
    0.56 * text.length +
    0.14 * count(/[A-Z]/g) +
    0.3 * count(/[mw@%]/gi) +
    0.5 * count(/[\u0b80-\u209f\u2100-\uffff]/g);
  return ems * FONT_PT;
}

/** Estimates the height of the headline figures, whose boxes wrap into rows. */
export function getFiguresHeightPt(
  figures: readonly { label: string; amount: string }[],
): number {
  let rowCount = 0;
  let usedPt = Infinity;
  for (const { label, amount } of figures) {
    const amountPt = (textWidthPt(amount) * FIGURE_FONT_PT) / FONT_PT;
    const boxPt =
      Math.max(textWidthPt(label), amountPt) + 2 * FIGURE_PADDING_PT;
    usedPt += boxPt;
    if (usedPt <= TABLE_WIDTH_PT) continue;
    rowCount++;
    usedPt = boxPt;
  }
  return rowCount * FIGURE_HEIGHT_PT;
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
