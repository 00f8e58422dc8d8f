const MONTHS = 12;

/** Rounded half up. */
export function perMonthMinor(yearlyMinor: number): number {
  return Math.floor((yearlyMinor + MONTHS / 2) / MONTHS);
}

/** What a year at once saves on twelve single months. */
export function yearlySavingPercent(
  monthlyMinor: number,
  yearlyMinor: number,
): number {
  const fullMinor = monthlyMinor * MONTHS;
  return yearlyMinor < fullMinor
    ? Math.round(((fullMinor - yearlyMinor) * 100) / fullMinor)
    : 0;
}
