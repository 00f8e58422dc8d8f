import {
  BUSINESS_ID,
  COLLECTIONS,
  type Entry,
  findReferringFields,
  type RecordRef,
} from '../../domain/records';
import { chunks } from '../../utils/chunks';
import { groupBy } from '../../utils/groupBy';
import { parseJson } from '../../utils/json';
import { listIndexedRefs } from '../derived/recordIds';
import { INDEX_VERSION } from '../derived/types';
import { IndexBatch, type RecordChange } from '../derived/updateIndexes';
import { rebuildEditLogOrder } from '../editLog';
import {
  type BookKeys,
  type KeyedRef,
  MAX_KEYS_PER_CALL,
  parseRecordKey,
} from '../keys';
import {
  markIndexesCurrent,
  markIndexesStale,
  recoverJournal,
} from '../storage/journal';
import { createManifest } from '../storage/manifest';
import {
  createRemoveSteps,
  createSetSteps,
  type ProgressListener,
  type ValueStore,
} from '../storage/valueStore';
import type { Stored } from '../stored';
import { Transaction } from '../transaction';
import { damageReport } from './lostRecords';
import { describeLostRecords, findSubstitute } from './salvage';

/** The part of the progress bar that stands for reading the records. */
const READ_FRACTION = 0.7;
/** Keeps the report far below the size that Android can read back. */
const MAX_REPORTED_RECORDS = 500;

/** One rebuild. It derives everything in memory before it writes, so the book is readable even if the disk is full. */
class Rebuild {
  private readonly tx: Transaction;
  private readonly deletedPartyIds = new Set<string>();
  private readonly batch = new IndexBatch(this.deletedPartyIds);
  private readonly lostRefs: RecordRef[] = [];
  private readonly unparsableKeys: string[] = [];

  constructor(
    private readonly store: ValueStore,
    private readonly allKeys: readonly string[],
    private readonly oldIndexes: Transaction,
    private readonly onProgress?: ProgressListener,
  ) {
    this.tx = new Transaction(
      store,
      oldIndexes.keys,
      oldIndexes.nowMs,
      'rebuild',
    );
  }

  async run(hasIncompleteChange: boolean): Promise<void> {
    const { tx } = this;
    const refs = await this.listExpectedRefs();
    const onProgress = refs.length > 0 ? this.onProgress : undefined;
    const batches = chunks(refs, MAX_KEYS_PER_CALL);
    for (const [batchIndex, batchRefs] of batches.entries()) {
      onProgress?.((batchIndex / batches.length) * READ_FRACTION);
      await this.addRecords(batchRefs);
    }
    createManifest(tx);
    await this.batch.apply(tx);
    await rebuildEditLogOrder(tx, this.allKeys);
    if (this.lostRefs.length > 0 || hasIncompleteChange)
      await this.reportDamage(hasIncompleteChange);
    await this.writeChanges(fraction =>
      onProgress?.(READ_FRACTION + fraction * (1 - READ_FRACTION)),
    );
  }

  /** Returns the stored records and those that should be, in the order of COLLECTIONS, so that parties precede their entries. */
  private async listExpectedRefs(): Promise<KeyedRef[]> {
    const { keys } = this.tx;
    const indexedRefs = await listIndexedRefs(
      new Transaction(this.store, keys, this.tx.nowMs),
      this.allKeys,
    );
    if (this.allKeys.some(keys.isRecord))
      indexedRefs.push({ collection: 'business', id: BUSINESS_ID });
    const storedRefs = this.allKeys.filter(keys.isRecord).map(parseRecordKey);
    const storedByCollection = groupBy(storedRefs, ref => ref.collection);
    const indexedByCollection = groupBy(indexedRefs, ref => ref.collection);
    return COLLECTIONS.flatMap(collection => {
      const refs: KeyedRef[] = storedByCollection.get(collection) ?? [];
      const missingIds = new Set(
        indexedByCollection.get(collection)?.map(ref => ref.id),
      );
      for (const { id } of refs) missingIds.delete(id);
      return refs.concat(
        [...missingIds].map(id => ({
          collection,
          id,
          key: keys.record(collection, id),
        })),
      );
    });
  }

