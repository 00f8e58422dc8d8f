import { strFromU8, strToU8, Zip, ZipDeflate } from 'fflate';
import { inSteps, type Job } from '../../job';
import {
  createPackageParts,
  formatSharedString,
  getSheetPath,
  SHARED_STRINGS_END,
  SHARED_STRINGS_PATH,
  SHARED_STRINGS_START,
  type SheetListing,
} from './parts';
import type { Sheet } from './sheet';
import { createSheetName } from './sheetName';
import {
  formatRow,
  formatSheetStart,
  type RowContext,
  SHEET_END,
} from './worksheet';

/** Compression is most of a long file's time. These are the fastest settings that still compress. */
const DEFLATE_OPTIONS = { level: 1, mem: 4 } as const;

/**
 * Writes an XLSX file in short steps, compressing rows as it goes. SheetJS would hold every cell
 * as an object and pack them in one step, during which the app could not answer a tap.
 */
export class WorkbookWriter {
  private readonly sheets: SheetListing[] = [];
  private readonly stringIndexes = new Map<string, number>();
  /** The archive so far, one character a byte. */
  private readonly binaryChunks: string[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.binaryChunks.push(strFromU8(bytes, true));
  });

  constructor(private readonly currency: string) {}

  async addSheet(sheet: Sheet, job: Job): Promise<void> {
    const part = this.openPart(getSheetPath(this.sheets.length));
    const usedNames = this.sheets.map(({ name }) => name);
    this.sheets.push({
      name: createSheetName(sheet.name, usedNames),
      frozenRowCount: sheet.frozenRowCount,
    });
    const context: RowContext = {
      columnTypes: sheet.columnTypes,
      currency: this.currency,
      getStringIndex: text => this.getStringIndex(text),
    };
    part.push(strToU8(formatSheetStart(sheet)));
    let rowCount = 0;
    await inSteps(job, sheet.rows, rows => {
      const xml = rows.map((row, index) =>
        formatRow(row, rowCount + index + 1, context),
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
    const otherParts = createPackageParts(this.sheets, this.currency);
    for (const [path, xml] of Object.entries(otherParts))
      this.openPart(path).push(strToU8(xml), true);
    this.zip.end();
    return btoa(this.binaryChunks.join(''));
  }

  private openPart(path: string): ZipDeflate {
    const part = new ZipDeflate(path, DEFLATE_OPTIONS);
    this.zip.add(part);
    return part;
  }

  private getStringIndex(text: string): number {
    const index = this.stringIndexes.get(text) ?? this.stringIndexes.size;
    this.stringIndexes.set(text, index);
    return index;
  }
}
