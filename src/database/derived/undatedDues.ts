import type { Day } from '../../domain/calendar/days';
import { addToDues, type Dues, NO_DUES } from '../../domain/ledger/bills';
import { getShardNumber } from '../keys';
import type { Transaction } from '../transaction';

// What is left of each party's bills that have no due date, by the bill's date. Only ageing needs it, so it is not in Home's rows.

const SHARD_COUNT = 256;

/** Ageing reads every shard, and an array parses faster than an object whose keys are ids. */
type Shard = (Dues & { partyId: string })[];

export async function addToUndatedDues(
  tx: Transaction,
  partyId: string,
  changesByDay: ReadonlyMap<Day, number>,
): Promise<void> {
  if (changesByDay.size === 0) return;
  const shard = await tx.edit<Shard>(
    tx.keys.derived(`undatedDues/${getShardNumber(partyId, SHARD_COUNT)}`),
    [],
  );
  const index = shard.findIndex(row => row.partyId === partyId);
  const [oldDues = NO_DUES] = index < 0 ? [] : shard.splice(index, 1);
  const dues = addToDues(oldDues, changesByDay);
  if (dues.days.length > 0) shard.push({ partyId, ...dues });
}

export async function getUndatedDuesByParty(
  tx: Transaction,
): Promise<Map<string, Dues>> {
  const shards = await tx.getMany<Shard>(
    tx.keys.shards('undatedDues', SHARD_COUNT),
  );
  const duesByParty = new Map<string, Dues>();
  for (const shard of shards)
    shard?.forEach(row => duesByParty.set(row.partyId, row));
  return duesByParty;
}
