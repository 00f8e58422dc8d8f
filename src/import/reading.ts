import type { Day } from '../domain/calendar/days';
import type { AmountFormat } from '../domain/money/typedAmount';
import type { AccountKind, PartyType } from '../domain/records';
import type { DateOrder } from './cells/dates';
import type { ImportSource } from './files/source';
import type { ImportChoices, QuestionLog } from './questions';
import type { Pause } from './steps';

export interface KnownParty {
  id: string;
  type: PartyType;
  name: string;
  phone?: string;
}

/** `names` has the displayed name first, then a built-in's name in each language. */
export interface KnownItem {
  id: string;
  names: string[];
  archived: boolean;
}

/** What the reader needs to know of the book and the phone. */
export interface ImportContext {
  format: AmountFormat;
  dateOrder: DateOrder;
  today: Day;
  parties: readonly (KnownParty & { balanceMinor: number })[];
  accounts: readonly (KnownItem & { kind: AccountKind })[];
  categories: readonly KnownItem[];
  /** How many more accounts the plan allows. */
  spareAccountCount: number;
}

export type RowProblemCause =
  | 'amountInvalid'
  | 'amountMissing'
  | 'amountTooLarge'
  | 'paidUnknown'
  | 'dateInvalid'
  | 'dateMissing'
  | 'dateInFuture'
  | 'nameMissing'
  | 'nameGarbled'
  | 'nameTooLong'
  | 'extraCells'
  | 'otherCurrency';

/** A row that is left out unless the owner fixes it. */
export interface RowProblem {
  rowId: string;
  sheetName: string;
  rowNumber: number;
  cause: RowProblemCause;
  /** The cell at fault. */
  cell: string;
  cells: string[];
  layoutKey: string;
}

/** A figure that the file states and its rows do not add up to. */
export interface Mismatch {
  sheetName: string;
  /** Absent for a figure in the title. */
  rowNumber?: number;
  statedMinor: number;
  computedMinor: number;
}

/** The state of one pass over a source. */
export interface Reading {
  source: ImportSource;
  context: ImportContext;
  fixes: ImportChoices['fixes'];
  pause: Pause;
  questions: QuestionLog;
  problems: RowProblem[];
  mismatches: Mismatch[];
  /** How many of the file's own totals and balances were compared. */
  checkCount: number;
  /** Cancelled bills, estimates and other rows that are not entries. */
  skippedCount: number;
}

export function recordCheck(reading: Reading, figure: Mismatch): void {
  reading.checkCount++;
  if (figure.statedMinor !== figure.computedMinor)
    reading.mismatches.push(figure);
}
