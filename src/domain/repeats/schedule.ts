import {
  addDays,
  addMonths,
  type Day,
  dayNumber,
  daysOf,
  monthOf,
  monthPeriod,
  type Period,
} from '../calendar/days';
import type { Repeat, Skip } from '../records';

export type Schedule = Pick<
  Repeat,
  'from' | 'until' | 'weekdays' | 'everyMonths' | 'monthDay'
>;

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function pickSchedule({
  from,
  until,
  weekdays,
  everyMonths,
  monthDay,
}: Schedule): Schedule {
  return { from, until, weekdays, everyMonths, monthDay };
}

/** Returns 1 for a Monday and 7 for a Sunday. Day number 0 was a Thursday. */
export function getWeekday(day: Day): number {
  return ((dayNumber(day) + 3) % 7) + 1;
}

export function getEarlierDay(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function getLaterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}

function getMonthNumber(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
}

export function getMonthDay({ from, monthDay }: Schedule): number {
  return monthDay ?? Number(from.slice(8));
}

/** A month that is too short for the schedule's day gives its last day. */
function listMonthlyDays(schedule: Schedule, { from, to }: Period): Day[] {
  const { from: firstDay, everyMonths = 1 } = schedule;
  const date = String(getMonthDay(schedule)).padStart(2, '0');
  const firstOffset = getMonthNumber(from) - getMonthNumber(firstDay);
  const lastOffset = getMonthNumber(to) - getMonthNumber(firstDay);
  const days: Day[] = [];
  for (let offset = firstOffset; offset <= lastOffset; offset++) {
    if (offset % everyMonths !== 0) continue;
    const month = addMonths(monthOf(firstDay), offset);
    const day = getEarlierDay(`${month}-${date}`, monthPeriod(month).to);
    if (day >= from && day <= to) days.push(day);
  }
  return days;
}

/** Returns the days of `period` on which `schedule` falls, in order. */
export function listScheduledDays(schedule: Schedule, period: Period): Day[] {
  const from = getLaterDay(schedule.from, period.from);
  const to = getEarlierDay(schedule.until ?? period.to, period.to);
  if (from > to) return [];
  if (schedule.everyMonths) return listMonthlyDays(schedule, { from, to });
  const firstWeekday = getWeekday(from);
  return daysOf({ from, to }).filter((_, index) =>
    schedule.weekdays?.includes(((firstWeekday + index - 1) % 7) + 1),
  );
}

export function isScheduledOn(schedule: Schedule, day: Day): boolean {
  return listScheduledDays(schedule, { from: day, to: day }).length > 0;
}

export function hasEnded({ until }: Schedule, today: Day): boolean {
  return until !== undefined && until < today;
}

/** Undefined for a skip that was taken back. */
export function getSkipPeriod({ from, dayCount }: Skip): Period | undefined {
  return dayCount > 0 ? { from, to: addDays(from, dayCount - 1) } : undefined;
}
