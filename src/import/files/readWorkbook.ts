import { unzipSync } from 'fflate';
import { type CellObject, read, SSF, type WorkBook } from 'xlsx';
import { getDayFromSerial } from '../../domain/calendar/serialDays';
import {
  checkByteLimit,
  ImportFileError,
  MAX_UNPACKED_BYTES,
  MAX_WORKBOOK_BYTES,
  MAX_WORKBOOK_ROWS,
} from '../limits';
import { cleanCell, type Sheet } from './source';

const DAYS_FROM_1900_TO_1904 = 1462;

/** Reads the zip directory only; nothing is inflated. */
export function checkZipDirectory(bytes: Uint8Array): void {
  let unpackedBytes = 0;
  let hasWorkbook = false;
  try {
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        unpackedBytes += originalSize;
        hasWorkbook ||= /workbook\.|^content\.xml$/i.test(name);
        return false;
      },
    });
  } catch {
    throw new ImportFileError('damaged');
  }
  if (!hasWorkbook) throw new ImportFileError('unsupported');
  checkByteLimit('unpackedTooLarge', unpackedBytes, MAX_UNPACKED_BYTES);
}

/** A fourth decimal is appended to three, so that `1.125` cannot be read as digit grouping. */
function formatNumber(value: number): string {
  return String(value).replace(/\.\d{3}$/, decimals => `${decimals}0`);
}

function formatCell(
  cell: CellObject | undefined,
  serialOffset: number,
): string {
  if (cell?.t === 'e') return cell.w ?? '#ERROR';
  // A formula that was saved without its result must not pass for an empty cell.
  if (cell?.v === undefined || cell.t === 'z')
    return cell?.f ? `#(${cell.f})` : '';
  if (typeof cell.v !== 'number') return cleanCell(String(cell.v));
  const format = String(cell.z ?? '');
  if (/"\s*[DC]r\.?\s*"|\\[DC]\\r/i.test(format)) {
    const side = /[DC]r/i.exec(SSF.format(format, cell.v))?.[0];
    if (side) return `${formatNumber(Math.abs(cell.v))} ${side}`;
  }
  const day = SSF.is_date(format) && getDayFromSerial(cell.v + serialOffset);
  return day || formatNumber(cell.v);
}

function parseWorkbook(content: Uint8Array | string): WorkBook {
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetStubs: true,
    });
  } catch (error) {
    throw new ImportFileError(
      /password|encrypt/i.test(String(error)) ? 'password' : 'damaged',
    );
  }
}

/** `content` is a binary workbook, or the HTML or XML text that some programs save as `.xls`. */
export function readWorkbook(content: Uint8Array | string): Sheet[] {
  checkByteLimit('workbookTooLarge', content.length, MAX_WORKBOOK_BYTES);
  const { SheetNames, Sheets, Workbook } = parseWorkbook(content);
  const serialOffset = Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const emptyRow: string[] = [];
  let rowCount = 0;
  return SheetNames.map((name, index) => {
    const data: (CellObject[] | undefined)[] = Sheets[name]?.['!data'] ?? [];
    const rows = Array.from(data, cells => {
      const row = Array.from(cells ?? [], cell =>
        formatCell(cell, serialOffset),
      );
      if (!row.some(Boolean)) return emptyRow;
      if (++rowCount > MAX_WORKBOOK_ROWS)
        throw new ImportFileError('workbookTooLong', MAX_WORKBOOK_ROWS);
      return row;
    });
    while (rows.at(-1) === emptyRow) rows.pop();
    return {
      name: cleanCell(name),
      rows,
      isHidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
    };
  });
}
