import { type Dues, NO_DUES } from '../../domain/ledger/bills';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { Day } from '../../domain/calendar/days';
import type { Party, PartyType } from '../../domain/records';
import { getShardNumber } from '../keys';
import type { Transaction } from '../transaction';
import type { Index } from './types';

const SHARD_COUNT = 256;

/** `type` is null while the party is in the bin, or when sync has brought its entries first. */
type Profile = [
  type: PartyType | null,
  name: string,
  phone: string | null,
  archived: boolean,
  createdAt: number,
  creditLimitMinor: number | null,
];

/** A party as Home lists it. Home parses every row, and one flat array is the quickest to parse. */
export type PartyRow = [
  id: string,
  ...profile: Profile,
  balanceMinor: number,
  lastEntryDate: Day | null,
  lastEntryAt: number,
  unpaidSince: Day | null,
  /** Null if nothing is open by a due date. */
  dues: Dues | null,
  disputedMinor: number,
  entryRecords: number,
];

export const [
  ID,
  TYPE,
  NAME,
  PHONE,
  ARCHIVED,
  CREATED_AT,
  CREDIT_LIMIT,
  BALANCE,
  LAST_ENTRY_DATE,
  LAST_ENTRY_AT,
  UNPAID_SINCE,
  DUES,
  DISPUTED,
  ENTRY_RECORDS,
] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13] as const;

const NO_PROFILE: Profile = [null, '', null, false, 0, null];

function getShardKey(tx: Transaction, partyId: string): string {
  return tx.keys.derived(`parties/${getShardNumber(partyId, SHARD_COUNT)}`);
}

function toProfile(party: Party): Profile {
  return party.deleted
    ? NO_PROFILE
    : [
        party.type,
        party.name,
        party.phone ?? null,
        party.archived,
        party.createdAt,
        party.creditLimitMinor ?? null,
      ];
}

/** Leaves out the parties in the bin. It is beside the column constants, since Metro turns each use of an import into a call. */
export function toPartySummaries(rows: readonly PartyRow[]): PartySummary[] {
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

export async function getPartyRow(
  tx: Transaction,
  partyId: string,
): Promise<PartyRow | undefined> {
  const shard = await tx.get<PartyRow[]>(getShardKey(tx, partyId));
  return shard?.find(row => row[ID] === partyId);
}

export function getPartyShards(
  tx: Transaction,
): Promise<(PartyRow[] | undefined)[]> {
  return tx.getMany(tx.keys.shards('parties', SHARD_COUNT));
}

export async function editPartyRow(
  tx: Transaction,
  partyId: string,
): Promise<PartyRow> {
  const shard = await tx.edit<PartyRow[]>(getShardKey(tx, partyId), []);
  const known = shard.find(row => row[ID] === partyId);
  if (known) return known;
  const row: PartyRow = [partyId, ...NO_PROFILE, 0, null, 0, null, null, 0, 0];
  shard.push(row);
  return row;
}

/** Returns the fields of a party that its Home row holds, or undefined if it has no row. A deleted party's row has none. */
export async function getProfileFields(
  tx: Transaction,
  partyId: string,
): Promise<Partial<Party> | undefined> {
  const row = await getPartyRow(tx, partyId);
  if (!row) return undefined;
  const type = row[TYPE];
  if (!type) return { deleted: true, deletedAt: tx.nowMs };
  return {
    type,
    name: row[NAME],
    phone: row[PHONE] ?? undefined,
    archived: row[ARCHIVED],
    createdAt: row[CREATED_AT],
    creditLimitMinor: row[CREDIT_LIMIT] ?? undefined,
  };
}

export const partyProfiles: Index<'parties', { id: string; profile: Profile }> =
  {
    toRow: ({ record }) => ({ id: record.id, profile: toProfile(record) }),
    update: (tx, _removed, added) =>
      Promise.all(
        added.map(async ({ id, profile }) => {
          const row = await editPartyRow(tx, id);
          row.splice(TYPE, profile.length, ...profile);
        }),
      ),
  };
