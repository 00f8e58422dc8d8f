import type { Device } from '../runtime/device';

interface Row {
  key: string;
  value: string;
}

export default function createAsyncStorage(device: Device) {
  const databases: Record<string, Map<string, string>> = {};
  const getDatabase = (name: string) =>
    (databases[name] ??= new Map<string, string>());
  return {
    RNAsyncStorage: {
      /** For tests: the rows of each database, by its name. */
      databases,
      async getValues(name: string, keys: string[]) {
        device.counters.storageReads++;
        const database = getDatabase(name);
        return keys.map(key => ({ key, value: database.get(key) ?? null }));
      },
      async getKeys(name: string) {
        device.counters.storageReads++;
        return [...getDatabase(name).keys()];
      },
      async setValues(name: string, rows: Row[]) {
        device.counters.storageWrites++;
        for (const { key, value } of rows) getDatabase(name).set(key, value);
        return rows;
      },
      async removeValues(name: string, keys: string[]) {
        device.counters.storageWrites++;
        for (const key of keys) getDatabase(name).delete(key);
      },
    },
  };
}
