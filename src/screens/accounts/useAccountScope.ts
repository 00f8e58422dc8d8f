import { useState } from 'react';
import type { AccountScope } from '../../database';
import { cashAccountIds } from '../../domain/ledger/postings';
import type { Account } from '../../domain/records';
import { useCatalog } from '../../hooks/useBook';

export interface ChosenScope {
  scope: AccountScope;
  setScope(scope: AccountScope): void;
  /** The account, when the scope is just one. */
  account?: Account;
}

/** The accounts that a screen shows. If the chosen one is deleted, it goes back to those it started with. */
export function useAccountScope(initial: AccountScope): ChosenScope {
  const [scope, setScope] = useState(initial);
  const { accounts } = useCatalog();
  if (typeof scope === 'string') return { scope, setScope };
  const account = accounts.find(({ id }) => id === scope.accountId);
  return { scope: account ? scope : initial, setScope, account };
}

/** Whether `scope` covers more than one account, so that rows must name theirs. */
export function useHasSeveralAccounts(scope: AccountScope): boolean {
  const { accounts } = useCatalog();
  if (scope === 'cash') return cashAccountIds(accounts).size > 1;
  return scope === 'all' && accounts.length > 1;
}
