import { type CashSummary, flowMinor } from './cashflow';

/** A drawer's day as it would stand had it not been counted. */
export interface DrawerDay {
  openingMinor: number;
  inMinor: number;
  outMinor: number;
  expectedMinor: number;
  /** What an earlier count of this day booked: over if positive, short if negative. */
  bookedMinor: number;
}

/** A day has one difference. A second count takes the first one's place, so that a miscount leaves no trace in the figures. */
export function drawerDay(day: CashSummary): DrawerDay {
  const overMinor = flowMinor(day, 'drawerOver');
  const shortMinor = flowMinor(day, 'drawerShort');
  const bookedMinor = overMinor - shortMinor;
  return {
    openingMinor: day.openingMinor,
    inMinor: day.inMinor - overMinor,
    outMinor: day.outMinor - shortMinor,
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
