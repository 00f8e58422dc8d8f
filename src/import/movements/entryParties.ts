import { sumOf } from '../../domain/money/amounts';
import type { PartyType } from '../../domain/records';
import { groupBy } from '../../utils/groupBy';
import { type Action, ACTIONS, findAccountKind } from '../cells/actions';
import { getPartyKey } from '../cells/words';
import { joinExamples } from '../questions';
import type { Reading } from '../reading';
import type { Row } from '../rows/row';
import { reportProblem } from '../rows/problems';
import type { Layout } from '../tables/layouts';
import { hasTerm } from '../tables/columns';
import { assignLedgerNames } from './ledgerNames';
import { getColumnSide } from './movement';

/** Clears the name of each row that belongs in the cashbook, and fills in the names that a sheet leaves implied. */
export function assignNames(
  reading: Reading,
  layout: Layout,
  rows: Row[],
): Row[] {
  const { questions, context } = reading;
  if (!layout.roles.includes('name')) {
    assignLedgerNames(reading, layout, rows);
    return rows.filter(row => row.name);
  }
  const namedRows = rows.filter((row, index) => {
    const isCashRow =
      row.action === 'expense' ||
      (row.action === 'moneyIn' && !row.name) ||
      (findAccountKind(row.name) === 'cash' && !row.amounts.unpaid);
    if (isCashRow) row.name = '';
    if (isCashRow || row.name) return true;
    if (row.label) return false;
    const isSettled =
      row.amounts.unpaid === 0 ||
      (row.amounts.amount !== undefined &&
        row.amounts.amount === row.amounts.paid);
    const answer = questions.ask({
      kind: 'namelessRows',
      key: `${layout.key}/${isSettled}`,
      count: row.number,
      options: ['nameAbove', 'cashbook', 'skip'],
      suggested: isSettled ? 'cashbook' : 'nameAbove',
    });
    if (answer !== 'nameAbove') return answer === 'cashbook';
    row.name = rows[index - 1]?.name ?? '';
    if (!row.name) reportProblem(reading, layout, row, 'nameMissing');
    return row.name !== '';
  });
  if (hasTerm(layout.columns, 'name')) return namedRows;

  // A journal's Particulars also hold expense heads such as Rent, which are only ever paid.
  const knownKeys = new Set(
    context.parties.map(({ name }) => getPartyKey(name)),
  );
  const payees = [...groupBy(namedRows, row => getPartyKey(row.name))]
    .filter(
      ([key, own]) =>
        key &&
        !knownKeys.has(key) &&
        own.every(
          row =>
            row.action &&
            ACTIONS[row.action].movesMoney &&
            getColumnSide(row) > 0,
        ),
    )
    .map(([, own]) => own);
  const subject = joinExamples(payees.map(([row]) => row.name));
  if (
    subject &&
    questions.ask({
      kind: 'payees',
      key: layout.key,
      subject,
      options: ['cashbook', 'suppliers'],
      suggested: 'cashbook',
    }) === 'cashbook'
  )
    for (const row of payees.flat())
      Object.assign(row, {
        name: '',
        note: [row.name, row.note].filter(Boolean).join(' · '),
      });
  return namedRows;
}

export function findPartyTypes(
  { context }: Reading,
  layout: Layout,
  rows: Row[],
): Map<string, PartyType | undefined> {
  const knownTypes = new Map(
    context.parties.map(({ name, type }) => [getPartyKey(name), type]),
  );
  const types = new Map<string, PartyType | undefined>();
  for (const [key, own] of groupBy(rows, row => getPartyKey(row.name))) {
    const salesLead = sumOf(own, ({ action, amounts }) => {
      const weight = action === 'sale' ? 1 : action === 'purchase' ? -1 : 0;
      return (
        weight *
        Math.abs(amounts.amount || amounts.debit || amounts.credit || 0)
      );
    });
    const tradeType =
      salesLead === 0 ? undefined : salesLead > 0 ? 'customer' : 'supplier';
    const hasOnly = (...actions: Action[]): boolean =>
      own.every(({ action }) => action && actions.includes(action));
    const paymentType = hasOnly('paymentOut', 'purchaseReturn')
      ? 'supplier'
      : hasOnly('paymentIn', 'saleReturn')
        ? 'customer'
        : undefined;
    types.set(
      key,
      own.find(row => row.partyType)?.partyType ??
        tradeType ??
        layout.partyType ??
        knownTypes.get(key) ??
        paymentType,
    );
  }
  return types;
}
