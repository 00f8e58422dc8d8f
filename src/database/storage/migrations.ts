import { FORMAT_VERSION } from '../../domain/records';
import { BookKeys, getPageKey, getSuffixes } from '../keys';
import { markIndexesStale } from './journal';
import { type Meta, writeMeta } from './meta';
import {
  createRemoveSteps,
  createSetSteps,
  type KeyText,
  type ProgressListener,
  type ValueStore,
  type WriteStep,
} from './valueStore';

/** Returns the writes that bring a book to the next format. After any prefix of them, it must plan the same result again. */
type Migration = (store: ValueStore, keys: BookKeys) => Promise<WriteStep[]>;

/** Format 1's records are valid in format 2. List pages get new keys, and values that are now derived are removed. */
const planFormat2: Migration = async (store, keys) => {
  const allKeys = await store.listKeys();
  const listKey = keys.local('sync/doubts');
  const pageNumbers = getSuffixes(allKeys, `${listKey}/`).map(Number);
  const oldPageKeys = pageNumbers.map(number => `${listKey}/${number}`);
  const texts = await store.readTexts(oldPageKeys);
  const pages = pageNumbers.map((number, index): KeyText => [
    getPageKey(listKey, number),
    texts[index] ?? 'null',
  ]);
  const obsoletePrefixes = [
    `${keys.prefix}stale`,
    keys.local('sync/revisions'),
    keys.local('editLog/order'),
  ];
  const obsoleteKeys = allKeys.filter(key =>
    obsoletePrefixes.some(prefix => key.startsWith(prefix)),
  );
  return [
    ...createSetSteps(pages),
    ...createRemoveSteps([...oldPageKeys, ...obsoleteKeys]),
  ];
};

/** By the format that each one starts from. */
const MIGRATIONS: Record<number, Migration> = { 1: planFormat2 };

/** Brings the book to FORMAT_VERSION, and leaves its indexes marked for a rebuild. A kill at any point only repeats work. */
export async function migrate(
  store: ValueStore,
  { format, generation }: Meta,
  onProgress?: ProgressListener,
): Promise<void> {
  const keys = new BookKeys(generation);
  for (let from = format; from < FORMAT_VERSION; from++) {
    const planMigration = MIGRATIONS[from];
    if (!planMigration) throw new Error(`No migration from format ${from}`);
    const steps = [
      ...createSetSteps([markIndexesStale(keys)]),
      ...(await planMigration(store, keys)),
    ];
    for (const [index, step] of steps.entries()) {
      onProgress?.(index / steps.length);
      await store.write([step]);
    }
    await writeMeta(store, { format: from + 1, generation });
  }
}
