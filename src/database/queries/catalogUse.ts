import { ALL_TIME } from '../../domain/calendar/days';
import { expenseFlow, flowsIn, type Tally } from '../../domain/cash/cashflow';
import type { Transaction } from '../transaction';
import { findDay } from './cashFigures';
import { type Catalog, isInUse } from './catalog';

export type CatalogUse = 'none' | 'entries' | 'deletedEntries';

/** Returns what keeps an account or a category from being deleted. */
export async function getCatalogUse(
  tx: Transaction,
  list: keyof Catalog,
  id: string,
): Promise<CatalogUse> {
  if (!(await isInUse(tx, list, id))) return 'none';
  const hasEntry = (tally: Tally): boolean =>
    list === 'accounts'
      ? flowsIn(tally, [id]).length > 0
      : flowsIn(tally, Object.keys(tally)).includes(expenseFlow(id));
  const day = await findDay(tx, { period: ALL_TIME }, hasEntry);
  return day ? 'entries' : 'deletedEntries';
}
