import { sumOf } from '../../domain/money/amounts';
import { groupBy } from '../../utils/groupBy';
import { ACTIONS } from '../cells/actions';
import { getPartyKey } from '../cells/words';
import type { Reading } from '../reading';
import type { Row } from '../rows/row';
import { forEachInSteps } from '../steps';
import type { Layout } from '../tables/layouts';
import { createAmountReader, type Movement } from './movement';
import { createPaidReader } from './paidPart';
import { type LedgerLine, reconcileLedger } from './runningBalance';
import { assignNames, findPartyTypes } from './entryParties';
import {
  assignActions,
  chooseColumnSign,
  findRowAccount,
} from './entryActions';

function createLineReader(
  reading: Reading,
  layout: Layout,
  rows: Row[],
): (row: Row) => LedgerLine | undefined {
  const partyTypes = findPartyTypes(reading, layout, rows);
  const columnSign = chooseColumnSign(reading, layout, rows);
  const getUnsignedAmount = createAmountReader(rows);
  const getPaidMinor = createPaidReader(reading, layout, rows);

  function getAmountMinor(row: Row, billSide: number): number {
    const amountMinor = row.amounts.amount ?? 0;
    if (row.sidedRoles?.includes('amount')) return amountMinor;
    if (row.side) return columnSign * row.side * Math.abs(amountMinor);
    if (row.label && /payable|receivable/i.test(row.typeText))
      return /payable/i.test(row.typeText) ? -amountMinor : amountMinor;
    const side = row.action && ACTIONS[row.action].side;
    return side
      ? (side === 'settles' ? -billSide : side) * getUnsignedAmount(row)
      : billSide * amountMinor;
  }

  return row => {
    const { action, amounts } = row;
    const type = partyTypes.get(getPartyKey(row.name));
    const billSide = type === 'supplier' ? -1 : 1;
    const isPayment = action !== undefined && ACTIONS[action].movesMoney;
    if (isPayment && !amounts.amount && amounts.paid)
      amounts.amount = amounts.paid;
    const paidMinor = isPayment || row.label ? 0 : getPaidMinor(row);
    if (paidMinor === undefined) return undefined;

    const billMinor = getAmountMinor(row, billSide);
    const figures = [
      billMinor,
      -(Math.sign(billMinor) || billSide) * paidMinor,
      columnSign * (amounts.debit ?? 0),
      -columnSign * (amounts.credit ?? 0),
    ].filter(Boolean);
    const base = {
      row,
      date: row.date ?? reading.context.today,
      account: findRowAccount(row),
    };
    if (!row.name) {
      const cashSign = (action && ACTIONS[action].cashSign) ?? billSide;
      return {
        row,
        netMinor: 0,
        movements: figures.slice(0, 1).map(figure => ({
          ...base,
          action,
          signedMinor: cashSign * Math.abs(figure),
        })),
      };
    }

    const party = { name: row.name, type };
    const discountMinor = -billSide * Math.abs(amounts.discount ?? 0);
    const discounts: Movement[] =
      discountMinor === 0
        ? []
        : [
            {
              ...base,
              party,
              signedMinor: discountMinor,
              action: action && ACTIONS[action].reason ? action : 'discount',
            },
          ];
    const netMinor = sumOf(figures, figure => figure) + discountMinor;
    const [first = 0, second = 0] =
      billMinor === 0 ? figures.sort((a, b) => billSide * (b - a)) : figures;
    if (figures.length === 2 && first * second < 0) {
      const billAction =
        billMinor !== 0 || action === 'sale' || action === 'purchase'
          ? action
          : undefined;
      return {
        row,
        netMinor,
        movements: [
          {
            ...base,
            party,
            action: billAction,
            signedMinor: first,
            paidMinor: Math.abs(second),
          },
          ...discounts,
        ],
      };
    }
    return {
      row,
      netMinor,
      movements: figures
        .map((signedMinor): Movement => ({
          ...base,
          party,
          signedMinor,
          action: paidMinor ? 'payment' : action,
        }))
        .concat(discounts),
    };
  };
}

/** Reads the entries of one party or of many. A line whose row has no name belongs in the cashbook. */
export async function readEntryLines(
  reading: Reading,
  layout: Layout,
  allRows: Row[],
): Promise<LedgerLine[]> {
  const rows = assignNames(reading, layout, assignActions(reading, allRows));
  const readLine = createLineReader(reading, layout, rows);
  const lines: LedgerLine[] = [];
  await forEachInSteps(rows, reading.pause, row => {
    const line = readLine(row);
    if (line) lines.push(line);
  });
  return lines;
}

export function reconcilePartyLedgers(
  reading: Reading,
  lines: LedgerLine[],
): Movement[] {
  return [
    ...groupBy(lines, ({ row }) => getPartyKey(row.name)).values(),
  ].flatMap(own => {
    const { name, partyType } = own[0].row;
    if (!name)
      return own.flatMap(line => (line.row.label ? [] : line.movements));
    const party = own.find(line => line.movements.length > 0)?.movements[0]
      ?.party ?? { name, type: partyType };
    const hasSignedBalance = own.some(
      ({ row }) =>
        row.sidedRoles?.includes('balance') || 'payable' in row.amounts,
    );
    const { openings, movements } = reconcileLedger(
      reading,
      own,
      party.type === 'supplier' && !hasSignedBalance ? -1 : 1,
    );
    return openings
      .slice(0, 1)
      .map((opening): Movement => ({
        ...opening,
        signedMinor: sumOf(openings, ({ signedMinor }) => signedMinor),
        party,
        account: '',
        action: 'opening',
        states: 'opening',
      }))
      .concat(movements);
  });
}