  private async addRecords(refs: readonly KeyedRef[]): Promise<void> {
    const texts = await this.store.readTexts(refs.map(ref => ref.key));
    const changes: RecordChange[] = [];
    for (let index = 0; index < refs.length; index++) {
      const ref = refs[index] as KeyedRef;
      const parsed = parseJson<Stored>(texts[index]);
      const stored =
        parsed?.record?.id === ref.id
          ? parsed
          : await this.recoverRecord(ref, texts[index] ?? null);
      if (!stored) continue;
      if (ref.collection === 'parties' && stored.record.deleted)
        this.deletedPartyIds.add(ref.id);
      changes.push({
        collection: ref.collection,
        before: undefined,
        after: stored,
      });
    }
    this.batch.add(changes);
  }

  /** Quarantines the damaged `text`, and stores a substitute for the record if there is one. */
  private async recoverRecord(
    { key, ...ref }: KeyedRef,
    text: string | null,
  ): Promise<Stored | undefined> {
    const { tx } = this;
    if (text !== null) tx.set(tx.keys.quarantine(ref.collection, ref.id), text);
    const { record, isExact } = await findSubstitute(this.oldIndexes, ref, () =>
      this.findReferringEntry(ref),
    );
    if (!isExact) this.lostRefs.push(ref);
    if (!record) {
      if (text !== null) this.unparsableKeys.push(key);
      return undefined;
    }
    const stored: Stored = { record, syncState: 'local' };
    tx.set(key, stored);
    return stored;
  }

  /** Every entry counts as referring to the business. */
  private async findReferringEntry(ref: RecordRef): Promise<Entry | undefined> {
    const prefix = this.tx.keys.record('entries', '');
    const refersToRecord = (entry: Entry): boolean =>
      ref.collection === 'business' ||
      findReferringFields('entries', entry, ref).length > 0;
    for (const keys of chunks(
      this.allKeys.filter(key => key.startsWith(prefix)),
      MAX_KEYS_PER_CALL,
    )) {
      const texts = await this.store.readTexts(keys);
      const entry = texts
        .flatMap(text => parseJson<Stored<'entries'>>(text)?.record ?? [])
        .find(refersToRecord);
      if (entry) return entry;
    }
    return undefined;
  }

  private async reportDamage(hasIncompleteChange: boolean): Promise<void> {
    const earlier = await damageReport.get(this.tx);
    const reported = earlier?.lostRecords ?? [];
    const newRefs = this.lostRefs.filter(
      ref =>
        !reported.some(
          lost => lost.collection === ref.collection && lost.id === ref.id,
        ),
    );
    const lostRecords = reported.concat(
      await describeLostRecords(this.oldIndexes, newRefs),
    );
    damageReport.set(this.tx, {
      lostRecords: lostRecords.slice(0, MAX_REPORTED_RECORDS),
      hasUnlistedLoss:
        hasIncompleteChange ||
        lostRecords.length > MAX_REPORTED_RECORDS ||
        earlier?.hasUnlistedLoss,
    });
  }

  /** The report and the quarantined texts are stored before the evidence for them is removed. */
  private async writeChanges(onProgress: ProgressListener): Promise<void> {
    const { keys } = this.tx;
    const changes = await this.tx.takeChanges();
    const writtenKeys = new Set(changes.map(change => change[0]));
    const obsoleteKeys = this.allKeys.filter(
      key => keys.isDerived(key) && !writtenKeys.has(key),
    );
    await this.store.writeOrDefer(
      [
        ...createSetSteps([
          markIndexesStale(keys),
          ...changes.filter(change => !keys.isDerived(change[0])),
        ]),
        ...createRemoveSteps([...this.unparsableKeys, ...obsoleteKeys]),
        ...createSetSteps([
          ...changes.filter(change => keys.isDerived(change[0])),
          markIndexesCurrent(keys),
        ]),
      ],
      onProgress,
    );
  }
}

/** Completes an interrupted change, then derives every index from the records. A damaged record is set aside and reported. */
export async function rebuildIndexes(
  store: ValueStore,
  keys: BookKeys,
  nowMs: number,
  onProgress?: ProgressListener,
): Promise<void> {
  const journalOutcome = await recoverJournal(store, keys);
  const [indexVersion] = await store.readTexts([keys.indexVersion()]);
  // Indexes of another version, or half written, may have any shape, so they are read as empty.
  const oldIndexes = new Transaction(
    store,
    keys,
    nowMs,
    indexVersion === String(INDEX_VERSION) ? 'normal' : 'rebuild',
  );
  await new Rebuild(store, await store.listKeys(), oldIndexes, onProgress).run(
    journalOutcome === 'incomplete',
  );
}
