import type { Day } from '../../domain/calendar/days';
import { maxAmountMinor } from '../../domain/money/amounts';
import { MAX_NAME } from '../../domain/records';
import { memoizeByText } from '../../utils/memoize';
import {
  findAction,
  findRowLabel,
  findStatus,
  type RowLabel,
} from '../cells/actions';
import { findSide, parseAmountCell } from '../cells/amounts';
import { findDateDefaults, lacksYear, parseDateCell } from '../cells/dates';
import { parsePhoneCell } from '../cells/phones';
import type { Reading, RowProblemCause } from '../reading';
import type { Table } from '../tables/findTables';
import type { Layout } from '../tables/layouts';
import { isMoneyRole, type MoneyRole, type Role } from '../tables/roles';
import { listsEntries } from '../tables/shapes';
import { findPartyType, listTitles } from '../tables/titles';
import type { Row } from './row';

const SIGNED_ROLES: readonly Role[] = [
  'amount',
  'balance',
  'opening',
  'receivable',
  'payable',
];
const NOT_APPLICABLE = /^(?:n\W?a\W?|[-–—]+)$/i;
const ACCOUNT_IN_HEADING =
  /\b(?:bank|upi|online|card|paytm|phonepe|gpay)\b|बैंक|ऑनलाइन/i;
