import { sumOf } from '../../domain/money/amounts';
import type { PartyType } from '../../domain/records';
import { ACTIONS } from '../cells/actions';
import { parseAmountCell } from '../cells/amounts';
import { type Reading, recordCheck } from '../reading';
import type { Row } from '../rows/row';
import { reportProblem } from '../rows/problems';
import type { Layout } from '../tables/layouts';
import { hasTerm } from '../tables/columns';
import { findPartyType, listTitleFigures } from '../tables/titles';
import { assignLedgerNames } from './ledgerNames';
import type { Movement } from './movement';

const BALANCE_ROLES = ['receivable', 'payable', 'balance'] as const;

/** Returns what the row says is owed to the shop. `plainSign` applies to figures with no Dr or Cr. */
function getOwedMinor(
  { roles, partyType, shape }: Layout,
  row: Row,
  plainSign: number,
): number {
  const { amounts, sidedRoles, action } = row;
  const typeSign =
    row.partyType &&
    (row.partyType === 'supplier') !== (partyType === 'supplier')
      ? -plainSign
      : plainSign;
  const actionSide = action && ACTIONS[action].side;
  const side = row.side ?? (actionSide === 'settles' ? -typeSign : actionSide);
  const getSigned = (role: 'balance' | 'opening'): number => {
    const valueMinor = amounts[role] ?? 0;
    if (sidedRoles?.includes(role)) return valueMinor;
    return side ? side * Math.abs(valueMinor) : typeSign * valueMinor;
  };
  const movedMinor =
    getSigned('opening') + (amounts.debit ?? 0) - (amounts.credit ?? 0);
  const balanceRoles = BALANCE_ROLES.filter(role => roles.includes(role));
  const canCompute =
    roles.includes('debit') && roles.includes('credit') && shape === 'balances';
  if (balanceRoles.every(role => canCompute && amounts[role] === undefined))
    return movedMinor;
  if (roles.includes('receivable') && roles.includes('payable'))
    return (amounts.receivable ?? 0) - (amounts.payable ?? 0);

  return (
    (amounts.receivable ?? 0) - (amounts.payable ?? 0) + getSigned('balance')
  );
}

function findTitleTotal(
  { tables: [table], format }: Layout,
  term: 'receivable' | 'payable',
): number | undefined {
  const cell =
    table && listTitleFigures(table).find(figure => figure.term === term)?.cell;
  const amount = cell ? parseAmountCell(cell, format) : undefined;
  return amount && Math.abs(amount.valueMinor);
}

const sumOwed = (
  layout: Layout,
  rows: Row[],
  plainSign: number,
  side: number,
): number =>
  sumOf(rows, row => Math.max(0, side * getOwedMinor(layout, row, plainSign)));

/** Decides who owes a positive figure that has no Dr or Cr. */
function choosePlainSign(
  reading: Reading,
  layout: Layout,
  rows: Row[],
): number {
  const { roles, partyType, columns } = layout;
  const usualSign = partyType === 'supplier' ? -1 : 1;
  const role = roles.includes('balance') ? 'balance' : 'opening';
  const plainRows = rows.filter(
    row =>
      row.amounts[role] &&
      !row.side &&
      !row.action &&
      !row.sidedRoles?.includes(role),
  );
  const negativeCount = plainRows.filter(
    row => (row.amounts[role] ?? 0) < 0,
  ).length;
  const hasDirectedColumn =
    roles.includes('receivable') || roles.includes('payable');
  if (plainRows.length === 0 || hasDirectedColumn) return usualSign;

  const receivableMinor = findTitleTotal(layout, 'receivable');
  const provenSign = [usualSign, -usualSign].find(
    sign =>
      receivableMinor && sumOwed(layout, rows, sign, 1) === receivableMinor,
  );
  if (provenSign) return provenSign;
  const isLabelled =
    partyType ||
    (layout.shape === 'balances' && hasTerm(columns, 'due')) ||
    plainRows.every(row => row.partyType);
  if (isLabelled && negativeCount * 2 < plainRows.length) return usualSign;

  const example =
    plainRows.find(row => (row.amounts[role] ?? 0) > 0) ?? plainRows[0];
  const exampleSign = example
    ? Math.sign(getOwedMinor(layout, example, 1)) || 1
    : 1;
  const suggestedSign =
    negativeCount === plainRows.length && negativeCount > 1
      ? -usualSign
      : usualSign;
  const answer = reading.questions.ask({
    kind: 'balanceSign',
    key: layout.key,
    subject: example?.name,
    options: ['theyOwe', 'iOwe'],
    suggested: suggestedSign === exampleSign ? 'theyOwe' : 'iOwe',
  });
  return answer === 'theyOwe' ? exampleSign : -exampleSign;
}

/** Where suppliers' figures are negative, the sign already says who owes, and the party type must not flip it. */
function markSignedBalances(rows: Row[]): void {
  const supplierSigns = sumOf(rows, row =>
    row.partyType === 'supplier'
      ? Math.sign(row.amounts.balance ?? row.amounts.opening ?? 0)
      : 0,
  );
  if (supplierSigns < 0)
    for (const row of rows)
      if (!row.side) row.sidedRoles = ['balance', 'opening'];
}

/** Reads a list of parties with balances, or of open bills. */
export function readBalances(
  reading: Reading,
  layout: Layout,
  allRows: Row[],
): Movement[] {
  const isBills = layout.shape === 'bills';
  if (!layout.roles.includes('name') && isBills)
    assignLedgerNames(reading, layout, allRows);
  const rows = allRows.filter((row, index) => {
    if (isBills && (row.billNumber || row.date))
      row.name ||= allRows[index - 1]?.name ?? '';
    if (!row.action) row.partyType ??= findPartyType([row.typeText]);
    if (!row.name) reportProblem(reading, layout, row, 'nameMissing');
    return row.name !== '';
  });
  markSignedBalances(rows);
  const plainSign = choosePlainSign(reading, layout, rows);

  for (const [term, side] of [
    ['receivable', 1],
    ['payable', -1],
  ] as const) {
    const statedMinor = hasTerm(layout.columns, term)
      ? undefined
      : findTitleTotal(layout, term);
    if (statedMinor !== undefined)
      recordCheck(reading, {
        sheetName: layout.sheetNames[0] ?? '',
        statedMinor,
        computedMinor: sumOwed(layout, rows, plainSign, side),
      });
  }

  const listsPayables =
    hasTerm(layout.columns, 'payable') ||
    findTitleTotal(layout, 'payable') !== undefined;
  return rows.map((row): Movement => {
    const signedMinor =
      row.status === 'paid' && !hasTerm(layout.columns, 'due', 'balance')
        ? 0
        : getOwedMinor(layout, row, plainSign);
    const type: PartyType | undefined =
      row.partyType ??
      layout.partyType ??
      (listsPayables && signedMinor < 0 ? 'supplier' : undefined);
    const { today } = reading.context;
    return {
      row,
      date:
        row.date ?? (row.dueDate && row.dueDate < today ? row.dueDate : today),
      party: { name: row.name, type },
      signedMinor,
      account: '',
      action: isBills ? 'openBill' : 'opening',
      states: isBills
        ? undefined
        : layout.roles.includes('opening') &&
            Object.keys(row.amounts).length === 1 &&
            'opening' in row.amounts
          ? 'opening'
          : 'current',
    };
  });
}
