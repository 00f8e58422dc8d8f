import { findAccountKind, findAction, findStatus } from '../cells/actions';
import { findSide, looksLikeAmount } from '../cells/amounts';
import { looksLikeDate } from '../cells/dates';
import { looksLikePhone } from '../cells/phones';
import type { Table } from './findTables';
import { isMoneyTerm, matchHeading, type Term } from './terms';
import { findPartyType } from './titles';

export interface Column {
  index: number;
  heading: string;
  /** The first non-empty cells. */
  samples: string[];
  term?: Term;
  rank: number;
  /** True where `term` comes from the cells, and the owner must confirm it. */
  isGuess?: boolean;
}

const SAMPLE_ROWS = 300;

export function getShare<Item>(
  items: readonly Item[],
  matches: (item: Item) => unknown,
): number {
  return items.length === 0
    ? 0
    : items.filter(item => matches(item)).length / items.length;
}

export function hasTerm(columns: readonly Column[], ...terms: Term[]): boolean {
  return findTermIndex(columns, ...terms) >= 0;
}

/** Returns the index of the first column that has one of `terms`, or -1. */
export function findTermIndex(
  columns: readonly Column[],
  ...terms: Term[]
): number {
  return columns.findIndex(({ term }) => term && terms.includes(term));
}

export function listSampleRows(tables: readonly Table[]): string[][] {
  return tables
    .flatMap(({ rows }) => rows.slice(0, SAMPLE_ROWS))
    .filter(row => row.some(Boolean))
    .slice(0, SAMPLE_ROWS);
}

function listSampleCells(tables: readonly Table[], index: number): string[] {
  const cells: string[] = [];
  for (const { rows } of tables)
    for (const row of rows)
      if (row[index] && cells.push(row[index]) === SAMPLE_ROWS) return cells;
  return cells;
}

export function holdsAmounts({ samples, index }: Column): boolean {
  const isSerialNumber =
    samples.length > (index === 0 ? 0 : 2) &&
    samples.every((cell, position) => parseFloat(cell) === position + 1);
  return !isSerialNumber && getShare(samples, looksLikeAmount) >= 0.5;
}

const holdsText = ({ samples }: Column): boolean =>
  getShare(samples, cell => /\p{L}/u.test(cell) && !looksLikeAmount(cell)) >
  0.5;

/** Corrects a term that the column's cells contradict, and finds the terms that cells alone prove. */
function refineTerm(column: Column): Term | undefined {
  const { term, samples, heading } = column;
  const mostlyHolds = (matches: (cell: string) => unknown): boolean =>
    getShare(samples, matches) > 0.7;
  if (
    mostlyHolds(cell =>
      /^(?:to|by|(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?)(?:day)?)$/i.test(
        cell,
      ),
    )
  )
    return 'unused';
  // Beside Particulars, Dr and Cr describe the other account of the voucher.
  if (mostlyHolds(findSide) && !samples.some(findStatus))
    return term === 'details'
      ? 'unused'
      : samples.every(cell => /^(?:.|due)$/i.test(cell)) || term === 'mode'
        ? term
        : 'type';
  if (
    (!term || term === 'type' || term === 'category' || term === 'name') &&
    mostlyHolds(
      cell =>
        /^(?:sundry )?\S+$/i.test(cell) &&
        findPartyType([cell]) &&
        !findAction(cell),
    )
  )
    return 'partyType';
  if (
    isMoneyTerm(term) &&
    samples.length > 0 &&
    !samples.some(cell => /\p{Nd}/u.test(cell))
  ) {
    if (mostlyHolds(findAccountKind)) return 'mode';
    if (mostlyHolds(cell => /^(?:yes|no|y|n|(?:un)?paid|pending)$/i.test(cell)))
      return 'status';
    if (mostlyHolds(findAction)) return 'type';
  }
  if (term === 'type' && mostlyHolds(looksLikeAmount))
    return /bal/i.test(heading)
      ? 'balance'
      : /voucher|transaction|entry/i.test(heading)
        ? 'billNumber'
        : 'amount';
  if (term === 'due' && mostlyHolds(looksLikeDate)) return 'dueDate';
  if (term === 'name' && heading === 'नाम' && mostlyHolds(looksLikeAmount))
    return 'debit';
  if (
    term === 'dueDate' &&
    samples.length > 0 &&
    samples.every(cell => /^\d{1,3}$/.test(cell))
  )
    return 'unused';
  if (term) return term;
  if (mostlyHolds(looksLikeDate)) return 'date';
  return mostlyHolds(looksLikePhone) ? 'phone' : undefined;
}

const UNTITLED_AMOUNT_TERMS: Term[][] = [
  ['amount'],
  ['debit', 'credit'],
  ['debit', 'credit', 'balance'],
];

/** Gives columns without a known heading the terms that the table lacks. */
function guessMissingTerms(columns: Column[]): void {
  const listUnknown = (): Column[] => columns.filter(({ term }) => !term);

  for (const column of listUnknown().filter(holdsText)) {
    // A Particulars heading often spans two columns, one of which holds only To or By.
    const sharesDetailsHeading = columns.some(
      ({ index, term, heading }) =>
        Math.abs(index - column.index) === 1 &&
        term === 'unused' &&
        matchHeading(heading)?.term === 'details',
    );
    if (!column.heading && sharesDetailsHeading) column.term = 'details';
    else if (
      !hasTerm(columns, 'type') &&
      getShare(column.samples, findAction) > 0.9
    )
      Object.assign(column, { term: 'type', isGuess: true });
    else if (
      !hasTerm(columns, 'name', 'details', 'account') &&
      !(hasTerm(columns, 'date') && hasTerm(columns, 'note', 'item'))
    )
      Object.assign(column, { term: 'name', isGuess: true });
    else if (!column.heading) column.term = 'note';
  }
  if (columns.some(({ term }) => isMoneyTerm(term))) return;
  const amountColumns = listUnknown()
    .filter(holdsAmounts)
    .slice(hasTerm(columns, 'date') ? -3 : -1);
  amountColumns.forEach((column, position) =>
    Object.assign(column, {
      term: UNTITLED_AMOUNT_TERMS[amountColumns.length - 1]?.[position],
      isGuess: true,
    }),
  );
}

/** `knownTerms` replaces the headings for typed lines, whose columns are fixed. */
export function describeColumns(
  headings: readonly string[],
  tables: readonly Table[],
  knownTerms?: readonly Term[],
): Column[] {
  const columns = headings.map((heading, index): Column => ({
    index,
    heading,
    samples: listSampleCells(tables, index),
    rank: Number.MAX_SAFE_INTEGER,
    ...matchHeading(heading),
  }));
  for (const column of columns)
    column.term = knownTerms ? knownTerms[column.index] : refineTerm(column);
  if (!knownTerms) guessMissingTerms(columns);

  // Beside Paid, and with no other amount, a bare `Bill` is the bill's amount and not its number.
  const terms = columns.map(({ term }) => term).filter(isMoneyTerm);
  const bill = columns.find(
    column => /^(?:bill|बिल)$/i.test(column.heading) && holdsAmounts(column),
  );
  if (
    bill &&
    terms.every(term =>
      ['paid', 'received', 'payment', 'balance', 'due', 'opening'].includes(
        term ?? '',
      ),
    ) &&
    terms.length !== 1
  )
    Object.assign(bill, { term: 'amount', isGuess: true });
  return columns;
}
