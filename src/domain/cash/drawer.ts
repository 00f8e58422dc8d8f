import type { CashSummary } from './cashflow';

/** A drawer's day as it would stand had it not been counted. */
export interface DrawerDay extends Pick<
  CashSummary,
  'openingMinor' | 'addedMinor' | 'inMinor' | 'outMinor'
> {
  expectedMinor: number;
  /** The difference that an earlier count of this day recorded: over if positive, short if negative. */
  bookedMinor: number;
}

/** A day has one difference. A second count replaces the first, so that a miscount leaves no trace in the figures. */
export function toDrawerDay(day: CashSummary, bookedMinor: number): DrawerDay {
  return {
    openingMinor: day.openingMinor,
    addedMinor: day.addedMinor,
    inMinor: day.inMinor - Math.max(0, bookedMinor),
    outMinor: day.outMinor - Math.max(0, -bookedMinor),
    expectedMinor: day.closingMinor - bookedMinor,
    bookedMinor,
  };
}

/** Over if positive, short if negative. */
export function countDifferenceMinor(
  { expectedMinor }: DrawerDay,
  countedMinor: number,
): number {
  return countedMinor - expectedMinor;
}
