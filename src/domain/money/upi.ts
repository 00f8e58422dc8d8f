import { plainAmount } from './amounts';
import type { Business } from '../records';

export const UPI_CURRENCY = 'INR';

export function upiIdOf({ currency, upiId }: Business): string | undefined {
  return currency === UPI_CURRENCY ? upiId : undefined;
}

/** What a QR holds. With no `amountMinor`, the payer types the amount. The id's `@` stays unescaped, or payment apps refuse it. */
export function upiPayLink(
  upiId: string,
  payeeName: string,
  amountMinor?: number,
): string {
  const amount = amountMinor
    ? `&am=${plainAmount(amountMinor, UPI_CURRENCY)}`
    : '';
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}${amount}&cu=${UPI_CURRENCY}`;
}
