import type { Posting } from '../ledger/postings';

export interface CreditChange {
  /** Customers' sales and loans, less what was paid with them. */
  givenMinor: number;
  /** Customers' payments toward their balances. */
  collectedMinor: number;
}

/** Returns what an entry adds to its day's credit given and collected. */
export function getCreditChange({
  kind,
  reason,
  partyType,
  amountMinor,
  paidNowMinor = 0,
}: Posting): CreditChange {
  if (partyType !== 'customer' || (reason && reason !== 'loan'))
    return { givenMinor: 0, collectedMinor: 0 };
  if (kind === 'payment') return { givenMinor: 0, collectedMinor: amountMinor };
  return {
    givenMinor: Math.max(0, amountMinor - paidNowMinor),
    collectedMinor: Math.max(0, paidNowMinor - amountMinor),
  };
}
