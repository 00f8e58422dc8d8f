import { sumOf } from '../../domain/money/amounts';
import { ACTIONS, findAction } from '../cells/actions';
import { parseAmountCell } from '../cells/amounts';
import type { Reading } from '../reading';
import type { Row } from '../rows/row';
import { forEachInSteps } from '../steps';
import type { Layout } from '../tables/layouts';
import { hasTerm } from '../tables/columns';
import { findTableAccount } from './cashAccounts';
import {
  askType,
  createAmountReader,
  type Movement,
  splitAccounts,
} from './movement';
import {
  fitBalances,
  getStatedBalance,
  type LedgerLine,
} from './runningBalance';

/** The part of a row that is marked as debit or credit, with debit positive. */
function getDebitMinor({ amounts, side, sidedRoles }: Row): number {
  const amountMinor = amounts.amount ?? 0;
  const sidedMinor = side
    ? side * Math.abs(amountMinor)
    : sidedRoles?.includes('amount')
      ? amountMinor
      : 0;
  return (amounts.debit ?? 0) - (amounts.credit ?? 0) + sidedMinor;
}

/** A debit is money in to an accountant, and money out to a bank. Returns 1 for the first. */
function chooseDebitSign(
  { questions }: Reading,
  layout: Layout,
  rows: Row[],
): number {
  if (!rows.some(getDebitMinor)) return 1;
  const fit = fitBalances(
    rows.map(row => ({ row, movements: [], netMinor: getDebitMinor(row) })),
    1,
  );
  const usualBalanceSign =
    Math.sign(
      sumOf(rows, row =>
        row.sidedRoles?.includes('balance')
          ? Math.sign(getStatedBalance(row) ?? 0)
          : 0,
      ),
    ) || 1;
  if (fit.matchCount * 2 > fit.pairCount) return fit.sign * usualBalanceSign;

  const votes = sumOf(rows, row => {
    const cashSign =
      row.label === 'opening'
        ? 1
        : ((row.action && ACTIONS[row.action].cashSign) ?? 0);
    return cashSign * Math.sign(getDebitMinor(row));
  });
  if (Math.abs(votes) > 1) return Math.sign(votes);
  const noteVotes = sumOf(
    rows,
    row =>
      (ACTIONS[findAction(row.details) ?? 'skip'].cashSign ?? 0) *
      Math.sign(getDebitMinor(row)),
  );
  const answer = questions.ask({
    kind: 'debitDirection',
    key: layout.key,
    subject:
      layout.columnSettings[layout.roles.indexOf('debit')]?.subject ?? 'Dr',
    options: ['moneyIn', 'moneyOut'],
    suggested:
      (votes ||
        noteVotes ||
        Number(layout.columns.some(({ isGuess }) => isGuess))) > 0
        ? 'moneyIn'
        : 'moneyOut',
  });
  return answer === 'moneyIn' ? 1 : -1;
}

/** Makes the preview show a debit or a credit column as money in or money out. */
function showDirections({ columnSettings }: Layout, debitSign: number): void {
  for (const setting of columnSettings) {
    setting.options = setting.options.filter(
      role => role !== 'debit' && role !== 'credit',
    );
    if (setting.answer === 'debit' || setting.answer === 'credit')
      setting.answer =
        (setting.answer === 'debit') === debitSign > 0 ? 'moneyIn' : 'moneyOut';
  }
}

/** Decides what an amount is when neither a type nor a sign gives its direction. */
function chooseUntypedAction(
  { questions }: Reading,
  layout: Layout,
  { table }: Row,
): 'moneyIn' | 'moneyOut' | 'expense' {
  if (table.sideIndex !== undefined)
    return table.sideIndex === 0 ? 'moneyIn' : 'moneyOut';
  if (layout.topic === 'expenses') return 'expense';
  return questions.ask({
    kind: 'amountDirection',
    key: layout.key,
    options: ['moneyIn', 'moneyOut', 'expense'],
    suggested:
      layout.partyType === 'customer' ||
      !hasTerm(layout.columns, 'category', 'details', 'note', 'item')
        ? 'moneyIn'
        : 'expense',
  });
}

