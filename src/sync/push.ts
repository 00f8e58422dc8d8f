import { getListed, listQueuedRefs, putStored, queueLength } from '../database';
import type { SyncMarks } from '../database/syncMarks';
import { unsentJobId } from '../database/syncValues';
import { chunks } from '../utils/chunks';
import type { CloudDocument, Revision } from './cloud';
import { publishJournal } from './journal';
import { needsPremium } from './planRefusals';
import { receiveDocument } from './receive';
import { requireLink, type Run } from './run';
import { prepareRevisions } from './sending';
import type { Stamped } from './stamp';

const RECORDS_PER_ROUND = 720;
const PUSHES_AT_ONCE = 6;

/** Stores the cloud's answer. A record that was edited meanwhile stays unsent. */
function settle(
  run: Run,
  sent: readonly Revision[],
  syncState: Stamped['syncState'],
  addedMarks?: Partial<SyncMarks>,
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
        marks: {
          ...(rev === marks.rev ? now.marks : marks),
          rev,
          ...addedMarks,
        },
      });
    }
  });
}

/** Takes in the cloud's document for `sent`. Returns whether it explains the refusal, by not being the revision that `sent` follows. */
async function catchUp(
  run: Run,
  sent: Revision,
  theirs: CloudDocument | undefined,
): Promise<boolean> {
  const [ourRev, theirRev] = [sent.rev - 1, theirs?.rev ?? 0];
  if (theirs && theirRev > ourRev)
    return receiveDocument(run, sent.collection, theirs);
  // The cloud has lost revisions, as when its database is put back to an earlier day.
  if (theirRev < ourRev)
    await settle(run, [{ ...sent, rev: theirRev }], 'local');
  return theirRev < ourRev;
}

/** If another phone got there first, what is still unsent waits for the next round. Otherwise halving finds what the rules refuse. */
async function recoverFromRefusal(
  run: Run,
  revisions: Revision[],
): Promise<void> {
  const documents = await Promise.all(
    revisions.map(({ collection, record }) =>
      run.cloud.get({ collection, id: record.id }),
    ),
  );
  let isExplained = false;
  for (const [index, sent] of revisions.entries())
    if (await catchUp(run, sent, documents[index])) isExplained = true;
  if (isExplained) return;

  if (revisions.length > 1) {
    for (const half of chunks(revisions, Math.ceil(revisions.length / 2)))
      await send(run, half);
    return;
  }
  const awaitsPlan = revisions.every(needsPremium);
  await settle(
    run,
    revisions.map(sent => ({ ...sent, rev: sent.rev - 1 })),
    'conflict',
    awaitsPlan ? { refusedPlanVersion: run.head.planVersion } : undefined,
  );
  if (!awaitsPlan) run.counts.refused++;
}

async function send(run: Run, revisions: Revision[]): Promise<void> {
  if ((await run.cloud.push(revisions)) === 'refused')
    return recoverFromRefusal(run, revisions);
  run.head.changeCount++;
  await settle(run, revisions, 'synced');
  run.counts.sent += revisions.length;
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
    const [queued, waiting, jobId] = await run.book.read(async tx => {
      await requireLink(tx, run);
      return Promise.all([
        listQueuedRefs(tx, 'unsent', { limit: RECORDS_PER_ROUND }),
        queueLength(tx, 'unsent'),
        unsentJobId.get(tx),
      ]);
    });
    if (waiting === 0) return;
    const fitsOneBatch = waiting <= batchSize;
    if (jobId && !fitsOneBatch) {
      await publishJournal(run, jobId);
      continue;
    }

    const total = run.counts.sent + waiting;
    // Batches overtake each other, so a round holds one collection: no entry arrives before its party.
    const refs = queued.filter(
      ({ collection }) => fitsOneBatch || collection === queued[0]?.collection,
    );
    await inParallel(chunks(refs, batchSize), async batch => {
      const revisions = await prepareRevisions(run, batch, jobId);
      if (!revisions?.length) return;
      await send(run, revisions);
      run.onProgress?.({ direction: 'sending', done: run.counts.sent, total });
    });
  }
}
