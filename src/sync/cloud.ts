import type { Collection, RecordRef, Records } from '../domain/records';

/** A version of a record, with its number in the cloud. */
export interface Revision<C extends Collection = Collection> {
  collection: C;
  record: Records[C];
  rev: number;
}

/** A document as it comes from the cloud, not yet checked. */
export interface CloudDocument {
  id: string;
  fields: unknown;
  rev: number;
  serverTime: { seconds: number; nanoseconds: number };
}

export interface ListRequest {
  sinceMs: number;
  limit: number;
  newestFirst?: boolean;
  /** The last document of the page before. */
  after?: CloudDocument;
}

/** One account's book in the cloud. A call that rejects may have been carried out all the same. */
export interface Cloud {
  account: { uid: string; email: string };
  /** How many documents go in a pull's first look, in each later page, and in a push. */
  limits: { newest: number; page: number; push: number };
  nowMs(): Promise<number>;
  get(ref: RecordRef): Promise<CloudDocument | undefined>;
  /** In the order of `serverTime`, then id. */
  list(collection: Collection, request: ListRequest): Promise<CloudDocument[]>;
  revisionSum(collection: Collection): Promise<number>;
  /** Stores all of them or none. Each `rev` must be one above the stored one. */
  push(revisions: readonly Revision[]): Promise<'stored' | 'refused'>;
}
