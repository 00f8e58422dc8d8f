import type { Collection } from '../../domain/records';
import type { Stored } from '../stored';
import type { Transaction } from '../transaction';

/** Raise it when a derived key is added or changes shape. A book stored with another value is rebuilt as it opens. */
export const INDEX_VERSION = 14;

/** Derived keys that follow the records of some collections. A save, a job and a rebuild all go through these two functions. */
export interface Index<C extends Collection, Row = unknown> {
  /**
   * Returns the part of a record that the index depends on, or undefined to leave the record out.
   * `isLive` is false for a deleted record, and for an entry whose party is deleted.
   */
  toRow: (stored: Stored<C>, isLive: boolean, collection: C) => Row | undefined;
  /** Applies the rows of any number of records, in any order. An edited record has a row in both lists. */
  update(tx: Transaction, removed: Row[], added: Row[]): Promise<unknown>;
}
