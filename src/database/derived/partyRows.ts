import type { Dues } from '../../domain/ledger/bills';
import type { Day } from '../../domain/calendar/days';
import type { Party, PartyType } from '../../domain/records';
import { PARTY_SHARDS } from '../keys';
import type { Transaction } from '../transaction';

type Profile = readonly [
  type: PartyType,
  name: string,
  phone: string | null,
  archived: boolean,
  createdAt: number,
  creditLimitMinor: number | null,
];
type Figures = readonly [
  balanceMinor: number,
  lastEntryDate: Day | null,
  lastEntryAt: number,
  unpaidSince: Day | null,
];

/** A party as Home lists it. It has no profile while in the bin, or when sync has brought its entries first. */
export type PartyRow = [
  id: string,
  profile: Profile | null,
  figures: Figures,
  dueDays: Dues['days'],
  dueAmountsMinor: Dues['amountsMinor'],
  entryRecords: number,
];

export const [PROFILE, FIGURES, DUE_DAYS, DUE_AMOUNTS, ENTRY_RECORDS] = [
  1, 2, 3, 4, 5,
] as const;

function shardKey(tx: Transaction, partyId: string): string {
  let shard = 0;
  for (let index = 0; index < partyId.length; index++)
    shard = (shard * 31 + partyId.charCodeAt(index)) % PARTY_SHARDS;
  return tx.keys.parties(shard);
}

export function profileOf(party: Party): Profile | null {
  return party.deleted
    ? null
    : [
        party.type,
        party.name,
        party.phone ?? null,
        party.archived,
        party.createdAt,
        party.creditLimitMinor ?? null,
      ];
}

export async function getPartyRow(
  tx: Transaction,
  partyId: string,
): Promise<PartyRow | undefined> {
  const [shard] = await tx.getResident<PartyRow[]>([shardKey(tx, partyId)]);
  return shard?.find(row => row[0] === partyId);
}

export function getPartyShards(
  tx: Transaction,
): Promise<(PartyRow[] | undefined)[]> {
  return tx.getResident(
    Array.from({ length: PARTY_SHARDS }, (_, shard) => tx.keys.parties(shard)),
  );
}

export async function editPartyRow(
  tx: Transaction,
  partyId: string,
): Promise<PartyRow> {
  const shard = await tx.edit<PartyRow[]>(shardKey(tx, partyId), []);
  const known = shard.find(row => row[0] === partyId);
  if (known) return known;
  const row: PartyRow = [partyId, null, [0, null, 0, null], [], [], 0];
  shard.push(row);
  return row;
}
