import isEqual from 'fast-deep-equal';
import {
  type Book,
  getManyStored,
  getRevisionSum,
  type Transaction,
} from '../database';
import { pullState } from '../database/syncValues';
import { sumOf } from '../domain/money/amounts';
import { type Collection, COLLECTIONS } from '../domain/records';
import type { CloudDocument } from './cloud';
import { applyJournals, type DownloadedJournal } from './journal';
import { storeDocuments } from './receive';
import { requireLink, type Run } from './run';

/** What a pull has fetched and not yet stored. */
export class Download {
  /** By collection, the server time before which every document is here or in the book. */
  readonly cursors: Partial<Record<Collection, number>> = {};
  journals: DownloadedJournal[] = [];
  private documents: Partial<Record<Collection, Map<string, CloudDocument>>> =
    {};

  add(collection: Collection, documents: readonly CloudDocument[]): void {
    const documentsById = (this.documents[collection] ??= new Map());
    for (const document of documents) documentsById.set(document.id, document);
  }

  /** Returns the sum of `rev` that the book will have once the documents are stored. */
  async getRevisionSum(
    tx: Transaction,
    collection: Collection,
  ): Promise<number> {
    return (
      (await getRevisionSum(tx, collection)) +
      (await countNewRevisions(tx, collection, this.list(collection)))
    );
  }

  async store(tx: Transaction, run: Run): Promise<void> {
    await requireLink(tx, run);
    await applyJournals(tx, run, this.journals);
    for (const collection of COLLECTIONS)
      await storeDocuments(tx, run, collection, this.list(collection));
    pullState.set(tx, { ...(await pullState.get(tx)), ...this.cursors });
  }

  /** Call once `store` has been committed. */
  clear(): void {
    this.journals = [];
    this.documents = {};
  }

  private list(collection: Collection): CloudDocument[] {
    return [...(this.documents[collection]?.values() ?? [])];
  }
}

/** Returns by how much `documents` would raise the book's sum of `rev`. */
export async function countNewRevisions(
  tx: Transaction,
  collection: Collection,
  documents: readonly CloudDocument[],
): Promise<number> {
  const stored = await getManyStored(
    tx,
    collection,
    documents.map(({ id }) => id),
  );
  return sumOf([...documents.entries()], ([index, { rev }]) =>
    Math.max(0, rev - (stored[index]?.marks?.rev ?? 0)),
  );
}

/** Each book's unfinished download, with the account and the cursors that it started from. */
const pendingDownloads = new WeakMap<
  Book,
  { origin: unknown; download: Download }
>();

/** Returns the download that a failed pull left, if it still fits the book, or else a new one. */
export async function openDownload({ book, cloud }: Run): Promise<Download> {
  const cursors = await book.read(pullState.get);
  const origin = [cloud.account.uid, cursors];
  const pending = pendingDownloads.get(book);
  if (pending && isEqual(pending.origin, origin)) return pending.download;

  const download = new Download();
  for (const collection of COLLECTIONS)
    download.cursors[collection] = cursors?.[collection];
  pendingDownloads.set(book, { origin, download });
  return download;
}

export function closeDownload({ book }: Run): void {
  pendingDownloads.delete(book);
}
