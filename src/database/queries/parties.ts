import type { PartySummary } from '../../domain/ledger/partyList';
import type { Party } from '../../domain/records';
import {
  DISPUTED,
  DUE_AMOUNTS,
  DUE_DAYS,
  ENTRY_RECORDS,
  FIGURES,
  getPartyRow,
  getPartyShards,
  type PartyRow,
  PROFILE,
} from '../derived/partyRows';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';

/** A shard that has not changed gives the same summaries again, so their rows need no redraw. */
const summariesByShard = new WeakMap<PartyRow[], PartySummary[]>();

function summariesOf(rows: readonly PartyRow[]): PartySummary[] {
  const summaries: PartySummary[] = [];
  for (const row of rows) {
    const profile = row[PROFILE];
    const figures = row[FIGURES];
    if (!profile) continue;
    summaries.push({
      id: row[0],
      type: profile[0],
      name: profile[1],
      phone: profile[2] ?? undefined,
      archived: profile[3],
      creditLimitMinor: profile[5] ?? undefined,
      balanceMinor: figures[0],
      lastEntryDate: figures[1] ?? undefined,
      activeAt: Math.max(profile[4], figures[2]),
      unpaidSince: figures[3] ?? undefined,
      disputedMinor: row[DISPUTED] ?? 0,
      dues: { days: row[DUE_DAYS], amountsMinor: row[DUE_AMOUNTS] },
    });
  }
  return summaries;
}

/** Every party that is not in the bin, in no order. */
export async function listParties(tx: Transaction): Promise<PartySummary[]> {
  const parties: PartySummary[] = [];
  for (const shard of await getPartyShards(tx)) {
    if (!shard) continue;
    const summaries = summariesByShard.get(shard) ?? summariesOf(shard);
    summariesByShard.set(shard, summaries);
    parties.push(...summaries);
  }
  return parties;
}

/** Absent while the party is in the bin. */
export async function getPartySummary(
  tx: Transaction,
  partyId: string | undefined,
): Promise<PartySummary | undefined> {
  const row = partyId && (await getPartyRow(tx, partyId));
  return row ? summariesOf([row])[0] : undefined;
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
