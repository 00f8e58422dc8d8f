import { currencyOf } from './currencies';
import type { Separators } from './separators';

const COUNTED_IN_LAKHS = ['INR', 'NPR', 'PKR', 'BDT'];

/** 99,999,999.99 major units, or the nearest below it that the currency can hold. */
export function maxAmountMinor(currency: string): number {
  return Number('99999999' + '990'.slice(0, currencyOf(currency).decimals));
}

function digitsOf(
  amountMinor: number,
  currency: string,
): { whole: string; fraction: string } {
  const { decimals } = currencyOf(currency);
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return { whole: digits.slice(0, point), fraction: digits.slice(point) };
}

/** For files: `-200.00`, with all the currency's decimals and no grouping or symbol. */
export function plainAmount(amountMinor: number, currency: string): string {
  const { whole, fraction } = digitsOf(amountMinor, currency);
  return `${amountMinor < 0 ? '-' : ''}${whole}${fraction && '.'}${fraction}`;
}

export interface DisplayFormat extends Separators {
  currency: string;
  /** Writes `₹500.00` for `₹500`, so that the figures of a column line up. */
  keepZeroDecimals?: boolean;
}

/** For people: `₹1,25,000.50`, `€1.250,50`, `−₹200`. */
export function formatAmount(
  amountMinor: number,
  { currency, decimalSign, groupSign, keepZeroDecimals }: DisplayFormat,
): string {
  const { symbol } = currencyOf(currency);
  const { whole, fraction } = digitsOf(amountMinor, currency);
  const groups = COUNTED_IN_LAKHS.includes(currency)
    ? /\B(?=(\d\d)*\d{3}$)/g
    : /\B(?=(\d{3})+$)/g;
  // A right-to-left symbol would reorder the figures around it, so its code stands in.
  const unit = /[\u0600-\u06ff\ufdfc]/.test(symbol) ? currency : symbol;
  const hasDecimals = keepZeroDecimals ? fraction !== '' : Number(fraction) > 0;
  return [
    amountMinor < 0 ? '−' : '',
    /[a-z]$/i.test(unit) ? `${unit}\u00a0` : unit,
    whole.replace(groups, groupSign),
    hasDecimals ? decimalSign + fraction : '',
  ].join('');
}

export function sumOf<Item>(
  items: Iterable<Item>,
  amountOf: (item: Item) => number,
): number {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return total;
}
