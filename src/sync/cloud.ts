import type { Head } from '../domain/cloud/head';
import type { Collection, RecordRef, Records } from '../domain/records';

/** A version of a record, with its number in the cloud. */
export interface Revision<C extends Collection = Collection> {
  collection: C;
  record: Records[C];
  rev: number;
  /** Tells a phone that holds one of these edits that it lost a conflict. */
  lostEditIds?: string[];
}

/** A document as it comes from the cloud, not yet checked. */
export interface CloudDocument {
  id: string;
  fields: unknown;
  rev: number;
  lostEditIds?: string[];
  serverTime: { seconds: number; nanoseconds: number };
}

export interface ListRequest {
  sinceMs: number;
  limit: number;
  newestFirst?: boolean;
  /** The last document of the page before. */
  after?: CloudDocument;
}

/** A job's revisions, stored as JSON chunks before any of them is pushed. */
export interface Journal {
  id: string;
  chunkCount: number;
}

/** One account's book in the cloud. A call that rejects may have been carried out all the same. */
export interface Cloud {
  account: { uid: string; email: string };
  /** How many documents go in a pull's first look, in each later page, and in a push. */
  limits: { newest: number; page: number; push: number };
  nowMs(): Promise<number>;
  /** `push`, `openJournal` and `removeJournal` each raise its `changeCount` by one. */
  getHead(): Promise<Head>;
  get(ref: RecordRef): Promise<CloudDocument | undefined>;
  /** In the order of `serverTime`, then id. */
  list(collection: Collection, request: ListRequest): Promise<CloudDocument[]>;
  revisionSum(collection: Collection): Promise<number>;
  /** Stores all of them or none. Each `rev` must be one above the stored one. */
  push(revisions: readonly Revision[]): Promise<'stored' | 'refused'>;
  getJournalChunk(
    journalId: string,
    index: number,
  ): Promise<string | undefined>;
  putJournalChunk(
    journalId: string,
    index: number,
    json: string,
  ): Promise<void>;
  /** Lists `journal` in the head, which commits its job. */
  openJournal(journal: Journal): Promise<void>;
  /** Deletes the chunks, and then takes `journal` out of the head. */
  removeJournal(journal: Journal): Promise<void>;
}
