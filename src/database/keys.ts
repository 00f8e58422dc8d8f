import type { Day, Month } from '../domain/calendar/days';
import type { Collection } from '../domain/records';

export const FORMAT_VERSION = 1;
export const META_KEY = 'meta';
export const PARTY_SHARDS = 256;

/** Android's SQLite takes 999 variables in a statement. */
export const MAX_KEYS_PER_CALL = 800;

/** The keys of one book. A replacement is filled under the next generation, then switched to. */
export class BookKeys {
  readonly prefix: string;
  readonly derivedPrefix: string;

  constructor(readonly generation: number) {
    this.prefix = `b${generation}/`;
    this.derivedPrefix = `${this.prefix}d/`;
  }

  record = (collection: Collection, id: string): string =>
    `${this.prefix}r/${collection}/${id}`;
  versions = (entryId: string): string => `${this.prefix}versions/${entryId}`;
  local = (name: string): string => `${this.prefix}local/${name}`;
  /** True while the derived keys do not match the records. */
  stale = (): string => `${this.prefix}stale`;

  totals = (): string => `${this.derivedPrefix}totals`;
  catalog = (): string => `${this.derivedPrefix}catalog`;
  parties = (shard: number): string => `${this.derivedPrefix}parties/${shard}`;
  ledger = (partyId: string): string =>
    `${this.derivedPrefix}ledger/${partyId}`;
  cashbook = (): string => `${this.derivedPrefix}cashbook`;
  tally = (when: Day | Month): string => `${this.derivedPrefix}tally/${when}`;
  photos = (entryId: string): string =>
    `${this.derivedPrefix}photos/${entryId}`;
  queue = (name: string): string => `${this.derivedPrefix}queue/${name}`;

  isDerived = (key: string): boolean => key.startsWith(this.derivedPrefix);
  isOfAnotherBook = (key: string): boolean =>
    /^b\d+\//.test(key) && !key.startsWith(this.prefix);
}
