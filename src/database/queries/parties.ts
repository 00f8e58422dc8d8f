import type { PartySummary } from '../../domain/ledger/partyList';
import type { Party } from '../../domain/records';
import {
  ENTRY_RECORDS,
  getPartyRow,
  getPartyShards,
  type PartyRow,
  toPartySummaries,
} from '../derived/partyRows';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';

/** A shard that has not changed gives the same summaries again, so their rows need no redraw. */
const summariesByShard = new WeakMap<PartyRow[], PartySummary[]>();

function getShardSummaries(shard: PartyRow[] | undefined): PartySummary[] {
  if (!shard) return [];
  let summaries = summariesByShard.get(shard);
  if (!summaries) {
    summaries = toPartySummaries(shard);
    summariesByShard.set(shard, summaries);
  }
  return summaries;
}

/** Every party that is not in the bin, in no order. */
export async function listParties(tx: Transaction): Promise<PartySummary[]> {
  const lists = (await getPartyShards(tx)).map(getShardSummaries);
  return ([] as PartySummary[]).concat(...lists);
}

/** Absent while the party is in the bin. */
export async function getPartySummary(
  tx: Transaction,
  partyId: string | undefined,
): Promise<PartySummary | undefined> {
  const row = partyId && (await getPartyRow(tx, partyId));
  return row ? toPartySummaries([row])[0] : undefined;
}

/** Any entry fixes it, even one in the bin. */
export async function isPartyTypeFixed(
  tx: Transaction,
  partyId: string,
): Promise<boolean> {
  return Boolean((await getPartyRow(tx, partyId))?.[ENTRY_RECORDS]);
}

export type PartyDetail = Party & PartySummary;

/** The party's record with its figures. Absent while it is in the bin. */
export async function getPartyDetail(
  tx: Transaction,
  partyId: string | undefined,
): Promise<PartyDetail | undefined> {
  const [record, summary] = await Promise.all([
    getRecord(tx, 'parties', partyId),
    getPartySummary(tx, partyId),
  ]);
  return record && summary && { ...record, ...summary };
}
