import {
  BUSINESS_ID,
  type Collection,
  COLLECTIONS,
  FORMAT_VERSION,
} from '../domain/records';
import type { KeyValueStorage } from '../services/storage';
import { chunks } from '../utils/chunks';
import { ReadWriteQueue } from '../utils/readWriteQueue';
import { INDEX_VERSION } from './derived/types';
import { DamageError, ignoreDamage } from './errors';
import { BookKeys, getSuffixes } from './keys';
import { rebuildIndexes } from './recovery/rebuild';
import { commitAtomically } from './storage/journal';
import { readMeta, writeMeta } from './storage/meta';
import { migrate } from './storage/migrations';
import {
  createRemoveSteps,
  type ProgressListener,
  ValueStore,
} from './storage/valueStore';
import { requireRecord } from './stored';
import { Transaction } from './transaction';

/** It must not call the book again or wait on anything slow: everything else queues behind it. It runs again after a repair. */
export type Work<Result> = (tx: Transaction) => Result | Promise<Result>;

export type RefreshScheduler = (refresh: () => void) => void;

export interface BookOptions {
  nowMs?: () => number;
  /** Told how far a migration or a rebuild has come, from 0 to 1, and `undefined` when it ends. */
  onRebuild?: (progress: number | undefined) => void;
  /** Told about each damaged value before it is repaired. */
  onDamage?: (error: Error) => void;
}

/** Called after each change with the keys that it wrote, or with none if any key may have changed. */
type Listener = (changedKeys?: readonly string[]) => void;

/** A record changes about ten keys, so this many stay within one call to storage. */
const RECORDS_PER_WRITE = 50;

/** One repair may uncover another, such as a local list after the indexes. More mean a fault in the code. */
const MAX_REPAIRS = 2;

