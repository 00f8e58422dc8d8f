import type { KeyValueStorage } from '../../src/services/storage';

/** Keeps values outside the JavaScript heap, as a phone's SQLite does, so that a heap limit applies to the app alone. */
export function createOffHeapStorage(): KeyValueStorage {
  const buffers = new Map<string, Buffer>();
  return {
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, buffers.get(key)?.toString() ?? null]),
      ),
    setMany: async values =>
      Object.entries(values).forEach(([key, value]) =>
        buffers.set(key, Buffer.from(value)),
      ),
    removeMany: async keys => keys.forEach(key => buffers.delete(key)),
    getAllKeys: async () => [...buffers.keys()],
  };
}
