import type { Collection, RecordRef } from '../domain/records';

export const META_KEY = 'meta';

/** Android's SQLite takes 999 variables in a statement. */
export const MAX_KEYS_PER_CALL = 800;

const PAGE_SEPARATOR = '#';

export function getPageKey(rootKey: string, pageNumber: number): string {
  return `${rootKey}${PAGE_SEPARATOR}${pageNumber}`;
}

/** Returns the generation of the book that `key` belongs to, or undefined for a key outside any book. */
export function getGeneration(key: string): number | undefined {
  const digits = /^b(\d+)\//.exec(key)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Returns the rest of each key that starts with `prefix`. */
export function getSuffixes(keys: readonly string[], prefix: string): string[] {
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

export interface KeyedRef extends RecordRef {
  key: string;
}

/** The inverse of `BookKeys.record`. */
export function parseRecordKey(key: string): KeyedRef {
  const idStart = key.lastIndexOf('/') + 1;
  const collectionStart = key.lastIndexOf('/', idStart - 2) + 1;
  return {
    collection: key.slice(collectionStart, idStart - 1) as Collection,
    id: key.slice(idStart),
    key,
  };
}

/** Hashes `text` to a number below `shardCount`. Changing the hash needs a new INDEX_VERSION. */
export function getShardNumber(text: string, shardCount: number): number {
  let shard = 0;
  for (let index = 0; index < text.length; index++)
    shard = (shard * 31 + text.charCodeAt(index)) % shardCount;
  return shard;
}

/** The keys of one book. A replacement is filled under the next generation, then switched to. */
export class BookKeys {
  readonly prefix: string;
  private readonly derivedPrefix: string;
  private readonly recordPrefix: string;
  private readonly shardKeysByName = new Map<string, readonly string[]>();

  constructor(readonly generation: number) {
    this.prefix = `b${generation}/`;
    this.derivedPrefix = `${this.prefix}d/`;
    this.recordPrefix = `${this.prefix}r/`;
  }

  record = (collection: Collection, id: string): string =>
    `${this.recordPrefix}${collection}/${id}`;
  /** Keeps the text of a record that could not be parsed. */
  quarantine = (collection: Collection, id: string): string =>
    `${this.prefix}quarantine/${collection}/${id}`;
  versions = (entryId: string): string => `${this.prefix}versions/${entryId}`;
  local = (name: string): string => `${this.prefix}local/${name}`;
  derived = (name: string): string => this.derivedPrefix + name;
  /** The keys of all shards of the derived value `name`. Reusing the strings saves hashing them on each read. */
  shards = (name: string, shardCount: number): readonly string[] => {
    const keys =
      this.shardKeysByName.get(name) ??
      Array.from({ length: shardCount }, (_, shard) =>
        this.derived(`${name}/${shard}`),
      );
    this.shardKeysByName.set(name, keys);
    return keys;
  };
  journal = (chunk: number | string): string =>
    `${this.prefix}journal/${chunk}`;
  /** Equals INDEX_VERSION only while the derived keys match the records. */
  indexVersion = (): string => `${this.prefix}indexVersion`;

  isRecord = (key: string): boolean => key.startsWith(this.recordPrefix);
  isDerived = (key: string): boolean => key.startsWith(this.derivedPrefix);
  /** A derived key that no parent page refers to. */
  isDerivedRoot = (key: string): boolean =>
    this.isDerived(key) && !key.includes(PAGE_SEPARATOR);
  isOfAnotherBook = (key: string): boolean =>
    !key.startsWith(this.prefix) && getGeneration(key) !== undefined;
}
