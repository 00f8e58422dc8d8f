import { getShardNumber } from '../keys';
import type { Transaction } from '../transaction';

type Shard<Value> = Record<string, Value>;

/** A derived map from ids to small values, hashed over `shardCount` keys so that no stored value grows large. */
export class ShardedMap<Value> {
  constructor(
    private readonly name: string,
    private readonly shardCount: number,
  ) {}

  async getMany(
    tx: Transaction,
    ids: readonly string[],
  ): Promise<(Value | undefined)[]> {
    const shards = await tx.getMany<Shard<Value>>(
      ids.map(id => this.getShardKey(tx, id)),
    );
    return ids.map((id, index) => getOwnValue(shards[index] ?? {}, id));
  }

  /** Returns every value, in no order. */
  async getAll(tx: Transaction): Promise<Value[]> {
    return (await this.getShards(tx)).flatMap(shard => Object.values(shard));
  }

  /** Returns the shards that were ever written. */
  async getShards(tx: Transaction): Promise<Shard<Value>[]> {
    const shards = await tx.getMany<Shard<Value>>(
      tx.keys.shards(this.name, this.shardCount),
    );
    return shards.filter(shard => shard !== undefined);
  }

  /** Replaces the value of each item's id with what `change` returns, in order. `undefined` removes the id. */
  async update<Item>(
    tx: Transaction,
    items: readonly Item[],
    getId: (item: Item) => string,
    change: (value: Value | undefined, item: Item) => Value | undefined,
  ): Promise<void> {
    const shards = await tx.editMany<Shard<Value>>(
      items.map(item => this.getShardKey(tx, getId(item))),
      () => ({}),
    );
    items.forEach((item, index) => {
      const shard = shards[index] as Shard<Value>;
      const id = getId(item);
      const value = change(getOwnValue(shard, id), item);
      if (value === undefined) delete shard[id];
      else shard[id] = value;
    });
  }

  private getShardKey(tx: Transaction, id: string): string {
    return tx.keys.derived(
      `${this.name}/${getShardNumber(id, this.shardCount)}`,
    );
  }
}

/** An id such as "constructor" must not find a member of Object.prototype. */
function getOwnValue<Value>(
  shard: Shard<Value>,
  id: string,
): Value | undefined {
  return Object.hasOwn(shard, id) ? shard[id] : undefined;
}
