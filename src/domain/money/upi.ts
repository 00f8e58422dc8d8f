import { plainAmount } from './amounts';
import type { Account, AccountInput, Business } from '../records';

export const UPI_CURRENCY = 'INR';

/** The account that the first entry to choose it creates. Its id is fixed, so two phones create one account. */
export const OFFERED_UPI_ACCOUNT: AccountInput = {
  id: 'upi',
  name: 'UPI',
  kind: 'upi',
};

/** A rupee book is offered UPI as its second account. */
export function isUpiAccountOffered(
  accounts: readonly Account[],
  currency: string,
): boolean {
  return currency === UPI_CURRENCY && accounts.length === 1;
}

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
