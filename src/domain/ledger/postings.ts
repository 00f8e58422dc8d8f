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
>;

/** What an entry adds to its party's balance. */
export function partyEffectMinor({
  kind,
  amountMinor,
}: Pick<Posting, 'kind' | 'amountMinor'>): number {
  if (kind === 'credit') return amountMinor;
  return kind === 'payment' ? -amountMinor : 0;
}

/** Whether money comes into the entry's own account (1), leaves it (−1), or does not move (0). */
export function moneyDirection({
  kind,
  reason,
  partyType,
}: Pick<Posting, 'kind' | 'reason' | 'partyType'>): 1 | 0 | -1 {
  switch (kind) {
    case 'credit':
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

/** What an entry adds to some accounts taken together. A transfer between two of them adds nothing. */
export function accountsEffectMinor(
  posting: Posting,
  accountIds: ReadonlySet<string>,
): number {
  const own = accountIds.has(posting.accountId) ? moneyDirection(posting) : 0;
  const received =
    posting.toAccountId && accountIds.has(posting.toAccountId) ? 1 : 0;
  return (own + received) * posting.amountMinor;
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
