import { getSerialFromDay } from '../../../domain/calendar/serialDays';
import { plainAmount, sumOf } from '../../../domain/money/amounts';
import type { Column } from '../../table';
import type { Sheet, SheetRow } from './sheet';
import { type CellStyle, STYLE_ATTRIBUTES } from './styles';
import { DECLARATION, MAIN_NAMESPACE } from './xml';

export interface RowContext extends Pick<Sheet, 'columnTypes'> {
  currency: string;
  /** Returns the index of `text` in the workbook's shared strings. */
  getStringIndex(text: string): number;
}

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const WIDTH_IN_CHARACTERS = {
  day: 13,
  count: 12,
  money: 18,
  name: 32,
  note: 36,
};

const LINE_HEIGHT_PT = 15;
/** How much of a wrapped line holds text, since it breaks between words. */
const LINE_FILL = 0.85;

/** Prints on landscape A4 (`paperSize` 9), one page wide and as many pages long as it takes. */
export const SHEET_END =
  '</sheetData><pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/></worksheet>';

export function formatSheetStart({
  columnTypes,
  frozenRowCount,
}: Sheet): string {
  const columns = columnTypes.map(
    (type, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${WIDTH_IN_CHARACTERS[type]}" customWidth="1"/>`,
  );
  return [
    `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">`,
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    '<sheetViews><sheetView workbookViewId="0">',
    `<pane ySplit="${frozenRowCount}" topLeftCell="A${frozenRowCount + 1}" activePane="bottomLeft" state="frozen"/>`,
    '</sheetView></sheetViews>',
    `<sheetFormatPr defaultRowHeight="${LINE_HEIGHT_PT}"/>`,
    `<cols>${columns.join('')}</cols><sheetData>`,
  ].join('');
}

function estimateLineCount(text: string, columnType: Column['holds']): number {
  const width = WIDTH_IN_CHARACTERS[columnType];
  if (text.length <= width && !text.includes('\n')) return 1;
  return sumOf(text.split('\n'), ({ length }) =>
    Math.max(1, Math.ceil(length / (width * LINE_FILL))),
  );
}

function getTextStyle(
  rowStyle: SheetRow['style'],
  columnType: Column['holds'],
  lineCount: number,
): CellStyle {
  if (rowStyle === 'header')
    return columnType === 'money' || columnType === 'count'
      ? 'numberHeader'
      : 'textHeader';
  return rowStyle ?? (lineCount > 1 ? 'wrapped' : 'plain');
}

export function formatRow(
  row: SheetRow,
  rowNumber: number,
  { columnTypes, currency, getStringIndex }: RowContext,
): string {
  let rowLineCount = 1;
  const cells = row.cells.map((cell, index) => {
    if (cell === undefined || cell === '') return '';
    const start = `<c r="${COLUMN_LETTERS[index]}${rowNumber}"`;
    if (typeof cell === 'string') {
      const columnType = columnTypes[index] ?? 'note';
      // A row's only cell overflows into the empty cells beside it.
      const lineCount =
        row.cells.length === 1 ? 1 : estimateLineCount(cell, columnType);
      rowLineCount = Math.max(rowLineCount, lineCount);
      const style = getTextStyle(row.style, columnType, lineCount);
      return `${start}${STYLE_ATTRIBUTES[style]} t="s"><v>${getStringIndex(cell)}</v></c>`;
    }
    if (typeof cell === 'number') {
      const style = row.style ? 'boldMoney' : 'money';
      return `${start}${STYLE_ATTRIBUTES[style]}><v>${plainAmount(cell, currency)}</v></c>`;
    }
    return 'day' in cell
      ? `${start}${STYLE_ATTRIBUTES.day}><v>${getSerialFromDay(cell.day)}</v></c>`
      : `${start}><v>${cell.count}</v></c>`;
  });
  // LibreOffice does not fit a row to its wrapped text, and would show only the last line.
  const height =
    rowLineCount > 1 ? ` ht="${rowLineCount * LINE_HEIGHT_PT}"` : '';
  return `<row r="${rowNumber}"${height}>${cells.join('')}</row>`;
}
