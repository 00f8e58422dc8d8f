import {
  addDays,
  addMonths,
  ALL_TIME,
  type Day,
  monthOf,
  monthPeriod,
  type Period,
} from './days';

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

/** A year is the financial one: from April in a book kept in Indian rupees, and from January otherwise. */
export function presetPeriod(
  preset: PeriodPreset,
  today: Day,
  currency: string,
): Period {
  const month = monthOf(today);
  const monthsLate = currency === 'INR' ? 3 : 0;
  const yearStart = addMonths(
    `${addMonths(month, -monthsLate).slice(0, 4)}-01`,
    monthsLate,
  );
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'thisMonth':
      return monthPeriod(month);
    case 'lastMonth':
      return monthPeriod(addMonths(month, -1));
    case 'thisYear':
      return { from: `${yearStart}-01`, to: today };
    case 'lastYear':
      return {
        from: `${addMonths(yearStart, -12)}-01`,
        to: addDays(`${yearStart}-01`, -1),
      };
    case 'allTime':
      return { from: ALL_TIME.from, to: today };
  }
}
