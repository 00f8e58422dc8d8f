import { plainAmount } from './amounts';
import type { Business } from '../records';

export const UPI_CURRENCY = 'INR';

export function upiIdOf({ currency, upiId }: Business): string | undefined {
  return currency === UPI_CURRENCY ? upiId : undefined;
}

/** What the counter's QR holds. The id's `@` stays unescaped, or payment apps refuse it. */
export function upiPayLink(
  upiId: string,
  payeeName: string,
  amountMinor: number,
): string {
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}&am=${plainAmount(amountMinor, UPI_CURRENCY)}&cu=${UPI_CURRENCY}`;
}
