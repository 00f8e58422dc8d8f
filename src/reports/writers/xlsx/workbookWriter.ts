import { strFromU8, strToU8, Zip, ZipDeflate } from 'fflate';
import { dayNumber } from '../../../domain/calendar/days';
import { plainAmount } from '../../../domain/money/amounts';
import { inSteps, type Job } from '../../job';
import type { Cell, Column } from '../../table';
import {
  type CellStyle,
  createPackageParts,
  formatSharedString,
  formatSheetStart,
  getSheetPath,
  SHARED_STRINGS_END,
  SHARED_STRINGS_PATH,
  SHARED_STRINGS_START,
  SHEET_END,
  STYLE_INDEXES,
} from './parts';
import type { Sheet, SheetRow } from './sheet';
import { createSheetName } from './sheetName';

/** Excel's number for 1 January 1970. Days are written as such numbers, since a Date would shift with the time zone. */
const EPOCH_SERIAL = 25_569;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getTextStyle(
  rowStyle: SheetRow['style'],
  columnType: Column['holds'] | undefined,
): CellStyle {
  if (rowStyle !== 'header') return rowStyle ?? 'plain';
  return columnType === 'money' || columnType === 'count'
    ? 'numberHeader'
    : 'textHeader';
}

/**
 * Writes an XLSX file in short steps, compressing rows as it goes. SheetJS would hold every cell
 * as an object and pack them in one step, during which the app could not answer a tap.
 */
export class WorkbookWriter {
  private readonly sheetNames: string[] = [];
  private readonly stringIndexes = new Map<string, number>();
  /** The archive so far, one character a byte. */
  private readonly binaryChunks: string[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.binaryChunks.push(strFromU8(bytes, true));
  });

  constructor(private readonly currency: string) {}

  async addSheet(sheet: Sheet, job: Job): Promise<void> {
    const part = this.openPart(getSheetPath(this.sheetNames.length));
    this.sheetNames.push(createSheetName(sheet.name, this.sheetNames));
    part.push(strToU8(formatSheetStart(sheet)));
    let rowCount = 0;
    await inSteps(job, sheet.rows, rows => {
      const xml = rows.map((row, index) =>
        this.formatRow(sheet, row, rowCount + index + 1),
      );
      rowCount += rows.length;
      part.push(strToU8(xml.join('')));
    });
    part.push(strToU8(SHEET_END), true);
  }

  /** Returns the file in base64. */
  async finish(job: Job): Promise<string> {
    const part = this.openPart(SHARED_STRINGS_PATH);
    part.push(strToU8(SHARED_STRINGS_START));
    await inSteps(job, [...this.stringIndexes.keys()], texts =>
      part.push(strToU8(texts.map(formatSharedString).join(''))),
    );
    part.push(strToU8(SHARED_STRINGS_END), true);
    const otherParts = createPackageParts(this.sheetNames, this.currency);
    for (const [path, xml] of Object.entries(otherParts))
      this.openPart(path).push(strToU8(xml), true);
    this.zip.end();
    return btoa(this.binaryChunks.join(''));
  }

  private openPart(path: string): ZipDeflate {
    const part = new ZipDeflate(path, { level: 1 });
    this.zip.add(part);
    return part;
  }

  private formatRow(
    { columnTypes }: Sheet,
    { cells, style }: SheetRow,
    rowNumber: number,
  ): string {
    const xml = cells.map((cell, index) =>
      this.formatCell(
        cell,
        `${COLUMN_LETTERS[index]}${rowNumber}`,
        style,
        columnTypes[index],
      ),
    );
    return `<row r="${rowNumber}">${xml.join('')}</row>`;
  }

  private formatCell(
    cell: Cell,
    reference: string,
    rowStyle: SheetRow['style'],
    columnType: Column['holds'] | undefined,
  ): string {
    if (cell === undefined || cell === '') return '';
    const formatXml = (
      style: CellStyle,
      value: string | number,
      type = 'n',
    ): string =>
      `<c r="${reference}" s="${STYLE_INDEXES[style]}" t="${type}"><v>${value}</v></c>`;
    if (typeof cell === 'string')
      return formatXml(
        getTextStyle(rowStyle, columnType),
        this.getStringIndex(cell),
        's',
      );
    if (typeof cell === 'number')
      return formatXml(
        rowStyle ? 'boldMoney' : 'money',
        plainAmount(cell, this.currency),
      );
    return 'day' in cell
      ? formatXml('day', dayNumber(cell.day) + EPOCH_SERIAL)
      : formatXml('plain', cell.count);
  }

  private getStringIndex(text: string): number {
    const index = this.stringIndexes.get(text) ?? this.stringIndexes.size;
    this.stringIndexes.set(text, index);
    return index;
  }
}
