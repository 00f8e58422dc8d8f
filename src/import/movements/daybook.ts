import type { PartyType } from '../../domain/records';
import {
  ACTIONS,
  findRowLabel,
  isNegativeOpening,
  isOwnMoney,
} from '../cells/actions';
import { getPartyKey } from '../cells/words';
import type { Reading } from '../reading';
import { reportProblem } from '../rows/problems';
import type { Row } from '../rows/row';
import { forEachInSteps } from '../steps';
import type { Layout } from '../tables/layouts';
import { askType, type Movement, splitAccounts } from './movement';
import type { LedgerLine } from './runningBalance';

type Change = Pick<Movement, 'signedMinor' | 'action' | 'paidMinor' | 'states'>;

interface Figures {
  /** A credit sale is positive, and a purchase negative. */
  billMinor: number;
  /** Money in is positive. */
  moneyMinor: number;
  /** An opening balance, a return, a discount or a transfer. */
  otherMinor: number;
}

const CASH_TRADE = /cash|नकद/i;

const isTrade = ({ action }: Row): boolean =>
  action === 'sale' || action === 'purchase';

/** For a row whose only figure is its `amount`, the type says which figure that is. */
function readTypedAmount(reading: Reading, row: Row): Partial<Figures> {
  const amountMinor = row.amounts.amount ?? 0;
  row.action ??= askType(
    reading,
    row,
    ['sale', 'purchase', 'paymentIn', 'paymentOut', 'discount', 'expense'],
    false,
  );
  if (!row.action || row.action === 'skip') {
    reading.skippedCount++;
    return {};
  }
  const { side, movesMoney, reason } = ACTIONS[row.action];
  if (row.action === 'transfer' || (reason && !movesMoney))
    return { otherMinor: amountMinor };
  const billSide = row.partyType === 'supplier' ? -1 : 1;
  const owedMinor =
    (side === 'settles' ? -billSide : (side ?? billSide)) * amountMinor;
  if (isTrade(row) && CASH_TRADE.test(row.typeText))
    return { moneyMinor: owedMinor };
  return movesMoney ? { moneyMinor: -owedMinor } : { billMinor: owedMinor };
}

function readFigures(reading: Reading, row: Row): Figures {
  const { debit = 0, credit = 0, moneyIn = 0, moneyOut = 0 } = row.amounts;
  const { expense = 0, discount = 0, amount } = row.amounts;
  const figures = {
    billMinor: debit - credit,
    moneyMinor: moneyIn - moneyOut - expense,
    otherMinor: discount,
  };
  if (!amount || row.label) return figures;
  if (!Object.values(figures).some(Boolean))
    return { ...figures, ...readTypedAmount(reading, row) };
  const isPartPaid =
    isTrade(row) &&
    figures.billMinor === 0 &&
    amount > Math.abs(figures.moneyMinor) + discount;
  return isPartPaid
    ? { ...figures, billMinor: row.action === 'sale' ? amount : -amount }
    : figures;
}

function findRowPartyType({ partyType, amounts }: Row): PartyType | undefined {
  if (partyType || amounts.debit) return partyType ?? 'customer';
  return amounts.credit ? 'supplier' : undefined;
}

/** Whether a party's row that has only money changes their balance. A sale that was paid on the spot does not. */
function isPartyPayment(
  { questions }: Reading,
  { action, typeText }: Row,
  moneyMinor: number,
): boolean {
  if (!typeText) return true;
  if (action)
    return action !== 'expense' && ACTIONS[action].movesMoney !== false;
  const payment = moneyMinor > 0 ? 'paymentIn' : 'paymentOut';
  const answer = questions.ask({
    kind: 'type',
    key: `${typeText.toLowerCase()}/${payment}`,
    subject: typeText,
    options: [payment, 'cashbook'],
    suggested: 'cashbook',
  });
  return answer === payment;
}

function readOpening({ typeText }: Row, signedMinor: number): Change {
  return {
    signedMinor: isNegativeOpening(typeText) ? -signedMinor : signedMinor,
    action: 'opening',
    states: 'opening',
  };
}

