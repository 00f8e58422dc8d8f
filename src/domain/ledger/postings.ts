import type { Account, Entry, PartyType } from '../records';

/** The part of an entry that figures are made from. */
export type Posting = Pick<
  Entry,
  | 'id'
  | 'date'
  | 'createdAt'
  | 'kind'
  | 'reason'
  | 'amountMinor'
  | 'accountId'
  | 'toAccountId'
  | 'categoryId'
  | 'partyId'
  | 'partyType'
  | 'dueDate'
  | 'paidNowMinor'
  | 'discountMinor'
  | 'byHelper'
>;

type PartyAmounts = Pick<
  Posting,
  'kind' | 'amountMinor' | 'paidNowMinor' | 'discountMinor'
>;

/** What an entry adds to its party's balance, its second half included. */
export function partyEffectMinor({
  kind,
  amountMinor,
  paidNowMinor = 0,
  discountMinor = 0,
}: PartyAmounts): number {
  if (kind === 'credit') return amountMinor - paidNowMinor;
  return kind === 'payment' ? -(amountMinor + discountMinor) : 0;
}

/** The parts of a change in a party's balance: openingAdded + credit − paid − adjusted. */
export interface LedgerAmounts {
  /** Opening balances. Negative for an advance. */
  openingAddedMinor: number;
  /** Sales or purchases, loans and refunds. */
  creditMinor: number;
  /** Money: payments, and Paid now. */
  paidMinor: number;
  /** Returns, discounts and write-offs. */
  adjustedMinor: number;
}

/** Splits a credit or a payment into the figures that it counts toward. */
export function getLedgerAmounts(
  posting: PartyAmounts & Pick<Posting, 'reason'>,
): LedgerAmounts {
  const {
    kind,
    reason,
    amountMinor,
    paidNowMinor = 0,
    discountMinor = 0,
  } = posting;
  const zero = {
    openingAddedMinor: 0,
    creditMinor: 0,
    paidMinor: 0,
    adjustedMinor: 0,
  };
  if (reason === 'opening')
    return { ...zero, openingAddedMinor: partyEffectMinor(posting) };
  if (kind === 'credit')
    return { ...zero, creditMinor: amountMinor, paidMinor: paidNowMinor };
  if (reason) return { ...zero, adjustedMinor: amountMinor };
  return { ...zero, paidMinor: amountMinor, adjustedMinor: discountMinor };
}

/** Returns how much money an entry moves, if `moneyDirection` says that it moves any. */
export function getMovedMinor({
  amountMinor,
  paidNowMinor,
}: Pick<Posting, 'amountMinor' | 'paidNowMinor'>): number {
  return paidNowMinor ?? amountMinor;
}

/** Whether money comes into the entry's own account (1), leaves it (−1), or does not move (0). */
export function moneyDirection({
  kind,
  reason,
  partyType,
  paidNowMinor,
}: Pick<Posting, 'kind' | 'reason' | 'partyType' | 'paidNowMinor'>):
  1 | 0 | -1 {
  switch (kind) {
    case 'credit':
      if (paidNowMinor && !reason) return partyType === 'customer' ? 1 : -1;
      if (reason !== 'loan' && reason !== 'refund') return 0;
      return partyType === 'customer' ? -1 : 1;
    case 'payment':
      if (reason) return 0;
      return partyType === 'customer' ? 1 : -1;
    case 'cash_in':
      return 1;
    default:
      return -1;
  }
}

/** Returns what an entry adds to its own account. */
export function getAccountEffectMinor(
  posting: Pick<
    Posting,
    'kind' | 'reason' | 'partyType' | 'amountMinor' | 'paidNowMinor'
  >,
): number {
  return moneyDirection(posting) * getMovedMinor(posting);
}

/** What an entry adds to some accounts taken together. A transfer between two of them adds nothing. */
export function accountsEffectMinor(
  posting: Posting,
  accountIds: ReadonlySet<string>,
): number {
  const own = accountIds.has(posting.accountId) ? moneyDirection(posting) : 0;
  const received =
    posting.toAccountId && accountIds.has(posting.toAccountId) ? 1 : 0;
  return (own + received) * getMovedMinor(posting);
}

/** The accounts whose sum is cash in hand. */
export function cashAccountIds(
  accounts: readonly Pick<Account, 'id' | 'kind'>[],
): Set<string> {
  return new Set(
    accounts.filter(({ kind }) => kind === 'cash').map(({ id }) => id),
  );
}

export interface Outstanding {
  /** To receive from customers, or to pay to suppliers: positive balances only. */
  owedMinor: number;
  /** The negative balances, as a positive figure. */
  advancesMinor: number;
}

export function outstanding(
  parties: readonly { type: PartyType; balanceMinor: number }[],
  type: PartyType,
): Outstanding {
  const totals = { owedMinor: 0, advancesMinor: 0 };
  for (const party of parties) {
    if (party.type !== type) continue;
    if (party.balanceMinor > 0) totals.owedMinor += party.balanceMinor;
    else totals.advancesMinor -= party.balanceMinor;
  }
  return totals;
}

export function netOwedMinor({
  owedMinor,
  advancesMinor,
}: Outstanding): number {
  return owedMinor - advancesMinor;
}