/** The book on a key-value store. Reads run concurrently, and each write runs alone, since the store does not order its calls. */
export class Book {
  private readonly queue = new ReadWriteQueue();
  private readonly listeners = new Set<Listener>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private store: ValueStore,
    private keys: BookKeys,
    private needsRebuild: boolean,
    private readonly options: BookOptions,
  ) {}

  /** Migrates an older format. Rejects with a StoreError if the store is unreadable or from a newer version. */
  static async open(
    storage: KeyValueStorage,
    options: BookOptions = {},
  ): Promise<Book> {
    const store = new ValueStore(storage);
    const meta = await readMeta(store);
    if (meta.format < FORMAT_VERSION)
      await migrate(store, meta, options.onRebuild).finally(() =>
        options.onRebuild?.(undefined),
      );
    const keys = new BookKeys(meta.generation);
    const [indexVersion, journal] = await store.readTexts([
      keys.indexVersion(),
      keys.journal(0),
    ]);
    const needsRebuild =
      indexVersion !== String(INDEX_VERSION) || journal !== null;
    return new Book(storage, store, keys, needsRebuild, options);
  }

  async read<Result>(work: Work<Result>): Promise<Result> {
    const job = async () => ({ result: await work(this.begin()) });
    const tryJob = async () =>
      this.needsRebuild ? undefined : ignoreDamage(job());
    // A repair writes, so a read that needs one runs again alone.
    const outcome =
      (await this.queue.runShared(tryJob)) ?? (await this.runWithRepair(job));
    return outcome.result;
  }

  /** Stores all that `work` changes, however much, or none of it if it throws or the store fails. */
  write<Result>(
    work: Work<Result>,
    onCommitProgress?: ProgressListener,
  ): Promise<Result> {
    return this.runWithRepair(async () => {
      const tx = this.begin();
      const result = await work(tx);
      const changes = await tx.takeChanges();
      await commitAtomically(this.store, this.keys, changes, onCommitProgress);
      this.notifyListeners(changes.map(change => change[0]));
      return result;
    });
  }

  /** Writes many records in short transactions, so that an entry can be saved between any two. For all or nothing, use `runJob`. */
  async writeInBatches<Item>(
    items: readonly Item[],
    work: (tx: Transaction, batch: Item[]) => Promise<unknown>,
  ): Promise<void> {
    for (const batch of chunks(items, RECORDS_PER_WRITE))
      await this.write(tx => work(tx, batch));
  }

  /** Runs `query` now, and again through `scheduleRefresh` whenever a key that it read changes. Returns the unsubscribe function. */
  watch<Result>(
    query: Work<Result>,
    onResult: (result: Result) => void,
    onError: (error: unknown) => void,
    scheduleRefresh: RefreshScheduler = refresh => refresh(),
  ): () => void {
    let keysRead: ReadonlyMap<string, unknown> | undefined;
    const listener: Listener = changedKeys => {
      if (!keysRead || changedKeys?.every(key => !keysRead?.has(key))) return;
      keysRead = undefined;
      scheduleRefresh(runQuery);
    };
    const runQuery = (): void => {
      if (!this.listeners.has(listener)) return;
      this.read(tx => {
        keysRead = tx.loaded;
        return query(tx);
      }).then(
        result => this.listeners.has(listener) && onResult(result),
        error => this.listeners.has(listener) && onError(error),
      );
    };
    this.listeners.add(listener);
    runQuery();
    return () => void this.listeners.delete(listener);
  }

  /** The id of every record, deleted ones too. It lists the whole store, so it is for rare jobs. */
  recordIds(): Promise<Record<Collection, string[]>> {
    return this.runWithRepair(async () => {
      const keys = await this.store.listKeys();
      return Object.fromEntries(
        COLLECTIONS.map(name => [
          name,
          getSuffixes(keys, this.keys.record(name, '')),
        ]),
      ) as Record<Collection, string[]>;
    });
  }

  /** Derives every index again from the records. */
  rebuild(): Promise<void> {
    return this.queue.runExclusive(() => this.runRebuild());
  }

  /** Runs `query` on the stored indexes and again after a rebuild, with no write between. `before` is undefined if it met damage. */
  readAroundRebuild<Result>(
    query: (tx: Transaction) => Promise<Result>,
  ): Promise<{ before?: Result; after: Result }> {
    return this.runWithRepair(async () => {
      this.store.invalidateCache();
      const before = await ignoreDamage(query(this.begin()));
      await this.runRebuild();
      return { before, after: await query(this.begin()) };
    });
  }

  /** Returns an empty book beside this one, to fill and then pass to `switchTo`. It takes the place of any earlier replacement. */
  async createReplacement(): Promise<Book> {
    await this.discardReplacement();
    const keys = new BookKeys(this.keys.generation + 1);
    // Its rebuilds do not hold up the open book, so they show no progress.
    const options = { ...this.options, onRebuild: undefined };
    return new Book(
      this.storage,
      new ValueStore(this.storage),
      keys,
      true,
      options,
    );
  }

  /** Removes the keys of every book but this one. */
  async discardReplacement(): Promise<void> {
    const store = new ValueStore(this.storage);
    await store.write(
      createRemoveSteps(
        (await store.listKeys()).filter(this.keys.isOfAnotherBook),
      ),
    );
  }

  /** Makes `replacement` this book's content in one write. `replacement` must not be used afterwards. */
  async switchTo(replacement: Book): Promise<void> {
    await replacement.read(tx => requireRecord(tx, 'business', BUSINESS_ID));
    await this.queue.runExclusive(async () => {
      const { store, keys } = replacement;
      await writeMeta(store, {
        format: FORMAT_VERSION,
        generation: keys.generation,
      });
      this.store = store;
      this.keys = keys;
      this.needsRebuild = false;
      this.notifyListeners();
    });
    // The switch stands even if this fails: the next replacement clears what is left.
    await this.discardReplacement().catch(() => undefined);
  }

  /** Lets `fill` build another book beside this one, then switches to it. If `fill` fails, this one stays. */
  async replace(fill: (replacement: Book) => Promise<void>): Promise<void> {
    const replacement = await this.createReplacement();
    await fill(replacement);
    await this.switchTo(replacement);
  }

  private getNowMs(): number {
    return this.options.nowMs?.() ?? Date.now();
  }

  private begin(): Transaction {
    return new Transaction(this.store, this.keys, this.getNowMs());
  }

  private notifyListeners(changedKeys?: readonly string[]): void {
    for (const listener of [...this.listeners]) listener(changedKeys);
  }

  private runWithRepair<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(async () => {
      for (let repairCount = 0; ; repairCount++) {
        if (this.needsRebuild) await this.runRebuild();
        try {
          return await job();
        } catch (error) {
          if (!(error instanceof DamageError) || repairCount === MAX_REPAIRS)
            throw error;
          this.options.onDamage?.(error);
          if (this.keys.isDerived(error.key) || this.keys.isRecord(error.key))
            this.needsRebuild = true;
          // Any other key is the root of a local list, which cannot be derived and so starts empty.
          else await this.store.writeOrDefer(createRemoveSteps([error.key]));
        }
      }
    });
  }

  private async runRebuild(): Promise<void> {
    try {
      await rebuildIndexes(
        this.store,
        this.keys,
        this.getNowMs(),
        this.options.onRebuild,
      );
      this.needsRebuild = false;
      this.notifyListeners();
    } finally {
      this.options.onRebuild?.(undefined);
    }
  }
}
