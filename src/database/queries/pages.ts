import { ALL_TIME, type Period } from '../../domain/calendar/days';
import { rangeOf } from '../derived/postingRows';
import type { Range, SortKey } from '../sortedList';
import type { Transaction } from '../transaction';

/** A little more than the tallest phone shows. */
export const SCREENFUL = 20;

/** Where a page ended. Only the query that gave it looks inside. */
export interface Cursor {
  place: SortKey;
  carriedMinor?: number;
}

export interface PageRequest {
  cursor?: Cursor;
  limit?: number;
}

/** The list goes on for as long as there is a `next`, even after a page with few lines or none. */
export interface Page<Line> {
  lines: Line[];
  next?: Cursor;
}

export interface Listing {
  period: Period;
  /** Screens list newest first, and reports oldest first. */
  oldestFirst?: boolean;
}

/** An entry dated after today counts as today's, so a period that includes today takes in every later day. */
export function getCountedPeriod(tx: Transaction, period: Period): Period {
  const { today } = tx;
  const includesToday = period.from <= today && today <= period.to;
  return includesToday ? { from: period.from, to: ALL_TIME.to } : period;
}

/** The part of a period that comes after a cursor. */
export function remainingRange(
  { period, oldestFirst }: Listing,
  cursor: Cursor | undefined,
): Range {
  return {
    ...rangeOf(period),
    ...(cursor && { [oldestFirst ? 'above' : 'below']: cursor.place }),
    descending: !oldestFirst,
  };
}
