import Papa from 'papaparse';
import { memoizeByText } from '../../utils/memoize';
import { ImportFileError, MAX_TEXT_ROWS } from '../limits';
import { forEachInSteps, type Pause } from '../steps';
import { isHeaderRow } from '../tables/header';
import { cleanCell, type ImportSource } from './source';
import { splitLine } from './splitLine';

/** A delimiter with a space comes before the bare one, which would split `Ram, 1,250` in three. */
const DELIMITERS = ['\t', '; ', ';', '|', ', ', ','];
const SAMPLE_LINES = 200;
const GROUPED_FIGURE = /(?<![\d,.])\d{1,3}(?:,\d\d)*(?:,\d{3})+(?!\d)/g;

/** Returns the delimiter that gives the widest header or, without one, that splits nearly every line. */
function findDelimiter(lines: string[]): string | undefined {
  const sample = lines.join('\n').replace(GROUPED_FIGURE, '0');
  const candidates = DELIMITERS.map(delimiter => {
    const rows = Papa.parse<string[]>(sample, {
      delimiter,
      skipEmptyLines: 'greedy',
    }).data;
    const header = rows.find(row => isHeaderRow(row.map(cleanCell)));
    const isSplit = (row: string[]): boolean =>
      header ? row.length === header.length : row.length > 1;
    const splitShare = rows.filter(isSplit).length / rows.length;
    return { delimiter, score: (header?.length ?? 0) + splitShare };
  });
  const best = candidates.reduce((a, b) => (b.score > a.score ? b : a));
  return best.score > 0.75 ? best.delimiter : undefined;
}

function parseCsv(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MAX_TEXT_ROWS + 1,
  });
  // After a stray quote the parser joins the following rows into one cell.
  const quoteError = errors.find(
    ({ type, row = 0 }) =>
      type === 'Quotes' && data[row]?.some(cell => cell.includes('\n')),
  );
  if (quoteError)
    throw new ImportFileError('unclosedQuote', (quoteError.row ?? 0) + 1);
  return data;
}

/** Reads pasted text or a decoded file, as CSV if it has a delimiter and otherwise as typed lines. */
export async function readText(
  rawText: string,
  fileName: string,
  pause: Pause,
): Promise<ImportSource> {
  const text = rawText
    .replace(/\r\n?/g, '\n')
    .replace(/^(?:sep=.|```\w*)$/gm, '')
    .trimEnd();
  if (text === '') throw new ImportFileError('empty');
  const delimiter = findDelimiter(text.split('\n', SAMPLE_LINES));
  const rows = delimiter
    ? parseCsv(text, delimiter)
    : text.split('\n', MAX_TEXT_ROWS + 1).map(line => [line]);
  if (rows.length > MAX_TEXT_ROWS)
    throw new ImportFileError('textTooLong', MAX_TEXT_ROWS);
  // Equal cells share one string, to save memory in a long file.
  const cleanSharedCell = memoizeByText(cleanCell);
  await forEachInSteps(rows, pause, (cells, index) => {
    rows[index] = delimiter
      ? cells.map(cleanSharedCell)
      : splitLine(cells[0] ?? '');
  });
  return {
    fileName,
    format: delimiter ? 'csv' : 'lines',
    delimiter,
    sheets: [{ name: '', rows }],
  };
}
