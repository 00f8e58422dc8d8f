import type { Day } from '../../domain/calendar/days';
import { getSignedMinor } from '../../domain/cash/balanceEntries';
import { sumOf } from '../../domain/money/amounts';
import type { Entry } from '../../domain/records';
import { postingOf } from '../derived/postingRows';
import { getTotals } from '../derived/totals';
import type { Transaction } from '../transaction';
import { entryLines } from './entries';

/** The entries that are accounts' opening balances, oldest first. */
export async function listAccountOpenings(tx: Transaction): Promise<Entry[]> {
  const { openingRows } = await getTotals(tx);
  const ids = openingRows.map(row => postingOf(row).id);
  return (await entryLines(tx, ids))
    .map(({ entry }) => entry)
    .sort((a, b) => a.createdAt - b.createdAt);
}

export interface AccountOpening {
  /** A format 1 book, or two merged books, can have several. */
  entries: Entry[];
  /** Negative for an overdraft or a card, and 0 for none. */
  amountMinor: number;
  /** With no entry yet, the day of the account's first movement, or today. */
  date: Day;
}

export async function getAccountOpening(
  tx: Transaction,
  accountId: string,
): Promise<AccountOpening> {
  const entries = (await listAccountOpenings(tx)).filter(
    entry => entry.accountId === accountId,
  );
  const { today } = tx;
  const firstDay = (await getTotals(tx)).firstDays[accountId] ?? today;
  return {
    entries,
    amountMinor: sumOf(entries, getSignedMinor),
    date: entries[0]?.date ?? (firstDay < today ? firstDay : today),
  };
}
