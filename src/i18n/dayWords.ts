import type { TFunction } from 'i18next';
import {
  addDays,
  ALL_TIME,
  type Day,
  dayAt,
  type Month,
  monthOf,
  monthPeriod,
  type Period,
} from '../domain/calendar/days';
import { getEnteredAtMs } from '../domain/ledger/entryTime';
import type { Entry } from '../domain/records';

const monthIn = (names: string, when: Day | Month): string | undefined =>
  names.split(' ')[Number(when.slice(5, 7)) - 1];

/** `7 Jan 2027` or, given a today in the same year, `7 Jan`. */
export function dayName(t: TFunction, day: Day, today?: Day): string {
  const year = day.slice(0, 4);
  const dayAndMonth = `${Number(day.slice(8))} ${monthIn(t('common.shortMonths'), day)}`;
  return today?.startsWith(year) ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** `Today`, `Yesterday` or `4 Jan 2027`. */
export function dayHeading(t: TFunction, day: Day, today: Day): string {
  if (day === today) return t('common.today');
  return day === addDays(today, -1) ? t('common.yesterday') : dayName(t, day);
}

/** January to December. */
export function listMonthNames(t: TFunction): string[] {
  return t('common.months').split(' ');
}

export function monthName(t: TFunction, month: Month): string {
  return `${monthIn(t('common.months'), month)} ${month.slice(0, 4)}`;
}

/** `Jan`. */
export function formatMonthAbbreviation(t: TFunction, month: Month): string {
  return monthIn(t('common.shortMonths'), month) ?? '';
}

/** `Jan 2027`. */
export function formatShortMonth(t: TFunction, month: Month): string {
  return `${formatMonthAbbreviation(t, month)} ${month.slice(0, 4)}`;
}

export function periodName(t: TFunction, { from, to }: Period): string {
  const month = monthPeriod(monthOf(from));
  if (from === to) return dayName(t, from);
  if (from === month.from && to === month.to)
    return monthName(t, monthOf(from));
  return from === ALL_TIME.from
    ? t('common.period.upTo', { day: dayName(t, to) })
    : `${dayName(t, from)} – ${dayName(t, to)}`;
}

/** `7 Jan 2027, 6:05 pm`, by the phone's clock. */
export function timeName(t: TFunction, timeMs: number): string {
  return `${dayName(t, dayAt(timeMs))}, ${formatClockTime(t, timeMs)}`;
}

/** `6:40 pm`, by the phone's clock. */
export function formatClockTime(t: TFunction, timeMs: number): string {
  const time = new Date(timeMs);
  const hour = time.getHours();
  const minutes = String(time.getMinutes()).padStart(2, '0');
  return `${hour % 12 || 12}:${minutes} ${t(hour < 12 ? 'entry.am' : 'entry.pm')}`;
}

/** The time for an entry's row. Undefined if the entry was saved on a day other than its date. */
export function formatEntryTime(
  t: TFunction,
  entry: Entry,
): string | undefined {
  const timeMs = getEnteredAtMs(entry);
  return dayAt(timeMs) === entry.date ? formatClockTime(t, timeMs) : undefined;
}

/** `Overdue since 28 Dec`, `Due today` or `Due 15 Jan`. */
export function dueWords(t: TFunction, dueDate: Day, today: Day): string {
  if (dueDate === today) return t('dues.why.dueToday');
  return t(dueDate < today ? 'dues.overdueSince' : 'dues.dueOn', {
    day: dayName(t, dueDate, today),
  });
}
