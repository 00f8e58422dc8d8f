import { plainFigures } from '../../utils/text';
import { findAction } from '../cells/actions';
import { isSideWord } from '../cells/amounts';
import { cleanCell } from './source';

const CHAT_PREFIX = /^\[[\d/.,: apm]+\] [^:]+: /i;
const LIST_MARKER = /^(?:\(?\d{1,3}(?:\)|\.(?!\d)) ?|[-*•·–] )/;
const PHONE =
  /(?<![\d.])\(?(?:\+\d{1,3}[ -]?|0)?(?:\d{10,12}|[6-9]\d{4}[ -]\d{5}|\d{3}-\d{3}-\d{4})\)?(?!\d)/;
const DATE = /\b(?:\d{4}-\d\d-\d\d|\d{1,2}([/.-])\d{1,2}\1\d{2,4})\b/;
const CURRENCY = String.raw`(?:\p{Sc}|\b(?:rs|inr)\.?|(?<= )र[ुू]\.?)`;
/** A minus sign counts only where it touches the figure and not the name. Any other dash is a separator. */
const AMOUNT = new RegExp(
  String.raw`(?:(?<=^|[ :=,])-)?(?:${CURRENCY} ?-?)?\d(?:[\d.,]*\d| ?[+*×/] ?\d)*` +
    String.raw`(?: ?(?:k|lakhs?|lacs?|हज़ार|हजार|लाख|rs\.?|rupees?|रुपये|रुपए|र[ुू]\.?|\p{Sc})(?= \D|$))?(?: ?/[-=]?)?`,
  'giu',
);

function trimSeparators(text: string): string {
  return text
    .replace(/^[\s:=,;|.>)-]+|[\s:=,;|>(-]+$|\.{2,}\s*$/g, '')
    .replace(/ +/g, ' ');
}

function splitNameAndAmount(
  text: string,
): [name: string, amount: string, note: string] {
  const figures = [...text.matchAll(AMOUNT)];
  const withCurrency = figures.filter(([figure]) =>
    /[^\d.,+*×/ -]|\/-/.test(figure),
  );
  const candidates = withCurrency.length > 0 ? withCurrency : figures;
  const match = candidates.at(-1);
  if (!match) {
    const [name = '', ...rest] = text.split(/ ?[:=] ?| - /);
    return [name, rest.join(' '), ''];
  }
  const before = trimSeparators(text.slice(0, match.index));
  const after = trimSeparators(
    text.slice(match.index + match[0].length),
  ).replace(/^\((.*)\)$/, '$1');
  if (!before) return [after, match[0], ''];
  if (isSideWord(after)) return [before, `${match[0]} ${after}`, ''];
  const [, name = '', lastWord = ''] = /^(.+) (\S+)$/.exec(before) ?? [];
  if (isSideWord(lastWord))
    return [trimSeparators(name), `${match[0]} ${lastWord}`, after];

  // With several candidates the whole tail becomes the amount cell, so the row is reported as unreadable.
  const isAmbiguous =
    candidates.length > 1 &&
    (after !== '' ||
      findAction(lastWord) ||
      withCurrency.length > 1 ||
      /^0\d/.test(match[0]));
  const tailIndex = candidates[0]?.index;
  return isAmbiguous ||
    /^ ?[:=]/.test(text.slice(match.index + match[0].length))
    ? [trimSeparators(text.slice(0, tailIndex)), text.slice(tailIndex), '']
    : [before, match[0], after];
}

/** Splits a typed line such as `2. City Clinic 98765 00003 Rs. 2,000` into name, amount, note, phone and date. */
export function splitLine(line: string): string[] {
  const text = plainFigures(cleanCell(line))
    .replace(CHAT_PREFIX, '')
    .replace(LIST_MARKER, '');
  if (!/[\p{L}\d]/u.test(text)) return [];
  const date = DATE.exec(text)?.[0] ?? '';
  const phone = PHONE.exec(text)?.[0] ?? '';
  return [
    ...splitNameAndAmount(text.replace(date, '').replace(phone, ' ').trim()),
    phone,
    date,
  ];
}
