import { plainFigures } from '../../utils/text';
import { type ProblemCode, refuse } from '../records/refusal';
import { maxAmountMinor, plainAmount } from './amounts';
import { currencyOf } from './currencies';
import { evaluateExpression } from './expression';
import { roundToUnits } from './fraction';
import type { DecimalSign } from './separators';

export interface AmountFormat {
  currency: string;
  /** The phone's own. It settles `1,250` and `1.250`. */
  decimalSign: DecimalSign;
}

export type ParsedAmount =
  | { amountMinor: number; problem?: undefined }
  | { amountMinor?: undefined; problem: ProblemCode };

const MAX_AMOUNT_TEXT = 200;
const RUPEE_WORDS = [
  'rupees',
  'rupee',
  'rs.',
  'rs',
  're.',
  '₨',
  'रुपये',
  'रुपए',
  'रु.',
  'रु',
  'रू.',
  'रू',
];

/** The text that a field starts with, which `parseAmount` reads back as the same amount. */
export function amountText(
  amountMinor: number,
  { currency, decimalSign }: AmountFormat,
): string {
  return plainAmount(amountMinor, currency)
    .replace(/\.0+$/, '')
    .replace('.', decimalSign);
}

/** Removes the currency's code, symbol or name from each end of every figure in lower-case `text`. */
function removeUnits(text: string, currency: string): string {
  const { name, symbol } = currencyOf(currency);
  const unit = [
    currency,
    symbol,
    ...(name.includes('Rupee') ? RUPEE_WORDS : []),
  ]
    .sort((a, b) => b.length - a.length)
    .map(each => each.toLowerCase().replace(/[.$]/g, '\\$&'))
    .join('|');
  const operator = '[-+*×x/÷]';
  return text
    .replace(new RegExp(`(^|${operator}) ?(?:${unit})`, 'g'), '$1')
    .replace(new RegExp(`(?:${unit}) ?(?=$|${operator})`, 'g'), '');
}

/** Rewrites typed or pasted text in the syntax of `evaluateExpression`. */
function normalizeExpression(
  typed: string,
  { currency, decimalSign }: AmountFormat,
): string {
  const text = plainFigures(typed)
    .toLowerCase()
    // `500/-` and `500/=` are ways to write a whole amount.
    .replace(/\/ ?[-=](?! ?[\d.,])|=$|^\+/g, '');
  return removeUnits(text, currency)
    .replace(/[×x]/g, '*')
    .replace(/÷/g, '/')
    .replace(/٫/g, decimalSign)
    .replace(/[٬'’]/g, ' ')
    .replace(/ *([-+*/%]) */g, '$1')
    .trim();
}

/** True if `typed` is a calculation, such as `8 × 35`, and false for one figure, such as `500/-`. */
export function isCalculation(typed: string, format: AmountFormat): boolean {
  return /[-+*/]/.test(normalizeExpression(typed, format));
}

/**
 * Reads an amount, or a sum with +, −, ×, ÷ and %, as typed or pasted. It rounds half up, once, at the end.
 * `leastMinor` is 0 for the few fields where nothing is an answer, such as an empty drawer.
 */
export function parseAmount(
  typed: string,
  format: AmountFormat,
  leastMinor: 0 | 1 = 1,
): ParsedAmount {
  if (typed.length > MAX_AMOUNT_TEXT) return { problem: 'amountTooLong' };
  if (plainFigures(typed) === '') return { problem: 'amountEmpty' };
  const expression = normalizeExpression(typed, format);
  if (!/\d/.test(expression)) return { problem: 'amountNotNumber' };
  if (expression.startsWith('-')) return { problem: 'amountNotPositive' };

  const { decimals } = currencyOf(format.currency);
  const total = evaluateExpression(expression, { ...format, decimals });
  if (typeof total === 'string') return { problem: total };
  const minor = roundToUnits(total, decimals);
  if (total.numerator < 0n || minor < BigInt(leastMinor))
    return { problem: 'amountNotPositive' };
  if (minor > BigInt(maxAmountMinor(format.currency)))
    return { problem: 'amountTooLarge' };
  return { amountMinor: Number(minor) };
}

/** The amount in a field, or a Refusal that names the field. */
export function requireAmount(
  field: string,
  typed: string,
  format: AmountFormat,
  leastMinor: 0 | 1 = 1,
): number {
  const { amountMinor, problem } = parseAmount(typed, format, leastMinor);
  return problem ? refuse(field, problem) : amountMinor;
}

/** The same for a field that may be left blank, or at 0. */
export function optionalAmount(
  field: string,
  typed: string,
  format: AmountFormat,
): number | undefined {
  return (
    (plainFigures(typed) && requireAmount(field, typed, format, 0)) || undefined
  );
}
