import type { TFunction } from 'i18next';
import type { Catalog, RepeatLine } from '../database';
import type { Day } from '../domain/calendar/days';
import type { Repeat } from '../domain/records';
import { formatQuantity } from '../domain/repeats/quantity';
import { movesMoney } from '../domain/repeats/round';
import {
  ALL_WEEKDAYS,
  getMonthDay,
  getWeekday,
  type Schedule,
} from '../domain/repeats/schedule';
import { kindName, nameIn, reasonName } from './bookWords';
import { dayName } from './dayWords';
import { formatMoney, getDecimalSign } from './money';

/** `Mon` for 1. */
export function getWeekdayName(t: TFunction, weekday: number): string {
  return t('repeats.schedule.weekdays').split(' ')[weekday - 1] ?? '';
}

/** `Sat 9 Jan`. */
export function formatDayWithWeekday(
  t: TFunction,
  day: Day,
  today: Day,
): string {
  return `${getWeekdayName(t, getWeekday(day))} ${dayName(t, day, today)}`;
}

/** `Every day but Sun`, `Every Mon, Thu` or `Every month, on day 31`. */
export function describeSchedule(t: TFunction, schedule: Schedule): string {
  const { weekdays = [], everyMonths } = schedule;
  if (everyMonths)
    return t('repeats.schedule.monthly', {
      months: t('repeats.schedule.months', { count: everyMonths }),
      date: getMonthDay(schedule),
    });
  const joinNames = (days: number[]): string =>
    days.map(weekday => getWeekdayName(t, weekday)).join(', ');
  const daysOff = ALL_WEEKDAYS.filter(weekday => !weekdays.includes(weekday));
  if (daysOff.length === 0) return t('repeats.schedule.daily');
  return daysOff.length === 1
    ? t('repeats.schedule.dailyExcept', { weekday: joinNames(daysOff) })
    : t('repeats.schedule.weekly', { weekdays: joinNames(weekdays) });
}

/** What a repeat is for: its note, its category, or its kind. */
export function getRepeatName(
  t: TFunction,
  repeat: Repeat,
  { categories }: Catalog,
): string {
  return (
    repeat.note ||
    nameIn(t, categories, repeat.categoryId) ||
    reasonName(t, repeat)
  );
}

/** The two lines of a repeat's row. Anything but a sale to a customer names its kind. */
export function getRepeatHeading(
  t: TFunction,
  { repeat, party }: RepeatLine,
  catalog: Catalog,
): { title: string; detail: string } {
  const name = getRepeatName(t, repeat, catalog);
  if (party?.type === 'customer') return { title: party.name, detail: name };
  const kind = kindName(t, repeat);
  if (!party) return { title: name, detail: kind };
  return {
    title: party.name,
    detail: repeat.note ? `${kind} · ${name}` : kind,
  };
}

/** Returns a repeat's values by their labels. A value that does not apply is undefined. */
export function getRepeatFacts(
  t: TFunction,
  repeat: Repeat,
  { accounts, categories }: Catalog,
): Record<string, string | undefined> {
  const { priceMinor, quantityMilli, categoryId, until } = repeat;
  return {
    [t('repeats.form.price')]: formatMoney(priceMinor, repeat.currency),
    [t('repeats.form.quantity')]: formatQuantity(
      quantityMilli,
      getDecimalSign(),
    ),
    [t('repeats.form.frequency')]: describeSchedule(t, repeat),
    [t('repeats.form.category')]:
      categoryId && nameIn(t, categories, categoryId),
    [t(repeat.paidNow ? 'repeats.form.paidNow' : 'repeats.form.account')]:
      movesMoney(repeat) ? nameIn(t, accounts, repeat.accountId) : undefined,
    [t('repeats.form.from')]: dayName(t, repeat.from),
    [t('repeats.form.until')]: until && dayName(t, until),
  };
}
