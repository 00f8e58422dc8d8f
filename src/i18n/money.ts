import { type DisplayFormat, formatAmount } from '../domain/money/amounts';
import {
  DEFAULT_SEPARATORS,
  type DecimalSign,
  type Separators,
} from '../domain/money/separators';

let phoneSeparators = DEFAULT_SEPARATORS;

/** Sets the separators of every displayed amount. Like the language, they are set before the first screen renders. */
export function setSeparators(separators: Separators): void {
  phoneSeparators = separators;
}

export function getDecimalSign(): DecimalSign {
  return phoneSeparators.decimalSign;
}

/** Formats an amount with the phone's separators: `₹1,25,000.50`, `€1.250,50`. */
export function formatMoney(
  amountMinor: number,
  currency: string,
  options?: Pick<DisplayFormat, 'keepZeroDecimals'>,
): string {
  return formatAmount(amountMinor, {
    ...phoneSeparators,
    currency,
    ...options,
  });
}

/** Formats a movement with its direction: `+ ₹800`, `− ₹780`. */
export function formatSignedMoney(
  amountMinor: number,
  currency: string,
): string {
  const sign = amountMinor > 0 ? '+ ' : amountMinor < 0 ? '− ' : '';
  return sign + formatMoney(Math.abs(amountMinor), currency);
}
