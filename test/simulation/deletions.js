import { getDefinition } from '../../src/domain/records';
import { isUndone } from '../../src/domain/repeats/occurrences';

/** Records when the server first saw each current deletion, in a push or in a listed journal. */
export class DeletionTracker {
  /** By the record's path. */
  timesMs = new Map();
  #chunks = new Map();
  #journalTimesMsByEditId = new Map();

  constructor(server) {
    this.server = server;
  }

  track(cloud) {
    return {
      ...cloud,
      push: async revisions => {
        const result = await cloud.push(revisions);
        if (result === 'stored') this.#recordPush(revisions);
        return result;
      },
      putJournalChunk: (id, index, json) => {
        this.#chunks.set(`${id}-${index}`, json);
        return cloud.putJournalChunk(id, index, json);
      },
      openJournal: async journal => {
        await cloud.openJournal(journal);
        this.#recordJournal(journal);
      },
    };
  }

  #recordJournal({ id, chunkCount }) {
    for (let index = 0; index < chunkCount; index++)
      for (const { record } of JSON.parse(this.#chunks.get(`${id}-${index}`)))
        if (!this.#journalTimesMsByEditId.has(record.editId))
          this.#journalTimesMsByEditId.set(record.editId, this.server.nowMs());
  }

  #recordPush(revisions) {
    for (const { collection, record } of revisions) {
      if (getDefinition(collection).bin.policy !== 'listed') continue;
      const path = `${collection}/${record.id}`;
      const seenAtMs =
        this.#journalTimesMsByEditId.get(record.editId) ?? this.server.nowMs();
      if (!record.deleted || isUndone(record)) this.timesMs.delete(path);
      else if (!this.timesMs.has(path)) this.timesMs.set(path, seenAtMs);
    }
  }
}
