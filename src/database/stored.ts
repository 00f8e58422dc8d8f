import type { Collection, Records } from '../domain/records';
import { refuse } from '../domain/records/refusal';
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

export function getStored<C extends Collection>(
  tx: Transaction,
  collection: C,
  id: string,
): Promise<Stored<C> | undefined> {
  return tx.get(tx.keys.record(collection, id));
}

export function getManyStored<C extends Collection>(
  tx: Transaction,
  collection: C,
  ids: readonly string[],
): Promise<(Stored<C> | undefined)[]> {
  return tx.getMany(ids.map(id => tx.keys.record(collection, id)));
}

/** The records that a derived list names, each of which must be there. */
export async function getListed<C extends Collection>(
  tx: Transaction,
  places: readonly { collection: C; id: string }[],
): Promise<Stored<C>[]> {
  const keys = places.map(({ collection, id }) =>
    tx.keys.record(collection, id),
  );
  const found = await tx.getMany<Stored<C>>(keys);
  return keys.map((key, index) => {
    const stored = found[index];
    if (!stored?.record) throw tx.damaged(key);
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
