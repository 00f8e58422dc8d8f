import { partyEffectMinor } from '../../src/domain/ledger/postings';
import { isRepairEdit } from '../../src/sync/amend';
import { FaultyStorage } from '../unit/support/books';

const UNTYPED_FIELD =
  /^(updatedAt|editId|createdAt|enteredAt|deletedAt|remoteKey|syncState)$/;

/** Returns what a version says, without the fields that nobody types. */
export function getContentKey(record) {
  return JSON.stringify(
    Object.keys(record)
      .filter(
        field => !UNTYPED_FIELD.test(field) && record[field] !== undefined,
      )
      .sort()
      .map(field => [field, record[field]]),
  );
}

export function getDebtKey(entry) {
  return `${entry.partyId} ${entry.id} ${partyEffectMinor(entry)}`;
}

function getCurrency({ currency, creditLimitCurrency }) {
  return currency ?? creditLimitCurrency;
}

export function createHistory() {
  return {
    /** Content keys of the versions that a user saved, and of those that were then edited on a phone that held them. */
    saved: new Set(),
    superseded: new Set(),
    /** Every version on any disk, by its id and `updatedAt`. */
    versions: new Map(),
    /** Debt keys of the entries that a phone held when it deleted their party. */
    deletedKnowingly: new Set(),
    /** The entry ids of each job that adds entries. */
    jobs: [],
  };
}

/** Records in `history` every version that reaches the disk, so that the checks need not rely on the sync engine. */
export class RecordingStorage extends FaultyStorage {
  constructor(history) {
    super();
    this.history = history;
  }

  async setMany(entries) {
    const keys = Object.keys(entries).filter(key => key.includes('/r/'));
    const oldTexts = keys.map(key => this.values.get(key) ?? '{}');
    await super.setMany(entries);
    for (const [index, key] of keys.entries()) {
      const { record, syncState, marks } = JSON.parse(entries[key]);
      this.history.versions.set(`${record.id} ${record.updatedAt}`, record);
      if (syncState === 'synced' || record.editId === marks?.relayedId)
        continue;
      const before = JSON.parse(oldTexts[index]).record;
      if (record.editId !== before?.editId)
        this.#recordEdit(key, before, record);
    }
  }

  /** A pull converts a version to the book's currency in the write that receives it, and dates the result 1 ms later. */
  #recordConversion(record) {
    const { versions, superseded } = this.history;
    const base = versions.get(`${record.id} ${record.updatedAt - 1}`);
    if (base && getCurrency(base) !== getCurrency(record))
      superseded.add(getContentKey(base));
  }

  #recordEdit(key, before, record) {
    const { saved, superseded, deletedKnowingly } = this.history;
    // A difference entry is derived from its count.
    const isTyped =
      !isRepairEdit(record) &&
      record.editId !== 'built-in' &&
      record.reason !== 'count';
    if (isTyped) saved.add(getContentKey(record));
    if (before) superseded.add(getContentKey(before));
    if (!isTyped) this.#recordConversion(record);
    if (!key.includes('/parties/') || !record.deleted || before?.deleted)
      return;

    const entryPrefix = key.replace(/parties\/.*/, 'entries/');
    for (const [entryKey, text] of this.values) {
      if (!entryKey.startsWith(entryPrefix)) continue;
      // A split creates a deleted party's twin before it moves the entries there.
      const entry = JSON.parse(text).record;
      if (entry.deleted || (before && entry.partyId !== record.id)) continue;
      deletedKnowingly.add(getDebtKey({ ...entry, partyId: record.id }));
    }
  }
}
