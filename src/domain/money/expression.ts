import type { ProblemCode } from '../records/refusal';
import {
  add,
  createFraction,
  divide,
  type Fraction,
  getPowerOfTen,
  multiply,
  subtract,
} from './fraction';
import type { DecimalSign } from './separators';

interface NumberSyntax {
  decimalSign: DecimalSign;
  /** The most decimals that a term with no × or ÷ may have. */
  decimals: number;
}

/** The exact number `digits` ÷ 10^`scale`. */
interface Decimal {
  digits: bigint;
  scale: number;
}

const PERCENT_SCALE = 2;

/** Returns the index of the decimal sign in `figure`, or its length if it has none. */
function findDecimalIndex(figure: string, decimalSign: DecimalSign): number {
  const last = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const sign = figure[last];
  if (!sign || figure.indexOf(sign) !== last) return figure.length;
  const isAmbiguous = /^[1-9]\d*[.,]\d{3}$/.test(figure);
  return isAmbiguous && sign !== decimalSign ? figure.length : last;
}

function parseDecimal(
  figure: string,
  decimalSign: DecimalSign,
): Decimal | ProblemCode {
  if (figure === '') return 'amountUnfinished';
  if (!/^[\d., ]+$/.test(figure) || !/\d/.test(figure))
    return 'amountNotNumber';
  const decimalIndex = findDecimalIndex(figure, decimalSign);
  const whole = figure.slice(0, decimalIndex);
  const fraction = figure.slice(decimalIndex + 1);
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

/** Trailing zeros are harmless (`500.00` yen), except in `1.250`, which may have meant 1,250. */
function fitsDecimals({ digits, scale }: Decimal, decimals: number): boolean {
  return (
    scale <= decimals ||
    (scale !== 3 && digits % getPowerOfTen(scale - decimals) === 0n)
  );
}

/** Evaluates factors joined by `*` and `/`. A factor that ends in `%` counts as hundredths. */
function evaluateTerm(
  term: string,
  { decimalSign, decimals }: NumberSyntax,
): Fraction | ProblemCode {
  let product = createFraction(1n);
  for (const factor of `*${term}`.split(/(?=[*/])/)) {
    const figure = factor.slice(1).replace(/%$/, '');
    const decimal = parseDecimal(figure, decimalSign);
    if (typeof decimal === 'string') return decimal;
    if (figure === term && !fitsDecimals(decimal, decimals))
      return decimals === 0 ? 'amountWholeOnly' : 'amountDecimals';

    const scale = decimal.scale + (factor.endsWith('%') ? PERCENT_SCALE : 0);
    const value = createFraction(decimal.digits, getPowerOfTen(scale));
    const isDivisor = factor.startsWith('/');
    if (isDivisor && decimal.digits === 0n) return 'amountDivideByZero';
    product = isDivisor ? divide(product, value) : multiply(product, value);
  }
  return product;
}

/** True for `10%` and `10%/2`, which need a base. False for `500*10%` and `10%*500`, which have one. */
function isBarePercentage(term: string): boolean {
  return /^[^*/]*%[^*]*$/.test(term);
}

/**
 * Evaluates figures joined by the ASCII operators `+ - * / %`, with no space around an operator.
 * A bare percentage after `+` or `-` is a percentage of everything before it.
 */
export function evaluateExpression(
  expression: string,
  syntax: NumberSyntax,
): Fraction | ProblemCode {
  let total = createFraction(0n);
  const signedTerms = `+${expression}`.split(/(?=[+-])/);
  for (const [index, signedTerm] of signedTerms.entries()) {
    const term = signedTerm.slice(1);
    let value = evaluateTerm(term, syntax);
    if (typeof value === 'string') return value;
    if (isBarePercentage(term)) {
      if (index === 0) return 'amountPercentAlone';
      value = multiply(total, value);
    }
    total = signedTerm.startsWith('-')
      ? subtract(total, value)
      : add(total, value);
  }
  return total;
}
