import { ALL_TIME, type Day } from '../../domain/calendar/days';
import { getDayFromSerial } from '../../domain/calendar/serialDays';
import { memoizeByText } from '../../utils/memoize';
import { plainFigures } from '../../utils/text';
import { matchWhole, normalizeWords } from './words';

/** `swapped` is day first, typed into a month-first spreadsheet, which converted the dates it could and left the rest as text. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'swapped';

interface DateParts {
  year?: number;
  month?: number;
  day?: number;
  /** True where both are numbers that were read day first, and may be the other way round. */
  isSwappable?: boolean;
}

export const MONTH_NAMES = [
  'jan(?:uary)?|जन(?:वरी)?',
  'feb(?:ruary)?|फर(?:वरी)?',
  'mar(?:ch)?|मार्च',
  'apr(?:il)?|अप्रैल',
  'may|मई',
  'june?|जून',
  'july?|जुल(?:ाई)?',
  'aug(?:ust)?|अग(?:स्त)?',
  'sep(?:t|tember)?|सित(?:ंबर|म्बर)?',
  'oct(?:ober)?|अक्(?:टू|तू)(?:बर)?',
  'nov(?:ember)?|नव(?:ंबर|म्बर)?',
  'dec(?:ember)?|दिस(?:ंबर|म्बर)?',
];
const MONTH_PATTERNS = MONTH_NAMES.map(names => matchWhole(names));
const ISO_DAY = /^\d{4}-\d\d-\d\d$/;
const TIME =
  /(?:T|\b)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:z|ist|utc|gmt)?(?:[+-]\d\d:?\d\d)?/i;
const FILLER = matchWhole(
  'st|nd|rd|th|of|at|(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*|\\S+वार',
);

function splitTokens(text: string): string[] {
  const tokens =
    normalizeWords(
      text.replace(TIME, ' ').replace(/(\d) ?\(.*\)$/, '$1'),
    ).match(/\d+|[^\d ]+/g) ?? [];
  return tokens.filter(token => !FILLER.test(token));
}

const findMonth = (token: string): number =>
  MONTH_PATTERNS.findIndex(pattern => pattern.test(token)) + 1;

const splitDate = memoizeByText((cell): DateParts | undefined => {
  const text = plainFigures(cell).replace(
    /^(20\d\d)([01]\d)(\d\d)$/,
    '$1-$2-$3',
  );
  const serialDay =
    /^\d{5}(?:\.\d+)?$/.test(text) && getDayFromSerial(Number(text));
  const tokens = splitTokens(serialDay || text);
  const numbers = tokens.map(Number).filter(Number.isInteger);
  const [first, second, third] = numbers;
  const month = tokens.map(findMonth).find(Boolean);
  if (
    first === undefined ||
    tokens.length > 3 ||
    tokens.length > numbers.length + (month ? 1 : 0)
  )
    return undefined;
  if (month)
    return first > 31
      ? { year: first, month, day: second }
      : { day: first, month, year: second };
  if (first > 31) return { year: first, month: second, day: third };
  return {
    day: first,
    month: second,
    year: third,
    isSwappable: second !== undefined,
  };
});

/** Whether `cell` is a date that cannot also be an amount. */
export function looksLikeDate(cell: string): boolean {
  if (/^[-+]?[\d, ]*\.?\d*$/.test(cell)) return false;
  const { day = 0, month = 0 } = splitDate(cell) ?? {};
  return (
    day > 0 &&
    month > 0 &&
    month <= 31 &&
    /\p{L}|\p{Nd}[/-]\p{Nd}|\..+\./u.test(cell)
  );
}

/** What a title such as `Nov-26` supplies to dates that lack a month or a year. */
export type DateDefaults = Pick<DateParts, 'year' | 'month'>;

export function findDateDefaults(titles: readonly string[]): DateDefaults {
  for (const title of titles) {
    const tokens = splitTokens(plainFigures(title));
    const [monthToken, otherMonth] = tokens.filter(findMonth);
    if (!monthToken || otherMonth) continue;
    const year = tokens[tokens.indexOf(monthToken) + 1] ?? '';
    return {
      month: findMonth(monthToken),
      year: /^(?:20)?\d\d$/.test(year) ? Number(year) : undefined,
    };
  }
  return {};
}

export function lacksYear(cell: string): boolean {
  const parts = splitDate(cell);
  return parts !== undefined && parts.year === undefined;
}

function buildDay(year: number, month: number, day: number): Day | undefined {
  const date = new Date(
    Date.UTC(year < 100 ? 2000 + year : year, month - 1, day),
  );
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day)
    return undefined;
  const text = date.toISOString().slice(0, 10);
  return text >= ALL_TIME.from && text <= ALL_TIME.to ? text : undefined;
}

/** A date with no year, in the cell or in `defaults`, is its latest occurrence up to `today`. */
export function parseDateCell(
  cell: string,
  order: DateOrder,
  defaults: DateDefaults,
  today: Day,
): Day | undefined {
  const parts = splitDate(cell);
  if (!parts) return undefined;
  const [day, month = defaults.month] =
    (parts.isSwappable && order === 'monthFirst') ||
    (order === 'swapped' && ISO_DAY.test(cell))
      ? [parts.month, parts.day]
      : [parts.day, parts.month];
  if (!day || !month) return undefined;
  const year = parts.year ?? defaults.year;
  if (year !== undefined) return buildDay(year, month, day);
  const thisYear = Number(today.slice(0, 4));
  const inThisYear = buildDay(thisYear, month, day);
  return inThisYear && inThisYear <= today
    ? inThisYear
    : buildDay(thisYear - 1, month, day);
}

export interface DateOrderEvidence {
  /** The order that the cells prove. */
  order?: DateOrder;
  /** With no `order`, a cell that depends on it. */
  ambiguousCell?: string;
  /** A converted cell, where the cells have the pattern of the `swapped` order. */
  swappedCell?: string;
}

export function findDateOrder(cells: Iterable<string>): DateOrderEvidence {
  let dayFirstLead = 0;
  let ambiguousCell: string | undefined;
  let swappedCell: string | undefined;
  let hasLateIsoDay = false;
  for (const cell of cells) {
    const { day = 0, month = 0, isSwappable } = splitDate(cell) ?? {};
    if (day === month || Math.min(day, month) > 12) continue;
    if (ISO_DAY.test(cell)) {
      swappedCell ??= cell;
      hasLateIsoDay ||= day > 12;
    }
    if (!isSwappable) continue;
    if (day > 12) dayFirstLead++;
    else if (month > 12) dayFirstLead--;
    else ambiguousCell ??= cell;
  }
  if (dayFirstLead === 0) return { ambiguousCell };
  if (dayFirstLead < 0) return { order: 'monthFirst' };
  return {
    order: 'dayFirst',
    swappedCell: hasLateIsoDay || ambiguousCell ? undefined : swappedCell,
  };
}
