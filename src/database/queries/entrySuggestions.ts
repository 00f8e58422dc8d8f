import { getAllocatedMinor } from '../../domain/ledger/billChoices';
import type { Entry } from '../../domain/records';
import { cashbookOf } from '../derived/cashbook';
import { readLivePostings } from '../derived/deletedParties';
import { ledgerOf } from '../derived/ledgerList';
import { CELL } from '../derived/ledgerRows';
import { getTotals } from '../derived/totals';
import { getManyStored, getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { active, getCatalog } from './catalog';
import { getLeftMinor } from './entryCover';

const RECENT_ENTRY_COUNT = 16;

/** Returns the latest entries of the party's ledger or, with no `partyId`, of the cashbook. Newest first. */
export async function listRecentEntries(
  tx: Transaction,
  partyId: string | undefined,
): Promise<Entry[]> {
  const range = { descending: true, limit: RECENT_ENTRY_COUNT };
  const ids = partyId
    ? (await ledgerOf(tx, partyId).range(range)).map(row => row[CELL.id])
    : (await readLivePostings(tx, cashbookOf(tx), range)).map(({ id }) => id);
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

/**
 * Returns the most that each chosen bill may get when a payment is edited. If all of the payment is
 * allocated, an increase goes to its last bill instead of the oldest.
 */
export async function getAllocationLimits(
  tx: Transaction,
  { allocations, amountMinor, discountMinor = 0 }: Entry,
): Promise<Entry['allocations']> {
  const last = allocations?.at(-1);
  if (!last || getAllocatedMinor(allocations) < amountMinor + discountMinor)
    return allocations;
  const bill = await getRecord(tx, 'entries', last.billId);
  const leftMinor = bill ? await getLeftMinor(tx, bill) : 0;
  return allocations?.map(each =>
    each === last
      ? { ...last, amountMinor: last.amountMinor + leftMinor }
      : each,
  );
}
