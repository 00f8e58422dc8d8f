import type { Day, Period } from '../domain/calendar/days';
import type { Business } from '../domain/records';

/** Text, a day, a count, an amount in minor units, or nothing. */
export type Cell =
  string | { day: Day } | { count: number } | number | undefined;

export type Row<Key extends string = string> = Partial<Record<Key, Cell>>;

export interface Column<Key extends string = string> {
  key: Key;
  title: string;
  holds: 'day' | 'count' | 'money' | 'name' | 'note';
  /** A CSV has no opening row, so it carries that balance in a column of its own. */
  csvOnly?: boolean;
  /** It is there only when a row fills it. A CSV puts it last, so that the other columns never move. */
  isOptional?: boolean;
}

export interface Figure {
  label: string;
  amountMinor: number;
}

/** What a report has when it is printed for a customer or a supplier. */
export interface Letter {
  logoUri?: string;
  /** Today's balance of a customer who owes. */
  paymentRequest?: Figure;
}

/** What one kind of report says about a period. */
export interface Contents<Key extends string = string> {
  /** The party or the account that it is about. */
  subject?: string;
  columns: Column<Key>[];
  /** The headline totals. The last is the one that matters most. */
  figures: Figure[];
  /** A summary has rows for old balances even when this is false. */
  hasEntries: boolean;
  /** Replaces "No entries in this period" when `hasEntries` is false. */
  emptyText?: string;
  opening?: Row<Key>;
  rows: Row<Key>[];
  closing: Row<Key>;
  /** The parts of the closing total. */
  breakdown?: Row<Key>[];
  letter?: Letter;
}

/** The one model that every format is written from. */
export interface ReportTable extends Contents {
  title: string;
  business: Business;
  period: Period;
}

export function printedColumns({ columns }: Contents): Column[] {
  return columns.filter(({ csvOnly }) => !csvOnly);
}
