import { looksLikeAmount } from '../cells/amounts';
import { looksLikeDate } from '../cells/dates';
import { isMoneyTerm, isSubjectTerm, matchHeading, type Term } from './terms';

const MAX_CONTINUATION_ROWS = 4;

/** Headings that take their meaning from a group heading above them, such as Closing Balance over Debit and Credit. */
const SUBHEADING =
  /^(?:debit|credit|dr|cr|cash|bank|upi|online|amount|amt|balance)\W*(?:rs\W*)?$/i;

const getTerm = (heading: string): Term | undefined =>
  heading ? matchHeading(heading)?.term : undefined;

export function hasValues(cells: readonly string[]): boolean {
  return cells.some(
    cell =>
      /\p{Nd}/u.test(cell) && (looksLikeDate(cell) || looksLikeAmount(cell)),
  );
}

export function isHeaderRow(cells: readonly string[]): boolean {
  if (hasValues(cells)) return false;
  const terms = cells.map(cell =>
    /: ?\S/.test(cell) ? undefined : getTerm(cell),
  );
  return (
    terms.some(isSubjectTerm) &&
    terms.some(term => isMoneyTerm(term) || term === 'phone')
  );
}

function joinHeadings(
  upperRow: readonly string[],
  lowerRow: readonly string[],
): string[] {
  let group = '';
  return Array.from(
    { length: Math.max(upperRow.length, lowerRow.length) },
    (_, index) => {
      const lower = lowerRow[index] ?? '';
      group = upperRow[index] || (SUBHEADING.test(lower) ? group : '');
      if (!getTerm(group)) return lower || group;
      // A lower cell that is no heading is a unit, such as `(Rs.)`.
      const isHeading =
        SUBHEADING.test(lower) || /^(?:no\.?|date|type|name)$/i.test(lower);
      if (isHeading) return `${group} ${lower}`;
      return getTerm(group) === 'amount' && isMoneyTerm(getTerm(lower))
        ? lower
        : group;
    },
  );
}

export interface Header {
  headings: string[];
  /** The index of the first row below the header. */
  endIndex: number;
}

/** Reads the header that starts at `rows[index]`, joined with a group row above it and continuation rows below it. */
export function readHeader(
  rows: readonly string[][],
  index: number,
): Header | undefined {
  const firstRow = rows[index] ?? [];
  if (hasValues(firstRow)) return undefined;
  const subjectIndexes = firstRow.flatMap((cell, column) =>
    isSubjectTerm(getTerm(cell)) ? column : [],
  );
  if (subjectIndexes.length === 0) return undefined;

  let headings = firstRow;
  const rowAbove = rows[index - 1] ?? [];
  const groups = rowAbove.map((cell, column) =>
    isMoneyTerm(getTerm(cell)) &&
    column > 0 &&
    SUBHEADING.test(firstRow[column] ?? '') &&
    !/\d/.test(cell)
      ? cell
      : '',
  );
  if (groups.some(Boolean) && !hasValues(rowAbove))
    headings = joinHeadings(groups, firstRow);

  let endIndex = index + 1;
  for (const row of rows.slice(endIndex, endIndex + MAX_CONTINUATION_ROWS)) {
    if (
      !row.some(Boolean) ||
      hasValues(row) ||
      subjectIndexes.some(column => row[column]) ||
      isHeaderRow(row)
    )
      break;
    // A lone name below a complete header starts a group of rows.
    if (
      row.filter(Boolean).length === 1 &&
      isHeaderRow(headings) &&
      !row.some(cell => SUBHEADING.test(cell))
    )
      break;
    headings = joinHeadings(headings, row);
    endIndex++;
  }
  return isHeaderRow(headings) ? { headings, endIndex } : undefined;
}

export function countKnownHeadings(headings: readonly string[]): number {
  return headings.filter(getTerm).length;
}
