import type { PartyType } from '../../domain/records';
import { plainFigures } from '../../utils/text';
import {
  type Action,
  findAccountKind,
  findAction,
  findRowLabel,
} from '../cells/actions';
import { type Column, findTermIndex, getShare, hasTerm } from './columns';
import type { Term } from './terms';
import { findPartyType, type Topic } from './titles';

export const SHAPES = [
  'balances',
  'bills',
  'entries',
  'cash',
  'daybook',
] as const;

/** What the rows of a table are: parties, open bills, entries of one or many parties, cashbook entries, or both kinds of entry. */
export type Shape = (typeof SHAPES)[number];

/** Whether the rows are events in time, so that a balance beside them is a running one. */
export function listsEntries(shape: Shape): boolean {
  return shape !== 'balances' && shape !== 'bills';
}

/** What is known about a table before its columns have roles. */
export interface Evidence {
  columns: Column[];
  sampleRows: string[][];
  topic?: Topic;
  /** From the titles and headings. */
  partyType?: PartyType;
  /** Whether a title or the sheets' names say whose ledger each table is. */
  hasLedgerName: boolean;
}

function listSamples(columns: readonly Column[], ...terms: Term[]): string[] {
  return columns.flatMap(({ term, samples }) =>
    term && terms.includes(term) ? samples : [],
  );
}

/** An approximate magnitude, for comparing columns before the file's decimal sign is known. */
export function estimateMagnitude(cell = ''): number {
  const figure = /\d[\d., ]*/.exec(plainFigures(cell))?.[0] ?? '0';
  return parseFloat(
    figure.replace(/[., ](?=\d{3}(?!\d)|\d\d,)/g, '').replace(',', '.'),
  );
}

export function findHeadingPartyType(
  columns: readonly Column[],
): PartyType | undefined {
  const has = (...terms: Term[]): boolean => hasTerm(columns, ...terms);
  const named = findPartyType(
    columns.filter(({ term }) => term === 'name').map(({ heading }) => heading),
  );
  if (named) return named;
  if (has('purchase') !== has('sale', 'gave'))
    return has('purchase') ? 'supplier' : 'customer';
  if (has('advance')) return has('payable') ? 'supplier' : 'customer';
  return undefined;
}

/** Whether the Particulars of a journal hold the parties' names. In one party's ledger they hold Sales, Cash and the like. */
export function hasNamesInDetails({
  columns,
  topic,
  hasLedgerName,
}: Evidence): boolean {
  if (hasTerm(columns, 'name') || !hasTerm(columns, 'details', 'account'))
    return false;
  if (topic === 'journal') return true;
  if (
    hasLedgerName ||
    topic === 'ledger' ||
    hasTerm(columns, 'balance') ||
    !hasTerm(columns, 'type')
  )
    return false;
  const hasBills = listSamples(columns, 'type').some(cell =>
    ['sale', 'purchase'].includes(findAction(cell) ?? ''),
  );
  return (
    hasBills &&
    getShare(listSamples(columns, 'details', 'account'), describesEntry) < 0.5
  );
}

const describesEntry = (cell: string): unknown =>
  findAction(cell) ?? findAccountKind(cell) ?? findRowLabel(cell);

/** Whether one balance runs on across rows with different names, as it does in a cashbook. */
function hasSharedBalance({ columns, sampleRows }: Evidence): boolean {
  const nameIndex = findTermIndex(columns, 'name');
  const balanceIndex = findTermIndex(columns, 'balance');
  const matches = sampleRows.flatMap((row, index) => {
    const above = sampleRows[index - 1];
    if (
      !above?.[balanceIndex] ||
      !row[balanceIndex] ||
      above[nameIndex] === row[nameIndex]
    )
      return [];
    const change = Math.abs(
      estimateMagnitude(row[balanceIndex]) -
        estimateMagnitude(above[balanceIndex]),
    );
    const explainsChange = (cell: string, column: number): boolean =>
      column !== balanceIndex &&
      Math.abs(estimateMagnitude(cell) - change) < 0.005;
    return (
      change > 0 && (row.some(explainsChange) || above.some(explainsChange))
    );
  });
  return matches.length > 1 && getShare(matches, Boolean) > 0.8;
}

