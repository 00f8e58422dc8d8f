import { currencyOf } from '../../domain/money/currencies';
import { type AmountFormat, parseAmount } from '../../domain/money/typedAmount';
import { plainFigures } from '../../utils/text';
import { createLookup, matchWhole, normalizeWords } from './words';

/** 1 is debit: the party owes the shop more. −1 is credit. */
export type Side = 1 | -1;

export interface CellAmount {
  /** Negative for a minus sign or brackets. */
  valueMinor: number;
  /** Set where the cell says Dr, Cr or the like. */
  side?: Side;
}

export const findSide = createLookup<Side>([
  [
    1,
    matchWhole(
      'dr|d|db|debit|due|baa?ki|udhaa?r|len[ae]( hai)?|to (receive|collect|get)|receivable|you(ll| will) get|नामे|उधार|बाकी|बकाया|(लेना|लेने)( हैं?)?',
    ),
  ],
  [
    -1,
    matchWhole(
      'cr|c|credit|adv|advance|jama|den[ae]( hai)?|to (pay|give)|payable|you(ll| will) give|जमा|एडवांस|अग्रिम|(देना|देने)( हैं?)?',
    ),
  ],
]);

/** Single letters are excluded, because `Block C 500` ends a name with one. */
export function isSideWord(text: string): boolean {
  return text.length > 1 && findSide(text) !== undefined;
}

const ZERO_WORDS = matchWhole(
  'nill?|none|null|zero|settled|clear(ed)?|closed?|off|holiday|leave',
  '(sun|mon|tues|wednes|thurs|fri|satur)day|शून्य|बंद|छुट्टी|रविवार|चुकता',
);
const PLAIN_NUMBER = /^-?\d+(?:\.\d+)?(?:e[+-]?\d+)?$/i;

function parseFigure(text: string, format: AmountFormat): number | undefined {
  const isGrouped = format.decimalSign === ',' && /\.\d{3}$/.test(text);
  if (PLAIN_NUMBER.test(text) && !isGrouped) {
    const scaled = Number(text) * 10 ** currencyOf(format.currency).decimals;
    // 15 significant digits drop the binary error of a value such as 1.005 × 100.
    return (
      Math.sign(scaled) *
        Math.round(Number(Math.abs(scaled).toPrecision(15))) || 0
    );
  }
  const figure = text.replace(/ ?\/ ?[-=]?$/, '').replace(/^\(?\+\)?/, '');
  const unsigned = figure.replace(
    /^(\D*?)(?:\(-\)|-)|-$|^(\D*)\((.*)\)$/,
    '$1$2$3',
  );
  // A cell is one figure: `12/5` and `10-12` are not sums.
  if (/[-+*×/÷%=]|\d ?x/i.test(unsigned)) return undefined;
  // As a factor, the figure may have more decimals than the currency, and is rounded.
  const { amountMinor } = parseAmount(`${unsigned}×1`, format, 0);
  return amountMinor && unsigned !== figure ? -amountMinor : amountMinor;
}

/** Returns undefined unless `cell` is one amount. A dash or a word such as `NIL` is zero. */
export function parseAmountCell(
  cell: string,
  format: AmountFormat,
): CellAmount | undefined {
  const text = PLAIN_NUMBER.test(cell) ? cell : plainFigures(cell);
  if (!/\d/.test(text))
    return /^(?:\p{Sc}|rs)?[-_. ]*$/iu.test(text) ||
      ZERO_WORDS.test(normalizeWords(text))
      ? { valueMinor: 0 }
      : undefined;
  const sideText = [/\(?\p{L}[\p{L}\p{M} ']*\.?\)?$/u, /^[dc]r\b\.?/i]
    .map(pattern => pattern.exec(text)?.[0])
    .find(words => words && findSide(words));
  const valueMinor = parseFigure(
    sideText ? text.replace(sideText, '').trim() : text,
    format,
  );
  if (valueMinor === undefined) return undefined;
  return sideText
    ? { valueMinor: Math.abs(valueMinor), side: findSide(sideText) }
    : { valueMinor };
}

/** Whether `cell` has the form of an amount in any currency. Used to tell values from headings. */
export function looksLikeAmount(cell: string): boolean {
  const match =
    /^[-+( ]*(?:\p{Sc}|rs\.?|inr|र[ुू]\.?)?[-( ]*\d[\d.,' ]*(?:e[+-]?\d+)?[-)/= ]*(\D*)$/iu.exec(
      plainFigures(cell),
    );
  const suffix = match?.[1];
  return (
    suffix !== undefined &&
    (/^(?:\p{Sc}|rs\.?|inr|र[ुू]\S*)?$/iu.test(suffix) || isSideWord(suffix))
  );
}
