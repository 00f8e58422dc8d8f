import { addToSum } from '../../domain/cash/cashflow';
import type { Entry } from '../../domain/records';
import { editPartyRow, ENTRY_RECORDS } from './partyRows';
import { editTotals } from './totals';
import type { Index } from './types';

type Uses = Pick<
  Entry,
  'partyId' | 'accountId' | 'toAccountId' | 'categoryId' | 'createdAt'
>;

/** Counts the entries that refer to each party, account and category. Deleted entries count, since they can be restored. */
export const entryUses: Index<'entries', Uses> = {
  toRow: ({
    record: { partyId, accountId, toAccountId, categoryId, createdAt },
  }) => ({
    partyId,
    accountId,
    toAccountId,
    categoryId,
    createdAt,
  }),
  async update(tx, removed, added) {
    const totals = await editTotals(tx);
    const changesByParty = new Map<string, number>();
    const countUses = (
      { partyId, accountId, toAccountId, categoryId, createdAt }: Uses,
      sign: 1 | -1,
    ): void => {
      totals.lastCreatedAt = Math.max(totals.lastCreatedAt, createdAt);
      addToSum(totals.uses.accounts, accountId, sign);
      if (toAccountId) addToSum(totals.uses.accounts, toAccountId, sign);
      if (categoryId) addToSum(totals.uses.categories, categoryId, sign);
      if (partyId)
        changesByParty.set(partyId, (changesByParty.get(partyId) ?? 0) + sign);
    };
    for (const uses of removed) countUses(uses, -1);
    for (const uses of added) countUses(uses, 1);
    await Promise.all(
      [...changesByParty].map(async ([partyId, change]) => {
        const row = await editPartyRow(tx, partyId);
        row[ENTRY_RECORDS] += change;
      }),
    );
  },
};
