import { currencyOf } from './currencies';
import { maxAmountMinor, plainAmount } from './amounts';
import { type ProblemCode, refuse } from '../records/refusal';
import { plainFigures } from '../../utils/text';

export type DecimalSign = '.' | ',';

export interface AmountFormat {
  currency: string;
  /** The phone's own, from `decimalSignOf`. It settles `1,250` and `1.250`. */
  decimalSign: DecimalSign;
}

export type ParsedAmount =
  | { amountMinor: number; problem?: undefined }
  | { amountMinor?: undefined; problem: ProblemCode };

/** The exact number `digits` ÷ 10^`scale`. */
interface Decimal {
  digits: bigint;
  scale: number;
}

export const MAX_AMOUNT_TEXT = 200;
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

const tenTo = (power: number): bigint => BigInt('1' + '0'.repeat(power));

export function decimalSignOf(locale: string): DecimalSign {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** The text that a field starts with, which `parseAmount` reads back as the same amount. */
export function amountText(
  amountMinor: number,
  { currency, decimalSign }: AmountFormat,
): string {
  return plainAmount(amountMinor, currency)
    .replace(/\.0+$/, '')
    .replace('.', decimalSign);
}

function withoutUnits(text: string, currency: string): string {
  const { name, symbol } = currencyOf(currency);
  const units = [
    currency,
    ...(name.includes('Rupee') ? RUPEE_WORDS : []),
    symbol,
  ]
    .map(unit => unit.toLowerCase())
    .sort((a, b) => b.length - a.length);
  const figure = text.trim();
  const before = units.find(unit => figure.startsWith(unit)) ?? '';
  const after = units.find(unit => figure.endsWith(unit)) ?? '';
  return figure.slice(before.length, figure.length - after.length).trim();
}

/** Where the decimal sign of a figure stands, or its length if it has none. */
function decimalPoint(figure: string, decimalSign: DecimalSign): number {
  const last = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const sign = figure[last];
  if (!sign || figure.indexOf(sign) !== last) return figure.length;
  const eitherWay = /^[1-9]\d*[.,]\d{3}$/.test(figure);
  return eitherWay && sign !== decimalSign ? figure.length : last;
}

function readFigure(
  text: string,
  { currency, decimalSign }: AmountFormat,
): Decimal | ProblemCode {
  if (text.trim() === '') return 'amountUnfinished';
  const figure = withoutUnits(text, currency)
    .replace(/٫/g, decimalSign)
    .replace(/[٬'’]/g, ' ');
  if (!/^[\d., ]+$/.test(figure) || !/\d/.test(figure))
    return 'amountNotNumber';
  const point = decimalPoint(figure, decimalSign);
  const whole = figure.slice(0, point);
  const fraction = figure.slice(point + 1);
  if (
    /\D/.test(fraction) ||
    !/^(\d*|[1-9]\d{0,2}([., ])(\d{2,3}\2)*\d{3})$/.test(whole)
  )
    return 'amountGrouping';
  return {
    digits: BigInt(whole.replace(/\D/g, '') + fraction),
    scale: fraction.length,
  };
}

/** Spare zeros are harmless (`500.00` yen), except in `1.250`, which may have meant 1,250. */
function fitsDecimals({ digits, scale }: Decimal, decimals: number): boolean {
  return (
    scale <= decimals ||
    (scale !== 3 && digits % tenTo(scale - decimals) === 0n)
  );
}

function readProduct(
  text: string,
  format: AmountFormat,
): Decimal | ProblemCode {
  // An x that touches no other letter is the sign; in a currency's code it is not.
  const factors = text.replace(/([^a-z])x(?![a-z])/g, '$1*').split(/[*×]/);
  const product = { digits: 1n, scale: 0 };
  for (const factor of factors) {
    const figure = readFigure(factor, format);
    if (typeof figure === 'string') return figure;
    product.digits *= figure.digits;
    product.scale += figure.scale;
  }
  const { decimals } = currencyOf(format.currency);
  if (factors.length > 1 || fitsDecimals(product, decimals)) return product;
  return decimals === 0 ? 'amountWholeOnly' : 'amountDecimals';
}

/**
 * Reads an amount, or a sum with +, − and ×, as typed or pasted. It rounds half up, once, at the end.
 * `leastMinor` is 0 for the few fields where nothing is an answer, such as an empty drawer.
 */
export function parseAmount(
  typed: string,
  format: AmountFormat,
  leastMinor: 0 | 1 = 1,
): ParsedAmount {
  if (typed.length > MAX_AMOUNT_TEXT) return { problem: 'amountTooLong' };
  const text = plainFigures(typed)
    .toLowerCase()
    .replace(/\/ ?[-=](?! ?[\d.,])|=$|^\+/g, '')
    .trim();
  if (text === '') return { problem: 'amountEmpty' };
  if (withoutUnits(text, format.currency).startsWith('-'))
    return { problem: 'amountNotPositive' };

  const sum = { digits: 0n, scale: 0 };
  for (const term of text.split(/(?=[+-])/)) {
    const product = readProduct(term.replace(/^[+-]/, ''), format);
    if (typeof product === 'string') return { problem: product };
    const scale = Math.max(sum.scale, product.scale);
    const digits = product.digits * tenTo(scale - product.scale);
    sum.digits =
      sum.digits * tenTo(scale - sum.scale) +
      (term.startsWith('-') ? -digits : digits);
    sum.scale = scale;
  }

  const unit = tenTo(sum.scale);
  const minor =
    (2n * sum.digits * tenTo(currencyOf(format.currency).decimals) + unit) /
    (2n * unit);
  if (sum.digits < 0n || minor < BigInt(leastMinor))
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
