import { type Day, dayAt } from '../domain/calendar/days';
import type { Role } from '../domain/lock/lock';
import { DamageError } from './errors';
import type { BookKeys } from './keys';
import { addToManifest, assertNeverWritten } from './storage/manifest';
import type { CachedValue, KeyText, ValueStore } from './storage/valueStore';

/** One consistent view of the store, with its changes held in memory until the Book commits them. */
export class Transaction {
  /** With 'helper', `putStored` refuses what the helper may not write. */
  role: Role = 'owner';
  /** Every key that was read, with its stored value. */
  readonly loaded = new Map<string, CachedValue>();
  private readonly changes = new Map<string, unknown>();
  /** The changed keys whose values are private copies, which `edit` may hand out. */
  private readonly copiedKeys = new Set<string>();
  private cachedToday?: Day;

  constructor(
    private readonly store: ValueStore,
    readonly keys: BookKeys,
    readonly nowMs: number,
    /** With 'rebuild', derived keys start empty whatever is stored. */
    private readonly mode: 'normal' | 'rebuild' = 'normal',
  ) {}

  /** The phone's day at `nowMs`. */
  get today(): Day {
    return (this.cachedToday ??= dayAt(this.nowMs));
  }

  /** The result is shared through the cache, so it must not be mutated. */
  async get<Value>(key: string): Promise<Value | undefined> {
    if (!this.isAvailable(key)) await this.load([key]);
    return this.getAvailable(key) as Value | undefined;
  }

  async getMany<Value>(
    keys: readonly string[],
  ): Promise<(Value | undefined)[]> {
    await this.load(keys);
    return keys.map(key => this.getAvailable(key) as Value | undefined);
  }

  /** Loads `keys` without parsing them, so that reading them later needs no further call to storage. */
  prefetch(keys: readonly string[]): Promise<unknown> | undefined {
    const uncachedKeys = keys.filter(
      key => !this.isAvailable(key) && !this.store.peek(key),
    );
    return uncachedKeys.length > 0 ? this.store.load(uncachedKeys) : undefined;
  }

  /** Storage cannot set and remove in one step, so `undefined` is stored as `null`. */
  set(key: string, value: unknown): void {
    this.changes.set(key, value);
    this.copiedKeys.delete(key);
  }

  /** Returns a copy of the value, or `initial` if there is none, to change in place. It is written at commit. */
  async edit<Value>(key: string, initial: Value): Promise<Value> {
    if (!this.isAvailable(key)) await this.load([key]);
    return this.editAvailable(key, () => initial);
  }

  async editMany<Value>(
    keys: readonly string[],
    createInitial: () => Value,
  ): Promise<Value[]> {
    await this.load(keys);
    return keys.map(key => this.editAvailable(key, createInitial));
  }

  /** Ends the transaction, and returns what it changed. */
  async takeChanges(): Promise<KeyText[]> {
    const newRootKeys = [...this.changes.keys()].filter(
      key => this.keys.isDerivedRoot(key) && !this.loaded.get(key)?.text,
    );
    if (newRootKeys.length > 0) await addToManifest(this, newRootKeys);
    this.loaded.clear();
    const entries: KeyText[] = [];
    this.changes.forEach((value, key) => {
      entries.push([key, JSON.stringify(value ?? null)]);
      // A large change would otherwise be in memory twice.
      this.changes.delete(key);
    });
    return entries;
  }

  private isAvailable(key: string): boolean {
    return (
      this.changes.has(key) ||
      this.loaded.has(key) ||
      (this.mode === 'rebuild' && this.keys.isDerived(key))
    );
  }

  private getAvailable(key: string): unknown {
    if (this.changes.has(key)) return this.changes.get(key);
    const cached = this.loaded.get(key);
    if (!cached || cached.text === null) return undefined;
    cached.parsed ??= this.parse(key, cached.text);
    return cached.parsed;
  }

  private editAvailable<Value>(key: string, createInitial: () => Value): Value {
    if (!this.copiedKeys.has(key)) {
      const text = this.changes.has(key)
        ? JSON.stringify(this.changes.get(key))
        : this.loaded.get(key)?.text;
      this.changes.set(key, this.parse(key, text ?? 'null') ?? createInitial());
      this.copiedKeys.add(key);
    }
    return this.changes.get(key) as Value;
  }

  /** An unparsable value that no figure depends on, such as a draft or a sync cursor, counts as absent. */
  private parse(key: string, text: string): unknown {
    try {
      return JSON.parse(text) ?? undefined;
    } catch {
      if (this.keys.isDerived(key) || this.keys.isRecord(key))
        throw new DamageError(key);
      return undefined;
    }
  }

  private mayBeLost(key: string, value: CachedValue): boolean {
    return (
      value.text === null &&
      !value.wasNeverWritten &&
      this.keys.isDerivedRoot(key)
    );
  }

  private async load(keys: readonly string[]): Promise<void> {
    const absentRoots = new Map<string, CachedValue>();
    const uncachedKeys: string[] = [];
    const addValue = (key: string, value: CachedValue): void => {
      if (this.mayBeLost(key, value)) absentRoots.set(key, value);
      else this.loaded.set(key, value);
    };
    for (const key of keys) {
      if (this.isAvailable(key)) continue;
      const cached = this.store.peek(key);
      if (cached) addValue(key, cached);
      else uncachedKeys.push(key);
    }
    if (uncachedKeys.length > 0) {
      const stored = await this.store.load(uncachedKeys);
      for (const key of uncachedKeys)
        addValue(key, stored.get(key) as CachedValue);
    }
    if (absentRoots.size === 0) return;
    await assertNeverWritten(this, [...absentRoots.keys()]);
    absentRoots.forEach((value, key) => {
      value.wasNeverWritten = true;
      this.loaded.set(key, value);
    });
  }
}
