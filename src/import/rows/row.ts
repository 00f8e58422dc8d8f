import type { Day } from '../../domain/calendar/days';
import type { PartyType } from '../../domain/records';
import type { Action, findStatus, RowLabel } from '../cells/actions';
import type { Side } from '../cells/amounts';
import type { RowProblemCause } from '../reading';
import type { Table } from '../tables/findTables';
import type { MoneyRole } from '../tables/roles';

export interface Row {
  table: Table;
  number: number;
  label?: RowLabel;
  date?: Day;
  dueDate?: Day;
  name: string;
  phone?: string;
  partyType?: PartyType;
  /** The first note cell, which often names the type or the account. */
  details: string;
  note: string;
  billNumber: string;
  category: string;
  account: string;
  typeText: string;
  action?: Action;
  /** From a Dr/Cr column. */
  side?: Side;
  status?: ReturnType<typeof findStatus>;
  /** A status cell that is not in the vocabulary. */
  unknownStatus?: string;
  /** By role. A figure marked Cr is negative. */
  amounts: Partial<Record<MoneyRole, number>>;
  /** The parts of `amounts` that are in a column of an account, such as Receipts Bank. */
  accountAmounts?: { account: string; role: MoneyRole; amountMinor: number }[];
  /** The roles whose figure was marked Dr or Cr. */
  sidedRoles?: MoneyRole[];
  fault?: { cause: RowProblemCause; cell: string };
}