/** Whether parties' bills have columns beside money in and out, as in a day book. Those bills move no money. */
export function mixesBillsAndCash(columns: readonly Column[]): boolean {
  return (['name', 'creditSale', 'in', 'out'] as const).every(term =>
    hasTerm(columns, term),
  );
}

export interface ShapeGuess {
  shape: Shape;
  isGuess?: boolean;
}

export function guessShape(evidence: Evidence): ShapeGuess {
  const { columns, topic, hasLedgerName, partyType } = evidence;
  const has = (...terms: Term[]): boolean => hasTerm(columns, ...terms);
  const actions = new Set(listSamples(columns, 'type').map(findAction));
  const hasAction = (...expected: Action[]): boolean =>
    expected.some(action => actions.has(action));
  const hasBills = hasAction('sale', 'purchase', 'bill', 'gave');
  const hasCashColumns = has('in', 'out', 'expense') && !has('gave');
  const hasPayments = has('received', 'paid', 'payment');
  const hasMovements =
    hasCashColumns ||
    hasPayments ||
    has('debit', 'credit', 'gave', 'got', 'sale', 'creditSale', 'purchase');
  const hasBalances = has('receivable', 'payable', 'due', 'balance', 'advance');

  if (mixesBillsAndCash(columns) && has('partyType') && has('type'))
    return { shape: 'daybook' };
  if (
    has('name') &&
    has('amount') &&
    hasBills &&
    (hasMovements || topic !== 'outstanding')
  )
    return { shape: 'entries' };
  const listsDebts =
    has('gave', 'receivable', 'payable') ||
    (has('name') && hasBalances && !has('date'));
  if (
    !listsDebts &&
    (hasCashColumns || topic === 'cash' || (topic === 'expenses' && !hasBills))
  )
    return {
      shape: 'cash',
      isGuess:
        topic === 'ledger' ||
        mixesBillsAndCash(columns) ||
        (!hasCashColumns && (has('due') || hasLedgerName)),
    };

  const hasEntryDates = columns.some(
    ({ term, heading }) =>
      term === 'date' && !/last|as o[nf]|opening|since|आखिरी/i.test(heading),
  );
  if (!hasEntryDates && has('billNumber') && !(has('opening') && hasPayments))
    return { shape: has('amount') && hasPayments ? 'entries' : 'bills' };
  if (!hasEntryDates)
    return {
      shape: 'balances',
      isGuess: !has('name', 'account') && !partyType,
    };
  const hasDirectedDues =
    has('receivable', 'payable') ||
    listSamples(columns, 'due').some(cell => /[dc]r\W*$/i.test(cell));
  if (
    !hasMovements &&
    (!has('amount') || topic === 'outstanding' || hasDirectedDues)
  )
    return {
      shape:
        has('billNumber', 'dueDate', 'amount') || !has('name')
          ? 'bills'
          : 'balances',
    };

  if (hasAction('moneyIn', 'moneyOut', 'expense') && !hasBills)
    return { shape: 'cash' };
  if (has('name')) {
    if (!has('gave') && hasSharedBalance(evidence))
      return { shape: 'cash', isGuess: true };
    if (has('gave', 'got', 'sale', 'purchase') || hasBills)
      return { shape: 'entries' };
    if (has('amount', 'credit') && (hasPayments || hasBalances))
      return { shape: 'entries' };
    if (has('category') || (has('received') && has('paid', 'payment')))
      return { shape: 'cash', isGuess: true };
    return { shape: 'entries', isGuess: !partyType };
  }
  if (has('gave', 'got') || hasNamesInDetails(evidence))
    return { shape: 'entries' };
  if (has('sale', 'purchase', 'amount', 'credit') && hasPayments)
    return { shape: 'entries' };
  if (has('category') || (has('received') && has('paid', 'payment')))
    return { shape: 'cash', isGuess: hasLedgerName };
  if (hasLedgerName || topic === 'ledger')
    return {
      shape: 'entries',
      isGuess: !(hasLedgerName && (hasBills || topic === 'ledger')),
    };
  const readsLikeLedger =
    has('debit') &&
    !hasAction('expense') &&
    (hasBills ||
      getShare(listSamples(columns, 'details', 'note'), describesEntry) > 0.8);
  return { shape: readsLikeLedger ? 'entries' : 'cash', isGuess: true };
}
