import { chunks } from '../utils/chunks';
import type { KeyValueStorage } from '../services/storage';
import { DamagedIndex, StoreError } from './errors';
import { type BookKeys, MAX_KEYS_PER_CALL } from './keys';

/** One consistent look at the store, with its changes held in memory until `commit`. */
export class Transaction {
  /** Every key that was read or set, parsed. */
  readonly values = new Map<string, unknown>();
  readonly changed = new Set<string>();
  private readonly reads = new Map<string, Promise<void>>();

  constructor(
    private readonly storage: KeyValueStorage,
    readonly keys: BookKeys,
    readonly nowMs: number,
    /** Values that outlive this transaction. Only readers share it, since a writer changes values in place. */
    private readonly resident = new Map<string, unknown>(),
  ) {}

  async get<Value>(key: string): Promise<Value | undefined> {
    if (!this.values.has(key))
      await (this.reads.get(key) ?? this.startRead([key], this.values));
    return this.values.get(key) as Value | undefined;
  }

  async getMany<Value>(
    keys: readonly string[],
  ): Promise<(Value | undefined)[]> {
    await this.load(keys, this.values);
    return keys.map(key => this.values.get(key) as Value | undefined);
  }

  /** Returns whether `key` has a stored value, without parsing it. */
  async hasStoredValue(key: string): Promise<boolean> {
    const texts = await this.storage.getMany([key]);
    return Boolean(texts[key]);
  }

  /** As `getMany`, for keys that are read so often that they stay in memory until they change. */
  async getResident<Value>(
    keys: readonly string[],
  ): Promise<(Value | undefined)[]> {
    const unseen = keys.filter(key => !this.values.has(key));
    await this.load(unseen, this.resident);
    for (const key of unseen) this.values.set(key, this.resident.get(key));
    return keys.map(key => this.values.get(key) as Value | undefined);
  }

  /** Storage cannot set and remove in one step, so `undefined` is stored as `null`. */
  set(key: string, value: unknown): void {
    this.values.set(key, value);
    this.changed.add(key);
  }

  /** The value, to change in place. It is written at `commit`. */
  async edit<Value>(key: string, initial: Value): Promise<Value> {
    await this.get(key);
    this.set(key, this.values.get(key) ?? initial);
    return this.values.get(key) as Value;
  }

  /** What to throw when a key that must be there is missing or makes no sense. */
  damaged(key: string): Error {
    return this.keys.isDerived(key)
      ? new DamagedIndex(key)
      : new StoreError('unreadable', key);
  }

  /**
   * Stores the change in one call. If it has too many keys for that, the first call holds all that
   * cannot be derived and marks the rest stale, so that a crash before the last ends in a rebuild.
   */
  async commit(): Promise<'whole' | 'stale'> {
    const texts = (keys: string[]) =>
      Object.fromEntries(
        keys.map(key => [key, JSON.stringify(this.values.get(key) ?? null)]),
      );
    const changed = [...this.changed];
    if (changed.length <= MAX_KEYS_PER_CALL) {
      if (changed.length > 0) await this.storage.setMany(texts(changed));
      return 'whole';
    }
    const stale = this.keys.stale();
    await this.storage.setMany({
      ...texts(changed.filter(key => !this.keys.isDerived(key))),
      [stale]: 'true',
    });
    try {
      for (const keys of chunks(
        changed.filter(this.keys.isDerived),
        MAX_KEYS_PER_CALL,
      ))
        await this.storage.setMany(texts(keys));
      await this.storage.setMany({ [stale]: 'false' });
      return 'whole';
    } catch {
      return 'stale';
    }
  }

  /** Reads each key once, however many callers ask for it at the same time. */
  private async load(
    keys: readonly string[],
    into: Map<string, unknown>,
  ): Promise<void> {
    const pendingReads = new Set<Promise<void>>();
    const unrequestedKeys: string[] = [];
    for (const key of keys) {
      if (into.has(key)) continue;
      const read = this.reads.get(key);
      if (read) pendingReads.add(read);
      else unrequestedKeys.push(key);
    }
    for (const batch of chunks(unrequestedKeys, MAX_KEYS_PER_CALL))
      pendingReads.add(this.startRead(batch, into));
    await Promise.all(pendingReads);
  }

  private startRead(keys: string[], into: Map<string, unknown>): Promise<void> {
    const read = this.fetch(keys, into);
    for (const key of keys) this.reads.set(key, read);
    return read;
  }

  private async fetch(
    keys: string[],
    into: Map<string, unknown>,
  ): Promise<void> {
    const texts = await this.storage.getMany(keys);
    for (const key of keys) {
      try {
        if (!into.has(key))
          into.set(key, JSON.parse(texts[key] ?? 'null') ?? undefined);
      } catch {
        throw this.damaged(key);
      }
    }
  }
}
