import type { Day } from '../calendar/days';
import type { Posting } from '../ledger/postings';

// A balance entry is an account's opening balance or a count's difference. The book derives it from a balance that the owner states.

/** One cash account on one day. */
export interface Drawer {
  accountId: string;
  date: Day;
}

/** Keeps a derived id within the 64 characters of any id. */
const MAX_ACCOUNT_ID_LENGTH = 40;

/** The id of a drawer's count and of its difference entry, which is the same on every phone. */
export function getCountId({ accountId, date }: Drawer): string {
  return `count-${date}-${accountId.slice(-MAX_ACCOUNT_ID_LENGTH)}`;
}

export function getAccountOpeningId(accountId: string): string {
  return `opening-${accountId.slice(-MAX_ACCOUNT_ID_LENGTH)}`;
}

/** False for an opening balance of format 1, whose id is random. */
export function hasDerivedOpeningId({ id }: Pick<Posting, 'id'>): boolean {
  return id.startsWith(getAccountOpeningId(''));
}

export function isAccountOpening({
  reason,
  partyId,
}: Pick<Posting, 'reason' | 'partyId'>): boolean {
  return reason === 'opening' && !partyId;
}

/** Returns what a balance entry adds to its account. */
export function getSignedMinor({
  kind,
  amountMinor,
}: Pick<Posting, 'kind' | 'amountMinor'>): number {
  return kind === 'cash_in' ? amountMinor : -amountMinor;
}

/** Whether a movement of `effectMinor`, had it been in the book, would have made the count's difference smaller. */
export function explainsDifference(
  effectMinor: number,
  differenceMinor: number,
): boolean {
  return Math.abs(differenceMinor - effectMinor) < Math.abs(differenceMinor);
}
