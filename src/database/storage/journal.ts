import { newId } from '../../domain/records/ids';
import { parseJson } from '../../utils/json';
import { INDEX_VERSION } from '../derived/types';
import { type BookKeys, MAX_KEYS_PER_CALL } from '../keys';
import {
  createRemoveSteps,
  createSetSteps,
  type KeyText,
  type ProgressListener,
  type ValueStore,
} from './valueStore';

/** In UTF-16 units before escaping. Android cannot read back a value of 2 MB. */
const MAX_CHUNK_LENGTH = 128_000;

interface JournalChunk {
  changeId: string;
  /** Only on the last chunk. Storing that chunk commits the change. */
  chunkCount?: number;
  entries: readonly KeyText[];
}

export function markIndexesStale(keys: BookKeys): KeyText {
  return [keys.indexVersion(), '0'];
}

export function markIndexesCurrent(keys: BookKeys): KeyText {
  return [keys.indexVersion(), String(INDEX_VERSION)];
}

function splitByLength(entries: readonly KeyText[]): KeyText[][] {
  let part: KeyText[] = [];
  const parts = [part];
  let partLength = 0;
  for (const entry of entries) {
    if (partLength > MAX_CHUNK_LENGTH) {
      part = [];
      parts.push(part);
      partLength = 0;
    }
    part.push(entry);
    partLength += entry[0].length + entry[1].length;
  }
  return parts;
}

/** Stores `entries` as journal chunks, and returns their keys, last first. If it rejects, the change is not committed. */
async function writeJournal(
  store: ValueStore,
  keys: BookKeys,
  entries: readonly KeyText[],
): Promise<string[]> {
  const changeId = newId();
  const parts = splitByLength(entries);
  const chunkKeys = parts.map((_, index) => keys.journal(index)).reverse();
  try {
    for (const [index, part] of parts.entries()) {
      const isLast = index === parts.length - 1;
      const chunk: JournalChunk = {
        changeId,
        chunkCount: isLast ? parts.length : undefined,
        entries: part,
      };
      const chunkEntry: KeyText = [keys.journal(index), JSON.stringify(chunk)];
      await store.write(
        createSetSteps(
          isLast ? [chunkEntry, markIndexesStale(keys)] : [chunkEntry],
        ),
      );
    }
  } catch (error) {
    await store.writeOrDefer(createRemoveSteps(chunkKeys));
    throw error;
  }
  return chunkKeys;
}

/**
 * Stores all of `entries` or none. A change too large for one call first stores all that cannot be
 * derived in a journal. After a crash, `recoverJournal` and a rebuild then complete it.
 */
export async function commitAtomically(
  store: ValueStore,
  keys: BookKeys,
  entries: readonly KeyText[],
  onProgress?: ProgressListener,
): Promise<void> {
  if (entries.length === 0) return;
  if (entries.length <= MAX_KEYS_PER_CALL)
    return store.write(createSetSteps(entries));

  const sources = entries.filter(entry => !keys.isDerived(entry[0]));
  const chunkKeys = await writeJournal(store, keys, sources);
  await store.writeOrDefer(
    [
      ...createSetSteps(sources),
      ...createRemoveSteps(chunkKeys),
      ...createSetSteps([
        ...entries.filter(entry => keys.isDerived(entry[0])),
        markIndexesCurrent(keys),
      ]),
    ],
    onProgress,
  );
}

/**
 * Completes a committed change that was interrupted, or discards an uncommitted one. Returns
 * 'incomplete' if a chunk of a change that may have begun to apply is damaged.
 */
export async function recoverJournal(
  store: ValueStore,
  keys: BookKeys,
): Promise<'whole' | 'incomplete'> {
  const prefix = keys.journal('');
  const getIndex = (key: string): number => Number(key.slice(prefix.length));
  // Last first: once the last chunk is removed, the rest can never be applied over later edits.
  const chunkKeys = (await store.listKeys())
    .filter(key => key.startsWith(prefix))
    .sort((a, b) => getIndex(b) - getIndex(a));
  const stored = (await store.readTexts(chunkKeys)).map(text =>
    parseJson<JournalChunk>(text),
  );
  const lastChunk = stored.find(chunk => chunk?.chunkCount);
  const committed = stored.flatMap(chunk =>
    chunk && chunk.changeId === lastChunk?.changeId ? [chunk] : [],
  );
  await store.writeOrDefer([
    ...createSetSteps(committed.flatMap(chunk => chunk.entries)),
    ...createRemoveSteps(chunkKeys),
  ]);
  const isWhole = lastChunk
    ? committed.length === lastChunk.chunkCount
    : !stored.includes(undefined);
  return isWhole ? 'whole' : 'incomplete';
}
