import type { AgedStanding } from '../../domain/ledger/ageing';
import { NO_DUES } from '../../domain/ledger/bills';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { PartyType } from '../../domain/records';
import { getUndatedDuesByParty } from '../derived/undatedDues';
import type { Transaction } from '../transaction';
import { listParties } from './parties';

export type AgedParty = Pick<PartySummary, 'id' | 'name'> & AgedStanding;

/** Returns the parties of `type` that have open bills, with what ageing needs. */
export async function listAgedParties(
  tx: Transaction,
  type: PartyType,
): Promise<AgedParty[]> {
  const [parties, duesByParty] = await Promise.all([
    listParties(tx),
    getUndatedDuesByParty(tx),
  ]);
  const agedParties: AgedParty[] = [];
  for (const party of parties)
    if (party.type === type && party.balanceMinor > 0)
      agedParties.push({
        id: party.id,
        name: party.name,
        balanceMinor: party.balanceMinor,
        disputedMinor: party.disputedMinor,
        dues: party.dues,
        undatedDues: duesByParty.get(party.id) ?? NO_DUES,
      });
  return agedParties;
}
