import type { Dues } from '../../domain/ledger/bills';
import type { Day } from '../../domain/calendar/days';
import type { Party, PartyType } from '../../domain/records';
import { getShardNumber } from '../keys';
import type { Transaction } from '../transaction';
import type { Index } from './types';

const SHARD_COUNT = 256;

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
  disputedMinor?: number,
];

export const [
  PROFILE,
  FIGURES,
  DUE_DAYS,
  DUE_AMOUNTS,
  ENTRY_RECORDS,
  DISPUTED,
] = [1, 2, 3, 4, 5, 6] as const;

function getShardKey(tx: Transaction, partyId: string): string {
  return tx.keys.derived(`parties/${getShardNumber(partyId, SHARD_COUNT)}`);
}

function toProfile(party: Party): Profile | null {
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
  const shard = await tx.get<PartyRow[]>(getShardKey(tx, partyId));
  return shard?.find(row => row[0] === partyId);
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
  const known = shard.find(row => row[0] === partyId);
  if (known) return known;
  const row: PartyRow = [partyId, null, [0, null, 0, null], [], [], 0];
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
  const profile = row[PROFILE];
  if (!profile) return { deleted: true, deletedAt: tx.nowMs };
  const [type, name, phone, archived, createdAt, creditLimitMinor] = profile;
  return {
    type,
    name,
    phone: phone ?? undefined,
    archived,
    createdAt,
    creditLimitMinor: creditLimitMinor ?? undefined,
  };
}

export const partyProfiles: Index<
  'parties',
  { id: string; profile: Profile | null }
> = {
  toRow: ({ record }) => ({ id: record.id, profile: toProfile(record) }),
  update: (tx, _removed, added) =>
    Promise.all(
      added.map(async ({ id, profile }) => {
        const row = await editPartyRow(tx, id);
        row[PROFILE] = profile;
      }),
    ),
};
