import { chunks } from '../utils/chunks';
import { BUSINESS_ID, type Collection, COLLECTIONS } from '../domain/records';
import type { KeyValueStorage } from '../services/storage';
import { derive } from './derived/derive';
import { DamagedIndex } from './errors';
import { BookKeys, MAX_KEYS_PER_CALL } from './keys';
import { readMeta, writeMeta } from './meta';
import { getListed } from './stored';
import { Transaction } from './transaction';

/** It must not call the book again or wait on anything slow: everything else queues behind it. */
export type Work<Result> = (tx: Transaction) => Result | Promise<Result>;

export type RefreshScheduler = (refresh: () => void) => void;

export interface BookOptions {
  nowMs?: () => number;
  /** Told how far a rebuild has come, from 0 to 1, and `undefined` when it ends. */
  onRebuild?: (progress: number | undefined) => void;
}

/** Told, after each change, whether it touched any of some keys. */
type Listener = (
  touched: (keys: ReadonlyMap<string, unknown>) => boolean,
) => void;

/** A record changes about ten keys, so this many stay within one call to storage. */
const RECORDS_PER_WRITE = 50;

/** The book on a key-value store. Reads and writes take turns in one queue, since the store does not order its calls. */
export class Book {
  private queue: Promise<unknown> = Promise.resolve();
  private stale = false;
  private readonly resident = new Map<string, unknown>();
  private readonly listeners = new Set<Listener>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private keys: BookKeys,
    private readonly options: BookOptions,
  ) {}

  /** Rejects with a StoreError if the store is unreadable or from a newer version. */
  static async open(
    storage: KeyValueStorage,
    options: BookOptions = {},
  ): Promise<Book> {
    const keys = await readMeta(storage);
    const book = new Book(storage, keys, options);
    const tx = book.begin();
    const businessKey = keys.record('business', BUSINESS_ID);
    const [[stale, business], hasTotals] = await Promise.all([
      tx.getMany([keys.stale(), businessKey]),
      tx.hasStoredValue(keys.totals()),
    ]);
    if (hasTotals && !business) throw tx.damaged(businessKey);
    book.stale = Boolean(stale || (business && !hasTotals));
    return book;
  }

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.inTurn(async () => work(this.begin(this.resident)));
  }

  /** Stores all that `work` changes or, if it throws or the store fails, none of it. */
  write<Result>(work: Work<Result>): Promise<Result> {
    return this.inTurn(async () => {
      const tx = this.begin();
      const result = await work(tx);
      this.stale = (await tx.commit()) === 'stale';
      const changed = [...tx.changed];
      for (const key of changed) this.resident.delete(key);
      this.announce(keys => changed.some(key => keys.has(key)));
      return result;
    });
  }

  /** Writes many records in short transactions, so that an entry can be saved between any two. */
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
    const listener: Listener = touched => {
      if (!keysRead || !touched(keysRead)) return;
      keysRead = undefined;
      scheduleRefresh(runQuery);
    };
    const runQuery = (): void => {
      if (!this.listeners.has(listener)) return;
      this.read(tx => {
        keysRead = tx.values;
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
  async recordIds(): Promise<Record<Collection, string[]>> {
    const keys = await this.storage.getAllKeys();
    const idsUnder = (prefix: string) =>
      keys
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    return Object.fromEntries(
      COLLECTIONS.map(name => [name, idsUnder(this.keys.record(name, ''))]),
    ) as Record<Collection, string[]>;
  }

  /** Throws the derived keys away and makes them again from the records. */
  rebuild(): Promise<void> {
    return this.inTurn(() => this.rederive());
  }

  /** Lets `fill` build another book beside this one, then switches to it in one step. If `fill` fails, this one stays. */
  async replace(fill: (replacement: Book) => Promise<void>): Promise<void> {
    const keys = new BookKeys(this.keys.generation + 1);
    await this.removeKeys(this.keys.isOfAnotherBook);
    const replacement = new Book(this.storage, keys, this.options);
    await fill(replacement);
    await replacement.read(tx =>
      getListed(tx, [{ collection: 'business', id: BUSINESS_ID }]),
    );
    await this.inTurn(async () => {
      await writeMeta(this.storage, keys);
      this.keys = keys;
      this.resident.clear();
      this.announce(() => true);
    });
    // The switch stands even if this fails: the next replacement clears what is left.
    await this.removeKeys(keys.isOfAnotherBook).catch(() => undefined);
  }

  private begin(resident?: Map<string, unknown>): Transaction {
    return new Transaction(
      this.storage,
      this.keys,
      this.options.nowMs?.() ?? Date.now(),
      resident,
    );
  }

  private announce(touched: Parameters<Listener>[0]): void {
    for (const listener of [...this.listeners]) listener(touched);
  }

  private inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(async () => {
      if (this.stale) await this.rederive();
      try {
        return await job();
      } catch (error) {
        if (!(error instanceof DamagedIndex)) throw error;
        await this.rederive();
        return job();
      }
    });
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async rederive(): Promise<void> {
    this.stale = true;
    this.resident.clear();
    try {
      await this.storage.setMany({ [this.keys.stale()]: 'true' });
      await this.removeKeys(this.keys.isDerived);
      const ids = await this.recordIds();
      const batches = COLLECTIONS.flatMap(collection =>
        chunks(ids[collection], RECORDS_PER_WRITE).map(batch => ({
          collection,
          batch,
        })),
      );
      for (const [done, { collection, batch }] of batches.entries()) {
        this.options.onRebuild?.(done / batches.length);
        const tx = this.begin();
        for (const stored of await getListed(
          tx,
          batch.map(id => ({ collection, id })),
        ))
          await derive(tx, collection, undefined, stored);
        await tx.commit();
      }
      await this.storage.setMany({ [this.keys.stale()]: 'false' });
      this.stale = false;
      this.announce(() => true);
    } finally {
      this.options.onRebuild?.(undefined);
    }
  }

  private async removeKeys(unwanted: (key: string) => boolean): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(unwanted);
    for (const batch of chunks(keys, MAX_KEYS_PER_CALL))
      await this.storage.removeMany(batch);
  }
}