function readPartyChanges(
  row: Row,
  { billMinor, moneyMinor, otherMinor }: Figures,
): Change[] {
  const billSide = row.partyType === 'supplier' ? -1 : 1;
  if (row.action === 'opening' && moneyMinor === 0)
    return [readOpening(row, billMinor + billSide * otherMinor)];

  const { movesMoney, reason } = ACTIONS[row.action ?? 'skip'];
  const bill: Change = { signedMinor: billMinor, action: 'bill' };
  const money: Change = {
    signedMinor: -moneyMinor,
    action: movesMoney ? row.action : 'payment',
  };
  const reduction: Change = {
    signedMinor: -billSide * otherMinor,
    action: reason && !movesMoney ? row.action : 'discount',
  };
  const isPaidWithBill = billMinor * moneyMinor > 0;
  return isPaidWithBill
    ? [{ ...bill, paidMinor: Math.abs(moneyMinor) }, reduction]
    : [bill, money, reduction];
}

/** Returns undefined if the row has a figure that needs a party. */
function readCashChanges(
  row: Row,
  { billMinor, moneyMinor, otherMinor }: Figures,
): Change[] | undefined {
  if (billMinor !== 0 && billMinor !== moneyMinor) return undefined;
  if (splitAccounts(row).toAccount)
    return [
      { signedMinor: Math.abs(otherMinor || moneyMinor), action: 'transfer' },
    ];
  if (otherMinor !== 0 && moneyMinor === 0)
    return row.action === 'opening'
      ? [readOpening(row, otherMinor)]
      : undefined;
  const { moneyOut = 0, expense = 0 } = row.amounts;
  return [
    { signedMinor: moneyMinor + moneyOut + expense, action: row.action },
    { signedMinor: -moneyOut, action: row.action },
    { signedMinor: -expense, action: 'expense' },
  ];
}

/** A cashbook entry has no field for a name, or for a type such as `Drawer short`. */
function buildCashNote({ name, action, typeText, note }: Row): string {
  const isTypeKept = action !== undefined || isOwnMoney(typeText);
  return [name, !isTypeKept && typeText, note].filter(Boolean).join(' · ');
}

function readLine(reading: Reading, layout: Layout, row: Row): LedgerLine {
  const figures = readFigures(reading, row);
  const { billMinor, moneyMinor, otherMinor } = figures;
  const isPartyEntry =
    row.name !== '' &&
    (billMinor !== 0 ||
      (otherMinor !== 0 && !isTrade(row)) ||
      (row.partyType &&
        moneyMinor !== 0 &&
        isPartyPayment(reading, row, moneyMinor)));
  const changes = isPartyEntry
    ? readPartyChanges(row, figures)
    : readCashChanges(row, figures);
  if (!changes) reportProblem(reading, layout, row, 'nameMissing');
  if (!isPartyEntry) row.note = buildCashNote(row);
  const base = {
    ...splitAccounts(row),
    row,
    date: row.date ?? reading.context.today,
    party: isPartyEntry ? { name: row.name, type: row.partyType } : undefined,
  };
  return {
    row,
    netMinor: moneyMinor,
    movements: (changes ?? [])
      .filter(({ signedMinor }) => signedMinor !== 0)
      .map(change => ({ ...base, ...change })),
  };
}

/** Reads a cashbook whose rows also have the parties' bills, in columns apart from the money. */
export async function readDaybookLines(
  reading: Reading,
  layout: Layout,
  rows: Row[],
): Promise<LedgerLine[]> {
  const typesByName = new Map(
    reading.context.parties.map(({ name, type }) => [getPartyKey(name), type]),
  );
  for (const row of rows) {
    const type = findRowPartyType(row);
    if (type && row.name) typesByName.set(getPartyKey(row.name), type);
  }
  const lines: LedgerLine[] = [];
  await forEachInSteps(rows, reading.pause, row => {
    row.partyType ??= typesByName.get(getPartyKey(row.name));
    const label = row.partyType && findRowLabel(row.typeText);
    if (label !== 'closing' && label !== 'total')
      lines.push(readLine(reading, layout, row));
  });
  return lines;
}
