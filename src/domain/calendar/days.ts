import moment from 'moment';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and days compare as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

/** Both end days are included. */
export interface Period {
  from: Day;
  to: Day;
}

const DAY_FORMAT = 'YYYY-MM-DD';
export const DAY_MS = 86_400_000;

/** The days that a book can hold. */
export const ALL_TIME: Period = { from: '2000-01-01', to: '2099-12-31' };

/** The day that the phone's calendar shows at an instant. */
export function dayAt(timeMs: number): Day {
  return moment(timeMs).format(DAY_FORMAT);
}

/** The instant at which a day starts on the phone. */
export function startOfDayMs(day: Day): number {
  return moment(day, DAY_FORMAT).valueOf();
}

/** The instant at which the phone's clock shows `hour` o'clock on `day`. */
export function getTimeOnDayMs(day: Day, hour: number): number {
  return moment(day, DAY_FORMAT).hour(hour).valueOf();
}

/** Home asks for today's number once for every party. */
const lastParsed = { day: '', number: NaN };

/** Days since 1 January 1970. */
export function dayNumber(day: Day): number {
  if (day !== lastParsed.day) {
    lastParsed.day = day;
    lastParsed.number = Date.parse(day) / DAY_MS;
  }
  return lastParsed.number;
}

export function dayFromNumber(days: number): Day {
  return new Date(days * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(day: Day, days: number): Day {
  return dayFromNumber(dayNumber(day) + days);
}

export function daysBetween(earlier: Day, later: Day): number {
  return dayNumber(later) - dayNumber(earlier);
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  return moment
    .utc(Date.parse(`${month}-01`))
    .add(months, 'months')
    .format('YYYY-MM');
}

export function monthPeriod(month: Month): Period {
  // Day 0 of the next month is this one's last.
  const end = new Date(
    Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0),
  );
  return { from: `${month}-01`, to: `${month}-${end.getUTCDate()}` };
}

/** Every month has 28 days, so most steps need no calendar. */
function nextDay(day: Day): Day {
  const date = Number(day.slice(8)) + 1;
  return date > 28
    ? addDays(day, 1)
    : `${day.slice(0, 8)}${date < 10 ? '0' : ''}${date}`;
}

export function daysOf({ from, to }: Period): Day[] {
  const days: Day[] = [];
  for (let day = from; day <= to; day = nextDay(day)) days.push(day);
  return days;
}

/** Returns every month that `period` touches, oldest first. */
export function listMonths({ from, to }: Period): Month[] {
  const months: Month[] = [];
  const lastMonth = monthOf(to);
  for (
    let month = monthOf(from);
    month <= lastMonth;
    month = addMonths(month, 1)
  )
    months.push(month);
  return months;
}
