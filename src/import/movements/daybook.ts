import type { PartyType } from '../../domain/records';
import { ACTIONS, isNegativeOpening, isOwnMoney } from '../cells/actions';
import { getPartyKey } from '../cells/words';
import type { Reading } from '../reading';
import { reportProblem } from '../rows/problems';
import type { Row } from '../rows/row';
import { forEachInSteps } from '../steps';
import type { Layout } from '../tables/layouts';
import { findPartyTypes } from './entryParties';
import { type Movement, splitAccounts } from './movement';

type Change = Pick<Movement, 'signedMinor' | 'action' | 'paidMinor' | 'states'>;

function readOpening({ amounts, typeText }: Row, usualSign: number): Change {
  const sign = isNegativeOpening(typeText) ? -usualSign : usualSign;
  return {
    signedMinor: sign * (amounts.amount ?? 0),
    action: 'opening',
    states: 'opening',
  };
}

function readPartyChanges(row: Row, type: PartyType | undefined): Change[] {
  const { debit = 0, credit = 0, moneyIn = 0, moneyOut = 0 } = row.amounts;
  const billSide = type === 'supplier' ? -1 : 1;
  if (row.action === 'opening' && row.amounts.amount)
    return [readOpening(row, billSide)];

  const { movesMoney, reason } = ACTIONS[row.action ?? 'skip'];
  const bill: Change = { signedMinor: debit - credit, action: 'bill' };
  const money: Change = {
    signedMinor: moneyOut - moneyIn,
    action: movesMoney ? row.action : 'payment',
  };
  const reduction: Change = {
    signedMinor: -billSide * (row.amounts.amount ?? 0),
    action: reason && !movesMoney ? row.action : 'discount',
  };
  const isPaidWithBill = bill.signedMinor * money.signedMinor < 0;
  return isPaidWithBill
    ? [{ ...bill, paidMinor: Math.abs(money.signedMinor) }, reduction]
    : [bill, money, reduction];
}

/** Returns undefined if the row has a figure that needs a party. */
function readCashChanges(row: Row): Change[] | undefined {
  const { debit, credit, amount, moneyIn = 0, moneyOut = 0 } = row.amounts;
  if (debit || credit) return undefined;
  if (splitAccounts(row).toAccount)
    return [{ signedMinor: amount || moneyOut || moneyIn, action: 'transfer' }];
  if (amount)
    return row.action === 'opening' ? [readOpening(row, 1)] : undefined;
  return [moneyIn, -moneyOut].map(signedMinor => ({
    signedMinor,
    action: row.action,
  }));
}

/** A cashbook entry has no field for a name, or for a type such as `Drawer short`. */
function buildCashNote({ name, action, typeText, note }: Row): string {
  const isTypeKept = action !== undefined || isOwnMoney(typeText);
  return [name, !isTypeKept && typeText, note].filter(Boolean).join(' · ');
}

/**
 * Reads rows that keep bills (`debit`, `credit`) apart from money (`moneyIn`, `moneyOut`).
 * `amount` is a figure that is neither: an opening balance, a return, a discount or a transfer.
 */
export async function readDaybook(
  reading: Reading,
  layout: Layout,
  rows: Row[],
): Promise<Movement[]> {
  const partyTypes = findPartyTypes(reading, layout, rows);
  const movements: Movement[] = [];
  await forEachInSteps(rows, reading.pause, row => {
    const type = row.partyType ?? partyTypes.get(getPartyKey(row.name));
    const party =
      row.name && row.action !== 'expense'
        ? { name: row.name, type }
        : undefined;
    const changes = party ? readPartyChanges(row, type) : readCashChanges(row);
    if (!changes) return reportProblem(reading, layout, row, 'nameMissing');
    if (!party) row.note = buildCashNote(row);
    const date = row.date ?? reading.context.today;
    for (const change of changes)
      if (change.signedMinor !== 0)
        movements.push({ ...change, ...splitAccounts(row), row, date, party });
  });
  return movements;
}
