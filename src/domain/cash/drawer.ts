export interface DrawerDay {
  /** What the day would close with had it not been counted. */
  expectedMinor: number;
  /** The difference that an earlier count of this day recorded, and that a new count replaces. */
  bookedMinor: number;
}

/** Over if positive, short if negative. */
export function countDifferenceMinor(
  { expectedMinor }: DrawerDay,
  countedMinor: number,
): number {
  return countedMinor - expectedMinor;
}
