import { tidyLine } from '../../utils/text';

/** A grid of text cells. `rows[index]` is row `index + 1` of the file. */
export interface Sheet {
  name: string;
  rows: string[][];
  isHidden?: boolean;
}

export interface ImportSource {
  /** Empty for pasted text. */
  fileName: string;
  /** `lines` is free text, which `splitLine` has put into columns. */
  format: 'workbook' | 'csv' | 'lines';
  /** What separates the cells of CSV. */
  delimiter?: string;
  sheets: Sheet[];
}

const CLEAN_ASCII = /^(?:[!-&(-~][!-~]*(?: [!-~]+)*)?$/;
const MAX_CELL_LENGTH = 500;

/** Removes padding, control characters, and the guards that exporters put around formula-like text. */
export function cleanCell(rawText: string): string {
  const text = rawText.trim().slice(0, MAX_CELL_LENGTH);
  if (CLEAN_ASCII.test(text)) return text;
  return tidyLine(text.replace(/\p{Cc}/gu, ' '))
    .replace(/^'(?= ?[=+\-@＝＋－＠\d])/, '')
    .replace(/^="(.*)"$/, '$1');
}
