import {
  addDays,
  addMonths,
  ALL_TIME,
  type Day,
  monthOf,
  monthPeriod,
  type Period,
} from './days';
import { getYearPeriod } from './financialYear';

export const PERIOD_PRESETS = [
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'allTime',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A preset, which moves with today's date, or fixed days. */
export type PeriodChoice = PeriodPreset | Period;

/** `yearStartMonth` is the first month of the financial year, from 1 to 12. */
export function resolvePeriod(
  choice: PeriodChoice,
  today: Day,
  yearStartMonth: number,
): Period {
  switch (choice) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'thisMonth':
      return monthPeriod(monthOf(today));
    case 'lastMonth':
      return monthPeriod(addMonths(monthOf(today), -1));
    case 'thisYear':
      return getYearPeriod(today, yearStartMonth, 0);
    case 'lastYear':
      return getYearPeriod(today, yearStartMonth, 1);
    case 'allTime':
      return { from: ALL_TIME.from, to: today };
    default:
      return choice;
  }
}
