import type { Entry } from '../../domain/records';
import { cashbookOf } from '../derived/cashbook';
import { ledgerOf } from '../derived/ledgerList';
import { CELL } from '../derived/ledgerRows';
import { postingOf } from '../derived/postingRows';
import { getTotals } from '../derived/totals';
import { getManyStored } from '../stored';
import type { Transaction } from '../transaction';
import { active, getCatalog } from './catalog';

const RECENT_ENTRY_COUNT = 16;

/** Returns the latest entries of the party's ledger or, with no `partyId`, of the cashbook. Newest first. */
export async function listRecentEntries(
  tx: Transaction,
  partyId: string | undefined,
): Promise<Entry[]> {
  const range = { descending: true, limit: RECENT_ENTRY_COUNT };
  const ids = partyId
    ? (await ledgerOf(tx, partyId).range(range)).map(row => row[CELL.id])
    : (await cashbookOf(tx).range(range)).map(row => postingOf(row).id);
  const stored = await getManyStored(tx, 'entries', ids);
  return stored.flatMap(each => each?.record ?? []);
}

/** Returns the ids of the active categories, the one with the most entries first. */
export async function listCategoryIdsByUse(tx: Transaction): Promise<string[]> {
  const [{ categories }, { uses }] = await Promise.all([
    getCatalog(tx),
    getTotals(tx),
  ]);
  const getUseCount = (id: string): number => uses.categories[id] ?? 0;
  return active(categories)
    .map(({ id }) => id)
    .sort((a, b) => getUseCount(b) - getUseCount(a));
}
