import QuickLRU from 'quick-lru';
import type { KeyValueStorage } from '../../services/storage';
import { chunks } from '../../utils/chunks';
import { MAX_KEYS_PER_CALL } from '../keys';

const MAX_CACHED_KEYS = 1000;

/** Concurrent queries pass through different numbers of `await`s between two reads. This many cover the difference. */
const JOIN_WINDOW_MICROTASKS = 50;

export interface CachedValue {
  /** Null if the key does not exist. */
  readonly text: string | null;
  /** Set by the first reader and shared with later ones, so it must not be mutated. */
  parsed?: unknown;
  /** Set once the manifest has confirmed that an absent key was never written. */
  wasNeverWritten?: boolean;
}

/** One call to storage that several readers share. */
interface SharedRead {
  keys: Set<string>;
  values: Promise<Map<string, CachedValue>>;
}

export type KeyText = readonly [key: string, text: string];

/** One atomic call to storage. */
export type WriteStep =
  | { type: 'set'; entries: readonly KeyText[] }
  | { type: 'remove'; keys: string[] };

export type ProgressListener = (fraction: number) => void;

export function createSetSteps(entries: readonly KeyText[]): WriteStep[] {
  return chunks(entries, MAX_KEYS_PER_CALL).map(batch => ({
    type: 'set',
    entries: batch,
  }));
}

export function createRemoveSteps(keys: readonly string[]): WriteStep[] {
  return chunks(keys, MAX_KEYS_PER_CALL).map(batch => ({
    type: 'remove',
    keys: batch,
  }));
}

/** A timer would cost a frame on Android, and does not fire in the background. */
function waitForJoinWindow(): Promise<void> {
  let promise = Promise.resolve();
  for (let count = 0; count < JOIN_WINDOW_MICROTASKS; count++)
    promise = promise.then();
  return promise;
}

function getResultingValues(
  step: WriteStep,
): (readonly [string, CachedValue])[] {
  return step.type === 'set'
    ? step.entries.map(entry => [entry[0], { text: entry[1] }])
    : step.keys.map(key => [key, { text: null }]);
}

/**
 * The Book's only path to storage, where every call is a round trip to native code. It caches recently
 * used values, joins concurrent reads into one call, and serves deferred writes until they are stored.
 */
export class ValueStore {
  private readonly cache = new QuickLRU<string, CachedValue>({
    maxSize: MAX_CACHED_KEYS,
  });
  private readonly deferredValues = new Map<string, CachedValue>();
  private deferredSteps: WriteStep[] = [];
  private nextRead?: SharedRead;
  /** The latest read that was sent, until it settles or a write finishes. */
  private readInFlight?: SharedRead;
  private finishedWriteCount = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns the value if it is in memory. */
  peek(key: string): CachedValue | undefined {
    return this.deferredValues.get(key) ?? this.cache.get(key);
  }

  /** Reads `keys`, which `peek` lacks, together with those that other callers request in the same tick. */
  load(keys: readonly string[]): Promise<ReadonlyMap<string, CachedValue>> {
    const { readInFlight } = this;
    if (readInFlight && keys.every(key => readInFlight.keys.has(key)))
      return readInFlight.values;
    const read = (this.nextRead ??= this.scheduleRead());
    keys.forEach(key => read.keys.add(key));
    return read.values;
  }

  private scheduleRead(): SharedRead {
    const read: SharedRead = {
      keys: new Set(),
      values: waitForJoinWindow().then(async () => {
        this.nextRead = undefined;
        this.readInFlight = read;
        try {
          return await this.readIntoCache([...read.keys]);
        } finally {
          if (this.readInFlight === read) this.readInFlight = undefined;
        }
      }),
    };
    return read;
  }

  /** Reads texts without caching them, for a scan of the whole book. */
  async readTexts(keys: readonly string[]): Promise<(string | null)[]> {
    const texts: (string | null)[] = [];
    for (const batch of chunks(keys, MAX_KEYS_PER_CALL)) {
      const storedTexts = await this.storage.getMany(batch);
      for (const key of batch) {
        const deferred = this.deferredValues.get(key);
        texts.push(deferred ? deferred.text : (storedTexts[key] ?? null));
      }
    }
    return texts;
  }

  async listKeys(): Promise<string[]> {
    const keys = (await this.storage.getAllKeys()).filter(
      key => !this.deferredValues.has(key),
    );
    for (const [key, { text }] of this.deferredValues)
      if (text !== null) keys.push(key);
    return keys;
  }

  /** Stores the deferred steps, then `steps`. Rejects at the first that fails. */
  async write(steps: readonly WriteStep[]): Promise<void> {
    await this.flush();
    for (const step of steps) await this.runStep(step);
  }

  /** Makes `steps` visible to readers at once, and stores them. Those that fail, as on a full disk, are retried before the next write. */
  async writeOrDefer(
    steps: readonly WriteStep[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    for (const step of steps)
      for (const result of getResultingValues(step))
        this.deferredValues.set(result[0], result[1]);
    this.deferredSteps = this.deferredSteps.concat(steps);
    this.invalidateCache();
    await this.flush(onProgress).catch(() => undefined);
  }

  private async flush(onProgress?: ProgressListener): Promise<void> {
    const stepCount = this.deferredSteps.length;
    while (this.deferredSteps[0]) {
      await this.sendStep(this.deferredSteps[0]);
      this.deferredSteps.shift();
      onProgress?.(1 - this.deferredSteps.length / stepCount);
    }
    if (stepCount > 0) this.invalidateCache();
    this.deferredValues.clear();
  }

  private async runStep(step: WriteStep): Promise<void> {
    try {
      await this.sendStep(step);
    } catch (error) {
      // A write that reports failure may still have been applied.
      this.invalidateCache();
      throw error;
    }
    this.markReadsStale();
    for (const result of getResultingValues(step))
      this.cache.set(result[0], result[1]);
  }

  private sendStep(step: WriteStep): Promise<void> {
    return step.type === 'set'
      ? this.storage.setMany(Object.fromEntries(step.entries))
      : this.storage.removeMany(step.keys);
  }

  /** Makes later reads go to storage. */
  invalidateCache(): void {
    this.markReadsStale();
    this.cache.clear();
  }

  private markReadsStale(): void {
    this.finishedWriteCount++;
    this.readInFlight = undefined;
  }

  private async readIntoCache(
    keys: readonly string[],
  ): Promise<Map<string, CachedValue>> {
    const writeCountBeforeRead = this.finishedWriteCount;
    const texts = await this.readTexts(keys);
    // A failed transaction can leave a read in flight while the next one writes.
    const mayBeStale = this.finishedWriteCount !== writeCountBeforeRead;
    const values = new Map<string, CachedValue>();
    keys.forEach((key, index) => {
      const value = { text: texts[index] ?? null };
      values.set(key, value);
      if (!mayBeStale) this.cache.set(key, value);
    });
    return values;
  }
}
