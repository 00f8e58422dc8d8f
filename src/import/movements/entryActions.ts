import { sumOf } from '../../domain/money/amounts';
import { groupBy } from '../../utils/groupBy';
import {
  type Action,
  ACTIONS,
  findAccountKind,
  findAction,
} from '../cells/actions';
import { getPartyKey } from '../cells/words';
import type { Reading } from '../reading';
import type { Row } from '../rows/row';
import { getShare, hasTerm } from '../tables/columns';
import type { Layout } from '../tables/layouts';
import { askType, getColumnSide } from './movement';

const TYPE_OPTIONS: readonly Action[] = [
  'sale',
  'paymentIn',
  'purchase',
  'paymentOut',
  'saleReturn',
  'purchaseReturn',
  'discount',
  'expense',
];
const MAX_TYPE_WORDS = 3;

/** Reads short details such as `Discount` or `Payment (UPI)` as a type, unless the row's column contradicts it. */
function findActionInDetails(row: Row): Action | undefined {
  const text = row.details.replace(/ ?[(:].*/, '');
  const action =
    text.split(' ').length <= MAX_TYPE_WORDS + Number(/माफ/.test(text))
      ? findAction(text)
      : undefined;
  if (
    !action ||
    ['expense', 'moneyIn', 'moneyOut', 'debit', 'credit'].includes(action)
  )
    return undefined;
  const { side, reason } = ACTIONS[action];
  if (!side)
    return reason === 'loan' || reason === 'refund' ? action : undefined;
  const hasBothColumns = row.amounts.debit && row.amounts.credit;
  return side === 'settles' || hasBothColumns || side !== -getColumnSide(row)
    ? action
    : undefined;
}

/** Opposite a type such as Received, Paid is money that the shop paid. For a customer with no receipt, that is a question. */
function assignPaymentDirections({ questions }: Reading, rows: Row[]): void {
  if (!rows.some(({ action }) => action === 'paymentIn')) return;
  for (const ledger of groupBy(rows, row => getPartyKey(row.name)).values()) {
    const actions = new Set(ledger.map(({ action }) => action));
    const isUnclear =
      (actions.has('sale') || actions.has('gave')) &&
      !actions.has('paymentIn') &&
      !actions.has('purchase');
    for (const row of ledger) {
      if (row.action !== 'payment') continue;
      row.action =
        isUnclear && getColumnSide(row) === 0
          ? questions.ask({
              kind: 'type',
              key: row.typeText.toLowerCase(),
              subject: row.typeText,
              options: ['paymentIn', 'paymentOut'],
              suggested: 'paymentIn',
            })
          : 'paymentOut';
    }
  }
}

export function assignActions(reading: Reading, rows: Row[]): Row[] {
  // Opposite a type such as Payment, and with no Debit, Credit is goods given on credit.
  const isCreditGiven =
    !rows.some(row => row.side === 1) &&
    rows.some(row => !row.side && row.action);
  assignPaymentDirections(reading, rows);
  return rows.filter(row => {
    if (isCreditGiven && row.side && !row.action)
      Object.assign(row, { side: undefined, action: 'bill' });
    if (row.label) return true;
    const hasDirection = getColumnSide(row) !== 0 || !row.amounts.amount;
    const needsDirection =
      !hasDirection &&
      (row.action === 'adjustment' || row.action === 'transfer');
    if (row.typeText && (!row.action || needsDirection))
      row.action = askType(reading, row, TYPE_OPTIONS, hasDirection);
    row.action ??= findActionInDetails(row);
    const isSkipped =
      row.action === 'skip' ||
      (row.action === 'transfer' && findAccountKind(row.name) !== undefined);
    if (isSkipped) reading.skippedCount++;
    return !isSkipped;
  });
}

/** Returns −1 if the owner says that the Credit column is goods given on credit. */
export function chooseColumnSign(
  { questions }: Reading,
  layout: Layout,
  rows: Row[],
): number {
  const column = layout.columns.find(
    ({ term, index, isGuess }) =>
      term === 'credit' && layout.roles[index] === 'credit' && !isGuess,
  );
  const isAmbiguous = column
    ? hasTerm(layout.columns, 'debit')
    : rows.some(row => row.side);
  if (
    !isAmbiguous ||
    rows.some(
      row =>
        row.sidedRoles ||
        typeof ACTIONS[row.action ?? 'skip'].side === 'number',
    )
  )
    return 1;
  // A customer's ledger starts with goods given, whichever word heads that column.
  const ledgers = [...groupBy(rows, ({ name }) => name).values()];
  const areCustomers = layout.partyType
    ? layout.partyType === 'customer'
    : ledgers.length > 1;
  const startsWithCredit =
    areCustomers &&
    getShare(
      ledgers,
      own =>
        sumOf(
          own,
          ({ amounts }) => (amounts.credit ?? 0) - (amounts.debit ?? 0),
        ) >= 0 && getColumnSide(own[0]) < 0,
    ) > 0.7;
  const answer = questions.ask({
    kind: 'creditDirection',
    key: layout.key,
    subject: column?.heading ?? 'Credit',
    options: ['got', 'gave'],
    suggested: startsWithCredit ? 'gave' : 'got',
  });
  return answer === 'got' ? 1 : -1;
}

export function findRowAccount({ account, details, action }: Row): string {
  const bracketed = /\((.+)\)$/.exec(details)?.[1];
  const isAccountName =
    details.split(' ').length <= MAX_TYPE_WORDS &&
    /(?:bank|a\/c|^upi|^online)$/i.test(details) &&
    findAccountKind(details);
  return (
    account ||
    (action &&
    bracketed &&
    (ACTIONS[action].movesMoney || findAccountKind(bracketed))
      ? bracketed
      : isAccountName
        ? details.replace(/^(?:to|by) /i, '')
        : '')
  );
}
