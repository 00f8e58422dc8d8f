import { type Action, findAction } from '../cells/actions';
import { normalizeWords } from '../cells/words';
import { ImportFileError } from '../limits';
import { joinExamples } from '../questions';
import type { Reading } from '../reading';
import { findTermIndex, getShare, hasTerm } from './columns';
import type { TableGroup } from './groups';
import { estimateMagnitude } from './shapes';
import type { Term } from './terms';

const PAYMENT_TERMS: Term[] = [
  'in',
  'credit',
  'got',
  'received',
  'paid',
  'payment',
];
const PAYMENT_ACTIONS = new Set<Action | undefined>([
  'payment',
  'paymentIn',
  'paymentOut',
  'credit',
]);

/** The directions that a cashbook's figure may have. */
const SIGNS_BY_TERM: Partial<Record<Term, number[]>> = {
  in: [1],
  received: [1],
  sale: [1],
  out: [-1],
  paid: [-1],
  payment: [-1],
  purchase: [-1],
  expense: [-1],
  amount: [1, -1],
  debit: [1, -1],
  credit: [1, -1],
};
const SUMMARY_SHEET_NAME = /summary|सारांश/i;

function listsItems({ columns }: TableGroup): boolean {
  return (
    hasTerm(columns, 'item') &&
    columns.some(({ heading }) =>
      /qty|quantity|मात्रा/.test(normalizeWords(heading)),
    )
  );
}

function repeatsBillsOf(group: TableGroup, main: TableGroup): boolean {
  const listBillNumbers = ({ columns }: TableGroup): string[] =>
    columns.flatMap(({ term, samples }) =>
      term === 'billNumber' ? samples : [],
    );
  const mainBillNumbers = new Set(listBillNumbers(main));
  return (
    getShare(listBillNumbers(group), billNumber =>
      mainBillNumbers.has(billNumber),
    ) > 0.8
  );
}

/** Whether the cashbook `main` already has the rows of `group`, by their dates, directions and amounts. */
function repeatsRowsOf(group: TableGroup, main: TableGroup): boolean {
  const listRowKeys = ({ columns }: TableGroup, row: string[]): string[] => {
    const date = row[findTermIndex(columns, 'date')];
    return columns.flatMap(({ term, index }) =>
      date && row[index] && term
        ? (SIGNS_BY_TERM[term] ?? []).map(
            sign => `${date} ${sign * estimateMagnitude(row[index])}`,
          )
        : [],
    );
  };
  const mainKeys = new Set(
    main.tables.flatMap(({ rows }) =>
      rows.flatMap(row => listRowKeys(main, row)),
    ),
  );
  const paidRows = group.sampleRows
    .filter(row => !row.some(cell => findAction(cell) === 'writeOff'))
    .map(row => listRowKeys(group, row))
    .filter(keys => keys.length > 0);
  return getShare(paidRows, keys => keys.some(key => mainKeys.has(key))) > 0.8;
}

const listsParties = ({ guess, columns }: TableGroup): boolean =>
  guess.shape === 'balances' && hasTerm(columns, 'name');

/** Whether the rows go both ways. A list of only bills, or of only expenses, cannot explain a balance. */
function listsBothDirections({ columns }: TableGroup): boolean {
  const hasPaymentRows = columns.some(
    ({ term, samples }) =>
      (term === 'type' || term === 'details') &&
      samples.some(cell => PAYMENT_ACTIONS.has(findAction(cell))),
  );
  return (
    hasTerm(columns, 'date') &&
    (hasPaymentRows || hasTerm(columns, ...PAYMENT_TERMS))
  );
}

function complementsMain(group: TableGroup, main: TableGroup): boolean {
  if (listsParties(group)) return true;
  if (group.guess.shape === 'cash' && main.guess.shape === 'cash') {
    const isSummary =
      group.sheetNames.some(name => SUMMARY_SHEET_NAME.test(name)) ||
      (group.topic !== 'expenses' &&
        hasTerm(main.columns, 'date') &&
        !hasTerm(group.columns, 'date'));
    return !isSummary && !repeatsRowsOf(group, main);
  }
  return (
    group.guess.shape === main.guess.shape ||
    group.topic === 'expenses' ||
    main.topic === 'expenses'
  );
}

/** Selects the largest table of entries, and asks about each other kind of table. */
export function selectGroups(
  { questions }: Reading,
  groups: TableGroup[],
): TableGroup[] {
  const isSecondary = (group: TableGroup): boolean =>
    listsItems(group) ||
    group.columns.some(({ isGuess }) => isGuess) ||
    group.tables.some(({ sheet }) => sheet.isHidden);
  const hasPartyBalances = groups.some(
    group =>
      listsParties(group) &&
      hasTerm(group.columns, 'balance', 'due', 'receivable', 'payable'),
  );
  const getPriority = (group: TableGroup): number => {
    if (isSecondary(group)) return 0;
    if (group.guess.shape === 'balances') return 1;
    return hasPartyBalances && listsBothDirections(group) ? 3 : 2;
  };
  const [main] = [...groups].sort(
    (a, b) => getPriority(b) - getPriority(a) || b.rowCount - a.rowCount,
  );
  if (!main) throw new ImportFileError('noTable');
  return groups.filter(group => {
    if (
      group === main ||
      (group.termsKey === main.termsKey && !isSecondary(group))
    )
      return true;
    if (listsItems(group) && repeatsBillsOf(group, main)) return false;
    const answer = questions.ask({
      kind: 'sheet',
      key: group.key,
      subject: main.sheetNames.includes(group.sheetNames[0] ?? '')
        ? group.columns
            .map(({ heading }) => heading)
            .filter(Boolean)
            .join(', ')
        : joinExamples(group.sheetNames),
      options: ['include', 'skip'],
      suggested:
        complementsMain(group, main) &&
        (!isSecondary(group) || isSecondary(main))
          ? 'include'
          : 'skip',
    });
    return answer === 'include';
  });
}
