import { repairCatalog } from './catalogRepairs';
import { adoptFormat1Checks } from './consistencyChecks';
import { repairCurrency } from './currencyConflict';
import { reconcileCounts } from './drawerCounts';
import { repairParties } from './partyRepairs';
import type { Run } from './run';

/** Repairs what two phones' edits, each valid by itself, have made inconsistent. Throws a CurrencyConflictError if only the owner can. */
export async function repair(run: Run): Promise<void> {
  await run.book.write(adoptFormat1Checks);
  await run.book.write(tx => repairCurrency(tx, run));
  await repairParties(run);
  await repairCatalog(run);
  await reconcileCounts(run);
}
