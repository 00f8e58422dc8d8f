import type { Collection, RecordRef, Records } from '../domain/records';
import { refuse } from '../domain/records/refusal';
import { assertNeverStored, listRecordIds } from './derived/recordIds';
import { DamageError } from './errors';
import type { SyncMarks } from './syncMarks';
import type { Transaction } from './transaction';

export type SyncState = 'local' | 'synced' | 'conflict';

/** A record as the phone keeps it. Only `record` is ever uploaded. */
export interface Stored<C extends Collection = Collection> {
  record: Records[C];
  syncState: SyncState;
  /** Absent until sync first handles the record. */
  marks?: SyncMarks;
}

export async function getStored<C extends Collection>(
  tx: Transaction,
  collection: C,
  id: string,
): Promise<Stored<C> | undefined> {
  const stored = await tx.get<Stored<C>>(tx.keys.record(collection, id));
  if (!stored) await assertNeverStored(tx, collection, [id]);
  return stored;
}

export async function getManyStored<C extends Collection>(
  tx: Transaction,
  collection: C,
  ids: readonly string[],
): Promise<(Stored<C> | undefined)[]> {
  const found = await tx.getMany<Stored<C>>(
    ids.map(id => tx.keys.record(collection, id)),
  );
  if (found.includes(undefined))
    await assertNeverStored(
      tx,
      collection,
      ids.filter((_, index) => !found[index]),
    );
  return found;
}

/** As `getManyStored`, without the absent ones. For ids from an earlier transaction, since a repair may have set a record aside. */
export async function getExisting<C extends Collection>(
  tx: Transaction,
  collection: C,
  ids: readonly string[],
): Promise<Stored<C>[]> {
  return (await getManyStored(tx, collection, ids)).filter(
    stored => stored !== undefined,
  );
}

/** Returns every record of `collection`, deleted ones too. */
export async function listStored<C extends Collection>(
  tx: Transaction,
  collection: C,
): Promise<Stored<C>[]> {
  return getExisting(tx, collection, await listRecordIds(tx, collection));
}

/** Returns the records that an index listed in this transaction. A missing one is damage. */
export async function getListed<C extends Collection>(
  tx: Transaction,
  refs: readonly RecordRef<C>[],
): Promise<Stored<C>[]> {
  const keys = refs.map(({ collection, id }) => tx.keys.record(collection, id));
  const found = await tx.getMany<Stored<C>>(keys);
  return keys.map((key, index) => {
    const stored = found[index];
    if (!stored) throw new DamageError(key);
    return stored;
  });
}

export async function getRecord<C extends Collection>(
  tx: Transaction,
  collection: C,
  id: string | undefined,
): Promise<Records[C] | undefined> {
  return id ? (await getStored(tx, collection, id))?.record : undefined;
}

export async function requireRecord<C extends Collection>(
  tx: Transaction,
  collection: C,
  id: string,
): Promise<Records[C]> {
  return (await getRecord(tx, collection, id)) ?? refuse('record', 'notFound');
}
