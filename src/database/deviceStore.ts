import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../services/storage';
import { ReadWriteQueue } from '../utils/readWriteQueue';
import { ValueStore } from './storage/valueStore';

/** A small JSON value that belongs to the phone, whichever book it holds. */
export interface DeviceSetting<Value> {
  name: string;
  getSchema(): ZodType<Value>;
  /** The primary key, followed by the replica's key if there is one. */
  keys: string[];
}

/**
 * `createSchema` is called when a stored value is first read, so that launch builds no schema for an unset setting.
 * With `hasReplica`, the value is stored under two keys, and a read repairs either from the other.
 */
export function defineDeviceSetting<Value>(
  name: string,
  createSchema: () => ZodType<Value>,
  { hasReplica = false } = {},
): DeviceSetting<Value> {
  const key = `device/${name}`;
  let schema: ZodType<Value> | undefined;
  return {
    name,
    getSchema: () => (schema ??= createSchema()),
    keys: hasReplica ? [key, `${key}/replica`] : [key],
  };
}

export class DamagedSettingError extends Error {
  constructor(settingName: string) {
    // Later segments of a name can hold a uid, which crash reports must not contain.
    super(`Device setting "${settingName.split('/')[0]}" cannot be parsed`);
    this.name = 'DamagedSettingError';
  }
}

/** Returns undefined if `text` is not JSON that matches `schema`. A cleared value is stored as `null`. */
function parseText<Value>(
  schema: ZodType<Value>,
  text: string,
): { text: string; value: Value | undefined } | undefined {
  try {
    const json: unknown = JSON.parse(text);
    return { text, value: json === null ? undefined : schema.parse(json) };
  } catch {
    return undefined;
  }
}

/** Stores device settings through a queue of its own, so that they work whatever state the Book is in. */
export class DeviceStore {
  private readonly queue = new ReadWriteQueue();
  /** Joins concurrent reads into one call to storage. */
  private readonly reader: ValueStore;
  private readonly listeners = new Set<(settingName: string) => void>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.reader = new ValueStore(storage);
  }

  /** A damaged value is reported, and read as unset. */
  get<Value>(setting: DeviceSetting<Value>): Promise<Value | undefined> {
    return this.queue.runShared(() => this.readIgnoringDamage(setting));
  }

  /** As `get`, but rejects with a DamagedSettingError, for a setting whose default is unsafe. */
  getOrThrow<Value>(setting: DeviceSetting<Value>): Promise<Value | undefined> {
    return this.queue.runShared(() => this.read(setting));
  }

  /** `undefined` clears the setting. */
  set<Value>(
    setting: DeviceSetting<Value>,
    value: NoInfer<Value> | undefined,
  ): Promise<void> {
    return this.queue.runExclusive(() => this.write(setting, value));
  }

  /** Atomically replaces the value with the result of `change`, and returns that result. */
  update<Value, Result extends Value | undefined>(
    setting: DeviceSetting<Value>,
    change: (value: Value | undefined) => Result,
  ): Promise<Result> {
    return this.queue.runExclusive(async () => {
      const oldValue = await this.readIgnoringDamage(setting);
      const newValue = change(oldValue);
      // Skipping this write also keeps a damaged value from being replaced by a cleared one.
      if (newValue !== oldValue) await this.write(setting, newValue);
      return newValue;
    });
  }

  /** Calls `onChange` after each write of `setting`. Returns the unsubscribe function. */
  subscribe(setting: DeviceSetting<unknown>, onChange: () => void): () => void {
    const listener = (settingName: string): void => {
      if (settingName === setting.name) onChange();
    };
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async read<Value>({
    name,
    getSchema,
    keys,
  }: DeviceSetting<Value>): Promise<Value | undefined> {
    const values = await this.reader.load(keys);
    const texts = keys.flatMap(key => values.get(key)?.text ?? []);
    if (texts.length === 0) return undefined;
    const [intact] = texts.flatMap(text => parseText(getSchema(), text) ?? []);
    if (!intact) throw new DamagedSettingError(name);
    if (keys.some(key => values.get(key)?.text !== intact.text))
      await this.writeText(keys, intact.text).catch(this.reportError);
    return intact.value;
  }

  private async readIgnoringDamage<Value>(
    setting: DeviceSetting<Value>,
  ): Promise<Value | undefined> {
    try {
      return await this.read(setting);
    } catch (error) {
      if (!(error instanceof DamagedSettingError)) throw error;
      this.reportError(error);
      return undefined;
    }
  }

  private async write(
    { name, keys }: DeviceSetting<unknown>,
    value: unknown,
  ): Promise<void> {
    await this.writeText(keys, JSON.stringify(value ?? null));
    for (const listener of this.listeners) listener(name);
  }

  private writeText(keys: string[], text: string): Promise<void> {
    return this.storage.setMany(
      Object.fromEntries(keys.map(key => [key, text])),
    );
  }
}
