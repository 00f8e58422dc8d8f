import type { StoredCatalog } from '../derived/derive';
import { getTotals } from '../derived/totals';
import type { Transaction } from '../transaction';

/** The accounts and categories, archived ones too, oldest first. */
export type Catalog = StoredCatalog;

export function active<Item extends { archived: boolean }>(
  items: readonly Item[],
): Item[] {
  return items.filter(({ archived }) => !archived);
}

export async function isInUse(
  tx: Transaction,
  list: keyof Catalog,
  id: string,
): Promise<boolean> {
  return Boolean((await getTotals(tx)).uses[list][id]);
}

/** One that was deleted here while another phone put it to use still holds money, so it shows as archived. */
async function standing<List extends keyof Catalog>(
  tx: Transaction,
  list: List,
): Promise<Catalog[List][number][]> {
  const kept: Catalog[List][number][] = [];
  for (const item of (await tx.get<StoredCatalog>(tx.keys.catalog()))?.[list] ??
    []) {
    if (!item.deleted) kept.push(item);
    else if (await isInUse(tx, list, item.id))
      kept.push({ ...item, archived: true });
  }
  return kept;
}

export async function getCatalog(tx: Transaction): Promise<Catalog> {
  return {
    accounts: await standing(tx, 'accounts'),
    categories: await standing(tx, 'categories'),
  };
}
