import QuickLRU from 'quick-lru';
import type { KeyValueStorage } from '../services/storage';

const MAX_CACHED_KEYS = 1000;

/**
 * A write-through cache of recently used values. A save reads about 20 keys in dependent steps,
 * and each uncached step is a round trip to native code. All writes to `storage` must go through it.
 */
export class CachedStorage implements KeyValueStorage {
  private readonly cache = new QuickLRU<string, string | null>({
    maxSize: MAX_CACHED_KEYS,
  });
  private finishedWriteCount = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const values: Record<string, string | null> = {};
    const uncachedKeys: string[] = [];
    for (const key of keys) {
      const cachedValue = this.cache.get(key);
      if (cachedValue === undefined) uncachedKeys.push(key);
      else values[key] = cachedValue;
    }
    if (uncachedKeys.length === 0) return values;

    const writeCountBeforeRead = this.finishedWriteCount;
    const storedValues = await this.storage.getMany(uncachedKeys);
    const mayBeStale = this.finishedWriteCount !== writeCountBeforeRead;
    for (const key of uncachedKeys) {
      values[key] = storedValues[key] ?? null;
      if (!mayBeStale) this.cache.set(key, values[key]);
    }
    return values;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    try {
      await this.storage.setMany(entries);
    } finally {
      // A write that reports failure may still have been applied.
      this.invalidateKeys(Object.keys(entries));
    }
    for (const [key, value] of Object.entries(entries))
      this.cache.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    try {
      await this.storage.removeMany(keys);
    } finally {
      this.invalidateKeys(keys);
    }
  }

  getAllKeys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  private invalidateKeys(keys: string[]): void {
    this.finishedWriteCount++;
    for (const key of keys) this.cache.delete(key);
  }
}
