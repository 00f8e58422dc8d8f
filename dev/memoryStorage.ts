import type { KeyValueStorage } from '../src/services/storage';

const MAX_KEYS = 900;
const MAX_VALUE_LENGTH = 600_000;

/** AsyncStorage in memory. It enforces Android's limits on a call and on a value (2 MB, at three bytes a character). */
export class MemoryStorage implements KeyValueStorage {
  constructor(readonly values = new Map<string, string>()) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const found: Record<string, string | null> = Object.create(null);
    for (const key of withinLimit(keys))
      found[key] = this.values.get(key) ?? null;
    return found;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    const pairs = withinLimit(Object.entries(entries));
    const tooLong = pairs.find(([, value]) => value.length > MAX_VALUE_LENGTH);
    if (tooLong)
      throw new RangeError(
        `${tooLong[0]} is too large for Android to read back`,
      );
    for (const [key, value] of pairs) this.values.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of withinLimit(keys)) this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}

function withinLimit<Item>(items: Item[]): Item[] {
  if (items.length > MAX_KEYS)
    throw new RangeError(
      `${items.length} keys are too many for one call on Android`,
    );
  return items;
}
