export const MAX_TEXT_BYTES = 25_000_000;
export const MAX_TEXT_ROWS = 120_000;

/** SheetJS parses a workbook in one blocking call, so workbooks have lower limits than text. */
export const MAX_WORKBOOK_BYTES = 10_000_000;
export const MAX_UNPACKED_BYTES = 40_000_000;
export const MAX_WORKBOOK_ROWS = 30_000;

export type FileErrorCode =
  | 'empty'
  | 'noTable'
  | 'pdf'
  | 'unsupported'
  | 'password'
  | 'damaged'
  | 'encoding'
  | 'unclosedQuote'
  | 'textTooLarge'
  | 'textTooLong'
  | 'workbookTooLarge'
  | 'workbookTooLong'
  | 'unpackedTooLarge';

/** A file that is refused as a whole. Each `code` has a message under `importBook.refusals`. */
export class ImportFileError extends Error {
  readonly code: FileErrorCode;
  /** The limit that was exceeded, in megabytes or rows, or the number of the faulty row. */
  readonly value?: number;

  constructor(code: FileErrorCode, value?: number) {
    super(`Import file refused: code=${code}, value=${value}`);
    this.name = 'ImportFileError';
    this.code = code;
    this.value = value;
  }
}

export function checkByteLimit(
  code: FileErrorCode,
  sizeBytes: number,
  maxBytes: number,
): void {
  if (sizeBytes > maxBytes)
    throw new ImportFileError(code, maxBytes / 1_000_000);
}
