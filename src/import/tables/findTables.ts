import { normalizeWords } from '../cells/words';
import type { Sheet } from '../files/source';
import { forEachInSteps, type Pause } from '../steps';
import {
  countKnownHeadings,
  hasValues,
  type Header,
  isHeaderRow,
  readHeader,
} from './header';
import { isSubjectTerm, matchHeading } from './terms';

export interface Table {
  sheet: Sheet;
  /** The non-empty rows above the header. */
  titleRows: string[][];
  /** Empty strings where the table has no header. */
  headings: string[];
  rows: string[][];
  /** The number that the file gives `rows[0]`. */
  firstRowNumber: number;
  /** Set where tables stand side by side, as in a two-sided cashbook. The leftmost is 0. */
  sideIndex?: number;
}

const MAX_TITLE_ROWS = 30;
const countCells = (row: readonly string[] = []): number =>
  row.filter(Boolean).length;

export function getLayoutKey(headings: readonly string[]): string {
  return headings.map(normalizeWords).join('|').replace(/\|+$/, '');
}

type LocatedHeader = Header & { startIndex: number };

async function findHeaders(
  rows: string[][],
  pause: Pause,
): Promise<LocatedHeader[]> {
  const headers: LocatedHeader[] = [];
  await forEachInSteps(rows, pause, (_, startIndex) => {
    const previous = headers.at(-1);
    if (previous && startIndex < previous.endIndex) return;
    const header = readHeader(rows, startIndex);
    if (!header) return;
    if (
      previous &&
      getLayoutKey(previous.headings) !== getLayoutKey(header.headings)
    ) {
      const knownCount = countKnownHeadings(header.headings);
      const previousCount = countKnownHeadings(previous.headings);
      // A title such as `Name | Ramesh | Phone` resembles a header until the real one follows.
      const followsTitle =
        knownCount > previousCount &&
        previousCount < countCells(previous.headings) &&
        startIndex - previous.endIndex < 5;
      if (followsTitle) headers.pop();
      else if (knownCount < 3 && countCells(rows[startIndex - 1]) > 1) return;
    }
    headers.push({ ...header, startIndex });
  });
  return headers;
}

/** For a sheet with no known headings: the table starts at the first row of values. */
function guessHeader(rows: string[][]): LocatedHeader[] {
  const endIndex = rows.findIndex(row => countCells(row) > 1 && hasValues(row));
  const firstRow = rows[endIndex];
  if (!firstRow) return [];
  let startIndex = endIndex - 1;
  while (startIndex > 0 && countCells(rows[startIndex]) === 0) startIndex--;
  const headings = rows[startIndex] ?? [];
  if (countCells(headings) >= Math.max(2, countCells(firstRow) - 1))
    return [{ headings, startIndex, endIndex }];
  const widths = rows
    .slice(endIndex, endIndex + 200)
    .filter(hasValues)
    .map(row => row.length)
    .sort((a, b) => a - b);
  const medianWidth = widths[Math.floor((widths.length - 1) / 2)];
  return [
    {
      headings: Array<string>(medianWidth ?? 0).fill(''),
      startIndex: endIndex,
      endIndex,
    },
  ];
}

/** Splits a table wherever its first subject heading repeats, provided that every part is a table. */
function splitSideBySide(table: Table): Table[] {
  const terms = table.headings.map(heading => matchHeading(heading));
  const subjectIndex = terms.findIndex(match => isSubjectTerm(match?.term));
  const starts = terms.flatMap((match, index) =>
    match && match.rank === terms[subjectIndex]?.rank ? index : [],
  );
  if (starts.length < 2) return [table];
  const sliceRow = (row: string[], sideIndex: number): string[] =>
    row.slice(sideIndex === 0 ? 0 : starts[sideIndex], starts[sideIndex + 1]);
  if (
    !starts.every((_, sideIndex) =>
      isHeaderRow(sliceRow(table.headings, sideIndex)),
    )
  )
    return [table];
  return starts.map((_, sideIndex) => ({
    ...table,
    sideIndex,
    titleRows: table.titleRows.map(row => sliceRow(row, sideIndex)),
    headings: sliceRow(table.headings, sideIndex),
    rows: table.rows.map(row => sliceRow(row, sideIndex)),
  }));
}

export async function findTables(sheet: Sheet, pause: Pause): Promise<Table[]> {
  const { rows } = sheet;
  const knownHeaders = await findHeaders(rows, pause);
  const leadingRows = rows.slice(0, knownHeaders[0]?.startIndex);
  const hasLeadingTable =
    knownHeaders.length === 0 ||
    leadingRows.filter(hasValues).length > MAX_TITLE_ROWS;
  const headers = [
    ...(hasLeadingTable ? guessHeader(leadingRows) : []),
    ...knownHeaders,
  ];

  const titleIndexes = headers.map(({ startIndex }, position) => {
    const previous = headers[position - 1];
    if (!previous) return 0;
    let index = startIndex;
    while (index > previous.endIndex && !hasValues(rows[index - 1] ?? []))
      index--;
    return index;
  });
  return headers.flatMap(({ headings, startIndex, endIndex }, position) =>
    splitSideBySide({
      sheet,
      titleRows: rows
        .slice(titleIndexes[position], startIndex)
        .filter(row => countCells(row) > 0)
        .slice(-MAX_TITLE_ROWS),
      headings,
      rows: rows.slice(endIndex, titleIndexes[position + 1]),
      firstRowNumber: endIndex + 1,
    }),
  );
}
