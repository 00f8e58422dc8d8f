import {
  getListed,
  putStored,
  queueLength,
  readQueue,
  type Stored,
} from '../database';
import { chunks } from '../utils/chunks';
import type { RecordRef } from '../domain/records';
import type { Revision } from './cloud';
import { noteDoubts, prefetchOwners } from './doubts';
import { receive } from './receive';
import { requireLink, type Run } from './run';
import { serverNowMs, stamp, type Stamped } from './stamp';

const RECORDS_PER_ROUND = 720;
const PUSHES_AT_ONCE = 6;
/** Forgetting an older one costs at worst a needless line in the edit log. */
const MAX_SENDING = 10;

/** Stamps the edits and stores that they are being sent, so that a lost reply can be told from another phone's edit. */
export function prepare(
  { book, clock }: Run,
  refs: readonly RecordRef[],
): Promise<Revision[]> {
  return book.write(async tx => {
    const found = await getListed(tx, refs);
    await prefetchOwners(
      tx,
      refs.map((ref, index) => ({ ...ref, ...(found[index] as Stored) })),
    );
    const revisions: Revision[] = [];
    for (const [index, stored] of found.entries()) {
      const { collection } = refs[index] as RecordRef;
      const { record, syncState, marks } = stamp(stored, clock, tx.nowMs);
      const sending = new Set(marks.sending).add(record.editId);
      await putStored(tx, collection, {
        record,
        syncState,
        marks: {
          ...marks,
          sending: [...sending].slice(-MAX_SENDING),
          sentAtMs: serverNowMs(clock, tx.nowMs),
        },
      });
      // An entry back from the bin may be from before its party's type or the currency changed.
      await noteDoubts(tx, collection, record, record);
      revisions.push({ collection, record, rev: marks.rev + 1 });
    }
    return revisions;
  });
}

/** Stores the cloud's answer. A record that was edited meanwhile stays unsent. */
function settle(
  run: Run,
  sent: readonly Revision[],
  syncState: Stamped['syncState'],
): Promise<void> {
  return run.book.write(async tx => {
    await requireLink(tx, run);
    const found = await getListed(
      tx,
      sent.map(({ collection, record }) => ({ collection, id: record.id })),
    );
    for (const [index, { collection, record, rev }] of sent.entries()) {
      const now = found[index] as Stamped;
      const { sending, ...marks } = now.marks;
      await putStored(tx, collection, {
        record: now.record,
        syncState: now.record.editId === record.editId ? syncState : 'local',
        marks: rev === marks.rev ? now.marks : { ...marks, rev },
      });
    }
  });
}

/** A record was refused on its own: either another phone got there first, or the rules will not have it. */
async function explainRefusal(run: Run, sent: Revision): Promise<void> {
  const { collection, record } = sent;
  const theirs = await run.cloud.get({ collection, id: record.id });
  const [ourRev, theirRev] = [sent.rev - 1, theirs?.rev ?? 0];
  // The cloud has lost revisions, as when its database is put back to an earlier day.
  if (theirRev < ourRev)
    return settle(run, [{ ...sent, rev: theirRev }], 'local');
  if (theirs && theirRev > ourRev) {
    const unreadable = await receive(run, collection, [theirs]);
    if (unreadable.length === 0) return;
  }
  await settle(run, [{ ...sent, rev: ourRev }], 'conflict');
  run.counts.refused++;
}

async function send(run: Run, revisions: Revision[]): Promise<void> {
  if ((await run.cloud.push(revisions)) === 'stored') {
    await settle(run, revisions, 'synced');
    run.counts.sent += revisions.length;
  } else if (revisions.length > 1) {
    for (const half of chunks(revisions, Math.ceil(revisions.length / 2)))
      await send(run, half);
  } else {
    await explainRefusal(run, revisions[0] as Revision);
  }
}

/** Works through the items a few at a time. After a failure it starts no more, and rejects once the rest have ended. */
async function inParallel<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const waiting = [...items];
  const errors: unknown[] = [];
  const worker = async (): Promise<void> => {
    while (waiting.length > 0 && errors.length === 0)
      await work(waiting.shift() as Item).catch(error => errors.push(error));
  };
  await Promise.all(Array.from({ length: PUSHES_AT_ONCE }, worker));
  if (errors.length > 0) throw errors[0];
}

/** Sends until nothing is unsent. */
export async function push(run: Run): Promise<void> {
  const batchSize = run.cloud.limits.push;
  for (;;) {
    const [queued, waiting] = await run.book.read(async tx => {
      await requireLink(tx, run);
      return Promise.all([
        readQueue(tx, 'unsent', { limit: RECORDS_PER_ROUND }),
        queueLength(tx, 'unsent'),
      ]);
    });
    if (waiting === 0) return;
    const total = run.counts.sent + waiting;
    // Batches overtake each other, so a round holds one collection: no entry arrives before its party.
    const refs = queued
      .filter(
        ({ collection }) =>
          waiting <= batchSize || collection === queued[0]?.collection,
      )
      .map(({ collection, record }) => ({ collection, id: record.id }));
    await inParallel(chunks(refs, batchSize), async batch => {
      await send(run, await prepare(run, batch));
      run.onProgress?.({ direction: 'sending', done: run.counts.sent, total });
    });
  }
}
