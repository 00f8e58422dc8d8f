import type { Head } from '../../src/domain/cloud/head';
import { sumOf } from '../../src/domain/money/amounts';
import {
  type Collection,
  parseRecord,
  type Records,
} from '../../src/domain/records';
import { newId } from '../../src/domain/records/ids';
import type { Cloud, CloudDocument, Revision } from '../../src/sync/cloud';
import { getStoredAtMs } from '../../src/sync/receive';

interface StoredDocument extends CloudDocument {
  collection: Collection;
  fields: Records[Collection];
}

const MAX_CLOCK_LEAD_MS = 300_000;

function clone<Value>(value: Value): Value {
  return value && JSON.parse(JSON.stringify(value));
}

function compareDocuments(a: CloudDocument, b: CloudDocument): number {
  return (
    getStoredAtMs(a) - getStoredAtMs(b) ||
    (a.id < b.id ? -1 : Number(a.id > b.id))
  );
}

/** One account in Firestore, with its rules and its billed reads. test/cloud/sync.test.js runs the same cases on the emulator. */
export class MemoryFirestore {
  readonly documents = new Map<string, StoredDocument>();
  readonly journalChunks = new Map<string, string>();
  readonly head: Head = { changeCount: 0, jobs: {}, planVersion: 0 };
  readonly account = { uid: newId(), email: 'owner@example.com' };
  limits = { newest: 100, page: 1000, push: 20 };
  readCount = 0;
  /** The calls to the function that gives the server's time. */
  callCount = 0;
  /** How long before it becomes visible a write gets its `serverTime`. */
  lagMs = (): number => 0;
  forbids = (_record: object): boolean => false;

  constructor(public timeMs: number) {}

  nowMs = (): number => this.timeMs;

  pass(durationMs: number): void {
    this.timeMs += durationMs;
  }

  connect(): Cloud {
    const read = <Value>(value: Value, documentCount = 1): Value => {
      this.readCount += Math.max(1, documentCount);
      return clone(value);
    };
    const listAll = (collection: Collection): StoredDocument[] =>
      [...this.documents.values()].filter(
        stored => stored.collection === collection,
      );
    return {
      account: this.account,
      limits: this.limits,
      nowMs: async () => {
        this.callCount++;
        return this.timeMs;
      },
      getHead: async () => read(this.head),
      get: async ({ collection, id }) =>
        read(this.documents.get(`${collection}/${id}`)),
      list: async (collection, { sinceMs, limit, newestFirst, after }) => {
        const sign = newestFirst ? -1 : 1;
        const page = listAll(collection)
          .filter(stored => getStoredAtMs(stored) >= sinceMs)
          .filter(
            stored => !after || sign * compareDocuments(stored, after) > 0,
          )
          .sort((a, b) => sign * compareDocuments(a, b))
          .slice(0, limit);
        return read(page, page.length);
      },
      revisionSum: async collection => {
        const all = listAll(collection);
        return read(
          sumOf(all, ({ rev }) => rev),
          Math.ceil(all.length / 1000),
        );
      },
      push: async revisions => this.commit(clone(revisions)),
      getJournalChunk: async (id, index) =>
        read(this.journalChunks.get(`${id}-${index}`)),
      putJournalChunk: async (id, index, json) =>
        void this.journalChunks.set(`${id}-${index}`, json),
      openJournal: async ({ id, chunkCount }) => {
        this.head.jobs[id] = chunkCount;
        this.head.changeCount++;
      },
      removeJournal: async ({ id, chunkCount }) => {
        for (let index = 0; index < chunkCount; index++)
          this.journalChunks.delete(`${id}-${index}`);
        delete this.head.jobs[id];
        this.head.changeCount++;
      },
    };
  }

  /** Writes past the rules, and leaves the head alone. */
  store(
    { collection, record, rev, lostEditIds }: Revision,
    atMs = this.timeMs,
  ): void {
    this.documents.set(`${collection}/${record.id}`, {
      collection,
      id: record.id,
      fields: record,
      rev,
      lostEditIds,
      serverTime: {
        seconds: Math.floor(atMs / 1000),
        nanoseconds: (atMs % 1000) * 1e6,
      },
    });
  }

  /** A new edit by the server, as a restore writes it. */
  edit(collection: Collection, id: string, changes: object): void {
    const { fields, rev } = this.documents.get(
      `${collection}/${id}`,
    ) as StoredDocument;
    const record = {
      ...fields,
      ...changes,
      updatedAt: this.timeMs,
      editId: newId(),
    };
    this.store({ collection, record, rev: rev + 1 });
    this.head.changeCount++;
  }

  private commit(revisions: readonly Revision[]): 'stored' | 'refused' {
    const atMs = this.timeMs - this.lagMs();
    const isAllowed = ({ collection, record, rev }: Revision): boolean => {
      const stored = this.documents.get(`${collection}/${record.id}`);
      return (
        rev === (stored?.rev ?? 0) + 1 &&
        record.updatedAt >= (stored?.fields.updatedAt ?? 0) &&
        record.updatedAt <= atMs + MAX_CLOCK_LEAD_MS &&
        parseRecord(collection, record) !== undefined &&
        !this.forbids(record)
      );
    };
    if (!revisions.every(isAllowed)) return 'refused';
    for (const revision of revisions) this.store(revision, atMs);
    this.head.changeCount++;
    return 'stored';
  }
}
