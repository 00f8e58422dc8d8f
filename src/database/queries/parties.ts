import { NO_DUES } from '../../domain/ledger/bills';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { Party } from '../../domain/records';
import {
  ARCHIVED,
  BALANCE,
  CREATED_AT,
  CREDIT_LIMIT,
  DISPUTED,
  DUES,
  ENTRY_RECORDS,
  getPartyRow,
  getPartyShards,
  ID,
  LAST_ENTRY_AT,
  LAST_ENTRY_DATE,
  NAME,
  type PartyRow,
  PHONE,
  TYPE,
  UNPAID_SINCE,
} from '../derived/partyRows';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';

/** A shard that has not changed gives the same summaries again, so their rows need no redraw. */
const summariesByShard = new WeakMap<PartyRow[], PartySummary[]>();

function summariesOf(rows: readonly PartyRow[]): PartySummary[] {
  const summaries: PartySummary[] = [];
  for (const row of rows) {
    const type = row[TYPE];
    if (!type) continue;
    summaries.push({
      id: row[ID],
      type,
      name: row[NAME],
      phone: row[PHONE] ?? undefined,
      archived: row[ARCHIVED],
      creditLimitMinor: row[CREDIT_LIMIT] ?? undefined,
      balanceMinor: row[BALANCE],
      lastEntryDate: row[LAST_ENTRY_DATE] ?? undefined,
      activeAt: Math.max(row[CREATED_AT], row[LAST_ENTRY_AT]),
      unpaidSince: row[UNPAID_SINCE] ?? undefined,
      disputedMinor: row[DISPUTED],
      dues: row[DUES] ?? NO_DUES,
    });
  }
  return summaries;
}

function getShardSummaries(shard: PartyRow[] | undefined): PartySummary[] {
  if (!shard) return [];
  let summaries = summariesByShard.get(shard);
  if (!summaries) {
    summaries = summariesOf(shard);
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
