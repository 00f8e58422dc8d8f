import { sumOf } from '../../domain/money/amounts';
import { outstanding } from '../../domain/ledger/postings';
import type { Transaction } from '../transaction';
import { entriesByMonth } from './business';
import { accountsBalanceMinor } from './cashFigures';
import { listParties } from './parties';

/** A whole book in a few figures. */
export interface Overview {
  parties: number;
  entries: number;
  toReceiveMinor: number;
  toPayMinor: number;
  cashInHandMinor: number;
}

export async function getOverview(tx: Transaction): Promise<Overview> {
  const parties = await listParties(tx);
  return {
    parties: parties.length,
    entries: sumOf(await entriesByMonth(tx), month => month.entries),
    toReceiveMinor: outstanding(parties, 'customer').owedMinor,
    toPayMinor: outstanding(parties, 'supplier').owedMinor,
    cashInHandMinor: await accountsBalanceMinor(tx, 'cash'),
  };
}