function createLineReader(
  reading: Reading,
  layout: Layout,
  rows: Row[],
): (row: Row) => LedgerLine {
  const debitSign = chooseDebitSign(reading, layout, rows);
  showDirections(layout, debitSign);
  const getUnsignedAmount = createAmountReader(rows);
  const isSigned =
    layout.topic !== 'expenses' &&
    rows.some(
      ({ amounts, sidedRoles }) => (amounts.amount ?? 0) < 0 && !sidedRoles,
    );
  const tableAccounts = new Map(
    layout.tables.map(table => [table, findTableAccount(table)]),
  );

  function readPlainAmount(row: Row): number {
    const amountMinor = row.amounts.amount ?? 0;
    if (amountMinor === 0 || row.side || row.sidedRoles?.includes('amount'))
      return 0;
    if (row.label || (isSigned && amountMinor < 0 && !row.action))
      return amountMinor;
    if (!(row.action && ACTIONS[row.action].cashSign)) {
      if (isSigned) return amountMinor;
      row.action = row.typeText
        ? askType(reading, row, ['moneyIn', 'moneyOut', 'expense'], false)
        : chooseUntypedAction(reading, layout, row);
      if (row.action === 'skip') reading.skippedCount++;
    }
    return (
      (ACTIONS[row.action ?? 'skip'].cashSign ?? 0) * getUnsignedAmount(row)
    );
  }

  function readLine(row: Row): LedgerLine {
    const { moneyIn = 0, moneyOut = 0, expense = 0 } = row.amounts;
    const otherMinor = debitSign * getDebitMinor(row) + readPlainAmount(row);
    const netMinor = moneyIn - moneyOut - expense + otherMinor;
    const { account, toAccount } = splitAccounts(row);
    const base = {
      row,
      date: row.date ?? reading.context.today,
      account: account || (tableAccounts.get(row.table) ?? ''),
    };

    // Details such as `Expense: Rent` or `Transfer: ₹500` carry a type and its subject.
    const [, prefix = '', subject = ''] =
      /^([^:]+): (.+)$/.exec(row.details) ?? [];
    const action = row.action ?? findAction(prefix);
    if (action === 'expense' && !row.action && !row.category)
      Object.assign(row, {
        category: subject,
        note: row.note.slice(row.details.length + 3),
      });
    if (toAccount) {
      const signedMinor =
        Math.abs(netMinor) ||
        (parseAmountCell(subject, layout.format)?.valueMinor ?? 0);
      return {
        row,
        netMinor,
        movements: [{ ...base, signedMinor, toAccount, action: 'transfer' }],
      };
    }
    const movements: Movement[] = [moneyIn, -moneyOut, otherMinor]
      .filter(Boolean)
      .map(signedMinor => ({ ...base, signedMinor, action }));
    if (expense !== 0)
      movements.push({ ...base, signedMinor: -expense, action: 'expense' });
    return { row, netMinor, movements };
  }

  return row => {
    if (!row.accountAmounts) return readLine(row);
    const amounts = { ...row.amounts };
    const parts = row.accountAmounts.map(({ account, role, amountMinor }) => {
      amounts[role] = (amounts[role] ?? 0) - amountMinor;
      return { ...row, account, amounts: { [role]: amountMinor } };
    });
    const lines = [{ ...row, amounts }, ...parts].map(readLine);
    return {
      row,
      netMinor: sumOf(lines, line => line.netMinor),
      movements: lines.flatMap(line => line.movements),
    };
  };
}

export async function readCashLines(
  reading: Reading,
  layout: Layout,
  rows: Row[],
): Promise<LedgerLine[]> {
  const readLine = createLineReader(reading, layout, rows);
  const lines: LedgerLine[] = [];
  await forEachInSteps(rows, reading.pause, row => lines.push(readLine(row)));
  return lines;
}
