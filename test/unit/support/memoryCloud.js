import { startOfDayMs } from '../../../src/domain/calendar/days';
import { newId } from '../../../src/domain/records/ids';
import { sumOf } from '../../../src/domain/money/amounts';
import { parseRecord } from '../../../src/domain/records';
import { TODAY } from './books';

const copyOf = value => value && JSON.parse(JSON.stringify(value));
const order = (a, b) => a.atMs - b.atMs || (a.id < b.id ? -1 : +(a.id > b.id));

/** One account in Firestore, with its rules. test/cloud/sync.test.js holds it to the real thing. */
export class MemoryServer {
  timeMs = startOfDayMs(TODAY);
  documents = new Map();
  account = { uid: newId(), email: 'owner@example.com' };
  limits = { newest: 100, page: 1000, push: 20 };
  documentsListed = 0;
  /** How long before it becomes visible a write gets its `serverTime`. */
  lagMs = () => 0;
  forbids = () => false;

  nowMs = () => this.timeMs;

  pass(ms) {
    this.timeMs += ms;
  }

  connect() {
    const all = name =>
      [...this.documents.values()].filter(doc => doc.collection === name);
    return {
      account: this.account,
      limits: this.limits,
      nowMs: async () => this.timeMs,
      get: async ({ collection, id }) =>
        copyOf(this.documents.get(`${collection}/${id}`)),
      list: async (collection, { sinceMs, limit, newestFirst, after }) => {
        const sign = newestFirst ? -1 : 1;
        const page = all(collection)
          .filter(doc => doc.atMs >= sinceMs)
          .filter(doc => !after || sign * order(doc, after) > 0)
          .sort((a, b) => sign * order(a, b))
          .slice(0, limit);
        this.documentsListed += page.length;
        return copyOf(page);
      },
      revisionSum: async collection => sumOf(all(collection), doc => doc.rev),
      push: async revisions => this.#commit(copyOf(revisions)),
    };
  }

  #commit(revisions) {
    const atMs = this.timeMs - this.lagMs();
    const allowed = ({ collection, record, rev }) => {
      const stored = this.documents.get(`${collection}/${record.id}`);
      return (
        rev === (stored?.rev ?? 0) + 1 &&
        record.updatedAt >= (stored?.fields.updatedAt ?? 0) &&
        record.updatedAt <= atMs + 300_000 &&
        parseRecord(collection, record) &&
        !this.forbids(record)
      );
    };
    if (!revisions.every(allowed)) return 'refused';
    for (const revision of revisions) this.store(revision, atMs);
    return 'stored';
  }

  /** Writes past the rules, as a Cloud Function does. */
  store({ collection, record, rev }, atMs = this.timeMs) {
    this.documents.set(`${collection}/${record.id}`, {
      collection,
      id: record.id,
      fields: record,
      rev,
      atMs,
      serverTime: {
        seconds: Math.floor(atMs / 1000),
        nanoseconds: (atMs % 1000) * 1e6,
      },
    });
  }

  /** A new edit by the server, as a restore writes it. */
  edit(collection, id, changes) {
    const { fields, rev } = this.documents.get(`${collection}/${id}`);
    const edited = { updatedAt: this.timeMs, editId: newId() };
    const record = { ...fields, ...changes, ...edited };
    this.store({ collection, record, rev: rev + 1 });
  }
}
