import { getRevisionSum } from '../database';
import { pullState } from '../database/syncValues';
import { type Collection, COLLECTIONS, parseRecord } from '../domain/records';
import type { CloudDocument } from './cloud';
import { assertOneCurrency } from './currencyConflict';
import { applyOpenJournals } from './journal';
import { BUSINESS } from './link';
import { getStoredAtMs, receive } from './receive';
import { requireLink, type Run } from './run';
import { rewindToUnreadable } from './unreadable';

/** A write can become visible after one with a later `serverTime`, so the cursor stays this far behind. */
const OVERLAP_MS = 300_000;
/** Another phone's long upload must not hold up this phone's push. */
const MAX_REPEATS = 2;

/** Moves the cursors of `collections` to `toMs`, but never into the overlap. */
function moveCursors(
  run: Run,
  collections: readonly Collection[],
  toMs: number,
): Promise<void> {
  const cursorMs = Math.min(toMs, run.clock.serverMs - OVERLAP_MS);
  return run.book.write(async tx => {
    await requireLink(tx, run);
    const state = { ...(await pullState.get(tx)) };
    for (const collection of collections) state[collection] = cursorMs;
    pullState.set(tx, state);
  });
}

async function pullCollection(
  run: Run,
  collection: Collection,
  sinceMs: number,
  newest: CloudDocument[],
): Promise<void> {
  const { book, cloud } = run;
  const ourSum = (): Promise<number> =>
    book.read(tx => getRevisionSum(tx, collection));
  const pageAfter = (after?: CloudDocument): Promise<CloudDocument[]> => {
    const limit = cloud.limits.page;
    const page = cloud.list(collection, { sinceMs, after, limit });
    // A page travels while the one before is stored, so its failure is met only later.
    page.catch(() => undefined);
    return page;
  };

  await receive(run, collection, newest);
  // After a large upload the overlap is full of known records. The sums tell so without fetching them again.
  const startSum = await ourSum();
  const total =
    newest.length < cloud.limits.newest
      ? 0
      : (await cloud.revisionSum(collection)) - startSum;

  let coming = total === 0 ? undefined : pageAfter();
  while (coming) {
    const done = (await ourSum()) - startSum;
    if (done < total) run.onProgress?.({ direction: 'receiving', done, total });
    const page: CloudDocument[] = await coming;
    const last = page[cloud.limits.page - 1];
    coming = last && pageAfter(last);
    await receive(run, collection, page);
    if (last) await moveCursors(run, [collection], getStoredAtMs(last));
  }
}

async function pullOnce(
  run: Run,
  business: CloudDocument | undefined,
): Promise<void> {
  await applyOpenJournals(run);
  const cursors = await run.book.read(pullState.get);
  const firstPages = await Promise.all(
    COLLECTIONS.filter(name => name !== 'business').map(async collection => {
      const sinceMs = cursors?.[collection] ?? 0;
      const newest = await run.cloud.list(collection, {
        sinceMs,
        limit: run.cloud.limits.newest,
        newestFirst: true,
      });
      return { collection, sinceMs, newest };
    }),
  );
  const newestEntries = firstPages
    .flatMap(({ collection, newest }) =>
      collection === 'entries' ? newest : [],
    )
    .flatMap(({ fields }) => parseRecord('entries', fields) ?? []);
  await run.book.read(tx => assertOneCurrency(tx, newestEntries));
  if (business) await receive(run, 'business', [business]);
  for (const { collection, sinceMs, newest } of firstPages)
    await pullCollection(run, collection, sinceMs, newest);
  await moveCursors(run, COLLECTIONS, Infinity);
}

/**
 * Brings in all that `run.head` counts. Collections are read at different instants, so it pulls again if the
 * head changed meanwhile. One that is cut short goes on from its last page.
 */
export async function pull(run: Run, business: CloudDocument): Promise<void> {
  await run.book.write(tx => rewindToUnreadable(tx, run));
  await pullOnce(run, business);
  for (let repeatCount = 0; repeatCount < MAX_REPEATS; repeatCount++) {
    const head = await run.cloud.getHead();
    if (head.changeCount === run.head.changeCount) return;
    run.head = { ...head };
    await pullOnce(run, await run.cloud.get(BUSINESS));
  }
}