const DITTO = /^(?:["”〃]+|''|,,|-?do-?|ditto)$/i;

export const getRowId = (
  { sheet, sideIndex = 0 }: Table,
  rowNumber: number,
): string => `${sheet.name}/${sideIndex}/${rowNumber}`;

export function hasAmounts({ amounts }: Row): boolean {
  return Object.values(amounts).some(Boolean);
}

function findLabel(
  cells: readonly string[],
  roles: readonly Role[],
): RowLabel | undefined {
  let label: RowLabel | undefined;
  cells.forEach((cell, index) => {
    if ((label && label !== 'possibleTotal') || !/\p{L}/u.test(cell)) return;
    // A mode or a status such as `Cash in hand` is never a label.
    if (roles[index] !== 'account' || /total|bal/i.test(cell))
      label = findRowLabel(cell) ?? label;
  });
  return label;
}

/** Converts a table's cells to typed values by their columns' roles. */
export class RowParser {
  private readonly reading: Reading;
  private readonly layout: Layout;
  private readonly table: Table;
  private readonly parseDate: (cell: string) => Day | undefined;
  /** For each column, −1 if it is a one-way column that prints every figure with a minus sign. */
  private readonly columnSigns: number[];

  constructor(reading: Reading, layout: Layout, table: Table) {
    this.reading = reading;
    this.layout = layout;
    this.table = table;
    const defaults = findDateDefaults([
      table.sheet.name,
      ...listTitles(table, reading.source.fileName),
    ]);
    this.parseDate = memoizeByText(cell => {
      const year =
        defaults.year ?? (lacksYear(cell) ? this.askYear(cell) : undefined);
      return parseDateCell(
        cell,
        layout.dateOrder,
        { ...defaults, year },
        reading.context.today,
      );
    });
    this.columnSigns = layout.columns.map(({ samples, index }) => {
      const isOneWay = [
        'debit',
        'credit',
        'moneyOut',
        'expense',
        'payable',
      ].includes(layout.roles[index] ?? '');
      if (!isOneWay) return 1;
      const signs = samples.map(cell =>
        Math.sign(parseAmountCell(cell, layout.format)?.valueMinor ?? 0),
      );
      return signs.includes(-1) && !signs.includes(1) ? -1 : 1;
    });
  }

  parse(cells: readonly string[], number: number): Row {
    const { roles } = this.layout;
    const row: Row = {
      table: this.table,
      number,
      label: findLabel(cells, roles),
      date: undefined,
      name: '',
      details: '',
      note: '',
      billNumber: '',
      category: '',
      account: '',
      typeText: '',
      action: undefined,
      amounts: {},
    };
    if (
      this.reading.source.format === 'csv' &&
      this.table.sideIndex === undefined
    ) {
      const extraCell = cells
        .slice(roles.length)
        .find(cell => /^\d/.test(cell));
      if (extraCell) row.fault = { cause: 'extraCells', cell: extraCell };
    }
    roles.forEach((role, index) => {
      const cell = cells[index];
      if (!cell || role === 'unused') return;
      const cause = isMoneyRole(role)
        ? this.readAmount(row, role, cells, index)
        : this.readText(row, role, cell, index);
      if (cause) row.fault ??= { cause, cell };
    });
    if (
      row.fault?.cause === 'amountInvalid' &&
      NOT_APPLICABLE.test(row.fault.cell) &&
      Object.entries(row.amounts).some(
        ([role, amountMinor]) => role !== 'balance' && amountMinor !== 0,
      )
    )
      row.fault = undefined;
    // In a day book, only the type can make a row one of the cashbook's balances or totals.
    if (this.layout.shape === 'daybook' && row.date && row.typeText)
      row.label =
        row.partyType || row.amounts.discount || (row.name && row.amounts.debit)
          ? undefined
          : findRowLabel(row.typeText);
    // Beside a name in a list, words such as `Old balance` are a note.
    const isListed =
      this.layout.shape === 'balances' ||
      (this.layout.shape === 'bills' && row.label === 'opening');
    if (isListed && row.name && !findRowLabel(row.name))
      row.label = row.label === 'total' ? 'possibleTotal' : undefined;
    return row;
  }

  private askYear(cell: string): number | undefined {
    const thisYear = Number(this.reading.context.today.slice(0, 4));
    const years = [0, 1, 2, 3, 4].map(age => String(thisYear - age));
    const answer = this.reading.questions.ask({
      kind: 'year',
      key: '',
      subject: cell,
      options: ['latestYear', ...years],
      optionNames: Object.fromEntries(years.map(year => [year, year])),
      suggested: 'latestYear',
    });
    return Number(answer) || undefined;
  }

  /** Whether the Dr/Cr column at `index` qualifies the balance to its left, and not the row. */
  private isBalanceSideColumn(index: number): boolean {
    const { roles, shape } = this.layout;
    const rowHasOwnDirection =
      !roles.includes('amount') ||
      roles.indexOf('type') < index ||
      shape === 'balances';
    return (
      roles[index] === 'type' &&
      (roles[index - 1] === 'balance' || roles[index - 1] === 'opening') &&
      rowHasOwnDirection
    );
  }

  private readAmount(
    row: Row,
    role: MoneyRole,
    cells: readonly string[],
    index: number,
  ): RowProblemCause | undefined {
    const { format, shape } = this.layout;
    const amount = parseAmountCell(cells[index] ?? '', format);
    const isRunningBalance =
      (role === 'balance' || role === 'opening') && listsEntries(shape);
    if (!amount) return isRunningBalance ? undefined : 'amountInvalid';
    const side = SIGNED_ROLES.includes(role)
      ? (amount.side ??
        (this.isBalanceSideColumn(index + 1)
          ? findSide(cells[index + 1] ?? '')
          : undefined))
      : undefined;
    const valueMinor = side
      ? Math.abs(amount.valueMinor) * (role === 'payable' ? -side : side)
      : amount.valueMinor * (this.columnSigns[index] ?? 1);
    const account =
      shape === 'cash' &&
      ACCOUNT_IN_HEADING.exec(this.table.headings[index] ?? '')?.[0];
    if (account)
      (row.accountAmounts ??= []).push({
        account,
        role,
        amountMinor: valueMinor,
      });
    if (side) (row.sidedRoles ??= []).push(role);
    row.amounts[role] = (row.amounts[role] ?? 0) + valueMinor;
    return !isRunningBalance &&
      Math.abs(valueMinor) > maxAmountMinor(format.currency)
      ? 'amountTooLarge'
      : undefined;
  }

  private readType(row: Row, cell: string, index: number): void {
    const side = findSide(cell);
    const action = findAction(cell);
    if (side && this.isBalanceSideColumn(index)) return;
    if (side && (!action || action === 'debit' || action === 'credit'))
      row.side = side;
    else if (!row.action || action === 'skip')
      Object.assign(row, { action, typeText: cell });
  }

  private readStatus(row: Row, cell: string, index: number): void {
    // Yes means the column's heading, such as Paid or Cancelled.
    const text = /^(?:y|yes|true)$/i.test(cell)
      ? (this.table.headings[index] ?? '')
      : cell;
    const status = findStatus(text);
    if (!status) row.unknownStatus = cell;
    else if (row.status !== 'void' && (status !== 'unpaid' || !row.status))
      row.status = status;
  }

  private readText(
    row: Row,
    role: Role,
    cell: string,
    index: number,
  ): RowProblemCause | undefined {
    if (NOT_APPLICABLE.test(cell) || DITTO.test(cell)) return undefined;
    switch (role) {
      case 'date':
        row.date = this.parseDate(cell);
        if (row.date && row.date <= this.reading.context.today)
          return undefined;
        if (this.layout.shape !== 'balances')
          return row.date ? 'dateInFuture' : 'dateInvalid';
        // A listed balance needs no date.
        row.date = undefined;
        break;
      case 'dueDate':
        row.dueDate = this.parseDate(cell);
        return row.dueDate || !/\p{Nd}/u.test(cell) ? undefined : 'dateInvalid';
      case 'name':
        row.name = cell;
        if (/\?\?/.test(cell)) return 'nameGarbled';
        return cell.length > MAX_NAME ? 'nameTooLong' : undefined;
      case 'currency':
        return /^[a-z]{3}$/i.test(cell) &&
          cell.toUpperCase() !== this.layout.format.currency
          ? 'otherCurrency'
          : undefined;
      case 'phone':
        row.phone = parsePhoneCell(cell);
        break;
      case 'partyType':
        row.partyType ??= findPartyType([cell]);
        break;
      case 'note':
        row.details ||= cell;
        row.note = row.note ? `${row.note} · ${cell}` : cell;
        break;
      case 'type':
        this.readType(row, cell, index);
        break;
      case 'status':
        this.readStatus(row, cell, index);
        break;
      case 'billNumber':
      case 'category':
      case 'account':
        row[role] ||= cell;
    }
    return undefined;
  }
}
