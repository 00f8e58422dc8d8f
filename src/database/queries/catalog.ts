import type { Account, Category, Records } from '../../domain/records';
import { getRecordList } from '../derived/recordList';
import { getTotals } from '../derived/totals';
import type { Transaction } from '../transaction';

/** The accounts and categories, archived ones too, oldest first. */
export interface Catalog {
  accounts: Account[];
  categories: Category[];
}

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
): Promise<Records[List][]> {
  const kept: Records[List][] = [];
  for (const item of await getRecordList(tx, list)) {
    if (!item.deleted) kept.push(item);
    else if (await isInUse(tx, list, item.id))
      kept.push({ ...item, archived: true });
  }
  return kept;
}

export async function getCatalog(tx: Transaction): Promise<Catalog> {
  const [accounts, categories] = await Promise.all([
    standing(tx, 'accounts'),
    standing(tx, 'categories'),
  ]);
  return { accounts, categories };
}
