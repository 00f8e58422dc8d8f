import {
  addDays,
  addMonths,
  type Day,
  type Month,
  monthOf,
  type Period,
} from './days';

/** The month in which a trader's tax year starts, or the nearest to it, where that is not January. */
const YEAR_START_MONTH_BY_CURRENCY: Partial<Record<string, number>> = {
  NAD: 3,
  ZAR: 3,
  GBP: 4,
  HKD: 4,
  INR: 4,
  IRR: 4,
  LKR: 4,
  LSL: 4,
  MMK: 4,
  NZD: 4,
  AUD: 7,
  BDT: 7,
  BWP: 7,
  ETB: 7,
  MUR: 7,
  NPR: 7,
  PKR: 7,
  SZL: 7,
  UGX: 7,
};

/** Returns the first month of a book's year, from 1 to 12: the owner's choice, or the default of the currency's country. */
export function getYearStartMonth(business: {
  currency: string;
  yearStartMonth?: number;
}): number {
  return (
    business.yearStartMonth ??
    YEAR_START_MONTH_BY_CURRENCY[business.currency] ??
    1
  );
}

/** Returns the financial year `yearsAgo` years before the current one. The current one ends on `today`. */
export function getYearPeriod(
  today: Day,
  yearStartMonth: number,
  yearsAgo: number,
): Period {
  const monthsElapsed = (Number(today.slice(5, 7)) - yearStartMonth + 12) % 12;
  const firstMonth = addMonths(monthOf(today), -monthsElapsed - 12 * yearsAgo);
  return {
    from: `${firstMonth}-01`,
    to: yearsAgo === 0 ? today : addDays(`${addMonths(firstMonth, 12)}-01`, -1),
  };
}

/** Returns the financial years from the current one back to the one that includes `earliestMonth`. */
export function listYearPeriods(
  today: Day,
  yearStartMonth: number,
  earliestMonth: Month = monthOf(today),
): Period[] {
  const periods: Period[] = [];
  let period: Period;
  do {
    period = getYearPeriod(today, yearStartMonth, periods.length);
    periods.push(period);
  } while (monthOf(period.from) > earliestMonth);
  return periods;
}
