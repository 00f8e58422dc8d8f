import { groupBy } from '../../utils/groupBy';
import {
  addTokens,
  EMPTY_TOKEN_SET,
  hasToken,
  type TokenSet,
} from '../../utils/tokenSet';
import { DamageError } from '../errors';
import { type BookKeys, getShardNumber } from '../keys';
import type { Transaction } from '../transaction';

// The manifest lists every derived root that was written. It tells a lost key from one that never existed.

const SHARD_COUNT = 127;

/** Names that differ only in their last two characters, such as a month's days, share a shard. */
function locate(
  keys: BookKeys,
  rootKey: string,
): { name: string; shardKey: string } {
  const name = rootKey.slice(keys.derived('').length);
  const shard = getShardNumber(name.slice(0, -2), SHARD_COUNT);
  return { name, shardKey: keys.derived(`manifest/${shard}`) };
}

function isManifestKey(keys: BookKeys, key: string): boolean {
  return key.startsWith(keys.derived('manifest/'));
}

function listShardKeys(keys: BookKeys): readonly string[] {
  return keys.shards('manifest', SHARD_COUNT);
}

/** Creates every shard, so that a missing shard is always damage. */
export function createManifest(tx: Transaction): void {
  for (const key of listShardKeys(tx.keys)) tx.set(key, EMPTY_TOKEN_SET);
}

/** Saves each later query that meets an absent key a call to storage. */
export async function prefetchManifest(tx: Transaction): Promise<void> {
  await tx.prefetch(listShardKeys(tx.keys));
}

/** Throws a DamageError if one of the derived roots `missingKeys` was ever written. */
export async function assertNeverWritten(
  tx: Transaction,
  missingKeys: readonly string[],
): Promise<void> {
  const missingShardKey = missingKeys.find(key => isManifestKey(tx.keys, key));
  if (missingShardKey) throw new DamageError(missingShardKey);
  const locations = missingKeys.map(key => locate(tx.keys, key));
  const shards = await tx.getMany<TokenSet>(
    locations.map(({ shardKey }) => shardKey),
  );
  const lost = locations.find(({ name }, index) =>
    hasToken(shards[index] ?? EMPTY_TOKEN_SET, name),
  );
  if (lost) throw new DamageError(tx.keys.derived(lost.name));
}

export async function addToManifest(
  tx: Transaction,
  rootKeys: readonly string[],
): Promise<void> {
  const locations = rootKeys
    .filter(key => !isManifestKey(tx.keys, key))
    .map(key => locate(tx.keys, key));
  const groups = [...groupBy(locations, ({ shardKey }) => shardKey)];
  const shards = await tx.getMany<TokenSet>(groups.map(([key]) => key));
  groups.forEach(([key, group], index) => {
    const names = group.map(({ name }) => name);
    tx.set(key, addTokens(shards[index] ?? EMPTY_TOKEN_SET, names));
  });
}
