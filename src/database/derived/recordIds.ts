import {
  type Collection,
  COLLECTIONS,
  type RecordRef,
} from '../../domain/records';
import { groupBy } from '../../utils/groupBy';
import { DamageError, ignoreDamage } from '../errors';
import { getShardNumber } from '../keys';
import type { Transaction } from '../transaction';
import type { Index } from './types';

type Shard = Partial<Record<Collection, string[]>>;

const SHARD_COUNT = 4093;

export function getIdShardKey(tx: Transaction, id: string): string {
  return tx.keys.derived(`ids/${getShardNumber(id, SHARD_COUNT)}`);
}

/** The id of every record that was ever stored. It tells a lost record from a new one. */
export const recordIds: Index<Collection, RecordRef> = {
  toRow: ({ record }, _isLive, collection) => ({ collection, id: record.id }),
  async update(tx, _removed, added) {
    const groups = [
      ...groupBy(added, ({ id }) => getShardNumber(id, SHARD_COUNT)).values(),
    ];
    const shards = await tx.editMany<Shard>(
      groups.map(refs => getIdShardKey(tx, refs[0].id)),
      () => ({}),
    );
    shards.forEach((shard, index) =>
      groups[index]?.forEach(({ collection, id }) =>
        (shard[collection] ??= []).push(id),
      ),
    );
  },
};

/** Throws a DamageError if a record with one of `missingIds` was ever stored. */
export async function assertNeverStored(
  tx: Transaction,
  collection: Collection,
  missingIds: readonly string[],
): Promise<void> {
  const shards = await tx.getMany<Shard>(
    missingIds.map(id => getIdShardKey(tx, id)),
  );
  const lostId = missingIds.find((id, index) =>
    shards[index]?.[collection]?.includes(id),
  );
  if (lostId) throw new DamageError(tx.keys.record(collection, lostId));
}

/** Returns the id of every record in `collection`, deleted ones too. It reads the ids of the whole book. */
export async function listRecordIds(
  tx: Transaction,
  collection: Collection,
): Promise<string[]> {
  const shards = await tx.getMany<Shard>(tx.keys.shards('ids', SHARD_COUNT));
  return shards.flatMap(shard => shard?.[collection] ?? []);
}

/** Returns the records that the undamaged shards list. */
export async function listIndexedRefs(
  tx: Transaction,
  allKeys: readonly string[],
): Promise<RecordRef[]> {
  const prefix = tx.keys.derived('ids/');
  const shards = await Promise.all(
    allKeys
      .filter(key => key.startsWith(prefix))
      .map(key => ignoreDamage(tx.get<Shard>(key))),
  );
  return COLLECTIONS.flatMap(collection =>
    shards
      .flatMap(shard => shard?.[collection] ?? [])
      .map(id => ({ collection, id })),
  );
}
